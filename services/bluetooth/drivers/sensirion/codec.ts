// github.com/Sensirion/ble-services (ble-services.yml, BleDataDownload.png); sample layouts
// are listed in github.com/Sensirion/arduino-upt-core.
import {
  createCheckedView,
  createView,
  formatHex,
} from "@/services/bluetooth/bytes";
import type { Measurement } from "@/types/reading.types";
import { LoggerError } from "@/utils/loggerError";

const COMPANY_ID = 0x06d5;
const ADVERTISEMENT_HEADER_LENGTH = 6;
const VALUES_ON = 0x00;
const VALUES_OFF = 0xff;
const FRAME_LENGTH = 20;
const FRAME_NUMBER_LENGTH = 2;
const TICKS_LENGTH = 4;
const MAX_TICKS = 0xffff;

/** Every layout starts with temperature ticks, then RH ticks. */
interface SampleLayout {
  advertisementTypes: number[];
  downloadTypes: number[];
  byteLength: number;
  hasSht4xRhScale?: boolean;
}

const SAMPLE_LAYOUTS: SampleLayout[] = [
  {
    advertisementTypes: [6],
    downloadTypes: [5],
    byteLength: 4,
    hasSht4xRhScale: true,
  },
  { advertisementTypes: [4], downloadTypes: [0], byteLength: 4 },
  { advertisementTypes: [3, 10, 14], downloadTypes: [1, 9, 13], byteLength: 6 },
  {
    advertisementTypes: [8, 12, 16, 22, 28, 30, 40],
    downloadTypes: [7, 11, 15, 21, 27, 29, 39],
    byteLength: 8,
  },
  { advertisementTypes: [24], downloadTypes: [23], byteLength: 10 },
  {
    advertisementTypes: [20, 26, 31],
    downloadTypes: [19, 25, 30],
    byteLength: 12,
  },
];

interface SensirionAdvertisement {
  /** The last two bytes of the MAC, as four upper-case hex digits. */
  deviceId: string;
  measurement: Measurement;
}

export interface TransferHeader {
  layout: SampleLayout;
  intervalMs: number;
  newestSampleAgeMs: number;
  sampleCount: number;
}

export interface LogSample {
  /** The raw ticks in hex. */
  key: string;
  measurement: Measurement;
}

function decodeTicks(ticks: Uint8Array, layout: SampleLayout): Measurement {
  const view = createView(ticks);
  const rhFraction = view.getUint16(2, true) / MAX_TICKS;
  return {
    tempC: -45 + (175 * view.getUint16(0, true)) / MAX_TICKS,
    rh: layout.hasSht4xRhScale ? -6 + 125 * rhFraction : 100 * rhFraction,
  };
}

/** Null for another company's data, or a sample type without temperature and RH. */
export function decodeManufacturerData(
  bytes: Uint8Array,
): SensirionAdvertisement | null {
  if (bytes.length < ADVERTISEMENT_HEADER_LENGTH) return null;
  if (createView(bytes).getUint16(0, true) !== COMPANY_ID) return null;
  const deviceId = formatHex(bytes.subarray(4, 6)).toUpperCase();
  const withoutValues = { deviceId, measurement: { tempC: null, rh: null } };
  if (bytes[2] === VALUES_OFF) return withoutValues;

  const layout = SAMPLE_LAYOUTS.find(({ advertisementTypes }) =>
    advertisementTypes.includes(bytes[3]),
  );
  if (bytes[2] !== VALUES_ON || !layout) return null;
  const ticks = bytes.subarray(6, 10);
  // The SHT43 sends all ones until its first measurement.
  const hasValues =
    ticks.length === TICKS_LENGTH && ticks.some((byte) => byte !== 0xff);
  if (!hasValues) return withoutValues;
  return { deviceId, measurement: decodeTicks(ticks, layout) };
}

/** A float32, or the u8 that the service description gives for RH. Null for anything else. */
export function decodeLiveValue(bytes: Uint8Array): number | null {
  if (bytes.length === 1) return bytes[0];
  if (bytes.length !== 4) return null;
  const value = createView(bytes).getFloat32(0, true);
  return Number.isFinite(value) ? value : null;
}

export function decodeIntervalMs(bytes: Uint8Array): number {
  return createCheckedView(bytes, 4, "Logging Interval").getUint32(0, true);
}

/** Documented as a u16, which the open firmwares pad to four bytes. */
export function decodeSampleCount(bytes: Uint8Array): number {
  return createCheckedView(bytes, 2, "Available Samples").getUint16(0, true);
}

export function encodeUnsigned(value: number, byteLength: 2 | 4): Uint8Array {
  const bytes = new Uint8Array(4);
  createView(bytes).setUint32(0, value, true);
  return bytes.slice(0, byteLength);
}

/** 0 is the header. Null for a truncated frame. */
export function decodeFrameNumber(frame: Uint8Array): number | null {
  if (frame.length < FRAME_LENGTH) return null;
  return createView(frame).getUint16(0, true);
}

export function decodeTransferHeader(frame: Uint8Array): TransferHeader {
  const view = createCheckedView(frame, FRAME_LENGTH, "Transfer header");
  const downloadType = view.getUint16(4, true);
  const layout = SAMPLE_LAYOUTS.find(({ downloadTypes }) =>
    downloadTypes.includes(downloadType),
  );
  if (!layout) {
    throw new LoggerError(
      "unsupportedDevice",
      `Transfer header has unknown download type ${downloadType}`,
    );
  }
  const intervalMs = view.getUint32(6, true);
  if (intervalMs === 0) {
    throw new LoggerError("malformedData", "Transfer header has intervalMs 0");
  }
  return {
    layout,
    intervalMs,
    newestSampleAgeMs: view.getUint32(10, true),
    sampleCount: view.getUint16(14, true),
  };
}

/** By the nominal interval. Index 0 is the oldest sample of the transfer. */
export function getSampleAgeMs(header: TransferHeader, index: number): number {
  const newerCount = header.sampleCount - 1 - index;
  return header.newestSampleAgeMs + newerCount * header.intervalMs;
}

/** At most `maxCount` samples, since the last frame's zero padding would decode as -45 °C. */
export function decodeDataFrame(
  frame: Uint8Array,
  layout: SampleLayout,
  maxCount: number,
): LogSample[] {
  const payload = frame.subarray(FRAME_NUMBER_LENGTH, FRAME_LENGTH);
  const slotCount = Math.floor(payload.length / layout.byteLength);
  return Array.from({ length: Math.min(slotCount, maxCount) }, (_, index) => {
    const offset = index * layout.byteLength;
    const ticks = payload.subarray(offset, offset + TICKS_LENGTH);
    return { key: formatHex(ticks), measurement: decodeTicks(ticks, layout) };
  });
}
