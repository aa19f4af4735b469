import type { EpochSeconds } from "@/types/common.types";

export type TempUnit = "C" | "F";

/** The author named on a report's first page. */
export interface ReportAuthor {
  name: string;
  company: string;
  contact: string;
}

export interface Preferences {
  tempUnit: TempUnit;
  notificationsEnabled: boolean;
  reportAuthor: ReportAuthor;
  lastBackupAt: EpochSeconds | null;
}
