import { DAY_SECONDS } from "@/constants/time";
import { createClimate } from "@/dev/simulator/climate";
import { protectCharacteristic } from "@/dev/simulator/pairing";
import {
  decodeIntervalSeconds,
  encodeBthomePackets,
  encodeClockReply,
  encodeConfigReply,
  encodeDeviceInfo,
  encodeLiveFrame,
  encodeMacReply,
  encodeRecordFrame,
  END_FRAME,
} from "@/dev/simulator/pvvx/firmwareCodec";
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
import { BTHOME_UUID } from "@/services/bluetooth/drivers/pvvx/advertisementCodec";
import { MAX_DRIFT_PPM } from "@/services/bluetooth/drivers/pvvx/clockAnchors";
import { COMMAND_CHARACTERISTIC } from "@/services/bluetooth/drivers/pvvx/commandCodec";
import { BATTERY_LEVEL } from "@/services/bluetooth/standardGatt";
import type { Clock } from "@/types/ports.types";

const SECTOR_RECORD_COUNT = 409;
const SECTOR_COUNT = 52;
// Longer than a full log at the longest interval, so that every backfilled record follows it.
const INITIAL_CLOCK_AGE_SECONDS = 2_000 * DAY_SECONDS;

/** An LYWSD03MMC with pvvx firmware 5.8. `serial` is its MAC. */
export class SimulatedPvvxThermometer extends SimulatedLogger {
  readonly maxDriftPpm = MAX_DRIFT_PPM;
  readonly possibleFaults: readonly FaultKind[] = [
    ...TRANSFER_FAULT_KINDS,
    "rejectedWrite",
    "clockOffset",
    "clockDrift",
    "batteryChange",
    "logReset",
  ];
  /** Every command received, oldest first. */
  readonly receivedCommands: Uint8Array[] = [];
  localName = `ATC_${this.serial.replaceAll(":", "").slice(-6)}`;
  hasHistory = true;
  /** False stands for a PIN that the user did not enter. */
  isPaired = true;
  /** How many of the next replies are lost, as before a subscription is active. */
  lostReplyCount = 0;
  private isLiveStarted = false;

  constructor(clock: Clock, options: Partial<SimulatedLoggerOptions> = {}) {
    super(clock, {
      model: "pvvx",
      serial: "A4:C1:38:3E:90:6D",
      capacity: SECTOR_COUNT * SECTOR_RECORD_COUNT - 1,
      eraseBlockSize: SECTOR_RECORD_COUNT,
      intervalMinutes: 30,
      climate: createClimate(70),
      ...options,
    });
    this.state.registers.lastSetTime =
      this.getLoggerTime() - INITIAL_CLOCK_AGE_SECONDS;
  }

  getAdvertisementPackets(): AdvertisementPacket[] {
    const packets = encodeBthomePackets(
      this.getLiveMeasurements()[0],
      this.state.batteryPct,
    );
    return packets.map((bytes) => ({
      localName: this.localName,
      serviceData: { [BTHOME_UUID]: bytes },
    }));
  }

  protected override jumpClock(loggerTime: number): void {
    super.jumpClock(loggerTime);
    this.state.registers.lastSetTime = loggerTime;
  }

  /** The clock resumes 5 s after the last record, or at 0 when the current sector is empty. */
  protected override handleReboot(): void {
    const endIndex = this.log.getEndIndex();
    const isSectorEmpty =
      (endIndex - this.log.state.startIndex) %
        this.log.geometry.eraseBlockSize ===
      0;
    this.jumpClock(
      isSectorEmpty ? 0 : this.log.getRecord(endIndex - 1).loggerTime + 5,
    );
    this.state.registers.lastSetTime = 0;
  }

  protected createCharacteristics(): SimulatedCharacteristic[] {
    this.isLiveStarted = false;
    const commandCharacteristic: SimulatedCharacteristic = {
      address: COMMAND_CHARACTERISTIC,
      write: (command) => {
        this.receivedCommands.push(command);
        const reply = this.handleCommand(command[0], command.subarray(1));
        if (reply) this.sendReply(reply);
      },
      getLiveValue: () =>
        this.isLiveStarted
          ? encodeLiveFrame(this.getLiveMeasurements()[0])
          : null,
    };
    return [
      {
        address: BATTERY_LEVEL,
        read: () => Uint8Array.of(this.state.batteryPct),
      },
      this.isPaired
        ? commandCharacteristic
        : protectCharacteristic(commandCharacteristic),
    ];
  }

  /** Index 1 is the newest record at the time of the request. */
  protected *generateFrames(
    skipCount: number,
    lastIndex: number,
  ): Generator<TransferFrame> {
    const endIndex = this.log.getEndIndex();
    const maxIndex = Math.min(lastIndex, this.log.getRecordCount());
    for (let index = skipCount + 1; index <= maxIndex; index++) {
      yield {
        bytes: encodeRecordFrame(index, this.log.getRecord(endIndex - index)),
        recordCount: 1,
      };
    }
    yield { bytes: END_FRAME, recordCount: 0 };
  }

  private sendReply(reply: Uint8Array): void {
    if (this.lostReplyCount > 0) this.lostReplyCount--;
    else this.connection?.sendNotification(COMMAND_CHARACTERISTIC, reply);
  }

  /** Returns the reply, if the command has one. */
  private handleCommand(
    opcode: number,
    payload: Uint8Array,
  ): Uint8Array | null {
    switch (opcode) {
      case 0x00:
        return encodeDeviceInfo(this.hasHistory);
      case 0x10:
        return encodeMacReply(this.serial);
      case 0x23:
        return this.handleClockCommand(payload);
      case 0x33:
        return this.handleLiveCommand(payload);
      case 0x35:
        return this.handleLogCommand(payload);
      case 0x55:
        return this.handleConfigCommand(payload);
      default:
        return Uint8Array.of(opcode, 0xff);
    }
  }

  private handleClockCommand(payload: Uint8Array): Uint8Array {
    if (payload.length > 0 && !this.takeRejection("clock"))
      this.jumpClock(createView(payload).getUint32(0, true));
    return encodeClockReply(
      this.getLoggerTime(),
      this.state.registers.lastSetTime,
    );
  }

  private handleLiveCommand([frameCount]: Uint8Array): Uint8Array {
    this.isLiveStarted = frameCount !== 0;
    this.clock.startTimer(0, () => this.connection?.sendLiveValues());
    return Uint8Array.of(0x33, frameCount);
  }

  private handleLogCommand(payload: Uint8Array): null {
    const view = createView(payload);
    const lastIndex = view.getUint16(0, true);
    if (lastIndex === 0) this.transmitter.stopTransfer();
    else
      this.startTransfer(
        COMMAND_CHARACTERISTIC,
        this.generateFrames(view.getUint16(2, true), lastIndex),
      );
    return null;
  }

  private handleConfigCommand(config: Uint8Array): Uint8Array {
    if (config.length > 0 && !this.takeRejection("interval")) {
      this.log.updateSettings({
        intervalSeconds: decodeIntervalSeconds(config),
      });
    }
    return encodeConfigReply(this.log.getSettings().intervalSeconds);
  }
}
