import type { EpochSeconds, TimeRange } from "@/types/common.types";

export type Channel = "ambient" | "floor" | "subfloor";

/** A measured quantity: °C or % RH. */
export type Metric = "tempC" | "rh";

/** A measured quantity or one derived from it: wood moisture content in % or dew point in °C. */
export type Quantity = Metric | "woodMoisture" | "dewPointC";

export type ReadingSource = "live" | "download";

/** Sensor output as decoded: unclamped, and null where the protocol reports no value. */
export type Measurement = Record<Metric, number | null>;

/**
 * `suspect`: RH was clamped to 0–100 and still counts.
 * `errorCode`: the reading appears only in List and CSV.
 */
export type ReadingQuality = "ok" | "suspect" | "errorCode";

/** A measurement after intake: clamped, flagged and rounded to hundredths. */
export interface NormalizedMeasurement extends Measurement {
  quality: ReadingQuality;
}

export interface TimedMeasurement extends NormalizedMeasurement {
  recordedAt: EpochSeconds;
}

/** A reading as it is inserted into one series. */
export interface NewReading extends TimedMeasurement {
  seq: number;
  /** The recording interval in force, which is the reading's weight in a mean. */
  intervalSeconds: number;
  isTimeEstimated: boolean;
}

export interface Reading extends NewReading {
  id: string;
  loggerId: string;
  channel: Channel;
  source: ReadingSource;
}

/** The safe band of one metric; null leaves that side unbounded. */
export interface Limits {
  min: number | null;
  max: number | null;
}

/** The enabled thresholds of one series. */
export type SeriesLimits = Partial<Record<Metric, Limits>>;

/** Selects a location's history, through its placements, or a logger's entire history. */
export type ReadingScope =
  | { kind: "location"; locationId: string }
  | { kind: "logger"; loggerId: string };

/**
 * One series during one placement, or between two placements, with the name,
 * channel and limits that applied. Every history query takes segments.
 */
export interface SeriesSegment {
  seriesId: number;
  loggerId: string;
  loggerName: string;
  /** The placement's channel label if it has one, else the channel the logger reports. */
  channel: Channel;
  locationId: string | null;
  span: TimeRange;
  limits: SeriesLimits;
}
