// Loads and stores the breach timelines that the alert rule works on.
import { and, eq, gte, sql } from "drizzle-orm";

import type { DatabaseHandle } from "@/database/connection";
import { definePreparedQuery } from "@/database/preparedQuery";
import { alertEvents } from "@/database/schema";
import type { Breach } from "@/types/alert.types";
import type { EpochSeconds } from "@/types/common.types";
import type { Metric } from "@/types/reading.types";

// Each row count is another cached statement, so this bounds their number and size.
const MAX_ROWS_PER_INSERT = 25;

type StoredBreach = typeof alertEvents.$inferSelect;

const selectBreaches = definePreparedQuery((orm) => {
  const seriesId = sql.placeholder("seriesId");
  const from = sql.placeholder("from");
  const earliestEnd = sql`(
    SELECT coalesce(min(ended_at), ${from}) FROM alert_events
    WHERE series_id = ${seriesId} AND end_reason IS NULL AND ended_at < ${from})`;
  return orm
    .select()
    .from(alertEvents)
    .where(
      and(
        eq(alertEvents.seriesId, seriesId),
        gte(alertEvents.endedAt, earliestEnd),
      ),
    )
    .orderBy(alertEvents.endedAt, alertEvents.occurredAt, alertEvents.id);
});

/** In time order: the breaches that end at or after `from`, extended back to the oldest one without an end reason. */
export function listBreaches(
  db: DatabaseHandle,
  seriesId: number,
  from: EpochSeconds,
): Promise<StoredBreach[]> {
  return selectBreaches(db, { seriesId, from });
}

/** Writes the difference between `storedBreaches` and `timeline`, comparing by object identity. */
export async function saveTimeline(
  db: DatabaseHandle,
  key: { seriesId: number; metric: Metric },
  storedBreaches: readonly StoredBreach[],
  timeline: readonly Breach[],
): Promise<void> {
  const breachesById = new Map(timeline.map((breach) => [breach.id, breach]));
  for (const storedBreach of storedBreaches) {
    const breach = breachesById.get(storedBreach.id);
    if (breach === storedBreach) continue;
    const hasSameId = eq(alertEvents.id, storedBreach.id);
    if (breach) await db.orm.update(alertEvents).set(breach).where(hasSameId);
    else await db.orm.delete(alertEvents).where(hasSameId);
  }

  const newRows = timeline
    .filter(({ id }) => id === undefined)
    .map((breach) => ({ ...breach, ...key }));
  for (let start = 0; start < newRows.length; start += MAX_ROWS_PER_INSERT) {
    await db.orm
      .insert(alertEvents)
      .values(newRows.slice(start, start + MAX_ROWS_PER_INSERT));
  }
}
