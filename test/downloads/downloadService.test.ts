import { listSeries } from "@/database/loggers/loggers";
import { saveThresholds } from "@/database/alerts/thresholds";
import { createDownloadFixture } from "@/test/downloads/downloadFixture";
import { injectSqlFaults } from "@/test/support/sqlFaults";
import { TEST_START_TIME } from "@/test/support/testPorts";
import { createTestServices, type TestApp } from "@/test/support/testServices";
import { getUserMessage } from "@/utils/errors";

/** Returns when 800 of 2,000 records have arrived. */
async function startSlowDownload() {
  const fixture = await createDownloadFixture({ model: "floor" });
  fixture.logger.holdRecords(2000);
  const loggerId = await fixture.connect();
  fixture.app.radio.updateSettings({ recordsPerSecond: 400 });
  const result = fixture.app.services.downloads.download(loggerId);
  await fixture.clock.advance(2_000);
  return { ...fixture, loggerId, result };
}

async function addThreeLoggers() {
  const app = await createTestServices();
  const { floor, ambientV1, ambientV2 } = app.simulated;
  const loggerIds = [];
  for (const logger of [floor, ambientV1, ambientV2]) {
    logger.holdRecords(100);
    loggerIds.push((await app.addLogger(logger)).id);
  }
  app.radio.updateSettings({ recordsPerSecond: 100 });
  const { downloads } = app.services;
  const listStatuses = () =>
    Object.values(downloads.store.getState()).map((state) => state?.status);
  return { ...app, downloads, loggerIds, listStatuses };
}

test("a completed download summarizes its count, span and breaches", async () => {
  const { app, logger, connect, download, logRecords } =
    await createDownloadFixture();
  const loggerId = await connect();
  await app.services.database.write((db) =>
    saveThresholds(
      db,
      loggerId,
      [{ channel: "ambient", metric: "rh", max: 60 }],
      TEST_START_TIME,
    ),
  );
  for (const rh of [62, 50, 70, 50]) {
    logger.overrideValues({ rh });
    await logRecords(200);
  }

  expect((await download()).summary).toEqual({
    savedCount: 800,
    span: { from: TEST_START_TIME + 900, to: TEST_START_TIME + 800 * 900 + 1 },
    breachCount: 2,
    estimatedTimeCount: 0,
    losses: [],
    clockCorrections: [],
  });
});

test("a completed download stores its time and fresh capabilities", async () => {
  const { clock, logger, result, readLogger } = await startSlowDownload();
  logger.setBatteryPct(12);

  await clock.runUntilSettled(result);

  expect(await readLogger()).toMatchObject({
    batteryPct: 12,
    lastSeq: 2000,
    lastDownloadAt: TEST_START_TIME + 5,
  });
});

test("a cancelled download does not count as the last download", async () => {
  const { app, loggerId, readLogger } = await startSlowDownload();

  await app.services.downloads.cancel(loggerId);

  expect(await readLogger()).toMatchObject({
    lastSeq: 800,
    lastDownloadAt: null,
  });
});

test("full storage in the second channel of a batch rolls back the whole batch", async () => {
  const {
    app,
    logger,
    connect,
    download,
    downloadCount,
    readChannels,
    readLogger,
  } = await createDownloadFixture({ model: "floor" });
  logger.holdRecords(100);
  const loggerId = await connect();
  const [, subfloorSeries] = await app.services.database.read((db) =>
    listSeries(db, loggerId),
  );
  const freeStorage = injectSqlFaults(
    app.ports.sqlConnection,
    (sql, params) =>
      sql.includes("INSERT INTO readings") &&
      params.includes(subfloorSeries.id),
  );

  const result = await download();

  expect(result.status === "failed" && getUserMessage(result.error)).toMatch(
    "storage is full",
  );
  expect(await readLogger()).toMatchObject({ lastSeq: 0, bookmark: null });
  expect(await readChannels()).toEqual([[], []]);
  freeStorage();
  expect(await downloadCount()).toBe(100);
});

test("a second request joins the running download", async () => {
  const { app, loggerId, result } = await startSlowDownload();

  expect(app.services.downloads.download(loggerId)).toBe(result);
});

test("the screen stays awake only while the download runs", async () => {
  const { app, clock, result } = await startSlowDownload();
  expect(app.ports.device.wakeLockCount).toBe(1);

  await clock.runUntilSettled(result);

  expect(app.ports.device.wakeLockCount).toBe(0);
});

test("going to the background ends the download and keeps what arrived", async () => {
  const { app, result } = await startSlowDownload();

  app.ports.device.setForeground(false);

  expect(await result).toMatchObject({
    status: "failed",
    error: { code: "linkDropped" },
    summary: { savedCount: 800 },
  });
});

test.each([
  [
    "Forget",
    ({ services }: TestApp, loggerId: string) =>
      services.loggers.forgetLogger(loggerId),
  ],
  [
    "Delete all",
    ({ services }: TestApp) => services.dataDeletion.deleteAllData(),
  ],
])(
  "%s stops a running download and leaves no rows",
  async (_name, deleteData) => {
    const { app, clock, loggerId, result } = await startSlowDownload();

    await clock.runUntilSettled(deleteData(app, loggerId));
    await clock.advance(60_000);

    expect((await result).status).toBe("cancelled");
    for (const table of [
      "loggers",
      "series",
      "readings",
      "reading_rollups",
      "clock_readings",
    ]) {
      expect(
        await app.ports.sqlConnection.execute(
          `SELECT count(*) FROM ${table}`,
          [],
        ),
      ).toEqual([[0]]);
    }
  },
);

test("Download all runs one logger at a time", async () => {
  const { clock, downloads, loggerIds, listStatuses } = await addThreeLoggers();

  void downloads.downloadAll(loggerIds);
  await clock.advance(1_500);

  expect(listStatuses()).toEqual(["completed", "downloading", "queued"]);
});

test("Download all continues past a logger that is out of range", async () => {
  const { clock, downloads, loggerIds, simulated } = await addThreeLoggers();
  simulated.ambientV1.setHidden(true);

  expect(
    await clock.runUntilSettled(downloads.downloadAll(loggerIds)),
  ).toMatchObject([
    { status: "completed", summary: { savedCount: 100 } },
    { status: "failed", error: { code: "outOfRange" } },
    { status: "completed", summary: { savedCount: 100 } },
  ]);
});

test("cancelling a queued download does not wait for the running one", async () => {
  const { clock, downloads, loggerIds, listStatuses } = await addThreeLoggers();
  void downloads.downloadAll(loggerIds);
  await clock.advance(500);

  await downloads.cancel(loggerIds[1]);

  expect(listStatuses()).toEqual(["downloading", "cancelled", "queued"]);
});

test("cancelAll stops the running download and the queued ones", async () => {
  const { clock, downloads, loggerIds, listStatuses } = await addThreeLoggers();
  void downloads.downloadAll(loggerIds);
  await clock.advance(500);

  await downloads.cancelAll();

  expect(listStatuses()).toEqual(["cancelled", "cancelled", "cancelled"]);
});
