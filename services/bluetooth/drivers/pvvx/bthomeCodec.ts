// BTHome v2 service data. Object ids and sizes: github.com/Bluetooth-Devices/bthome-ble.
import { createView } from "@/services/bluetooth/bytes";
import type { Measurement } from "@/types/reading.types";

const VERSION = 2;
const ENCRYPTED_FLAG = 0b01;
const MAC_FLAG = 0b10;
const MAC_LENGTH = 6;

const LENGTH_PREFIXED_IDS = [0x53, 0x54];
/** Inclusive ranges of object ids by the byte length of their value. */
// prettier-ignore
const FIXED_LENGTH_OBJECTS = [
  { byteLength: 1, idRanges: [[0x00, 0x01], [0x09, 0x09], [0x0f, 0x11], [0x15, 0x2f], [0x3a, 0x3a],
                              [0x46, 0x46], [0x57, 0x59], [0x60, 0x60], [0x64, 0x64]] },
  { byteLength: 2, idRanges: [[0x02, 0x03], [0x06, 0x08], [0x0c, 0x0e], [0x12, 0x14], [0x3c, 0x3d],
                              [0x3f, 0x41], [0x43, 0x45], [0x47, 0x4a], [0x51, 0x52], [0x56, 0x56],
                              [0x5a, 0x5a], [0x5d, 0x5f], [0x61, 0x61]] },
  { byteLength: 3, idRanges: [[0x04, 0x05], [0x0a, 0x0b], [0x42, 0x42], [0x4b, 0x4b]] },
  { byteLength: 4, idRanges: [[0x3e, 0x3e], [0x4c, 0x50], [0x55, 0x55], [0x5b, 0x5c], [0x62, 0x63]] },
];

interface BthomePacket {
  isEncrypted: boolean;
  measurement: Measurement;
}

/** `valueBytes` is everything after the id. Null for an unknown id. */
function getValueLength(id: number, valueBytes: Uint8Array): number | null {
  if (LENGTH_PREFIXED_IDS.includes(id)) return 1 + valueBytes[0];
  const entry = FIXED_LENGTH_OBJECTS.find(({ idRanges }) =>
    idRanges.some(([firstId, lastId]) => id >= firstId && id <= lastId),
  );
  return entry?.byteLength ?? null;
}

function decodeObject(id: number, value: DataView): Partial<Measurement> {
  switch (id) {
    case 0x02:
      return { tempC: value.getInt16(0, true) / 100 };
    case 0x45:
      return { tempC: value.getInt16(0, true) / 10 };
    case 0x57:
      return { tempC: value.getInt8(0) };
    case 0x58:
      return { tempC: (value.getInt8(0) * 35) / 100 };
    case 0x03:
      return { rh: value.getUint16(0, true) / 100 };
    case 0x2e:
      return { rh: value.getUint8(0) };
    default:
      return {};
  }
}

/** Stops at an unknown id or a truncated value. The first value of a metric is the built-in sensor's. */
function decodeObjects(bytes: Uint8Array): Measurement {
  const measurement: Measurement = { tempC: null, rh: null };
  let remainingBytes = bytes;
  while (remainingBytes.length >= 2) {
    const id = remainingBytes[0];
    const valueBytes = remainingBytes.subarray(1);
    const valueLength = getValueLength(id, valueBytes);
    if (valueLength === null || valueLength > valueBytes.length) break;
    const values = decodeObject(id, createView(valueBytes));
    measurement.tempC ??= values.tempC ?? null;
    measurement.rh ??= values.rh ?? null;
    remainingBytes = valueBytes.subarray(valueLength);
  }
  return measurement;
}

/** Null for another BTHome version. */
export function decodeBthome(bytes: Uint8Array): BthomePacket | null {
  const deviceInfo = bytes[0];
  if (deviceInfo >> 5 !== VERSION) return null;
  if (deviceInfo & ENCRYPTED_FLAG) {
    return { isEncrypted: true, measurement: { tempC: null, rh: null } };
  }
  const objectsOffset = deviceInfo & MAC_FLAG ? 1 + MAC_LENGTH : 1;
  return {
    isEncrypted: false,
    measurement: decodeObjects(bytes.subarray(objectsOffset)),
  };
}
