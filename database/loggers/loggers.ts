import { eq, sql } from "drizzle-orm";

import { LOGGER_MODELS } from "@/constants/loggerModels";
import type { DatabaseHandle } from "@/database/connection";
import { definePreparedQuery } from "@/database/preparedQuery";
import { forgottenLoggers, loggers, series } from "@/database/schema";
import type { Logger } from "@/types/logger.types";
import { AppError } from "@/utils/errors";

export type NewLogger = typeof loggers.$inferInsert;
export type Series = typeof series.$inferSelect;

const selectLogger = definePreparedQuery((orm) =>
  orm
    .select()
    .from(loggers)
    .where(eq(loggers.id, sql.placeholder("loggerId"))),
);

const selectSeries = definePreparedQuery((orm) =>
  orm
    .select()
    .from(series)
    .where(eq(series.loggerId, sql.placeholder("loggerId")))
    .orderBy(series.id),
);

/** Inserts the logger and one series for each channel of its model. */
export async function insertLogger(
  db: DatabaseHandle,
  newLogger: NewLogger,
): Promise<Logger> {
  const tombstones = await db.orm
    .delete(forgottenLoggers)
    .where(eq(forgottenLoggers.serial, newLogger.serial))
    .returning();
  const [logger] = await db.orm
    .insert(loggers)
    .values({ wasEverPlaced: tombstones.length > 0, ...newLogger })
    .returning();
  const { channels } = LOGGER_MODELS[logger.model];
  await db.orm
    .insert(series)
    .values(channels.map((channel) => ({ loggerId: logger.id, channel })));
  return logger;
}

export async function findLogger(
  db: DatabaseHandle,
  loggerId: string,
): Promise<Logger | null> {
  const [logger] = await selectLogger(db, { loggerId });
  return logger ?? null;
}

export async function findLoggerBySerial(
  db: DatabaseHandle,
  serial: string,
): Promise<Logger | null> {
  const [logger] = await db.orm
    .select()
    .from(loggers)
    .where(eq(loggers.serial, serial));
  return logger ?? null;
}

export async function getLogger(
  db: DatabaseHandle,
  loggerId: string,
): Promise<Logger> {
  const logger = await findLogger(db, loggerId);
  if (!logger)
    throw new AppError(
      `No logger with id ${loggerId}`,
      "This logger has been forgotten.",
    );
  return logger;
}

export async function updateLogger(
  db: DatabaseHandle,
  loggerId: string,
  changes: Partial<Omit<Logger, "id" | "serial" | "model">>,
): Promise<void> {
  await db.orm.update(loggers).set(changes).where(eq(loggers.id, loggerId));
}

/** Cascades to the logger's series, readings, placements, thresholds and alerts. */
export async function deleteLogger(
  db: DatabaseHandle,
  loggerId: string,
): Promise<void> {
  const [logger] = await db.orm
    .delete(loggers)
    .where(eq(loggers.id, loggerId))
    .returning();
  if (logger?.wasEverPlaced)
    await db.orm.insert(forgottenLoggers).values({ serial: logger.serial });
}

export function listSeries(
  db: DatabaseHandle,
  loggerId: string,
): Promise<Series[]> {
  return selectSeries(db, { loggerId });
}
