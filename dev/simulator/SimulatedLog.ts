import {
  type Climate,
  sampleClimate,
  type SimulatedMeasurement,
} from "@/dev/simulator/climate";
import type { Clock } from "@/types/ports.types";
import type { Channel } from "@/types/reading.types";

/** A logger's clock, or its uptime counter: it read `loggerTime` at `trueTime`. Times are fractional seconds. */
export interface Oscillator {
  trueTime: number;
  loggerTime: number;
  driftPpm: number;
  /** Counts discontinuities. */
  clockEpoch: number;
}

export interface RecordingSettings {
  intervalSeconds: number;
  climate: Climate;
  oscillator: Oscillator;
}

/** Evenly spaced records from `firstIndex` up to the next run's. The last run is open-ended. */
interface RecordRun extends RecordingSettings {
  firstIndex: number;
  firstTrueTime: number;
}

export interface LogState {
  runs: RecordRun[];
  /** The index of the first record after the last erase. */
  startIndex: number;
  eraseCount: number;
}

/** The ground truth of one record. `index` is never reused, even after an erase. */
export interface SimulatedRecord {
  index: number;
  trueTime: number;
  loggerTime: number;
  clockEpoch: number;
  intervalSeconds: number;
  measurements: SimulatedMeasurement[];
}

export interface LogGeometry {
  channels: readonly Channel[];
  capacity: number;
  /** How many of the oldest records a full log discards at once. */
  eraseBlockSize: number;
}

export function readOscillator(
  oscillator: Oscillator,
  trueTime: number,
): number {
  const elapsedSeconds = trueTime - oscillator.trueTime;
  return (
    oscillator.loggerTime + elapsedSeconds * (1 + oscillator.driftPpm / 1e6)
  );
}

function getTrueSpacing(settings: RecordingSettings): number {
  return settings.intervalSeconds / (1 + settings.oscillator.driftPpm / 1e6);
}

function getTrueTime(run: RecordRun, index: number): number {
  return run.firstTrueTime + (index - run.firstIndex) * getTrueSpacing(run);
}

/** A ring buffer whose records are computed on demand, so that elapsed time needs no timer and no memory. */
export class SimulatedLog {
  state: LogState;

  constructor(
    private readonly clock: Clock,
    readonly geometry: LogGeometry,
    settings: RecordingSettings,
  ) {
    const firstTrueTime = this.getTrueNow() + getTrueSpacing(settings);
    this.state = {
      runs: [{ ...settings, firstIndex: 0, firstTrueTime }],
      startIndex: 0,
      eraseCount: 0,
    };
  }

  getTrueNow(): number {
    return this.clock.getTimeMs() / 1000;
  }

  getSettings(): RecordingSettings {
    return this.getOpenRun();
  }

  /** The index of the oldest record still held. */
  getOldestIndex(): number {
    const { capacity, eraseBlockSize } = this.geometry;
    const { startIndex } = this.state;
    const excessCount = Math.max(0, this.getEndIndex() - startIndex - capacity);
    return (
      startIndex + Math.ceil(excessCount / eraseBlockSize) * eraseBlockSize
    );
  }

  /** The index that the next record will have. */
  getEndIndex(): number {
    const run = this.getOpenRun();
    const elapsedSeconds = this.getTrueNow() - run.firstTrueTime;
    return (
      run.firstIndex +
      Math.max(0, Math.floor(elapsedSeconds / getTrueSpacing(run)) + 1)
    );
  }

  getRecordCount(): number {
    return this.getEndIndex() - this.getOldestIndex();
  }

  /** Any record ever logged, including overwritten and erased ones. */
  getRecord(index: number): SimulatedRecord {
    const run = this.getRun(index);
    const trueTime = getTrueTime(run, index);
    return {
      index,
      trueTime,
      loggerTime: this.getRecordLoggerTime(index),
      clockEpoch: run.oscillator.clockEpoch,
      intervalSeconds: run.intervalSeconds,
      measurements: this.geometry.channels.map((channel) =>
        sampleClimate(run.climate, channel, trueTime),
      ),
    };
  }

  getRecordLoggerTime(index: number): number {
    const run = this.getRun(index);
    return Math.round(readOscillator(run.oscillator, getTrueTime(run, index)));
  }

  /** The records still held, oldest first. */
  listRecords(): SimulatedRecord[] {
    return this.listIndexes().map((index) => this.getRecord(index));
  }

  listIndexes(): number[] {
    const oldestIndex = this.getOldestIndex();
    return Array.from(
      { length: this.getEndIndex() - oldestIndex },
      (_, offset) => oldestIndex + offset,
    );
  }

  /** Applies to future records. Passing `intervalSeconds` restarts the recording timer. */
  updateSettings(changes: Partial<RecordingSettings>): void {
    const openRun = this.getOpenRun();
    const settings = { ...openRun, ...changes };
    this.startRun(
      settings,
      changes.intervalSeconds === undefined
        ? getTrueTime(openRun, this.getEndIndex())
        : this.getTrueNow() + getTrueSpacing(settings),
    );
  }

  eraseRecords(): void {
    this.state.startIndex = this.getEndIndex();
    this.state.eraseCount++;
  }

  /** Replaces the log with `recordCount` records under the current settings, the newest logged now. */
  backfillRecords(recordCount: number): void {
    this.eraseRecords();
    const settings = this.getSettings();
    const spanSeconds = (recordCount - 1) * getTrueSpacing(settings);
    const firstTrueTime = Math.floor(this.getTrueNow() - spanSeconds);
    // A clock that restarted recently has no timestamps that far back.
    const oscillator =
      readOscillator(settings.oscillator, firstTrueTime) < 0
        ? { ...settings.oscillator, trueTime: firstTrueTime, loggerTime: 0 }
        : settings.oscillator;
    this.startRun({ ...settings, oscillator }, firstTrueTime);
  }

  private getRun(index: number): RecordRun {
    const run = this.state.runs.findLast(
      ({ firstIndex }) => firstIndex <= index,
    );
    if (!run) throw new RangeError(`No record with index ${index}`);
    return run;
  }

  private getOpenRun(): RecordRun {
    return this.state.runs[this.state.runs.length - 1];
  }

  private startRun(settings: RecordingSettings, firstTrueTime: number): void {
    const firstIndex = this.getEndIndex();
    if (this.getOpenRun().firstIndex === firstIndex) this.state.runs.pop();
    this.state.runs.push({ ...settings, firstIndex, firstTrueTime });
  }
}
