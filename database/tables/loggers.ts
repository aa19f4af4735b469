import {
  integer,
  real,
  sqliteTable,
  text,
  unique,
} from "drizzle-orm/sqlite-core";

import type { LoggerModel, RecordBacklog } from "@/types/logger.types";
import type { Channel } from "@/types/reading.types";

export const loggers = sqliteTable("loggers", {
  id: text("id").primaryKey(),
  serial: text("serial").notNull().unique(),
  model: text("model").$type<LoggerModel>().notNull(),
  nickname: text("nickname"),
  bluetoothId: text("bluetooth_id"),
  firmware: text("firmware"),
  batteryPct: integer("battery_pct"),
  intervalMinutes: real("interval_minutes"),
  supportedIntervalMinutes: text("supported_interval_minutes", { mode: "json" })
    .$type<number[]>()
    .notNull(),
  intervalChangeErasesLog: integer("interval_change_erases_log", {
    mode: "boolean",
  }).notNull(),
  recordCount: integer("record_count"),
  recordCapacity: integer("record_capacity"),
  capabilitiesReadAt: integer("capabilities_read_at").notNull(),
  lastDownloadAt: integer("last_download_at"),
  backlogAtIntervalChange: text("backlog_at_interval_change", {
    mode: "json",
  }).$type<RecordBacklog>(),
  lastSeq: integer("last_seq").notNull().default(0),
  bookmark: text("bookmark"),
  wasEverPlaced: integer("was_ever_placed", { mode: "boolean" })
    .notNull()
    .default(false),
  addedAt: integer("added_at").notNull(),
});

/** Preserves wasEverPlaced for a forgotten logger, whose memory still holds its earlier locations' records. */
export const forgottenLoggers = sqliteTable("forgotten_loggers", {
  serial: text("serial").primaryKey(),
});

/** One sensor of one logger. `channel` is the one the logger reports and never changes. */
export const series = sqliteTable(
  "series",
  {
    id: integer("id").primaryKey({ autoIncrement: true }),
    loggerId: text("logger_id")
      .notNull()
      .references(() => loggers.id, { onDelete: "cascade" }),
    channel: text("channel").$type<Channel>().notNull(),
  },
  (table) => [unique().on(table.loggerId, table.channel)],
);
