// The logger-level Bluetooth port. Implementations reject with LoggerError.
import type {
  EpochSeconds,
  TimeRange,
  Unsubscribe,
} from "@/types/common.types";
import type { LoggerCapabilities, LoggerModel } from "@/types/logger.types";
import type { Radio } from "@/types/radio.types";
import type { Channel, Measurement } from "@/types/reading.types";

export interface ChannelMeasurement extends Measurement {
  channel: Channel;
}

export interface LiveSample extends ChannelMeasurement {
  at: EpochSeconds;
}

export interface LoggerAddress {
  model: LoggerModel;
  serial: string;
  /** Set by a scan when the final serial, `LoggerLink.serial`, is known only after connecting. */
  isSerialProvisional?: boolean;
  /** When null or stale, the transport scans for the serial. */
  bluetoothId: string | null;
}

export interface DiscoveredLogger extends LoggerAddress {
  bluetoothId: string;
  rssi: number | null;
  /** Empty when the advertisement carries no values. */
  measurements: ChannelMeasurement[];
  /** User-facing advice, such as how to turn off encrypted advertisements. */
  notice: string | null;
}

export interface ClockReading {
  phoneTime: EpochSeconds;
  loggerTime: EpochSeconds;
  /** Opaque, driver-owned position of the newest record at that moment. */
  logPosition: string;
}

/** The clock readings that surround a record with no known clock jump in between. */
export interface ClockAnchors {
  /** The last such reading taken before the record was logged. */
  before: ClockReading | null;
  /** The first such reading taken after the record was logged. */
  after: ClockReading | null;
  /** The clock jumped, and the protocol does not reveal on which side of the record. */
  hasUnlocatedJump: boolean;
  /** The oscillator's tolerance, which limits how far from a single anchor a time is exact. */
  maxDriftPpm: number;
}

export interface ConnectOptions {
  signal: AbortSignal;
  /** Awaited once the serial is verified, before the clock is read. */
  onIdentified(link: LoggerLink): Promise<void>;
  /** Awaited before the clock is set, and again after it. Not called for a logger without a clock. */
  onClockRead(reading: ClockReading): Promise<void>;
}

export interface HistoryRecord {
  /** Assigned by the transport: consecutive from the cursor's lastSeq + 1. */
  seq: number;
  /** Logger time before correction, or phone time for a logger without a clock. */
  time: EpochSeconds;
  /** Absent for a logger without a clock. */
  clockAnchors?: ClockAnchors;
  /** For a logger without a clock: `time` may be more than CLOCK_TOLERANCE_SECONDS off. */
  isTimeEstimated?: boolean;
  /** The record's own interval, else the records' regular spacing, at most 24 h. */
  intervalSeconds: number;
  measurements: ChannelMeasurement[];
}

export interface HistoryCursor {
  lastSeq: number;
  bookmark: string | null;
  /** Oldest first: the last reading before the previous complete download, and all since. */
  clockReadings: ClockReading[];
}

/** Records that the logger discarded before they were downloaded. */
export type HistoryLoss =
  { kind: "count"; recordCount: number } | { kind: "span"; span: TimeRange };

export interface HistoryBatch {
  /** New records only, oldest first. May be empty when only the bookmark changes. */
  records: HistoryRecord[];
  /** The resume position after these records. */
  bookmark: string;
  /** What was lost between the previous saved record and this batch. A count needs at least one record. */
  loss: HistoryLoss | null;
}

export interface HistoryProgress {
  receivedCount: number;
  /** Null when unknown; may be an estimate. */
  expectedCount: number | null;
}

export interface FetchOptions {
  signal: AbortSignal;
  onProgress(progress: HistoryProgress): void;
}

export interface LoggerLink {
  serial: string;
  bluetoothId: string;
  readCapabilities(): Promise<LoggerCapabilities>;
  writeInterval(minutes: number): Promise<void>;
  subscribeLive(onSample: (sample: LiveSample) => void): Unsubscribe;
  /** Awaits onBatch before delivering the next batch, and rejects if onBatch rejects. */
  fetchAfter(
    cursor: HistoryCursor,
    onBatch: (batch: HistoryBatch) => Promise<void>,
    options: FetchOptions,
  ): Promise<void>;
  /** Also fires for a drop that preceded the call. Never fires for close(). */
  onDrop(listener: () => void): Unsubscribe;
  /** Rejects a running fetchAfter with linkDropped. */
  close(): Promise<void>;
}

export interface LoggerTransport extends Pick<
  Radio,
  "onStateChange" | "requestPermission"
> {
  scan(
    onFound: (logger: DiscoveredLogger) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Reads the logger's clock, then sets it from the phone. */
  connect(address: LoggerAddress, options: ConnectOptions): Promise<LoggerLink>;
}
