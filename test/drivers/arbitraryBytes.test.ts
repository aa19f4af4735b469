import fc from "fast-check";

import { parseHex } from "@/dev/simulator/byteEncoding";
import { LOGGER_DRIVERS } from "@/services/bluetooth/drivers/driverTable";
import * as openProfile from "@/services/bluetooth/drivers/openProfile/codec";
import { SERVICE_UUID } from "@/services/bluetooth/drivers/openProfile/profile";
import * as pvvx from "@/services/bluetooth/drivers/pvvx/commandCodec";
import { decodePayload } from "@/services/bluetooth/drivers/ruuvi/advertisementCodec";
import * as ruuvi from "@/services/bluetooth/drivers/ruuvi/logCodec";
import * as sensirion from "@/services/bluetooth/drivers/sensirion/codec";
import { expandUuid } from "@/services/bluetooth/standardGatt";
import { createAdvertisement } from "@/test/drivers/driverFixtures";
import { LoggerError } from "@/utils/loggerError";

/** Valid first bytes, without which random input would rarely pass a decoder's first check. */
const PREFIXES = [
  "",
  "01",
  "03",
  "05",
  "c5",
  "33",
  "35",
  "40",
  "42",
  "4053",
  "3a3010",
  "3a3110",
  "990403",
  "990405",
  "9904c5",
  "d5060006",
  "d506ff",
  "000000000500",
  "000000000900",
];

const bytesArbitrary = fc
  .tuple(
    fc.constantFrom(...PREFIXES),
    fc.uint8Array({ maxLength: 26, size: "max" }),
  )
  .map(([prefix, suffix]) => Uint8Array.of(...parseHex(prefix), ...suffix));

function decodeAsEveryAdvertisement(bytes: Uint8Array) {
  const serviceUuids = [SERVICE_UUID, expandUuid("181a"), expandUuid("fcd2")];
  return [
    { manufacturerData: bytes },
    ...serviceUuids.map((uuid) => ({ serviceData: { [uuid]: bytes } })),
  ]
    .map(createAdvertisement)
    .flatMap((advertisement) =>
      LOGGER_DRIVERS.map((driver) => driver.decodeAdvertisement(advertisement)),
    );
}

const DECODERS: Record<string, (bytes: Uint8Array) => unknown> = {
  "every advertisement": decodeAsEveryAdvertisement,
  "open profile info": openProfile.decodeInfo,
  "open profile status": openProfile.decodeStatus,
  "open profile interval": openProfile.decodeIntervalMinutes,
  "open profile live frame": (bytes) =>
    openProfile.decodeMeasurements(bytes, "floor"),
  "open profile history frame": (bytes) =>
    openProfile.decodeHistoryFrame(bytes, "floor"),
  "Ruuvi live frame": decodePayload,
  "Ruuvi log frame": ruuvi.decodeLogFrame,
  "Sensirion live value": sensirion.decodeLiveValue,
  "Sensirion interval": sensirion.decodeIntervalMs,
  "Sensirion sample count": sensirion.decodeSampleCount,
  "Sensirion frame number": sensirion.decodeFrameNumber,
  "Sensirion header and data frame": (bytes) =>
    sensirion.decodeDataFrame(
      bytes.subarray(10),
      sensirion.decodeTransferHeader(bytes).layout,
      4,
    ),
  "pvvx device info": pvvx.decodeHasHistory,
  "pvvx MAC": pvvx.decodeMacReply,
  "pvvx clock": pvvx.decodeClockReply,
  "pvvx config": pvvx.decodeConfigReply,
  "pvvx live frame": pvvx.decodeLiveFrame,
  "pvvx log frame": pvvx.decodeLogFrame,
};

/** Reading past the end of a typed array yields undefined or NaN instead of throwing. */
function isFullyDefined(value: unknown): boolean {
  if (typeof value === "object")
    return Object.values(value ?? {}).every(isFullyDefined);
  return value !== undefined && !Number.isNaN(value);
}

test.each(Object.entries(DECODERS))(
  "%s: arbitrary bytes yield a value or a LoggerError",
  (_name, decodeBytes) => {
    const property = fc.property(bytesArbitrary, (bytes) => {
      try {
        return isFullyDefined(decodeBytes(bytes));
      } catch (error) {
        return error instanceof LoggerError;
      }
    });

    fc.assert(property, { seed: 1, numRuns: 1_500 });
  },
);
