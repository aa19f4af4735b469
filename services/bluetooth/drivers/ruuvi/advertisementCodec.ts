// Data formats 3, 5 and C5: github.com/ruuvi/docs, communication/bluetooth-advertisements.
import { createView } from "@/services/bluetooth/bytes";
import { formatMac } from "@/services/bluetooth/drivers/shared/macAddress";
import type { Measurement } from "@/types/reading.types";

const COMPANY_ID = 0x0499;
const FORMAT_3 = 0x03;
const FORMAT_3_LENGTH = 14;
const RAW_V2_MIN_LENGTH = 18;
const RAW_V2_LAYOUTS: Partial<Record<number, RawV2Layout>> = {
  0x05: { batteryOffset: 13, macOffset: 18 },
  0xc5: { batteryOffset: 7, macOffset: 12 },
};

const MISSING_TEMPERATURE = -0x8000;
const MISSING_RH = 0xffff;
const MISSING_BATTERY = 2047;
const BATTERY_BASE_MV = 1600;

interface RawV2Layout {
  batteryOffset: number;
  macOffset: number;
}

export interface RuuviPayload {
  measurement: Measurement;
  batteryMv: number | null;
  mac: string | null;
}

function decodeFormat3(payload: Uint8Array): RuuviPayload {
  // The temperature is sign and magnitude, not two's complement.
  const hundredths = (payload[2] & 0x7f) * 100 + payload[3];
  const sign = payload[2] & 0x80 ? -1 : 1;
  return {
    measurement: { tempC: (sign * hundredths) / 100, rh: payload[1] / 2 },
    batteryMv: createView(payload).getUint16(12),
    mac: null,
  };
}

function decodeRawV2(payload: Uint8Array, layout: RawV2Layout): RuuviPayload {
  const view = createView(payload);
  const temperature = view.getInt16(1);
  const rh = view.getUint16(3);
  const battery = view.getUint16(layout.batteryOffset) >> 5;
  const mac = payload.subarray(layout.macOffset, layout.macOffset + 6);
  const hasMac = mac.length === 6 && mac.some((byte) => byte !== 0xff);
  return {
    measurement: {
      tempC: temperature === MISSING_TEMPERATURE ? null : temperature / 200,
      rh: rh === MISSING_RH ? null : rh / 400,
    },
    batteryMv: battery === MISSING_BATTERY ? null : BATTERY_BASE_MV + battery,
    mac: hasMac ? formatMac(mac) : null,
  };
}

/** Decodes a live frame, or manufacturer data after its company id. Null for any other format. */
export function decodePayload(payload: Uint8Array): RuuviPayload | null {
  if (payload[0] === FORMAT_3 && payload.length >= FORMAT_3_LENGTH) {
    return decodeFormat3(payload);
  }
  const layout = RAW_V2_LAYOUTS[payload[0]];
  if (!layout || payload.length < RAW_V2_MIN_LENGTH) return null;
  return decodeRawV2(payload, layout);
}

export function decodeManufacturerData(bytes: Uint8Array): RuuviPayload | null {
  if (bytes.length < 2) return null;
  if (createView(bytes).getUint16(0, true) !== COMPANY_ID) return null;
  return decodePayload(bytes.subarray(2));
}
