// Inserts rows directly, for tests that do not exercise the workflow that creates them.
import { MAX_TIME, MIN_TIME } from "@/constants/time";
import { Database } from "@/database/Database";
import {
  insertLogger,
  listSeries,
  type NewLogger,
} from "@/database/loggers/loggers";
import { locations, placements } from "@/database/schema";
import { openSqlJsConnection } from "@/test/support/sqlJsConnection";

let fixtureCount = 0;

export function parseTime(isoTime: string) {
  return Date.parse(isoTime) / 1000;
}

export async function openTestDatabase() {
  return Database.open(await openSqlJsConnection());
}

/** Returns the logger and its series ids, in the order of the model's channels. */
export function seedLogger(
  database: Database,
  overrides: Partial<NewLogger> = {},
) {
  const fixtureNumber = ++fixtureCount;
  return database.write(async (db) => {
    const logger = await insertLogger(db, {
      id: `logger-${fixtureNumber}`,
      serial: `A2-${String(fixtureNumber).padStart(6, "0")}`,
      model: "ambientV2",
      firmware: "2.3.1",
      intervalMinutes: 15,
      supportedIntervalMinutes: [15, 30, 60],
      intervalChangeErasesLog: false,
      capabilitiesReadAt: 0,
      addedAt: 0,
      ...overrides,
    });
    const seriesIds = (await listSeries(db, logger.id)).map((row) => row.id);
    return { ...logger, seriesIds };
  });
}

export async function seedLocation(
  database: Database,
  overrides: Partial<typeof locations.$inferInsert> = {},
) {
  const values = {
    id: `location-${++fixtureCount}`,
    name: "Kitchen",
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
  const [location] = await database.write((db) =>
    db.orm.insert(locations).values(values).returning(),
  );
  return location;
}

export async function seedPlacement(
  database: Database,
  values: { loggerId: string; locationId: string } & Partial<
    typeof placements.$inferInsert
  >,
) {
  const [placement] = await database.write((db) =>
    db.orm
      .insert(placements)
      .values({ from: MIN_TIME, to: MAX_TIME, ...values })
      .returning(),
  );
  return placement;
}
