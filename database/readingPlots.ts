import type { DatabaseHandle } from "@/database/connection";
import {
  clipToSegment,
  scanReadings,
  type SeriesRange,
} from "@/database/readingRows";
import { listRollups } from "@/database/rollups";
import type { TimeRange } from "@/types/common.types";
import type { SegmentPlot } from "@/types/history.types";
import type { Quantity, SeriesSegment } from "@/types/reading.types";
import { mergeByBucket, rollUpByBucket } from "@/utils/history/buckets";
import {
  chooseBucketSeconds,
  choosePlotLevel,
  MAX_POINT_COUNT,
  plotBuckets,
  plotReadings,
} from "@/utils/history/plotLines";
import { LEVEL_SECONDS, RAW_LEVEL } from "@/utils/history/rollupLevels";

interface PlotRequest {
  axis: TimeRange;
  /** One for each segment. */
  ranges: SeriesRange[];
  quantities: readonly Quantity[];
}

/** Returns each range's bucket length, or null where its series has few enough readings to plot them all. */
function listBucketSeconds(
  { axis, ranges }: PlotRequest,
  readingCounts: number[],
  unitSeconds: number,
): (number | null)[] {
  const occupiedRanges = ranges
    .map((range, index) => ({ ...range, readingCount: readingCounts[index] }))
    .filter((range) => range.readingCount > 0);
  return ranges.map(({ seriesId }) => {
    const seriesRanges = occupiedRanges.filter(
      (range) => range.seriesId === seriesId,
    );
    return sumReadingCounts(seriesRanges) > MAX_POINT_COUNT
      ? chooseBucketSeconds(axis, seriesRanges, unitSeconds)
      : null;
  });
}

function sumReadingCounts(items: { readingCount: number }[]): number {
  return items.reduce((count, item) => count + item.readingCount, 0);
}

async function plotFromReadings(
  db: DatabaseHandle,
  request: PlotRequest,
): Promise<SegmentPlot["lines"][]> {
  const { ranges, quantities } = request;
  const readings = await scanReadings(db, ranges);
  const readingCounts = readings.map((rangeReadings) => rangeReadings.length);
  return listBucketSeconds(request, readingCounts, 1).map((seconds, index) =>
    seconds === null
      ? plotReadings(readings[index], quantities)
      : plotBuckets(
          rollUpByBucket(readings[index], seconds, quantities),
          quantities,
        ),
  );
}

async function plotFromRollups(
  db: DatabaseHandle,
  request: PlotRequest,
  level: number,
): Promise<SegmentPlot["lines"][]> {
  const { ranges, quantities } = request;
  const rollups = await listRollups(db, ranges, quantities, level);
  const readingCounts = rollups.map(sumReadingCounts);
  const bucketSeconds = listBucketSeconds(
    request,
    readingCounts,
    LEVEL_SECONDS[level],
  );
  const sparseRanges = ranges.filter(
    (_, index) => bucketSeconds[index] === null,
  );
  const sparseReadings = await scanReadings(db, sparseRanges);
  return bucketSeconds.map((seconds, index) =>
    seconds === null
      ? plotReadings(
          sparseReadings[sparseRanges.indexOf(ranges[index])],
          quantities,
        )
      : plotBuckets(
          mergeByBucket(rollups[index], seconds, quantities),
          quantities,
        ),
  );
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
  const request = { axis, ranges, quantities };
  const level = choosePlotLevel(axis);
  const lines =
    level === RAW_LEVEL
      ? await plotFromReadings(db, request)
      : await plotFromRollups(db, request, level);
  return segments.map((segment, index) => ({ segment, lines: lines[index] }));
}
