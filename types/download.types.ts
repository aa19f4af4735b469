import type { TimeRange } from "@/types/common.types";
import type { HistoryProgress } from "@/types/transport.types";

/** How the times of consecutive records were changed at intake. */
export interface ClockCorrection {
  /** `offset` shifts every record alike; `drift` spreads the shift in proportion to elapsed time. */
  kind: "offset" | "drift";
  /** Phone time minus logger time when the clock was read: positive for a slow clock. */
  offsetSeconds: number;
  /** Covers the corrected times. */
  span: TimeRange;
  recordCount: number;
}

/** Records that a logger overwrote or erased before they were downloaded. */
export interface RecordLoss {
  span: TimeRange;
  /** Null for a logger without sequence numbers. */
  recordCount: number | null;
}

/** What a download has committed. Counts are of the logger's records, whatever its number of channels. */
export interface DownloadSummary {
  savedCount: number;
  /** Null when nothing was saved. */
  span: TimeRange | null;
  breachCount: number;
  estimatedTimeCount: number;
  losses: RecordLoss[];
  clockCorrections: ClockCorrection[];
}

export type DownloadResult =
  | { status: "completed" | "cancelled"; summary: DownloadSummary }
  | { status: "failed"; summary: DownloadSummary; error: unknown };

export type DownloadState =
  | { status: "queued" | "connecting" }
  | { status: "downloading"; progress: HistoryProgress }
  | DownloadResult;
