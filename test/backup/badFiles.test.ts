import { gunzipSync, gzipSync } from "node:zlib";

import fc from "fast-check";

import { MAX_CONTENT_BYTES, MAX_RECORD_BYTES } from "@/constants/backup";
import { editContent, packContent } from "@/test/backup/backupFiles";
import {
  createBackup,
  dumpPortableData,
  dumpStorage,
  pickBackup,
  restoreBackup,
  restoreOnNewPhone,
} from "@/test/backup/backupTestApp";
import { createSampleApp } from "@/test/backup/sampleData";
import type { TestApp } from "@/test/support/testServices";

/** The trailer's empty deflate block and gzip footer, which hold no information. */
const TRAILER_SUFFIX_BYTES = 13;

let app: TestApp;
let backup: Uint8Array;

beforeAll(async () => {
  app = await createSampleApp();
  backup = await createBackup(app);
});

function expectRefusal(result: Promise<unknown>, messagePart: string) {
  return expect(result).rejects.toMatchObject({
    userMessage: expect.stringContaining(messagePart),
  });
}

describe("picking a file", () => {
  test.each([
    ["an empty file", Buffer.alloc(0)],
    ["a PDF", Buffer.from("%PDF-1.7\n".repeat(100))],
    ["another program's gzip file", gzipSync('{"type":"manifest"}\n')],
  ])("refuses %s as not a backup", (_name, bytes) =>
    expectRefusal(pickBackup(app, bytes), "not a Stillgrain backup"),
  );

  test("refuses a backup cut off at any length as incomplete", () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 32, max: backup.length - TRAILER_SUFFIX_BYTES - 1 }),
        (length) =>
          expectRefusal(pickBackup(app, backup.slice(0, length)), "incomplete"),
      ),
      { seed: 1 },
    ));

  test("refuses a backup with any one byte of its content member changed", async () => {
    const trailerOffset =
      Buffer.from(backup).lastIndexOf("stillgrain-end") - 10;
    for (let offset = 0; offset < trailerOffset; offset++) {
      const bytes = backup.slice();
      bytes[offset] ^= 1 << (offset % 8);
      await expectRefusal(pickBackup(app, bytes), "damaged");
    }
  });

  test("refuses a newer format version", () =>
    expectRefusal(
      pickBackup(app, packContent(gunzipSync(backup), { version: 99 })),
      "newer version of Stillgrain",
    ));

  test("refuses content beyond the size limit, and states the limit", () => {
    const bytes = packContent(gunzipSync(backup), {
      contentBytes: MAX_CONTENT_BYTES + 1,
    });
    return expectRefusal(pickBackup(app, bytes), "limit of 10 GB");
  });

  test("refuses a record beyond the size limit, and states the limit", () => {
    const bytes = packContent(Buffer.alloc(2 * MAX_RECORD_BYTES, " "));
    return expectRefusal(pickBackup(app, bytes), "limit of 8 MB");
  });

  test("refuses content that is larger than its trailer declares", () => {
    const bytes = packContent(gunzipSync(backup), { contentBytes: 100 });
    return expectRefusal(pickBackup(app, bytes), "damaged");
  });

  test("refuses content that does not start with a manifest", () =>
    expectRefusal(
      pickBackup(app, editContent(backup, /[^\n]*\n/, "")),
      "damaged",
    ));
});

describe("restoring a file whose compressed bytes are intact", () => {
  async function expectDamageRefused(bytes: Uint8Array) {
    const storageBefore = dumpStorage(app);
    await expectRefusal(restoreBackup(app, bytes), "damaged");
    expect(dumpStorage(app)).toEqual(storageBefore);
  }

  test.each<[string, string | RegExp, string]>([
    ["malformed JSON", '"rows":[', '"rows":'],
    ["an unknown record type", '"type":"rows"', '"type":"sql"'],
    ["an unknown table", '"table":"thresholds"', '"table":"constructor"'],
    ["an unknown logger model", '"model":"floor"', '"model":"toaster"'],
    ["a missing field", '"name":"Gym",', ""],
    ["a row without its parent", /"locationId":"[^"]+"/, '"locationId":"x"'],
    ["a repeated key", /[^\n]*"table":"thresholds"[^\n]*\n/, "$&$&"],
    [
      "overlapping placements",
      /"to":\d+,"channelLabel"/,
      '"to":4000000000,"channelLabel"',
    ],
    [
      "a lastSeq that would make a download skip records",
      /"lastSeq":\d+/,
      '"lastSeq":2',
    ],
    [
      "readings of an unknown series",
      '"readings","seriesId":1',
      '"readings","seriesId":99',
    ],
    [
      "text in place of a reading's value",
      ",2150,",
      ',"1); DROP TABLE readings",',
    ],
    ["an RH above 100 %", ",4500,", ",10001,"],
    ["a reading's time out of range", "[3600,1,", "[9000000000000,1,"],
    ["a repeated seq", "[3600,1,", "[3600,0,"],
    ["a missing record of readings", /\{"type":"readings"[^\n]*\n/, ""],
    [
      "a report file longer than the content",
      /"csvBytes":\d+/,
      '"csvBytes":1000000',
    ],
  ])("refuses %s and changes nothing", (_name, pattern, replacement) =>
    expectDamageRefused(editContent(backup, pattern, replacement)),
  );

  test("refuses content that fails its checksum and changes nothing", () =>
    expectDamageRefused(
      packContent(gunzipSync(backup), { contentCrc: "00000000" }),
    ));

  test("accepts the same content from another gzip implementation", async () => {
    const newApp = await restoreOnNewPhone(packContent(gunzipSync(backup)));

    expect(await dumpPortableData(newApp)).toEqual(await dumpPortableData(app));
  });

  test("writes a report's files into its own directory, whatever names the backup holds", async () => {
    const bytes = editContent(
      backup,
      /"reference":"\w+","title":"Kitchen claim"/,
      '"reference":"/../..","title":"../../SQLite/x","id":"..","pdfPath":"SQLite/x"',
    );

    const { ports } = await restoreOnNewPhone(bytes);

    const expectedPath = expect.stringMatching(
      /^reports\/[\da-f-]{36}\/[\w -]+\.(pdf|csv)$/,
    );
    expect(ports.files.listPaths()).toEqual([expectedPath, expectedPath]);
  });
});
