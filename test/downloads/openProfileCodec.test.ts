// The byte strings are the examples in docs/open-profile.md.
import fc from "fast-check";

import { parseHex } from "@/dev/simulator/byteEncoding";
import { formatHex } from "@/services/bluetooth/bytes";
import {
  decodeAdvertisement,
  decodeHistoryFrame,
  decodeInfo,
  decodeIntervalMinutes,
  decodeMeasurements,
  decodeStatus,
  encodeCurrentTime,
  encodePageRequest,
} from "@/services/bluetooth/drivers/openProfile/codec";
import { SERVICE_UUID } from "@/services/bluetooth/drivers/openProfile/profile";
import { parseTime } from "@/test/support/databaseFixtures";
import { LoggerError } from "@/utils/loggerError";

const EXAMPLE_TIME = parseTime("2026-06-15T12:00:00Z");
const EXAMPLE_MEASUREMENTS = [
  { channel: "floor", tempC: 21.5, rh: 45.25 },
  { channel: "subfloor", tempC: -0.5, rh: 104 },
];

function decodeServiceData(bytes: Uint8Array) {
  return decodeAdvertisement({
    bluetoothId: "id",
    rssi: null,
    localName: null,
    manufacturerData: null,
    serviceData: { [SERVICE_UUID]: bytes },
  });
}

test("an advertisement gives the model, the serial and the values", () => {
  expect(
    decodeServiceData(parseHex("01 11200300 6608 ad11 ceff a028")),
  ).toEqual({
    model: "floor",
    serial: "FL-204817",
    measurements: EXAMPLE_MEASUREMENTS,
    notice: null,
  });
});

test("an advertisement with an unknown model code is ignored", () => {
  expect(decodeServiceData(parseHex("09 11200300"))).toBeNull();
});

test("the sentinels decode to null", () => {
  expect(decodeMeasurements(parseHex("0080 ffff"), "ambientV2")).toEqual([
    { channel: "ambient", tempC: null, rh: null },
  ]);
});

test("Info gives the supported intervals and the capacity", () => {
  expect(decodeInfo(parseHex("02 687b0000 9c02 401f0000"))).toEqual({
    model: "ambientV1",
    serial: "A1-031592",
    supportedIntervalMinutes: [15, 30, 60, 360, 1440],
    recordCapacity: 8000,
  });
});

test("Status gives the log's bounds and the clock", () => {
  expect(
    decodeStatus(parseHex("07000000 f5010000 dc050000 40e92f6a 0300")),
  ).toEqual({
    logId: 7,
    oldestSeq: 501,
    newestSeq: 1500,
    time: EXAMPLE_TIME,
    clockEpoch: 3,
  });
});

test("a floor record fits 20 bytes", () => {
  const frame = parseHex("01 dc050000 40e92f6a 0300 02 6608 ad11 ceff a028");

  expect(frame).toHaveLength(20);
  expect(decodeHistoryFrame(frame, "floor")).toEqual({
    kind: "record",
    seq: 1500,
    time: EXAMPLE_TIME,
    clockEpoch: 3,
    intervalSeconds: 900,
    measurements: EXAMPLE_MEASUREMENTS,
  });
});

test("a history request holds its id, first sequence number and count", () => {
  expect(
    formatHex(
      encodePageRequest({ requestId: 1, firstSeq: 501, recordCount: 500 }),
    ),
  ).toBe("01f5010000f401");
});

test("Current Time is encoded in UTC", () => {
  expect(formatHex(encodeCurrentTime(EXAMPLE_TIME))).toBe(
    "ea07060f0c0000010002",
  );
});

test.each(
  Object.entries({
    decodeServiceData,
    decodeInfo,
    decodeStatus,
    decodeIntervalMinutes,
    decodeMeasurements: (bytes: Uint8Array) =>
      decodeMeasurements(bytes, "floor"),
    decodeHistoryFrame: (bytes: Uint8Array) =>
      decodeHistoryFrame(bytes, "floor"),
  }),
)(
  "%s returns a value or throws a LoggerError for any bytes",
  (_name, decode) => {
    // Small bytes are the valid kinds and codes, which lead past the first checks.
    const byteArbitrary = fc.oneof(fc.nat(3), fc.nat(255));
    fc.assert(
      fc.property(
        fc.array(byteArbitrary, { maxLength: 24, size: "max" }),
        (bytes) => {
          try {
            decode(Uint8Array.from(bytes));
          } catch (error) {
            expect(error).toBeInstanceOf(LoggerError);
          }
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  },
);
