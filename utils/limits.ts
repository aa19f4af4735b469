import type { Limits } from "@/types/reading.types";

/** Returns the bound that `value` strictly exceeds, or null when it is inside the band. */
export function getBreachedBound(
  value: number | null,
  limits: Limits | undefined,
): keyof Limits | null {
  if (value === null || !limits) return null;
  if (limits.min !== null && value < limits.min) return "min";
  if (limits.max !== null && value > limits.max) return "max";
  return null;
}
