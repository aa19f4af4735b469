import { BACKUPS_DIRECTORY, REPORTS_DIRECTORY } from "@/constants/directories";
import { deleteAllRows, eraseDeletedRows } from "@/database/dataDeletion";
import type { CoreDependencies } from "@/services/CoreDependencies";
import type { DownloadService } from "@/services/DownloadService";
import type { LinkService } from "@/services/LinkService";
import type { ReportService } from "@/services/ReportService";

type Dependencies = Pick<
  CoreDependencies,
  "database" | "files" | "preferences" | "notifier"
> & {
  downloads: DownloadService;
  links: LinkService;
  reports: ReportService;
};

export class DataDeletionService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Stops all work that writes, then removes everything the app stores. Safe to repeat after a failure. */
  async deleteAllData(): Promise<void> {
    const {
      database,
      files,
      preferences,
      notifier,
      downloads,
      links,
      reports,
    } = this.dependencies;
    await reports.cancelBuild();
    await downloads.cancelAll();
    await links.runDisconnected("all", async () => {
      await database.write(deleteAllRows);
      await files.remove(REPORTS_DIRECTORY);
      await files.remove(BACKUPS_DIRECTORY);
      await files.clearCache();
      await preferences.reset();
      await database.read(eraseDeletedRows);
      // Last, because a live value that was queued before the deletion can still notify.
      await notifier.dismissAll();
    });
  }
}
