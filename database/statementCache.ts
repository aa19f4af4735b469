// Preparing a statement costs more than running a small one, and on a phone two more native calls.
import type { SqlConnection, SqlValue } from "@/types/ports.types";

export const MAX_CACHED_STATEMENT_COUNT = 100;

export interface PreparedStatement {
  /** Runs to the last row, so that an idle statement holds no lock. */
  execute(params: readonly SqlValue[]): Promise<SqlValue[][]>;
  finalize(): Promise<void>;
}

/** Returns a connection that reuses its most recently used statements. */
export function createCachingConnection(
  prepareStatement: (sql: string) => Promise<PreparedStatement>,
): SqlConnection {
  // Least recently used first. A running statement is absent, so concurrent calls never share its cursor.
  const idleStatements = new Map<string, PreparedStatement>();

  async function acquireStatement(sql: string): Promise<PreparedStatement> {
    const idleStatement = idleStatements.get(sql);
    if (idleStatement) {
      idleStatements.delete(sql);
      return idleStatement;
    }
    while (idleStatements.size >= MAX_CACHED_STATEMENT_COUNT) {
      const [[oldestSql, oldestStatement]] = idleStatements;
      idleStatements.delete(oldestSql);
      await oldestStatement.finalize();
    }
    return prepareStatement(sql);
  }

  async function releaseStatement(
    sql: string,
    statement: PreparedStatement,
  ): Promise<void> {
    if (idleStatements.has(sql)) await statement.finalize();
    else idleStatements.set(sql, statement);
  }

  return {
    async execute(sql, params) {
      const statement = await acquireStatement(sql);
      let rows: SqlValue[][];
      try {
        rows = await statement.execute(params);
      } catch (error) {
        // sqlite3_finalize repeats the failed step's error, and its rejection would replace the original.
        await Promise.allSettled([statement.finalize()]);
        throw error;
      }
      await releaseStatement(sql, statement);
      return rows;
    },
  };
}
