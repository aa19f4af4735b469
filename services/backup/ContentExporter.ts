import {
  getDataSummary,
  getReadingChunk,
  getTableChunk,
  listSeriesIds,
} from "@/database/backup/backupReads";
import {
  BACKUP_TABLES,
  type BackupRow,
  type BackupTable,
} from "@/database/backup/backupTables";
import { findInconsistency } from "@/database/backup/consistency";
import type { DatabaseHandle } from "@/database/connection";
import type { ReadingRow } from "@/database/readings/readingRows";
import { listReports } from "@/database/reports/reports";
import type { ArchiveWriter } from "@/services/backup/ArchiveWriter";
import type { Checkpoint } from "@/services/backup/checkpoint";
import { encodeDeltaRows } from "@/services/backup/records";
import type { CoreDependencies } from "@/services/CoreDependencies";
import { getFileSize } from "@/services/getFileSize";
import type { EpochSeconds } from "@/types/common.types";
import type { Report } from "@/types/report.types";
import { AppError } from "@/utils/errors";

// A restore processes one record between checkpoints, so these also bound its longest task.
const TABLE_CHUNK_SIZE = 100;
const READING_CHUNK_SIZE = 1_000;
const FILE_CHUNK_BYTES = 65_536;
/** Weighs a reading against the bytes of report files in the progress. */
const BYTES_PER_READING = 50;

export type ExporterDependencies = Pick<
  CoreDependencies,
  "database" | "device" | "files" | "preferences"
>;

/** Writes all stored data as records. The caller pauses database writes, so that the chunks form one snapshot. */
export class ContentExporter {
  private completedBytes = 0;
  private totalBytes = 0;

  constructor(
    private readonly dependencies: ExporterDependencies,
    private readonly archive: ArchiveWriter,
    private readonly checkpoint: Checkpoint,
  ) {}

  async exportContent(createdAt: EpochSeconds): Promise<void> {
    const { database, device, preferences } = this.dependencies;
    // A restore would refuse these rows, and by then the original may be gone.
    const inconsistency = await database.read(findInconsistency);
    if (inconsistency) throw new Error(inconsistency);

    const summary = await database.read(getDataSummary);
    const reports = await database.read(listReports);
    this.totalBytes = reports.reduce(
      (sum, report) => sum + report.sizeBytes,
      summary.readingCount * BYTES_PER_READING,
    );

    await this.archive.writeRecord({
      type: "manifest",
      createdAt,
      appVersion: device.appVersion,
      summary,
      preferences: preferences.store.getState(),
    });
    for (const [name, table] of Object.entries(BACKUP_TABLES))
      await this.exportTable(name, table);
    for (const seriesId of await database.read(listSeriesIds))
      await this.exportReadings(seriesId);
    // Oldest first, so that reports of the same second keep their order.
    for (const report of reports.reverse()) await this.exportReport(report);
  }

  private exportTable(name: string, table: BackupTable): Promise<void> {
    return this.forEachChunk<BackupRow>(
      (db, afterRow) => getTableChunk(db, table, afterRow, TABLE_CHUNK_SIZE),
      async (rows) => {
        await this.archive.writeRecord({ type: "rows", table: name, rows });
        await this.advanceProgress(0);
      },
    );
  }

  private exportReadings(seriesId: number): Promise<void> {
    return this.forEachChunk<ReadingRow>(
      (db, afterRow) =>
        getReadingChunk(db, seriesId, afterRow, READING_CHUNK_SIZE),
      async (rows) => {
        await this.archive.writeRecord({
          type: "readings",
          seriesId,
          rows: encodeDeltaRows(rows),
        });
        await this.advanceProgress(rows.length * BYTES_PER_READING);
      },
    );
  }

  private async forEachChunk<Row>(
    getChunk: (db: DatabaseHandle, afterRow?: Row) => Promise<Row[]>,
    onChunk: (rows: Row[]) => Promise<void>,
  ): Promise<void> {
    const { database } = this.dependencies;
    let rows = await database.read(getChunk);
    while (rows.length > 0) {
      await onChunk(rows);
      const lastRow = rows.at(-1);
      rows = await database.read((db) => getChunk(db, lastRow));
    }
  }

  private async exportReport(report: Report): Promise<void> {
    const paths = [report.pdfPath, report.csvPath];
    const [pdfBytes, csvBytes] = await Promise.all(
      paths.map((path) => getFileSize(this.dependencies.files, path)),
    ).catch((cause: unknown) => {
      throw new AppError(
        `Opening the files of report ${report.id} failed`,
        `The report "${report.title}" cannot be read. Delete it in Reports, then back up again.`,
        { cause },
      );
    });
    await this.archive.writeRecord({
      type: "report",
      row: report,
      pdfBytes,
      csvBytes,
    });
    for (const path of paths) await this.exportFile(path);
  }

  private async exportFile(path: string): Promise<void> {
    const file = await this.dependencies.files.openReader(path);
    try {
      for (
        let offset = 0;
        offset < file.sizeBytes;
        offset += FILE_CHUNK_BYTES
      ) {
        const bytes = await file.read(offset, FILE_CHUNK_BYTES);
        await this.archive.writeBytes(bytes);
        await this.advanceProgress(bytes.length);
      }
    } finally {
      await file.close();
    }
  }

  private advanceProgress(byteCount: number): Promise<void> {
    this.completedBytes += byteCount;
    return this.checkpoint(this.completedBytes / Math.max(1, this.totalBytes));
  }
}
