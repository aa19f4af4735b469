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

/** Every later record was logged before now, at no less than the shortest interval. */
function getLatestTime({
  now,
  secondsToBatchEnd,
  laterRecordCount,
}: RecordPosition): EpochSeconds {
  return now - secondsToBatchEnd - laterRecordCount * MIN_INTERVAL_SECONDS;
}

function fitsPosition(time: EpochSeconds, position: RecordPosition): boolean {
  return (
    time > (position.previousTime ?? MIN_PLAUSIBLE_TIME) &&
    time <= getLatestTime(position) + CLOCK_TOLERANCE_SECONDS
  );
}

/** An exact time outranks its neighbors, which may be estimates. An estimate must fit between them. */
function isCredible(
  { recordedAt, isTimeEstimated }: RecordTime,
  position: RecordPosition,
): boolean {
  if (isTimeEstimated) return fitsPosition(recordedAt, position);
  return (
    recordedAt >= MIN_PLAUSIBLE_TIME &&
    recordedAt <= position.now + CLOCK_TOLERANCE_SECONDS
  );
}

/** Keeps a timestamp that fits. Otherwise the record follows the preceding one by one interval. */
function estimateTime(
  { time, intervalSeconds }: UndatedRecord,
  position: RecordPosition,
): EpochSeconds {
  const { previousTime, laterRecordCount, now, secondsToBatchEnd } = position;
  if (fitsPosition(time, position)) return time;
  if (previousTime === null)
    return now - secondsToBatchEnd - (laterRecordCount + 1) * intervalSeconds;
  return Math.min(previousTime + intervalSeconds, getLatestTime(position));
}

function resolveRecordTime(
  record: UndatedRecord,
  position: RecordPosition,
): RecordTime {
  const { time, clockAnchors, isTimeEstimated = false } = record;
  if (!clockAnchors)
    return { recordedAt: time, isTimeEstimated, correction: null };

  const anchored = applyClockAnchors(time, clockAnchors);
  if (anchored && clockAnchors.hasUnlocatedJump)
    anchored.isTimeEstimated = true;
  if (anchored && isCredible(anchored, position)) return anchored;
  return {
    recordedAt: estimateTime(record, position),
    isTimeEstimated: true,
    correction: null,
  };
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
