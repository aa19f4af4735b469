import { Mutex } from "async-mutex";

import { getDataSummary } from "@/database/backup/backupReads";
import {
  deleteAllRowsInChunks,
  truncateWriteAheadLog,
} from "@/database/backup/restoreWrites";
import type { DatabaseHandle } from "@/database/connection";
import { ArchiveReader } from "@/services/backup/ArchiveReader";
import {
  createCheckpoint,
  splitCheckpoint,
} from "@/services/backup/checkpoint";
import { ContentImporter } from "@/services/backup/ContentImporter";
import type { CoreDependencies } from "@/services/CoreDependencies";
import type { DownloadService } from "@/services/DownloadService";
import type { LinkService } from "@/services/LinkService";
import type { ReportService } from "@/services/ReportService";
import type { BackupManifest, RestorePreview } from "@/types/backup.types";
import type { JobOptions } from "@/types/job.types";
import type { ByteReader } from "@/types/ports.types";
import { AppError } from "@/utils/errors";
import { parsePreferences } from "@/utils/preferences";

/** The time to delete a reading relative to the time to insert one, which weights the progress. */
const DELETION_COST_RATIO = 0.5;

type Dependencies = Pick<
  CoreDependencies,
  | "clock"
  | "database"
  | "device"
  | "filePicker"
  | "files"
  | "notifier"
  | "preferences"
  | "reportError"
> & {
  downloads: DownloadService;
  links: LinkService;
  reports: ReportService;
};

export class RestoreService {
  private readonly pickedFileMutex = new Mutex();
  private pickedFile: ByteReader | null = null;

  constructor(private readonly dependencies: Dependencies) {
    // A crash during a restore leaves the file picker's copy of the backup in the cache.
    dependencies.files.clearCache().catch(dependencies.reportError);
  }

  /** Lets the user pick a file, verifies it and keeps it open. Resolves to null when the picker is cancelled. */
  async pickBackup(job: JobOptions): Promise<RestorePreview | null> {
    const { clock, database, filePicker } = this.dependencies;
    await this.discardPickedBackup();
    const file = await filePicker.pickFile();
    if (!file) return null;
    try {
      const checkpoint = createCheckpoint(clock, job);
      const archive = await ArchiveReader.open(file);
      await archive.verifyCompressedBytes(checkpoint);
      const manifest = await archive.readManifest();
      const phoneSummary = await database.read(getDataSummary);
      await checkpoint(1);
      this.pickedFile = file;
      return { manifest, phoneSummary };
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  discardPickedBackup(): Promise<void> {
    return this.pickedFileMutex.runExclusive(async () => {
      const file = this.pickedFile;
      this.pickedFile = null;
      await file?.close();
    });
  }

  /** Replaces all data with the picked backup. Rejects only before the commit, so a rejection means that nothing changed. */
  restorePickedBackup(job: JobOptions): Promise<void> {
    const { device, downloads, links, reports } = this.dependencies;
    return this.pickedFileMutex.runExclusive(async () => {
      const file = this.pickedFile;
      if (!file)
        throw new Error("restorePickedBackup was called without a picked file");
      await Promise.all([downloads.cancelAll(), reports.cancelBuild()]);
      await links.runDisconnected("all", () =>
        device.runAwake(() => this.restoreFile(file, job)),
      );
    });
  }

  private async restoreFile(file: ByteReader, job: JobOptions): Promise<void> {
    const { database, notifier, reports, reportError } = this.dependencies;
    const archive = await ArchiveReader.open(file);
    const manifest = await archive.readManifest();
    try {
      await database.write((db) =>
        this.replaceRows(db, archive, manifest, job),
      );
      await this.restorePreferences(manifest).catch(reportError);
      await notifier.dismissAll().catch(reportError);
    } finally {
      // Removes the replaced reports' files after a commit, and the staged ones after a rollback.
      await reports.removeOrphanedFiles().catch(reportError);
      await database.read(truncateWriteAheadLog).catch(reportError);
    }
  }

  private async replaceRows(
    db: DatabaseHandle,
    archive: ArchiveReader,
    manifest: BackupManifest,
    job: JobOptions,
  ): Promise<void> {
    const deletionCost =
      (await getDataSummary(db)).readingCount * DELETION_COST_RATIO;
    const totalCost = Math.max(1, deletionCost + manifest.summary.readingCount);
    const [deletionCheckpoint, importCheckpoint] = splitCheckpoint(
      createCheckpoint(this.dependencies.clock, job),
      deletionCost / totalCost,
    );
    await deleteAllRowsInChunks(db, deletionCheckpoint);
    await new ContentImporter(
      this.dependencies,
      db,
      archive,
      importCheckpoint,
    ).importContent(manifest);
  }

  private async restorePreferences(manifest: BackupManifest): Promise<void> {
    const { device, preferences } = this.dependencies;
    try {
      await preferences.update({
        ...parsePreferences(
          manifest.preferences,
          device.getRegionSettings().tempUnit,
        ),
        lastBackupAt: manifest.createdAt,
      });
    } catch (cause) {
      throw new AppError(
        "Writing preferences failed after the restore's commit",
        "Your data was restored, but your settings were not. Check them in Settings.",
        { cause },
      );
    }
  }
}
