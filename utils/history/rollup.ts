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

/** Also sets the quantity's bit in `quantityMasks` for each reading that has a value. An error code has none. */
function aggregateQuantity(
  readings: NewReading[],
  quantity: Quantity,
  quantityMasks: number[],
): QuantityAggregate | null {
  const quantityBit = QUANTITY_BITS[quantity];
  let min: TimedValue | undefined;
  let max: TimedValue | undefined;
  let weightSeconds = 0;
  let weightedSum = 0;
  for (let index = 0; index < readings.length; index++) {
    const reading = readings[index];
    const value = getQuantityValue(reading, quantity);
    if (value === null || reading.quality === "errorCode") continue;
    quantityMasks[index] |= quantityBit;
    if (!min || value < min.value) min = { time: reading.recordedAt, value };
    if (!max || value > max.value) max = { time: reading.recordedAt, value };
    weightSeconds += reading.intervalSeconds;
    weightedSum += toHundredths(value) * reading.intervalSeconds;
  }
  return min && max ? { min, max, weightSeconds, weightedSum } : null;
}

function countReading(
  rollup: Rollup,
  reading: NewReading,
  quantityMask: number,
): void {
  const { recordedAt, intervalSeconds, quality } = reading;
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
  const quantityMasks = new Array<number>(readings.length).fill(0);
  rollup.aggregates = quantities.map((quantity) =>
    aggregateQuantity(readings, quantity, quantityMasks),
  );
  for (let index = 0; index < readings.length; index++)
    countReading(rollup, readings[index], quantityMasks[index]);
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
