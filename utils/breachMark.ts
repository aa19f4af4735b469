import type { Limits } from "@/types/reading.types";

const BREACH_MARKS = { min: "↓", max: "↑" } as const;

/** "62.4 % ↑": shows a breach without relying on colour. */
export function appendBreachMark(
  valueText: string,
  breachedBound: keyof Limits | null,
): string {
  if (!breachedBound) return valueText;
  return `${valueText} ${BREACH_MARKS[breachedBound]}`;
}
