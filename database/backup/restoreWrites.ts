import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { BackupRow } from "@/database/backup/backupTables";
import type { DatabaseHandle } from "@/database/connection";
import { deleteAllRows } from "@/database/dataDeletion";

const DELETE_CHUNK_SIZE = 20_000;
const SQLITE_CONSTRAINT_TEXT = "constraint failed";

const LARGE_TABLE_KEYS = {
  readings: "series_id, recorded_at, seq",
  reading_rollups: "series_id, level, bucket_index",
};

/** Returns one statement for each full chunk of the large tables. */
async function listChunkDeletions(db: DatabaseHandle): Promise<string[]> {
  const statements: string[] = [];
  for (const [tableName, key] of Object.entries(LARGE_TABLE_KEYS)) {
    const [[rowCount]] = await db.execute<[number]>(
      `SELECT count(*) FROM ${tableName}`,
    );
    const statement = `DELETE FROM ${tableName} WHERE (${key}) IN
      (SELECT ${key} FROM ${tableName} ORDER BY ${key} LIMIT ${DELETE_CHUNK_SIZE})`;
    const chunkCount = Math.floor(rowCount / DELETE_CHUNK_SIZE);
    statements.push(...new Array<string>(chunkCount).fill(statement));
  }
  return statements;
}

/** Empties every table. The large ones go in chunks, since a running statement cannot be cancelled. */
export async function deleteAllRowsInChunks(
  db: DatabaseHandle,
  afterChunk: (fraction: number) => Promise<void>,
): Promise<void> {
  const statements = await listChunkDeletions(db);
  for (const [index, statement] of statements.entries()) {
    await db.execute(statement);
    await afterChunk((index + 1) / statements.length);
  }
  await deleteAllRows(db);
  // deleteAllRows defers foreign keys; a restored row without its parent must fail at its insert.
  await db.execute("PRAGMA defer_foreign_keys = OFF");
}

export async function insertBackupRows(
  db: DatabaseHandle,
  table: SQLiteTable,
  rows: BackupRow[],
): Promise<void> {
  await db.orm.insert(table).values(rows);
}

/** Drizzle wraps the driver's error, so the whole cause chain is searched. */
export function isConstraintError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error.cause
    ? isConstraintError(error.cause)
    : error.message.includes(SQLITE_CONSTRAINT_TEXT);
}

/** A restore's transaction grows the write-ahead log to the size of the whole database. */
export async function truncateWriteAheadLog(db: DatabaseHandle): Promise<void> {
  await db.execute("PRAGMA wal_checkpoint(TRUNCATE)");
}
