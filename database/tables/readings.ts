import {
  integer,
  primaryKey,
  sqliteTable,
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
