import type { TimeRange } from "@/types/common.types";
import type { PlotLine, TimedValue } from "@/types/history.types";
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
    return count + Math.max(0, to - from) / bucketSeconds;
  }, 0);
}

/** Returns a length of whole rollups that divides the ranges of one series into at most MAX_BUCKET_COUNT buckets. */
export function chooseBucketSeconds(
  axis: TimeRange,
  ranges: TimeRange[],
): number {
  const unitSeconds = LEVEL_SECONDS[choosePlotLevel(axis)] ?? 1;
  const axisUnitCount = (axis.to - axis.from) / unitSeconds;
  // A range's partial first and last buckets can exceed the budget, so try fewer until they fit.
  for (let divisor = MAX_BUCKET_COUNT; divisor > 1; divisor--) {
    const bucketSeconds = Math.ceil(axisUnitCount / divisor) * unitSeconds;
    if (countBuckets(ranges, bucketSeconds) <= MAX_BUCKET_COUNT)
      return bucketSeconds;
  }
  return Math.ceil(axisUnitCount) * unitSeconds;
}

/** Keeps each bucket's first minimum and last maximum, so a flat bucket keeps both its ends. */
export function selectBucketExtremes(
  points: TimedValue[],
  bucketSeconds: number,
): TimedValue[] {
  const extremes: TimedValue[] = [];
  let index = 0;
  while (index < points.length) {
    const bucketEnd =
      (Math.floor(points[index].time / bucketSeconds) + 1) * bucketSeconds;
    let minIndex = index;
    let maxIndex = index;
    for (; index < points.length && points[index].time < bucketEnd; index++) {
      if (points[index].value < points[minIndex].value) minIndex = index;
      if (points[index].value >= points[maxIndex].value) maxIndex = index;
    }
    extremes.push(points[Math.min(minIndex, maxIndex)]);
    if (minIndex !== maxIndex)
      extremes.push(points[Math.max(minIndex, maxIndex)]);
  }
  return extremes;
}

export function splitAtGaps(
  points: TimedValue[],
  gaps: TimeRange[],
): PlotLine[] {
  if (gaps.length === 0 && points.length > 0) return [points];
  const lines: PlotLine[] = [[], ...gaps.map(() => [])];
  let lineIndex = 0;
  for (const point of points) {
    while (lineIndex < gaps.length && gaps[lineIndex].to <= point.time)
      lineIndex++;
    lines[lineIndex].push(point);
  }
  return lines.filter((line) => line.length > 0);
}
