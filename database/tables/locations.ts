import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { loggers } from "@/database/tables/loggers";
import type {
  FlooringType,
  PlacementSnapshot,
  SubfloorMaterial,
} from "@/types/location.types";
import type { Channel } from "@/types/reading.types";

export const locations = sqliteTable("locations", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  notes: text("notes"),
  flooringType: text("flooring_type").$type<FlooringType>(),
  subfloorMaterial: text("subfloor_material").$type<SubfloorMaterial>(),
  createdAt: integer("created_at").notNull(),
  updatedAt: integer("updated_at").notNull(),
});

export const placements = sqliteTable(
  "placements",
  {
    id: integer("id").primaryKey({ autoIncrement: true }),
    loggerId: text("logger_id")
      .notNull()
      .references(() => loggers.id, { onDelete: "cascade" }),
    locationId: text("location_id")
      .notNull()
      .references(() => locations.id, { onDelete: "cascade" }),
    from: integer("from_time").notNull(),
    to: integer("to_time").notNull(),
    channelLabel: text("channel_label").$type<Channel>(),
    snapshot: text("snapshot", { mode: "json" }).$type<PlacementSnapshot>(),
  },
  (table) => [
    index("placements_by_logger").on(table.loggerId, table.from),
    index("placements_by_location").on(table.locationId),
  ],
);
