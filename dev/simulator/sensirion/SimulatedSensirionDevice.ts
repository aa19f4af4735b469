import { encodeUint32 } from "@/dev/simulator/byteEncoding";
import {
  encodeDataFrame,
  encodeHeaderFrame,
  encodeManufacturerData,
  SAMPLES_PER_FRAME,
} from "@/dev/simulator/sensirion/firmwareCodec";
import type { SimulatedCharacteristic } from "@/dev/simulator/SimulatedConnection";
import {
  type FaultKind,
  SimulatedLogger,
} from "@/dev/simulator/SimulatedLogger";
import type { AdvertisementPacket } from "@/dev/simulator/SimulatedPeripheral";
import {
  TRANSFER_FAULT_KINDS,
  type TransferFrame,
} from "@/dev/simulator/SimulatedTransmitter";
import { createView } from "@/services/bluetooth/bytes";
import { CHARACTERISTICS } from "@/services/bluetooth/drivers/sensirion/gatt";
import { LoggerError } from "@/utils/loggerError";

/** The advertisement and Data Logger service that both open firmwares share. `serial` ends with the device id. */
export abstract class SimulatedSensirionDevice extends SimulatedLogger {
  readonly possibleFaults: readonly FaultKind[] = [
    ...TRANSFER_FAULT_KINDS,
    "rejectedWrite",
    "clockDrift",
    "batteryChange",
    "logReset",
  ];
  /** Every sample count requested, oldest first. */
  readonly requestedCounts: number[] = [];
  protected abstract readonly requestByteLength: number;

  getAdvertisementPackets(): AdvertisementPacket[] {
    const [measurement] = this.getLiveMeasurements();
    return [
      {
        manufacturerData: encodeManufacturerData(
          this.serial.slice(-4),
          measurement,
        ),
      },
    ];
  }

  /** The log indexes of the samples that the firmware counts as available, oldest first. */
  protected listAvailableIndexes(): number[] {
    const endIndex = this.getDownloadableEndIndex();
    const indexes: number[] = [];
    for (let index = this.log.getOldestIndex(); index < endIndex; index++)
      indexes.push(index);
    return indexes;
  }

  protected abstract selectIndexes(
    availableIndexes: number[],
    requestedCount: number,
  ): number[];

  protected applyInterval(intervalMs: number): void {
    this.log.eraseRecords();
    this.log.updateSettings({ intervalSeconds: intervalMs / 1000 });
  }

  protected override handleReboot(): void {
    this.log.eraseRecords();
  }

  protected createCharacteristics(): SimulatedCharacteristic[] {
    return [
      {
        address: CHARACTERISTICS.interval,
        read: () => Uint8Array.from(encodeUint32(this.getIntervalMs())),
        write: (bytes) => {
          // The firmware reports no error for a value that it does not apply.
          if (!this.takeRejection("interval"))
            this.applyInterval(createView(bytes).getUint32(0, true));
        },
      },
      {
        address: CHARACTERISTICS.availableSamples,
        read: () =>
          Uint8Array.from(encodeUint32(this.listAvailableIndexes().length)),
      },
      {
        address: CHARACTERISTICS.requestedSamples,
        write: (bytes) => this.handleRequest(bytes),
      },
      {
        address: CHARACTERISTICS.transfer,
        onSubscribe: () =>
          this.startTransfer(CHARACTERISTICS.transfer, this.generateFrames()),
        onUnsubscribe: () => this.transmitter.stopTransfer(),
      },
    ];
  }

  protected *generateFrames(): Generator<TransferFrame> {
    const indexes = this.selectIndexes(
      this.listAvailableIndexes(),
      this.requestedCounts.at(-1) ?? 0,
    );
    const newestIndex = indexes.at(-1);
    const ageSeconds =
      newestIndex === undefined
        ? 0
        : this.log.getTrueNow() - this.log.getRecord(newestIndex).trueTime;
    yield {
      bytes: encodeHeaderFrame(
        this.getIntervalMs(),
        Math.round(ageSeconds * 1000),
        indexes.length,
      ),
      recordCount: 0,
    };
    for (let start = 0; start < indexes.length; start += SAMPLES_PER_FRAME) {
      const measurements = indexes
        .slice(start, start + SAMPLES_PER_FRAME)
        .flatMap((index) => this.log.getRecord(index).measurements);
      yield {
        bytes: encodeDataFrame(1 + start / SAMPLES_PER_FRAME, measurements),
        recordCount: measurements.length,
      };
    }
  }

  protected getIntervalMs(): number {
    return this.log.getSettings().intervalSeconds * 1000;
  }

  private handleRequest(bytes: Uint8Array): void {
    if (bytes.length !== this.requestByteLength) {
      throw new LoggerError(
        "writeRejected",
        `Requested Samples has ${bytes.length} bytes; expected ${this.requestByteLength}`,
      );
    }
    this.requestedCounts.push(createView(bytes).getUint16(0, true));
  }
}
