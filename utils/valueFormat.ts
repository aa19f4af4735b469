// The one formatter for values on screens, in notifications and in reports. Inputs are in °C or %.
import type { TempUnit } from "@/types/preferences.types";
import type { Quantity } from "@/types/reading.types";
import {
  isTemperature,
  roundHalfAwayFromZero,
  toDisplayValue,
} from "@/utils/units";

export const MISSING_VALUE_TEXT = "—";

function formatOneDecimal(value: number): string {
  return (roundHalfAwayFromZero(value * 10) / 10).toFixed(1);
}

export function getUnitSymbol(quantity: Quantity, tempUnit: TempUnit): string {
  return isTemperature(quantity) ? `°${tempUnit}` : "%";
}

/** "68.0" */
export function formatNumber(
  value: number | null,
  quantity: Quantity,
  tempUnit: TempUnit,
): string {
  if (value === null) return MISSING_VALUE_TEXT;
  return formatOneDecimal(toDisplayValue(value, quantity, tempUnit));
}

/** "68.0 °F" */
export function formatValue(
  value: number | null,
  quantity: Quantity,
  tempUnit: TempUnit,
): string {
  if (value === null) return MISSING_VALUE_TEXT;
  return `${formatNumber(value, quantity, tempUnit)} ${getUnitSymbol(quantity, tempUnit)}`;
}

/** "60 %" or "26.7 °C": a limit inside a sentence or on a threshold line. */
export function formatLimit(
  limit: number,
  quantity: Quantity,
  tempUnit: TempUnit,
): string {
  return formatValue(limit, quantity, tempUnit).replace(".0 ", " ");
}

/** "3.6 °F" for a difference of 2 °C: scaled without the Fahrenheit offset. */
export function formatDifference(
  difference: number,
  quantity: Quantity,
  tempUnit: TempUnit,
): string {
  const scaledDifference =
    toDisplayValue(difference, quantity, tempUnit) -
    toDisplayValue(0, quantity, tempUnit);
  return `${formatOneDecimal(scaledDifference)} ${getUnitSymbol(quantity, tempUnit)}`;
}

// Hermes creates a native formatter for every toLocaleString call.
const INTEGER_FORMAT = new Intl.NumberFormat("en-US");

/** "1,000" */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** "1 logger", "1,000 new readings" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with " · ". */
export function joinMetadata(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(" · ");
}
