import type { FlooringType } from "@/types/location.types";

/** Trade guidance: heating or cooling runs for this long before the flooring is delivered. */
export const REQUIRED_DAYS_IN_RANGE = 5;

/** Bounds the query; a longer run is reported as "at least" this long. */
export const ROOM_LOOKBACK_DAYS = 60;

export const TREND_DAY_COUNT = 4;

/** In points of moisture content. About 2 % RH indoors, which is the accuracy of the sensors. */
export const MAX_STEADY_SPREAD_POINTS = 0.3;

/** Trade guidance for the difference between solid flooring and a wood subfloor. */
export const MAX_DIFFERENCE_POINTS: Record<FlooringType, number> = {
  strip: 4,
  plank: 2,
};

export const ACCLIMATION_CAVEAT =
  "Wood moisture is estimated from temperature and RH. Confirm with a moisture meter.";
