import { LOGGER_MODELS } from "@/constants/loggerModels";
import { MINUTE_SECONDS } from "@/constants/time";
import {
  type Climate,
  sampleClimate,
  type SimulatedMeasurement,
} from "@/dev/simulator/climate";
import {
  type LogState,
  type Oscillator,
  readOscillator,
  SimulatedLog,
} from "@/dev/simulator/SimulatedLog";
import { SimulatedPeripheral } from "@/dev/simulator/SimulatedPeripheral";
import type {
  TransferFault,
  TransferFaultKind,
} from "@/dev/simulator/SimulatedTransmitter";
import type { LoggerModel } from "@/types/logger.types";
import type { Clock } from "@/types/ports.types";
import type { Channel, Metric } from "@/types/reading.types";
import type { LoggerAddress } from "@/types/transport.types";

export type FaultKind =
  | TransferFaultKind
  | "rejectedWrite"
  | "clockOffset"
  | "clockDrift"
  | "batteryChange"
  | "logReset";

export type WriteKind = "interval" | "clock";

export interface SimulatedLoggerOptions {
  model: LoggerModel;
  /** The final serial, as the app stores it. */
  serial: string;
  intervalMinutes: number;
  climate: Climate;
  capacity: number;
  /** How many of the oldest records a full log discards at once; 1 by default. */
  eraseBlockSize?: number;
}

interface LoggerState {
  bluetoothIdGeneration: number;
  /** Hidden loggers neither advertise nor accept a connection. */
  isHidden: boolean;
  batteryPct: number;
  pendingRejection: WriteKind | null;
  /** For a subclass's own persistent values. */
  registers: Record<string, number>;
}

export interface LoggerSnapshot {
  state: LoggerState;
  log: LogState;
}

/** A logger's sensor, clock and log, with the controls that every family shares. A subclass adds its wire format. */
export abstract class SimulatedLogger extends SimulatedPeripheral {
  readonly model: LoggerModel;
  readonly serial: string;
  readonly log: SimulatedLog;
  state: LoggerState = {
    bluetoothIdGeneration: 1,
    isHidden: false,
    batteryPct: 87,
    pendingRejection: null,
    registers: {},
  };

  /** The faults that the real device can have. */
  abstract readonly possibleFaults: readonly FaultKind[];
  /** The tolerance of the real device's oscillator. */
  abstract readonly maxDriftPpm: number;

  constructor(clock: Clock, options: SimulatedLoggerOptions) {
    super(clock);
    const { model, climate, capacity, eraseBlockSize = 1 } = options;
    const now = clock.getTimeMs() / 1000;
    this.model = model;
    this.serial = options.serial;
    this.log = new SimulatedLog(
      clock,
      { channels: LOGGER_MODELS[model].channels, capacity, eraseBlockSize },
      {
        climate,
        intervalSeconds: options.intervalMinutes * MINUTE_SECONDS,
        oscillator: {
          trueTime: now,
          loggerTime: now,
          driftPpm: 0,
          clockEpoch: 0,
        },
      },
    );
  }

  getAddress(): LoggerAddress & { bluetoothId: string } {
    const { model, serial } = this;
    return {
      model,
      serial,
      bluetoothId: `${serial}#${this.state.bluetoothIdGeneration}`,
    };
  }

  getIntervalMinutes(): number {
    return this.log.getSettings().intervalSeconds / MINUTE_SECONDS;
  }

  /** In fractional seconds. */
  getLoggerTime(): number {
    return readOscillator(
      this.log.getSettings().oscillator,
      this.log.getTrueNow(),
    );
  }

  /** The index after the newest record that a download can reach. Overridden by a device that holds records back. */
  getDownloadableEndIndex(): number {
    return this.log.getEndIndex();
  }

  getLiveMeasurements(): SimulatedMeasurement[] {
    const { climate } = this.log.getSettings();
    return this.log.geometry.channels.map((channel) =>
      sampleClimate(climate, channel, this.log.getTrueNow()),
    );
  }

  setIntervalMinutes(minutes: number): void {
    this.log.updateSettings({ intervalSeconds: minutes * MINUTE_SECONDS });
  }

  /** Applies to live values, future records and a later holdRecords(). */
  setClimate(changes: Partial<Climate>): void {
    this.log.updateSettings({
      climate: { ...this.log.getSettings().climate, ...changes },
    });
    this.connection?.sendLiveValues();
  }

  /** Sends `values` at once and holds them until clearOverrides(). Without `channel`, on every channel. */
  overrideValues(
    values: Partial<Record<Metric, number>>,
    channel?: Channel,
  ): void {
    const overrides = { ...this.log.getSettings().climate.overrides };
    for (const target of channel ? [channel] : this.log.geometry.channels) {
      overrides[target] = { ...overrides[target], ...values };
    }
    this.setClimate({ overrides });
  }

  clearOverrides(): void {
    this.setClimate({ overrides: {} });
  }

  setHidden(isHidden: boolean): void {
    this.state.isHidden = isHidden;
    if (isHidden) this.dropLink();
  }

  changeBluetoothId(): void {
    this.state.bluetoothIdGeneration++;
    this.dropLink();
  }

  setBatteryPct(batteryPct: number): void {
    this.state.batteryPct = batteryPct;
  }

  rejectNextWrite(kind: WriteKind = "interval"): void {
    this.state.pendingRejection = kind;
  }

  /** Null disarms. */
  armTransferFault(fault: TransferFault | null): void {
    this.transmitter.armedFault = fault;
  }

  /** Replaces the log with exactly `recordCount` records, the newest logged now. */
  holdRecords(recordCount: number): void {
    this.log.backfillRecords(recordCount);
    this.dropLink();
  }

  fillMemory(): void {
    this.holdRecords(this.log.geometry.capacity);
  }

  /** Replaces the log with a full one that has already overwritten its oldest records. */
  wrapLog(overwrittenCount = 400): void {
    this.holdRecords(this.log.geometry.capacity + overwrittenCount);
  }

  resetLog(): void {
    this.log.eraseRecords();
    this.dropLink();
  }

  /** Another phone sets the clock `offsetSeconds` ahead of the true time. */
  setClockOffset(offsetSeconds: number): void {
    this.jumpClock(this.log.getTrueNow() + offsetSeconds);
    this.dropLink();
  }

  /** Positive runs fast. */
  setClockDrift(driftPpm: number): void {
    this.updateOscillator({ driftPpm });
  }

  changeBattery(): void {
    this.state.batteryPct = 100;
    this.handleReboot();
    this.setIntervalMinutes(this.getIntervalMinutes());
    this.dropLink();
  }

  /** JSON-serializable, and a few kilobytes however many records the log holds. */
  getSnapshot(): LoggerSnapshot {
    return structuredClone({ state: this.state, log: this.log.state });
  }

  restoreSnapshot(snapshot: LoggerSnapshot): void {
    this.state = snapshot.state;
    this.log.state = snapshot.log;
  }

  /** By default the clock restarts at 0 and the log survives. */
  protected handleReboot(): void {
    this.jumpClock(0);
  }

  /** Whether this write must be refused. Each rejectNextWrite() refuses one. */
  protected takeRejection(kind: WriteKind): boolean {
    if (this.state.pendingRejection !== kind) return false;
    this.state.pendingRejection = null;
    return true;
  }

  protected jumpClock(loggerTime: number): void {
    const { clockEpoch } = this.log.getSettings().oscillator;
    this.updateOscillator({ loggerTime, clockEpoch: clockEpoch + 1 });
  }

  protected updateOscillator(changes: Partial<Oscillator>): void {
    this.log.updateSettings({
      oscillator: {
        ...this.log.getSettings().oscillator,
        trueTime: this.log.getTrueNow(),
        loggerTime: this.getLoggerTime(),
        ...changes,
      },
    });
  }
}
