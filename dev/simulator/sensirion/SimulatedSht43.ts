import { METRICS } from "@/constants/channels";
import { parseHex } from "@/dev/simulator/byteEncoding";
import { createClimate } from "@/dev/simulator/climate";
import { protectCharacteristic } from "@/dev/simulator/pairing";
import { encodeFloat32 } from "@/dev/simulator/sensirion/firmwareCodec";
import { SimulatedSensirionDevice } from "@/dev/simulator/sensirion/SimulatedSensirionDevice";
import type { SimulatedCharacteristic } from "@/dev/simulator/SimulatedConnection";
import type { SimulatedLoggerOptions } from "@/dev/simulator/SimulatedLogger";
import { CHARACTERISTICS } from "@/services/bluetooth/drivers/sensirion/gatt";
import {
  BATTERY_LEVEL,
  FIRMWARE_REVISION,
} from "@/services/bluetooth/standardGatt";
import type { Clock } from "@/types/ports.types";

const PAGE_SAMPLE_COUNT = 1_020;
const PAGE_COUNT = 32;
const INTERVAL_STEP_MS = 10_000;

function roundDown(value: number, step: number): number {
  return value - (value % step);
}

/** The SHT43 DemoBoard. `serial` is the sensor's serial number, a hyphen and the device id. */
export class SimulatedSht43 extends SimulatedSensirionDevice {
  readonly maxDriftPpm = 50;
  /** False stands for a user who did not press the button during pairing. */
  isPaired = true;
  protected readonly requestByteLength = 2;

  constructor(clock: Clock, options: Partial<SimulatedLoggerOptions> = {}) {
    super(clock, {
      model: "sensirion",
      serial: "1C84F30A-9E47",
      capacity: PAGE_COUNT * PAGE_SAMPLE_COUNT - 1,
      eraseBlockSize: PAGE_SAMPLE_COUNT,
      intervalMinutes: 10,
      climate: createClimate(50),
      ...options,
    });
  }

  /** Samples reach flash in pairs, so the newest may not be downloadable yet. */
  override getDownloadableEndIndex(): number {
    const { startIndex } = this.log.state;
    return startIndex + roundDown(this.log.getEndIndex() - startIndex, 2);
  }

  /** True for the two intervals after a flash page fills. */
  hasPageFullFault(): boolean {
    const storedCount =
      this.getDownloadableEndIndex() - this.log.getOldestIndex();
    return storedCount > 0 && storedCount % PAGE_SAMPLE_COUNT === 0;
  }

  protected override listAvailableIndexes(): number[] {
    const indexes = super.listAvailableIndexes();
    return this.hasPageFullFault()
      ? [...indexes, ...indexes.slice(-PAGE_SAMPLE_COUNT)]
      : indexes;
  }

  /** Reading starts at a pair, so an odd request omits the newest sample. */
  protected selectIndexes(
    availableIndexes: number[],
    requestedCount: number,
  ): number[] {
    const start = roundDown(
      Math.max(0, availableIndexes.length - requestedCount),
      2,
    );
    return availableIndexes.slice(start, start + requestedCount);
  }

  protected override applyInterval(intervalMs: number): void {
    const roundedMs = Math.max(
      INTERVAL_STEP_MS,
      roundDown(intervalMs, INTERVAL_STEP_MS),
    );
    if (roundedMs !== this.getIntervalMs()) super.applyInterval(roundedMs);
  }

  protected override createCharacteristics(): SimulatedCharacteristic[] {
    const characteristics: SimulatedCharacteristic[] = [
      ...super.createCharacteristics(),
      {
        address: CHARACTERISTICS.sensorSerial,
        read: () => parseHex(this.serial.split("-")[0]).reverse(),
      },
      {
        address: FIRMWARE_REVISION,
        read: () => new TextEncoder().encode("1.1.0"),
      },
      {
        address: BATTERY_LEVEL,
        read: () => Uint8Array.of(this.state.batteryPct),
      },
      ...METRICS.map((metric) => ({
        address: CHARACTERISTICS[metric],
        getLiveValue: () =>
          encodeFloat32(this.getLiveMeasurements()[0][metric]),
      })),
    ];
    return this.isPaired
      ? characteristics
      : characteristics.map(protectCharacteristic);
  }
}
