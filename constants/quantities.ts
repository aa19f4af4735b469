import type { Quantity } from "@/types/reading.types";

export const QUANTITIES = [
  "tempC",
  "rh",
  "woodMoisture",
  "dewPointC",
] as const satisfies Quantity[];
