import { eq } from "drizzle-orm";

import { ALL_TIME, DAY_SECONDS, MIN_TIME } from "@/constants/time";
import { getLatestReadings } from "@/database/readings/readingLookups";
import { encodeReading } from "@/database/readings/readingRows";
import { countReadings } from "@/database/readings/readingSummaries";
import {
  deleteReadings,
  restoreReadingRows,
} from "@/database/readings/readingWrites";
import { readingRollups } from "@/database/schema";
import {
  createReadings,
  getReadingTime,
  openLoggerSeries,
  openSeries,
  repeatValue,
  START_TIME,
} from "@/test/readings/seriesFixture";
import { assertRollupsMatchReadings } from "@/test/support/storedReadings";
import { HOUR_LEVEL } from "@/utils/history/rollupLevels";

async function listLiveTimes(series: Awaited<ReturnType<typeof openSeries>>) {
  const readings = await series.listReadings();
  return readings
    .filter(({ source }) => source === "live")
    .map(({ recordedAt }) => recordedAt);
}

describe("saveLiveReading", () => {
  it("stores at most one value an interval", async () => {
    const series = await openSeries();
    for (const offset of [0, 2, 899, 900, 1799])
      await series.saveLive(START_TIME + offset, 50);
    expect(await listLiveTimes(series)).toEqual([START_TIME, START_TIME + 900]);
  });

  it("stores nothing at a time that a download already covers", async () => {
    const series = await openSeries(createReadings([45, 45]));
    await series.saveLive(getReadingTime(1) - 60, 70);
    expect(await listLiveTimes(series)).toEqual([]);
  });

  it("keeps storing after the phone's clock is set back", async () => {
    const series = await openSeries();
    await series.saveLive(START_TIME + DAY_SECONDS, 50);
    await series.saveLive(START_TIME, 50);
    expect(await listLiveTimes(series)).toHaveLength(2);
  });
});

describe("saveDownloadedReadings", () => {
  it("replaces 30 live readings with the 1,000 that cover them", async () => {
    const series = await openSeries();
    for (let index = 0; index < 30; index++)
      await series.saveLive(getReadingTime(index), 70);
    await series.saveDownload(createReadings(repeatValue(45, 1000)));
    expect(await countReadings(series.db, [series.segment], ALL_TIME)).toBe(
      1000,
    );
    expect(await listLiveTimes(series)).toEqual([]);
  });

  it("counts nothing twice when a batch is replayed", async () => {
    const batch = createReadings(repeatValue(45, 200));
    const { db, segment, saveDownload } = await openSeries(batch);
    await saveDownload(batch);
    expect(await countReadings(db, [segment], ALL_TIME)).toBe(200);
  });

  it("keeps the stored time when a seq is replayed with another time", async () => {
    const [reading] = createReadings([45]);
    const series = await openSeries([reading]);
    await series.saveDownload([
      { ...reading, recordedAt: START_TIME + DAY_SECONDS },
    ]);
    expect(await series.listReadings()).toMatchObject([reading]);
    await assertRollupsMatchReadings(series.db);
  });

  it("refuses a batch that repeats a seq within itself", async () => {
    const [reading] = createReadings([45]);
    const series = await openSeries();
    await expect(
      series.saveDownload([
        reading,
        { ...reading, recordedAt: getReadingTime(1) },
      ]),
    ).rejects.toThrow("UNIQUE constraint");
    expect(await series.listReadings()).toEqual([]);
  });

  it("adds hour rollups when a second batch makes their bucket dense", async () => {
    const readings = createReadings(repeatValue(45, 48), {
      intervalSeconds: 300,
    });
    const series = await openSeries(readings.slice(0, 24));
    const countHourRollups = () =>
      series.db.orm.$count(
        readingRollups,
        eq(readingRollups.level, HOUR_LEVEL),
      );
    const sparseCount = await countHourRollups();
    await series.saveDownload(readings.slice(24));
    expect([sparseCount, await countHourRollups()]).toEqual([0, 4]);
  });

  it("keeps two records that share a time", async () => {
    const series = await openSeries([
      ...createReadings([40]),
      ...createReadings([50]),
    ]);
    expect(await series.listReadings()).toMatchObject([{ rh: 40 }, { rh: 50 }]);
  });

  it("leaves a live reading after its last record as the latest", async () => {
    const { db, segment, saveLive, saveDownload } = await openSeries();
    const liveTime = getReadingTime(1) + 7 * 60;
    await saveLive(liveTime, 52);
    await saveDownload(createReadings([45, 45]));
    expect(await getLatestReadings(db, [segment])).toMatchObject([
      { recordedAt: liveTime, rh: 52, source: "live" },
    ]);
  });

  it.each([
    ["in time order", [0, 1]],
    ["out of order", [1, 0]],
  ])(
    "replaces a live reading between two batches saved %s",
    async (_, batchOrder) => {
      const series = await openSeries();
      const readings = createReadings([45, 45], {
        intervalSeconds: DAY_SECONDS,
      });
      await series.saveLive(START_TIME + DAY_SECONDS / 2, 70);
      for (const index of batchOrder)
        await series.saveDownload([readings[index]]);
      expect(await listLiveTimes(series)).toEqual([]);
      await assertRollupsMatchReadings(series.db);
    },
  );

  it("keeps a live reading in a gap of the download", async () => {
    const series = await openSeries();
    await series.saveLive(getReadingTime(5), 70);
    await series.saveDownload([
      ...createReadings([45, 45]),
      ...createReadings([45, 45], { from: getReadingTime(10) }),
    ]);
    expect(await listLiveTimes(series)).toEqual([getReadingTime(5)]);
  });

  it("keeps the live readings of another series", async () => {
    const [floor, subfloor] = await openLoggerSeries("floor");
    await floor.saveLive(getReadingTime(1), 70);
    await subfloor.saveLive(getReadingTime(1), 70);
    await floor.saveDownload(createReadings([45, 45, 45]));
    expect(await listLiveTimes(subfloor)).toHaveLength(1);
  });
});

describe("restoreReadingRows", () => {
  it("stores chunks unchanged, live readings included, with their rollups", async () => {
    const source = await openSeries(
      createReadings([45, null, 104, 655.3, ...repeatValue(50, 200)]),
    );
    await source.saveLive(getReadingTime(300), 70);
    const readings = await source.listReadings();
    const rows = readings.map(encodeReading);

    const { db, segment, listReadings } = await openSeries();
    await restoreReadingRows(db, segment.seriesId, rows.slice(0, 7));
    await restoreReadingRows(db, segment.seriesId, rows.slice(7));

    expect(await listReadings()).toEqual(readings);
    await assertRollupsMatchReadings(db);
  });
});

describe("deleteReadings", () => {
  it.each([
    [
      "an inner range",
      { from: getReadingTime(5), to: getReadingTime(1995) },
      10,
    ],
    ["an open-ended range", { from: MIN_TIME, to: getReadingTime(101) }, 1899],
    ["all time", ALL_TIME, 0],
  ])(
    "removes %s from readings and rollups",
    async (_, range, remainingCount) => {
      const { db, segment, listReadings } = await openSeries(
        createReadings(repeatValue(45, 2000)),
      );
      await deleteReadings(db, segment.seriesId, range);
      expect(await listReadings()).toHaveLength(remainingCount);
      await assertRollupsMatchReadings(db);
    },
  );
});
