// The device's side of the Sensirion protocol, for the SHT4x sample layout.
import {
  encodeSaturated16,
  encodeUint16,
  encodeUint32,
  parseHex,
} from "@/dev/simulator/byteEncoding";
import type { SimulatedMeasurement } from "@/dev/simulator/climate";
import { createView } from "@/services/bluetooth/bytes";

export const SAMPLES_PER_FRAME = 4;

const ADVERTISEMENT_TYPE = 6;
const DOWNLOAD_TYPE = 5;
const FRAME_LENGTH = 20;

function encodeTicks({ tempC, rh }: SimulatedMeasurement): number[] {
  const fractions = [(tempC + 45) / 175, (rh + 6) / 125];
  return fractions.flatMap((fraction) =>
    encodeSaturated16(fraction * 0xffff, 0, 0xffff),
  );
}

function encodeFrame(frameNumber: number, payload: number[]): Uint8Array {
  const frame = new Uint8Array(FRAME_LENGTH);
  frame.set([...encodeUint16(frameNumber), ...payload]);
  return frame;
}

export function encodeManufacturerData(
  deviceId: string,
  measurement: SimulatedMeasurement,
): Uint8Array {
  return Uint8Array.of(
    0xd5,
    0x06,
    0,
    ADVERTISEMENT_TYPE,
    ...parseHex(deviceId),
    ...encodeTicks(measurement),
  );
}

export function encodeHeaderFrame(
  intervalMs: number,
  newestSampleAgeMs: number,
  sampleCount: number,
): Uint8Array {
  return encodeFrame(0, [
    ...encodeUint16(0),
    ...encodeUint16(DOWNLOAD_TYPE),
    ...encodeUint32(intervalMs),
    ...encodeUint32(newestSampleAgeMs),
    ...encodeUint16(sampleCount),
  ]);
}

export function encodeDataFrame(
  frameNumber: number,
  measurements: SimulatedMeasurement[],
): Uint8Array {
  return encodeFrame(frameNumber, measurements.flatMap(encodeTicks));
}

export function encodeFloat32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  createView(bytes).setFloat32(0, value, true);
  return bytes;
}
