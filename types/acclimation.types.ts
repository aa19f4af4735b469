import type { SegmentReading } from "@/types/history.types";
import type { Limits, Metric } from "@/types/reading.types";

/** The unbroken time in range that ends at a room sensor's latest reading. */
export interface InRangeRun {
  durationSeconds: number;
  /** What precedes the run: a reading out of range, time without readings, or the end of the examined period. */
  precededBy: "excursion" | "gap" | "lookbackLimit";
}

export interface RoomSensor {
  latestReading: SegmentReading;
  limits: Record<Metric, Limits>;
  inRangeRun: InRangeRun;
}

export interface FloorSensor {
  latestReading: SegmentReading;
  /** Mean wood moisture of consecutive 24 h periods up to latestReading, oldest first. Null for one with too few readings. */
  dailyMeans: (number | null)[];
}

/** The sensors that were at a location at one time and had a reading by then. */
export interface AcclimationSensors {
  room: RoomSensor[];
  floor: FloorSensor[];
  subfloor: { latestReading: SegmentReading }[];
}

export type AcclimationStatus = "met" | "notMet" | "stale" | "incomplete";

export interface AcclimationCheck {
  status: AcclimationStatus | "notApplicable";
  /** Whole sentences that suit both the screen and a report. */
  text: string;
}

export interface Acclimation {
  status: AcclimationStatus;
  room: AcclimationCheck;
  floorTrend: AcclimationCheck;
  floorDifference: AcclimationCheck;
}
