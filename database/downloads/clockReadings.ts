import { and, eq, lt, max } from "drizzle-orm";

import type { DatabaseHandle } from "@/database/connection";
import { clockReadings } from "@/database/schema";
import type { ClockReading } from "@/types/transport.types";

export async function insertClockReading(
  db: DatabaseHandle,
  loggerId: string,
  reading: ClockReading,
): Promise<void> {
  await db.orm.insert(clockReadings).values({ loggerId, ...reading });
}

/** In the order in which they were taken. */
export async function listClockReadings(
  db: DatabaseHandle,
  loggerId: string,
): Promise<ClockReading[]> {
  const { phoneTime, loggerTime, logPosition } = clockReadings;
  return db.orm
    .select({ phoneTime, loggerTime, logPosition })
    .from(clockReadings)
    .where(eq(clockReadings.loggerId, loggerId))
    .orderBy(clockReadings.id);
}

/** Keeps only the latest reading. After a complete download the others have no records left to date. */
export async function pruneClockReadings(
  db: DatabaseHandle,
  loggerId: string,
): Promise<void> {
  const isOfLogger = eq(clockReadings.loggerId, loggerId);
  const latestId = db.orm
    .select({ id: max(clockReadings.id) })
    .from(clockReadings)
    .where(isOfLogger);
  await db.orm
    .delete(clockReadings)
    .where(and(isOfLogger, lt(clockReadings.id, latestId)));
}
