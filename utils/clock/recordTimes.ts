import { CLOCK_TOLERANCE_SECONDS } from "@/constants/clock";
import type { EpochSeconds } from "@/types/common.types";
import type { HistoryRecord } from "@/types/transport.types";
import { applyClockAnchors, type RecordTime } from "@/utils/clock/anchoredTime";

/** 2015-01-01. An earlier timestamp comes from a clock that restarted at 0. */
const MIN_PLAUSIBLE_TIME = 1_420_070_400;

type UndatedRecord = Omit<HistoryRecord, "seq" | "measurements">;

interface LogContext {
  /** The stored time of the preceding record; null for a logger's first record. */
  previousTime: EpochSeconds | null;
  /** The number of records from this one to the end of the log. */
  remainingCount: number;
  now: EpochSeconds;
}

/** Keeps a plausible timestamp. Otherwise the record follows the preceding one by one interval. */
function estimateTime(
  { time, intervalSeconds }: UndatedRecord,
  { previousTime, remainingCount, now }: LogContext,
): EpochSeconds {
  if (time > (previousTime ?? MIN_PLAUSIBLE_TIME) && time <= now) return time;
  if (previousTime === null) return now - remainingCount * intervalSeconds;
  return Math.min(previousTime + intervalSeconds, now);
}

function resolveRecordTime(
  record: UndatedRecord,
  context: LogContext,
): RecordTime {
  const { time, clockAnchors, isTimeEstimated = false } = record;
  if (!clockAnchors)
    return { recordedAt: time, isTimeEstimated, correction: null };

  const anchored = applyClockAnchors(time, clockAnchors);
  const isPlausible =
    anchored !== null &&
    anchored.recordedAt >= MIN_PLAUSIBLE_TIME &&
    anchored.recordedAt <= context.now + CLOCK_TOLERANCE_SECONDS;
  if (!isPlausible)
    return {
      recordedAt: estimateTime(record, context),
      isTimeEstimated: true,
      correction: null,
    };
  return clockAnchors.hasUnlocatedJump
    ? { ...anchored, isTimeEstimated: true }
    : anchored;
}

/** Returns the phone time of each of the consecutive `records`. `context` describes the first of them. */
export function resolveRecordTimes(
  records: UndatedRecord[],
  context: LogContext,
): RecordTime[] {
  let { previousTime } = context;
  return records.map((record, index) => {
    const recordTime = resolveRecordTime(record, {
      previousTime,
      remainingCount: context.remainingCount - index,
      now: context.now,
    });
    previousTime = recordTime.recordedAt;
    return recordTime;
  });
}
