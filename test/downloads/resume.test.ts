import { ALL_TIME } from "@/constants/time";
import { listRecordLosses } from "@/database/downloads/provenance";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { getSegmentPlots } from "@/database/readings/readingPlots";
import { loggers } from "@/database/schema";
import { createDownloadFixture } from "@/test/downloads/downloadFixture";
import { TEST_START_TIME } from "@/test/support/testPorts";

test("a floor logger's 1,000 records count as 1,000 and fill both channels", async () => {
  const { logger, downloadCount, readChannels } = await createDownloadFixture({
    model: "floor",
  });
  logger.holdRecords(1000);

  expect(await downloadCount()).toBe(1000);

  const expectedChannels = [0, 1].map((channelIndex) =>
    logger.log.listRecords().map(({ trueTime, measurements }) => ({
      recordedAt: trueTime,
      tempC: measurements[channelIndex].tempC,
      rh: measurements[channelIndex].rh,
    })),
  );
  expect(await readChannels()).toMatchObject(expectedChannels);
});

test("after 30 live values a download saves 1,000 and a repeat adds 0", async () => {
  const { app, clock, logger, connect, downloadCount } =
    await createDownloadFixture();
  logger.holdRecords(1000);
  app.services.links.holdLinks([await connect()], "single");
  await clock.advance(60_000);

  expect([await downloadCount(), await downloadCount()]).toEqual([1000, 0]);
});

test("a live value does not hide the records logged before it", async () => {
  const { app, clock, connect, download, downloadCount, logRecords } =
    await createDownloadFixture();
  const loggerId = await connect();
  await logRecords(100);
  await download();
  await logRecords(100);
  app.services.links.holdLinks([loggerId], "single");
  await clock.advance(5_000);

  expect(await downloadCount()).toBe(100);
});

test("a drop after 400 of 1,000 keeps 400, then 600 follow, then 0", async () => {
  const { logger, download, downloadCount, readTimes, listTrueTimes } =
    await createDownloadFixture();
  logger.holdRecords(1000);
  logger.armTransferFault({ kind: "drop", afterRecordCount: 400 });

  expect(await download()).toMatchObject({
    status: "failed",
    error: { code: "linkDropped" },
    summary: { savedCount: 400 },
  });
  expect([await downloadCount(), await downloadCount()]).toEqual([600, 0]);
  expect(await readTimes()).toEqual(listTrueTimes());
});

test("a cancel after 400 of 1,000 keeps 400, then 600 follow, then 0", async () => {
  const { app, clock, logger, connect, downloadCount } =
    await createDownloadFixture();
  logger.holdRecords(1000);
  const loggerId = await connect();
  app.radio.updateSettings({ recordsPerSecond: 400 });

  const result = app.services.downloads.download(loggerId);
  await clock.advance(1_000);
  await app.services.downloads.cancel(loggerId);

  expect(await result).toMatchObject({
    status: "cancelled",
    summary: { savedCount: 400 },
  });
  expect([await downloadCount(), await downloadCount()]).toEqual([600, 0]);
});

test("silence after 50 of 500 times out, keeps the 50 and can be retried", async () => {
  const { logger, download, downloadCount } = await createDownloadFixture();
  logger.holdRecords(500);
  logger.armTransferFault({ kind: "stall", afterRecordCount: 50 });

  expect(await download()).toMatchObject({
    status: "failed",
    error: { code: "timeout" },
    summary: { savedCount: 50 },
  });
  expect(await downloadCount()).toBe(450);
});

test("when records 101 to 200 are lost, the next request starts at 101", async () => {
  const { logger, download, readTimes, listTrueTimes } =
    await createDownloadFixture();
  logger.holdRecords(300);
  logger.armTransferFault({
    kind: "lostFrame",
    afterRecordCount: 100,
    frameCount: 100,
  });

  await download();

  expect(logger.pageRequests.map(({ firstSeq }) => firstSeq)).toEqual([1, 101]);
  expect(await readTimes()).toEqual(listTrueTimes());
});

test.each(["repeatedFrame", "truncatedFrame", "unknownFrame"] as const)(
  "each record is stored once despite the fault %s",
  async (kind) => {
    const { logger, download, readTimes, listTrueTimes } =
      await createDownloadFixture();
    logger.holdRecords(20);
    logger.armTransferFault({ kind, afterRecordCount: 7 });

    expect((await download()).status).toBe("completed");
    expect(await readTimes()).toEqual(listTrueTimes());
  },
);

test.each([50, 1200])(
  "after a log reset, all %i new records are added to the 1,000 saved",
  async (recordCount) => {
    const { logger, download, downloadCount, logRecords, readReadings } =
      await createDownloadFixture();
    logger.holdRecords(1000);
    await download();
    logger.resetLog();
    await logRecords(recordCount);

    expect(await downloadCount()).toBe(recordCount);
    expect(await readReadings()).toHaveLength(1000 + recordCount);
  },
);

test("under a new Bluetooth id the same logger resumes its download", async () => {
  const { app, logger, download, downloadCount } =
    await createDownloadFixture();
  logger.holdRecords(1000);
  logger.armTransferFault({ kind: "drop", afterRecordCount: 400 });
  await download();
  logger.changeBluetoothId();

  expect(await downloadCount()).toBe(600);
  expect(
    await app.services.database.read((db) => db.orm.select().from(loggers)),
  ).toMatchObject([logger.getAddress()]);
});

test("a download resumes after an app restart", async () => {
  const { app, logger, download, downloadCount } =
    await createDownloadFixture();
  logger.holdRecords(1500);
  logger.armTransferFault({ kind: "drop", afterRecordCount: 1200 });
  await download();
  await app.restartApp();

  expect(await downloadCount()).toBe(300);
});

describe("with 100 records saved and 501 to 1500 held", () => {
  async function createOverwrittenLog() {
    const fixture = await createDownloadFixture({ capacity: 1000 });
    const loggerId = await fixture.connect();
    await fixture.logRecords(100);
    await fixture.download();
    await fixture.logRecords(1400);
    return { ...fixture, loggerId };
  }

  test("progress is out of 1,000", async () => {
    const { app, clock, loggerId } = await createOverwrittenLog();
    app.radio.updateSettings({ recordsPerSecond: 100 });

    void app.services.downloads.download(loggerId);
    await clock.advance(1_000);

    expect(app.services.downloads.store.getState()[loggerId]).toMatchObject({
      status: "downloading",
      progress: { expectedCount: 1000 },
    });
  });

  test("the 400 overwritten records are reported and stored with their span", async () => {
    const { app, loggerId, download } = await createOverwrittenLog();

    const { summary } = await download();

    const span = {
      from: TEST_START_TIME + 100 * 900 + 1,
      to: TEST_START_TIME + 501 * 900,
    };
    expect(summary.losses).toEqual([{ recordCount: 400, span }]);
    expect(
      await app.services.database.read((db) =>
        listRecordLosses(db, loggerId, ALL_TIME),
      ),
    ).toEqual(summary.losses);
  });

  test("the graph has a gap", async () => {
    const { app, loggerId, download } = await createOverwrittenLog();
    await download();

    const range = { from: TEST_START_TIME, to: TEST_START_TIME + 1501 * 900 };
    const [plot] = await app.services.database.read(async (db) =>
      getSegmentPlots(
        db,
        await listSeriesSegments(db, { kind: "logger", loggerId }),
        range,
        ["rh"],
      ),
    );

    expect(plot.lines.rh).toHaveLength(2);
  });
});
