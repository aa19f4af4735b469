import type { EpochSeconds } from "@/types/common.types";

export type LoggerModel =
  "floor" | "ambientV1" | "ambientV2" | "ruuviTag" | "sensirion" | "pvvx";

export type ConnectionState =
  "disconnected" | "connecting" | "connected" | "downloading";

/** What a logger reports about itself. Null marks a value that its protocol does not expose. */
export interface LoggerCapabilities {
  firmware: string | null;
  batteryPct: number | null;
  /** The interval in force, which need not be a supported choice. Null when logging is off. */
  intervalMinutes: number | null;
  /** Empty when the interval is fixed. */
  supportedIntervalMinutes: number[];
  intervalChangeErasesLog: boolean;
  recordCount: number | null;
  recordCapacity: number | null;
}

/** The number of records that were awaiting download at a given time. */
export interface RecordBacklog {
  time: EpochSeconds;
  recordCount: number;
}

export interface Logger extends LoggerCapabilities {
  id: string;
  serial: string;
  model: LoggerModel;
  nickname: string | null;
  /** A reconnect hint; the serial is the identity. */
  bluetoothId: string | null;
  capabilitiesReadAt: EpochSeconds;
  lastDownloadAt: EpochSeconds | null;
  /** The memory estimate's starting point when the interval changed after the last download. */
  backlogAtIntervalChange: RecordBacklog | null;
  lastSeq: number;
  /** Opaque resume position, owned by the logger's driver. */
  bookmark: string | null;
  /** Only a first placement starts at the oldest record, also after its location is deleted or the logger is forgotten. */
  wasEverPlaced: boolean;
  addedAt: EpochSeconds;
}
