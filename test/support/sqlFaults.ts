import type { SqlConnection, SqlValue } from "@/types/ports.types";

/** Fails each statement that `shouldFail` selects with the error of a full disk. Returns a function that stops this. */
export function injectSqlFaults(
  connection: SqlConnection,
  shouldFail: (sql: string, params: readonly SqlValue[]) => boolean,
) {
  const { execute } = connection;
  connection.execute = async (sql, params) => {
    if (shouldFail(sql, params)) throw new Error("database or disk is full");
    return execute(sql, params);
  };
  return () => {
    connection.execute = execute;
  };
}
