import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { Logger } from "@/types/logger.types";
import type {
  Channel,
  SeriesLimits,
  SeriesSegment,
  TimedMeasurement,
} from "@/types/reading.types";

export type FlooringType = "strip" | "plank";
export type SubfloorMaterial = "wood" | "concrete";

export interface Location {
  id: string;
  name: string;
  notes: string | null;
  flooringType: FlooringType | null;
  subfloorMaterial: SubfloorMaterial | null;
  createdAt: EpochSeconds;
  updatedAt: EpochSeconds;
}

/** The fields of a location that the user edits. */
export type LocationFields = Omit<Location, "id" | "createdAt" | "updatedAt">;

/** The logger's settings when a placement was closed. */
export interface PlacementSnapshot {
  nickname: string | null;
  /** Keyed by the channel that the logger reports. */
  limits: Partial<Record<Channel, SeriesLimits>>;
}

/**
 * A logger's stay at a location. `from` is MIN_TIME when it starts at the
 * oldest record, and `to` is MAX_TIME while the placement is open.
 */
export interface Placement extends TimeRange {
  id: number;
  loggerId: string;
  locationId: string;
  /** Where a single-sensor logger is installed; applied when reading. */
  channelLabel: Channel | null;
  /** Null while the placement is open. */
  snapshot: PlacementSnapshot | null;
}

export interface NamedPlacement extends Placement {
  locationName: string;
}

export interface LoggerMove {
  loggerId: string;
  /** Null takes the logger off its location. */
  locationId: string | null;
  channelLabel: Channel | null;
  /** Defaults to the oldest record for a logger that was never placed, else to the current time. */
  time?: EpochSeconds;
}

/** One series of a logger that is at a location now, with its newest reading there. */
export interface Sensor {
  segment: SeriesSegment;
  reading: TimedMeasurement | null;
}

export interface LocationSummary {
  location: Location;
  /** The loggers that are there now. */
  loggers: Logger[];
  sensors: Sensor[];
  unacknowledgedCount: number;
}
