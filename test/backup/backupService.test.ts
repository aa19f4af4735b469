import {
  createBackup,
  createCancelledJob,
  createJob,
  dumpPortableData,
  dumpStorage,
  restoreOnNewPhone,
} from "@/test/backup/backupTestApp";
import { createSampleApp } from "@/test/backup/sampleData";
import { deleteAllRows } from "@/database/dataDeletion";
import { getEpochSeconds } from "@/services/timers";
import { flushPromises } from "@/test/support/VirtualClock";
import { createTestServices, type TestApp } from "@/test/support/testServices";
import type { ByteWriter } from "@/types/ports.types";
import { CancelledError } from "@/utils/errors";

let app: TestApp;

beforeEach(async () => {
  app = await createSampleApp();
});

function interceptWrites(
  write: (writer: ByteWriter, chunk: Uint8Array) => Promise<void>,
) {
  const { files } = app.ports;
  const openWriter = files.openWriter.bind(files);
  files.openWriter = async (path) => {
    const writer = await openWriter(path);
    return { ...writer, write: (chunk) => write(writer, chunk) };
  };
}

test("shares one file that is named by the local time", async () => {
  await createBackup(app);

  expect(app.ports.shareSheet.sharedFiles.map(({ path }) => path)).toEqual([
    "backups/Stillgrain-backup-2026-06-15-1700.stillgrain",
  ]);
});

test("stores the time of the backup", async () => {
  await createBackup(app);

  const { preferences } = await app.restartApp();

  expect(preferences.store.getState().lastBackupAt).toBe(
    getEpochSeconds(app.clock),
  );
});

test("progress rises to 1 and never falls", async () => {
  const fractions: number[] = [];

  await createBackup(
    app,
    createJob({ onProgress: (fraction) => fractions.push(fraction) }),
  );

  expect(fractions).toEqual(
    fractions.toSorted((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBe(1);
});

test("a backup of an empty phone restores", async () => {
  const emptyApp = await createTestServices();

  const newApp = await restoreOnNewPhone(await createBackup(emptyApp));

  expect(await dumpPortableData(newApp)).toEqual(
    await dumpPortableData(emptyApp),
  );
});

test("a write during the backup is not in it", async () => {
  const expectedData = await dumpPortableData(app);
  const job = createJob({
    onProgress: () => void app.services.database.write(deleteAllRows),
  });

  const newApp = await restoreOnNewPhone(await createBackup(app, job));

  expect(await dumpPortableData(newApp)).toEqual(expectedData);
});

test("the next backup removes the previous file", async () => {
  await createBackup(app);
  await app.clock.advance(60_000);

  await createBackup(app);

  expect(await app.ports.files.listDirectory("backups")).toEqual([
    "Stillgrain-backup-2026-06-15-1701.stillgrain",
  ]);
});

test("the next start removes the file", async () => {
  await createBackup(app);

  await app.restartApp();
  await flushPromises();

  expect(await app.ports.files.listDirectory("backups")).toEqual([]);
});

describe("an unfinished backup shares nothing and leaves nothing behind", () => {
  async function expectNoBackup(job = createJob()) {
    const storageBefore = dumpStorage(app);
    const error = await createBackup(app, job).catch((cause) => cause);
    expect(app.ports.shareSheet.sharedFiles).toEqual([]);
    expect(dumpStorage(app)).toEqual(storageBefore);
    return error;
  }

  test.each([0, 0.5, 1])("when cancelled at progress %d", async (fraction) => {
    expect(await expectNoBackup(createCancelledJob(fraction))).toBeInstanceOf(
      CancelledError,
    );
  });

  test("when a write fails", async () => {
    const writeError = new Error("ENOSPC");
    interceptWrites(() => Promise.reject(writeError));

    expect(await expectNoBackup()).toBe(writeError);
  });

  test("when the file does not read back as written", async () => {
    interceptWrites((writer, chunk) =>
      writer.write(chunk.map((byte, index) => (index === 200 ? ~byte : byte))),
    );

    expect((await expectNoBackup()).userMessage).toContain(
      "not saved correctly",
    );
  });

  test.each([
    "UPDATE loggers SET model = 'unknown'",
    "UPDATE readings SET flags = 8",
    "UPDATE placements SET from_time = 0",
  ])("when a restore would refuse the rows left by %s", async (statement) => {
    await app.services.database.write((db) => db.execute(statement));

    expect(await expectNoBackup()).toBeInstanceOf(Error);
  });

  test("when a report's file is missing", async () => {
    await app.ports.files.remove("reports");

    expect((await expectNoBackup()).userMessage).toContain(
      '"Kitchen claim" cannot be read',
    );
  });
});
