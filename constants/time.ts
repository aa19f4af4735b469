import type { TimeRange } from "@/types/common.types";

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 3_600;
export const DAY_SECONDS = 86_400;

/** The longest pause between the two taps of a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Bounds that stand for an open-ended range, outside every time a logger can report. */
export const MIN_TIME = -(2 ** 40);
export const MAX_TIME = 2 ** 40;
export const ALL_TIME: TimeRange = { from: MIN_TIME, to: MAX_TIME };
