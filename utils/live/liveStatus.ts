import { METRICS } from "@/constants/channels";
import type { TempUnit } from "@/types/preferences.types";
import type { Measurement, SeriesLimits } from "@/types/reading.types";
import { getBreachedBound } from "@/utils/limits";
import { formatLimit } from "@/utils/valueFormat";

const BOUND_PREFIXES = { min: "Below", max: "Above" } as const;

/** One label, such as "Above 60 %", for each metric that is outside its limits. */
export function listBreachLabels(
  measurement: Measurement,
  limits: SeriesLimits,
  tempUnit: TempUnit,
): string[] {
  return METRICS.flatMap((metric) => {
    const bound = getBreachedBound(measurement[metric], limits[metric]);
    const limit = bound && limits[metric]?.[bound];
    if (!bound || typeof limit !== "number") return [];
    return `${BOUND_PREFIXES[bound]} ${formatLimit(limit, metric, tempUnit)}`;
  });
}

/** False without limits, or when a limited metric has no value: neither earns an all-clear. */
export function isWithinLimits(
  measurement: Measurement,
  limits: SeriesLimits,
): boolean {
  const limitedMetrics = METRICS.filter((metric) => limits[metric]);
  return (
    limitedMetrics.length > 0 &&
    limitedMetrics.every(
      (metric) =>
        measurement[metric] !== null &&
        !getBreachedBound(measurement[metric], limits[metric]),
    )
  );
}
