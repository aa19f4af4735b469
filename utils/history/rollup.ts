// A summary of consecutive readings. Merging two adjacent rollups equals summarizing all their
// readings, so stored buckets and raw edges combine into exact figures for any range.
import type { EpochSeconds } from "@/types/common.types";
import type { ReadingCounts, TimedValue } from "@/types/history.types";
import type { NewReading, Quantity } from "@/types/reading.types";
import {
  appendRun,
  QUANTITY_BITS,
  type ReadingRun,
} from "@/utils/history/readingRuns";
import { toHundredths } from "@/utils/units";
import { getQuantityValue } from "@/utils/woodMoisture";

export interface QuantityAggregate {
  min: TimedValue;
  max: TimedValue;
  /** The sum of the readings' intervals. */
  weightSeconds: number;
  /** The sum of hundredths times interval: an integer, so the order of addition does not matter. */
  weightedSum: number;
}

export interface Rollup extends ReadingCounts {
  runs: ReadingRun[];
  /** One for each quantity that the rollup was built with, in that order; null without values. */
  aggregates: (QuantityAggregate | null)[];
}

function createRollup(quantityCount: number): Rollup {
  return {
    readingCount: 0,
    suspectCount: 0,
    errorCodeCount: 0,
    timeEstimatedCount: 0,
    runs: [],
    aggregates: new Array<null>(quantityCount).fill(null),
  };
}

/** Returns the value that graphs and statistics use: null for an error code. */
function getUsableValue(
  reading: NewReading,
  quantity: Quantity,
): number | null {
  if (reading.quality === "errorCode") return null;
  return getQuantityValue(reading, quantity);
}

/** Returns the lower value, or the earlier of two equal values. */
export function selectMin(first: TimedValue, second: TimedValue): TimedValue {
  if (first.value === second.value)
    return second.time < first.time ? second : first;
  return second.value < first.value ? second : first;
}

/** Returns the higher value, or the earlier of two equal values. */
export function selectMax(first: TimedValue, second: TimedValue): TimedValue {
  if (first.value === second.value)
    return second.time < first.time ? second : first;
  return second.value > first.value ? second : first;
}

function addAggregate(
  total: QuantityAggregate | null,
  { min, max, weightSeconds, weightedSum }: QuantityAggregate,
): QuantityAggregate {
  if (!total) return { min, max, weightSeconds, weightedSum };
  total.min = selectMin(total.min, min);
  total.max = selectMax(total.max, max);
  total.weightSeconds += weightSeconds;
  total.weightedSum += weightedSum;
  return total;
}

/** `reading` is no earlier than those in `total`. This allocates less than addAggregate, which matters for a download. */
function addValue(
  total: QuantityAggregate | null,
  value: number,
  { recordedAt: time, intervalSeconds }: NewReading,
): QuantityAggregate {
  const weightedSum = toHundredths(value) * intervalSeconds;
  if (!total) {
    const point = { time, value };
    return {
      min: point,
      max: point,
      weightSeconds: intervalSeconds,
      weightedSum,
    };
  }
  if (value < total.min.value) total.min = { time, value };
  if (value > total.max.value) total.max = { time, value };
  total.weightSeconds += intervalSeconds;
  total.weightedSum += weightedSum;
  return total;
}

function addReading(
  rollup: Rollup,
  reading: NewReading,
  quantities: readonly Quantity[],
): void {
  const { recordedAt, intervalSeconds, quality } = reading;
  let quantityMask = 0;
  for (let index = 0; index < quantities.length; index++) {
    const value = getUsableValue(reading, quantities[index]);
    if (value === null) continue;
    quantityMask |= QUANTITY_BITS[quantities[index]];
    rollup.aggregates[index] = addValue(
      rollup.aggregates[index],
      value,
      reading,
    );
  }
  rollup.readingCount++;
  if (quality === "suspect") rollup.suspectCount++;
  if (quality === "errorCode") rollup.errorCodeCount++;
  if (reading.isTimeEstimated) rollup.timeEstimatedCount++;
  appendRun(rollup.runs, {
    firstTime: recordedAt,
    lastTime: recordedAt,
    readingCount: 1,
    intervalSeconds,
    quantityMask,
  });
}

function addRollup(total: Rollup, addend: Rollup): void {
  total.readingCount += addend.readingCount;
  total.suspectCount += addend.suspectCount;
  total.errorCodeCount += addend.errorCodeCount;
  total.timeEstimatedCount += addend.timeEstimatedCount;
  for (const run of addend.runs) appendRun(total.runs, run);
  addend.aggregates.forEach((aggregate, index) => {
    if (aggregate)
      total.aggregates[index] = addAggregate(
        total.aggregates[index],
        aggregate,
      );
  });
}

/** `readings` are in time order. */
export function rollUpReadings(
  readings: NewReading[],
  quantities: readonly Quantity[],
): Rollup {
  const rollup = createRollup(quantities.length);
  for (const reading of readings) addReading(rollup, reading, quantities);
  return rollup;
}

/** The result's runs describe gaps only if `rollups` are of one series and in time order. */
export function mergeRollups(
  rollups: Rollup[],
  quantities: readonly Quantity[],
): Rollup {
  const total = createRollup(quantities.length);
  for (const rollup of rollups) addRollup(total, rollup);
  return total;
}

/** The time of the first reading of a rollup that is not empty. */
export function getRollupStart(rollup: Rollup): EpochSeconds {
  return rollup.runs[0].firstTime;
}
