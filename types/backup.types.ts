import type { EpochSeconds } from "@/types/common.types";

/** What a backup or the phone holds. */
export interface DataSummary {
  locationNames: string[];
  loggerCount: number;
  readingCount: number;
  reportCount: number;
  latestReadingAt: EpochSeconds | null;
}

/** The first record of a backup. */
export interface BackupManifest {
  createdAt: EpochSeconds;
  appVersion: string;
  summary: DataSummary;
  /** Validated by parsePreferences, which defaults each missing or invalid field. */
  preferences?: unknown;
}

/** What a restore would bring, and what it would replace. */
export interface RestorePreview {
  manifest: BackupManifest;
  phoneSummary: DataSummary;
}
