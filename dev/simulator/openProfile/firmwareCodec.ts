// The firmware's side of docs/open-profile.md.
import { MINUTE_SECONDS } from "@/constants/time";
import {
  encodeSaturated16,
  encodeUint16,
  encodeUint32,
} from "@/dev/simulator/byteEncoding";
import type { SimulatedMeasurement } from "@/dev/simulator/climate";
import type { SimulatedRecord } from "@/dev/simulator/SimulatedLog";
import type { LogStatus } from "@/services/bluetooth/drivers/openProfile/codec";
import {
  FRAME_KINDS,
  INTERVAL_MINUTES_BY_CODE,
} from "@/services/bluetooth/drivers/openProfile/profile";
import { toHundredths } from "@/utils/units";

export function encodeIdentity(
  modelCode: number,
  serialNumber: number,
): number[] {
  return [modelCode, ...encodeUint32(serialNumber)];
}

export function encodeMeasurements(
  measurements: SimulatedMeasurement[],
): number[] {
  return measurements.flatMap(({ tempC, rh }) => [
    ...encodeSaturated16(toHundredths(tempC), -0x7fff, 0x7fff),
    ...encodeSaturated16(toHundredths(rh), 0, 0xfffe),
  ]);
}

export function encodeInfo(
  identity: number[],
  supportedIntervalMinutes: readonly number[],
  capacity: number,
): Uint8Array {
  const intervalMask = supportedIntervalMinutes.reduce(
    (mask, minutes) => mask | (1 << INTERVAL_MINUTES_BY_CODE.indexOf(minutes)),
    0,
  );
  return Uint8Array.of(
    ...identity,
    ...encodeUint16(intervalMask),
    ...encodeUint32(capacity),
  );
}

export function encodeStatus(status: LogStatus): Uint8Array {
  return Uint8Array.of(
    ...encodeUint32(status.logId),
    ...encodeUint32(status.oldestSeq),
    ...encodeUint32(status.newestSeq),
    ...encodeUint32(status.time),
    ...encodeUint16(status.clockEpoch),
  );
}

export function encodeRecordFrame(
  seq: number,
  record: SimulatedRecord,
): Uint8Array {
  return Uint8Array.of(
    FRAME_KINDS.record,
    ...encodeUint32(seq),
    ...encodeUint32(record.loggerTime),
    ...encodeUint16(record.clockEpoch),
    INTERVAL_MINUTES_BY_CODE.indexOf(record.intervalSeconds / MINUTE_SECONDS),
    ...encodeMeasurements(record.measurements),
  );
}

export function decodeCurrentTime(bytes: Uint8Array): number {
  const [yearLow, yearHigh, month, day, hour, minute, second] = bytes;
  return (
    Date.UTC(yearLow | (yearHigh << 8), month - 1, day, hour, minute, second) /
    1000
  );
}
