// Reads only what a plot needs, which takes a third of the time that whole readings or rollups do.
import { formatColumnAggregate, formatRowAggregate } from "@/database/bulkSql";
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
  decodeRuns,
  getBucket,
  unpackExtreme,
} from "@/database/readings/rollupRows";
import type { TimeRange } from "@/types/common.types";
import type { TimedValue } from "@/types/history.types";
import type { Quantity } from "@/types/reading.types";
import {
  listGapsBetween,
  listRunsWithQuantity,
  type ReadingRun,
} from "@/utils/history/readingRuns";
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

const VALUE_COLUMNS = ["recorded_at", "temp_c", "rh"];

type ValueColumns = [
  times: number[],
  temps: (number | null)[],
  rhs: (number | null)[],
];

type ExtremeColumns = [
  bucketIndexes: number[],
  ...packedExtremes: (number | null)[][],
];

/** Returns the points of each quantity. */
function listPoints(
  [times, temps, rhs]: ValueColumns,
  quantities: readonly Quantity[],
): TimedValue[][] {
  const pointsByQuantity = quantities.map((): TimedValue[] => []);
  for (let rowIndex = 0; rowIndex < times.length; rowIndex++) {
    const temp = temps[rowIndex];
    const rh = rhs[rowIndex];
    const measurement = {
      tempC: temp === null ? null : fromHundredths(temp),
      rh: rh === null ? null : fromHundredths(rh),
    };
    for (let index = 0; index < quantities.length; index++) {
      const value = getQuantityValue(measurement, quantities[index]);
      if (value !== null)
        pointsByQuantity[index].push({ time: times[rowIndex], value });
    }
  }
  return pointsByQuantity;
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

async function readValues(
  db: DatabaseHandle,
  parts: RangePart[],
  quantities: readonly Quantity[],
): Promise<TimedValue[][][]> {
  const results = await scanReadingColumns<ValueColumns>(
    db,
    parts,
    VALUE_COLUMNS,
    { condition: IS_NOT_ERROR_CODE },
  );
  return results.map((columns) => listPoints(columns, quantities));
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
  const parts = ranges.map((range) => ({
    seriesId: range.seriesId,
    level: TOP_LEVEL,
    ...expandToBuckets(range, LEVEL_SECONDS[TOP_LEVEL]),
  }));
  const results = await scanRollups<
    [bucketIndex: number, runValues: number[]][]
  >(
    db,
    parts,
    "bucket_index, runs",
    formatRowAggregate("bucket_index, json(runs)"),
  );
  return results.map((rows) =>
    rows.flatMap(([bucketIndex, runValues]) =>
      decodeRuns(runValues, getBucket(TOP_LEVEL, bucketIndex)),
    ),
  );
}

/** Has the extremes of each rollup of at most the range's entry in `levels`, and every value where no such rollup fits. */
export async function readPlotData(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  levels: number[],
  quantities: readonly Quantity[],
): Promise<PlotData[][]> {
  const results = await readParts(
    await splitIntoParts(db, ranges, levels),
    (parts) => readValues(db, parts, quantities),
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
