import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { EpochSeconds } from "@/types/common.types";

const STEP_TOLERANCE_RATIO = 0.02;
// Timestamps are whole seconds, so equal steps can differ by one.
const STEP_ROUNDING_SECONDS = 1;

interface TimedRecord {
  time: EpochSeconds;
}

function isSameStep(firstSeconds: number, secondSeconds: number): boolean {
  const tolerance = STEP_ROUNDING_SECONDS + firstSeconds * STEP_TOLERANCE_RATIO;
  return (
    firstSeconds > 0 && Math.abs(firstSeconds - secondSeconds) <= tolerance
  );
}

/** NaN, which equals no step, at either end of `records`. */
function getStepBefore(records: TimedRecord[], index: number): number {
  if (index < 1 || index >= records.length) return NaN;
  return records[index].time - records[index - 1].time;
}

/** A step is regular when an adjacent step equals it; a gap or a clock jump is not. */
function findRegularStepBefore(
  records: TimedRecord[],
  index: number,
): number | null {
  const step = getStepBefore(records, index);
  const isRegular =
    isSameStep(step, getStepBefore(records, index - 1)) ||
    isSameStep(step, getStepBefore(records, index + 1));
  return isRegular ? step : null;
}

/** Removes timer error, as in 301 s for a 5 min interval. */
function snapToMinutes(stepSeconds: number): number {
  const roundedSeconds =
    Math.round(stepSeconds / MINUTE_SECONDS) * MINUTE_SECONDS;
  return isSameStep(roundedSeconds, stepSeconds)
    ? roundedSeconds
    : Math.ceil(stepSeconds);
}

/** For `records` (oldest first) that carry no interval: the regular spacing at `index`, else `fallbackSeconds`. */
export function estimateIntervalSeconds(
  records: TimedRecord[],
  index: number,
  fallbackSeconds: number,
): number {
  const step =
    findRegularStepBefore(records, index) ??
    findRegularStepBefore(records, index + 1) ??
    fallbackSeconds;
  return Math.min(snapToMinutes(step), DAY_SECONDS);
}
