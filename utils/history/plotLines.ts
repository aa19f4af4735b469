import type { TimeRange } from "@/types/common.types";
import type { PlotLine, SegmentPlot, TimedValue } from "@/types/history.types";
import type { NewReading, Quantity } from "@/types/reading.types";
import {
  hasQuantity,
  isGap,
  listGapsBetween,
} from "@/utils/history/readingRuns";
import {
  getUsableValue,
  mergeRollups,
  type Rollup,
} from "@/utils/history/rollup";
import { expandToBuckets, LEVEL_SECONDS } from "@/utils/history/rollupLevels";

export const MAX_POINT_COUNT = 500;
// Each bucket contributes its minimum and its maximum.
const MAX_BUCKET_COUNT = MAX_POINT_COUNT / 2;
const MIN_BUCKET_COUNT = MAX_BUCKET_COUNT / 2;

/** Returns the coarsest level that divides the axis into MIN_BUCKET_COUNT buckets, or RAW_LEVEL if none does. */
export function choosePlotLevel(axis: TimeRange): number {
  const maxBucketSeconds = (axis.to - axis.from) / MIN_BUCKET_COUNT;
  return LEVEL_SECONDS.findLastIndex((seconds) => seconds <= maxBucketSeconds);
}

function countBuckets(ranges: TimeRange[], bucketSeconds: number): number {
  return ranges.reduce((count, range) => {
    const { from, to } = expandToBuckets(range, bucketSeconds);
    return count + (to - from) / bucketSeconds;
  }, 0);
}

/** Returns a multiple of `unitSeconds` that divides the ranges of one series into at most MAX_BUCKET_COUNT buckets. */
export function chooseBucketSeconds(
  axis: TimeRange,
  ranges: TimeRange[],
  unitSeconds: number,
): number {
  const axisUnitCount = (axis.to - axis.from) / unitSeconds;
  // A range's partial first and last buckets can exceed the budget, so try fewer until they fit.
  for (let divisor = MAX_BUCKET_COUNT; divisor > 1; divisor--) {
    const bucketSeconds = Math.ceil(axisUnitCount / divisor) * unitSeconds;
    if (countBuckets(ranges, bucketSeconds) <= MAX_BUCKET_COUNT)
      return bucketSeconds;
  }
  return Math.ceil(axisUnitCount) * unitSeconds;
}

function plotEveryValue(
  readings: NewReading[],
  quantity: Quantity,
): PlotLine[] {
  const lines: PlotLine[] = [];
  let previous: NewReading | null = null;
  for (const reading of readings) {
    const value = getUsableValue(reading, quantity);
    if (value === null) continue;
    const time = reading.recordedAt;
    if (
      !previous ||
      isGap(
        time - previous.recordedAt,
        previous.intervalSeconds,
        reading.intervalSeconds,
      )
    )
      lines.push([]);
    lines[lines.length - 1].push({ time, value });
    previous = reading;
  }
  return lines;
}

/** Plots each reading as a point. */
export function plotReadings(
  readings: NewReading[],
  quantities: readonly Quantity[],
): SegmentPlot["lines"] {
  return Object.fromEntries(
    quantities.map((quantity) => [
      quantity,
      plotEveryValue(readings, quantity),
    ]),
  );
}

function listExtremes(
  buckets: Rollup[],
  quantity: Quantity,
  quantityIndex: number,
): TimedValue[] {
  const points: TimedValue[] = [];
  for (const { aggregates, runs } of buckets) {
    const aggregate = aggregates[quantityIndex];
    if (!aggregate) continue;
    const min = { time: aggregate.minTime, value: aggregate.min };
    const max = { time: aggregate.maxTime, value: aggregate.max };
    if (min.value === max.value) {
      // Both extremes are the first reading, so a flat line would stop short without the last.
      const lastRun = runs.findLast((run) => hasQuantity(run, quantity));
      points.push(min);
      if (lastRun && lastRun.lastTime > min.time)
        points.push({ ...min, time: lastRun.lastTime });
    } else if (min.time <= max.time) points.push(min, max);
    else points.push(max, min);
  }
  return points;
}

function splitAtGaps(points: TimedValue[], gaps: TimeRange[]): PlotLine[] {
  const lines: PlotLine[] = [[], ...gaps.map(() => [])];
  let lineIndex = 0;
  for (const point of points) {
    while (lineIndex < gaps.length && gaps[lineIndex].to <= point.time)
      lineIndex++;
    lines[lineIndex].push(point);
  }
  return lines.filter((line) => line.length > 0);
}

/** Plots the minimum and maximum of each bucket at their own times. `buckets` were built with `quantities`. */
export function plotBuckets(
  buckets: Rollup[],
  quantities: readonly Quantity[],
): SegmentPlot["lines"] {
  const { runs } = mergeRollups(buckets, quantities);
  return Object.fromEntries(
    quantities.map((quantity, index) => {
      const gaps = listGapsBetween(
        runs.filter((run) => hasQuantity(run, quantity)),
      );
      return [
        quantity,
        splitAtGaps(listExtremes(buckets, quantity, index), gaps),
      ];
    }),
  );
}
