import type { Unsubscribe } from "@/types/common.types";
import type { Clock } from "@/types/ports.types";
import type {
  CharacteristicAddress,
  RadioConnection,
  WriteMode,
} from "@/types/radio.types";
import { LoggerError } from "@/utils/loggerError";

const LIVE_PERIOD_MS = 2_000;

/** A handler refuses an operation by throwing a LoggerError. */
export interface SimulatedCharacteristic {
  address: CharacteristicAddress;
  read?(): Uint8Array;
  write?(value: Uint8Array, mode: WriteMode): void;
  onSubscribe?(): void;
  onUnsubscribe?(): void;
  /** Notified on subscription, every 2 s, and when a value is overridden. Null sends nothing. */
  getLiveValue?(): Uint8Array | null;
}

interface Monitor {
  characteristic: SimulatedCharacteristic;
  onValue(value: Uint8Array): void;
  onError(error: Error): void;
  cancelLiveTimer?: Unsubscribe;
}

/** The phone's end of a link to a simulated GATT server. */
export class SimulatedConnection implements RadioConnection {
  private readonly monitors = new Set<Monitor>();
  private readonly dropListeners = new Set<() => void>();
  private isOpen = true;

  constructor(
    private readonly clock: Clock,
    readonly characteristics: SimulatedCharacteristic[],
    private readonly onEnd: () => void,
  ) {}

  hasCharacteristic(address: CharacteristicAddress): boolean {
    return this.findCharacteristic(address) !== undefined;
  }

  async read(address: CharacteristicAddress): Promise<Uint8Array> {
    const { read } = this.getCharacteristic(address);
    if (read) return read();
    throw new LoggerError(
      "operationFailed",
      `${address.characteristicUuid} is not readable`,
    );
  }

  async write(
    address: CharacteristicAddress,
    value: Uint8Array,
    mode: WriteMode,
  ): Promise<void> {
    const { write } = this.getCharacteristic(address);
    if (write) return write(value, mode);
    throw new LoggerError(
      "writeRejected",
      `${address.characteristicUuid} is not writable`,
    );
  }

  monitor(
    address: CharacteristicAddress,
    onValue: (value: Uint8Array) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    try {
      const characteristic = this.getCharacteristic(address);
      characteristic.onSubscribe?.();
      const monitor = { characteristic, onValue, onError };
      this.monitors.add(monitor);
      if (characteristic.getLiveValue) this.scheduleLiveValue(monitor, 0);
      return () => this.removeMonitor(monitor);
    } catch (error) {
      if (!(error instanceof LoggerError)) throw error;
      return this.clock.startTimer(0, () => onError(error));
    }
  }

  onDrop(listener: () => void): Unsubscribe {
    this.dropListeners.add(listener);
    return () => this.dropListeners.delete(listener);
  }

  async close(): Promise<void> {
    if (this.isOpen) this.endLink();
  }

  /** As on a phone, a drop reaches both the monitors and the drop listeners. */
  dropLink(): void {
    const monitors = [...this.monitors];
    this.endLink();
    for (const { onError } of monitors)
      onError(new LoggerError("linkDropped", "Simulated link dropped"));
    for (const listener of this.dropListeners) listener();
  }

  sendNotification(address: CharacteristicAddress, value: Uint8Array): void {
    const characteristic = this.findCharacteristic(address);
    for (const monitor of this.monitors) {
      if (monitor.characteristic === characteristic) monitor.onValue(value);
    }
  }

  sendLiveValues(): void {
    for (const monitor of this.monitors) this.sendLiveValue(monitor);
  }

  private sendLiveValue({ characteristic, onValue }: Monitor): void {
    const value = characteristic.getLiveValue?.();
    if (value) onValue(value);
  }

  private scheduleLiveValue(monitor: Monitor, delayMs: number): void {
    monitor.cancelLiveTimer = this.clock.startTimer(delayMs, () => {
      this.scheduleLiveValue(monitor, LIVE_PERIOD_MS);
      this.sendLiveValue(monitor);
    });
  }

  private removeMonitor(monitor: Monitor): void {
    if (!this.monitors.delete(monitor)) return;
    monitor.cancelLiveTimer?.();
    monitor.characteristic.onUnsubscribe?.();
  }

  private endLink(): void {
    this.isOpen = false;
    for (const monitor of this.monitors) this.removeMonitor(monitor);
    this.onEnd();
  }

  private findCharacteristic(
    address: CharacteristicAddress,
  ): SimulatedCharacteristic | undefined {
    return this.characteristics.find(
      (candidate) =>
        candidate.address.characteristicUuid === address.characteristicUuid &&
        candidate.address.serviceUuid === address.serviceUuid,
    );
  }

  private getCharacteristic(
    address: CharacteristicAddress,
  ): SimulatedCharacteristic {
    if (!this.isOpen)
      throw new LoggerError("linkDropped", "Simulated link is closed");
    const characteristic = this.findCharacteristic(address);
    if (characteristic) return characteristic;
    throw new LoggerError(
      "unsupportedDevice",
      `No characteristic ${address.characteristicUuid}`,
    );
  }
}
