import { Database } from "@/database/Database";
import { SCHEMA_VERSION } from "@/database/migrate";
import { locations } from "@/database/schema";
import {
  openTestDatabase,
  seedLocation,
} from "@/test/support/databaseFixtures";
import { openSqlJsConnection } from "@/test/support/sqlJsConnection";
import { getUserMessage } from "@/utils/errors";

function countLocations(database: Database) {
  return database.read(async (db) => db.orm.$count(locations));
}

test("reopening a database keeps its rows", async () => {
  const connection = await openSqlJsConnection();
  await seedLocation(await Database.open(connection));

  expect(await countLocations(await Database.open(connection))).toBe(1);
});

test("a database from a newer version is refused unmodified", async () => {
  const connection = await openSqlJsConnection();
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`, []);
  const originalBytes = connection.sqlite.export();

  await expect(Database.open(connection)).rejects.toMatchObject({
    userMessage: expect.stringContaining("newer version"),
  });
  expect(connection.sqlite.export()).toEqual(originalBytes);
});

test("a failed write rolls back", async () => {
  const database = await openTestDatabase();
  await seedLocation(database);

  const write = database.write(async (db) => {
    await db.orm.delete(locations);
    throw new Error("injected failure");
  });

  await expect(write).rejects.toThrow("injected failure");
  expect(await countLocations(database)).toBe(1);
});

test("a full disk is reported as full storage", async () => {
  const database = await openTestDatabase();
  await database.read((db) => db.execute("PRAGMA max_page_count = 1"));

  const error = await seedLocation(database, {
    notes: "x".repeat(100_000),
  }).catch((cause) => cause);

  expect(getUserMessage(error)).toContain("storage is full");
});

test("only a write that changes rows signals listeners", async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.onChange(listener);

  await seedLocation(database);
  await database.write((db) => db.execute("SELECT 1"));

  expect(listener).toHaveBeenCalledTimes(1);
});

test("pauseWrites defers writes while reads continue", async () => {
  const database = await openTestDatabase();
  let pendingWrite;

  const countDuringPause = await database.pauseWrites(() => {
    pendingWrite = seedLocation(database);
    return countLocations(database);
  });
  await pendingWrite;

  expect([countDuringPause, await countLocations(database)]).toEqual([0, 1]);
});
