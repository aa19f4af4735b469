// The stored form of a rollup. It is packed: times are offsets from the bucket's start, an extreme
// and its offset share one integer, and counts and weights that follow from the runs are not stored.
import type { EpochSeconds } from "@/types/common.types";
import type { TimedValue } from "@/types/history.types";
import type { Quantity } from "@/types/reading.types";
import { getBucketIndex } from "@/utils/history/buckets";
import { type ReadingRun, sumIntervals } from "@/utils/history/readingRuns";
import { getRollupStart, type Rollup } from "@/utils/history/rollup";
import { LEVEL_SECONDS } from "@/utils/history/rollupLevels";
import { fromHundredths, toHundredths } from "@/utils/units";

/** Each quantity has the columns <prefix>_min, <prefix>_max and <prefix>_sum, which are NULL without values. */
export const COLUMN_PREFIXES: Record<Quantity, string> = {
  tempC: "temp",
  rh: "rh",
  woodMoisture: "wood_moisture",
  dewPointC: "dew_point",
};
const FIRST_AGGREGATE_INDEX = 5;
const VALUES_PER_AGGREGATE = 3;
const VALUES_PER_RUN = 5;

/** The parsed `runs` column, then the columns of listIntegerColumns. */
export type RollupRow = [
  runValues: number[],
  bucketIndex: number,
  suspectCount: number,
  errorCodeCount: number,
  timeEstimatedCount: number,
  ...aggregateValues: (number | null)[],
];

export type StoredRollupRow = [level: number, ...RollupRow];

export interface Bucket {
  start: EpochSeconds;
  seconds: number;
}

export function getBucket(level: number, bucketIndex: number): Bucket {
  const seconds = LEVEL_SECONDS[level];
  return { start: bucketIndex * seconds, seconds };
}

export function listIntegerColumns(quantities: readonly Quantity[]): string {
  return [
    "bucket_index, suspect_count, error_code_count, time_estimated_count",
    ...quantities
      .map((quantity) => COLUMN_PREFIXES[quantity])
      .map((prefix) => `${prefix}_min, ${prefix}_max, ${prefix}_sum`),
  ].join(", ");
}

function packExtreme({ time, value }: TimedValue, bucket: Bucket): number {
  return toHundredths(value) * bucket.seconds + (time - bucket.start);
}

export function unpackExtreme(packed: number, bucket: Bucket): TimedValue {
  const hundredths = Math.floor(packed / bucket.seconds);
  const offsetSeconds = packed - hundredths * bucket.seconds;
  return {
    time: bucket.start + offsetSeconds,
    value: fromHundredths(hundredths),
  };
}

function encodeRuns(runs: ReadingRun[], { start }: Bucket): number[] {
  const values: number[] = [];
  for (const run of runs) {
    values.push(
      run.firstTime - start,
      run.lastTime - start,
      run.readingCount,
      run.intervalSeconds,
      run.quantityMask,
    );
  }
  return values;
}

export function decodeRuns(values: number[], { start }: Bucket): ReadingRun[] {
  const runs: ReadingRun[] = [];
  for (let index = 0; index < values.length; index += VALUES_PER_RUN) {
    runs.push({
      firstTime: start + values[index],
      lastTime: start + values[index + 1],
      readingCount: values[index + 2],
      intervalSeconds: values[index + 3],
      quantityMask: values[index + 4],
    });
  }
  return runs;
}

/** `rollup` was built with all QUANTITIES. */
export function encodeRollup(rollup: Rollup, level: number): StoredRollupRow {
  const bucketIndex = getBucketIndex(
    getRollupStart(rollup),
    LEVEL_SECONDS[level],
  );
  const bucket = getBucket(level, bucketIndex);
  const row: StoredRollupRow = [
    level,
    encodeRuns(rollup.runs, bucket),
    bucketIndex,
    rollup.suspectCount,
    rollup.errorCodeCount,
    rollup.timeEstimatedCount,
  ];
  for (const aggregate of rollup.aggregates) {
    row.push(
      aggregate && packExtreme(aggregate.min, bucket),
      aggregate && packExtreme(aggregate.max, bucket),
      aggregate && aggregate.weightedSum,
    );
  }
  return row;
}

export function decodeRollup(
  row: RollupRow,
  level: number,
  quantities: readonly Quantity[],
): Rollup {
  const [
    runValues,
    bucketIndex,
    suspectCount,
    errorCodeCount,
    timeEstimatedCount,
  ] = row;
  const bucket = getBucket(level, bucketIndex);
  const runs = decodeRuns(runValues, bucket);
  const aggregates = quantities.map((quantity, quantityIndex) => {
    const index = FIRST_AGGREGATE_INDEX + quantityIndex * VALUES_PER_AGGREGATE;
    if (row[index] === null) return null;
    return {
      min: unpackExtreme(row[index] as number, bucket),
      max: unpackExtreme(row[index + 1] as number, bucket),
      weightSeconds: sumIntervals(runs, quantity),
      weightedSum: row[index + 2] as number,
    };
  });
  const readingCount = runs.reduce((count, run) => count + run.readingCount, 0);
  return {
    readingCount,
    suspectCount,
    errorCodeCount,
    timeEstimatedCount,
    runs,
    aggregates,
  };
}
