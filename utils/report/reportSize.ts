import type { TimeRange } from "@/types/common.types";
import type { ReportSection } from "@/types/report.types";
import { formatSensorCells } from "@/utils/report/csvFormat";

const KILOBYTE = 1_000;
const MEGABYTE = 1_000_000;

/** Base64 adds a third in transit, and many mail servers refuse more than 20 MB. */
export const MAX_ATTACHMENT_BYTES = 15 * MEGABYTE;
const SHORTENED_REPORT_BYTES = 0.9 * MAX_ATTACHMENT_BYTES;

const READING_CELLS_BYTES = ",2026-11-01T01:30:00-04:00,21.39,42.59,900,\r\n"
  .length;
const PDF_BYTES_PER_SECTION = 200 * KILOBYTE;

/** Estimates the size of the PDF and the CSV together. */
export function estimateReportBytes(sections: ReportSection[]): number {
  let sizeBytes = sections.length * PDF_BYTES_PER_SECTION;
  for (const section of sections) {
    for (const sensor of section.sensors) {
      const sensorCells = new TextEncoder().encode(
        formatSensorCells(section, sensor),
      );
      sizeBytes +=
        sensor.readingCount * (sensorCells.length + READING_CELLS_BYTES);
    }
  }
  return sizeBytes;
}

/** Returns the latest part of `period` that can be mailed, assuming evenly spread readings. `sizeBytes` is the size for all of it. */
export function shortenRangeToFit(
  { from, to }: TimeRange,
  sizeBytes: number,
): TimeRange {
  const durationSeconds = ((to - from) * SHORTENED_REPORT_BYTES) / sizeBytes;
  return { from: to - Math.ceil(durationSeconds), to };
}

/** "320 kB" or "16.2 MB", rounded up. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  if (kilobytes * KILOBYTE < MEGABYTE) return `${kilobytes} kB`;
  return `${Math.ceil((10 * sizeBytes) / MEGABYTE) / 10} MB`;
}
