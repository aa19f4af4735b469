import { parseHex } from "@/dev/simulator/byteEncoding";
import {
  decodeDataFrame,
  decodeFrameNumber,
  decodeIntervalMs,
  decodeLiveValue,
  decodeManufacturerData,
  decodeSampleCount,
  decodeTransferHeader,
  encodeUnsigned,
  getSampleAgeMs,
} from "@/services/bluetooth/drivers/sensirion/codec";

// 0x6666 and 0xcccc are two and four fifths of the full scale.
const TICKS = "6666 cccc";

function decodeHeader(downloadTypeHex: string) {
  return decodeTransferHeader(
    parseHex(`0000 0000 ${downloadTypeHex}00 a0bb0d00 30750000 0300 00000000`),
  );
}

describe("advertisements", () => {
  test("type 6 uses the SHT4x scale for RH", () => {
    expect(
      decodeManufacturerData(parseHex(`d506 00 06 1a2b ${TICKS}`)),
    ).toEqual({
      deviceId: "1A2B",
      measurement: { tempC: 25, rh: 94 },
    });
  });

  test.each(["03", "04", "08", "14", "18", "28"])(
    "type 0x%s uses the plain scale and ignores extra bytes",
    (type) => {
      const bytes = parseHex(`d506 00 ${type} 1a2b ${TICKS} 2003`);

      expect(decodeManufacturerData(bytes)?.measurement).toEqual({
        tempC: 25,
        rh: 80,
      });
    },
  );

  test.each([
    ["values are switched off", "d506 ff 00 1a2b"],
    ["nothing is measured yet", "d506 00 06 1a2b ffff ffff"],
  ])("only the device id is known when %s", (_description, hex) => {
    expect(decodeManufacturerData(parseHex(hex))).toEqual({
      deviceId: "1A2B",
      measurement: { tempC: null, rh: null },
    });
  });

  test("full-scale RH alone is a value", () => {
    expect(
      decodeManufacturerData(parseHex("d506 00 04 1a2b 6666 ffff"))?.measurement
        .rh,
    ).toBe(100);
  });

  test.each([
    ["another company", `9904 00 06 1a2b ${TICKS}`],
    ["a sample type without temperature and RH", `d506 00 24 1a2b ${TICKS}`],
  ])("%s is ignored", (_description, hex) => {
    expect(decodeManufacturerData(parseHex(hex))).toBeNull();
  });
});

describe("characteristics", () => {
  test.each([
    ["0000ac41", 21.5],
    ["2f", 47],
    ["0000c07f", null],
    ["0000", null],
  ])("live value %s decodes as %s", (hex, expected) => {
    expect(decodeLiveValue(parseHex(hex))).toBe(expected);
  });

  test.each(["e803", "e8030000"])("sample count %s is 1000", (hex) => {
    expect(decodeSampleCount(parseHex(hex))).toBe(1000);
  });

  test("the interval is in little-endian milliseconds", () => {
    expect(decodeIntervalMs(parseHex("a0bb0d00"))).toBe(900_000);
  });

  test.each([
    [2, "e803"],
    [4, "e8030000"],
  ] as const)("1000 in %i bytes is %s", (byteLength, hex) => {
    expect(encodeUnsigned(1000, byteLength)).toEqual(parseHex(hex));
  });
});

describe("transfers", () => {
  test("the header has the interval, the newest sample's age and the count", () => {
    expect(decodeHeader("05")).toMatchObject({
      intervalMs: 900_000,
      newestSampleAgeMs: 30_000,
      sampleCount: 3,
    });
  });

  test("ages count back from the newest sample", () => {
    const ages = [0, 1, 2].map((index) =>
      getSampleAgeMs(decodeHeader("05"), index),
    );

    expect(ages).toEqual([1_830_000, 930_000, 30_000]);
  });

  test("an unknown download type is refused by number", () => {
    expect(() => decodeHeader("63")).toThrow("download type 99");
  });

  test.each([
    ["05", ["01020304", "05060708", "090a0b0c", "0d0e0f10"]],
    ["09", ["01020304", "0708090a", "0d0e0f10"]],
    ["07", ["01020304", "090a0b0c"]],
    ["17", ["01020304"]],
    ["13", ["01020304"]],
  ])(
    "download type 0x%s selects the samples' offsets",
    (type, expectedKeys) => {
      const frame = parseHex("0100 0102030405060708090a0b0c0d0e0f101112");

      const samples = decodeDataFrame(frame, decodeHeader(type).layout, 10);

      expect(samples.map(({ key }) => key)).toEqual(expectedKeys);
    },
  );

  test("the last frame's padding yields no samples", () => {
    const frame = parseHex(`0100 ${TICKS} ${"00".repeat(14)}`);

    expect(decodeDataFrame(frame, decodeHeader("05").layout, 1)).toEqual([
      { key: "6666cccc", measurement: { tempC: 25, rh: 94 } },
    ]);
  });

  test("a truncated frame has no number", () => {
    expect(decodeFrameNumber(parseHex(`0100 ${TICKS}`))).toBeNull();
  });
});
