import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { loggers } from "@/database/tables/loggers";
import type { ClockCorrection } from "@/types/download.types";

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builders
function createKeyColumns() {
  return {
    id: integer("id").primaryKey({ autoIncrement: true }),
    loggerId: text("logger_id")
      .notNull()
      .references(() => loggers.id, { onDelete: "cascade" }),
  };
}

/** Kept until the records that they date have been downloaded. */
export const clockReadings = sqliteTable(
  "clock_readings",
  {
    ...createKeyColumns(),
    phoneTime: integer("phone_time").notNull(),
    loggerTime: integer("logger_time").notNull(),
    logPosition: text("log_position").notNull(),
  },
  (table) => [index("clock_readings_by_logger").on(table.loggerId)],
);

export const clockCorrections = sqliteTable(
  "clock_corrections",
  {
    ...createKeyColumns(),
    kind: text("kind").$type<ClockCorrection["kind"]>().notNull(),
    offsetSeconds: integer("offset_seconds").notNull(),
    from: integer("from_time").notNull(),
    to: integer("to_time").notNull(),
    recordCount: integer("record_count").notNull(),
  },
  (table) => [index("clock_corrections_by_logger").on(table.loggerId)],
);

export const recordLosses = sqliteTable(
  "record_losses",
  {
    ...createKeyColumns(),
    from: integer("from_time").notNull(),
    to: integer("to_time").notNull(),
    recordCount: integer("record_count"),
  },
  (table) => [index("record_losses_by_logger").on(table.loggerId)],
);
