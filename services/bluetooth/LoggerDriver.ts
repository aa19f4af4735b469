// What a logger family implements. The transport does the rest: merging advertisements,
// finding and verifying the serial, ordering the clock calls and numbering records.
import type { EpochSeconds, Unsubscribe } from "@/types/common.types";
import type { LoggerModel } from "@/types/logger.types";
import type { Clock } from "@/types/ports.types";
import type { Advertisement, RadioConnection } from "@/types/radio.types";
import type {
  ChannelMeasurement,
  ClockReading,
  DiscoveredLogger,
  FetchOptions,
  HistoryBatch,
  HistoryCursor,
  HistoryRecord,
  LoggerLink,
} from "@/types/transport.types";

/** The most records in one batch, which is one database transaction. */
export const MAX_BATCH_RECORD_COUNT = 1_000;

export type AdvertisedLogger = Omit<DiscoveredLogger, "bluetoothId" | "rssi">;

export type DriverRecord = Omit<HistoryRecord, "seq">;

export interface DriverBatch extends Omit<HistoryBatch, "records"> {
  records: DriverRecord[];
}

export interface HistoryRequest
  extends Omit<HistoryCursor, "lastSeq">, FetchOptions {
  /** Await it before the next call. After `signal` has aborted it still saves the batch, then rejects. */
  onBatch(batch: DriverBatch): Promise<void>;
}

export interface DriverContext {
  connection: RadioConnection;
  clock: Clock;
  /** Scans for the connected device's packets, for values that it only advertises. */
  subscribeAdvertisements(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Fires once, when the link drops or the app closes it. */
  onLinkEnd(listener: () => void): Unsubscribe;
  /** Closes the link and reports it as dropped, for a failure that no call awaits. */
  dropLink(): void;
  /** The model and the serial, provisional or final, that the caller asked for. */
  model: LoggerModel;
  requestedSerial: string;
}

export interface LoggerClock {
  readTime(signal: AbortSignal): Promise<ClockReading>;
  writeTime(time: EpochSeconds, signal: AbortSignal): Promise<void>;
}

/** Lives as long as its connection; closing the connection ends its subscriptions. */
export interface DriverSession extends Pick<
  LoggerLink,
  "serial" | "readCapabilities" | "writeInterval"
> {
  /** Null for a logger without a clock. */
  loggerClock: LoggerClock | null;
  subscribeLive(
    onMeasurement: (measurement: ChannelMeasurement) => void,
  ): Unsubscribe;
  fetchHistory(request: HistoryRequest): Promise<void>;
}

export interface LoggerDriver {
  models: readonly LoggerModel[];
  /**
   * Pure; null for another family's device. `advertisement` holds the latest value of each
   * field. When `measurements` is empty, a scan keeps the previous ones.
   */
  decodeAdvertisement(advertisement: Advertisement): AdvertisedLogger | null;
  /** For a family with provisional serials: whether to connect to this device in search of `serial`. */
  isSerialCandidate?(provisionalSerial: string, serial: string): boolean;
  /** `signal` covers only the opening. */
  openSession(
    context: DriverContext,
    signal: AbortSignal,
  ): Promise<DriverSession>;
}
