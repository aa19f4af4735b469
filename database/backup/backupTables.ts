// The rows of each table as a backup holds them. Files already written must keep parsing:
// give a new field a default, and see docs/backup-format.md for any other change.
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { z } from "zod/v3";

import { MAX_TIME, MIN_TIME } from "@/constants/time";
import * as tables from "@/database/schema";

export type BackupRow = Record<string, unknown>;

export interface BackupTable<Row = BackupRow> {
  table: SQLiteTable;
  /** The primary key, by which the rows are paged. */
  keyFields: string[];
  rowSchema: z.ZodType<Row, z.ZodTypeDef, unknown> & { shape: object };
}

/** Compiles only if `rowSchema` produces a row that `table` accepts. */
function defineTable<
  Table extends SQLiteTable,
  Row extends Table["$inferInsert"],
>(
  table: Table,
  keyFields: (keyof Row & string)[],
  rowSchema: BackupTable<Row>["rowSchema"],
): BackupTable<Row> {
  return { table, keyFields, rowSchema };
}

export const timeSchema = z.number().int().min(MIN_TIME).max(MAX_TIME);
const integer = z.number().int().safe();
const decimal = z.number().finite();
const text = z.string();
const channel = z.enum(["ambient", "floor", "subfloor"]);
const metric = z.enum(["rh", "tempC"]);
const spanFields = { from: timeSchema, to: timeSchema };
const limitFields = { min: decimal.nullable(), max: decimal.nullable() };

// Objects in JSON columns are strict, so that a backup fails rather than drops a field added to one.
const locationSchema = z.object({
  id: text,
  name: text,
  notes: text.nullable(),
  flooringType: z.enum(["strip", "plank"]).nullable(),
  subfloorMaterial: z.enum(["wood", "concrete"]).nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

const loggerSchema = z.object({
  id: text,
  serial: text,
  model: z.enum([
    "floor",
    "ambientV1",
    "ambientV2",
    "ruuviTag",
    "sensirion",
    "pvvx",
  ]),
  nickname: text.nullable(),
  firmware: text.nullable(),
  batteryPct: decimal.nullable(),
  intervalMinutes: decimal.nullable(),
  supportedIntervalMinutes: z.array(decimal),
  intervalChangeErasesLog: z.boolean(),
  recordCount: integer.nullable(),
  recordCapacity: integer.nullable(),
  capabilitiesReadAt: timeSchema,
  lastDownloadAt: timeSchema.nullable(),
  backlogAtIntervalChange: z
    .strictObject({ time: timeSchema, recordCount: decimal })
    .nullable(),
  lastSeq: integer.nonnegative(),
  bookmark: text.nullable(),
  wasEverPlaced: z.boolean(),
  addedAt: timeSchema,
});

const placementSchema = z.object({
  id: integer,
  loggerId: text,
  locationId: text,
  ...spanFields,
  channelLabel: channel.nullable(),
  snapshot: z
    .strictObject({
      nickname: text.nullable(),
      limits: z.record(channel, z.record(metric, z.strictObject(limitFields))),
    })
    .nullable(),
});

const alertEventSchema = z.object({
  id: integer,
  seriesId: integer,
  metric,
  bound: z.enum(["min", "max"]),
  limit: decimal,
  occurredAt: timeSchema,
  value: decimal,
  endedAt: timeSchema,
  endReason: z.enum(["live", "download", "move", "limitChange"]).nullable(),
  downloadedPeak: decimal.nullable(),
  live: z
    .strictObject({
      firstAt: timeSchema,
      firstValue: decimal,
      peakAt: timeSchema,
      peak: decimal,
      wasNotified: z.boolean(),
    })
    .nullable(),
  acknowledgedSpan: z.strictObject(spanFields).nullable(),
});

const clockReadingSchema = z.object({
  id: integer,
  loggerId: text,
  phoneTime: timeSchema,
  loggerTime: timeSchema,
  logPosition: text,
});

const clockCorrectionSchema = z.object({
  id: integer,
  loggerId: text,
  kind: z.enum(["offset", "drift"]),
  offsetSeconds: integer,
  ...spanFields,
  recordCount: integer,
});

const recordLossSchema = z.object({
  id: integer,
  loggerId: text,
  ...spanFields,
  recordCount: integer.nullable(),
});

/** A report's row travels with its files. A restore assigns its id, paths and size. */
export const reportRowSchema = z.object({
  reference: text,
  title: text,
  locationIds: z.array(text),
  ...spanFields,
  readingCount: integer,
  createdAt: timeSchema,
});

/** Keyed by the name in the file, with each table before those that refer to it. */
export const BACKUP_TABLES = {
  locations: defineTable(tables.locations, ["id"], locationSchema),
  loggers: defineTable(tables.loggers, ["id"], loggerSchema),
  forgottenLoggers: defineTable(
    tables.forgottenLoggers,
    ["serial"],
    z.object({ serial: text }),
  ),
  series: defineTable(
    tables.series,
    ["id"],
    z.object({ id: integer, loggerId: text, channel }),
  ),
  placements: defineTable(tables.placements, ["id"], placementSchema),
  thresholds: defineTable(
    tables.thresholds,
    ["seriesId", "metric"],
    z.object({
      seriesId: integer,
      metric,
      ...limitFields,
      enabled: z.boolean(),
    }),
  ),
  alertEvents: defineTable(tables.alertEvents, ["id"], alertEventSchema),
  clockReadings: defineTable(tables.clockReadings, ["id"], clockReadingSchema),
  clockCorrections: defineTable(
    tables.clockCorrections,
    ["id"],
    clockCorrectionSchema,
  ),
  recordLosses: defineTable(tables.recordLosses, ["id"], recordLossSchema),
};
