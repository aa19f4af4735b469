/** Whole seconds since 1970-01-01T00:00:00Z. */
export type EpochSeconds = number;

/** The half-open interval [from, to). */
export interface TimeRange {
  from: EpochSeconds;
  to: EpochSeconds;
}

export type RangePreset = "24h" | "7d" | "30d" | "all";

/** A preset, which ends at the current time, or a fixed range. */
export type RangeSelection = RangePreset | TimeRange;

export type Unsubscribe = () => void;
