import type { TempUnit } from "@/types/preferences.types";
import type { Quantity } from "@/types/reading.types";

/** Rounds halves away from zero. The epsilon absorbs binary error, as in 20.15 * 10 = 201.49999999999997. */
export function roundHalfAwayFromZero(value: number): number {
  const magnitude = Math.round(Math.abs(value) + 1e-7);
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

/** Converts °C or % to the integer that is stored and compared. */
export function toHundredths(value: number): number {
  return roundHalfAwayFromZero(value * 100);
}

export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

export function roundToHundredths(value: number): number {
  return fromHundredths(toHundredths(value));
}

export function isTemperature(quantity: Quantity): boolean {
  return quantity === "tempC" || quantity === "dewPointC";
}

export function toDisplayValue(
  value: number,
  quantity: Quantity,
  tempUnit: TempUnit,
): number {
  return isTemperature(quantity) && tempUnit === "F"
    ? (value * 9) / 5 + 32
    : value;
}

export function fromDisplayValue(
  value: number,
  quantity: Quantity,
  tempUnit: TempUnit,
): number {
  return isTemperature(quantity) && tempUnit === "F"
    ? ((value - 32) * 5) / 9
    : value;
}
