import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type {
  Channel,
  Limits,
  Metric,
  ReadingSource,
  SeriesSegment,
} from "@/types/reading.types";

export type Bound = keyof Limits;

export interface Threshold extends Limits {
  /** The channel that the logger reports, not a placement's channel label. */
  channel: Channel;
  metric: Metric;
  enabled: boolean;
}

/** The edited fields of one threshold. An omitted field keeps its stored value. */
export type ThresholdChange = Pick<Threshold, "channel" | "metric"> &
  Partial<Threshold>;

/** The source of the reading that ended a breach, or the user action that did. */
export type BreachEndReason = ReadingSource | "move" | "limitChange";

/** What live values showed of a breach. A later download can assign it to a newer breach. */
export interface LiveObservation {
  firstAt: EpochSeconds;
  firstValue: number;
  peakAt: EpochSeconds;
  peak: number;
  wasNotified: boolean;
}

/** The interval [occurredAt, endedAt) in which one metric of one series was beyond a limit. */
export interface Breach {
  /** Undefined until the breach is stored. */
  id?: number;
  bound: Bound;
  limit: number;
  occurredAt: EpochSeconds;
  /** The first value beyond the limit. */
  value: number;
  /** An upper bound, which a later download can lower. MAX_TIME while the breach is open. */
  endedAt: EpochSeconds;
  /** Null while the breach is open, or bounded only by the start of the next one. */
  endReason: BreachEndReason | null;
  /** Null until a downloaded reading shows the breach. */
  downloadedPeak: number | null;
  live: LiveObservation | null;
  /** From the start that the user saw to the acknowledgement. Null while the alert is new. */
  acknowledgedSpan: TimeRange | null;
}

/** A breach with the location, logger name and channel of the placement in which it began. */
export interface AlertEvent extends Pick<
  Breach,
  "bound" | "limit" | "occurredAt" | "value" | "endReason"
> {
  id: number;
  loggerId: string;
  loggerName: string;
  locationId: string | null;
  locationName: string | null;
  channel: Channel;
  metric: Metric;
  peak: number;
  /** Null while the breach is open. */
  endedAt: EpochSeconds | null;
  /** The time of the newest reading within the breach. */
  lastSeenAt: EpochSeconds;
  /** The logger's recording interval, which determines when lastSeenAt is stale. */
  intervalSeconds: number;
  acknowledged: boolean;
}

export interface AlertFilter {
  acknowledged: boolean;
  /** Omitted to include every location and unassigned loggers. */
  locationId?: string;
}

export interface AlertCounts {
  /** Includes the alerts of loggers that were at no location. */
  totalCount: number;
  /** Has no entry for a location without unacknowledged alerts. */
  countByLocationId: Partial<Record<string, number>>;
}

/** A breach that a live value has shown for the first time. */
export interface BreachNotice extends Pick<
  Breach,
  "bound" | "limit" | "value"
> {
  metric: Metric;
  segment: SeriesSegment;
}

export interface AlertRuleResult {
  /** The change in the number of breaches that history shows. A download adds it up over its batches. */
  breachCount: number;
  /** Always empty for a download. */
  notices: BreachNotice[];
}
