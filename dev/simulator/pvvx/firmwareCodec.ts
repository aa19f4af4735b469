// The thermometer's side of the pvvx protocol.
import {
  encodeSaturated16,
  encodeUint16,
  encodeUint32,
  parseHex,
} from "@/dev/simulator/byteEncoding";
import type { SimulatedMeasurement } from "@/dev/simulator/climate";
import type { SimulatedRecord } from "@/dev/simulator/SimulatedLog";

export const END_FRAME = Uint8Array.of(0x35, 0, 0);

const BCD_VERSION = 0x58;
const BATTERY_MV = 2_950;
const BTHOME_V2 = 0x40;
const ADVERTISING_STEP_SECONDS = 0.0625;

function encodeMeasurement({
  tempC,
  rh,
}: SimulatedMeasurement): [number[], number[]] {
  return [
    encodeSaturated16(tempC * 100, -0x8000, 0x7fff),
    encodeSaturated16(rh * 100, 0, 0xffff),
  ];
}

/** The two packets that the firmware alternates: one with values, one with only the voltage. */
export function encodeBthomePackets(
  measurement: SimulatedMeasurement,
  batteryPct: number,
): Uint8Array[] {
  const [temperature, rh] = encodeMeasurement(measurement);
  return [
    Uint8Array.of(
      BTHOME_V2,
      0x00,
      1,
      0x01,
      batteryPct,
      0x02,
      ...temperature,
      0x03,
      ...rh,
    ),
    Uint8Array.of(BTHOME_V2, 0x00, 2, 0x0c, ...encodeUint16(BATTERY_MV)),
  ];
}

export function encodeDeviceInfo(hasHistory: boolean): Uint8Array {
  const features = hasHistory ? 0b1_0111 : 0b0_0111;
  return Uint8Array.of(
    0x00,
    0,
    0,
    0,
    BCD_VERSION,
    0,
    0,
    0,
    ...encodeUint32(features),
  );
}

export function encodeMacReply(mac: string): Uint8Array {
  return Uint8Array.of(0x10, 8, ...parseHex(mac).reverse(), 0, 0);
}

export function encodeClockReply(
  time: number,
  lastSetTime: number,
): Uint8Array {
  return Uint8Array.of(
    0x23,
    ...encodeUint32(time),
    ...encodeUint32(lastSetTime),
  );
}

/** Assumes the default advertising period of 2.5 s. */
export function encodeConfigReply(intervalSeconds: number): Uint8Array {
  const advertisementCount = intervalSeconds / 2.5;
  const measureFactor = Math.max(4, Math.ceil(advertisementCount / 180));
  const averagingCount = advertisementCount / measureFactor;
  const flagBytes = [0x03, 0x00, 0x0a, 0x06];
  const radioAndDisplayBytes = [0xbf, 0x31, 0x37, 0x00];
  return Uint8Array.of(
    0x55,
    BCD_VERSION,
    ...flagBytes,
    40,
    measureFactor,
    ...radioAndDisplayBytes,
    averagingCount,
  );
}

export function decodeIntervalSeconds(config: Uint8Array): number {
  return config[4] * ADVERTISING_STEP_SECONDS * config[5] * config[10];
}

export function encodeLiveFrame(measurement: SimulatedMeasurement): Uint8Array {
  return Uint8Array.of(
    0x33,
    ...encodeUint16(BATTERY_MV),
    ...encodeMeasurement(measurement).flat(),
    0,
    0,
    0,
  );
}

export function encodeRecordFrame(
  index: number,
  record: SimulatedRecord,
): Uint8Array {
  const batteryNoiseMv = record.index % 17;
  return Uint8Array.of(
    0x35,
    ...encodeUint16(index),
    ...encodeUint32(record.loggerTime),
    ...encodeMeasurement(record.measurements[0]).flat(),
    ...encodeUint16(BATTERY_MV + batteryNoiseMv),
  );
}
