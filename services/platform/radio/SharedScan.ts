import { Mutex } from "async-mutex";
import {
  type BleManager,
  type Device,
  fullUUID,
  ScanMode,
} from "react-native-ble-plx";

import type { ForegroundMonitor } from "@/services/platform/ForegroundMonitor";
import { decodeBase64 } from "@/services/platform/radio/base64";
import { mapBleError } from "@/services/platform/radio/bleErrors";
import { assertRadioReady } from "@/services/platform/radio/radioState";
import type { Unsubscribe } from "@/types/common.types";
import type { Clock } from "@/types/ports.types";
import type { Advertisement } from "@/types/radio.types";

// Android refuses a sixth scan start within 30 s. Scans of this length cannot reach that limit.
const MIN_SCAN_DURATION_MS = 6500;
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

interface ScanSubscriber {
  onAdvertisement(advertisement: Advertisement): void;
  onError(error: Error): void;
}

function parseAdvertisement(device: Device): Advertisement {
  const serviceDataEntries = Object.entries(device.serviceData ?? {}).map(
    ([uuid, value]) => [fullUUID(uuid), decodeBase64(value)] as const,
  );
  return {
    bluetoothId: device.id,
    rssi: device.rssi,
    // device.name can come from the phone's cache.
    localName: device.localName,
    manufacturerData: device.manufacturerData
      ? decodeBase64(device.manufacturerData)
      : null,
    serviceData: Object.fromEntries(serviceDataEntries),
  };
}

/** Runs the library's single scan while there is a subscriber. */
export class SharedScan {
  private readonly subscribers = new Set<ScanSubscriber>();
  private readonly mutex = new Mutex();
  private startTimeMs: number | null = null;
  private cancelStopTimer: Unsubscribe | null = null;

  constructor(
    private readonly getManager: () => BleManager,
    private readonly clock: Clock,
    private readonly foreground: ForegroundMonitor,
  ) {
    foreground.onChange(() => this.updateScan());
  }

  subscribe(subscriber: ScanSubscriber): Unsubscribe {
    this.subscribers.add(subscriber);
    this.updateScan();
    return () => {
      this.subscribers.delete(subscriber);
      this.updateScan();
    };
  }

  private updateScan(): void {
    this.mutex
      .runExclusive(() => {
        this.cancelStopTimer?.();
        return this.subscribers.size > 0 ? this.startScan() : this.stopScan();
      })
      .catch((error: unknown) => this.handleError(error));
  }

  private async startScan(): Promise<void> {
    if (this.startTimeMs !== null) return;
    const manager = this.getManager();
    await assertRadioReady(manager);
    // A scan that ended with an error keeps its listener until it is stopped.
    await manager.stopDeviceScan();
    this.startTimeMs = this.clock.getTimeMs();
    // No service filter: some loggers advertise no service UUID.
    await manager.startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
      if (device) this.publishAdvertisement(parseAdvertisement(device));
      else this.handleError(error);
    });
  }

  private async stopScan(): Promise<void> {
    if (this.startTimeMs === null) return;
    const remainingMs =
      this.startTimeMs + MIN_SCAN_DURATION_MS - this.clock.getTimeMs();
    // Timers do not fire in the background, so the scan stops at once there.
    if (remainingMs > 0 && this.foreground.isForeground) {
      this.cancelStopTimer = this.clock.startTimer(remainingMs, () =>
        this.updateScan(),
      );
      return;
    }
    this.startTimeMs = null;
    await this.getManager().stopDeviceScan();
  }

  private publishAdvertisement(advertisement: Advertisement): void {
    for (const subscriber of this.subscribers)
      subscriber.onAdvertisement(advertisement);
  }

  private handleError(error: unknown): void {
    const subscribers = [...this.subscribers];
    this.subscribers.clear();
    this.startTimeMs = null;
    for (const subscriber of subscribers)
      subscriber.onError(mapBleError(error, "scan"));
  }
}
