// The custom, atc1441 and BTHome formats: github.com/pvvx/ATC_MiThermometer, README.md and src/custom_beacon.h.
import { createView } from "@/services/bluetooth/bytes";
import { decodeBthome } from "@/services/bluetooth/drivers/pvvx/bthomeCodec";
import { decodeMeasurement } from "@/services/bluetooth/drivers/pvvx/commandCodec";
import { formatMac } from "@/services/bluetooth/drivers/shared/macAddress";
import { expandUuid } from "@/services/bluetooth/standardGatt";
import type { Advertisement } from "@/types/radio.types";
import type { Measurement } from "@/types/reading.types";

export const BTHOME_UUID = expandUuid("fcd2");
const ENVIRONMENTAL_SENSING_UUID = expandUuid("181a");

const ATC1441_LENGTH = 13;
// Older firmware omits the last byte, which holds flags.
const CUSTOM_LENGTHS = [14, 15];

interface PvvxAdvertisement {
  isEncrypted: boolean;
  measurement: Measurement;
  mac: string | null;
}

function decodeEnvironmentalSensing(
  bytes: Uint8Array,
): PvvxAdvertisement | null {
  const view = createView(bytes);
  if (CUSTOM_LENGTHS.includes(bytes.length)) {
    return {
      isEncrypted: false,
      measurement: decodeMeasurement(view, 6),
      mac: formatMac(bytes.slice(0, 6).reverse()),
    };
  }
  if (bytes.length === ATC1441_LENGTH) {
    return {
      isEncrypted: false,
      measurement: { tempC: view.getInt16(6) / 10, rh: view.getUint8(8) },
      mac: formatMac(bytes.subarray(0, 6)),
    };
  }
  if (bytes.length > ATC1441_LENGTH) return null;
  // The encrypted variants of both formats are shorter, since they omit the MAC.
  return {
    isEncrypted: true,
    measurement: { tempC: null, rh: null },
    mac: null,
  };
}

export function decodeServiceData(
  serviceData: Advertisement["serviceData"],
): PvvxAdvertisement | null {
  if (ENVIRONMENTAL_SENSING_UUID in serviceData) {
    return decodeEnvironmentalSensing(serviceData[ENVIRONMENTAL_SENSING_UUID]);
  }
  if (!(BTHOME_UUID in serviceData)) return null;
  const packet = decodeBthome(serviceData[BTHOME_UUID]);
  return packet && { ...packet, mac: null };
}
