import type { DatabaseHandle } from "@/database/connection";
import { readPlotPoints } from "@/database/plotPoints";
import { type RangePart, splitIntoParts } from "@/database/rangeParts";
import {
  clipToSegment,
  countReadingsUpTo,
  type SeriesRange,
} from "@/database/readingRows";
import { listRollups } from "@/database/rollups";
import type { TimeRange } from "@/types/common.types";
import type { SegmentPlot, TimedValue } from "@/types/history.types";
import type { Quantity, SeriesSegment } from "@/types/reading.types";
import {
  chooseBucketSeconds,
  choosePlotLevel,
  MAX_POINT_COUNT,
  selectBucketExtremes,
  splitAtGaps,
} from "@/utils/history/plotLines";
import {
  listGapsBetween,
  listRunsWithQuantity,
  type ReadingRun,
} from "@/utils/history/readingRuns";
import { mergeRollups } from "@/utils/history/rollup";
import {
  expandToBuckets,
  LEVEL_SECONDS,
  RAW_LEVEL,
  TOP_LEVEL,
} from "@/utils/history/rollupLevels";

/** Whether the ranges of one series together have too many points. `counts` has one entry for each range. */
function exceedsPointLimit(
  seriesId: number,
  ranges: SeriesRange[],
  counts: number[],
): boolean {
  const seriesCount = counts
    .filter((_, index) => ranges[index].seriesId === seriesId)
    .reduce((total, count) => total + count);
  return seriesCount > MAX_POINT_COUNT;
}

/** A series with few enough readings is read raw, so that each of them is plotted. */
async function choosePlotParts(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  axis: TimeRange,
): Promise<RangePart[][]> {
  const level = choosePlotLevel(axis);
  if (level === RAW_LEVEL)
    return ranges.map((range) => splitIntoParts(range, level));
  const counts = await countReadingsUpTo(db, ranges, MAX_POINT_COUNT + 1);
  return ranges.map((range) => {
    const isDense = exceedsPointLimit(range.seriesId, ranges, counts);
    return splitIntoParts(range, isDense ? level : RAW_LEVEL);
  });
}

/** Returns the runs of the top-level rollups that overlap each range. A gap outside it breaks no line. */
async function listSurroundingRuns(
  db: DatabaseHandle,
  ranges: SeriesRange[],
): Promise<ReadingRun[][]> {
  const expandedRanges = ranges.map(({ seriesId, from, to }) => ({
    seriesId,
    ...expandToBuckets({ from, to }, LEVEL_SECONDS[TOP_LEVEL]),
  }));
  const results = await listRollups(db, expandedRanges, []);
  return results.map((rollups) => mergeRollups(rollups, []).runs);
}

/** Reduces the points of one quantity, given for each range, to MAX_POINT_COUNT a series. */
function downsamplePoints(
  pointsByRange: TimedValue[][],
  ranges: SeriesRange[],
  axis: TimeRange,
): TimedValue[][] {
  const counts = pointsByRange.map((points) => points.length);
  return pointsByRange.map((points, index) => {
    const { seriesId } = ranges[index];
    if (!exceedsPointLimit(seriesId, ranges, counts)) return points;
    const seriesRanges = ranges.filter((range) => range.seriesId === seriesId);
    return selectBucketExtremes(
      points,
      chooseBucketSeconds(axis, seriesRanges),
    );
  });
}

/**
 * Returns one plot for each segment. The segments of one series share MAX_POINT_COUNT points
 * for each quantity. The length of `axis` sets the resolution, so it must be bounded.
 */
export async function getSegmentPlots(
  db: DatabaseHandle,
  segments: SeriesSegment[],
  axis: TimeRange,
  quantities: readonly Quantity[],
): Promise<SegmentPlot[]> {
  const ranges = segments.map((segment) => clipToSegment(axis, segment));
  const partsByRange = await choosePlotParts(db, ranges, axis);
  const results = await readPlotPoints(db, partsByRange, quantities);
  const runsByRange = await listSurroundingRuns(db, ranges);

  const plots = segments.map((segment): SegmentPlot => ({
    segment,
    lines: {},
  }));
  quantities.forEach((quantity, quantityIndex) => {
    const pointsByRange = results.map((points) => points[quantityIndex]);
    downsamplePoints(pointsByRange, ranges, axis).forEach((points, index) => {
      const runs = listRunsWithQuantity(runsByRange[index], quantity);
      plots[index].lines[quantity] = splitAtGaps(points, listGapsBetween(runs));
    });
  });
  return plots;
}
