import { LOGGER_MODELS } from "@/constants/loggerModels";
import { MINUTE_SECONDS } from "@/constants/time";
import type { TimeRange } from "@/types/common.types";
import type {
  ReportContent,
  SectionFigures,
  SensorFigures,
} from "@/types/report.types";
import {
  formatClockError,
  formatEstimatedTimes,
} from "@/utils/downloads/downloadText";
import {
  formatCoverage,
  formatTimeSpan,
} from "@/utils/report/pdf/figureFormat";
import {
  type Markup,
  markup,
  type MarkupValue,
} from "@/utils/report/pdf/markup";
import {
  type Column,
  type Entry,
  renderEntries,
  renderFigureTable,
} from "@/utils/report/pdf/tables";
import { getSectionName } from "@/utils/report/reportNames";
import {
  formatDateTime,
  formatDuration,
  formatInterval,
} from "@/utils/timeFormat";
import {
  formatCount,
  formatInteger,
  joinMetadata,
  MISSING_VALUE_TEXT,
} from "@/utils/valueFormat";

const GAPS_PER_SENSOR = 5;

const CORRECTION_PHRASES = {
  offset: "were shifted by that amount",
  drift: "were corrected in proportion to the time since the clock was set",
} as const;

const SENSOR_COLUMNS: Column[] = [
  ["Sensor", "text"],
  ["Model", "fixed"],
  ["Serial", "text"],
  ["Firmware", "text"],
  ["Interval", "text"],
  ["Readings", "number"],
  ["Coverage", "number"],
  ["Gaps", "number"],
  ["Suspect", "number"],
  ["Error codes", "number"],
];

const GAP_COLUMNS: Column[] = [
  ["Sensor", "text"],
  ["From", "fixed"],
  ["To", "fixed"],
  ["Duration", "number"],
];

function createSensorRow({
  label,
  logger,
  summary,
  coverage,
}: SensorFigures): MarkupValue[] {
  const intervals = summary.intervalsSeconds.map((seconds) =>
    formatInterval(seconds / MINUTE_SECONDS),
  );
  return [
    label,
    LOGGER_MODELS[logger.model].label,
    logger.serial,
    logger.firmware ?? MISSING_VALUE_TEXT,
    intervals.join(", ") || MISSING_VALUE_TEXT,
    formatInteger(summary.readingCount),
    formatCoverage(coverage),
    formatInteger(coverage.gaps.length),
    formatInteger(summary.suspectCount),
    formatInteger(summary.errorCodeCount),
  ];
}

function getDuration({ from, to }: TimeRange): number {
  return to - from;
}

/** Lists the longest gaps in time order, then one row for all the others. */
function listGapRows({ label, coverage }: SensorFigures): MarkupValue[][] {
  const gaps = [...coverage.gaps].sort(
    (first, second) => getDuration(second) - getDuration(first),
  );
  const rows = gaps
    .slice(0, GAPS_PER_SENSOR)
    .sort((first, second) => first.from - second.from)
    .map((gap) => [
      label,
      formatDateTime(gap.from),
      formatDateTime(gap.to),
      formatDuration(getDuration(gap)),
    ]);
  const otherGaps = gaps.slice(GAPS_PER_SENSOR);
  if (otherGaps.length === 0) return rows;
  const otherSeconds = otherGaps.reduce(
    (total, gap) => total + getDuration(gap),
    0,
  );
  return [
    ...rows,
    [
      label,
      formatCount(otherGaps.length, "other gap"),
      "",
      formatDuration(otherSeconds),
    ],
  ];
}

function listDownloadNotes(sensor: SensorFigures, period: TimeRange): string[] {
  const { segment, summary, clockCorrections, recordLosses } = sensor;
  // A download can span other jobs, whose dates do not belong in this report.
  const formatClippedSpan = ({ from, to }: TimeRange): string =>
    formatTimeSpan({
      from: Math.max(from, period.from, segment.span.from),
      to: Math.min(to, period.to, segment.span.to),
    });
  const notes = [
    ...clockCorrections.map(
      (correction) =>
        `${formatClockError(correction)} Times from ${formatClippedSpan(correction.span)} ${CORRECTION_PHRASES[correction.kind]}.`,
    ),
    ...recordLosses.map(
      ({ span }) =>
        `Records from ${formatClippedSpan(span)} were overwritten or erased on the logger before they were downloaded.`,
    ),
  ];
  if (summary.timeEstimatedCount > 0)
    notes.push(formatEstimatedTimes(summary.timeEstimatedCount));
  return notes;
}

function listDownloadEntries(
  sensors: SensorFigures[],
  period: TimeRange,
): Entry[] {
  const entries = sensors
    .map((sensor) => ({
      heading: sensor.label,
      lines: listDownloadNotes(sensor, period),
    }))
    .filter(({ lines }) => lines.length > 0);
  if (entries.length > 0) return entries;
  return [
    {
      heading: "All sensors",
      lines: [
        "No time was corrected or estimated, and no download found lost records.",
      ],
    },
  ];
}

function renderSectionProvenance(
  section: SectionFigures,
  { sections, period }: ReportContent,
): Markup[] {
  const { sensors } = section;
  if (sensors.length === 0) return [];
  const formatTitle = (title: string): string =>
    joinMetadata(title, sections.length > 1 && getSectionName(section));
  return [
    ...renderFigureTable(
      formatTitle("Loggers and coverage"),
      SENSOR_COLUMNS,
      sensors.map(createSensorRow),
    ),
    ...renderFigureTable(
      formatTitle("Gaps"),
      GAP_COLUMNS,
      sensors.flatMap(listGapRows),
    ),
    ...renderEntries(
      markup`<h3>${formatTitle("Clock corrections and lost records")}</h3>`,
      listDownloadEntries(sensors, period),
    ),
  ];
}

export function renderProvenance(content: ReportContent): Markup {
  const [firstBlock, ...otherBlocks] = content.sections.flatMap((section) =>
    renderSectionProvenance(section, content),
  );
  return markup`<div class="block"><h2>Where the data comes from</h2>${firstBlock}</div>${otherBlocks}`;
}
