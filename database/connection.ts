import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { SqlConnection, SqlValue } from "@/types/ports.types";
import { AppError } from "@/utils/errors";

/** The first parameter of every query function. Valid only inside Database.read or Database.write. */
export interface DatabaseHandle {
  orm: SqliteRemoteDatabase;
  /** Raw SQL, for bulk paths where Drizzle's per-value mapping would dominate. */
  execute<Row extends SqlValue[] = SqlValue[]>(
    sql: string,
    params?: readonly SqlValue[],
  ): Promise<Row[]>;
}

// expo-sqlite exposes SQLite's result code only inside the message.
const SQLITE_FULL_TEXT = "database or disk is full";
const NO_TRANSACTION_TEXT = "no transaction is active";

export function createDatabaseHandle(
  connection: SqlConnection,
): DatabaseHandle {
  async function execute<Row extends SqlValue[]>(
    sql: string,
    params: readonly SqlValue[] = [],
  ): Promise<Row[]> {
    try {
      return (await connection.execute(sql, params)) as Row[];
    } catch (error) {
      if (!String(error).includes(SQLITE_FULL_TEXT)) throw error;
      throw new AppError(
        "Statement failed with SQLITE_FULL",
        "The phone's storage is full. Free some space and try again.",
        { cause: error },
      );
    }
  }

  const orm = drizzle(async (sql, params, method) => {
    const rows = await execute(sql, params);
    return { rows: method === "get" ? rows[0] : rows };
  });
  return { orm, execute };
}

async function rollBackTransaction(db: DatabaseHandle): Promise<void> {
  try {
    await db.execute("ROLLBACK");
  } catch (error) {
    // SQLite has already rolled back after SQLITE_FULL or SQLITE_IOERR.
    if (!String(error).includes(NO_TRANSACTION_TEXT)) throw error;
  }
}

export async function runTransaction<T>(
  db: DatabaseHandle,
  work: () => Promise<T>,
): Promise<T> {
  await db.execute("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await db.execute("COMMIT");
    return result;
  } catch (error) {
    await rollBackTransaction(db);
    throw error;
  }
}
