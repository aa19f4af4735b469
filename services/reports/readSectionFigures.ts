import { QUANTITIES_IN_DISPLAY_ORDER } from "@/constants/quantities";
import { DAY_SECONDS } from "@/constants/time";
import type { Database, DatabaseWork } from "@/database/Database";
import { getQuantityCharts } from "@/database/history/quantityCharts";
import { getReadingExtent } from "@/database/readings/readingLookups";
import {
  findSectionAcclimation,
  getSensorFigures,
} from "@/database/reports/reportFigures";
import type { TimeRange } from "@/types/common.types";
import type { CalendarUnit } from "@/types/history.types";
import type {
  ReportOptions,
  ReportSection,
  SectionFigures,
  SensorFigures,
} from "@/types/report.types";
import { createChartLines } from "@/utils/chart/chartLines";
import { throwIfAborted } from "@/utils/errors";

// A table of this many days fills about two pages.
const MAX_DAILY_TABLE_SECONDS = 95 * DAY_SECONDS;

function chooseCalendarUnit(extent: TimeRange | null): CalendarUnit {
  return extent && extent.to - extent.from > MAX_DAILY_TABLE_SECONDS
    ? "month"
    : "day";
}

/** Takes the connection once for each sensor, so that screens can read and `signal` can abort in between. */
export async function readSectionFigures(
  database: Database,
  section: ReportSection,
  period: TimeRange,
  { includesGraphs, tempUnit }: ReportOptions,
  signal: AbortSignal,
): Promise<SectionFigures> {
  function runQuery<T>(work: DatabaseWork<T>): Promise<T> {
    throwIfAborted(signal);
    return database.read(work);
  }

  const segments = section.sensors.map((sensor) => sensor.segment);
  const extent = await runQuery((db) => getReadingExtent(db, segments, period));
  const calendarUnit = chooseCalendarUnit(extent);
  const sensors: SensorFigures[] = [];
  for (const sensor of section.sensors)
    sensors.push(
      await runQuery((db) =>
        getSensorFigures(db, section, sensor, period, calendarUnit),
      ),
    );

  const lines = createChartLines(segments, period);
  const charts = includesGraphs
    ? await runQuery((db) =>
        getQuantityCharts(db, lines, period, QUANTITIES_IN_DISPLAY_ORDER),
      )
    : [];
  return {
    ...section,
    sensors,
    calendarUnit,
    charts: charts.filter((chart) => chart.lines.length > 0),
    acclimation:
      extent &&
      (await runQuery((db) =>
        findSectionAcclimation(db, section, extent.to - 1, tempUnit),
      )),
  };
}
