import { DEFAULT_INTERVAL_MINUTES } from "@/constants/intervals";
import { createClimate } from "@/dev/simulator/climate";
import {
  decodeCurrentTime,
  encodeIdentity,
  encodeInfo,
  encodeMeasurements,
  encodeRecordFrame,
  encodeStatus,
} from "@/dev/simulator/openProfile/firmwareCodec";
import type { SimulatedCharacteristic } from "@/dev/simulator/SimulatedConnection";
import {
  type FaultKind,
  SimulatedLogger,
  type SimulatedLoggerOptions,
} from "@/dev/simulator/SimulatedLogger";
import type { AdvertisementPacket } from "@/dev/simulator/SimulatedPeripheral";
import {
  TRANSFER_FAULT_KINDS,
  type TransferFrame,
} from "@/dev/simulator/SimulatedTransmitter";
import { createView } from "@/services/bluetooth/bytes";
import type {
  LogStatus,
  PageRequest,
} from "@/services/bluetooth/drivers/openProfile/codec";
import {
  CHARACTERISTICS,
  FRAME_KINDS,
  INTERVAL_MINUTES_BY_CODE,
  MAX_DRIFT_PPM,
  SERVICE_UUID,
} from "@/services/bluetooth/drivers/openProfile/profile";
import {
  BATTERY_LEVEL,
  FIRMWARE_REVISION,
} from "@/services/bluetooth/standardGatt";
import type { Clock } from "@/types/ports.types";
import { LoggerError } from "@/utils/loggerError";

const HARDWARE_BY_MODEL = {
  floor: {
    modelCode: 1,
    serial: "FL-204817",
    firmware: "1.4.2",
    capacity: 32_000,
    intervals: INTERVAL_MINUTES_BY_CODE,
  },
  ambientV1: {
    modelCode: 2,
    serial: "A1-031592",
    firmware: "1.0.9",
    capacity: 8_000,
    intervals: [15, 30, 60, 360, 1440],
  },
  ambientV2: {
    modelCode: 3,
    serial: "A2-118364",
    firmware: "2.3.1",
    capacity: 32_000,
    intervals: INTERVAL_MINUTES_BY_CODE,
  },
};

const MAX_CONTINUOUS_ADJUSTMENT_SECONDS = 60;

export type OpenProfileModel = keyof typeof HARDWARE_BY_MODEL;

/** The reference implementation of docs/open-profile.md. A `serial` has the model's prefix and six digits. */
export class SimulatedOpenLogger extends SimulatedLogger {
  readonly maxDriftPpm = MAX_DRIFT_PPM;
  readonly possibleFaults: readonly FaultKind[] = [
    ...TRANSFER_FAULT_KINDS,
    "rejectedWrite",
    "clockOffset",
    "clockDrift",
    "batteryChange",
    "logReset",
  ];
  /** Every history request received, oldest first. */
  readonly pageRequests: PageRequest[] = [];
  private readonly hardware: (typeof HARDWARE_BY_MODEL)[OpenProfileModel];

  constructor(
    clock: Clock,
    model: OpenProfileModel,
    options: Partial<SimulatedLoggerOptions> = {},
  ) {
    const hardware = HARDWARE_BY_MODEL[model];
    super(clock, {
      model,
      serial: hardware.serial,
      capacity: hardware.capacity,
      intervalMinutes: DEFAULT_INTERVAL_MINUTES,
      climate: createClimate(hardware.modelCode * 10),
      ...options,
    });
    this.hardware = hardware;
  }

  getAdvertisementPackets(): AdvertisementPacket[] {
    const bytes = Uint8Array.of(
      ...this.getIdentity(),
      ...encodeMeasurements(this.getLiveMeasurements()),
    );
    return [{ serviceData: { [SERVICE_UUID]: bytes } }];
  }

  protected createCharacteristics(): SimulatedCharacteristic[] {
    const { firmware, intervals } = this.hardware;
    return [
      {
        address: FIRMWARE_REVISION,
        read: () => new TextEncoder().encode(firmware),
      },
      {
        address: BATTERY_LEVEL,
        read: () => Uint8Array.of(this.state.batteryPct),
      },
      {
        address: CHARACTERISTICS.info,
        read: () =>
          encodeInfo(this.getIdentity(), intervals, this.log.geometry.capacity),
      },
      {
        address: CHARACTERISTICS.status,
        read: () => encodeStatus(this.getStatus()),
      },
      {
        address: CHARACTERISTICS.interval,
        read: () =>
          Uint8Array.of(
            INTERVAL_MINUTES_BY_CODE.indexOf(this.getIntervalMinutes()),
          ),
        write: ([code]) => this.handleIntervalWrite(code),
      },
      {
        address: CHARACTERISTICS.currentTime,
        write: (bytes) => this.handleTimeWrite(bytes),
      },
      {
        address: CHARACTERISTICS.live,
        getLiveValue: () =>
          Uint8Array.from(encodeMeasurements(this.getLiveMeasurements())),
      },
      {
        address: CHARACTERISTICS.historyRequest,
        write: (bytes) => this.handleHistoryRequest(bytes),
      },
      {
        address: CHARACTERISTICS.historyData,
        onUnsubscribe: () => this.transmitter.stopTransfer(),
      },
    ];
  }

  private getIdentity(): number[] {
    const [, digits] = this.serial.split("-");
    return encodeIdentity(this.hardware.modelCode, Number(digits));
  }

  private getStatus(): LogStatus {
    const { startIndex, eraseCount } = this.log.state;
    return {
      logId: eraseCount + 1,
      oldestSeq: this.log.getOldestIndex() - startIndex + 1,
      newestSeq: this.log.getEndIndex() - startIndex,
      time: Math.floor(this.getLoggerTime()),
      clockEpoch: this.log.getSettings().oscillator.clockEpoch,
    };
  }

  private handleIntervalWrite(code: number): void {
    const minutes = INTERVAL_MINUTES_BY_CODE[code];
    if (
      this.takeRejection("interval") ||
      !this.hardware.intervals.includes(minutes)
    ) {
      throw new LoggerError("writeRejected", `Interval code ${code} refused`);
    }
    if (minutes !== this.getIntervalMinutes()) this.setIntervalMinutes(minutes);
  }

  private handleTimeWrite(bytes: Uint8Array): void {
    if (this.takeRejection("clock"))
      throw new LoggerError("writeRejected", "Current Time write refused");
    const loggerTime = decodeCurrentTime(bytes);
    const adjustmentSeconds = Math.abs(loggerTime - this.getLoggerTime());
    if (adjustmentSeconds > MAX_CONTINUOUS_ADJUSTMENT_SECONDS)
      this.jumpClock(loggerTime);
    else if (adjustmentSeconds >= 2) this.updateOscillator({ loggerTime });
  }

  private handleHistoryRequest(bytes: Uint8Array): void {
    const view = createView(bytes);
    const request = {
      requestId: view.getUint8(0),
      firstSeq: view.getUint32(1, true),
      recordCount: view.getUint16(5, true),
    };
    this.pageRequests.push(request);
    this.startTransfer(
      CHARACTERISTICS.historyData,
      this.generateFrames(request),
    );
  }

  private *generateFrames({
    requestId,
    firstSeq,
    recordCount,
  }: PageRequest): Generator<TransferFrame> {
    const { oldestSeq, newestSeq } = this.getStatus();
    const lastSeq = Math.min(newestSeq, firstSeq + recordCount - 1);
    for (let seq = Math.max(firstSeq, oldestSeq); seq <= lastSeq; seq++) {
      const record = this.log.getRecord(this.log.state.startIndex + seq - 1);
      yield { bytes: encodeRecordFrame(seq, record), recordCount: 1 };
    }
    yield { bytes: Uint8Array.of(FRAME_KINDS.end, requestId), recordCount: 0 };
  }
}
