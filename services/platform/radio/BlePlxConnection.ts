import type {
  BleManager,
  Characteristic,
  Subscription,
} from "react-native-ble-plx";

import type { ForegroundMonitor } from "@/services/platform/ForegroundMonitor";
import { decodeBase64, encodeBase64 } from "@/services/platform/radio/base64";
import {
  isTransientReadError,
  mapBleError,
} from "@/services/platform/radio/bleErrors";
import type { Unsubscribe } from "@/types/common.types";
import type { Clock } from "@/types/ports.types";
import type {
  CharacteristicAddress,
  RadioConnection,
  WriteMode,
} from "@/types/radio.types";
import { throwIfAborted } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

// iOS has no timeout of its own. Loggers that advertise slowly need about 20 s.
const CONNECT_TIMEOUT_MS = 25_000;
// Nothing signals that a subscription has ended, and a monitor started before then would reuse it.
const UNSUBSCRIBE_DELAY_MS = 300;

/** One connection attempt and, if it succeeds, the connection. An instance is opened once. */
export class BlePlxConnection implements RadioConnection {
  private status: "open" | "closed" | "dropped" = "open";
  private characteristics: Characteristic[] = [];
  private dropSubscriptions: Subscription[] = [];
  private unsubscribeDelay = Promise.resolve();
  private readonly dropListeners = new Set<() => void>();

  constructor(
    private readonly manager: BleManager,
    private readonly bluetoothId: string,
    private readonly clock: Clock,
    private readonly foreground: ForegroundMonitor,
  ) {}

  /** Connects and discovers the characteristics. Rejects with the library's own error. */
  async open(signal: AbortSignal): Promise<void> {
    const handleAbort = (): void => void this.cancelConnection();
    signal.addEventListener("abort", handleAbort);
    try {
      const device = await this.manager.connectToDevice(this.bluetoothId, {
        timeout: CONNECT_TIMEOUT_MS,
      });
      // Not earlier: the disconnect event also fires for failed attempts.
      this.subscribeToDrop();
      await device.discoverAllServicesAndCharacteristics();
      for (const { uuid } of await device.services()) {
        this.characteristics.push(
          ...(await device.characteristicsForService(uuid)),
        );
      }
      throwIfAborted(signal);
      this.assertOpen();
    } finally {
      signal.removeEventListener("abort", handleAbort);
    }
  }

  hasCharacteristic(address: CharacteristicAddress): boolean {
    return this.characteristics.some(
      ({ serviceUUID, uuid }) =>
        serviceUUID === address.serviceUuid &&
        uuid === address.characteristicUuid,
    );
  }

  async read({
    serviceUuid,
    characteristicUuid,
  }: CharacteristicAddress): Promise<Uint8Array> {
    const readOnce = (): Promise<Characteristic> =>
      this.manager.readCharacteristicForDevice(
        this.bluetoothId,
        serviceUuid,
        characteristicUuid,
      );
    const { value } = await this.runOperation("read", () =>
      readOnce().catch((error: unknown) => {
        if (!isTransientReadError(error)) throw error;
        return readOnce();
      }),
    );
    return decodeBase64(value ?? "");
  }

  async write(
    { serviceUuid, characteristicUuid }: CharacteristicAddress,
    value: Uint8Array,
    mode: WriteMode,
  ): Promise<void> {
    const writeArguments = [
      this.bluetoothId,
      serviceUuid,
      characteristicUuid,
      encodeBase64(value),
    ] as const;
    await this.runOperation("write", () =>
      mode === "withResponse"
        ? this.manager.writeCharacteristicWithResponseForDevice(
            ...writeArguments,
          )
        : this.manager.writeCharacteristicWithoutResponseForDevice(
            ...writeArguments,
          ),
    );
  }

  monitor(
    { serviceUuid, characteristicUuid }: CharacteristicAddress,
    onValue: (value: Uint8Array) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    // The library calls the listener after remove(), and can report one drop twice.
    let isActive = true;
    let subscription: Subscription | null = null;
    const handleError = (error: unknown): void => {
      if (!isActive || this.status === "closed") return;
      isActive = false;
      onError(mapBleError(error, "monitor"));
    };
    this.runOperation("monitor", async () => {
      if (!isActive) return;
      subscription = this.manager.monitorCharacteristicForDevice(
        this.bluetoothId,
        serviceUuid,
        characteristicUuid,
        (error, characteristic) => {
          if (error) handleError(error);
          else if (isActive) onValue(decodeBase64(characteristic?.value ?? ""));
        },
      );
    }).catch(handleError);

    return () => {
      if (isActive && subscription) this.removeMonitor(subscription);
      isActive = false;
    };
  }

  onDrop(listener: () => void): Unsubscribe {
    this.dropListeners.add(listener);
    return () => this.dropListeners.delete(listener);
  }

  async close(): Promise<void> {
    // After a drop, bluetoothId may already belong to a newer connection.
    if (this.status !== "open") return;
    this.setFinalStatus("closed");
    await this.cancelConnection();
  }

  private async runOperation<T>(
    operation: "read" | "write" | "monitor",
    work: () => Promise<T>,
  ): Promise<T> {
    await this.unsubscribeDelay;
    this.assertOpen();
    try {
      // The first access to a protected characteristic raises the system's pairing prompt.
      return await this.foreground.runWithPrompt(work);
    } catch (error) {
      throw mapBleError(error, operation);
    }
  }

  private removeMonitor(subscription: Subscription): void {
    subscription.remove();
    this.unsubscribeDelay = new Promise((resolve) => {
      this.clock.startTimer(UNSUBSCRIBE_DELAY_MS, resolve);
    });
  }

  private async cancelConnection(): Promise<void> {
    // A rejection means that there is no connection left to cancel.
    await Promise.allSettled([
      this.manager.cancelDeviceConnection(this.bluetoothId),
    ]);
  }

  private subscribeToDrop(): void {
    const handleDrop = (): void => {
      this.setFinalStatus("dropped");
      for (const listener of this.dropListeners) listener();
    };
    this.dropSubscriptions = [
      this.manager.onDeviceDisconnected(this.bluetoothId, handleDrop),
      // Core Bluetooth reports no disconnect when the radio is turned off.
      this.manager.onStateChange((state) => {
        if (state !== "PoweredOn") handleDrop();
      }),
    ];
  }

  private setFinalStatus(status: "closed" | "dropped"): void {
    this.status = status;
    for (const subscription of this.dropSubscriptions) subscription.remove();
  }

  private assertOpen(): void {
    if (this.status === "open") return;
    throw new LoggerError(
      "linkDropped",
      `Connection to bluetoothId ${this.bluetoothId} is ${this.status}`,
    );
  }
}
