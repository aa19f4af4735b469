import { addDays } from "date-fns/addDays";
import { getUnixTime } from "date-fns/getUnixTime";
import { startOfDay } from "date-fns/startOfDay";

import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import type {
  EpochSeconds,
  RangeSelection,
  TimeRange,
} from "@/types/common.types";

const PRESET_DAY_COUNTS = { "24h": 1, "7d": 7, "30d": 30 } as const;

/** "all" resolves to ALL_TIME; callers narrow it to the extent of their readings. */
export function resolveRange(
  selection: RangeSelection,
  now: EpochSeconds,
): TimeRange {
  if (typeof selection !== "string") return selection;
  if (selection === "all") return ALL_TIME;
  // The end is exclusive, so now + 1 includes a reading from the current second.
  const to = now + 1;
  return { from: to - PRESET_DAY_COUNTS[selection] * DAY_SECONDS, to };
}

/** From the local midnight that starts firstDay to the one that ends lastDay. */
export function createDayRange(firstDay: Date, lastDay: Date): TimeRange {
  return {
    from: getUnixTime(startOfDay(firstDay)),
    to: getUnixTime(startOfDay(addDays(lastDay, 1))),
  };
}

/** Returns null when the ranges do not overlap. */
export function intersectRanges(
  first: TimeRange,
  second: TimeRange,
): TimeRange | null {
  const from = Math.max(first.from, second.from);
  const to = Math.min(first.to, second.to);
  return from < to ? { from, to } : null;
}

export function isInRange(time: EpochSeconds, range: TimeRange): boolean {
  return time >= range.from && time < range.to;
}
