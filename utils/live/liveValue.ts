import type { LiveValue, Trend } from "@/types/link.types";
import type {
  Measurement,
  Metric,
  TimedMeasurement,
} from "@/types/reading.types";
import { roundToHundredths } from "@/utils/units";

export const TREND_VALUE_COUNT = 5;

/** A smaller change, in °C or % RH, is sensor noise. */
const MIN_TREND_CHANGES: Record<Metric, number> = { tempC: 0.2, rh: 0.4 };

/** Sets both metrics of an error code to null, since neither is a measured value. */
function maskErrorCode(measurement: TimedMeasurement): TimedMeasurement {
  return measurement.quality === "errorCode"
    ? { ...measurement, tempC: null, rh: null }
    : measurement;
}

/** The rise of the least-squares line from the first index to the last. */
function getFittedChange(values: number[]): number {
  const lastIndex = values.length - 1;
  let covariance = 0;
  let variance = 0;
  for (const [index, value] of values.entries()) {
    const offset = index - lastIndex / 2;
    covariance += offset * value;
    variance += offset * offset;
  }
  return (covariance / variance) * lastIndex;
}

function getTrend(measurements: Measurement[], metric: Metric): Trend | null {
  const values = measurements
    .map((measurement) => measurement[metric])
    .filter((value) => value !== null);
  if (values.length < 2) return null;
  const change = roundToHundredths(getFittedChange(values));
  if (Math.abs(change) < MIN_TREND_CHANGES[metric]) return "steady";
  return change > 0 ? "rising" : "falling";
}

/** `recentMeasurements` holds 1 to TREND_VALUE_COUNT measurements, oldest first. */
export function createLiveValue(
  recentMeasurements: readonly TimedMeasurement[],
): LiveValue {
  const measurements = recentMeasurements.map(maskErrorCode);
  return {
    ...measurements[measurements.length - 1],
    trends: {
      tempC: getTrend(measurements, "tempC"),
      rh: getTrend(measurements, "rh"),
    },
  };
}
