import { createHash } from "node:crypto";

import { listReports } from "@/database/reports/reports";
import { createTestServices, type TestApp } from "@/test/support/testServices";
import type { JobOptions } from "@/types/job.types";

export function createJob(overrides: Partial<JobOptions> = {}): JobOptions {
  return {
    signal: new AbortController().signal,
    onProgress() {},
    ...overrides,
  };
}

/** A job that is cancelled once its progress reaches `fraction`. */
export function createCancelledJob(fraction: number) {
  const controller = new AbortController();
  return createJob({
    signal: controller.signal,
    onProgress(currentFraction) {
      if (currentFraction >= fraction) controller.abort();
    },
  });
}

/** Returns the bytes that reach the share sheet. */
export async function createBackup(app: TestApp, job = createJob()) {
  await app.services.backup.shareBackup(job);
  return app.ports.shareSheet.sharedFiles.at(-1)!.bytes;
}

export function pickBackup(app: TestApp, bytes: Uint8Array) {
  app.ports.filePicker.pickedBytes = bytes;
  return app.services.restore.pickBackup(createJob());
}

export async function restoreBackup(
  app: TestApp,
  bytes: Uint8Array,
  job = createJob(),
) {
  await pickBackup(app, bytes);
  await app.services.restore.restorePickedBackup(job);
}

export async function restoreOnNewPhone(bytes: Uint8Array) {
  const app = await createTestServices();
  await restoreBackup(app, bytes);
  return app;
}

/** Every row of every table, read without the shipped queries. */
export function dumpTables({ ports }: TestApp) {
  const { sqlite } = ports.sqlConnection;
  const [tables] = sqlite.exec(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
  );
  return Object.fromEntries(
    tables.values.map(([tableName]) => {
      const [result] = sqlite.exec(`SELECT * FROM ${tableName} ORDER BY 1`);
      const rows = result?.values.map((row) =>
        Object.fromEntries(
          result.columns.map((column, index) => [column, row[index]]),
        ),
      );
      return [String(tableName), rows ?? []] as const;
    }),
  );
}

function hashFile({ ports }: TestApp, path: string) {
  return createHash("sha256").update(ports.files.readBytes(path)).digest("hex");
}

/** Everything that the phone stores. */
export function dumpStorage(app: TestApp) {
  return {
    tables: dumpTables(app),
    files: app.ports.files
      .listPaths()
      .map((path) => [path, hashFile(app, path)]),
    preferences: [...app.ports.keyValueStore.storedItems],
  };
}

/** What must be equal on both phones after a restore. */
export async function dumpPortableData(app: TestApp) {
  const tables = dumpTables(app);
  const reports = await app.services.database.read(listReports);
  return {
    ...tables,
    loggers: tables.loggers.map((row) => ({ ...row, bluetooth_id: null })),
    reports: reports.map(({ pdfPath, csvPath, ...row }) => ({
      ...row,
      id: null,
      files: [pdfPath, csvPath].map((path) => [
        path.split("/").at(-1),
        hashFile(app, path),
      ]),
    })),
    preferences: {
      ...app.services.preferences.store.getState(),
      lastBackupAt: null,
    },
  };
}
