import { Mutex } from "async-mutex";
import { Platform } from "react-native";
import type { BleManager } from "react-native-ble-plx";

import type { ForegroundMonitor } from "@/services/platform/ForegroundMonitor";
import { requestAndroidPermissions } from "@/services/platform/radio/androidPermissions";
import {
  isTransientConnectError,
  mapBleError,
} from "@/services/platform/radio/bleErrors";
import { BlePlxConnection } from "@/services/platform/radio/BlePlxConnection";
import {
  assertRadioReady,
  subscribeToState,
  waitForKnownState,
} from "@/services/platform/radio/radioState";
import { SharedScan } from "@/services/platform/radio/SharedScan";
import { sleep } from "@/services/timers";
import type { Unsubscribe } from "@/types/common.types";
import type { Clock } from "@/types/ports.types";
import type {
  Advertisement,
  Radio,
  RadioConnection,
  RadioState,
} from "@/types/radio.types";
import { throwIfAborted } from "@/utils/errors";

const CONNECT_RETRY_DELAYS_MS = [500, 1500];

/** The Radio port on react-native-ble-plx. */
export class BlePlxRadio implements Radio {
  private manager: BleManager | null = null;
  private readonly sharedScan: SharedScan;
  private readonly connectMutexes = new Map<string, Mutex>();

  /** `createManager` is called on first use, because it raises the Bluetooth permission prompt on iOS. */
  constructor(
    private readonly createManager: () => BleManager,
    private readonly clock: Clock,
    private readonly foreground: ForegroundMonitor,
  ) {
    this.sharedScan = new SharedScan(
      () => this.getManager(),
      clock,
      foreground,
    );
  }

  onStateChange(listener: (state: RadioState) => void): Unsubscribe {
    return subscribeToState(this.getManager(), listener);
  }

  async requestPermission(): Promise<boolean> {
    if (Platform.OS === "android") {
      return this.foreground.runWithPrompt(requestAndroidPermissions);
    }
    return (await waitForKnownState(this.getManager())) !== "unauthorized";
  }

  scan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    return this.sharedScan.subscribe({ onAdvertisement, onError });
  }

  async connect(
    bluetoothId: string,
    signal: AbortSignal,
  ): Promise<RadioConnection> {
    throwIfAborted(signal);
    await assertRadioReady(this.getManager(), signal);
    // The library addresses an attempt only by bluetoothId, so two at once would cancel each other.
    const mutex = this.connectMutexes.get(bluetoothId) ?? new Mutex();
    this.connectMutexes.set(bluetoothId, mutex);
    try {
      return await mutex.runExclusive(() =>
        this.connectWithRetries(bluetoothId, signal),
      );
    } catch (error) {
      throwIfAborted(signal);
      throw mapBleError(error, "connect");
    }
  }

  private async connectWithRetries(
    bluetoothId: string,
    signal: AbortSignal,
  ): Promise<RadioConnection> {
    for (const delayMs of CONNECT_RETRY_DELAYS_MS) {
      try {
        return await this.connectOnce(bluetoothId, signal);
      } catch (error) {
        if (!isTransientConnectError(error)) throw error;
        await sleep(this.clock, delayMs, signal);
      }
    }
    return this.connectOnce(bluetoothId, signal);
  }

  private async connectOnce(
    bluetoothId: string,
    signal: AbortSignal,
  ): Promise<RadioConnection> {
    throwIfAborted(signal);
    const connection = new BlePlxConnection(
      this.getManager(),
      bluetoothId,
      this.clock,
      this.foreground,
    );
    try {
      await connection.open(signal);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  }

  private getManager(): BleManager {
    this.manager ??= this.createManager();
    return this.manager;
  }
}
