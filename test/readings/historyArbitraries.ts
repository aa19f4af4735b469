// Random histories with gaps, mixed intervals, missing and suspect values, live readings and duplicate times.
import fc from "fast-check";

import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { openSeries, START_TIME } from "@/test/readings/seriesFixture";
import type { NewReading } from "@/types/reading.types";
import { normalizeMeasurement } from "@/utils/readingIntake";

export const HISTORY_LIMITS = {
  rh: { min: 30, max: 60 },
  tempC: { min: null, max: 26.67 },
};

function createValueArbitrary(
  min: number,
  max: number,
  specialValues: (number | null)[],
) {
  return fc.oneof(
    {
      weight: 3,
      arbitrary: fc
        .integer({ min: min * 100, max: max * 100 })
        .map((value) => value / 100),
    },
    { weight: 1, arbitrary: fc.constantFrom(...specialValues) },
  );
}

const batchArbitrary = fc.record({
  intervalSeconds: fc.constantFrom(
    60,
    301,
    900,
    HOUR_SECONDS,
    6 * HOUR_SECONDS,
    DAY_SECONDS,
  ),
  readingCount: fc.integer({ min: 1, max: 400 }),
  /** From the previous batch's last reading; zero or less repeats times, and more than two is a gap. */
  stepIntervals: fc.constantFrom(1, 0, -20, 2, 3, 50),
  jitterSeconds: fc.constantFrom(0, 0, 1, 1234),
  /** Cycled through, each for `repeatCount` readings. */
  measurements: fc.array(
    fc.record({
      tempC: createValueArbitrary(-20, 40, [null, 26.67, 0, 130]),
      rh: createValueArbitrary(10, 90, [null, 0, 30, 60, -4, 104, 655.3]),
    }),
    { minLength: 1, maxLength: 9 },
  ),
  repeatCount: fc.constantFrom(1, 2, 5, 150),
  isTimeEstimated: fc.boolean(),
  saveOrder: fc.nat(9),
});

/** A time on, beside or near one of the readings, or at the start of its hour or day. */
const timeArbitrary = fc.record({
  readingIndex: fc.noBias(fc.nat(100_000)),
  offsetSeconds: fc.constantFrom(0, 1, -1, 400, -5000, 3 * DAY_SECONDS),
  alignmentSeconds: fc.constantFrom(1, 1, HOUR_SECONDS, DAY_SECONDS),
});

export const historyArbitrary = fc.record({
  batches: fc.array(batchArbitrary, { minLength: 1, maxLength: 8 }),
  liveTimes: fc.array(timeArbitrary, { maxLength: 5 }),
  segmentBounds: fc.array(timeArbitrary, { maxLength: 3 }),
  rangeBounds: fc.option(fc.tuple(timeArbitrary, timeArbitrary), { freq: 3 }),
});

type History =
  typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createBatches({ batches }: History) {
  let lastTime = START_TIME;
  let lastSeq = 0;
  return batches.map(
    ({ intervalSeconds, measurements, isTimeEstimated, ...batch }) => {
      const from =
        lastTime + batch.stepIntervals * intervalSeconds + batch.jitterSeconds;
      const readings = Array.from(
        { length: batch.readingCount },
        (_, index): NewReading => ({
          ...normalizeMeasurement(
            measurements[
              Math.floor(index / batch.repeatCount) % measurements.length
            ],
          ),
          recordedAt: from + index * intervalSeconds,
          seq: ++lastSeq,
          intervalSeconds,
          isTimeEstimated,
        }),
      );
      lastTime = readings[readings.length - 1].recordedAt;
      return { readings, saveOrder: batch.saveOrder };
    },
  );
}

/** Saves the live readings, then the batches out of order. Returns adjacent segments and a range to query. */
export async function storeHistory(history: History) {
  const batches = createBatches(history);
  const downloadedReadings = batches.flatMap((batch) => batch.readings);
  const times = downloadedReadings.map((reading) => reading.recordedAt);
  const resolveTimes = (choices: History["liveTimes"]) =>
    choices
      .map(({ readingIndex, offsetSeconds, alignmentSeconds }) => {
        const time = times[readingIndex % times.length] + offsetSeconds;
        return time - (time % alignmentSeconds);
      })
      .sort((first, second) => first - second);

  const series = await openSeries();
  for (const time of resolveTimes(history.liveTimes))
    await series.saveLive(time, 75);
  for (const batch of batches.toSorted(
    (first, second) => first.saveOrder - second.saveOrder,
  ))
    await series.saveDownload(batch.readings);

  const { span } = series.segment;
  const bounds = [span.from, ...resolveTimes(history.segmentBounds), span.to];
  const segments = bounds.slice(1).map((to, index) => ({
    ...series.segment,
    span: { from: bounds[index], to },
    limits: HISTORY_LIMITS,
  }));
  const [from, to] = history.rangeBounds
    ? resolveTimes(history.rangeBounds)
    : [Math.min(...times), Math.max(...times) + 1];
  return { ...series, downloadedReadings, segments, range: { from, to } };
}
