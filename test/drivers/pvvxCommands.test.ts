import { parseHex } from "@/dev/simulator/byteEncoding";
import {
  decodeClockReply,
  decodeConfigReply,
  decodeHasHistory,
  decodeLiveFrame,
  decodeLogFrame,
  decodeMacReply,
  encodeLogRequest,
  encodeSetClock,
  encodeSetInterval,
} from "@/services/bluetooth/drivers/pvvx/commandCodec";

const CONFIG_REPLY = "55 47 a1a2a3a4 50 02 b1b2b3b4 3c 99";

test.each([
  ["00 00 0100 4700 0000 10000000", true],
  ["00 00 0100 4700 0000 efffffff", false],
  ["00 ff", false],
])("device info %s reports history as %s", (hex, expected) => {
  expect(decodeHasHistory(parseHex(hex))).toBe(expected);
});

test("the MAC reply is in reverse byte order", () => {
  expect(decodeMacReply(parseHex("10 08 3c2b1a38c1a4 7788"))).toBe(
    "A4:C1:38:1A:2B:3C",
  );
});

test.each([
  ["23 e8030000 64000000", 100],
  ["23 e8030000", null],
])("clock reply %s has lastSetTime %s", (hex, lastSetTime) => {
  expect(decodeClockReply(parseHex(hex))).toEqual({ time: 1000, lastSetTime });
});

test("the clock is set in little-endian Unix seconds", () => {
  expect(encodeSetClock(0x6a001234)).toEqual(parseHex("23 3412006a"));
});

test("the config reply has the firmware version and the interval", () => {
  expect(decodeConfigReply(parseHex(CONFIG_REPLY))).toMatchObject({
    firmware: "4.7",
    intervalMinutes: 10,
  });
});

test("an averaging count of 0 means that logging is off", () => {
  expect(
    decodeConfigReply(parseHex("55 47 a1a2a3a4 50 02 b1b2b3b4 00"))
      .intervalMinutes,
  ).toBeNull();
});

test("the reply to an unknown command is refused by name", () => {
  expect(() => decodeConfigReply(parseHex("55 ff"))).toThrow(
    "Config reply has 2 bytes",
  );
});

test.each([
  [1, "04", "06"],
  [5, "04", "1e"],
  [15, "04", "5a"],
  [30, "04", "b4"],
  [60, "08", "b4"],
  [120, "10", "b4"],
])(
  "setting %i min changes only the three interval bytes",
  (minutes, measureFactor, averagingCount) => {
    const config = decodeConfigReply(parseHex(CONFIG_REPLY));

    expect(encodeSetInterval(config, minutes)).toEqual(
      parseHex(`55 a1a2a3a4 28 ${measureFactor} b1b2b3b4 ${averagingCount}`),
    );
  },
);

test("a live frame has values after the battery voltage", () => {
  expect(decodeLiveFrame(parseHex("33 540b 12fd b112 0700"))).toEqual({
    tempC: -7.5,
    rh: 47.85,
  });
});

test("the echo of the start command is not a live frame", () => {
  expect(decodeLiveFrame(parseHex("33 ff"))).toBeNull();
});

test("a log request has the last index before the skip count", () => {
  expect(encodeLogRequest(500, 1000)).toEqual(parseHex("35 e803 f401"));
});

test("a record's key omits its index", () => {
  expect(decodeLogFrame(parseHex("35 0201 e8030000 12fd b112 540b"))).toEqual({
    kind: "record",
    index: 258,
    entry: {
      key: "e803000012fdb112540b",
      time: 1000,
      measurement: { tempC: -7.5, rh: 47.85 },
    },
  });
});

test("three bytes with index 0 are the end marker", () => {
  expect(decodeLogFrame(parseHex("35 0000"))).toEqual({ kind: "end" });
});

test("a truncated record is not an end marker", () => {
  expect(decodeLogFrame(parseHex("35 0201"))).toBeNull();
});
