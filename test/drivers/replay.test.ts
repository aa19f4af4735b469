import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { replayFile } from "@/dev/replay/replayFile";

const directory = mkdtempSync(join(tmpdir(), "replay-"));
afterAll(() => rmSync(directory, { recursive: true }));

function replayText(text: string) {
  const path = join(directory, "capture.json");
  writeFileSync(path, text);
  const lines: unknown[] = [];
  const warnings: string[] = [];
  replayFile(path, {
    log: (line) => lines.push(JSON.parse(line)),
    warn: (line) => warnings.push(line),
  });
  return { lines, warnings };
}

function replayEntry(kind: string, bytes: object) {
  return replayText(
    JSON.stringify([{ id: "entry", kind, bytes, expected: { tempC: 99 } }]),
  );
}

test.each([
  [
    "a Ruuvi advertisement",
    "advert",
    { manufacturerData: "9904c51388a280c350a280070101e1a2b3c4d5f6" },
    [[25, 104]],
  ],
  [
    "a Sensirion advertisement",
    "advert",
    { manufacturerData: "D5 06 00 06 1A 2B 66 66 CC CC" },
    [[25, 94]],
  ],
  [
    "a BTHome advertisement",
    "advert",
    { serviceData: { "0000FCD2-0000-1000-8000-00805F9B34FB": "405719" } },
    [[25, null]],
  ],
  [
    "a Ruuvi history",
    "history",
    {
      frames: [
        "3a3010000007d0000009c4",
        "3a3010000003e8000007d0",
        "3a3110000007d000001194",
      ],
    },
    [
      [25, 45],
      [20, null],
    ],
  ],
  [
    "a Sensirion history",
    "history",
    {
      frames: [
        "000000000500a0bb0d0030750000010000000000",
        `01006666cccc${"00".repeat(14)}`,
      ],
    },
    [[25, 94]],
  ],
  [
    "a pvvx history",
    "history",
    {
      frames: [
        "350100d0070000c4099411540b",
        "350200e8030000d0078813540b",
        "350000",
      ],
    },
    [
      [25, 45],
      [20, 50],
    ],
  ],
])(
  "%s is recognized by its bytes and printed in wire order",
  (_description, kind, bytes, expectedValues) => {
    const readings = expectedValues.map(([tempC, rh]) => ({ tempC, rh }));

    expect(replayEntry(kind, bytes).lines).toEqual([{ id: "entry", readings }]);
  },
);

test.each(["live", "command"])("a %s entry prints nothing", (kind) => {
  expect(replayEntry(kind, { frames: ["33540b12fdb1120700"] }).lines).toEqual(
    [],
  );
});

test("an unknown format has no readings and a warning", () => {
  expect(replayEntry("advert", { manufacturerData: "4c000215" })).toEqual({
    lines: [{ id: "entry", readings: [] }],
    warnings: ["entry: No driver decodes this advert"],
  });
});

test.each([
  [7, 7],
  [undefined, null],
])("an entry with the id %p is printed with the id %p", (id, expectedId) => {
  const entry = { id, kind: "history", bytes: { frames: ["350000"] } };

  expect(replayText(JSON.stringify([entry])).lines).toEqual([
    { id: expectedId, readings: [] },
  ]);
});

test.each([
  "D5060004AB120000FFFF",
  "d5 06 00 04 ab 12 00 00 ff ff",
  "0xD5-06-00-04-AB-12-00-00-FF-FF",
])("hex written as %s is decoded", (manufacturerData) => {
  expect(replayEntry("advert", { manufacturerData }).lines).toEqual([
    { id: "entry", readings: [{ tempC: -45, rh: 100 }] },
  ]);
});

test("invalid hex is refused with its path", () => {
  expect(() => replayEntry("history", { frames: ["350000", "35x"] })).toThrow(
    "[0].bytes.frames[1]",
  );
});

test("a file that is not JSON is refused with its name", () => {
  expect(() => replayText("id,kind")).toThrow(/Cannot read .*capture\.json/);
});
