import type { Measurement, Quantity } from "@/types/reading.types";
import { roundToHundredths } from "@/utils/units";

const MAGNUS_B = 17.62;
const MAGNUS_C = 243.12;

// The sensors' operating range. Both formulas have poles outside it.
const MIN_TEMP_C = -40;
const MAX_TEMP_C = 85;

/**
 * The moisture content in % at which wood settles in air at `tempC` and `rh` %.
 * Hailwood-Horrobin equation: USDA Wood Handbook, equation 4-5.
 */
export function equilibriumMoisture(tempC: number, rh: number): number {
  const tempSquared = tempC * tempC;
  const w = 349 + 1.29 * tempC + 0.0135 * tempSquared;
  const k = 0.805 + 0.000736 * tempC - 0.00000273 * tempSquared;
  const k1 = 6.27 - 0.00938 * tempC - 0.000303 * tempSquared;
  const k2 = 1.91 + 0.0407 * tempC - 0.000293 * tempSquared;
  const kh = (k * rh) / 100;
  const dissolvedWater = kh / (1 - kh);
  const hydrateWater =
    (k1 * kh + 2 * k1 * k2 * kh * kh) / (1 + k1 * kh + k1 * k2 * kh * kh);
  return (1800 / w) * (dissolvedWater + hydrateWater);
}

/** The dew point in °C by the Magnus formula over water. NaN at 0 % RH, where it is undefined. */
export function dewPoint(tempC: number, rh: number): number {
  const gamma = Math.log(rh / 100) + (MAGNUS_B * tempC) / (MAGNUS_C + tempC);
  return (MAGNUS_C * gamma) / (MAGNUS_B - gamma);
}

/**
 * Returns a measured value, or a derived one rounded to hundredths.
 * Null when an input is missing or outside the formula's domain.
 */
export function getQuantityValue(
  { tempC, rh }: Measurement,
  quantity: Quantity,
): number | null {
  if (quantity === "tempC") return tempC;
  if (quantity === "rh") return rh;
  if (tempC === null || rh === null) return null;
  if (tempC < MIN_TEMP_C || tempC > MAX_TEMP_C) return null;
  if (quantity === "woodMoisture")
    return roundToHundredths(equilibriumMoisture(tempC, rh));
  return rh > 0 ? roundToHundredths(dewPoint(tempC, rh)) : null;
}
