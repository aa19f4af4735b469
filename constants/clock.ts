/** Downloaded times are not corrected for a clock offset up to this size. */
export const CLOCK_TOLERANCE_SECONDS = 120;
