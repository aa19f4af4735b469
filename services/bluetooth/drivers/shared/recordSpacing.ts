import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { EpochSeconds } from "@/types/common.types";

const STEP_TOLERANCE_RATIO = 0.02;
// Timestamps are whole seconds, so equal steps can differ by one.
const STEP_ROUNDING_SECONDS = 1;

function isSameStep(firstSeconds: number, secondSeconds: number): boolean {
  const tolerance = STEP_ROUNDING_SECONDS + firstSeconds * STEP_TOLERANCE_RATIO;
  return (
    firstSeconds > 0 && Math.abs(firstSeconds - secondSeconds) <= tolerance
  );
}

/** A step is regular when an adjacent step equals it; a gap or a clock jump is not. */
function findRegularStep(times: EpochSeconds[], index: number): number | null {
  const getStepBefore = (stepIndex: number): number =>
    stepIndex >= 1 && stepIndex < times.length
      ? times[stepIndex] - times[stepIndex - 1]
      : NaN;
  for (const stepIndex of [index, index + 1]) {
    const step = getStepBefore(stepIndex);
    const adjacentSteps = [
      getStepBefore(stepIndex - 1),
      getStepBefore(stepIndex + 1),
    ];
    if (adjacentSteps.some((adjacentStep) => isSameStep(step, adjacentStep)))
      return step;
  }
  return null;
}

/** Removes timer error, as in 301 s for a 5 min interval. */
function snapToMinutes(stepSeconds: number): number {
  const roundedSeconds =
    Math.round(stepSeconds / MINUTE_SECONDS) * MINUTE_SECONDS;
  return isSameStep(roundedSeconds, stepSeconds)
    ? roundedSeconds
    : Math.ceil(stepSeconds);
}

/** Gives records (oldest first) that carry no interval their regular spacing, else `fallbackSeconds`. */
export function addIntervals<T extends { time: EpochSeconds }>(
  records: T[],
  fallbackSeconds: number,
): (T & { intervalSeconds: number })[] {
  const times = records.map(({ time }) => time);
  return records.map((record, index) => {
    const step = findRegularStep(times, index) ?? fallbackSeconds;
    return {
      ...record,
      intervalSeconds: Math.min(snapToMinutes(step), DAY_SECONDS),
    };
  });
}
