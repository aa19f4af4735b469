import type { Quantity } from "@/types/reading.types";

export const QUANTITIES = [
  "tempC",
  "rh",
  "woodMoisture",
  "dewPointC",
] as const satisfies Quantity[];

export const QUANTITIES_IN_DISPLAY_ORDER = [
  "rh",
  "tempC",
  "woodMoisture",
  "dewPointC",
] as const satisfies Quantity[];

export const TEMP_UNIT_OPTIONS = [
  { value: "C", label: "Celsius (°C)" },
  { value: "F", label: "Fahrenheit (°F)" },
] as const;
