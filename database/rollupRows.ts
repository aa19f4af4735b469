// The stored form of a rollup. There is an hour rollup for every four readings at the default
// interval, so it is packed: times are offsets from the bucket's start, an extreme and its offset
// share one integer, and counts and weights that follow from the runs are not stored.
import type { EpochSeconds } from "@/types/common.types";
import type { SqlValue } from "@/types/ports.types";
import type { Quantity } from "@/types/reading.types";
import { getBucketIndex } from "@/utils/history/buckets";
import { hasQuantity, type ReadingRun } from "@/utils/history/readingRuns";
import {
  getRollupStart,
  type QuantityAggregate,
  type Rollup,
} from "@/utils/history/rollup";
import { LEVEL_SECONDS } from "@/utils/history/rollupLevels";
import { fromHundredths, toHundredths } from "@/utils/units";

const AGGREGATE_COLUMNS: Record<Quantity, string> = {
  tempC: "temp_min, temp_max, temp_sum",
  rh: "rh_min, rh_max, rh_sum",
  woodMoisture: "wood_moisture_min, wood_moisture_max, wood_moisture_sum",
  dewPointC: "dew_point_min, dew_point_max, dew_point_sum",
};
const COLUMNS_PER_AGGREGATE = 3;

type RunTuple = [
  firstOffset: number,
  lastOffset: number,
  readingCount: number,
  intervalSeconds: number,
  quantityMask: number,
];

/** The parsed `runs` column, then the columns of listIntegerColumns. */
export type RollupRow = [
  runs: RunTuple[],
  bucketIndex: number,
  suspectCount: number,
  errorCodeCount: number,
  timeEstimatedCount: number,
  ...aggregateValues: number[],
];

interface Bucket {
  start: EpochSeconds;
  seconds: number;
}

/** The columns after `runs`, for the given quantities. */
export function listIntegerColumns(quantities: readonly Quantity[]): string {
  return [
    "bucket_index, suspect_count, error_code_count, time_estimated_count",
    ...quantities.map((quantity) => AGGREGATE_COLUMNS[quantity]),
  ].join(", ");
}

function packExtreme(value: number, time: number, bucket: Bucket): number {
  return toHundredths(value) * bucket.seconds + (time - bucket.start);
}

/** Returns `runs` and the integer columns of a rollup that was built with all QUANTITIES. */
export function encodeRollup(rollup: Rollup, level: number): SqlValue[] {
  const seconds = LEVEL_SECONDS[level];
  const bucketIndex = getBucketIndex(getRollupStart(rollup), seconds);
  const bucket = { start: bucketIndex * seconds, seconds };
  const runTuples = rollup.runs.map((run): RunTuple => [
    run.firstTime - bucket.start,
    run.lastTime - bucket.start,
    run.readingCount,
    run.intervalSeconds,
    run.quantityMask,
  ]);
  const row = [
    JSON.stringify(runTuples),
    bucketIndex,
    rollup.suspectCount,
    rollup.errorCodeCount,
    rollup.timeEstimatedCount,
  ];
  for (const aggregate of rollup.aggregates) {
    if (!aggregate) row.push(0, 0, 0);
    else
      row.push(
        packExtreme(aggregate.min, aggregate.minTime, bucket),
        packExtreme(aggregate.max, aggregate.maxTime, bucket),
        aggregate.weightedSum,
      );
  }
  return row;
}

function decodeRun(tuple: RunTuple, bucket: Bucket): ReadingRun {
  const [firstOffset, lastOffset, readingCount, intervalSeconds, quantityMask] =
    tuple;
  return {
    firstTime: bucket.start + firstOffset,
    lastTime: bucket.start + lastOffset,
    readingCount,
    intervalSeconds,
    quantityMask,
  };
}

function sumWeights(runs: ReadingRun[], quantity: Quantity): number {
  let weightSeconds = 0;
  for (const run of runs) {
    if (hasQuantity(run, quantity))
      weightSeconds += run.readingCount * run.intervalSeconds;
  }
  return weightSeconds;
}

function decodeAggregate(
  [packedMin, packedMax, weightedSum]: number[],
  weightSeconds: number,
  { start, seconds }: Bucket,
): QuantityAggregate | null {
  if (weightSeconds === 0) return null;
  const minHundredths = Math.floor(packedMin / seconds);
  const maxHundredths = Math.floor(packedMax / seconds);
  return {
    min: fromHundredths(minHundredths),
    minTime: start + packedMin - minHundredths * seconds,
    max: fromHundredths(maxHundredths),
    maxTime: start + packedMax - maxHundredths * seconds,
    weightSeconds,
    weightedSum,
  };
}

export function decodeRollup(
  row: RollupRow,
  level: number,
  quantities: readonly Quantity[],
): Rollup {
  const [
    runTuples,
    bucketIndex,
    suspectCount,
    errorCodeCount,
    timeEstimatedCount,
    ...aggregateValues
  ] = row;
  const seconds = LEVEL_SECONDS[level];
  const bucket = { start: bucketIndex * seconds, seconds };
  const runs = runTuples.map((tuple) => decodeRun(tuple, bucket));
  return {
    readingCount: runs.reduce((count, run) => count + run.readingCount, 0),
    suspectCount,
    errorCodeCount,
    timeEstimatedCount,
    runs,
    aggregates: quantities.map((quantity, index) =>
      decodeAggregate(
        aggregateValues.slice(index * COLUMNS_PER_AGGREGATE),
        sumWeights(runs, quantity),
        bucket,
      ),
    ),
  };
}
