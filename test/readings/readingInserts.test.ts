import fc from "fast-check";

import { MAX_TIME, MIN_TIME } from "@/constants/time";
import { insertReadingRows } from "@/database/readings/readingInserts";
import {
  READING_COLUMNS,
  type ReadingRow,
} from "@/database/readings/readingRows";
import { openSeries, START_TIME } from "@/test/readings/seriesFixture";

const FIRST_ROW: ReadingRow = [START_TIME, 1, 2100, 4500, 900, 0];

/** Inserts `rows` into an empty series and returns the stored rows in order of seq. */
async function storeRows(rows: ReadingRow[]) {
  const { db, segment, closeDatabase } = await openSeries();
  await insertReadingRows(db, segment.seriesId, rows);
  return db
    .execute(`SELECT ${READING_COLUMNS} FROM readings ORDER BY seq`)
    .finally(closeDatabase);
}

test.each<[string, ReadingRow]>([
  [
    "the largest offsets of a block",
    [START_TIME + 2 ** 21 - 1, 2, 2100 + 32_767, 4500 + 32_767, 900, 0],
  ],
  [
    "the smallest offsets of a block",
    [START_TIME, 2, 2100 - 32_767, 4500 - 32_767, 900, 0],
  ],
  [
    "a time offset beyond a block",
    [START_TIME + 2 ** 21, 2, 2101, 4501, 900, 0],
  ],
  [
    "a temperature offset beyond a block",
    [START_TIME + 900, 2, 2100 + 32_768, 4500, 900, 0],
  ],
  ["an earlier time", [START_TIME - 1, 2, 2100, 4500, 900, 0]],
  ["a fractional time", [START_TIME + 0.5, 2, 2100, 4500, 900, 0]],
  ["a skipped seq", [START_TIME + 900, 3, 2100, 4500, 900, 0]],
  ["a missing value", [START_TIME + 900, 2, 2100, null, 900, 0]],
  ["another interval", [START_TIME + 900, 2, 2100, 4500, 60, 0]],
  ["other flags", [START_TIME + 900, 2, 2100, 4500, 900, 4]],
])("a second row with %s is stored unchanged", async (_, row) => {
  expect(await storeRows([FIRST_ROW, row])).toEqual([FIRST_ROW, row]);
});

test("any rows are stored unchanged", () => {
  const createMostly = <T>(usual: fc.Arbitrary<T>, rare: fc.Arbitrary<T>) =>
    fc.oneof({ weight: 15, arbitrary: usual }, { weight: 1, arbitrary: rare });
  const value = createMostly<number | null>(
    fc.integer({ min: -4000, max: 10_000 }),
    fc.option(fc.integer(), { freq: 2 }),
  );
  const step = fc.tuple(
    createMostly(fc.nat(200_000), fc.integer()),
    createMostly(fc.constant(1), fc.integer({ min: 2, max: 9 })),
    value,
    value,
    createMostly(fc.constant(900), fc.nat(86_400)),
    createMostly(fc.constant(0), fc.nat(7)),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.integer({ min: MIN_TIME, max: MAX_TIME }),
      fc.array(step, { maxLength: 200, size: "max" }),
      async (startTime, steps) => {
        let time = startTime;
        let seq = -10;
        const rows = steps.map(([timeStep, seqStep, ...values]): ReadingRow => [
          (time += timeStep),
          (seq += seqStep),
          ...values,
        ]);
        expect(await storeRows(rows)).toEqual(rows);
      },
    ),
    { seed: 20260105, numRuns: 50 },
  );
});
