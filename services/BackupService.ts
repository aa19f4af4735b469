import { Mutex } from "async-mutex";

import { BACKUPS_DIRECTORY } from "@/constants/directories";
import { ArchiveReader } from "@/services/backup/ArchiveReader";
import { ArchiveWriter } from "@/services/backup/ArchiveWriter";
import {
  type Checkpoint,
  createCheckpoint,
  splitCheckpoint,
} from "@/services/backup/checkpoint";
import {
  ContentExporter,
  type ExporterDependencies,
} from "@/services/backup/ContentExporter";
import type { CoreDependencies } from "@/services/CoreDependencies";
import { getEpochSeconds } from "@/services/timers";
import type { JobOptions } from "@/types/job.types";
import type { EpochSeconds } from "@/types/common.types";
import { BackupFileError } from "@/utils/backup/backupFileError";
import { AppError } from "@/utils/errors";
import { formatTime } from "@/utils/timeFormat";

const WRITE_PROGRESS_SHARE = 0.85;

type Dependencies = ExporterDependencies &
  Pick<CoreDependencies, "clock" | "shareSheet" | "reportError">;

export class BackupService {
  private readonly directoryMutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {
    // The receiving app may read a shared file after shareFile resolves, so it stays until the next start or backup.
    this.directoryMutex
      .runExclusive(() => dependencies.files.remove(BACKUPS_DIRECTORY))
      .catch(dependencies.reportError);
  }

  /** Writes all data to one file, reads it back, and hands it to the share sheet. */
  async shareBackup(job: JobOptions): Promise<void> {
    const { clock, device, shareSheet, preferences } = this.dependencies;
    const createdAt = getEpochSeconds(clock);
    const path = await this.directoryMutex.runExclusive(() =>
      device.runAwake(() => this.createFile(createdAt, job)),
    );
    await shareSheet.shareFile(path, "backup");
    await preferences.update({ lastBackupAt: createdAt });
  }

  private async createFile(
    createdAt: EpochSeconds,
    job: JobOptions,
  ): Promise<string> {
    const { clock, files } = this.dependencies;
    const path = `${BACKUPS_DIRECTORY}/Stillgrain-backup-${formatTime(createdAt, "yyyy-MM-dd-HHmm")}.stillgrain`;
    const [writeCheckpoint, verifyCheckpoint] = splitCheckpoint(
      createCheckpoint(clock, job),
      WRITE_PROGRESS_SHARE,
    );
    await files.remove(BACKUPS_DIRECTORY);
    try {
      await this.writeFile(path, createdAt, writeCheckpoint);
      await this.verifyFile(path, verifyCheckpoint);
      return path;
    } catch (error) {
      await files.remove(BACKUPS_DIRECTORY);
      throw error;
    }
  }

  private async writeFile(
    path: string,
    createdAt: EpochSeconds,
    checkpoint: Checkpoint,
  ): Promise<void> {
    const { database, files } = this.dependencies;
    const file = await files.openWriter(path);
    try {
      const archive = new ArchiveWriter(file);
      const exporter = new ContentExporter(
        this.dependencies,
        archive,
        checkpoint,
      );
      await database.pauseWrites(() => exporter.exportContent(createdAt));
      await archive.finishArchive();
    } finally {
      await file.close();
    }
  }

  private async verifyFile(
    path: string,
    checkpoint: Checkpoint,
  ): Promise<void> {
    const file = await this.dependencies.files.openReader(path);
    try {
      const archive = await ArchiveReader.open(file);
      await archive.verifyContent(checkpoint);
    } catch (cause) {
      if (!(cause instanceof BackupFileError)) throw cause;
      throw new AppError(
        `Backup ${path} failed verification`,
        "The file was not saved correctly. Check that the phone has free storage and try again.",
        { cause },
      );
    } finally {
      await file.close();
    }
  }
}
