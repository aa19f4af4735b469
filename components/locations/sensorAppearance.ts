import type { ColorName } from "@/constants/theme";
import type { EpochSeconds } from "@/types/common.types";
import type { Sensor } from "@/types/location.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Metric } from "@/types/reading.types";
import { appendBreachMark } from "@/utils/breachMark";
import {
  getSensorBreach,
  hasRecentReading,
} from "@/utils/locations/locationStatus";
import { formatValue } from "@/utils/valueFormat";

export function formatSensorValue(
  sensor: Sensor,
  metric: Metric,
  tempUnit: TempUnit,
): string {
  const valueText = formatValue(
    sensor.reading?.[metric] ?? null,
    metric,
    tempUnit,
  );
  return appendBreachMark(valueText, getSensorBreach(sensor, metric));
}

/** RH is the primary value while it is recent; temperature is always secondary. */
export function getSensorColor(
  sensor: Sensor,
  metric: Metric,
  now: EpochSeconds,
): ColorName {
  if (getSensorBreach(sensor, metric)) return "danger";
  return metric === "rh" && hasRecentReading(sensor, now) ? "ink" : "muted";
}
