// Pure decoders and encoders for docs/open-profile.md. Integers are little-endian.
import { LOGGER_MODELS } from "@/constants/loggerModels";
import { MINUTE_SECONDS } from "@/constants/time";
import { createCheckedView, createView } from "@/services/bluetooth/bytes";
import {
  FRAME_KINDS,
  INTERVAL_MINUTES_BY_CODE,
  MISSING_RH,
  MISSING_TEMPERATURE,
  PROFILE_MODELS,
  SERVICE_UUID,
} from "@/services/bluetooth/drivers/openProfile/profile";
import type { AdvertisedLogger } from "@/services/bluetooth/LoggerDriver";
import type { EpochSeconds } from "@/types/common.types";
import type { LoggerModel } from "@/types/logger.types";
import type { Advertisement } from "@/types/radio.types";
import type { ChannelMeasurement } from "@/types/transport.types";
import { LoggerError } from "@/utils/loggerError";

const IDENTITY_LENGTH = 5;
const VALUE_PAIR_LENGTH = 4;
const RECORD_HEADER_LENGTH = 12;

interface Identity {
  model: LoggerModel;
  serial: string;
}

export interface LoggerInfo extends Identity {
  supportedIntervalMinutes: number[];
  recordCapacity: number;
}

export interface LogStatus {
  logId: number;
  /** newestSeq + 1 when the log is empty. */
  oldestSeq: number;
  newestSeq: number;
  time: EpochSeconds;
  clockEpoch: number;
}

export interface RecordFrame {
  kind: "record";
  seq: number;
  time: EpochSeconds;
  clockEpoch: number;
  intervalSeconds: number;
  measurements: ChannelMeasurement[];
}

type HistoryFrame = RecordFrame | { kind: "end"; requestId: number };

function decodeIdentity(bytes: Uint8Array): Identity | null {
  const entry = PROFILE_MODELS.find(({ code }) => code === bytes[0]);
  if (!entry || bytes.length < IDENTITY_LENGTH) return null;
  const digits = String(createView(bytes).getUint32(1, true)).padStart(6, "0");
  return { model: entry.model, serial: `${entry.serialPrefix}-${digits}` };
}

/** One measurement per channel of `model`, or none when `bytes` is too short for all of them. */
export function decodeMeasurements(
  bytes: Uint8Array,
  model: LoggerModel,
): ChannelMeasurement[] {
  const { channels } = LOGGER_MODELS[model];
  if (bytes.length < channels.length * VALUE_PAIR_LENGTH) return [];
  const view = createView(bytes);
  return channels.map((channel, index) => {
    const temperature = view.getInt16(index * VALUE_PAIR_LENGTH, true);
    const rh = view.getUint16(index * VALUE_PAIR_LENGTH + 2, true);
    return {
      channel,
      tempC: temperature === MISSING_TEMPERATURE ? null : temperature / 100,
      rh: rh === MISSING_RH ? null : rh / 100,
    };
  });
}

export function decodeAdvertisement({
  serviceData,
}: Advertisement): AdvertisedLogger | null {
  const bytes = serviceData[SERVICE_UUID];
  const identity = bytes && decodeIdentity(bytes);
  if (!identity) return null;
  const measurements = decodeMeasurements(
    bytes.subarray(IDENTITY_LENGTH),
    identity.model,
  );
  return { ...identity, measurements, notice: null };
}

export function decodeInfo(bytes: Uint8Array): LoggerInfo {
  const view = createCheckedView(bytes, 11, "Info");
  const identity = decodeIdentity(bytes);
  if (!identity)
    throw new LoggerError(
      "unsupportedDevice",
      `Unknown model code ${bytes[0]}`,
    );
  const intervalMask = view.getUint16(5, true);
  return {
    ...identity,
    supportedIntervalMinutes: INTERVAL_MINUTES_BY_CODE.filter(
      (_, code) => intervalMask & (1 << code),
    ),
    recordCapacity: view.getUint32(7, true),
  };
}

export function decodeStatus(bytes: Uint8Array): LogStatus {
  const view = createCheckedView(bytes, 18, "Status");
  const oldestSeq = view.getUint32(4, true);
  const newestSeq = view.getUint32(8, true);
  if (oldestSeq < 1 || oldestSeq > newestSeq + 1) {
    throw new LoggerError(
      "malformedData",
      `Status has oldestSeq ${oldestSeq} with newestSeq ${newestSeq}`,
    );
  }
  return {
    logId: view.getUint32(0, true),
    oldestSeq,
    newestSeq,
    time: view.getUint32(12, true),
    clockEpoch: view.getUint16(16, true),
  };
}

export function decodeIntervalMinutes(bytes: Uint8Array): number {
  const code = createCheckedView(bytes, 1, "Interval").getUint8(0);
  const minutes = INTERVAL_MINUTES_BY_CODE[code];
  if (minutes) return minutes;
  throw new LoggerError("malformedData", `Unknown interval code ${code}`);
}

/** Null for a truncated frame or one of an unknown kind; the transfer treats either as lost. */
export function decodeHistoryFrame(
  bytes: Uint8Array,
  model: LoggerModel,
): HistoryFrame | null {
  if (bytes[0] === FRAME_KINDS.end && bytes.length >= 2)
    return { kind: "end", requestId: bytes[1] };
  if (bytes[0] !== FRAME_KINDS.record) return null;
  const measurements = decodeMeasurements(
    bytes.subarray(RECORD_HEADER_LENGTH),
    model,
  );
  const intervalMinutes = INTERVAL_MINUTES_BY_CODE[bytes[11]];
  if (measurements.length === 0 || !intervalMinutes) return null;
  const view = createView(bytes);
  return {
    kind: "record",
    seq: view.getUint32(1, true),
    time: view.getUint32(5, true),
    clockEpoch: view.getUint16(9, true),
    intervalSeconds: intervalMinutes * MINUTE_SECONDS,
    measurements,
  };
}

export interface PageRequest {
  requestId: number;
  firstSeq: number;
  recordCount: number;
}

export function encodePageRequest(request: PageRequest): Uint8Array {
  const bytes = new Uint8Array(7);
  const view = createView(bytes);
  view.setUint8(0, request.requestId);
  view.setUint32(1, request.firstSeq, true);
  view.setUint16(5, request.recordCount, true);
  return bytes;
}

const EXTERNAL_REFERENCE_REASON = 0b10;

/** The standard Current Time value, in UTC. */
export function encodeCurrentTime(time: EpochSeconds): Uint8Array {
  const date = new Date(time * 1000);
  const year = date.getUTCFullYear();
  const isoWeekday = date.getUTCDay() || 7;
  return Uint8Array.of(
    year & 0xff,
    year >> 8,
    date.getUTCMonth() + 1,
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
    date.getUTCSeconds(),
    isoWeekday,
    0,
    EXTERNAL_REFERENCE_REASON,
  );
}
