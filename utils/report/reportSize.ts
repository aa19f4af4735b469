import type { ReportSection } from "@/types/report.types";
import { formatSensorCells } from "@/utils/report/csvFormat";

const KILOBYTE = 1_000;
const MEGABYTE = 1_000_000;

/** Base64 adds a third in transit, and many mail servers refuse more than 20 MB. */
export const MAX_ATTACHMENT_BYTES = 15 * MEGABYTE;

const READING_CELLS_BYTES = ",2026-11-01T01:30:00-04:00,21.39,42.59,900,\r\n"
  .length;
const PDF_BYTES_PER_SECTION = 250 * KILOBYTE;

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

/** "320 kB" or "16.2 MB", rounded up. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  if (kilobytes * KILOBYTE < MEGABYTE) return `${kilobytes} kB`;
  return `${Math.ceil((10 * sizeBytes) / MEGABYTE) / 10} MB`;
}
