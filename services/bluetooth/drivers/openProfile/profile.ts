// The constants of the wire format in docs/open-profile.md.
import { createStandardAddress } from "@/services/bluetooth/standardGatt";
import type { LoggerModel } from "@/types/logger.types";
import type { CharacteristicAddress } from "@/types/radio.types";

function expandProfileUuid(shortId: string): string {
  return `7d1e${shortId}-5c3a-4b8f-9a62-e04f1b7c93d5`;
}

export const SERVICE_UUID = expandProfileUuid("0001");

function createAddress(shortId: string): CharacteristicAddress {
  return {
    serviceUuid: SERVICE_UUID,
    characteristicUuid: expandProfileUuid(shortId),
  };
}

export const CHARACTERISTICS = {
  info: createAddress("0002"),
  status: createAddress("0003"),
  interval: createAddress("0004"),
  live: createAddress("0005"),
  historyRequest: createAddress("0006"),
  historyData: createAddress("0007"),
  currentTime: createStandardAddress("1805", "2a2b"),
} as const;

export const PROFILE_MODELS = [
  { code: 1, model: "floor", serialPrefix: "FL" },
  { code: 2, model: "ambientV1", serialPrefix: "A1" },
  { code: 3, model: "ambientV2", serialPrefix: "A2" },
] as const satisfies {
  code: number;
  model: LoggerModel;
  serialPrefix: string;
}[];

/** Indexed by interval code. Part of the wire format, so independent of the app's picker. */
export const INTERVAL_MINUTES_BY_CODE: readonly number[] = [
  1, 5, 15, 30, 60, 120, 240, 360, 720, 1440,
];

export const FRAME_KINDS = { record: 1, end: 2 } as const;

export const MISSING_TEMPERATURE = -0x8000;
export const MISSING_RH = 0xffff;

export const MAX_DRIFT_PPM = 50;
