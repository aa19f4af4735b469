import { HOUR_SECONDS } from "@/constants/time";
import type { TimeRange } from "@/types/common.types";

/** The bucket length of each rollup level. Buckets are aligned to the epoch, so they nest. A change needs a migration. */
export const LEVEL_SECONDS = [1, 4, 16, 64, 256].map(
  (hourCount) => hourCount * HOUR_SECONDS,
);

/** The readings themselves, one level below the finest rollups. */
export const RAW_LEVEL = -1;
/** Stored only within a dense bucket of BASE_LEVEL. Other hours are read raw. */
export const HOUR_LEVEL = 0;
/** The finest level that holds every reading. */
export const BASE_LEVEL = 1;
export const TOP_LEVEL = LEVEL_SECONDS.length - 1;

/** Finer rollups of so few readings cost more to write and to read than the readings do. */
const MAX_SPARSE_READING_COUNT = 32;

export interface LevelRange extends TimeRange {
  level: number;
}

export function isDense(readingCount: number): boolean {
  return readingCount > MAX_SPARSE_READING_COUNT;
}

/** Returns the smallest range of whole buckets that contains `range`. */
export function expandToBuckets(
  range: TimeRange,
  bucketSeconds: number,
): TimeRange {
  return {
    from: Math.floor(range.from / bucketSeconds) * bucketSeconds,
    to: Math.ceil(range.to / bucketSeconds) * bucketSeconds,
  };
}

/** Partitions a range, in time order, into whole buckets of the coarsest levels up to `level`, with raw edges. */
export function splitRangeByLevel(
  { from, to }: TimeRange,
  level: number,
): LevelRange[] {
  if (from >= to) return [];
  if (level === RAW_LEVEL) return [{ from, to, level }];
  const bucketSeconds = LEVEL_SECONDS[level];
  const innerFrom = Math.ceil(from / bucketSeconds) * bucketSeconds;
  const innerTo = Math.floor(to / bucketSeconds) * bucketSeconds;
  if (innerFrom >= innerTo) return splitRangeByLevel({ from, to }, level - 1);
  return [
    ...splitRangeByLevel({ from, to: innerFrom }, level - 1),
    { from: innerFrom, to: innerTo, level },
    ...splitRangeByLevel({ from: innerTo, to }, level - 1),
  ];
}
