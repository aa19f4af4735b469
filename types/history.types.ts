// Results of the queries over stored readings. Values are in °C or %.
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type {
  Limits,
  NewReading,
  Quantity,
  Reading,
  ReadingSource,
  SeriesSegment,
} from "@/types/reading.types";

/** A reading of a series that the caller already knows. */
export interface StoredReading extends NewReading {
  source: ReadingSource;
}

/** A reading with the segment that supplies its logger name and limits. */
export interface SegmentReading extends Reading {
  segment: SeriesSegment;
}

/** A reading's position in the order of its series. */
export interface ReadingKey {
  recordedAt: EpochSeconds;
  seq: number;
}

export interface ReadingPageKey extends ReadingKey {
  seriesId: number;
}

export interface ReadingPage {
  readings: SegmentReading[];
  /** Null on the last page. */
  nextKey: ReadingPageKey | null;
}

/** One quantity of one stored reading. */
export interface TimedValue {
  time: EpochSeconds;
  value: number;
}

/** Points in time order with no gap between them. A single point is drawn as a dot. */
export type PlotLine = TimedValue[];

export interface SegmentPlot {
  segment: SeriesSegment;
  /** Has an entry for each requested quantity. */
  lines: Partial<Record<Quantity, PlotLine[]>>;
}

export interface QuantityStatistics {
  /** An extreme that occurs several times has its earliest time. */
  min: TimedValue;
  max: TimedValue;
  /** Weighted by each reading's recording interval, and not rounded. */
  mean: number;
  /** The sum of those intervals. */
  measuredSeconds: number;
}

export interface ReadingCounts {
  /** Every stored reading, error codes included. */
  readingCount: number;
  /** Clamped readings that still count; excludes error codes. */
  suspectCount: number;
  errorCodeCount: number;
  timeEstimatedCount: number;
}

export interface ReadingSummary extends ReadingCounts {
  /** The distinct recording intervals in seconds, ascending. */
  intervalsSeconds: number[];
  /** Has an entry for each requested quantity that has at least one value. */
  statistics: Partial<Record<Quantity, QuantityStatistics>>;
}

export type CalendarUnit = "day" | "month";

export interface PeriodSummary extends ReadingSummary {
  /** A local day or month, clipped to the requested range. */
  period: TimeRange;
}

export interface Coverage {
  /** The length of the requested range that lies within the segments. */
  totalSeconds: number;
  /** totalSeconds less the gaps. */
  coveredSeconds: number;
  /** Spans without a usable reading, including those before the first and after the last. */
  gaps: TimeRange[];
}

/**
 * Consecutive readings beyond one limit, from the first of them to the end of the
 * last one's interval. A gap ends it, because nothing is known about that time.
 */
export interface Excursion extends TimeRange {
  bound: keyof Limits;
  limit: number;
  /** The sum of its readings' intervals, so excursions add up to the time beyond the limit. */
  durationSeconds: number;
  peak: TimedValue;
}

/** The excursions beyond one bound. */
export interface ExcursionSummary {
  excursionCount: number;
  first: Excursion;
  last: Excursion;
  /** Longest first; the earlier one wins a tie. */
  longest: Excursion[];
  peak: TimedValue;
}

/** Times are sums of recording intervals. A value equal to a limit is within it. */
export interface LimitSummary {
  belowSeconds: number;
  withinSeconds: number;
  aboveSeconds: number;
  /** Has an entry for each bound that was breached. */
  excursions: Partial<Record<keyof Limits, ExcursionSummary>>;
}
