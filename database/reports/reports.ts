import { desc, eq, sql } from "drizzle-orm";

import type { DatabaseHandle } from "@/database/connection";
import { reports } from "@/database/schema";
import type { Report } from "@/types/report.types";

export async function insertReport(
  db: DatabaseHandle,
  report: Report,
): Promise<void> {
  await db.orm.insert(reports).values(report);
}

export async function findReport(
  db: DatabaseHandle,
  reportId: string,
): Promise<Report | null> {
  const [report] = await db.orm
    .select()
    .from(reports)
    .where(eq(reports.id, reportId));
  return report ?? null;
}

/** Newest first. */
export async function listReports(db: DatabaseHandle): Promise<Report[]> {
  return db.orm
    .select()
    .from(reports)
    .orderBy(desc(reports.createdAt), desc(sql`rowid`));
}

export async function deleteReport(
  db: DatabaseHandle,
  reportId: string,
): Promise<void> {
  await db.orm.delete(reports).where(eq(reports.id, reportId));
}

/** Deletes the row of every report that covers the location, alone or with others. */
export async function deleteLocationReports(
  db: DatabaseHandle,
  locationId: string,
): Promise<void> {
  await db.orm
    .delete(reports)
    .where(
      sql`${locationId} IN (SELECT value FROM json_each(${reports.locationIds}))`,
    );
}
