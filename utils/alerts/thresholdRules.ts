// The rules for thresholds, shared by the form and the code that saves them.
import { METRIC_NOUNS } from "@/constants/channels";
import { BOUNDS, LIMIT_RANGES } from "@/constants/thresholds";
import type { Bound, Threshold, ThresholdChange } from "@/types/alert.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Metric } from "@/types/reading.types";
import { formatChannelMetric } from "@/utils/alerts/alertText";
import { AppError } from "@/utils/errors";
import { getBreachedBound } from "@/utils/limits";
import { fromDisplayValue, roundToHundredths } from "@/utils/units";
import { formatLimit, formatNumber } from "@/utils/valueFormat";

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/** Converts typed text to °C or %. Returns null for blank text and NaN for text that is not a number. */
export function parseLimit(
  text: string,
  metric: Metric,
  tempUnit: TempUnit,
): number | null {
  // U+2212 is the minus sign, and U+2010 to U+2015 are the dashes that keyboards substitute for it.
  const normalizedText = text
    .trim()
    .replace(/^[-\u2010-\u2015\u2212]\s*/, "-")
    .replace(",", ".");
  if (normalizedText === "") return null;
  if (!DECIMAL_PATTERN.test(normalizedText)) return NaN;
  return roundToHundredths(
    fromDisplayValue(Number(normalizedText), metric, tempUnit),
  );
}

/** "60" or "26.7": a stored limit as a field shows it, rounded to one decimal. */
export function formatLimitInput(
  limit: number | null,
  metric: Metric,
  tempUnit: TempUnit,
): string {
  if (limit === null) return "";
  return String(Number(formatNumber(limit, metric, tempUnit)));
}

/** Returns a user-facing message, which names the field, for each invalid limit. */
export function validateLimits(
  { channel, metric, ...limits }: Omit<Threshold, "enabled">,
  tempUnit: TempUnit,
): Partial<Record<Bound, string>> {
  const name = formatChannelMetric(channel, metric);
  const range = LIMIT_RANGES[metric];
  const errors: Partial<Record<Bound, string>> = {};
  for (const bound of BOUNDS) {
    const limit = limits[bound];
    if (Number.isNaN(limit)) {
      errors[bound] = `${name} ${bound} must be a number.`;
    } else if (getBreachedBound(limit, range)) {
      errors[bound] =
        `${name} ${bound} must be from ${formatLimit(range.min, metric, tempUnit)} to ${formatLimit(range.max, metric, tempUnit)}.`;
    }
  }
  if (errors.min || errors.max) return errors;
  const { min, max } = limits;
  const isOrdered = min === null || max === null || min < max;
  return isOrdered
    ? {}
    : { min: `${name} min must be below ${METRIC_NOUNS[metric]} max.` };
}

/** Returns `threshold` with the edited fields replaced, or throws AppError when the result is invalid. */
export function applyThresholdChange(
  threshold: Threshold,
  change: ThresholdChange,
): Threshold {
  const result = { ...threshold, ...change };
  const errors = validateLimits(result, "C");
  const userMessage = errors.min ?? errors.max;
  if (!userMessage) return result;
  throw new AppError(
    `Invalid ${result.channel} ${result.metric} threshold: min ${result.min}, max ${result.max}`,
    userMessage,
  );
}
