// The byte-level Bluetooth port. Implementations reject with LoggerError. UUIDs are 128-bit and lower case.
import type { Unsubscribe } from "@/types/common.types";

export type RadioState =
  "unknown" | "on" | "off" | "unauthorized" | "unsupported";

/** One advertising packet. A device's fields can arrive spread over several. */
export interface Advertisement {
  bluetoothId: string;
  rssi: number | null;
  localName: string | null;
  /** Includes the two company id bytes. */
  manufacturerData: Uint8Array | null;
  serviceData: Record<string, Uint8Array>;
}

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export type WriteMode = "withResponse" | "withoutResponse";

export interface RadioConnection {
  hasCharacteristic(address: CharacteristicAddress): boolean;
  read(address: CharacteristicAddress): Promise<Uint8Array>;
  write(
    address: CharacteristicAddress,
    value: Uint8Array,
    mode: WriteMode,
  ): Promise<void>;
  /** Nothing signals that the subscription is active, so a following write can overtake it. */
  monitor(
    address: CharacteristicAddress,
    onValue: (value: Uint8Array) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Fires at most once, and not after close(). */
  onDrop(listener: () => void): Unsubscribe;
  /** Idempotent. */
  close(): Promise<void>;
}

export interface Radio {
  /** Also reports the current state. */
  onStateChange(listener: (state: RadioState) => void): Unsubscribe;
  /** Resolves to whether Bluetooth access is granted. */
  requestPermission(): Promise<boolean>;
  /** Concurrent callers share one scan. An error ends the scan. */
  scan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Resolves after service discovery. */
  connect(bluetoothId: string, signal: AbortSignal): Promise<RadioConnection>;
}
