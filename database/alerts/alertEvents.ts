// Alerts as screens show them. An alert belongs to the placement that contains its start.
import {
  and,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  type SQL,
  sql,
} from "drizzle-orm";

import { DEFAULT_INTERVAL_MINUTES } from "@/constants/intervals";
import { MAX_TIME, MINUTE_SECONDS } from "@/constants/time";
import type { DatabaseHandle } from "@/database/connection";
import {
  alertEvents,
  locations,
  loggers,
  placements,
  readings,
  series,
} from "@/database/schema";
import type { AlertCounts, AlertEvent, AlertFilter } from "@/types/alert.types";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import { getPeak } from "@/utils/alerts/breach";
import { getLoggerName } from "@/utils/loggers/loggerName";

/** An alert's position in the list, which is ordered newest first. */
export type AlertKey = Pick<AlertEvent, "occurredAt" | "id">;

const NO_ROW_LIMIT = -1;

const SERIES_JOIN = eq(series.id, alertEvents.seriesId);
const PLACEMENT_JOIN = and(
  eq(placements.loggerId, series.loggerId),
  gte(alertEvents.occurredAt, placements.from),
  lt(alertEvents.occurredAt, placements.to),
);

const LAST_READING_TIME = sql<EpochSeconds | null>`(
  SELECT max(${readings.recordedAt}) FROM ${readings}
  WHERE ${readings.seriesId} = ${alertEvents.seriesId} AND ${readings.recordedAt} < ${alertEvents.endedAt})`;

async function selectAlerts(
  db: DatabaseHandle,
  condition: SQL | undefined,
  rowLimit = NO_ROW_LIMIT,
): Promise<AlertEvent[]> {
  const rows = await db.orm
    .select({
      breach: alertEvents,
      logger: {
        id: loggers.id,
        model: loggers.model,
        serial: loggers.serial,
        nickname: loggers.nickname,
        intervalMinutes: loggers.intervalMinutes,
      },
      channel: series.channel,
      channelLabel: placements.channelLabel,
      snapshot: placements.snapshot,
      locationId: locations.id,
      locationName: locations.name,
      lastReadingAt: LAST_READING_TIME,
    })
    .from(alertEvents)
    .innerJoin(series, SERIES_JOIN)
    .innerJoin(loggers, eq(loggers.id, series.loggerId))
    .leftJoin(placements, PLACEMENT_JOIN)
    .leftJoin(locations, eq(locations.id, placements.locationId))
    .where(condition)
    .orderBy(desc(alertEvents.occurredAt), desc(alertEvents.id))
    .limit(rowLimit);

  return rows.map(({ breach, logger, snapshot, ...row }) => ({
    id: breach.id,
    loggerId: logger.id,
    loggerName: getLoggerName({ ...logger, ...snapshot }),
    locationId: row.locationId,
    locationName: row.locationName,
    channel: row.channelLabel ?? row.channel,
    metric: breach.metric,
    bound: breach.bound,
    limit: breach.limit,
    value: breach.value,
    peak: getPeak(breach),
    occurredAt: breach.occurredAt,
    endedAt: breach.endedAt === MAX_TIME ? null : breach.endedAt,
    endReason: breach.endReason,
    lastSeenAt: Math.max(
      breach.occurredAt,
      row.lastReadingAt ?? -Infinity,
      breach.live?.peakAt ?? -Infinity,
    ),
    intervalSeconds:
      (logger.intervalMinutes ?? DEFAULT_INTERVAL_MINUTES) * MINUTE_SECONDS,
    acknowledged: breach.acknowledgedSpan !== null,
  }));
}

function createFilterCondition({
  acknowledged,
  locationId,
}: AlertFilter): SQL | undefined {
  return and(
    acknowledged
      ? isNotNull(alertEvents.acknowledgedSpan)
      : isNull(alertEvents.acknowledgedSpan),
    // With "=", SQLite would start at the placement and sort all of its alerts for every page.
    locationId === undefined
      ? undefined
      : sql`${placements.locationId} IS ${locationId}`,
  );
}

/** Returns up to pageSize alerts that are older than afterKey, newest first. */
export function listAlerts(
  db: DatabaseHandle,
  filter: AlertFilter,
  afterKey: AlertKey | null,
  pageSize: number,
): Promise<AlertEvent[]> {
  const keyCondition = afterKey
    ? sql`(${alertEvents.occurredAt}, ${alertEvents.id}) < (${afterKey.occurredAt}, ${afterKey.id})`
    : undefined;
  return selectAlerts(
    db,
    and(createFilterCondition(filter), keyCondition),
    pageSize,
  );
}

/** The location's breaches that have not ended, acknowledged or not, newest first. */
export function listOpenAlerts(
  db: DatabaseHandle,
  locationId: string,
): Promise<AlertEvent[]> {
  return selectAlerts(
    db,
    and(
      eq(placements.locationId, locationId),
      eq(placements.to, MAX_TIME),
      eq(alertEvents.endedAt, MAX_TIME),
    ),
  );
}

/** Counts index ranges, one for each series of each placement, instead of joining every alert. */
export async function countUnacknowledgedAlerts(
  db: DatabaseHandle,
): Promise<AlertCounts> {
  const countQuery =
    "SELECT count(*) FROM alert_events WHERE acknowledged_span IS NULL";
  const [[totalCount]] = await db.execute<[number]>(countQuery);
  const locationCounts = await db.execute<[locationId: string, number]>(
    `SELECT location_id,
            sum((${countQuery} AND series_id = series.id AND occurred_at >= from_time AND occurred_at < to_time)) AS alert_count
     FROM placements JOIN series USING (logger_id)
     GROUP BY location_id HAVING alert_count > 0`,
  );
  return { totalCount, countByLocationId: Object.fromEntries(locationCounts) };
}

function createAcknowledgedSpan(now: EpochSeconds): SQL {
  return sql`json_object('from', ${alertEvents.occurredAt}, 'to', min(${alertEvents.endedAt}, ${now + 1}))`;
}

export async function acknowledgeAlert(
  db: DatabaseHandle,
  alertId: number,
  now: EpochSeconds,
): Promise<void> {
  await db.orm
    .update(alertEvents)
    .set({ acknowledgedSpan: createAcknowledgedSpan(now) })
    .where(eq(alertEvents.id, alertId));
}

/** Acknowledges the alerts of one location, or every alert when locationId is undefined. */
export async function acknowledgeAllAlerts(
  db: DatabaseHandle,
  locationId: string | undefined,
  now: EpochSeconds,
): Promise<void> {
  const alertIds = db.orm
    .select({ id: alertEvents.id })
    .from(alertEvents)
    .innerJoin(series, SERIES_JOIN)
    .leftJoin(placements, PLACEMENT_JOIN)
    .where(createFilterCondition({ acknowledged: false, locationId }));
  await db.orm
    .update(alertEvents)
    .set({ acknowledgedSpan: createAcknowledgedSpan(now) })
    .where(inArray(alertEvents.id, alertIds));
}

/** Deletes the alerts that began within `range`. */
export async function deleteAlertEvents(
  db: DatabaseHandle,
  seriesId: number,
  range: TimeRange,
): Promise<void> {
  await db.orm
    .delete(alertEvents)
    .where(
      and(
        eq(alertEvents.seriesId, seriesId),
        gte(alertEvents.occurredAt, range.from),
        lt(alertEvents.occurredAt, range.to),
      ),
    );
}
