// The records of a backup's content, each one line of JSON.
import { z } from "zod/v3";

import { MAX_TIME, MIN_TIME } from "@/constants/time";
import { reportRowSchema, timeSchema } from "@/database/backup/backupTables";
import type { ReadingRow } from "@/database/readings/readingRows";
import { BackupFileError } from "@/utils/backup/backupFileError";

const MAX_RH_HUNDREDTHS = 10_000;
const MAX_FLAGS = 0b111;

/** A ReadingRow whose time and seq are differences from the preceding row's, which compress far better. */
type DeltaRow = ReadingRow;

function isIntegerBetween(value: unknown, min: number, max: number): boolean {
  return (
    typeof value === "number" &&
    Number.isInteger(value) &&
    value >= min &&
    value <= max
  );
}

// A plain function, because a zod tuple for each reading would dominate the time of a restore.
function isDeltaRow(row: unknown): row is DeltaRow {
  if (!Array.isArray(row) || row.length !== 6) return false;
  const [timeDelta, seqDelta, temp, rh, intervalSeconds, flags] = row;
  return (
    Number.isSafeInteger(timeDelta) &&
    Number.isSafeInteger(seqDelta) &&
    (temp === null || Number.isInteger(temp)) &&
    (rh === null || isIntegerBetween(rh, 0, MAX_RH_HUNDREDTHS)) &&
    isIntegerBetween(intervalSeconds, 0, MAX_TIME) &&
    isIntegerBetween(flags, 0, MAX_FLAGS)
  );
}

const countSchema = z.number().int().nonnegative();

export const recordSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("manifest"),
    createdAt: timeSchema,
    appVersion: z.string(),
    summary: z.object({
      locationNames: z.array(z.string()),
      loggerCount: countSchema,
      readingCount: countSchema,
      reportCount: countSchema,
      latestReadingAt: timeSchema.nullable(),
    }),
    preferences: z.unknown(),
  }),
  z.object({
    type: z.literal("rows"),
    table: z.string(),
    rows: z.array(z.unknown()).min(1),
  }),
  z.object({
    type: z.literal("readings"),
    seriesId: z.number().int(),
    rows: z.custom<DeltaRow[]>(
      (rows) => Array.isArray(rows) && rows.every(isDeltaRow),
    ),
  }),
  // The bytes of the PDF and then of the CSV follow this record's line.
  z.object({
    type: z.literal("report"),
    row: reportRowSchema,
    pdfBytes: countSchema,
    csvBytes: countSchema,
  }),
]);

export type BackupRecord = z.infer<typeof recordSchema>;

export type RecordOfType<Type> = Extract<BackupRecord, { type: Type }>;

export function encodeDeltaRows(rows: ReadingRow[]): DeltaRow[] {
  let previousTime = 0;
  let previousSeq = 0;
  return rows.map(([time, seq, temp, rh, interval, flags]) => {
    const timeDelta = time - previousTime;
    const seqDelta = seq - previousSeq;
    previousTime = time;
    previousSeq = seq;
    return [timeDelta, seqDelta, temp, rh, interval, flags];
  });
}

export function decodeDeltaRows(rows: DeltaRow[]): ReadingRow[] {
  let time = 0;
  let seq = 0;
  return rows.map(([timeDelta, seqDelta, temp, rh, interval, flags]) => {
    time += timeDelta;
    seq += seqDelta;
    if (time < MIN_TIME || time >= MAX_TIME || !Number.isSafeInteger(seq))
      throw new BackupFileError(
        "damaged",
        `Reading time ${time} or seq ${seq} is out of range`,
      );
    return [time, seq, temp, rh, interval, flags];
  });
}
