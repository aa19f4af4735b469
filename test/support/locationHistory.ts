import { saveDownloadedReadings } from "@/database/readings/readingWrites";
import {
  openTestDatabase,
  seedLocation,
  seedLogger,
  seedPlacement,
} from "@/test/support/databaseFixtures";
import type { NewReading } from "@/types/reading.types";

/** Opens a database with one location, to which loggers with stored readings can be added. */
export async function openLocationHistory(locationOverrides = {}) {
  const database = await openTestDatabase();
  const location = await seedLocation(database, locationOverrides);

  /** One list of readings adds an ambient logger; two lists add a floor logger. */
  async function addLogger(
    readingsBySeries: NewReading[][],
    placementOverrides = {},
  ) {
    const model = readingsBySeries.length === 1 ? "ambientV2" : "floor";
    const logger = await seedLogger(database, { model });
    await seedPlacement(database, {
      loggerId: logger.id,
      locationId: location.id,
      ...placementOverrides,
    });
    await database.write(async (db) => {
      for (const [index, readings] of readingsBySeries.entries())
        await saveDownloadedReadings(db, logger.seriesIds[index], readings);
    });
    return logger;
  }

  return { database, location, addLogger };
}
