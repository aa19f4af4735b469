// github.com/pvvx/ATC_MiThermometer, src/cmd_parser.h and src/logger.h.
// This file builds every command that the driver sends. A command's length changes its meaning:
// 10 reads the MAC, but 10 00 erases its flash sector. Never pad one.
import {
  createCheckedView,
  createView,
  formatHex,
} from "@/services/bluetooth/bytes";
import { formatMac } from "@/services/bluetooth/drivers/shared/macAddress";
import { createStandardAddress } from "@/services/bluetooth/standardGatt";
import type { EpochSeconds } from "@/types/common.types";
import type { Measurement } from "@/types/reading.types";

export const COMMAND_CHARACTERISTIC = createStandardAddress("1f10", "1f1f");
export const MAX_LOG_INDEX = 0xffff;
/** Longer intervals need a measure factor beyond its documented range. */
export const SUPPORTED_INTERVAL_MINUTES = [1, 5, 15, 30, 60, 120];

const OPCODES = {
  deviceInfo: 0x00,
  mac: 0x10,
  clock: 0x23,
  live: 0x33,
  log: 0x35,
  config: 0x55,
};
const HISTORY_FEATURE = 1 << 4;
const LIVE_FRAME_MIN_LENGTH = 7;
const RECORD_FRAME_LENGTH = 13;
const END_FRAME_HEX = "350000";
const CONFIG_LENGTH = 11;
// The recording interval is the product of these three bytes, in steps of 62.5 ms.
const CONFIG_OFFSETS = {
  advertisingSteps: 4,
  measureFactor: 5,
  averagingCount: 10,
};
const ADVERTISING_STEPS_PER_MINUTE = 960;
const DEFAULT_ADVERTISING_STEPS = 40;
const DEFAULT_MEASURE_FACTOR = 4;
const MAX_AVERAGING_COUNT = 180;

export const COMMANDS = {
  readDeviceInfo: Uint8Array.of(OPCODES.deviceInfo),
  readMac: Uint8Array.of(OPCODES.mac),
  readClock: Uint8Array.of(OPCODES.clock),
  readConfig: Uint8Array.of(OPCODES.config),
  startLive: Uint8Array.of(OPCODES.live, 0xff),
  stopLog: Uint8Array.of(OPCODES.log, 0, 0),
};

export interface Config {
  firmware: string;
  /** Null when logging is off. */
  intervalMinutes: number | null;
  bytes: Uint8Array;
}

interface ClockReply {
  time: EpochSeconds;
  /** 0 after a reboot. Null on builds that do not report it. */
  lastSetTime: EpochSeconds | null;
}

export interface LogEntry {
  /** Time, values and battery voltage as stored, in hex. */
  key: string;
  time: EpochSeconds;
  measurement: Measurement;
}

/** Index 1 is the newest record, so indexes move between requests. */
type LogFrame =
  { kind: "record"; index: number; entry: LogEntry } | { kind: "end" };

export function encodeSetClock(time: EpochSeconds): Uint8Array {
  const bytes = Uint8Array.of(OPCODES.clock, 0, 0, 0, 0);
  createView(bytes).setUint32(1, time, true);
  return bytes;
}

/** Requests indexes skipCount + 1 to lastIndex. */
export function encodeLogRequest(
  skipCount: number,
  lastIndex: number,
): Uint8Array {
  const bytes = Uint8Array.of(OPCODES.log, 0, 0, 0, 0);
  const view = createView(bytes);
  view.setUint16(1, lastIndex, true);
  view.setUint16(3, skipCount, true);
  return bytes;
}

/** Keeps every other setting. Unlike the reply, the command has no version byte. */
export function encodeSetInterval(config: Config, minutes: number): Uint8Array {
  const advertisementCount =
    (minutes * ADVERTISING_STEPS_PER_MINUTE) / DEFAULT_ADVERTISING_STEPS;
  const measureFactor = Math.max(
    DEFAULT_MEASURE_FACTOR,
    advertisementCount / MAX_AVERAGING_COUNT,
  );
  const bytes = config.bytes.slice();
  bytes[CONFIG_OFFSETS.advertisingSteps] = DEFAULT_ADVERTISING_STEPS;
  bytes[CONFIG_OFFSETS.measureFactor] = measureFactor;
  bytes[CONFIG_OFFSETS.averagingCount] = advertisementCount / measureFactor;
  return Uint8Array.of(OPCODES.config, ...bytes);
}

/** Also false for the two-byte reply of firmware that predates the device info command. */
export function decodeHasHistory(reply: Uint8Array): boolean {
  return reply.length >= 12 && (reply[8] & HISTORY_FEATURE) !== 0;
}

export function decodeMacReply(reply: Uint8Array): string {
  createCheckedView(reply, 8, "MAC reply");
  return formatMac(reply.slice(2, 8).reverse());
}

export function decodeClockReply(reply: Uint8Array): ClockReply {
  const view = createCheckedView(reply, 5, "Clock reply");
  return {
    time: view.getUint32(1, true),
    lastSetTime: reply.length >= 9 ? view.getUint32(5, true) : null,
  };
}

export function decodeConfigReply(reply: Uint8Array): Config {
  const view = createCheckedView(reply, 2 + CONFIG_LENGTH, "Config reply");
  const bcdVersion = view.getUint8(1);
  const bytes = reply.slice(2, 2 + CONFIG_LENGTH);
  const stepCount =
    bytes[CONFIG_OFFSETS.advertisingSteps] *
    bytes[CONFIG_OFFSETS.measureFactor] *
    bytes[CONFIG_OFFSETS.averagingCount];
  return {
    firmware: `${bcdVersion >> 4}.${bcdVersion & 0x0f}`,
    intervalMinutes:
      stepCount === 0 ? null : stepCount / ADVERTISING_STEPS_PER_MINUTE,
    bytes,
  };
}

/** The temperature and RH pair of live frames, records and the custom advertisement. */
export function decodeMeasurement(view: DataView, offset: number): Measurement {
  return {
    tempC: view.getInt16(offset, true) / 100,
    rh: view.getUint16(offset + 2, true) / 100,
  };
}

/** Null for any other frame, such as the two-byte echo of the start command. */
export function decodeLiveFrame(frame: Uint8Array): Measurement | null {
  if (frame[0] !== OPCODES.live || frame.length < LIVE_FRAME_MIN_LENGTH)
    return null;
  return decodeMeasurement(createView(frame), 3);
}

/** Null for a truncated frame or one of another kind. */
export function decodeLogFrame(frame: Uint8Array): LogFrame | null {
  if (frame[0] !== OPCODES.log) return null;
  if (frame.length < RECORD_FRAME_LENGTH) {
    return formatHex(frame) === END_FRAME_HEX ? { kind: "end" } : null;
  }
  const view = createView(frame);
  const entry = {
    key: formatHex(frame.subarray(3, RECORD_FRAME_LENGTH)),
    time: view.getUint32(3, true),
    measurement: decodeMeasurement(view, 7),
  };
  return { kind: "record", index: view.getUint16(1, true), entry };
}
