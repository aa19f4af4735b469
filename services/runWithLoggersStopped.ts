import type { DownloadService } from "@/services/DownloadService";
import type { LinkService } from "@/services/LinkService";

/** Cancels the loggers' downloads and keeps their links closed during `work`, so that nothing writes rows for them. */
export async function runWithLoggersStopped(
  { downloads, links }: { downloads: DownloadService; links: LinkService },
  loggerIds: string[],
  work: () => Promise<void>,
): Promise<void> {
  await Promise.all(loggerIds.map((loggerId) => downloads.cancel(loggerId)));
  await links.runDisconnected(loggerIds, work);
}
