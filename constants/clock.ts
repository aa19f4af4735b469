/** Downloaded times are not corrected for a clock offset up to this size. */
export const CLOCK_TOLERANCE_SECONDS = 120;

/** An offset that grew faster than this is a jump, not drift. */
export const MAX_DRIFT_RATIO = 0.002;
