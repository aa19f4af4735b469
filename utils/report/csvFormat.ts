// RFC 4180 text. docs/report-format.md describes the columns.
import { CHANNEL_LABELS } from "@/constants/channels";
import type { StoredReading } from "@/types/history.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Metric, ReadingQuality } from "@/types/reading.types";
import type { ReportSection, ReportSensor } from "@/types/report.types";
import { memoizeFormatter } from "@/utils/report/memoizeFormatter";
import { createTimestampFormatter } from "@/utils/report/timestampFormat";
import { roundToHundredths, toDisplayValue } from "@/utils/units";
import { getUnitSymbol } from "@/utils/valueFormat";

const BYTE_ORDER_MARK = "\uFEFF";
const FORMULA_PREFIX = /^(\s*[=+\-@]|[\t\r])/;
const CHARACTERS_TO_QUOTE = /[",\r\n]/;

const QUALITY_FLAGS: Record<ReadingQuality, string> = {
  ok: "",
  suspect: "suspect",
  errorCode: "error-code",
};

/** A leading apostrophe keeps a spreadsheet from evaluating the text as a formula. */
function formatTextCell(text: string): string {
  const inertText = FORMULA_PREFIX.test(text) ? `'${text}` : text;
  return CHARACTERS_TO_QUOTE.test(inertText)
    ? `"${inertText.replaceAll('"', '""')}"`
    : inertText;
}

/** Keeps the stored hundredths, so that the PDF's figures can be recomputed: "21.39", "21.5", "-5.0". */
function formatValueCell(
  value: number | null,
  metric: Metric,
  tempUnit: TempUnit,
): string {
  if (value === null) return "";
  const displayValue = toDisplayValue(value, metric, tempUnit);
  return roundToHundredths(displayValue).toFixed(2).replace(/0$/, "");
}

function formatFlagsCell(reading: StoredReading): string {
  let flags = QUALITY_FLAGS[reading.quality];
  if (reading.isTimeEstimated) flags += " time-estimated";
  if (reading.source === "live") flags += " live";
  return flags.trimStart();
}

export function formatCsvHeader(tempUnit: TempUnit): string {
  return `${BYTE_ORDER_MARK}Location,Logger,Serial,Channel,Time,Temperature (${getUnitSymbol("tempC", tempUnit)}),RH (%),Interval (s),Flags\r\n`;
}

/** The cells that begin every row of one sensor. */
export function formatSensorCells(
  { location }: ReportSection,
  { segment, logger }: ReportSensor,
): string {
  return [
    location?.name ?? "",
    segment.loggerName,
    logger.serial,
    CHANNEL_LABELS[segment.channel],
  ]
    .map(formatTextCell)
    .join(",");
}

/** The returned formatter caches the text of each value, so one instance should serve a whole file. */
export function createCsvRowFormatter(
  tempUnit: TempUnit,
): (sensorCells: string, readings: StoredReading[]) => string {
  const formatTimestamp = createTimestampFormatter();
  const formatTemperature = memoizeFormatter((tempC: number | null) =>
    formatValueCell(tempC, "tempC", tempUnit),
  );
  const formatRh = memoizeFormatter((rh: number | null) =>
    formatValueCell(rh, "rh", tempUnit),
  );
  return (sensorCells, readings) => {
    let rows = "";
    for (const reading of readings) {
      const { recordedAt, tempC, rh, intervalSeconds } = reading;
      rows += `${sensorCells},${formatTimestamp(recordedAt)},${formatTemperature(tempC)},${formatRh(rh)},${intervalSeconds},${formatFlagsCell(reading)}\r\n`;
    }
    return rows;
  };
}
