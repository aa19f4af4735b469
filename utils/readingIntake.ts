import type {
  Measurement,
  NormalizedMeasurement,
  ReadingQuality,
} from "@/types/reading.types";
import { roundToHundredths } from "@/utils/units";

// A wet or very dry sensor reads within these bounds; a value beyond them is an error code.
const MIN_PLAUSIBLE_RH = -10;
const MAX_PLAUSIBLE_RH = 120;

function getQuality(rh: number): ReadingQuality {
  if (rh < MIN_PLAUSIBLE_RH || rh > MAX_PLAUSIBLE_RH) return "errorCode";
  return rh < 0 || rh > 100 ? "suspect" : "ok";
}

/** Rounds to the stored precision, clamps RH to 0–100 and flags it. Live and downloaded values both pass here. */
export function normalizeMeasurement(
  measurement: Measurement,
): NormalizedMeasurement {
  const tempC =
    measurement.tempC === null ? null : roundToHundredths(measurement.tempC);
  if (measurement.rh === null) return { tempC, rh: null, quality: "ok" };
  const rh = roundToHundredths(measurement.rh);
  return { tempC, rh: Math.min(100, Math.max(0, rh)), quality: getQuality(rh) };
}
