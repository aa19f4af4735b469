import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { getSegmentPlots } from "@/database/readings/readingPlots";
import {
  createReadings,
  getReadingTime,
  openLoggerSeries,
  openSeries,
  repeatValue,
  START_TIME,
} from "@/test/readings/seriesFixture";
import type { NewReading } from "@/types/reading.types";

function createAxis(dayCount: number) {
  return { from: START_TIME, to: START_TIME + dayCount * DAY_SECONDS };
}

function createVaryingValues(count: number) {
  return Array.from({ length: count }, (_, index) => 40 + (index % 7));
}

async function plotSeries(readings: NewReading[], dayCount: number) {
  const { db, segment } = await openSeries(readings);
  const [{ lines }] = await getSegmentPlots(
    db,
    [segment],
    createAxis(dayCount),
    ["rh", "tempC"],
  );
  return { rhLines: lines.rh!, tempLines: lines.tempC! };
}

describe("getSegmentPlots", () => {
  it("keeps both spikes of a year within 500 points", async () => {
    const values = repeatValue(40, 35_040).with(10_001, 85).with(10_002, 12);
    const points = (
      await plotSeries(createReadings(values), 365)
    ).rhLines.flat();
    expect(points.length).toBeLessThanOrEqual(500);
    expect(points).toContainEqual({ time: getReadingTime(10_001), value: 85 });
    expect(points).toContainEqual({ time: getReadingTime(10_002), value: 12 });
  });

  it("keeps the spikes of a week whose interval changes from sparse to dense and back", async () => {
    const readings = [900, 60, 900].flatMap((intervalSeconds, day) =>
      createReadings(
        repeatValue(40, DAY_SECONDS / intervalSeconds).with(50, 80 + day),
        {
          from: START_TIME + day * DAY_SECONDS,
          intervalSeconds,
        },
      ),
    );
    const { rhLines } = await plotSeries(readings, 7);
    const values = rhLines.flat().map(({ value }) => value);
    expect(values.filter((value) => value > 40)).toEqual([80, 81, 82]);
  });

  it.each([1, 30])(
    "plots all of 500 readings on an axis of %d days",
    async (dayCount) => {
      const { rhLines } = await plotSeries(
        createReadings(repeatValue(40, 500), { intervalSeconds: 60 }),
        dayCount,
      );
      expect(rhLines.flat()).toHaveLength(500);
    },
  );

  it.each([900, 60])(
    "draws two lines around an outage at an interval of %d s",
    async (intervalSeconds) => {
      const values = createVaryingValues(DAY_SECONDS / intervalSeconds);
      const readings = [
        ...createReadings(values, { intervalSeconds }),
        ...createReadings(values, {
          intervalSeconds,
          from: START_TIME + 9 * DAY_SECONDS,
        }),
      ];
      expect((await plotSeries(readings, 10)).rhLines).toHaveLength(2);
    },
  );

  it("draws three lone readings as three dots", async () => {
    const readings = [0, 3, 6].flatMap((day) =>
      createReadings([45], { from: START_TIME + day * DAY_SECONDS }),
    );
    const { rhLines } = await plotSeries(readings, 7);
    expect(rhLines.map((line) => line.length)).toEqual([1, 1, 1]);
  });

  it("draws a flat series as one line from its first bucket to its last", async () => {
    const { rhLines } = await plotSeries(
      createReadings(repeatValue(45, 2880)),
      30,
    );
    const lastBucketStart = createAxis(30).to - 4 * HOUR_SECONDS;
    expect(rhLines.map((line) => [line[0].time, line.at(-1)?.time])).toEqual([
      [START_TIME, lastBucketStart],
    ]);
  });

  it("draws a 24 h interval as one unbroken line", async () => {
    const readings = createReadings(createVaryingValues(600), {
      intervalSeconds: DAY_SECONDS,
    });
    expect((await plotSeries(readings, 600)).rhLines).toHaveLength(1);
  });

  it("leaves an error code out of every line", async () => {
    const { rhLines, tempLines } = await plotSeries(
      createReadings([45, 655.3, 45.2]),
      1,
    );
    expect(rhLines).toMatchObject([[{ value: 45 }, { value: 45.2 }]]);
    expect(tempLines.flat()).toHaveLength(2);
  });

  it("breaks only the RH line where RH is missing", async () => {
    const values = [
      ...createVaryingValues(1000),
      ...repeatValue(null, 5),
      ...createVaryingValues(1000),
    ];
    const { rhLines, tempLines } = await plotSeries(createReadings(values), 30);
    expect([rhLines.length, tempLines.length]).toEqual([2, 1]);
  });

  it("shares 500 points between the segments of one series", async () => {
    const { db, segment } = await openSeries(
      createReadings(createVaryingValues(3000)),
    );
    const segments = Array.from({ length: 30 }, (_, index) => ({
      ...segment,
      span: {
        from: getReadingTime(index * 100),
        to: getReadingTime((index + 1) * 100),
      },
    }));
    const plots = await getSegmentPlots(db, segments, createAxis(31.25), [
      "rh",
    ]);
    const points = plots.flatMap((plot) => plot.lines.rh!.flat());
    expect(points.length).toBeGreaterThan(250);
    expect(points.length).toBeLessThanOrEqual(500);
  });

  it("plots a sparse series in full beside a dense one", async () => {
    const [floor, subfloor] = await openLoggerSeries("floor");
    await floor.saveDownload(createReadings(createVaryingValues(2880)));
    await subfloor.saveDownload(createReadings(createVaryingValues(400)));
    const plots = await getSegmentPlots(
      floor.db,
      [floor.segment, subfloor.segment],
      createAxis(30),
      ["rh"],
    );
    expect(plots[1].lines.rh?.flat()).toHaveLength(400);
  });
});
