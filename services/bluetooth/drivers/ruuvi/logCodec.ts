// github.com/ruuvi/docs, communication/bluetooth-connection/nordic-uart-service-nus/log-read.md.
import { createView } from "@/services/bluetooth/bytes";
import type { EpochSeconds } from "@/types/common.types";
import type { Measurement } from "@/types/reading.types";

const SERVICE_UUID = "6e400001-b5a3-f393-e0a9-e50e24dcca9e";
export const UART_RX = {
  serviceUuid: SERVICE_UUID,
  characteristicUuid: "6e400002-b5a3-f393-e0a9-e50e24dcca9e",
};
export const UART_TX = {
  serviceUuid: SERVICE_UUID,
  characteristicUuid: "6e400003-b5a3-f393-e0a9-e50e24dcca9e",
};

const FRAME_LENGTH = 11;
const ENDPOINTS = { tempC: 0x30, rh: 0x31, all: 0x3a };
const PRESSURE_ENDPOINT = 0x32;
const READ_OPERATION = 0x11;
const VALUE_OPERATION = 0x10;
const REFUSED_OPERATION = 0xea;
// 0xf0 up to firmware 3.31, 0xe0 in 3.34.
const TIMEOUT_OPERATIONS = [0xf0, 0xe0];
// For temperature the same bits are also a real -0.01 °C.
const MISSING_RH = -1;

export type LogEndpoint = keyof typeof ENDPOINTS;

/** The values of one time. A metric is undefined until its frame arrives, and null when the tag has no value. */
export interface LogSample extends Partial<Measurement> {
  time: EpochSeconds;
}

export type LogFrame =
  | { kind: "value"; sample: LogSample }
  | { kind: "end" | "timeout" | "refused" };

export function encodeLogRequest(
  endpoint: LogEndpoint,
  now: EpochSeconds,
  since: EpochSeconds,
): Uint8Array {
  const bytes = new Uint8Array(FRAME_LENGTH);
  bytes.set([ENDPOINTS[endpoint], ENDPOINTS[endpoint], READ_OPERATION]);
  const view = createView(bytes);
  view.setUint32(3, now);
  view.setUint32(7, since);
  return bytes;
}

function decodeSample(bytes: Uint8Array): LogSample | null {
  const view = createView(bytes);
  const time = view.getUint32(3);
  const value = view.getInt32(7);
  switch (bytes[1]) {
    case ENDPOINTS.tempC:
      return { time, tempC: value / 100 };
    case ENDPOINTS.rh:
      return { time, rh: value === MISSING_RH ? null : value / 100 };
    case PRESSURE_ENDPOINT:
      return { time };
    default:
      return null;
  }
}

/** Null for a live frame, a truncated frame or one of an unknown kind. */
export function decodeLogFrame(bytes: Uint8Array): LogFrame | null {
  if (bytes.length !== FRAME_LENGTH) return null;
  if (!Object.values(ENDPOINTS).includes(bytes[0])) return null;
  const operation = bytes[2];
  if (TIMEOUT_OPERATIONS.includes(operation)) return { kind: "timeout" };
  if (operation === REFUSED_OPERATION) return { kind: "refused" };
  if (operation !== VALUE_OPERATION) return null;
  if (bytes.subarray(3).every((byte) => byte === 0xff)) return { kind: "end" };
  const sample = decodeSample(bytes);
  return sample && { kind: "value", sample };
}

/** Joins on time, since the order of frames varies. Keeps the order of first arrival. */
export function joinSamples(partialSamples: LogSample[]): LogSample[] {
  const samplesByTime = new Map<EpochSeconds, LogSample>();
  for (const sample of partialSamples) {
    samplesByTime.set(sample.time, {
      ...samplesByTime.get(sample.time),
      ...sample,
    });
  }
  return [...samplesByTime.values()];
}
