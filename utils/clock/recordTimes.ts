import { CLOCK_TOLERANCE_SECONDS } from "@/constants/clock";
import { MINUTE_SECONDS } from "@/constants/time";
import type { EpochSeconds } from "@/types/common.types";
import type { HistoryRecord } from "@/types/transport.types";
import { applyClockAnchors, type RecordTime } from "@/utils/clock/anchoredTime";

/** 2015-01-01. An earlier timestamp comes from a clock that restarted at 0. */
const MIN_PLAUSIBLE_TIME = 1_420_070_400;
const MIN_INTERVAL_SECONDS = MINUTE_SECONDS;

type UndatedRecord = Omit<HistoryRecord, "seq" | "measurements">;

interface BatchPosition {
  /** The stored time of the preceding record; null for a logger's first record. */
  previousTime: EpochSeconds | null;
  /** The number of records in the log after this batch. */
  laterRecordCount: number;
  now: EpochSeconds;
}

interface RecordPosition extends BatchPosition {
  /** The sum of the intervals of the batch's later records. */
  secondsToBatchEnd: number;
}

/** Keeps a plausible timestamp. Otherwise the record follows the preceding one by one interval. */
function estimateTime(
  { time, intervalSeconds }: UndatedRecord,
  { previousTime, laterRecordCount, now, secondsToBatchEnd }: RecordPosition,
): EpochSeconds {
  // Every later record was logged before now, at no less than the shortest interval.
  const latestTime =
    now - secondsToBatchEnd - laterRecordCount * MIN_INTERVAL_SECONDS;
  const isPlausible =
    time > (previousTime ?? MIN_PLAUSIBLE_TIME) &&
    time <= latestTime + CLOCK_TOLERANCE_SECONDS;
  if (isPlausible) return time;
  if (previousTime !== null)
    return Math.min(previousTime + intervalSeconds, latestTime);
  return now - secondsToBatchEnd - (laterRecordCount + 1) * intervalSeconds;
}

function resolveRecordTime(
  record: UndatedRecord,
  position: RecordPosition,
): RecordTime {
  const { time, clockAnchors, isTimeEstimated = false } = record;
  if (!clockAnchors)
    return { recordedAt: time, isTimeEstimated, correction: null };

  const anchored = applyClockAnchors(time, clockAnchors);
  const isPlausible =
    anchored !== null &&
    anchored.recordedAt >= MIN_PLAUSIBLE_TIME &&
    anchored.recordedAt <= position.now + CLOCK_TOLERANCE_SECONDS;
  if (!isPlausible)
    return {
      recordedAt: estimateTime(record, position),
      isTimeEstimated: true,
      correction: null,
    };
  return clockAnchors.hasUnlocatedJump
    ? { ...anchored, isTimeEstimated: true }
    : anchored;
}

/** Returns the phone time of each record of a batch. */
export function resolveRecordTimes(
  records: UndatedRecord[],
  batchPosition: BatchPosition,
): RecordTime[] {
  const position = {
    ...batchPosition,
    secondsToBatchEnd: records.reduce(
      (sum, record) => sum + record.intervalSeconds,
      0,
    ),
  };
  return records.map((record) => {
    position.secondsToBatchEnd -= record.intervalSeconds;
    const recordTime = resolveRecordTime(record, position);
    position.previousTime = recordTime.recordedAt;
    return recordTime;
  });
}
