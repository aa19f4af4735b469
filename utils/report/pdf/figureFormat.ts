import type { TimeRange } from "@/types/common.types";
import type { Coverage, Excursion } from "@/types/history.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Limits, Metric } from "@/types/reading.types";
import { formatDateTime } from "@/utils/timeFormat";
import { formatLimit, MISSING_VALUE_TEXT } from "@/utils/valueFormat";

export const BOUND_DIRECTIONS: Record<keyof Limits, string> = {
  min: "below",
  max: "above",
};

/** A whole percentage that reads 0 % or 100 % only when that is exact. */
export function formatShare(part: number, total: number): string {
  const percent = Math.round((100 * part) / total);
  if (percent === 0 && part > 0) return "under 1 %";
  if (percent === 100 && part < total) return "over 99 %";
  return `${percent} %`;
}

export function formatCoverage({
  coveredSeconds,
  totalSeconds,
}: Coverage): string {
  return totalSeconds > 0
    ? formatShare(coveredSeconds, totalSeconds)
    : MISSING_VALUE_TEXT;
}

/** "3 Feb 2026, 16:45 to 4 Feb 2026, 09:00" */
export function formatTimeSpan({ from, to }: TimeRange): string {
  return `${formatDateTime(from)} to ${formatDateTime(to)}`;
}

/** "30 % to 50 %", "at least 30 %" or "at most 50 %". */
export function formatLimits(
  { min, max }: Limits,
  metric: Metric,
  tempUnit: TempUnit,
): string {
  const [minText, maxText] = [min, max].map(
    (limit) => limit !== null && formatLimit(limit, metric, tempUnit),
  );
  if (minText && maxText) return `${minText} to ${maxText}`;
  return minText ? `at least ${minText}` : `at most ${maxText}`;
}

/** "above 60 %" */
export function formatBreachedLimit(
  { bound, limit }: Excursion,
  metric: Metric,
  tempUnit: TempUnit,
): string {
  return `${BOUND_DIRECTIONS[bound]} ${formatLimit(limit, metric, tempUnit)}`;
}
