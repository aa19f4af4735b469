import type { DataSummary, RestorePreview } from "@/types/backup.types";
import { formatDateTime } from "@/utils/timeFormat";
import { formatCount, joinMetadata } from "@/utils/valueFormat";

const MAX_LISTED_NAMES = 5;

export function hasStoredData({
  locationNames,
  loggerCount,
  reportCount,
}: DataSummary): boolean {
  return locationNames.length + loggerCount + reportCount > 0;
}

/** "Gym · Kitchen · and 3 more" */
export function formatLocationNames(names: string[]): string {
  const unlistedCount = names.length - MAX_LISTED_NAMES;
  return joinMetadata(
    ...names.slice(0, MAX_LISTED_NAMES),
    unlistedCount > 0 && `and ${unlistedCount} more`,
  );
}

/** "3 locations, 5 loggers, 1,000 readings and 1 report" */
export function formatDataCounts(summary: DataSummary): string {
  const counts = [
    formatCount(summary.locationNames.length, "location"),
    formatCount(summary.loggerCount, "logger"),
    formatCount(summary.readingCount, "reading"),
  ];
  return `${counts.join(", ")} and ${formatCount(summary.reportCount, "report")}`;
}

/** Names the data on the phone that the backup evidently lacks. */
export function listRestoreWarnings({
  manifest,
  phoneSummary,
}: RestorePreview): string[] {
  const warnings: string[] = [];
  const backupNames = new Set(manifest.summary.locationNames);
  const missingNames = phoneSummary.locationNames.filter(
    (name) => !backupNames.has(name),
  );
  if (missingNames.length > 0)
    warnings.push(
      `Not in the backup, so you will lose: ${formatLocationNames(missingNames)}`,
    );

  const { latestReadingAt } = phoneSummary;
  if (
    latestReadingAt !== null &&
    latestReadingAt > (manifest.summary.latestReadingAt ?? -Infinity)
  )
    warnings.push(
      `This phone has newer readings than the backup, up to ${formatDateTime(latestReadingAt)}. You can download them again only while the loggers still hold them.`,
    );
  return warnings;
}
