// What the Locations and Location Detail screens show. No statement here scans history.
import { eq } from "drizzle-orm";

import { MAX_TIME } from "@/constants/time";
import {
  countUnacknowledgedAlerts,
  listOpenAlerts,
} from "@/database/alerts/alertEvents";
import type { DatabaseHandle } from "@/database/connection";
import { findLocation, listLocations } from "@/database/locations/locations";
import {
  listLocationPlacements,
  type PlacedLogger,
} from "@/database/locations/placements";
import { resolveSegments } from "@/database/locations/seriesSegments";
import { definePreparedQuery } from "@/database/preparedQuery";
import { getLatestReadings } from "@/database/readings/readingLookups";
import { loggers, placements } from "@/database/schema";
import type { AlertEvent } from "@/types/alert.types";
import type {
  LocationSummary,
  Placement,
  Sensor,
} from "@/types/location.types";
import type { Logger } from "@/types/logger.types";
import { isOpenPlacement } from "@/utils/locations/placementRules";

export interface HomeSummary {
  summaries: LocationSummary[];
  unassignedLoggers: Logger[];
  unacknowledgedCount: number;
}

export interface LocationDetail extends LocationSummary {
  /** The most recently closed placement first. */
  pastLoggers: PlacedLogger[];
  openAlerts: AlertEvent[];
}

const selectLoggers = definePreparedQuery((orm) =>
  orm.select().from(loggers).orderBy(loggers.addedAt),
);

const selectOpenPlacements = definePreparedQuery((orm) =>
  orm
    .select()
    .from(placements)
    .where(eq(placements.to, MAX_TIME))
    .orderBy(placements.id),
);

async function listSensors(
  db: DatabaseHandle,
  openPlacements: Placement[],
): Promise<Sensor[]> {
  const segments = await resolveSegments(db, openPlacements);
  const readings = await getLatestReadings(db, segments);
  return segments.map((segment, index) => ({
    segment,
    reading: readings[index],
  }));
}

/** Runs the same number of statements for any number of locations and loggers. */
export async function getHomeSummary(db: DatabaseHandle): Promise<HomeSummary> {
  const alertCounts = await countUnacknowledgedAlerts(db);
  const summariesById = new Map<string | null, LocationSummary>();
  for (const location of await listLocations(db)) {
    summariesById.set(location.id, {
      location,
      loggers: [],
      sensors: [],
      unacknowledgedCount: alertCounts.countByLocationId[location.id] ?? 0,
    });
  }

  const openPlacements = await selectOpenPlacements(db);
  for (const sensor of await listSensors(db, openPlacements))
    summariesById.get(sensor.segment.locationId)?.sensors.push(sensor);

  const allLoggers = await selectLoggers(db);
  const loggersById = new Map(allLoggers.map((logger) => [logger.id, logger]));
  for (const { loggerId, locationId } of openPlacements) {
    const logger = loggersById.get(loggerId);
    if (logger) summariesById.get(locationId)?.loggers.push(logger);
  }

  const placedLoggerIds = new Set(
    openPlacements.map(({ loggerId }) => loggerId),
  );
  return {
    summaries: [...summariesById.values()],
    unassignedLoggers: allLoggers.filter(({ id }) => !placedLoggerIds.has(id)),
    unacknowledgedCount: alertCounts.totalCount,
  };
}

export async function findLocationDetail(
  db: DatabaseHandle,
  locationId: string,
): Promise<LocationDetail | null> {
  const location = await findLocation(db, locationId);
  if (!location) return null;
  const rows = await listLocationPlacements(db, locationId);
  const openRows = rows.filter((row) => isOpenPlacement(row.placement));
  const alertCounts = await countUnacknowledgedAlerts(db);
  return {
    location,
    loggers: openRows.map((row) => row.logger),
    sensors: await listSensors(
      db,
      openRows.map((row) => row.placement),
    ),
    unacknowledgedCount: alertCounts.countByLocationId[locationId] ?? 0,
    pastLoggers: rows
      .filter((row) => !isOpenPlacement(row.placement))
      .sort((first, second) => second.placement.to - first.placement.to),
    openAlerts: await listOpenAlerts(db, locationId),
  };
}
