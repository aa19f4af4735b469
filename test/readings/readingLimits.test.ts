import { ALL_TIME, DAY_SECONDS, MAX_TIME, MIN_TIME } from "@/constants/time";
import { summarizeLimits } from "@/database/readings/readingLimits";
import {
  createReadings,
  getReadingTime,
  openSeries,
  repeatValue,
  START_TIME,
} from "@/test/readings/seriesFixture";
import type { NewReading } from "@/types/reading.types";

const LIMITS = { rh: { min: 30, max: 60 } };

async function summarizeRh(readings: NewReading[]) {
  const { db, segment } = await openSeries(readings);
  return (await summarizeLimits(
    db,
    [{ ...segment, limits: LIMITS }],
    ALL_TIME,
    "rh",
  ))!;
}

describe("summarizeLimits", () => {
  it("measures time by intervals, not by the number of readings", async () => {
    const summary = await summarizeRh([
      ...createReadings(repeatValue(40, 6 * 24), { intervalSeconds: 3600 }),
      ...createReadings(repeatValue(70, 1440), {
        from: START_TIME + 6 * DAY_SECONDS,
        intervalSeconds: 60,
      }),
    ]);
    expect(summary).toMatchObject({
      belowSeconds: 0,
      withinSeconds: 6 * DAY_SECONDS,
      aboveSeconds: DAY_SECONDS,
    });
  });

  it("counts a value equal to a limit as within it", async () => {
    expect(await summarizeRh(createReadings([30, 60]))).toEqual({
      belowSeconds: 0,
      withinSeconds: 1800,
      aboveSeconds: 0,
      excursions: {},
    });
  });

  it("gives an excursion its start, end, duration and peak", async () => {
    const { excursions } = await summarizeRh(
      createReadings([50, 62, 71.2, 65, 50]),
    );
    expect(excursions.max?.first).toEqual({
      bound: "max",
      limit: 60,
      from: getReadingTime(1),
      to: getReadingTime(4),
      durationSeconds: 2700,
      peak: { time: getReadingTime(2), value: 71.2 },
    });
  });

  it("ends an excursion at a gap", async () => {
    const { excursions } = await summarizeRh([
      ...createReadings([70, 70]),
      ...createReadings([70], { from: START_TIME + 3 * DAY_SECONDS }),
    ]);
    expect(excursions.max?.longest).toMatchObject([
      { durationSeconds: 1800 },
      { durationSeconds: 900 },
    ]);
  });

  it("continues an excursion over one missing value without counting its time", async () => {
    const { excursions } = await summarizeRh(createReadings([70, null, 70]));
    expect(excursions.max?.longest).toMatchObject([
      { to: getReadingTime(3), durationSeconds: 1800 },
    ]);
  });

  it("starts a new excursion when the other limit is crossed", async () => {
    const { excursions } = await summarizeRh(createReadings([62, 28, 62]));
    expect(excursions).toMatchObject({
      min: { excursionCount: 1 },
      max: { excursionCount: 2 },
    });
  });

  it("finds no excursion in an error code", async () => {
    const { excursions } = await summarizeRh(createReadings([45, 655.3, 45]));
    expect(excursions).toEqual({});
  });

  it("reports the first excursion and the peak when they are not among the longest", async () => {
    const longerExcursions = Array.from({ length: 6 }, () => [
      50, 65, 65,
    ]).flat();
    const { excursions } = await summarizeRh(
      createReadings([90, ...longerExcursions]),
    );
    expect(excursions.max).toMatchObject({
      excursionCount: 7,
      first: { from: START_TIME },
      peak: { time: START_TIME, value: 90 },
    });
  });

  it("applies to each segment its own limits", async () => {
    const { db, segment } = await openSeries(
      createReadings(repeatValue(55, 10)),
    );
    const moveTime = getReadingTime(7);
    const segments = [
      { ...segment, span: { from: MIN_TIME, to: moveTime }, limits: LIMITS },
      {
        ...segment,
        span: { from: moveTime, to: MAX_TIME },
        limits: { rh: { min: null, max: 50 } },
      },
    ];
    expect(await summarizeLimits(db, segments, ALL_TIME, "rh")).toMatchObject({
      withinSeconds: 7 * 900,
      aboveSeconds: 3 * 900,
    });
  });

  it("is null without limits", async () => {
    const { db, segment } = await openSeries(createReadings([70]));
    expect(await summarizeLimits(db, [segment], ALL_TIME, "rh")).toBeNull();
  });
});
