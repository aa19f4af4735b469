// Checks one series' RH events against its readings, without the alert rule's code.
import assert from "node:assert/strict";

import { TIME_TOLERANCE_SECONDS } from "@/test/soak/recordOracle";
import type { SoakModel } from "@/test/soak/SoakModel";
import type { Breach } from "@/types/alert.types";
import type { StoredReading } from "@/types/history.types";

interface Sample {
  recordedAt: number;
  rh: number | null;
}

/** Positive beyond the event's limit. */
function getExcessHundredths({ rh }: Sample, { bound, limit }: Breach) {
  return Math.round((rh! - limit) * 100) * (bound === "max" ? 1 : -1);
}

function isRecovery(sample: Sample, event: Breach) {
  return getExcessHundredths(sample, event) <= -100;
}

function assertNoBreachMissed(
  model: SoakModel,
  readings: StoredReading[],
  events: Breach[],
) {
  for (const reading of readings) {
    const { seq, rh, recordedAt } = reading;
    const limits = model.judgedRecords.get(seq)?.limits;
    if (rh! >= (limits?.min ?? 0) && rh! <= (limits?.max ?? 100)) continue;
    const expectedBound = rh! > (limits?.max ?? 100) ? "max" : "min";
    const isCovered = events.some(
      ({ bound, occurredAt, endedAt }) =>
        bound === expectedBound &&
        occurredAt <= recordedAt &&
        recordedAt <= endedAt + TIME_TOLERANCE_SECONDS,
    );
    if (!isCovered)
      assert.fail(
        `No event covers ${JSON.stringify(reading)}, which is outside ${JSON.stringify(limits)}`,
      );
  }
}

function assertNoFalseBreach(samples: Sample[], events: Breach[]) {
  for (const event of events) {
    const hasBreachingSample = samples.some(
      (sample) =>
        Math.abs(sample.recordedAt - event.occurredAt) <=
          TIME_TOLERANCE_SECONDS && getExcessHundredths(sample, event) > 0,
    );
    if (!hasBreachingSample)
      assert.fail(
        `Event ${JSON.stringify(event)} starts at no value beyond its limit`,
      );
  }
}

/** An event that spans a recovery hides the breach after it. */
function assertNoBreachesMerged(readings: StoredReading[], events: Breach[]) {
  for (const event of events) {
    // An estimated time can also fall before that of a recovery that was logged earlier.
    const estimatedStart = readings.find(
      ({ recordedAt, isTimeEstimated }) =>
        isTimeEstimated && recordedAt === event.occurredAt,
    );
    const recovery = readings.find((reading) => {
      if (estimatedStart && reading.seq < estimatedStart.seq) return false;
      const secondsAfterLiveStart =
        reading.recordedAt - (event.live?.firstAt ?? Infinity);
      const mayPredateLiveStart =
        secondsAfterLiveStart >= 0 &&
        secondsAfterLiveStart <= TIME_TOLERANCE_SECONDS;
      return (
        reading.recordedAt > event.occurredAt &&
        reading.recordedAt < event.endedAt &&
        !mayPredateLiveStart &&
        isRecovery(reading, event)
      );
    });
    if (recovery)
      assert.fail(
        `Event ${JSON.stringify(event)} spans the recovery ${JSON.stringify(recovery)}`,
      );
  }
}

/** Whether the downloaded history stops short of `time`, so that a recovery before it cannot be ruled out. */
function isBeyondHistory(time: number, readings: StoredReading[]) {
  return readings.every(
    ({ recordedAt, intervalSeconds }) => recordedAt + intervalSeconds < time,
  );
}

function assertNoBreachDoubled(
  model: SoakModel,
  readings: StoredReading[],
  liveValues: Sample[],
  events: Breach[],
) {
  const samples = [...readings, ...liveValues];
  events.slice(1).forEach((event, index) => {
    const previous = events[index];
    const description = `Events ${JSON.stringify(previous)} and ${JSON.stringify(event)}`;
    assert.ok(previous.endedAt <= event.occurredAt, `${description} overlap`);
    if (previous.bound !== event.bound || previous.limit !== event.limit)
      return;

    const isBetween = (time: number) =>
      time >= previous.occurredAt - TIME_TOLERANCE_SECONDS &&
      time <= event.occurredAt;
    const isSeparated =
      model.editTimes.some(isBetween) ||
      isBeyondHistory(event.occurredAt, readings) ||
      samples.some(
        (sample) => isBetween(sample.recordedAt) && isRecovery(sample, event),
      );
    assert.ok(
      isSeparated,
      `${description} have no recovery, move or threshold edit between them`,
    );
  });
}

/** An estimated time can fall after that of a record logged later, and then says nothing about the order of events. */
function isInLogOrder(
  reading: StoredReading,
  index: number,
  readings: StoredReading[],
) {
  return (
    !reading.isTimeEstimated ||
    readings
      .slice(index + 1)
      .every(({ recordedAt }) => recordedAt >= reading.recordedAt)
  );
}

/** `readings` are in seq order and `events` in time order. */
export function assertBreaches(
  model: SoakModel,
  seriesId: number,
  readings: StoredReading[],
  events: Breach[],
) {
  const liveValues = model.liveValues.filter(
    (value) => value.seriesId === seriesId,
  );
  const orderedReadings = readings.filter(isInLogOrder);
  assertNoBreachMissed(model, orderedReadings, events);
  assertNoFalseBreach([...readings, ...liveValues], events);
  assertNoBreachesMerged(orderedReadings, events);
  assertNoBreachDoubled(model, readings, liveValues, events);
}
