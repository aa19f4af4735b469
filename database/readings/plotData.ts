// Reads only what a plot needs, which takes a third of the time that whole readings or rollups do.
import type { DatabaseHandle } from "@/database/connection";
import {
  type RangePart,
  readParts,
  scanRollupColumns,
  splitIntoParts,
} from "@/database/readings/rangeParts";
import {
  IS_NOT_ERROR_CODE,
  scanReadingColumns,
  type SeriesRange,
} from "@/database/readings/readingRows";
import {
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

type ValueRow = [
  time: number,
  intervalSeconds: number,
  temp: number | null,
  rh: number | null,
];
type ExtremeRow = [bucketIndex: number, ...packedExtremes: (number | null)[]];

function createPlotData(rows: ValueRow[], quantity: Quantity): PlotData {
  const points: TimedValue[] = [];
  const gaps: TimeRange[] = [];
  let previousTime = 0;
  let previousInterval = 0;
  for (const [time, intervalSeconds, temp, rh] of rows) {
    const measurement = {
      tempC: temp === null ? null : fromHundredths(temp),
      rh: rh === null ? null : fromHundredths(rh),
    };
    const value = getQuantityValue(measurement, quantity);
    if (value === null) continue;
    if (
      points.length > 0 &&
      isGap(time - previousTime, previousInterval, intervalSeconds)
    )
      gaps.push({ from: previousTime + previousInterval, to: time });
    points.push({ time, value });
    previousTime = time;
    previousInterval = intervalSeconds;
  }
  return { points, gaps };
}

function listExtremes(
  rows: ExtremeRow[],
  level: number,
  quantityIndex: number,
): TimedValue[] {
  const points: TimedValue[] = [];
  for (const row of rows) {
    const packedMin = row[2 * quantityIndex + 1];
    const packedMax = row[2 * quantityIndex + 2];
    if (packedMin === null || packedMax === null) continue;
    const bucket = getBucket(level, row[0]);
    const min = unpackExtreme(packedMin, bucket);
    const max = unpackExtreme(packedMax, bucket);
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
  const results = await scanReadingColumns<ValueRow>(
    db,
    ranges,
    "recorded_at, interval_seconds, temp_c, rh",
    { condition: IS_NOT_ERROR_CODE },
  );
  return results.map((rows) =>
    quantities.map((quantity) => createPlotData(rows, quantity)),
  );
}

async function readExtremes(
  db: DatabaseHandle,
  parts: RangePart[],
  quantities: readonly Quantity[],
): Promise<TimedValue[][][]> {
  const extremeColumns = quantities
    .map((quantity) => COLUMN_PREFIXES[quantity])
    .map((prefix) => `${prefix}_min, ${prefix}_max`);
  const columns = ["bucket_index", ...extremeColumns].join(", ");
  const results = await scanRollupColumns<ExtremeRow>(db, parts, columns);
  return results.map((rows, partIndex) =>
    quantities.map((_, index) =>
      listExtremes(rows, parts[partIndex].level, index),
    ),
  );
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
