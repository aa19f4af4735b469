import { parseHex } from "@/dev/simulator/byteEncoding";
import {
  decodeManufacturerData,
  decodePayload,
} from "@/services/bluetooth/drivers/ruuvi/advertisementCodec";
import {
  decodeLogFrame,
  encodeLogRequest,
  joinSamples,
} from "@/services/bluetooth/drivers/ruuvi/logCodec";

const LIVE_FRAME = "05 1162 4ac4 c350 0000 0000 03e8 a280 07 0101";

describe("advertisements", () => {
  test.each([
    ["5", `9904 ${LIVE_FRAME} e1a2b3c4d5f6`],
    ["C5", "9904 c5 1162 4ac4 c350 a280 07 0101 e1a2b3c4d5f6"],
  ])("format %s has values, battery voltage and MAC", (_format, hex) => {
    expect(decodeManufacturerData(parseHex(hex))).toEqual({
      measurement: { tempC: 22.25, rh: 47.85 },
      batteryMv: 2900,
      mac: "E1:A2:B3:C4:D5:F6",
    });
  });

  test("format 5 has a signed temperature and an unclamped RH", () => {
    const bytes = parseHex(
      "9904 05 fa24 a280 c350 0000 0000 03e8 a280 07 0101 e1a2b3c4d5f6",
    );

    expect(decodeManufacturerData(bytes)?.measurement).toEqual({
      tempC: -7.5,
      rh: 104,
    });
  });

  test("each sentinel decodes as null", () => {
    expect(
      decodeManufacturerData(
        parseHex("9904 c5 8000 ffff c350 ffe0 07 0101 ffffffffffff"),
      ),
    ).toEqual({
      measurement: { tempC: null, rh: null },
      batteryMv: null,
      mac: null,
    });
  });

  test.each([
    ["13 4b", 19.75],
    ["83 19", -3.25],
    ["80 32", -0.5],
  ])("format 3 reads sign and magnitude %s as %d °C", (hex, tempC) => {
    expect(
      decodeManufacturerData(
        parseHex(`9904 03 5b ${hex} c350 0000 0000 03e8 0af0`),
      ),
    ).toEqual({
      measurement: { tempC, rh: 45.5 },
      batteryMv: 2800,
      mac: null,
    });
  });

  test.each([
    ["another company", `4c00 ${LIVE_FRAME} e1a2b3c4d5f6`],
    [
      "an unknown format",
      "9904 08 1162 4ac4 c350 0000 0000 03e8 a280 07 0101 e1a2b3c4d5f6",
    ],
    ["a truncated payload", "9904 05 1162 4ac4"],
  ])("%s is ignored", (_description, hex) => {
    expect(decodeManufacturerData(parseHex(hex))).toBeNull();
  });

  test("a live frame is a payload without its MAC", () => {
    expect(decodePayload(parseHex(LIVE_FRAME))).toMatchObject({
      measurement: { tempC: 22.25, rh: 47.85 },
      mac: null,
    });
  });
});

describe("log", () => {
  test.each([
    ["all", "3a3a"],
    ["tempC", "3030"],
    ["rh", "3131"],
  ] as const)(
    "a request for %s starts with %s and has big-endian times",
    (endpoint, hex) => {
      expect(encodeLogRequest(endpoint, 0x6a001234, 0x6a000001)).toEqual(
        parseHex(`${hex} 11 6a001234 6a000001`),
      );
    },
  );

  test.each([
    ["a negative temperature", "3a 30 10 000003e8 fffffd12", { tempC: -7.5 }],
    ["all ones as -0.01 °C", "3a 30 10 000003e8 ffffffff", { tempC: -0.01 }],
    ["RH", "3a 31 10 000003e8 000012b1", { rh: 47.85 }],
    ["all ones as a missing RH", "3a 31 10 000003e8 ffffffff", { rh: null }],
    [
      "the reply to an RH-only request",
      "31 31 10 000003e8 000012b1",
      { rh: 47.85 },
    ],
    ["only the time of a pressure frame", "3a 32 10 000003e8 00018bcd", {}],
  ])("decodes %s", (_description, hex, values) => {
    expect(decodeLogFrame(parseHex(hex))).toEqual({
      kind: "value",
      sample: { time: 1000, ...values },
    });
  });

  test.each([
    ["10", "end"],
    ["f0", "timeout"],
    ["e0", "timeout"],
    ["ea", "refused"],
  ])("operation %s with all ones means %s", (operation, kind) => {
    expect(
      decodeLogFrame(parseHex(`31 31 ${operation} ffffffff ffffffff`)),
    ).toEqual({ kind });
  });

  test.each([
    ["a live frame", LIVE_FRAME],
    ["a truncated frame", "3a 30 10 000003e8"],
    ["an unknown quantity", "3a 40 10 000003e8 00000001"],
  ])("%s is not a log frame", (_description, hex) => {
    expect(decodeLogFrame(parseHex(hex))).toBeNull();
  });

  test("interleaved frames are joined on their time", () => {
    const partialSamples = [
      { time: 20, tempC: 1 },
      { time: 10, rh: 2 },
      { time: 20, rh: 3 },
      { time: 10, tempC: 4 },
    ];

    expect(joinSamples(partialSamples)).toEqual([
      { time: 20, tempC: 1, rh: 3 },
      { time: 10, tempC: 4, rh: 2 },
    ]);
  });
});
