import { deleteAlertEvents } from "@/database/alerts/alertEvents";
import type { DatabaseHandle } from "@/database/connection";
import {
  listLocationPlacements,
  listLoggerPlacements,
} from "@/database/locations/placements";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { deleteLogger } from "@/database/loggers/loggers";
import { deleteReadings } from "@/database/readings/readingWrites";
import type { Logger } from "@/types/logger.types";
import { isOpenPlacement } from "@/utils/locations/placementRules";

export interface LinkedLoggers {
  /** At this location now, and never at another. */
  exclusiveLoggers: Logger[];
  /** Have left this location, or were at another before it. */
  sharedLoggers: Logger[];
}

export async function listLinkedLoggers(
  db: DatabaseHandle,
  locationId: string,
): Promise<LinkedLoggers> {
  const rows = await listLocationPlacements(db, locationId);
  const loggersById = new Map(rows.map(({ logger }) => [logger.id, logger]));
  const exclusiveLoggers: Logger[] = [];
  const sharedLoggers: Logger[] = [];
  for (const logger of loggersById.values()) {
    const placements = await listLoggerPlacements(db, logger.id);
    const isExclusive =
      placements.some(isOpenPlacement) &&
      placements.every((placement) => placement.locationId === locationId);
    if (isExclusive) exclusiveLoggers.push(logger);
    else sharedLoggers.push(logger);
  }
  return { exclusiveLoggers, sharedLoggers };
}

/** Deletes the location's exclusive loggers, and of its shared loggers only what they recorded there. */
export async function deleteLocationHistory(
  db: DatabaseHandle,
  locationId: string,
): Promise<void> {
  const { exclusiveLoggers } = await listLinkedLoggers(db, locationId);
  for (const logger of exclusiveLoggers) await deleteLogger(db, logger.id);
  const segments = await listSeriesSegments(db, {
    kind: "location",
    locationId,
  });
  for (const { seriesId, span } of segments) {
    await deleteReadings(db, seriesId, span);
    await deleteAlertEvents(db, seriesId, span);
  }
}
