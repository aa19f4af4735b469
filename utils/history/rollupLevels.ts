import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import type { TimeRange } from "@/types/common.types";

/** The bucket length of each rollup level. Buckets are aligned to the epoch, so they nest. */
export const LEVEL_SECONDS = [HOUR_SECONDS, DAY_SECONDS, 16 * DAY_SECONDS];

/** The readings themselves, one level below the finest rollups. */
export const RAW_LEVEL = -1;
export const HOUR_LEVEL = 0;
export const TOP_LEVEL = LEVEL_SECONDS.length - 1;

export interface LevelRange extends TimeRange {
  level: number;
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
