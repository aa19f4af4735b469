// Converts a logger's timestamp to phone time, using the clock readings taken around the record.
import { CLOCK_TOLERANCE_SECONDS, MAX_DRIFT_RATIO } from "@/constants/clock";
import type { EpochSeconds } from "@/types/common.types";
import type { ClockCorrection } from "@/types/download.types";
import type { ClockAnchors, ClockReading } from "@/types/transport.types";

/** Each clock reading truncates two times to whole seconds. */
const READING_ERROR_SECONDS = 2;

export interface RecordTime {
  recordedAt: EpochSeconds;
  isTimeEstimated: boolean;
  correction: Pick<ClockCorrection, "kind" | "offsetSeconds"> | null;
}

function getOffset(reading: ClockReading): number {
  return reading.phoneTime - reading.loggerTime;
}

function exceedsTolerance(seconds: number): boolean {
  return Math.abs(seconds) > CLOCK_TOLERANCE_SECONDS;
}

function applyOffset(
  time: EpochSeconds,
  anchor: ClockReading,
  isTimeEstimated: boolean,
): RecordTime {
  const offsetSeconds = getOffset(anchor);
  if (!exceedsTolerance(offsetSeconds))
    return { recordedAt: time, isTimeEstimated, correction: null };
  return {
    recordedAt: time + offsetSeconds,
    isTimeEstimated,
    correction: { kind: "offset", offsetSeconds },
  };
}

/** One reading cannot measure drift, so the possible error grows with the distance from it. */
function applySingleAnchor(
  time: EpochSeconds,
  anchor: ClockReading,
  maxDriftPpm: number,
): RecordTime {
  const offset = getOffset(anchor);
  const uncorrectedSeconds = exceedsTolerance(offset) ? 0 : Math.abs(offset);
  const driftSeconds = (Math.abs(time - anchor.loggerTime) * maxDriftPpm) / 1e6;
  return applyOffset(
    time,
    anchor,
    exceedsTolerance(uncorrectedSeconds + driftSeconds + READING_ERROR_SECONDS),
  );
}

function spreadOffset(
  time: EpochSeconds,
  before: ClockReading,
  after: ClockReading,
): RecordTime {
  const fraction =
    (time - before.loggerTime) /
    Math.max(1, after.loggerTime - before.loggerTime);
  const offset =
    getOffset(before) + fraction * (getOffset(after) - getOffset(before));
  return {
    recordedAt: time + Math.round(offset),
    isTimeEstimated: false,
    correction: {
      // The earlier reading is beyond the tolerance only when setting the clock failed.
      kind: exceedsTolerance(getOffset(before)) ? "offset" : "drift",
      offsetSeconds: getOffset(after),
    },
  };
}

function applyBothAnchors(
  time: EpochSeconds,
  before: ClockReading,
  after: ClockReading,
): RecordTime {
  if (![before, after].map(getOffset).some(exceedsTolerance))
    return applyOffset(time, after, false);

  const elapsedSeconds = after.phoneTime - before.phoneTime;
  const offsetChange = Math.abs(getOffset(after) - getOffset(before));
  if (
    offsetChange <=
    Math.max(READING_ERROR_SECONDS, MAX_DRIFT_RATIO * elapsedSeconds)
  ) {
    return spreadOffset(time, before, after);
  }

  // The clock jumped. A record that the later offset moves outside the two readings precedes the jump.
  const shiftedTime = time + getOffset(after);
  const canFollowJump =
    shiftedTime >= before.phoneTime &&
    shiftedTime <= after.phoneTime + READING_ERROR_SECONDS;
  return applyOffset(
    time,
    canFollowJump ? after : before,
    exceedsTolerance(elapsedSeconds),
  );
}

/** Null when the record has no anchor. */
export function applyClockAnchors(
  time: EpochSeconds,
  { before, after, maxDriftPpm }: ClockAnchors,
): RecordTime | null {
  if (before && after) return applyBothAnchors(time, before, after);
  // A clock that is still correct has not drifted, however long ago it was set.
  if (after && !exceedsTolerance(getOffset(after)))
    return applyOffset(time, after, false);
  const anchor = after ?? before;
  return anchor && applySingleAnchor(time, anchor, maxDriftPpm);
}
