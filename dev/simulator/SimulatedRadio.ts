import type {
  LoggerSnapshot,
  SimulatedLogger,
} from "@/dev/simulator/SimulatedLogger";
import { sleep } from "@/services/timers";
import type { Unsubscribe } from "@/types/common.types";
import type { Clock } from "@/types/ports.types";
import type {
  Advertisement,
  Radio,
  RadioConnection,
  RadioState,
} from "@/types/radio.types";
import { LoggerError } from "@/utils/loggerError";

const ADVERTISING_PERIOD_MS = 1_000;

export interface RadioSettings {
  isPoweredOn: boolean;
  isPermissionGranted: boolean;
  areLoggersHidden: boolean;
  connectDelayMs: number;
  /** The pace of a history transfer; null sends without delay. */
  recordsPerSecond: number | null;
}

export interface RadioSnapshot {
  settings: RadioSettings;
  loggersBySerial: Partial<Record<string, LoggerSnapshot>>;
}

export class SimulatedRadio implements Radio {
  private settings: RadioSettings = {
    isPoweredOn: true,
    isPermissionGranted: true,
    areLoggersHidden: false,
    connectDelayMs: 0,
    recordsPerSecond: null,
  };
  private readonly stateListeners = new Set<(state: RadioState) => void>();

  /** Push to `loggers` to add one later. */
  constructor(
    private readonly clock: Clock,
    readonly loggers: SimulatedLogger[],
  ) {}

  getSettings(): RadioSettings {
    return this.settings;
  }

  updateSettings(changes: Partial<RadioSettings>): void {
    const previousState = this.getState();
    this.settings = { ...this.settings, ...changes };
    const state = this.getState();
    if (state !== previousState) {
      for (const listener of [...this.stateListeners]) listener(state);
    }
    for (const logger of this.loggers) {
      logger.transmitter.recordsPerSecond = this.settings.recordsPerSecond;
      if (state !== "on" || this.settings.areLoggersHidden) logger.dropLink();
    }
  }

  getSnapshot(): RadioSnapshot {
    return {
      settings: this.settings,
      loggersBySerial: Object.fromEntries(
        this.loggers.map((logger) => [logger.serial, logger.getSnapshot()]),
      ),
    };
  }

  restoreSnapshot({ settings, loggersBySerial }: RadioSnapshot): void {
    for (const logger of this.loggers) {
      const snapshot = loggersBySerial[logger.serial];
      if (snapshot) logger.restoreSnapshot(snapshot);
    }
    this.updateSettings(settings);
  }

  onStateChange(listener: (state: RadioState) => void): Unsubscribe {
    this.stateListeners.add(listener);
    listener(this.getState());
    return () => this.stateListeners.delete(listener);
  }

  async requestPermission(): Promise<boolean> {
    return this.settings.isPermissionGranted;
  }

  scan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    let isScanning = true;
    const deliverAdvertisements = (): void => {
      const error = this.findStateError();
      if (error) return onError(error);
      cancelTimer = this.clock.startTimer(
        ADVERTISING_PERIOD_MS,
        deliverAdvertisements,
      );
      for (const advertisement of this.listAdvertisements()) {
        if (isScanning) onAdvertisement(advertisement);
      }
    };
    let cancelTimer = this.clock.startTimer(0, deliverAdvertisements);
    return () => {
      isScanning = false;
      cancelTimer();
    };
  }

  async connect(
    bluetoothId: string,
    signal: AbortSignal,
  ): Promise<RadioConnection> {
    await sleep(this.clock, this.settings.connectDelayMs, signal);
    const error = this.findStateError();
    if (error) throw error;
    const logger = this.listLoggersInRange().find(
      (candidate) => candidate.getAddress().bluetoothId === bluetoothId,
    );
    if (!logger)
      throw new LoggerError(
        "outOfRange",
        `No device with bluetoothId ${bluetoothId}`,
      );
    logger.transmitter.recordsPerSecond = this.settings.recordsPerSecond;
    return logger.acceptConnection();
  }

  private getState(): RadioState {
    if (!this.settings.isPermissionGranted) return "unauthorized";
    return this.settings.isPoweredOn ? "on" : "off";
  }

  private findStateError(): LoggerError | null {
    const state = this.getState();
    if (state === "on") return null;
    return new LoggerError(
      state === "off" ? "bluetoothOff" : "permissionDenied",
      `Radio state is ${state}`,
    );
  }

  private listLoggersInRange(): SimulatedLogger[] {
    if (this.settings.areLoggersHidden) return [];
    return this.loggers.filter((logger) => !logger.state.isHidden);
  }

  private listAdvertisements(): Advertisement[] {
    return this.listLoggersInRange().flatMap((logger) =>
      logger.getAdvertisementPackets().map((packet) => ({
        bluetoothId: logger.getAddress().bluetoothId,
        // Spreads the loggers over the usual indoor range, -48 to -92 dBm.
        rssi: -48 - ((this.loggers.indexOf(logger) * 7) % 45),
        localName: null,
        manufacturerData: null,
        serviceData: {},
        ...packet,
      })),
    );
  }
}
