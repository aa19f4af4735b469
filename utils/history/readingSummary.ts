import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { getUnixTime } from "date-fns/getUnixTime";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";

import type { TimeRange } from "@/types/common.types";
import type { CalendarUnit, ReadingSummary } from "@/types/history.types";
import type { Quantity } from "@/types/reading.types";
import { mergeRollups, type Rollup } from "@/utils/history/rollup";
import { fromHundredths } from "@/utils/units";

const CALENDAR_FUNCTIONS = {
  day: { getStart: startOfDay, addUnits: addDays },
  month: { getStart: startOfMonth, addUnits: addMonths },
};

/** `rollups` were built with `quantities`, and may be of several series and in any order. */
export function summarizeRollups(
  rollups: Rollup[],
  quantities: readonly Quantity[],
): ReadingSummary {
  const { runs, aggregates, ...counts } = mergeRollups(rollups, quantities);
  const statistics: ReadingSummary["statistics"] = {};
  aggregates.forEach((aggregate, index) => {
    if (!aggregate) return;
    statistics[quantities[index]] = {
      min: aggregate.min,
      max: aggregate.max,
      mean: fromHundredths(aggregate.weightedSum / aggregate.weightSeconds),
      measuredSeconds: aggregate.weightSeconds,
    };
  });
  const intervals = new Set(runs.map((run) => run.intervalSeconds));
  const intervalsSeconds = [...intervals].sort(
    (first, second) => first - second,
  );
  return { ...counts, intervalsSeconds, statistics };
}

/** Lists the whole local days or months that overlap `range`. */
export function listCalendarPeriods(
  range: TimeRange,
  unit: CalendarUnit,
): TimeRange[] {
  const { getStart, addUnits } = CALENDAR_FUNCTIONS[unit];
  const periods: TimeRange[] = [];
  let from = getUnixTime(getStart(range.from * 1000));
  while (from < range.to) {
    const to = getUnixTime(getStart(addUnits(from * 1000, 1)));
    periods.push({ from, to });
    from = to;
  }
  return periods;
}
