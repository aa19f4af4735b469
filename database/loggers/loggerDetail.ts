import { listThresholds } from "@/database/alerts/thresholds";
import type { DatabaseHandle } from "@/database/connection";
import { listLocations } from "@/database/locations/locations";
import { listLoggerPlacements } from "@/database/locations/placements";
import { findLogger } from "@/database/loggers/loggers";
import type { Threshold } from "@/types/alert.types";
import type { Location, NamedPlacement } from "@/types/location.types";
import type { Logger } from "@/types/logger.types";

export interface LoggerDetail {
  logger: Logger;
  placements: NamedPlacement[];
  thresholds: Threshold[];
  /** Every location, for the location picker. */
  locations: Location[];
}

export async function findLoggerDetail(
  db: DatabaseHandle,
  loggerId: string,
): Promise<LoggerDetail | null> {
  const logger = await findLogger(db, loggerId);
  if (!logger) return null;
  return {
    logger,
    placements: await listLoggerPlacements(db, loggerId),
    thresholds: await listThresholds(db, loggerId),
    locations: await listLocations(db),
  };
}
