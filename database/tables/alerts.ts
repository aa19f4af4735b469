import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import { hundredths } from "@/database/tables/columns";
import { series } from "@/database/tables/loggers";
import type { Metric } from "@/types/reading.types";

export const thresholds = sqliteTable(
  "thresholds",
  {
    seriesId: integer("series_id")
      .notNull()
      .references(() => series.id, { onDelete: "cascade" }),
    metric: text("metric").$type<Metric>().notNull(),
    min: hundredths("min_value"),
    max: hundredths("max_value"),
    enabled: integer("enabled", { mode: "boolean" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.seriesId, table.metric] })],
);
