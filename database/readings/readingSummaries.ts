// Each function describes the given segments together. Pass one segment for its own figures.
import { METRICS } from "@/constants/channels";
import type { DatabaseHandle } from "@/database/connection";
import { getReadingExtent } from "@/database/readings/readingLookups";
import { clipToSegment } from "@/database/readings/readingRows";
import { listRollups } from "@/database/readings/rollups";
import type { TimeRange } from "@/types/common.types";
import type {
  CalendarUnit,
  Coverage,
  PeriodSummary,
  ReadingSummary,
} from "@/types/history.types";
import type { Quantity, SeriesSegment } from "@/types/reading.types";
import { listGapsInRange } from "@/utils/history/readingRuns";
import {
  listCalendarPeriods,
  summarizeRollups,
} from "@/utils/history/readingSummary";
import { intersectRanges } from "@/utils/timeRange";

export async function summarizeReadings(
  db: DatabaseHandle,
  segments: SeriesSegment[],
  range: TimeRange,
  quantities: readonly Quantity[],
): Promise<ReadingSummary> {
  const [summary] = await summarizeGroups(db, [segments], range, quantities);
  return summary;
}

/** Returns one summary for each group of segments, with the same number of statements for any number of groups. */
export async function summarizeGroups(
  db: DatabaseHandle,
  groups: SeriesSegment[][],
  range: TimeRange,
  quantities: readonly Quantity[],
): Promise<ReadingSummary[]> {
  const ranges = groups.flat().map((segment) => clipToSegment(range, segment));
  const rollupsByRange = await listRollups(db, ranges, quantities);
  return groups.map((segments) =>
    summarizeRollups(
      rollupsByRange.splice(0, segments.length).flat(),
      quantities,
    ),
  );
}

/** Counts the rows that List and the CSV show, so error codes are included. */
export async function countReadings(
  db: DatabaseHandle,
  segments: SeriesSegment[],
  range: TimeRange,
): Promise<number> {
  return (await summarizeReadings(db, segments, range, [])).readingCount;
}

/** Summarizes each local day or month from the first reading to the last, including empty ones between. */
export async function summarizePeriods(
  db: DatabaseHandle,
  segments: SeriesSegment[],
  range: TimeRange,
  unit: CalendarUnit,
  quantities: readonly Quantity[],
): Promise<PeriodSummary[]> {
  const extent = await getReadingExtent(db, segments, range);
  if (!extent) return [];
  const periods = listCalendarPeriods(extent, unit).flatMap(
    (period) => intersectRanges(period, range) ?? [],
  );
  const ranges = periods.flatMap((period) =>
    segments.map((segment) => clipToSegment(period, segment)),
  );
  const results = await listRollups(db, ranges, quantities);
  return periods.map((period, index) => {
    const startIndex = index * segments.length;
    const rollups = results
      .slice(startIndex, startIndex + segments.length)
      .flat();
    return { period, ...summarizeRollups(rollups, quantities) };
  });
}

function sumDurations(ranges: TimeRange[]): number {
  return ranges.reduce((seconds, { from, to }) => seconds + to - from, 0);
}

/** `range` must be bounded and end no later than now, because all time without a value counts as a gap. */
export async function getCoverage(
  db: DatabaseHandle,
  segments: SeriesSegment[],
  range: TimeRange,
): Promise<Coverage> {
  const ranges = segments
    .map((segment) => clipToSegment(range, segment))
    .filter(({ from, to }) => from < to);
  const results = await listRollups(db, ranges, METRICS);
  const gaps = results.flatMap((rollups, index) => {
    const runsWithValues = rollups
      .flatMap((rollup) => rollup.runs)
      .filter((run) => run.quantityMask !== 0);
    return listGapsInRange(runsWithValues, ranges[index]);
  });
  const totalSeconds = sumDurations(ranges);
  return {
    totalSeconds,
    coveredSeconds: totalSeconds - sumDurations(gaps),
    gaps,
  };
}
