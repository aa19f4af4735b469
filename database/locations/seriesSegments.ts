// Resolves a location or a logger to the segments that every history query takes.
// It runs for every live value and download batch, so its larger statements bypass Drizzle's query builder.
import { eq, sql } from "drizzle-orm";

import { CHANNELS } from "@/constants/channels";
import { MAX_TIME, MIN_TIME } from "@/constants/time";
import { JSON_VALUES } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import type { Series } from "@/database/loggers/loggers";
import { definePreparedQuery } from "@/database/preparedQuery";
import { placements } from "@/database/schema";
import type { TimeRange } from "@/types/common.types";
import type { Placement } from "@/types/location.types";
import type { Logger, LoggerModel } from "@/types/logger.types";
import type {
  Channel,
  Metric,
  ReadingScope,
  SeriesLimits,
  SeriesSegment,
} from "@/types/reading.types";
import { getLoggerName } from "@/utils/loggers/loggerName";
import { fromHundredths } from "@/utils/units";

/** A placement, or a period in which the logger was at no location. */
interface LoggerPeriod extends Omit<Placement, "id" | "locationId"> {
  locationId: string | null;
}

type NamedSeries = Series & Pick<Logger, "nickname" | "model" | "serial">;

type NamedSeriesRow = [
  id: number,
  loggerId: string,
  channel: Channel,
  nickname: string | null,
  model: LoggerModel,
  serial: string,
];

type LimitsRow = [
  seriesId: number,
  metric: Metric,
  minHundredths: number | null,
  maxHundredths: number | null,
];

function createUnplacedPeriod(loggerId: string, span: TimeRange): LoggerPeriod {
  return {
    ...span,
    loggerId,
    locationId: null,
    channelLabel: null,
    snapshot: null,
  };
}

function addUnplacedPeriods(
  loggerId: string,
  orderedPlacements: Placement[],
): LoggerPeriod[] {
  const periods: LoggerPeriod[] = [];
  let from = MIN_TIME;
  for (const placement of orderedPlacements) {
    periods.push(
      createUnplacedPeriod(loggerId, { from, to: placement.from }),
      placement,
    );
    from = placement.to;
  }
  periods.push(createUnplacedPeriod(loggerId, { from, to: MAX_TIME }));
  return periods.filter((period) => period.from < period.to);
}

const selectLocationPlacements = definePreparedQuery((orm) =>
  orm
    .select()
    .from(placements)
    .where(eq(placements.locationId, sql.placeholder("locationId")))
    .orderBy(placements.from),
);

const selectLoggerPlacements = definePreparedQuery((orm) =>
  orm
    .select()
    .from(placements)
    .where(eq(placements.loggerId, sql.placeholder("loggerId")))
    .orderBy(placements.from),
);

async function listPeriods(
  db: DatabaseHandle,
  scope: ReadingScope,
): Promise<LoggerPeriod[]> {
  if (scope.kind === "location")
    return selectLocationPlacements(db, { locationId: scope.locationId });
  const { loggerId } = scope;
  return addUnplacedPeriods(
    loggerId,
    await selectLoggerPlacements(db, { loggerId }),
  );
}

/** Returns the enabled thresholds, keyed by series id. */
export async function getCurrentLimits(
  db: DatabaseHandle,
  seriesIds: number[],
): Promise<Map<number, SeriesLimits>> {
  const rows = await db.execute<LimitsRow>(
    `SELECT series_id, metric, min_value, max_value FROM thresholds
     WHERE enabled AND series_id IN ${JSON_VALUES}`,
    [JSON.stringify(seriesIds)],
  );
  const limitsBySeriesId = new Map<number, SeriesLimits>();
  for (const [seriesId, metric, min, max] of rows) {
    if (min === null && max === null) continue;
    const limits = limitsBySeriesId.get(seriesId) ?? {};
    limits[metric] = {
      min: min === null ? null : fromHundredths(min),
      max: max === null ? null : fromHundredths(max),
    };
    limitsBySeriesId.set(seriesId, limits);
  }
  return limitsBySeriesId;
}

async function listNamedSeries(
  db: DatabaseHandle,
  loggerIds: string[],
): Promise<NamedSeries[]> {
  const rows = await db.execute<NamedSeriesRow>(
    `SELECT series.id, logger_id, channel, nickname, model, serial
     FROM series JOIN loggers ON loggers.id = logger_id
     WHERE logger_id IN ${JSON_VALUES}`,
    [JSON.stringify(loggerIds)],
  );
  return rows.map(([id, loggerId, channel, nickname, model, serial]) => ({
    id,
    loggerId,
    channel,
    nickname,
    model,
    serial,
  }));
}

function compareSegments(first: SeriesSegment, second: SeriesSegment): number {
  return (
    CHANNELS.indexOf(first.channel) - CHANNELS.indexOf(second.channel) ||
    first.seriesId - second.seriesId ||
    first.span.from - second.span.from
  );
}

function createSegment(
  period: LoggerPeriod,
  row: NamedSeries,
  currentLimits: SeriesLimits | undefined,
): SeriesSegment {
  const { loggerId, locationId, from, to, channelLabel, snapshot } = period;
  const nickname = snapshot ? snapshot.nickname : row.nickname;
  const limits = snapshot ? snapshot.limits[row.channel] : currentLimits;
  return {
    seriesId: row.id,
    loggerId,
    loggerName: getLoggerName({ ...row, nickname }),
    channel: channelLabel ?? row.channel,
    locationId,
    span: { from, to },
    limits: limits ?? {},
  };
}

/** Returns one segment for each series of each period, in the order of listSeriesSegments. */
export async function resolveSegments(
  db: DatabaseHandle,
  periods: LoggerPeriod[],
): Promise<SeriesSegment[]> {
  const loggerIds = periods.map((period) => period.loggerId);
  const seriesRows = await listNamedSeries(db, loggerIds);
  const seriesIds = seriesRows.map((row) => row.id);
  const limitsBySeriesId = await getCurrentLimits(db, seriesIds);

  return periods
    .flatMap((period) =>
      seriesRows
        .filter((row) => row.loggerId === period.loggerId)
        .map((row) => createSegment(period, row, limitsBySeriesId.get(row.id))),
    )
    .sort(compareSegments);
}

/** Ordered by channel, series and time. Segments of one series never overlap. */
export async function listSeriesSegments(
  db: DatabaseHandle,
  scope: ReadingScope,
): Promise<SeriesSegment[]> {
  return resolveSegments(db, await listPeriods(db, scope));
}
