import { ALL_TIME, MAX_TIME, MIN_TIME } from "@/constants/time";
import {
  findNearestReadings,
  getLatestReadings,
  getReadingExtent,
} from "@/database/readings/readingLookups";
import {
  createReadings,
  getReadingTime,
  openSeries,
  START_TIME,
} from "@/test/readings/seriesFixture";

describe("getLatestReadings", () => {
  it("skips an error code", async () => {
    const { db, segment } = await openSeries(createReadings([44, 45, 655.3]));
    expect(await getLatestReadings(db, [segment])).toMatchObject([{ rh: 45 }]);
  });

  it("returns no reading from outside a segment", async () => {
    const { db, segment } = await openSeries(createReadings([44, 45, 46]));
    const segments = [
      { ...segment, span: { from: getReadingTime(3), to: MAX_TIME } },
      { ...segment, span: { from: MIN_TIME, to: getReadingTime(2) } },
    ];
    expect(await getLatestReadings(db, segments)).toMatchObject([
      null,
      { rh: 45 },
    ]);
  });

  it("takes 1,000 segments at once", async () => {
    const { db, segment } = await openSeries(createReadings([45]));
    expect(
      await getLatestReadings(db, new Array(1000).fill(segment)),
    ).toHaveLength(1000);
  });
});

describe("findNearestReadings", () => {
  it.each([
    [-5000, 40],
    [450, 40],
    [450.5, 50],
    [900, 50],
    [5000, 50],
  ])(
    "at %d s after the first of two readings finds the one with RH %d",
    async (offset, rh) => {
      const { db, segment } = await openSeries(createReadings([40, 50]));
      expect(
        await findNearestReadings(db, [segment], ALL_TIME, START_TIME + offset),
      ).toMatchObject([{ rh }]);
    },
  );

  it("ignores a nearer reading outside the range", async () => {
    const { db, segment } = await openSeries(createReadings([40, 50]));
    const range = { from: START_TIME + 1, to: MAX_TIME };
    expect(
      await findNearestReadings(db, [segment], range, range.from),
    ).toMatchObject([{ rh: 50 }]);
  });
});

describe("getReadingExtent", () => {
  it("includes the last reading", async () => {
    const { db, segment } = await openSeries(createReadings([40, 50, 60]));
    expect(await getReadingExtent(db, [segment], ALL_TIME)).toEqual({
      from: START_TIME,
      to: getReadingTime(2) + 1,
    });
  });

  it("is null without readings", async () => {
    const { db, segment } = await openSeries();
    expect(await getReadingExtent(db, [segment], ALL_TIME)).toBeNull();
  });
});
