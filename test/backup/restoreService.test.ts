import { saveDownloadedReadings } from "@/database/readings/readingWrites";
import { getEpochSeconds } from "@/services/timers";
import {
  createBackup,
  createCancelledJob,
  createJob,
  dumpPortableData,
  dumpStorage,
  pickBackup,
  restoreBackup,
} from "@/test/backup/backupTestApp";
import { createSampleApp } from "@/test/backup/sampleData";
import { createReadings, repeatValue } from "@/test/readings/seriesFixture";
import { seedLogger } from "@/test/support/databaseFixtures";
import { createByteReader } from "@/test/support/MemoryFileStore";
import { createTestServices, type TestApp } from "@/test/support/testServices";
import { flushPromises } from "@/test/support/VirtualClock";
import { listRestoreWarnings } from "@/utils/backup/restoreText";
import { CancelledError, getUserMessage } from "@/utils/errors";

let sourceApp: TestApp;
let backup: Uint8Array;
let app: TestApp;

beforeAll(async () => {
  sourceApp = await createSampleApp();
  backup = await createBackup(sourceApp);
});

beforeEach(async () => {
  app = await createTestServices(getEpochSeconds(sourceApp.clock) + 86_400);
});

async function expectSourceData() {
  expect(await dumpPortableData(app)).toEqual(
    await dumpPortableData(sourceApp),
  );
}

describe("the preview", () => {
  test("summarizes the backup and the phone", async () => {
    await app.services.locations.createLocation({ name: "Attic" });

    expect(await pickBackup(app, backup)).toMatchObject({
      manifest: {
        summary: {
          locationNames: ["Gym", "Küche 🏠"],
          loggerCount: 1,
          readingCount: 16,
          reportCount: 1,
        },
      },
      phoneSummary: {
        locationNames: ["Attic"],
        loggerCount: 0,
        readingCount: 0,
        reportCount: 0,
      },
    });
  });

  test("warns of a location that the backup lacks", async () => {
    await app.services.locations.createLocation({ name: "Attic" });
    await app.services.locations.createLocation({ name: "Gym" });

    expect(listRestoreWarnings((await pickBackup(app, backup))!)).toEqual([
      "Not in the backup, so you will lose: Attic",
    ]);
  });

  test("warns of readings that are newer than the backup's", async () => {
    app.simulated.floor.holdRecords(4);
    const { id } = await app.addLogger(app.simulated.floor);
    await app.clock.runUntilSettled(app.services.downloads.download(id));

    expect(listRestoreWarnings((await pickBackup(app, backup))!)).toEqual([
      expect.stringContaining(
        "newer readings than the backup, up to 16 Jun 2026",
      ),
    ]);
  });

  test("has no warning for the phone's own fresh backup", async () => {
    expect(listRestoreWarnings((await pickBackup(sourceApp, backup))!)).toEqual(
      [],
    );
  });

  test("is null when the picker is cancelled", async () => {
    expect(await app.services.restore.pickBackup(createJob())).toBeNull();
  });
});

describe("the picked file is closed", () => {
  function offerFile(bytes: Uint8Array) {
    const close = jest.fn(async () => {});
    app.ports.filePicker.pickFile = async () => ({
      ...createByteReader(bytes),
      close,
    });
    return close;
  }

  test("when it is refused", async () => {
    const close = offerFile(new Uint8Array(10));

    await expect(
      app.services.restore.pickBackup(createJob()),
    ).rejects.toThrow();

    expect(close).toHaveBeenCalledTimes(1);
  });

  test("when another is picked", async () => {
    const close = offerFile(backup);
    await app.services.restore.pickBackup(createJob());

    await app.services.restore.pickBackup(createJob());

    expect(close).toHaveBeenCalledTimes(1);
  });
});

test("replaces more readings than one chunk deletes", async () => {
  const { seriesIds } = await seedLogger(app.services.database);
  const readings = createReadings(repeatValue(45, 20_001), {
    intervalSeconds: 60,
  });
  await app.services.database.write((db) =>
    saveDownloadedReadings(db, seriesIds[0], readings),
  );

  await restoreBackup(app, backup);

  await expectSourceData();
});

test("removes the files of the reports that it replaces", async () => {
  await restoreBackup(app, backup);

  await restoreBackup(app, backup);

  expect(app.ports.files.listPaths()).toHaveLength(2);
});

test("stores the backup's time as the time of the last backup", async () => {
  await restoreBackup(app, backup);

  expect(app.services.preferences.store.getState().lastBackupAt).toBe(
    getEpochSeconds(sourceApp.clock),
  );
});

test("stops a running download first", async () => {
  app.simulated.ambientV1.holdRecords(1_000);
  app.radio.updateSettings({ recordsPerSecond: 100 });
  const { id } = await app.addLogger(app.simulated.ambientV1);
  const download = app.services.downloads.download(id);
  await app.clock.advance(6_000);

  await restoreBackup(app, backup);
  await app.clock.advance(60_000);

  expect((await download).status).toBe("cancelled");
  await expectSourceData();
});

test("a cancelled restore can be run again without picking the file again", async () => {
  await expect(
    restoreBackup(app, backup, createCancelledJob(0.5)),
  ).rejects.toThrow(CancelledError);

  await app.services.restore.restorePickedBackup(createJob());

  await expectSourceData();
});

test("a failure to store the preferences is reported, and the restore stands", async () => {
  app.ports.keyValueStore.setItem = () => Promise.reject(new Error("ENOSPC"));

  await restoreBackup(app, backup);

  expect(
    getUserMessage(app.services.backgroundErrors.getState().error),
  ).toContain("Your data was restored, but your settings were not");
});

test("after a crash just before the commit, the next start has the earlier data and no staged files", async () => {
  app = await createSampleApp();
  const storageBefore = dumpStorage(app);
  const { sqlConnection } = app.ports;
  const { execute } = sqlConnection;
  await new Promise((onCommit) => {
    sqlConnection.execute = (sql, params) =>
      sql === "COMMIT"
        ? new Promise(() => onCommit(null))
        : execute(sql, params);
    void restoreBackup(app, backup);
  });
  expect(app.ports.files.listPaths()).toHaveLength(4);

  // SQLite discards the open transaction of a process that has ended.
  sqlConnection.execute = execute;
  await execute("ROLLBACK", []);
  await app.restartApp();
  await flushPromises();

  expect(dumpStorage(app)).toEqual(storageBefore);
});
