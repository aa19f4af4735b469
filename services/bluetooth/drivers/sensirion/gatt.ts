// github.com/Sensirion/ble-services, ble-services.yml.
import { createStandardAddress } from "@/services/bluetooth/standardGatt";
import type {
  CharacteristicAddress,
  RadioConnection,
} from "@/types/radio.types";

function createAddress(
  serviceId: string,
  characteristicId: string,
): CharacteristicAddress {
  return {
    serviceUuid: `0000${serviceId}-b38d-4985-720e-0f993a68ee41`,
    characteristicUuid: `0000${characteristicId}-b38d-4985-720e-0f993a68ee41`,
  };
}

export const CHARACTERISTICS = {
  interval: createAddress("8000", "8001"),
  availableSamples: createAddress("8000", "8002"),
  requestedSamples: createAddress("8000", "8003"),
  // The service description misprints this one as 8003.
  transfer: createAddress("8000", "8004"),
  tempC: createAddress("2234", "2235"),
  rh: createAddress("1234", "1235"),
  sensorSerial: createAddress("6000", "6001"),
  systemId: createStandardAddress("180a", "2a23"),
};

const CRYSTAL_DRIFT_PPM = 50;

/** What differs between the devices that speak this protocol. */
export interface DeviceVariant {
  serialCharacteristic: CharacteristicAddress | null;
  requestByteLength: 2 | 4;
  /** What a wrapped log holds at least. Null when it is not published. */
  recordCapacity: number | null;
  /** How far the true spacing of samples can differ from the interval. */
  maxDriftPpm: number;
  hasPageFullFault: boolean;
}

const SHT43_DEMO_BOARD: DeviceVariant = {
  serialCharacteristic: CHARACTERISTICS.sensorSerial,
  requestByteLength: 2,
  recordCapacity: 31_620,
  maxDriftPpm: CRYSTAL_DRIFT_PPM,
  hasPageFullFault: true,
};

const SMART_GADGET: DeviceVariant = {
  serialCharacteristic: CHARACTERISTICS.systemId,
  requestByteLength: 2,
  recordCapacity: null,
  maxDriftPpm: CRYSTAL_DRIFT_PPM,
  hasPageFullFault: false,
};

const DIY_GADGET: DeviceVariant = {
  serialCharacteristic: null,
  requestByteLength: 4,
  recordCapacity: 7_499,
  // It logs at its first measurement after the interval ends.
  maxDriftPpm: 20_000,
  hasPageFullFault: false,
};

export function detectVariant(connection: RadioConnection): DeviceVariant {
  if (connection.hasCharacteristic(CHARACTERISTICS.sensorSerial))
    return SHT43_DEMO_BOARD;
  return connection.hasCharacteristic(CHARACTERISTICS.systemId)
    ? SMART_GADGET
    : DIY_GADGET;
}
