// expo-sqlite converts every bound parameter and returned value separately at the native boundary.
// These helpers move many rows as one string in each direction instead.
import type { DatabaseHandle } from "@/database/connection";
import type { SqlValue } from "@/types/ports.types";

function formatLiteral(value: SqlValue): string | number {
  if (typeof value === "number") return value;
  return value === null ? "NULL" : `'${value.replaceAll("'", "''")}'`;
}

/** Formats at least one row as a VALUES clause of escaped literals. */
export function formatValuesClause(rows: readonly SqlValue[][]): string {
  const tuples = rows.map((row) => `(${row.map(formatLiteral).join()})`);
  return `VALUES ${tuples.join()}`;
}

/** An SQL aggregate that yields one array for each row. */
export function formatRowAggregate(columns: string): string {
  return `json_group_array(json_array(${columns}))`;
}

/** An SQL aggregate that yields one array for each column, which is cheaper to build and to parse. */
export function formatColumnAggregate(columns: string[]): string {
  const arrays = columns.map((column) => `json_group_array(${column})`);
  return `json_array(${arrays.join()})`;
}

interface RepeatedQuery {
  /** Names for the values of one input row; `sql` refers to them as `input.<name>`. */
  inputColumns: string;
  /** A SELECT, whose ORDER BY the result keeps. */
  sql: string;
  /** Aggregates the rows of `sql` into one JSON value. */
  aggregate: string;
}

/** Runs a query once for each of `inputs` within a single statement, and returns each run's aggregate. */
export async function selectForEach<Result>(
  db: DatabaseHandle,
  { inputColumns, sql, aggregate }: RepeatedQuery,
  inputs: number[][],
): Promise<Result[]> {
  if (inputs.length === 0) return [];
  const results = await db.execute<[string]>(
    `WITH input(${inputColumns}) AS (${formatValuesClause(inputs)})
     SELECT (SELECT ${aggregate} FROM (${sql})) FROM input`,
  );
  return results.map(([json]) => JSON.parse(json) as Result);
}
