// Decides which of a span's two clock readings apply to each of its records.
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/clock";
import type { ClockSpan } from "@/services/bluetooth/drivers/pvvx/clockSpans";
import {
  isClockContinuous,
  parseLogPosition,
} from "@/services/bluetooth/drivers/pvvx/logPosition";
import type { LogRecord } from "@/services/bluetooth/drivers/shared/BatchWriter";
import type { EpochSeconds } from "@/types/common.types";
import type { ClockAnchors, ClockReading } from "@/types/transport.types";

export const MAX_DRIFT_PPM = 100;

// Timestamps are whole seconds, so regular steps differ by less than this.
const MIN_STEP_DEVIATION_SECONDS = 3;
/** The longest time between reading the clock and setting it. */
const MAX_SET_DELAY_SECONDS = 30;

type AnchorLookup = (record: LogRecord, index: number) => ClockAnchors;

function isSetDelay(seconds: number): boolean {
  return seconds >= 0 && seconds <= MAX_SET_DELAY_SECONDS;
}

/** Each index i at which the clock went back just before records[i]; records.length stands for `after`. */
function listBackwardJumps({ before, after, records }: ClockSpan): number[] {
  const times = [
    before?.loggerTime ?? -Infinity,
    ...records.map(({ time }) => time),
    after?.loggerTime ?? Infinity,
  ];
  return times
    .slice(1)
    .flatMap((time, index) => (time < times[index] ? [index] : []));
}

/**
 * A rebooted clock resumes 5 s after the last record, which leaves only one slightly irregular step.
 * Returns the index of the record after the last such step, else records.length.
 */
function estimateRebootIndex(records: LogRecord[]): number {
  const steps = records
    .slice(1)
    .map(({ time }, index) => time - records[index].time);
  const stepIndex = steps.findLastIndex((step, index) =>
    [steps[index - 1], steps[index + 1]].every(
      (adjacentStep) =>
        adjacentStep === undefined ||
        Math.abs(step - adjacentStep) >= MIN_STEP_DEVIATION_SECONDS,
    ),
  );
  return stepIndex === -1 ? records.length : stepIndex + 1;
}

/**
 * When the last setting of the clock was the app's own, just after `before`, returns the reading at
 * that moment. This covers a connection that ended before the reading after the setting was stored.
 */
function inferReadingAtOwnSet(
  { before, records }: ClockSpan,
  lastSetTime: EpochSeconds | null,
): ClockReading | null {
  if (!before || !lastSetTime || !isSetDelay(lastSetTime - before.phoneTime))
    return null;
  const wasClockWrong =
    Math.abs(before.loggerTime - before.phoneTime) > CLOCK_TOLERANCE_SECONDS;
  const canPrecedeSet = isSetDelay(records[0].time - before.loggerTime);
  if (wasClockWrong && canPrecedeSet) return null;
  return { ...before, phoneTime: lastSetTime, loggerTime: lastSetTime };
}

/** Null when the anchor's offset would date the record outside its span, which proves a hidden jump. */
function keepPlausibleAnchor(
  anchor: ClockReading | null,
  time: EpochSeconds,
  { before, after }: ClockSpan,
): ClockReading | null {
  if (!anchor || !before || !after) return anchor;
  const phoneTime = time + anchor.phoneTime - anchor.loggerTime;
  const isInSpan =
    phoneTime >= before.phoneTime - CLOCK_TOLERANCE_SECONDS &&
    phoneTime <= after.phoneTime + CLOCK_TOLERANCE_SECONDS;
  return isInSpan ? anchor : null;
}

function createAnchors(
  before: ClockReading | null,
  after: ClockReading | null,
  hasUnlocatedJump = false,
): ClockAnchors {
  return { before, after, hasUnlocatedJump, maxDriftPpm: MAX_DRIFT_PPM };
}

function createAnchorLookup(span: ClockSpan): AnchorLookup {
  const { before, after, records } = span;
  // Records after the last reading were logged during this connection.
  if (!after || isClockContinuous(before, after)) {
    const anchors = createAnchors(before, after);
    return () => anchors;
  }

  const { lastSetTime } = parseLogPosition(after);
  const readingAtSet = inferReadingAtOwnSet(span, lastSetTime);
  if (readingAtSet) {
    const anchors = createAnchors(readingAtSet, after);
    return () => anchors;
  }

  const jumpIndexes = listBackwardJumps(span);
  const hasHiddenReboot = lastSetTime === 0 && jumpIndexes.length === 0;
  if (before && hasHiddenReboot) jumpIndexes.push(estimateRebootIndex(records));
  const firstJumpIndex = jumpIndexes.at(0) ?? Infinity;
  const lastJumpIndex = jumpIndexes.at(-1) ?? -Infinity;

  return ({ time, intervalSeconds }, index) => {
    // The first record stamped after lastSetTime can still precede the setting of a fast clock.
    const followsLastSet =
      lastSetTime &&
      index >= lastJumpIndex &&
      time > lastSetTime + intervalSeconds;
    if (followsLastSet) return createAnchors(null, after);
    const hasUnlocatedJump = lastSetTime !== null;
    return createAnchors(
      index < firstJumpIndex ? keepPlausibleAnchor(before, time, span) : null,
      index >= lastJumpIndex ? keepPlausibleAnchor(after, time, span) : null,
      hasUnlocatedJump,
    );
  };
}

/** Sets `clockAnchors` in place, since copying a full log's records would block the UI thread. */
export function assignClockAnchors(span: ClockSpan): void {
  const findAnchors = createAnchorLookup(span);
  span.records.forEach((record, index) => {
    record.clockAnchors = findAnchors(record, index);
  });
}
