import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** A report can cover several locations, so it has no foreign key; deleteLocationReports replaces the cascade. */
export const reports = sqliteTable("reports", {
  id: text("id").primaryKey(),
  reference: text("reference").notNull(),
  title: text("title").notNull(),
  locationIds: text("location_ids", { mode: "json" })
    .$type<string[]>()
    .notNull(),
  from: integer("from_time").notNull(),
  to: integer("to_time").notNull(),
  pdfPath: text("pdf_path").notNull(),
  csvPath: text("csv_path").notNull(),
  readingCount: integer("reading_count").notNull(),
  sizeBytes: integer("size_bytes").notNull(),
  createdAt: integer("created_at").notNull(),
});
