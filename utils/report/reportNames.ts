import { CHANNEL_LABELS } from "@/constants/channels";
import { REPORTS_DIRECTORY } from "@/constants/directories";
import type { SeriesSegment } from "@/types/reading.types";
import type {
  Report,
  ReportIdentity,
  ReportSection,
} from "@/types/report.types";
import { formatTime } from "@/utils/timeFormat";

export const UNPLACED_SECTION_NAME = "Unassigned";

const REFERENCE_LENGTH = 6;
// At up to 4 UTF-8 bytes each, this keeps a file name under the limit of 255 bytes.
const MAX_FILE_TITLE_CODE_POINTS = 55;
const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}0-9]+/gu;

export function getSectionName({ location }: ReportSection): string {
  return location?.name ?? UNPLACED_SECTION_NAME;
}

export function createDefaultTitle(sections: ReportSection[]): string {
  const locations = sections.flatMap(({ location }) => location ?? []);
  if (locations.length === 0) return "Moisture report";
  const otherCount = locations.length - 1;
  return `Moisture report: ${locations[0].name}${otherCount > 0 ? ` and ${otherCount} more` : ""}`;
}

/** "Floor", or "Floor 2" when the section has several sensors on the channel. Logger names would not do: they can be equal. */
export function formatSensorLabel(
  segment: SeriesSegment,
  { sensors }: ReportSection,
): string {
  const channelLabel = CHANNEL_LABELS[segment.channel];
  const channelSegments = sensors
    .map((sensor) => sensor.segment)
    .filter(({ channel }) => channel === segment.channel);
  if (channelSegments.length === 1) return channelLabel;
  return `${channelLabel} ${channelSegments.indexOf(segment) + 1}`;
}

export function createReportReference(reportId: string): string {
  return reportId.slice(-REFERENCE_LENGTH).toUpperCase();
}

export function getReportDirectory(reportId: string): string {
  return `${REPORTS_DIRECTORY}/${reportId}`;
}

function toSafeName(text: string, maxCodePoints: number): string {
  const words = text.replace(UNSAFE_FILE_NAME_CHARACTERS, " ");
  return [...words].slice(0, maxCodePoints).join("").trim();
}

/** "Moisture report Kitchen 2026-06-15 3F9A2C". Keeps only the letters and digits of the title and the reference. */
export function createFileBaseName({
  title,
  createdAt,
  reference,
}: ReportIdentity): string {
  return [
    toSafeName(title, MAX_FILE_TITLE_CODE_POINTS) || "Report",
    formatTime(createdAt, "yyyy-MM-dd"),
    toSafeName(reference, REFERENCE_LENGTH),
  ].join(" ");
}

export function createReportPaths(
  identity: ReportIdentity,
): Pick<Report, "pdfPath" | "csvPath"> {
  const basePath = `${getReportDirectory(identity.id)}/${createFileBaseName(identity)}`;
  return { pdfPath: `${basePath}.pdf`, csvPath: `${basePath}.csv` };
}
