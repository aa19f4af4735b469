// The tag's side of the RuuviTag protocol. Integers are big-endian.
import {
  encodeSaturated16,
  encodeUint16,
  encodeUint32,
} from "@/dev/simulator/byteEncoding";
import type { SimulatedMeasurement } from "@/dev/simulator/climate";
import { toHundredths } from "@/utils/units";

export const OPERATIONS = { value: 0x10, timeout: 0xe0 };

const ALL_ENDPOINT = 0x3a;
const PRESSURE_PA = 101_325;

/** Data format 5 without its MAC, which is also the live frame. */
export function encodeLivePayload(
  { tempC, rh }: SimulatedMeasurement,
  batteryPct: number,
): Uint8Array {
  const batteryMv = 2_400 + 6 * batteryPct;
  const accelerationBytes = [0, 0, 0, 0, 0x03, 0xe8];
  const counterBytes = [0, 0, 0];
  return Uint8Array.of(
    0x05,
    ...encodeSaturated16(tempC * 200, -0x7fff, 0x7fff).reverse(),
    ...encodeSaturated16(rh * 400, 0, 0xfffe).reverse(),
    ...encodeUint16(PRESSURE_PA - 50_000).reverse(),
    ...accelerationBytes,
    ...encodeUint16((batteryMv - 1_600) << 5).reverse(),
    ...counterBytes,
  );
}

/** One frame per requested quantity, in the order of firmware 3.34. */
export function encodeSampleFrames(
  endpoint: number,
  time: number,
  { tempC, rh }: SimulatedMeasurement,
): Uint8Array[] {
  return [
    { quantity: 0x31, value: toHundredths(rh) },
    { quantity: 0x32, value: PRESSURE_PA },
    { quantity: 0x30, value: toHundredths(tempC) },
  ]
    .filter(
      ({ quantity }) => endpoint === ALL_ENDPOINT || endpoint === quantity,
    )
    .map(({ quantity, value }) =>
      Uint8Array.of(
        endpoint,
        quantity,
        OPERATIONS.value,
        ...encodeUint32(time).reverse(),
        ...encodeUint32(value).reverse(),
      ),
    );
}

export function encodeFinalFrame(
  endpoint: number,
  operation: number,
): Uint8Array {
  return Uint8Array.of(
    endpoint,
    endpoint,
    operation,
    ...new Uint8Array(8).fill(0xff),
  );
}
