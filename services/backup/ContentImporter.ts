import { getDataSummary } from "@/database/backup/backupReads";
import {
  BACKUP_TABLES,
  type BackupTable,
} from "@/database/backup/backupTables";
import { findInconsistency } from "@/database/backup/consistency";
import {
  insertBackupRows,
  isConstraintError,
} from "@/database/backup/restoreWrites";
import type { DatabaseHandle } from "@/database/connection";
import { restoreReadingRows } from "@/database/readings/readingWrites";
import { insertReport } from "@/database/reports/reports";
import type { ArchiveReader } from "@/services/backup/ArchiveReader";
import type { Checkpoint } from "@/services/backup/checkpoint";
import {
  type BackupRecord,
  decodeDeltaRows,
  type RecordOfType,
} from "@/services/backup/records";
import type { CoreDependencies } from "@/services/CoreDependencies";
import type { BackupManifest } from "@/types/backup.types";
import {
  assertUndamaged,
  BackupFileError,
  decodeBackupData,
} from "@/utils/backup/backupFileError";
import { createReportPaths } from "@/utils/report/reportNames";

const FILE_CHUNK_BYTES = 262_144;
const TABLES_BY_NAME = new Map<string, BackupTable>(
  Object.entries(BACKUP_TABLES),
);
const COUNT_FIELDS = ["loggerCount", "readingCount", "reportCount"] as const;

/** Inserts a backup's records into empty tables and stages its report files. Runs inside the restore's transaction. */
export class ContentImporter {
  constructor(
    private readonly dependencies: Pick<CoreDependencies, "device" | "files">,
    private readonly db: DatabaseHandle,
    private readonly archive: ArchiveReader,
    private readonly checkpoint: Checkpoint,
  ) {}

  /** `manifest` is the record that has already been read. */
  async importContent(manifest: BackupManifest): Promise<void> {
    const { archive, db } = this;
    while (archive.hasUnreadContent()) {
      await this.importRecord(await archive.readRecord());
      await this.reportProgress();
    }
    await archive.verifyContent(this.checkpoint);
    await this.assertCountsMatch(manifest);
    const inconsistency = await findInconsistency(db);
    if (inconsistency) throw new BackupFileError("damaged", inconsistency);
    await this.reportProgress();
  }

  private async importRecord(record: BackupRecord): Promise<void> {
    assertUndamaged(
      record.type !== "manifest",
      "The content has a second manifest",
    );
    try {
      if (record.type === "rows") await this.importRows(record);
      else if (record.type === "report") await this.importReport(record);
      else
        await restoreReadingRows(
          this.db,
          record.seriesId,
          decodeDeltaRows(record.rows),
        );
    } catch (cause) {
      if (!isConstraintError(cause)) throw cause;
      throw new BackupFileError(
        "damaged",
        `A ${record.type} record violates a constraint`,
        { cause },
      );
    }
  }

  private importRows(record: RecordOfType<"rows">): Promise<void> {
    const backupTable = TABLES_BY_NAME.get(record.table);
    assertUndamaged(backupTable, `Unknown table ${record.table}`);
    const rows = decodeBackupData(() =>
      record.rows.map((row) => backupTable.rowSchema.parse(row)),
    );
    return insertBackupRows(this.db, backupTable.table, rows);
  }

  private async importReport({
    row,
    pdfBytes,
    csvBytes,
  }: RecordOfType<"report">): Promise<void> {
    // A new id stages the files in a directory that neither the backup nor a present report names.
    const id = this.dependencies.device.createId();
    const paths = createReportPaths({ ...row, id });
    await this.stageFile(paths.pdfPath, pdfBytes);
    await this.stageFile(paths.csvPath, csvBytes);
    await insertReport(this.db, {
      ...row,
      ...paths,
      id,
      sizeBytes: pdfBytes + csvBytes,
    });
  }

  private async stageFile(path: string, sizeBytes: number): Promise<void> {
    const file = await this.dependencies.files.openWriter(path);
    try {
      let remainingBytes = sizeBytes;
      while (remainingBytes > 0) {
        const bytes = await this.archive.readBytes(
          Math.min(remainingBytes, FILE_CHUNK_BYTES),
        );
        // Copied, so that the native module receives a whole buffer and not a view.
        await file.write(bytes.slice());
        remainingBytes -= bytes.length;
        await this.reportProgress();
      }
    } finally {
      await file.close();
    }
  }

  private async assertCountsMatch({ summary }: BackupManifest): Promise<void> {
    const restoredSummary = await getDataSummary(this.db);
    for (const field of COUNT_FIELDS) {
      assertUndamaged(
        restoredSummary[field] === summary[field],
        `Restored ${field} is ${restoredSummary[field]}; the manifest has ${summary[field]}`,
      );
    }
  }

  private reportProgress(): Promise<void> {
    return this.checkpoint(this.archive.getReadFraction());
  }
}
