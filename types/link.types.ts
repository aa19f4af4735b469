import type { ConnectionState } from "@/types/logger.types";
import type { Metric, TimedMeasurement } from "@/types/reading.types";

/**
 * `operation`: a download or a write. `single`: the one logger on screen.
 * `combined`: one of several on screen. `linger`: recently released.
 */
export type LinkPriority = "operation" | "single" | "combined" | "linger";

/** A screen's or an operation's demand for a link to one logger. */
export interface LinkHold {
  loggerId: string;
  priority: LinkPriority;
}

export interface LinkStatus {
  state: ConnectionState;
  /** Why the last attempt failed or the link ended; null once connected or released. */
  failure: unknown;
}

export type Trend = "rising" | "falling" | "steady";

/** An error code has null for both metrics, so that no screen can show it as a value. */
export interface LiveValue extends TimedMeasurement {
  /** Null until a link has delivered two values of that metric. */
  trends: Record<Metric, Trend | null>;
}
