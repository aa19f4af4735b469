import type { DatabaseHandle } from "@/database/connection";
import { type PlotData, readPlotData } from "@/database/readings/plotData";
import {
  clipToSegment,
  countReadingsUpTo,
  type SeriesRange,
} from "@/database/readings/readingRows";
import type { TimeRange } from "@/types/common.types";
import type { PlotLine, SegmentPlot } from "@/types/history.types";
import type { Quantity, SeriesSegment } from "@/types/reading.types";
import {
  chooseBucketSeconds,
  choosePlotLevel,
  MAX_POINT_COUNT,
  selectBucketExtremes,
  splitAtGaps,
} from "@/utils/history/plotLines";
import { RAW_LEVEL } from "@/utils/history/rollupLevels";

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

/** A series with few enough readings is read raw on any axis, so that each of them is plotted. */
async function readAtPlotLevel(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  axis: TimeRange,
  quantities: readonly Quantity[],
): Promise<PlotData[][]> {
  const level = choosePlotLevel(axis);
  const results = await readPlotData(
    db,
    ranges,
    ranges.map(() => level),
    quantities,
  );
  if (level === RAW_LEVEL) return results;
  // Each point is a reading, so enough points prove a series dense without counting its rows.
  const pointCounts = results.map(([{ points }]) => points.length);
  if (
    ranges.every(({ seriesId }) =>
      exceedsPointLimit(seriesId, ranges, pointCounts),
    )
  )
    return results;

  const counts = await countReadingsUpTo(db, ranges, MAX_POINT_COUNT + 1);
  const levels = ranges.map(({ seriesId }) =>
    exceedsPointLimit(seriesId, ranges, counts) ? level : RAW_LEVEL,
  );
  if (!levels.includes(RAW_LEVEL)) return results;
  return readPlotData(db, ranges, levels, quantities);
}

/** Returns the lines of one quantity for each range. */
function createLines(
  dataByRange: PlotData[],
  ranges: SeriesRange[],
  axis: TimeRange,
): PlotLine[][] {
  const counts = dataByRange.map(({ points }) => points.length);
  return dataByRange.map(({ points, gaps }, index) => {
    const { seriesId } = ranges[index];
    if (!exceedsPointLimit(seriesId, ranges, counts))
      return splitAtGaps(points, gaps);
    const seriesRanges = ranges.filter((range) => range.seriesId === seriesId);
    const bucketSeconds = chooseBucketSeconds(axis, seriesRanges);
    return splitAtGaps(selectBucketExtremes(points, bucketSeconds), gaps);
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
  const results = await readAtPlotLevel(db, ranges, axis, quantities);
  const plots = segments.map((segment): SegmentPlot => ({
    segment,
    lines: {},
  }));
  quantities.forEach((quantity, quantityIndex) => {
    const dataByRange = results.map((result) => result[quantityIndex]);
    createLines(dataByRange, ranges, axis).forEach((lines, index) => {
      plots[index].lines[quantity] = lines;
    });
  });
  return plots;
}
