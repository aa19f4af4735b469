import type { EpochSeconds } from "@/types/common.types";
import type { DiscoveredLogger } from "@/types/transport.types";

export interface ScanResult extends DiscoveredLogger {
  lastSeenAt: EpochSeconds;
}

export type ScanState =
  /** `results` are in order of discovery, so that no row moves under a finger. */
  | { status: "scanning"; results: ScanResult[] }
  | { status: "timedOut" }
  | { status: "failed"; error: unknown };
