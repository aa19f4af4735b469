// RFC 4180 text. docs/report-format.md describes the columns.
import { CHANNEL_LABELS } from "@/constants/channels";
import type { TempUnit } from "@/types/preferences.types";
import type { Metric, ReadingQuality } from "@/types/reading.types";
import type {
  ReadingAttributes,
  ReportSection,
  ReportSensor,
} from "@/types/report.types";
import {
  fromHundredths,
  roundToHundredths,
  toDisplayValue,
} from "@/utils/units";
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

/** Keeps the stored precision, so that the PDF's figures can be recomputed: "21.39", "21.5", "-5.0". */
export function formatValueCell(
  hundredths: number | null,
  metric: Metric,
  tempUnit: TempUnit,
): string {
  if (hundredths === null) return "";
  const value = toDisplayValue(fromHundredths(hundredths), metric, tempUnit);
  return roundToHundredths(value).toFixed(2).replace(/0$/, "");
}

/** The Interval and Flags cells and the line break. */
export function formatRowEnd(reading: ReadingAttributes): string {
  const flags = [
    QUALITY_FLAGS[reading.quality],
    reading.isTimeEstimated && "time-estimated",
    reading.source === "live" && "live",
  ];
  return `${reading.intervalSeconds},${flags.filter(Boolean).join(" ")}\r\n`;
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
