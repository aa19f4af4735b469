// What the screens and the email say about a report.
import { DAY_SECONDS, MIN_TIME } from "@/constants/time";
import type { MailDraft } from "@/types/ports.types";
import type { Report, ReportSource } from "@/types/report.types";
import {
  formatFileSize,
  MAX_ATTACHMENT_BYTES,
} from "@/utils/report/reportSize";
import { formatDateRange } from "@/utils/timeFormat";
import { formatCount } from "@/utils/valueFormat";

export const NO_DATA_MESSAGE = "No data in selected range";

export const OVERSIZE_MESSAGE = `The files come to more than ${formatFileSize(MAX_ATTACHMENT_BYTES)}, which many mail servers refuse.`;

/** Returns the reason why no report can be built from the source, or null. */
export function describeMissingData({
  sections,
  readingCount,
}: ReportSource): string | null {
  if (sections.length === 0) return "Choose a location.";
  return readingCount === 0 ? NO_DATA_MESSAGE : null;
}

/** Names the loggers whose last download is more than a day before the end of their part of the period. Null without any. */
export function describePendingDownloads({
  sections,
  period,
}: ReportSource): string | null {
  const loggerNames = sections
    .flatMap((section) => section.sensors)
    .filter(({ segment, logger }) => {
      const endTime = Math.min(period.to, segment.span.to);
      return endTime - (logger.lastDownloadAt ?? MIN_TIME) > DAY_SECONDS;
    })
    .map(({ segment }) => segment.loggerName);
  if (loggerNames.length === 0) return null;
  return `Readings may still be waiting on ${[...new Set(loggerNames)].join(", ")}. Download them first for a complete report.`;
}

export function createMailDraft(report: Report): MailDraft {
  const dates = formatDateRange(report);
  return {
    subject: `${report.title}, ${dates}`,
    body: `Attached are the temperature and humidity report for ${dates} (PDF) and the ${formatCount(report.readingCount, "reading")} behind it (CSV).`,
    attachmentPaths: [report.pdfPath, report.csvPath],
  };
}
