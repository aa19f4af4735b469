import { getTableColumns, sql } from "drizzle-orm";

import { ALL_TIME } from "@/constants/time";
import type { BackupRow, BackupTable } from "@/database/backup/backupTables";
import type { DatabaseHandle } from "@/database/connection";
import { listLocations } from "@/database/locations/locations";
import {
  type ReadingRow,
  scanRowsAfter,
} from "@/database/readings/readingRows";
import type { DataSummary } from "@/types/backup.types";

export async function getDataSummary(db: DatabaseHandle): Promise<DataSummary> {
  const locations = await listLocations(db);
  const [[loggerCount, readingCount, reportCount, latestReadingAt]] =
    await db.execute<[number, number, number, number | null]>(
      `SELECT (SELECT count(*) FROM loggers), (SELECT count(*) FROM readings), (SELECT count(*) FROM reports),
       (SELECT max((SELECT max(recorded_at) FROM readings WHERE series_id = series.id)) FROM series)`,
    );
  return {
    locationNames: locations.map(({ name }) => name),
    loggerCount,
    readingCount,
    reportCount,
    latestReadingAt,
  };
}

/** Returns the rows after `afterRow` in key order. Parsing them here refuses a row that a restore would refuse. */
export async function getTableChunk<Row extends BackupRow>(
  db: DatabaseHandle,
  { table, keyFields, rowSchema }: BackupTable<Row>,
  afterRow: Row | undefined,
  chunkSize: number,
): Promise<Row[]> {
  const keyColumns = keyFields.map((field) => getTableColumns(table)[field]);
  const rows = await db.orm
    .select()
    .from(table)
    .where(
      afterRow &&
        sql`${keyColumns} > ${keyFields.map((field) => afterRow[field])}`,
    )
    .orderBy(...keyColumns)
    .limit(chunkSize);
  return rows.map((row) => rowSchema.parse(row));
}

export async function listSeriesIds(db: DatabaseHandle): Promise<number[]> {
  const rows = await db.execute<[number]>("SELECT id FROM series ORDER BY id");
  return rows.flat();
}

/** Returns the series' readings after `afterRow`, ordered by time and seq. */
export async function getReadingChunk(
  db: DatabaseHandle,
  seriesId: number,
  afterRow: ReadingRow | undefined,
  chunkSize: number,
): Promise<ReadingRow[]> {
  const afterKey = afterRow
    ? { recordedAt: afterRow[0], seq: afterRow[1] }
    : null;
  return scanRowsAfter(db, { seriesId, ...ALL_TIME }, afterKey, chunkSize);
}
