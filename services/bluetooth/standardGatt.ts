// Bluetooth SIG services that several logger families implement.
import { createCheckedView, decodeAscii } from "@/services/bluetooth/bytes";
import type {
  CharacteristicAddress,
  RadioConnection,
} from "@/types/radio.types";

/** Expands a 16-bit id, such as "180a", with the Bluetooth base UUID. */
export function expandUuid(shortId: string): string {
  return `0000${shortId}-0000-1000-8000-00805f9b34fb`;
}

export function createStandardAddress(
  serviceId: string,
  characteristicId: string,
): CharacteristicAddress {
  return {
    serviceUuid: expandUuid(serviceId),
    characteristicUuid: expandUuid(characteristicId),
  };
}

export const FIRMWARE_REVISION = createStandardAddress("180a", "2a26");
export const BATTERY_LEVEL = createStandardAddress("180f", "2a19");

/** Null when the device lacks the characteristic or leaves it empty. */
export async function readOptionalString(
  connection: RadioConnection,
  address: CharacteristicAddress,
): Promise<string | null> {
  if (!connection.hasCharacteristic(address)) return null;
  return decodeAscii(await connection.read(address)) || null;
}

/** Null when the device has no Battery service or reports a reserved value. */
export async function readBatteryPct(
  connection: RadioConnection,
): Promise<number | null> {
  if (!connection.hasCharacteristic(BATTERY_LEVEL)) return null;
  const bytes = await connection.read(BATTERY_LEVEL);
  const level = createCheckedView(bytes, 1, "Battery Level").getUint8(0);
  return level <= 100 ? level : null;
}
