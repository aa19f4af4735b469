import { type DatabaseHandle, runTransaction } from "@/database/connection";
import migrations from "@/database/migrations/bundle.json";
import {
  listSeriesWithoutRollups,
  rebuildSeriesRollups,
} from "@/database/readings/rollupWrites";
import { AppError } from "@/utils/errors";

export const SCHEMA_VERSION: number = migrations.length;

/** Applies the migrations after the database's user_version, each in its own transaction. */
export async function migrateDatabase(db: DatabaseHandle): Promise<void> {
  const [[userVersion]] = await db.execute<[number]>("PRAGMA user_version");
  if (userVersion > SCHEMA_VERSION) {
    throw new AppError(
      `Database user_version ${userVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
      "Your data was saved by a newer version of Stillgrain. Update the app to open it. Nothing was changed.",
    );
  }
  for (let index = userVersion; index < SCHEMA_VERSION; index++) {
    await runTransaction(db, async () => {
      for (const statement of migrations[index]) await db.execute(statement);
      await db.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
  // A migration that changes the rollups deletes them. Checking on every open also resumes an interrupted rebuild.
  for (const seriesId of await listSeriesWithoutRollups(db))
    await runTransaction(db, () => rebuildSeriesRollups(db, seriesId));
}
