// The reference for every figure in a graph or report: direct loops over readings in time order,
// sharing no code with the rollups.
import type { TimeRange } from "@/types/common.types";
import type { Excursion } from "@/types/history.types";
import type {
  Limits,
  Metric,
  NewReading,
  Quantity,
} from "@/types/reading.types";
import { getQuantityValue } from "@/utils/woodMoisture";

function sumValues(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

/** The readings that count for `quantity`: no error codes and no missing values. */
export function listPlainSamples(readings: NewReading[], quantity: Quantity) {
  return readings.flatMap((reading) => {
    const value = getQuantityValue(reading, quantity);
    if (value === null || reading.quality === "errorCode") return [];
    return [{ ...reading, value }];
  });
}

export function isPlainGap(reading: NewReading, nextReading: NewReading) {
  const interval = Math.max(
    reading.intervalSeconds,
    nextReading.intervalSeconds,
  );
  return nextReading.recordedAt - reading.recordedAt > 2 * interval;
}

function computePlainStatistics(readings: NewReading[], quantity: Quantity) {
  const samples = listPlainSamples(readings, quantity);
  if (samples.length === 0) return undefined;
  const points = samples
    .map(({ recordedAt, value }) => ({ time: recordedAt, value }))
    .sort((first, second) => first.time - second.time);
  const measuredSeconds = sumValues(
    samples.map((sample) => sample.intervalSeconds),
  );
  const weightedHundredths = sumValues(
    samples.map(
      (sample) => Math.round(sample.value * 100) * sample.intervalSeconds,
    ),
  );
  return {
    min: points.reduce((min, point) => (point.value < min.value ? point : min)),
    max: points.reduce((max, point) => (point.value > max.value ? point : max)),
    mean: weightedHundredths / measuredSeconds / 100,
    measuredSeconds,
  };
}

/** The expected ReadingSummary. `readings` may be of several series. */
export function computePlainSummary(
  readings: NewReading[],
  quantities: readonly Quantity[],
) {
  const intervals = new Set(readings.map((reading) => reading.intervalSeconds));
  return {
    readingCount: readings.length,
    suspectCount: readings.filter(({ quality }) => quality === "suspect")
      .length,
    errorCodeCount: readings.filter(({ quality }) => quality === "errorCode")
      .length,
    timeEstimatedCount: readings.filter((reading) => reading.isTimeEstimated)
      .length,
    intervalsSeconds: [...intervals].sort((first, second) => first - second),
    statistics: Object.fromEntries(
      quantities.map((quantity) => [
        quantity,
        computePlainStatistics(readings, quantity),
      ]),
    ),
  };
}

/** The expected Coverage of one segment whose clipped range is `range`. */
export function computePlainCoverage(
  readings: NewReading[],
  { from, to }: TimeRange,
) {
  if (from >= to) return { totalSeconds: 0, coveredSeconds: 0, gaps: [] };
  const usableReadings = readings.filter(
    ({ quality, tempC, rh }) =>
      quality !== "errorCode" && (tempC !== null || rh !== null),
  );
  const gaps = usableReadings.length === 0 ? [{ from, to }] : [];
  usableReadings.forEach((reading, index) => {
    const { recordedAt, intervalSeconds } = reading;
    if (index === 0 && isPlainGap({ ...reading, recordedAt: from }, reading))
      gaps.push({ from, to: recordedAt });
    const nextReading = usableReadings[index + 1] ?? {
      ...reading,
      recordedAt: to,
    };
    if (isPlainGap(reading, nextReading))
      gaps.push({
        from: recordedAt + intervalSeconds,
        to: nextReading.recordedAt,
      });
  });
  const gapSeconds = sumValues(gaps.map((gap) => gap.to - gap.from));
  return {
    totalSeconds: to - from,
    coveredSeconds: to - from - gapSeconds,
    gaps,
  };
}

function getPlainBound(value: number, { min, max }: Limits) {
  if (min !== null && value < min) return "min";
  return max !== null && value > max ? "max" : null;
}

function listPlainExcursions(
  readings: NewReading[],
  metric: Metric,
  limits: Limits,
  range: TimeRange,
) {
  const samples = listPlainSamples(readings, metric);
  const excursions: Excursion[] = [];
  samples.forEach((sample, index) => {
    const { recordedAt: time, value, intervalSeconds } = sample;
    const bound = getPlainBound(value, limits);
    if (!bound) return;
    const limit = limits[bound]!;
    const previous = samples[index - 1];
    if (
      !previous ||
      getPlainBound(previous.value, limits) !== bound ||
      isPlainGap(previous, sample)
    )
      excursions.push({
        from: time,
        to: time,
        bound,
        limit,
        durationSeconds: 0,
        peak: { time, value },
      });
    const excursion = excursions[excursions.length - 1];
    excursion.to = Math.min(time + intervalSeconds, range.to);
    excursion.durationSeconds += intervalSeconds;
    if (Math.abs(value - limit) > Math.abs(excursion.peak.value - limit))
      excursion.peak = { time, value };
  });
  return excursions;
}

function summarizePlainExcursions(excursions: Excursion[]) {
  if (excursions.length === 0) return undefined;
  const getExcess = ({ peak, limit }: Excursion) =>
    Math.abs(peak.value - limit);
  return {
    excursionCount: excursions.length,
    first: excursions[0],
    last: excursions[excursions.length - 1],
    longest: excursions
      .toSorted(
        (first, second) => second.durationSeconds - first.durationSeconds,
      )
      .slice(0, 5),
    peak: excursions.toSorted(
      (first, second) => getExcess(second) - getExcess(first),
    )[0].peak,
  };
}

/** The expected LimitSummary of one segment whose clipped range is `range`. */
export function computePlainLimitSummary(
  readings: NewReading[],
  metric: Metric,
  limits: Limits,
  range: TimeRange,
) {
  const sumSeconds = (bound: keyof Limits | null) =>
    sumValues(
      listPlainSamples(readings, metric)
        .filter(({ value }) => getPlainBound(value, limits) === bound)
        .map((sample) => sample.intervalSeconds),
    );
  const excursions = listPlainExcursions(readings, metric, limits, range);
  return {
    belowSeconds: sumSeconds("min"),
    withinSeconds: sumSeconds(null),
    aboveSeconds: sumSeconds("max"),
    excursions: {
      min: summarizePlainExcursions(
        excursions.filter(({ bound }) => bound === "min"),
      ),
      max: summarizePlainExcursions(
        excursions.filter(({ bound }) => bound === "max"),
      ),
    },
  };
}
