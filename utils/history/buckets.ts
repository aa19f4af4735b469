// Groups time-ordered readings and rollups into buckets aligned to the epoch.
import type { EpochSeconds } from "@/types/common.types";
import type { NewReading, Quantity } from "@/types/reading.types";
import {
  getRollupStart,
  mergeRollups,
  type Rollup,
  rollUpReadings,
} from "@/utils/history/rollup";
import { splitWhere } from "@/utils/splitWhere";

export function getBucketIndex(
  time: EpochSeconds,
  bucketSeconds: number,
): number {
  return Math.floor(time / bucketSeconds);
}

export function groupByBucket(
  readings: NewReading[],
  bucketSeconds: number,
): NewReading[][] {
  return splitWhere(
    readings,
    (reading, nextReading) =>
      getBucketIndex(reading.recordedAt, bucketSeconds) !==
      getBucketIndex(nextReading.recordedAt, bucketSeconds),
  );
}

/** Returns one rollup for each bucket that has a reading. */
export function rollUpByBucket(
  readings: NewReading[],
  bucketSeconds: number,
  quantities: readonly Quantity[],
): Rollup[] {
  return groupByBucket(readings, bucketSeconds).map((group) =>
    rollUpReadings(group, quantities),
  );
}

/** Merges finer rollups into one for each bucket. */
export function mergeByBucket(
  rollups: Rollup[],
  bucketSeconds: number,
  quantities: readonly Quantity[],
): Rollup[] {
  return splitWhere(
    rollups,
    (rollup, nextRollup) =>
      getBucketIndex(getRollupStart(rollup), bucketSeconds) !==
      getBucketIndex(getRollupStart(nextRollup), bucketSeconds),
  ).map((group) => mergeRollups(group, quantities));
}
