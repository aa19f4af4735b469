// Compares the downloaded readings with the simulated logger's own record of the truth.
import assert from "node:assert/strict";

import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { SimulatedRecord } from "@/dev/simulator/SimulatedLog";
import { getEpochSeconds } from "@/services/timers";
import type { ScheduleRunner } from "@/test/soak/ScheduleRunner";
import type { StoredReading } from "@/types/history.types";

export const TIME_TOLERANCE_SECONDS = 120;
/** One stored hundredth, for protocols whose own resolution is not decimal. */
const VALUE_TOLERANCE = 0.0101;

function isSameValue(storedValue: number | null, trueValue: number) {
  return (
    storedValue !== null && Math.abs(storedValue - trueValue) <= VALUE_TOLERANCE
  );
}

function matchesRecord(
  reading: StoredReading | undefined,
  record: SimulatedRecord,
  channelIndex: number,
) {
  if (!reading) return false;
  const { tempC, rh } = record.measurements[channelIndex];
  // Stored times are whole seconds, and a clock reading truncates to them too.
  const errorSeconds =
    Math.floor(Math.abs(reading.recordedAt - record.trueTime)) - 1;
  return (
    isSameValue(reading.tempC, tempC) &&
    isSameValue(reading.rh, Math.min(100, rh)) &&
    (reading.isTimeEstimated || errorSeconds <= TIME_TOLERANCE_SECONDS)
  );
}

/**
 * `readings`, in seq order, must be a subsequence of the offered records that includes every
 * required one. Values can repeat, so every alignment that is still possible is followed.
 */
export function assertRecordsStoredOnce(
  { model, logger }: ScheduleRunner,
  readings: StoredReading[],
  channelIndex: number,
) {
  let matchedCounts = new Set([0]);
  for (const index of [...model.offeredIndexes].sort(
    (first, second) => first - second,
  )) {
    const record = logger.log.getRecord(index);
    const nextCounts = new Set(
      model.requiredIndexes.has(index) ? [] : matchedCounts,
    );
    for (const count of matchedCounts) {
      if (matchesRecord(readings[count], record, channelIndex))
        nextCounts.add(count + 1);
    }
    if (nextCounts.size === 0) {
      const reading = readings[Math.max(...matchedCounts)];
      assert.fail(
        `Expected record ${JSON.stringify(record)}; the next stored reading is ${JSON.stringify(reading)}`,
      );
    }
    matchedCounts = nextCounts;
  }
  const extraReading = readings[Math.max(...matchedCounts)];
  assert.ok(
    !extraReading,
    `Stored reading ${JSON.stringify(extraReading)} is a duplicate or matches no record`,
  );
}

/** The latest time at which the schedule gives an estimate a cause. */
function getLatestEstimateTime({ app, schedule, addedAt }: ScheduleRunner) {
  const { loggerKind, driftPpm, earlierSteps, steps } = schedule;
  const now = getEpochSeconds(app.clock);
  const hasStep = (kind: string) =>
    [...earlierSteps, ...steps].some((step) => step.kind === kind);
  if (loggerKind === "ruuviTag") return -Infinity;
  // A Sensirion sample has no timestamp, so an old one is an estimate even without a fault.
  if (loggerKind === "sensirion") return now - 27 * DAY_SECONDS;
  if (loggerKind === "sensirionDiy") return now - 90 * MINUTE_SECONDS;
  if (hasStep("batteryChange") || hasStep("clockOffset")) return now;
  if (driftPpm === 0) return -Infinity;
  // Drift is measured from the first clock reading of a log.
  return hasStep("logReset") ? now : addedAt;
}

/** Keeps the app from passing the time check by marking every time estimated. */
export function assertEstimatesHaveCause(
  runner: ScheduleRunner,
  readings: StoredReading[],
) {
  const latestTime = getLatestEstimateTime(runner) + TIME_TOLERANCE_SECONDS;
  const estimatedReading = readings.find(
    ({ isTimeEstimated, recordedAt }) =>
      isTimeEstimated && recordedAt > latestTime,
  );
  assert.ok(
    !estimatedReading,
    `Reading ${JSON.stringify(estimatedReading)} is marked estimated; expected no estimate after ${latestTime}`,
  );
}
