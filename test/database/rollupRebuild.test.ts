import { DAY_SECONDS } from "@/constants/time";
import { Database } from "@/database/Database";
import { saveDownloadedReadings } from "@/database/readings/readingWrites";
import {
  createReadings,
  repeatValue,
  START_TIME,
} from "@/test/readings/seriesFixture";
import { seedLogger } from "@/test/support/databaseFixtures";
import { injectSqlFaults } from "@/test/support/sqlFaults";
import { openSqlJsConnection } from "@/test/support/sqlJsConnection";
import { assertRollupsMatchReadings } from "@/test/support/storedReadings";

/** Two series, each with a sparse month and, after a long gap, a dense day, as a migration of the rollups leaves them. */
async function openConnectionWithoutRollups() {
  const connection = await openSqlJsConnection();
  const database = await Database.open(connection);
  const { seriesIds } = await seedLogger(database, { model: "floor" });
  const readings = [
    ...createReadings(repeatValue(45, 2880)),
    ...createReadings(repeatValue(50, 1440), {
      from: START_TIME + 100 * DAY_SECONDS,
      intervalSeconds: 60,
    }),
  ];
  for (const seriesId of seriesIds)
    await database.write((db) =>
      saveDownloadedReadings(db, seriesId, readings),
    );
  await connection.execute("DELETE FROM reading_rollups", []);
  return { connection, seriesIds };
}

test("opening a database rebuilds the rollups that a migration deleted", async () => {
  const { connection } = await openConnectionWithoutRollups();

  const database = await Database.open(connection);

  await expect(
    database.read(assertRollupsMatchReadings),
  ).resolves.toBeUndefined();
});

test("the next open completes a rebuild that failed within the second series", async () => {
  const { connection, seriesIds } = await openConnectionWithoutRollups();
  let insertCount = 0;
  const stopFaults = injectSqlFaults(
    connection,
    (sql, params) =>
      sql.includes("INSERT INTO reading_rollups") &&
      params.includes(seriesIds[1]) &&
      ++insertCount === 2,
  );
  await expect(Database.open(connection)).rejects.toThrow("SQLITE_FULL");
  stopFaults();

  const database = await Database.open(connection);

  await expect(
    database.read(assertRollupsMatchReadings),
  ).resolves.toBeUndefined();
});
