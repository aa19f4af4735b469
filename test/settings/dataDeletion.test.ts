import { sleep } from "@/services/timers";
import { createTestServices, type TestApp } from "@/test/support/testServices";

const LOCATION_NAME = "Harbour Street kitchen";
const NICKNAME = "Behind the dresser";

/** A connected logger with downloaded history, an alert and a notification. */
async function createUsedApp() {
  const app = await createTestServices();
  const { locations, loggers, downloads, links } = app.services;
  const simulatedLogger = app.simulated.ambientV2;
  simulatedLogger.holdRecords(300);
  simulatedLogger.overrideValues({ rh: 62 });
  const logger = await app.addLogger(simulatedLogger);
  const location = await locations.createLocation({ name: LOCATION_NAME });
  await loggers.saveSettings(logger.id, {
    nickname: NICKNAME,
    locationId: location.id,
    thresholdChanges: [{ channel: "ambient", metric: "rh", max: 60 }],
  });
  links.holdLinks([logger.id], "single");
  await app.clock.runUntilSettled(downloads.download(logger.id));
  await app.clock.advance(5_000);
  return { app, logger };
}

function deleteAllData(app: TestApp) {
  return app.clock.runUntilSettled(app.services.dataDeletion.deleteAllData());
}

function listNonEmptyTables(app: TestApp) {
  return app.services.database.read(async (db) => {
    const tableNames = [];
    const tableRows = await db.execute(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'sqlite_sequence'",
    );
    for (const [tableName] of tableRows) {
      const rows = await db.execute(`SELECT 1 FROM "${tableName}" LIMIT 1`);
      if (rows.length > 0) tableNames.push(tableName);
    }
    return tableNames;
  });
}

test("empties every table, including one that references no other", async () => {
  const { app } = await createUsedApp();
  await app.services.database.write((db) =>
    db.execute("CREATE TABLE added_later AS SELECT 1"),
  );
  expect(await listNonEmptyTables(app)).toEqual(
    expect.arrayContaining(["added_later", "alert_events", "readings"]),
  );
  await deleteAllData(app);
  expect(await listNonEmptyTables(app)).toEqual([]);
});

test("leaves no name or serial in the database's bytes", async () => {
  const { app, logger } = await createUsedApp();
  await deleteAllData(app);
  const fileBytes = Buffer.from(app.ports.sqlConnection.sqlite.export());
  const remainingTexts = [LOCATION_NAME, NICKNAME, logger.serial].filter(
    (text) => fileBytes.includes(text),
  );
  expect(remainingTexts).toEqual([]);
});

test("leaves no frame in the write-ahead log", async () => {
  const { app } = await createUsedApp();
  await deleteAllData(app);
  const [[, frameCount]] = await app.ports.sqlConnection.execute(
    "PRAGMA wal_checkpoint",
    [],
  );
  expect(frameCount).toBe(0);
});

test("removes reports, backups and the cache", async () => {
  const app = await createTestServices();
  const { files } = app.ports;
  files.writeBytes("reports/1/Kitchen.pdf", new Uint8Array(1));
  files.writeBytes("backups/latest.zip", new Uint8Array(1));
  const previousClearCacheCount = files.clearCacheCount;
  await deleteAllData(app);
  expect(files.listPaths()).toEqual([]);
  expect(files.clearCacheCount).toBe(previousClearCacheCount + 1);
});

test("resets the preferences", async () => {
  const app = await createTestServices();
  await app.services.preferences.update({ tempUnit: "F" });
  await deleteAllData(app);
  expect(app.services.preferences.store.getState().tempUnit).toBe("C");
  expect(app.ports.keyValueStore.storedItems.size).toBe(0);
});

test("dismisses notifications", async () => {
  const { app } = await createUsedApp();
  expect(app.ports.notifier.notifications).toHaveLength(1);
  await deleteAllData(app);
  expect(app.ports.notifier.notifications).toEqual([]);
});

test("dismisses the notification of a breach that was still being saved", async () => {
  const { app } = await createUsedApp();
  const { sqlConnection, notifier } = app.ports;
  const { execute } = sqlConnection;
  sqlConnection.execute = (sql, params) =>
    sleep(app.clock, 1, new AbortController().signal).then(() =>
      execute(sql, params),
    );
  app.simulated.ambientV2.overrideValues({ rh: 50 });
  app.simulated.ambientV2.overrideValues({ rh: 70 });
  await deleteAllData(app);
  expect(notifier.notifications).toEqual([]);
});

test("a logger that was connected writes nothing afterwards", async () => {
  const { app } = await createUsedApp();
  await deleteAllData(app);
  await app.clock.advance(60_000);
  expect(await listNonEmptyTables(app)).toEqual([]);
  expect(app.services.backgroundErrors.getState().error).toBeNull();
});

test("stops a running download first and leaves no orphan rows", async () => {
  const app = await createTestServices();
  app.simulated.floor.holdRecords(5_000);
  app.radio.updateSettings({ recordsPerSecond: 500 });
  const logger = await app.addLogger(app.simulated.floor);
  const download = app.services.downloads.download(logger.id);
  await app.clock.advance(4_000);

  await deleteAllData(app);
  await app.clock.advance(60_000);

  expect(await download).toMatchObject({ status: "cancelled" });
  expect(await listNonEmptyTables(app)).toEqual([]);
});
