import { and, eq, getTableColumns } from "drizzle-orm";

import { MAX_TIME, MIN_TIME } from "@/constants/time";
import type { DatabaseHandle } from "@/database/connection";
import { getCurrentLimits } from "@/database/locations/seriesSegments";
import {
  getLogger,
  listSeries,
  updateLogger,
} from "@/database/loggers/loggers";
import { locations, loggers, placements } from "@/database/schema";
import type { EpochSeconds } from "@/types/common.types";
import type {
  LoggerMove,
  NamedPlacement,
  Placement,
  PlacementSnapshot,
} from "@/types/location.types";
import type { Logger } from "@/types/logger.types";
import type { Channel } from "@/types/reading.types";
import { AppError } from "@/utils/errors";
import {
  isOpenPlacement,
  validateMoveTime,
  validatePlacementSpan,
} from "@/utils/locations/placementRules";

/** Oldest first, so an open placement is the last. */
export async function listLoggerPlacements(
  db: DatabaseHandle,
  loggerId: string,
): Promise<NamedPlacement[]> {
  return db.orm
    .select({ ...getTableColumns(placements), locationName: locations.name })
    .from(placements)
    .innerJoin(locations, eq(locations.id, placements.locationId))
    .where(eq(placements.loggerId, loggerId))
    .orderBy(placements.from);
}

export interface PlacedLogger {
  placement: Placement;
  logger: Logger;
}

/** Open and closed placements, in the order in which they were created. */
export async function listLocationPlacements(
  db: DatabaseHandle,
  locationId: string,
): Promise<PlacedLogger[]> {
  return db.orm
    .select({ placement: placements, logger: loggers })
    .from(placements)
    .innerJoin(loggers, eq(loggers.id, placements.loggerId))
    .where(eq(placements.locationId, locationId))
    .orderBy(placements.id);
}

async function createSnapshot(
  db: DatabaseHandle,
  logger: Logger,
): Promise<PlacementSnapshot> {
  const seriesRows = await listSeries(db, logger.id);
  const limitsBySeriesId = await getCurrentLimits(
    db,
    seriesRows.map((row) => row.id),
  );
  const limits = Object.fromEntries(
    seriesRows.map((row) => [row.channel, limitsBySeriesId.get(row.id)]),
  );
  return { nickname: logger.nickname, limits };
}

export async function deletePlacement(
  db: DatabaseHandle,
  placementId: number,
): Promise<void> {
  await db.orm.delete(placements).where(eq(placements.id, placementId));
}

/** Deletes the placement instead when closing it at `time` would leave it empty. */
async function closePlacement(
  db: DatabaseHandle,
  placement: Placement,
  logger: Logger,
  time: EpochSeconds,
): Promise<void> {
  if (time === placement.from) return deletePlacement(db, placement.id);
  const snapshot = await createSnapshot(db, logger);
  await db.orm
    .update(placements)
    .set({ to: time, snapshot })
    .where(eq(placements.id, placement.id));
}

/**
 * Assigns, moves or unassigns a logger. Call it before saving a new nickname
 * or new thresholds, because the closed placement keeps the stored ones.
 */
export async function moveLogger(
  db: DatabaseHandle,
  move: LoggerMove,
  now: EpochSeconds,
): Promise<void> {
  const { loggerId, locationId, channelLabel } = move;
  const logger = await getLogger(db, loggerId);
  const lastPlacement = (await listLoggerPlacements(db, loggerId)).at(-1);
  const time = move.time ?? (logger.wasEverPlaced ? now : MIN_TIME);
  const userMessage = validateMoveTime(time, lastPlacement, now);
  if (userMessage)
    throw new AppError(
      `Invalid move time ${time} for logger ${loggerId}`,
      userMessage,
    );

  if (lastPlacement && isOpenPlacement(lastPlacement))
    await closePlacement(db, lastPlacement, logger, time);
  if (locationId === null) return;
  await db.orm
    .insert(placements)
    .values({ loggerId, locationId, channelLabel, from: time, to: MAX_TIME });
  await updateLogger(db, loggerId, { wasEverPlaced: true });
}

/** Relabels the logger's open placement, for its whole span. */
export async function updateChannelLabel(
  db: DatabaseHandle,
  loggerId: string,
  channelLabel: Channel | null,
): Promise<void> {
  await db.orm
    .update(placements)
    .set({ channelLabel })
    .where(and(eq(placements.loggerId, loggerId), eq(placements.to, MAX_TIME)));
}

export async function updatePlacementSpan(
  db: DatabaseHandle,
  {
    id,
    loggerId,
    from,
    to,
  }: Pick<Placement, "id" | "loggerId" | "from" | "to">,
  now: EpochSeconds,
): Promise<void> {
  const otherPlacements = (await listLoggerPlacements(db, loggerId)).filter(
    (placement) => placement.id !== id,
  );
  const userMessage = validatePlacementSpan({ from, to }, otherPlacements, now);
  if (userMessage)
    throw new AppError(
      `Invalid span [${from}, ${to}) for placement ${id}`,
      userMessage,
    );
  await db.orm
    .update(placements)
    .set({ from, to })
    .where(eq(placements.id, id));
}
