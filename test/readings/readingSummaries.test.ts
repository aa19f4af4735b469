import { QUANTITIES } from "@/constants/quantities";
import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import {
  countReadings,
  getCoverage,
  summarizePeriods,
  summarizeReadings,
} from "@/database/readings/readingSummaries";
import {
  createReadings,
  getReadingTime,
  openSeries,
  repeatValue,
  START_TIME,
} from "@/test/readings/seriesFixture";
import { parseTime } from "@/test/support/databaseFixtures";
import type { TimeRange } from "@/types/common.types";
import type { NewReading } from "@/types/reading.types";
import { createDayRange } from "@/utils/timeRange";
import { dewPoint, equilibriumMoisture } from "@/utils/woodMoisture";

async function summarizeAll(readings: NewReading[]) {
  const { db, segment } = await openSeries(readings);
  return summarizeReadings(db, [segment], ALL_TIME, QUANTITIES);
}

async function measureCoverage(readings: NewReading[], range: TimeRange) {
  const { db, segment } = await openSeries(readings);
  return getCoverage(db, [segment], range);
}

function createReadingsAroundOutage() {
  return [
    ...createReadings(repeatValue(40, 96)),
    ...createReadings(repeatValue(60, 96), {
      from: START_TIME + 9 * DAY_SECONDS,
    }),
  ];
}

describe("summarizeReadings", () => {
  it("weighs each reading by its own interval", async () => {
    const { statistics } = await summarizeAll([
      ...createReadings(repeatValue(40, 6 * 24), { intervalSeconds: 3600 }),
      ...createReadings(repeatValue(70, 1440), {
        from: START_TIME + 6 * DAY_SECONDS,
        intervalSeconds: 60,
      }),
    ]);
    expect(statistics.rh?.mean).toBeCloseTo(44.3, 1);
  });

  it("gives 30 minutes of live values the weight of 30 minutes", async () => {
    const { db, segment, saveLive } = await openSeries(
      createReadings(repeatValue(45, 7 * 96)),
    );
    for (let offset = 0; offset < 1800; offset += 2)
      await saveLive(START_TIME + 7 * DAY_SECONDS + offset, 70);
    const { statistics } = await summarizeReadings(db, [segment], ALL_TIME, [
      "rh",
    ]);
    expect(statistics.rh?.mean).toBeCloseTo(45.1, 1);
  });

  it("gives a gap no weight", async () => {
    const { statistics } = await summarizeAll(createReadingsAroundOutage());
    expect(statistics.rh?.mean).toBe(50);
  });

  it("counts a clamped reading as suspect and as the maximum", async () => {
    expect(await summarizeAll(createReadings([50, 104, 50]))).toMatchObject({
      suspectCount: 1,
      statistics: { rh: { max: { value: 100, time: getReadingTime(1) } } },
    });
  });

  it("leaves an error code out of every statistic", async () => {
    const readings = createReadings([45, 655.3, 45.2]);
    readings[1].tempC = 0;
    expect(await summarizeAll(readings)).toMatchObject({
      readingCount: 3,
      errorCodeCount: 1,
      statistics: {
        rh: { max: { value: 45.2 } },
        tempC: { min: { value: 21 } },
      },
    });
  });

  it("counts the temperature of a reading without RH", async () => {
    const readings = createReadings([40, null, 50]);
    readings[1].tempC = 24;
    const { statistics } = await summarizeAll(readings);
    expect(statistics).toMatchObject({ rh: { mean: 45 }, tempC: { mean: 22 } });
  });

  it("averages wood moisture over readings instead of deriving it from mean RH", async () => {
    const { statistics } = await summarizeAll(createReadings([20, 90]));
    const expectedMean =
      (equilibriumMoisture(21, 20) + equilibriumMoisture(21, 90)) / 2;
    expect(statistics.woodMoisture?.mean).toBeCloseTo(expectedMean, 1);
  });

  it("takes the highest dew point from one reading, not from two unrelated maxima", async () => {
    const { statistics } = await summarizeAll([
      ...createReadings([90], { tempC: 10 }),
      ...createReadings([20], { tempC: 30, from: getReadingTime(1) }),
    ]);
    expect(statistics.dewPointC?.max.value).toBeCloseTo(dewPoint(10, 90), 1);
  });

  it("dates a repeated extreme by its first occurrence", async () => {
    const { statistics } = await summarizeAll(
      createReadings([50, 70, ...repeatValue(50, 2000), 70]),
    );
    expect(statistics.rh?.max.time).toBe(getReadingTime(1));
  });
});

describe("countReadings", () => {
  it("includes the start of a range and excludes its end", async () => {
    const { db, segment } = await openSeries(
      createReadings(repeatValue(45, 400)),
    );
    const range = { from: getReadingTime(3), to: getReadingTime(303) };
    expect(await countReadings(db, [segment], range)).toBe(300);
  });

  it.each([
    ["2026-03-08", 92],
    ["2026-11-01", 100],
  ])(
    "finds that %s in New York has %d readings",
    async (isoDate, expectedCount) => {
      const from = parseTime(`${isoDate}T00:00:00Z`);
      const { db, segment } = await openSeries(
        createReadings(repeatValue(45, 200), { from }),
      );
      const day = new Date(`${isoDate}T12:00:00`);
      expect(await countReadings(db, [segment], createDayRange(day, day))).toBe(
        expectedCount,
      );
    },
  );
});

describe("summarizePeriods", () => {
  it("splits at local midnights across a daylight saving change", async () => {
    const from = parseTime("2026-03-07T00:00:00-05:00");
    const { db, segment } = await openSeries(
      createReadings(repeatValue(45, 284), { from }),
    );
    const days = await summarizePeriods(db, [segment], ALL_TIME, "day", ["rh"]);
    expect(days.map((day) => day.readingCount)).toEqual([96, 92, 96]);
  });

  it("keeps an empty month between two with readings", async () => {
    const { db, segment } = await openSeries([
      ...createReadings([40], { from: parseTime("2026-01-31T23:45:00-05:00") }),
      ...createReadings([60], { from: parseTime("2026-03-01T00:00:00-05:00") }),
    ]);
    const months = await summarizePeriods(db, [segment], ALL_TIME, "month", [
      "rh",
    ]);
    expect(months.map((month) => month.statistics.rh?.mean)).toEqual([
      40,
      undefined,
      60,
    ]);
  });
});

describe("getCoverage", () => {
  it("is 20 % for two days of readings around an outage of eight", async () => {
    const range = { from: START_TIME, to: START_TIME + 10 * DAY_SECONDS };
    expect(await measureCoverage(createReadingsAroundOutage(), range)).toEqual({
      totalSeconds: 10 * DAY_SECONDS,
      coveredSeconds: 2 * DAY_SECONDS,
      gaps: [
        { from: START_TIME + DAY_SECONDS, to: START_TIME + 9 * DAY_SECONDS },
      ],
    });
  });

  it.each([
    [1800, 0],
    [1801, 1],
  ])(
    "finds that a step of %d s at a 900 s interval makes %d gaps",
    async (stepSeconds, gapCount) => {
      const lastTime = START_TIME + stepSeconds;
      const readings = [
        ...createReadings([45]),
        ...createReadings([45], { from: lastTime }),
      ];
      const { gaps } = await measureCoverage(readings, {
        from: START_TIME,
        to: lastTime + 1,
      });
      expect(gaps).toHaveLength(gapCount);
    },
  );

  it("finds no gap where the interval is shortened", async () => {
    const readings = [
      ...createReadings([45], { intervalSeconds: 3600 }),
      ...createReadings([45], { from: START_TIME + 3000, intervalSeconds: 60 }),
    ];
    const { gaps } = await measureCoverage(readings, {
      from: START_TIME,
      to: START_TIME + 3060,
    });
    expect(gaps).toEqual([]);
  });

  it("reports the time before the first reading and after the last", async () => {
    const range = {
      from: START_TIME - DAY_SECONDS,
      to: START_TIME + DAY_SECONDS,
    };
    const { gaps } = await measureCoverage(createReadings([45]), range);
    expect(gaps).toEqual([
      { from: range.from, to: START_TIME },
      { from: getReadingTime(1), to: range.to },
    ]);
  });

  it("counts consecutive error codes as a gap", async () => {
    const range = { from: START_TIME, to: getReadingTime(4) };
    const { gaps } = await measureCoverage(
      createReadings([45, 655.3, 655.3, 45]),
      range,
    );
    expect(gaps).toEqual([{ from: getReadingTime(1), to: getReadingTime(3) }]);
  });

  it("does not exceed the range when readings share their times", async () => {
    const readings = [
      ...createReadings(repeatValue(45, 96)),
      ...createReadings(repeatValue(46, 96)),
    ];
    const coverage = await measureCoverage(readings, {
      from: START_TIME,
      to: START_TIME + DAY_SECONDS,
    });
    expect(coverage.coveredSeconds).toBe(DAY_SECONDS);
  });
});
