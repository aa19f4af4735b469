import { sql } from "drizzle-orm";
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import { hundredths } from "@/database/tables/columns";
import { series } from "@/database/tables/loggers";
import type {
  Bound,
  BreachEndReason,
  LiveObservation,
} from "@/types/alert.types";
import type { TimeRange } from "@/types/common.types";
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

/** One row per Breach. The rows are also the alert rule's state. */
export const alertEvents = sqliteTable(
  "alert_events",
  {
    id: integer("id").primaryKey({ autoIncrement: true }),
    seriesId: integer("series_id")
      .notNull()
      .references(() => series.id, { onDelete: "cascade" }),
    metric: text("metric").$type<Metric>().notNull(),
    bound: text("bound").$type<Bound>().notNull(),
    limit: hundredths("limit_value").notNull(),
    occurredAt: integer("occurred_at").notNull(),
    value: hundredths("value").notNull(),
    endedAt: integer("ended_at").notNull(),
    endReason: text("end_reason").$type<BreachEndReason>(),
    downloadedPeak: hundredths("downloaded_peak"),
    live: text("live", { mode: "json" }).$type<LiveObservation>(),
    acknowledgedSpan: text("acknowledged_span", {
      mode: "json",
    }).$type<TimeRange>(),
  },
  (table) => [
    index("alert_events_by_start").on(table.occurredAt),
    index("alert_events_by_end").on(table.seriesId, table.endedAt),
    index("alert_events_unresolved")
      .on(table.seriesId, table.endedAt)
      .where(sql`end_reason IS NULL`),
    index("alert_events_unacknowledged")
      .on(table.seriesId, table.occurredAt)
      .where(sql`acknowledged_span IS NULL`),
  ],
);
