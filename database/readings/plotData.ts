// Reads only what a plot needs, which takes a third of the time that whole readings or rollups do.
import { formatColumnAggregate } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import {
  type RangePart,
  readParts,
  scanRollups,
  splitIntoParts,
} from "@/database/readings/rangeParts";
import {
  IS_NOT_ERROR_CODE,
  scanReadingColumns,
  type SeriesRange,
} from "@/database/readings/readingRows";
import {
  type Bucket,
  COLUMN_PREFIXES,
  getBucket,
  unpackExtreme,
} from "@/database/readings/rollupRows";
import { listRollups } from "@/database/readings/rollups";
import type { TimeRange } from "@/types/common.types";
import type { TimedValue } from "@/types/history.types";
import type { Quantity } from "@/types/reading.types";
import {
  isGap,
  listGapsBetween,
  listRunsWithQuantity,
  type ReadingRun,
} from "@/utils/history/readingRuns";
import { mergeRollups } from "@/utils/history/rollup";
import {
  expandToBuckets,
  LEVEL_SECONDS,
  TOP_LEVEL,
} from "@/utils/history/rollupLevels";
import { fromHundredths } from "@/utils/units";
import { getQuantityValue } from "@/utils/woodMoisture";

/** One quantity in one range, in time order. The readers below index it by range, then by quantity. */
export interface PlotData {
  points: TimedValue[];
  gaps: TimeRange[];
}

type ValueColumns = [
  times: number[],
  intervals: number[],
  temps: (number | null)[],
  rhs: (number | null)[],
];

type ExtremeColumns = [
  bucketIndexes: number[],
  ...packedExtremes: (number | null)[][],
];

function createPlotData(
  [times, intervals, temps, rhs]: ValueColumns,
  quantities: readonly Quantity[],
): PlotData[] {
  const measurements = temps.map((temp, index) => {
    const rh = rhs[index];
    return {
      tempC: temp === null ? null : fromHundredths(temp),
      rh: rh === null ? null : fromHundredths(rh),
    };
  });
  return quantities.map((quantity) => {
    const points: TimedValue[] = [];
    const gaps: TimeRange[] = [];
    let previousTime = 0;
    let previousInterval = 0;
    for (let index = 0; index < times.length; index++) {
      const time = times[index];
      const value = getQuantityValue(measurements[index], quantity);
      if (value === null) continue;
      if (
        points.length > 0 &&
        isGap(time - previousTime, previousInterval, intervals[index])
      )
        gaps.push({ from: previousTime + previousInterval, to: time });
      points.push({ time, value });
      previousTime = time;
      previousInterval = intervals[index];
    }
    return { points, gaps };
  });
}

function listExtremes(
  buckets: Bucket[],
  packedMinima: (number | null)[],
  packedMaxima: (number | null)[],
): TimedValue[] {
  const points: TimedValue[] = [];
  for (let index = 0; index < buckets.length; index++) {
    const packedMin = packedMinima[index];
    const packedMax = packedMaxima[index];
    if (packedMin === null || packedMax === null) continue;
    const min = unpackExtreme(packedMin, buckets[index]);
    const max = unpackExtreme(packedMax, buckets[index]);
    if (packedMin === packedMax) points.push(min);
    else if (min.time <= max.time) points.push(min, max);
    else points.push(max, min);
  }
  return points;
}

/** Has a point for every value. */
export async function readRawPlotData(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  quantities: readonly Quantity[],
): Promise<PlotData[][]> {
  const results = await scanReadingColumns<ValueColumns>(
    db,
    ranges,
    ["recorded_at", "interval_seconds", "temp_c", "rh"],
    { condition: IS_NOT_ERROR_CODE },
  );
  return results.map((columns) => createPlotData(columns, quantities));
}

async function readExtremes(
  db: DatabaseHandle,
  parts: RangePart[],
  quantities: readonly Quantity[],
): Promise<TimedValue[][][]> {
  const extremeColumns = quantities
    .map((quantity) => COLUMN_PREFIXES[quantity])
    .flatMap((prefix) => [`${prefix}_min`, `${prefix}_max`]);
  const columns = ["bucket_index", ...extremeColumns];
  const results = await scanRollups<ExtremeColumns>(
    db,
    parts,
    columns.join(),
    formatColumnAggregate(columns),
  );
  return results.map(([bucketIndexes, ...extremes], partIndex) => {
    const { level } = parts[partIndex];
    const buckets = bucketIndexes.map((index) => getBucket(level, index));
    return quantities.map((_, index) =>
      listExtremes(buckets, extremes[2 * index], extremes[2 * index + 1]),
    );
  });
}

/** Returns the runs of the top-level rollups that overlap each range. A gap outside it breaks no line. */
async function listSurroundingRuns(
  db: DatabaseHandle,
  ranges: SeriesRange[],
): Promise<ReadingRun[][]> {
  const expandedRanges = ranges.map((range) => ({
    ...range,
    ...expandToBuckets(range, LEVEL_SECONDS[TOP_LEVEL]),
  }));
  const results = await listRollups(db, expandedRanges, []);
  return results.map((rollups) => mergeRollups(rollups, []).runs);
}

/** Has the extremes of each rollup of at most the range's entry in `levels`, and every value at the range's edges. */
export async function readRollupPlotData(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  levels: number[],
  quantities: readonly Quantity[],
): Promise<PlotData[][]> {
  const results = await readParts(
    ranges.map((range, index) => splitIntoParts(range, levels[index])),
    async (parts) => {
      const rawResults = await readRawPlotData(db, parts, quantities);
      return rawResults.map((result) => result.map(({ points }) => points));
    },
    (parts) => readExtremes(db, parts, quantities),
  );
  const runsByRange = await listSurroundingRuns(db, ranges);
  // concat is several times faster than flatMap on thousands of points.
  const noPoints: TimedValue[] = [];
  return results.map((pointsByPart, rangeIndex) =>
    quantities.map((quantity, index) => ({
      points: noPoints.concat(...pointsByPart.map((points) => points[index])),
      gaps: listGapsBetween(
        listRunsWithQuantity(runsByRange[rangeIndex], quantity),
      ),
    })),
  );
}
