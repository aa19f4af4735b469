import initSqlJs, { type Database as SqlJsDatabase } from "sql.js";

import type { SqlConnection, SqlValue } from "@/types/ports.types";

export interface SqlJsConnection extends SqlConnection {
  sqlite: SqlJsDatabase;
}

/** Makes every numeric parameter a REAL, as expo-sqlite binds it on iOS. The browser tests cover INTEGER binding. */
function castNumbersToReal(sql: string, params: readonly SqlValue[]): string {
  let paramIndex = 0;
  return sql.replaceAll("?", () =>
    // Unlike CAST, an addition gives the value no affinity.
    typeof params[paramIndex++] === "number" ? "(? + 0.0)" : "?",
  );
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
      const statement = sqlite.prepare(castNumbersToReal(sql, params), [
        ...params,
      ]);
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
