import { openDatabaseAsync } from "expo-sqlite";

import { createCachingConnection } from "@/database/statementCache";
import type { SqlConnection, SqlValue } from "@/types/ports.types";

const DATABASE_FILE_NAME = "stillgrain.db";

/**
 * Uses only expo-sqlite's async API; the sync API blocks the JavaScript thread.
 * iOS binds every number as REAL, so SQL that needs integer division must CAST.
 */
export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return createCachingConnection(async (sql) => {
    const statement = await database.prepareAsync(sql);
    return {
      async execute(params) {
        const result = await statement.executeForRawResultAsync<
          Record<string, SqlValue>
        >([...params]);
        return result.getAllAsync();
      },
      finalize: () => statement.finalizeAsync(),
    };
  });
}
