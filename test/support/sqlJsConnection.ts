import initSqlJs, { type Database as SqlJsDatabase } from "sql.js";

import type { SqlConnection, SqlValue } from "@/types/ports.types";

export interface SqlJsConnection extends SqlConnection {
  sqlite: SqlJsDatabase;
}

/** Opens real SQLite in memory, for Node. `fileBytes` is an existing database file. */
export async function openSqlJsConnection(
  fileBytes?: Uint8Array,
): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes);
  return {
    sqlite,
    async execute(sql, params) {
      const statement = sqlite.prepare(sql, [...params]);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
