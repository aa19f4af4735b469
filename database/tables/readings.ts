import {
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";

import { hundredths } from "@/database/tables/columns";
import { series } from "@/database/tables/loggers";

/** WITHOUT ROWID and keyed by time, so that a range is one contiguous scan. */
export const readings = sqliteTable(
  "readings",
  {
    seriesId: integer("series_id")
      .notNull()
      .references(() => series.id, { onDelete: "cascade" }),
    recordedAt: integer("recorded_at").notNull(),
    seq: integer("seq").notNull(),
    tempC: hundredths("temp_c"),
    rh: hundredths("rh"),
    intervalSeconds: integer("interval_seconds").notNull(),
    flags: integer("flags").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.seriesId, table.recordedAt, table.seq] }),
    uniqueIndex("readings_by_seq").on(table.seriesId, table.seq),
  ],
);

/** Summaries of the readings in fixed UTC buckets. database/readings/rollupRows.ts defines the encoding. */
export const readingRollups = sqliteTable(
  "reading_rollups",
  {
    seriesId: integer("series_id")
      .notNull()
      .references(() => series.id, { onDelete: "cascade" }),
    level: integer("level").notNull(),
    bucketIndex: integer("bucket_index").notNull(),
    runs: text("runs").notNull(),
    suspectCount: integer("suspect_count").notNull(),
    errorCodeCount: integer("error_code_count").notNull(),
    timeEstimatedCount: integer("time_estimated_count").notNull(),
    tempMin: integer("temp_min"),
    tempMax: integer("temp_max"),
    tempSum: integer("temp_sum"),
    rhMin: integer("rh_min"),
    rhMax: integer("rh_max"),
    rhSum: integer("rh_sum"),
    woodMoistureMin: integer("wood_moisture_min"),
    woodMoistureMax: integer("wood_moisture_max"),
    woodMoistureSum: integer("wood_moisture_sum"),
    dewPointMin: integer("dew_point_min"),
    dewPointMax: integer("dew_point_max"),
    dewPointSum: integer("dew_point_sum"),
  },
  (table) => [
    primaryKey({ columns: [table.seriesId, table.level, table.bucketIndex] }),
  ],
);
