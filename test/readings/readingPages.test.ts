import { ALL_TIME } from "@/constants/time";
import {
  getSegmentChunk,
  getReadingPage,
} from "@/database/readings/readingPages";
import {
  createReadings,
  openLoggerSeries,
  openSeries,
} from "@/test/readings/seriesFixture";

describe("getReadingPage", () => {
  it("neither loses nor doubles a row when a page ends between floor and subfloor", async () => {
    const [floor, subfloor] = await openLoggerSeries("floor");
    await floor.saveDownload(createReadings([41, 42]));
    await subfloor.saveDownload(createReadings([51, 52]));
    const segments = [floor.segment, subfloor.segment];

    const firstPage = await getReadingPage(
      floor.db,
      segments,
      ALL_TIME,
      null,
      3,
    );
    const secondPage = await getReadingPage(
      floor.db,
      segments,
      ALL_TIME,
      firstPage.nextKey,
      3,
    );

    expect(firstPage.readings.map(({ rh }) => rh)).toEqual([42, 52, 41]);
    expect(secondPage.readings).toMatchObject([
      { rh: 51, channel: "subfloor" },
    ]);
  });

  it("has no next key when the last page is exactly full", async () => {
    const { db, segment } = await openSeries(createReadings([41, 42]));
    expect(
      (await getReadingPage(db, [segment], ALL_TIME, null, 2)).nextKey,
    ).toBeNull();
  });

  it("lists error codes, suspect readings and missing values as such", async () => {
    const { db, segment } = await openSeries(
      createReadings([null, 104, 655.3]),
    );
    const { readings } = await getReadingPage(
      db,
      [segment],
      ALL_TIME,
      null,
      10,
    );
    expect(readings).toMatchObject([
      { quality: "errorCode" },
      { quality: "suspect", rh: 100 },
      { quality: "ok", rh: null },
    ]);
  });
});

describe("getSegmentChunk", () => {
  it("continues between two readings that share a time", async () => {
    const { db, segment } = await openSeries([
      ...createReadings([41, 43]),
      ...createReadings([42]),
    ]);
    const [firstReading] = await getSegmentChunk(
      db,
      segment,
      ALL_TIME,
      null,
      1,
    );
    const laterReadings = await getSegmentChunk(
      db,
      segment,
      ALL_TIME,
      firstReading,
      10,
    );
    expect([firstReading, ...laterReadings].map(({ rh }) => rh)).toEqual([
      41, 42, 43,
    ]);
  });
});
