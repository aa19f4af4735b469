import { parseHex } from "@/dev/simulator/byteEncoding";
import { createClimate } from "@/dev/simulator/climate";
import {
  encodeFinalFrame,
  encodeLivePayload,
  encodeSampleFrames,
  OPERATIONS,
} from "@/dev/simulator/ruuvi/firmwareCodec";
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
import { UART_RX, UART_TX } from "@/services/bluetooth/drivers/ruuvi/logCodec";
import { FIRMWARE_REVISION } from "@/services/bluetooth/standardGatt";
import type { Clock } from "@/types/ports.types";

const BLOCK_SAMPLE_COUNT = 250;
const FLASH_SLOT_COUNT = 14;

interface LogRequest {
  endpoint: number;
  now: number;
  since: number;
}

/** A RuuviTag with firmware 3.34. `serial` is its MAC. */
export class SimulatedRuuviTag extends SimulatedLogger {
  readonly maxDriftPpm = 50;
  readonly possibleFaults: readonly FaultKind[] = [
    ...TRANSFER_FAULT_KINDS,
    "clockDrift",
    "batteryChange",
    "logReset",
  ];
  /** Every log request received, oldest first. */
  readonly logRequests: LogRequest[] = [];
  /** How many frames the link carries in the five minutes after which the tag gives up. */
  maxTransferFrameCount = Infinity;

  constructor(clock: Clock, options: Partial<SimulatedLoggerOptions> = {}) {
    super(clock, {
      model: "ruuviTag",
      serial: "D4:7A:19:6C:52:B3",
      // The full flash slots and the block that is still in RAM.
      capacity: (FLASH_SLOT_COUNT + 1) * BLOCK_SAMPLE_COUNT - 1,
      eraseBlockSize: BLOCK_SAMPLE_COUNT,
      intervalMinutes: 5,
      climate: createClimate(40),
      ...options,
    });
  }

  getAdvertisementPackets(): AdvertisementPacket[] {
    return [
      {
        manufacturerData: Uint8Array.of(
          0x99,
          0x04,
          ...this.getLivePayload(),
          ...parseHex(this.serial),
        ),
      },
      { localName: `Ruuvi ${this.serial.replaceAll(":", "").slice(-4)}` },
    ];
  }

  protected createCharacteristics(): SimulatedCharacteristic[] {
    const variant = this.getIntervalMinutes() === 30 ? "longmem" : "default";
    return [
      {
        address: FIRMWARE_REVISION,
        read: () => new TextEncoder().encode(`Ruuvi FW v3.34.1+${variant}`),
      },
      { address: UART_RX, write: (bytes) => this.handleLogRequest(bytes) },
      {
        address: UART_TX,
        getLiveValue: () =>
          this.transmitter.isSending() ? null : this.getLivePayload(),
      },
    ];
  }

  protected override handleReboot(): void {
    this.log.eraseRecords();
  }

  protected *generateFrames({
    endpoint,
    now,
    since,
  }: LogRequest): Generator<TransferFrame> {
    // The tag stores uptime and converts it with each request's `now`.
    const timeOffset = now - Math.floor(this.getLoggerTime());
    let frameCount = 0;
    for (const index of this.listIndexesInSlotOrder(since - timeOffset)) {
      const { loggerTime, measurements } = this.log.getRecord(index);
      const frames = encodeSampleFrames(
        endpoint,
        loggerTime + timeOffset,
        measurements[0],
      );
      yield* frames.map((bytes, index) => ({
        bytes,
        recordCount: index === frames.length - 1 ? 1 : 0,
      }));
      frameCount += frames.length;
      if (frameCount > this.maxTransferFrameCount) break;
    }
    const operation =
      frameCount > this.maxTransferFrameCount
        ? OPERATIONS.timeout
        : OPERATIONS.value;
    yield { bytes: encodeFinalFrame(endpoint, operation), recordCount: 0 };
  }

  private getLivePayload(): Uint8Array {
    return encodeLivePayload(
      this.getLiveMeasurements()[0],
      this.state.batteryPct,
    );
  }

  private handleLogRequest(bytes: Uint8Array): void {
    const view = createView(bytes);
    const request = {
      endpoint: bytes[0],
      now: view.getUint32(3),
      since: view.getUint32(7),
    };
    this.logRequests.push(request);
    // Neither case gets a reply. Only a disconnect stops a running transfer.
    if (this.transmitter.isSending() || request.since >= request.now) return;
    this.startTransfer(UART_TX, this.generateFrames(request));
  }

  private listIndexesInSlotOrder(minLoggerTime: number): number[] {
    const { capacity, eraseBlockSize: blockSize } = this.log.geometry;
    const slotCount = Math.floor(capacity / blockSize);
    const getBlockIndex = (index: number): number =>
      Math.floor((index - this.log.state.startIndex) / blockSize);
    const ramBlockIndex = getBlockIndex(this.log.getEndIndex());
    const getSlot = (index: number): number =>
      getBlockIndex(index) === ramBlockIndex
        ? slotCount
        : getBlockIndex(index) % slotCount;
    const startsBlock = (index: number): boolean =>
      getBlockIndex(index) !== getBlockIndex(index - 1);

    return (
      this.log
        .listIndexes()
        .filter((index) => this.log.getRecordLoggerTime(index) >= minLoggerTime)
        // The firmware skips the first sample that is due, unless it starts a block.
        .filter((index, position) => position > 0 || startsBlock(index))
        .sort((first, second) => getSlot(first) - getSlot(second))
    );
  }
}
