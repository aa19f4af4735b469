// The wording of a download's progress and summary.
import { MINUTE_SECONDS } from "@/constants/time";
import type { EpochSeconds } from "@/types/common.types";
import type {
  ClockCorrection,
  DownloadSummary,
  RecordLoss,
} from "@/types/download.types";
import type { HistoryProgress } from "@/types/transport.types";
import { formatDateTime, formatDuration } from "@/utils/timeFormat";
import { formatCount, formatInteger } from "@/utils/valueFormat";

export interface SummaryNote {
  kind: "breach" | "loss" | "clock";
  text: string;
}

/** "400 of 1,000 records received". The total is omitted when it is unknown or was underestimated. */
export function formatProgress({
  receivedCount,
  expectedCount,
}: HistoryProgress): string {
  if (expectedCount === null || receivedCount > expectedCount)
    return `${formatCount(receivedCount, "record")} received`;
  return `${formatInteger(receivedCount)} of ${formatCount(expectedCount, "record")} received`;
}

export function formatSavedCount(savedCount: number): string {
  return `${formatCount(savedCount, "new reading")} saved`;
}

function formatLoss(
  { recordCount, span }: RecordLoss,
  now: EpochSeconds,
): string {
  if (recordCount === null)
    return `Records from ${formatDateTime(span.from, now)} to ${formatDateTime(span.to, now)} were overwritten or erased before this download.`;
  return `${formatCount(recordCount, "record was", "records were")} overwritten before this download.`;
}

/** "The logger's clock was 3 h slow." */
export function formatClockError({
  kind,
  offsetSeconds,
}: ClockCorrection): string {
  const verb = kind === "drift" ? "had drifted" : "was";
  const offsetMinutes = Math.round(Math.abs(offsetSeconds) / MINUTE_SECONDS);
  const offset = formatDuration(offsetMinutes * MINUTE_SECONDS);
  const direction = offsetSeconds > 0 ? "slow" : "fast";
  return `The logger's clock ${verb} ${offset} ${direction}.`;
}

function formatClockCorrection(correction: ClockCorrection): string {
  return `${formatClockError(correction)} The time of ${formatCount(correction.recordCount, "reading")} was corrected.`;
}

export function formatEstimatedTimes(readingCount: number): string {
  return `The time of ${formatCount(readingCount, "reading")} could not be checked against a clock and is estimated.`;
}

/** What the user should know about a download besides its count and span. */
export function listSummaryNotes(
  {
    breachCount,
    losses,
    clockCorrections,
    estimatedTimeCount,
  }: DownloadSummary,
  now: EpochSeconds,
): SummaryNote[] {
  const notes: SummaryNote[] = [];
  if (breachCount > 0) {
    const text = `${formatCount(breachCount, "breach", "breaches")} of your thresholds found.`;
    notes.push({ kind: "breach", text });
  }
  for (const loss of losses)
    notes.push({ kind: "loss", text: formatLoss(loss, now) });
  for (const correction of clockCorrections)
    notes.push({ kind: "clock", text: formatClockCorrection(correction) });
  if (estimatedTimeCount > 0)
    notes.push({
      kind: "clock",
      text: formatEstimatedTimes(estimatedTimeCount),
    });
  return notes;
}
