import initSqlJs from "sql.js";

import {
  createCachingConnection,
  MAX_CACHED_STATEMENT_COUNT,
} from "@/database/statementCache";
import type { SqlValue } from "@/types/ports.types";

/** A caching connection on real SQLite that records the SQL of each statement it prepares or finalizes. */
async function openRecordingConnection() {
  const sqlite = new (await initSqlJs()).Database();
  const preparedSql: string[] = [];
  const finalizedSql: string[] = [];
  const connection = createCachingConnection(async (sql) => {
    const statement = sqlite.prepare(sql);
    preparedSql.push(sql);
    return {
      async execute(params) {
        statement.bind([...params]);
        // Like expo-sqlite, it yields between binding and reading the rows.
        await Promise.resolve();
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      },
      async finalize() {
        finalizedSql.push(sql);
        statement.free();
      },
    };
  });
  const execute = (sql: string, params: SqlValue[] = []) =>
    connection.execute(sql, params);
  return { execute, preparedSql, finalizedSql };
}

test("repeated SQL is prepared once and takes new parameters", async () => {
  const { execute, preparedSql } = await openRecordingConnection();
  await execute("SELECT ?", [1]);

  expect(await execute("SELECT ?", [2])).toEqual([[2]]);
  expect(preparedSql).toEqual(["SELECT ?"]);
});

test("concurrent calls with the same SQL get their own rows", async () => {
  const { execute } = await openRecordingConnection();
  await execute("SELECT ?", [0]);

  expect(
    await Promise.all([execute("SELECT ?", [1]), execute("SELECT ?", [2])]),
  ).toEqual([[[1]], [[2]]]);
});

test("the second statement of concurrent calls is finalized", async () => {
  const { execute, finalizedSql } = await openRecordingConnection();

  await Promise.all([execute("SELECT 1"), execute("SELECT 1")]);

  expect(finalizedSql).toEqual(["SELECT 1"]);
});

test("a full cache finalizes its least recently used statement", async () => {
  const { execute, finalizedSql } = await openRecordingConnection();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index++)
    await execute(`SELECT ${index}`);
  await execute("SELECT 0");

  await execute("SELECT -1");

  expect(finalizedSql).toEqual(["SELECT 1"]);
});

test("SQL that failed runs again on a new statement", async () => {
  const { execute, preparedSql } = await openRecordingConnection();
  await expect(execute("SELECT json(?)", ["["])).rejects.toThrow("malformed");

  expect(await execute("SELECT json(?)", ["[]"])).toEqual([["[]"]]);
  expect(preparedSql).toHaveLength(2);
});

test("a cached pragma takes effect each time it runs", async () => {
  const { execute } = await openRecordingConnection();

  for (const value of [1, 0, 1, 0]) {
    await execute(`PRAGMA foreign_keys = ${value}`);
    expect(await execute("PRAGMA foreign_keys")).toEqual([[value]]);
  }
});
