import type { Unsubscribe } from "@/types/common.types";
import type { Ports } from "@/types/ports.types";
import type { RadioState } from "@/types/radio.types";
import { LoggerError, type LoggerErrorCode } from "@/utils/loggerError";

type Dependencies = Pick<Ports, "transport" | "device">;

const ERROR_CODES: Partial<Record<RadioState, LoggerErrorCode>> = {
  off: "bluetoothOff",
  unauthorized: "permissionDenied",
  unsupported: "bluetoothUnsupported",
};

/** Tracks whether the app may use Bluetooth: its permission, the radio's state and the foreground. */
export class RadioAccess {
  isForeground = true;
  private radioState: RadioState = "on";
  private isObservingRadio = false;
  private permissionResult: Promise<boolean> | null = null;
  private readonly changeListeners = new Set<() => void>();

  /** Does not touch the transport, whose first use raises the iOS permission prompt. */
  constructor(private readonly dependencies: Dependencies) {
    dependencies.device.onForegroundChange((isForeground) =>
      this.handleForegroundChange(isForeground),
    );
  }

  /** Rejects with LoggerError when Bluetooth cannot be used. Caches the permission, so that retries do not prompt. */
  async ensureAvailable(): Promise<void> {
    this.observeRadio();
    this.permissionResult ??= this.dependencies.transport.requestPermission();
    const isGranted = await this.permissionResult;
    const errorCode = isGranted
      ? ERROR_CODES[this.radioState]
      : "permissionDenied";
    if (errorCode) {
      throw new LoggerError(
        errorCode,
        `Bluetooth is unavailable: isGranted=${isGranted}, radioState=${this.radioState}`,
      );
    }
  }

  /** Lets the next ensureAvailable() prompt again. */
  invalidatePermission(): void {
    this.permissionResult = null;
  }

  /** Fires when the radio's state or isForeground changes. */
  onChange(listener: () => void): Unsubscribe {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  private observeRadio(): void {
    if (this.isObservingRadio) return;
    this.isObservingRadio = true;
    this.dependencies.transport.onStateChange((radioState) => {
      if (radioState === "unknown" || radioState === this.radioState) return;
      this.radioState = radioState;
      if (radioState === "on") this.invalidatePermission();
      this.emitChange();
    });
  }

  private handleForegroundChange(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    // The user can change the permission in the system settings meanwhile.
    if (!isForeground) this.invalidatePermission();
    this.emitChange();
  }

  private emitChange(): void {
    for (const listener of this.changeListeners) listener();
  }
}
