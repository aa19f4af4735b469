import type { DatabaseHandle } from "@/database/connection";

/** Reads the table names from SQLite, so that a table added later cannot be missed. */
export async function deleteAllRows(db: DatabaseHandle): Promise<void> {
  const tableRows = await db.execute<[string]>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
  );
  // Lets the tables be emptied in any order. The pragma resets when the transaction ends.
  await db.execute("PRAGMA defer_foreign_keys = ON");
  for (const [tableName] of tableRows)
    await db.execute(`DELETE FROM "${tableName}"`);
}

/** Removes deleted rows from the file's free pages and from the write-ahead log. Fails inside a transaction. */
export async function eraseDeletedRows(db: DatabaseHandle): Promise<void> {
  await db.execute("VACUUM");
  await db.execute("PRAGMA wal_checkpoint(TRUNCATE)");
}
