import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/types/ports.types";

const DATABASE_FILE_NAME = "stillgrain.db";

/**
 * Uses only expo-sqlite's async API; the sync API blocks the JavaScript thread.
 * iOS binds every number as REAL, so SQL that needs integer division must CAST.
 */
export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    async execute(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<
          Record<string, SqlValue>
        >([...params]);
        return await result.getAllAsync();
      } finally {
        // sqlite3_finalize fails only after a failed step, and its rejection would replace that step's error.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },
  };
}
