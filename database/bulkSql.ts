// expo-sqlite converts every bound parameter and returned value separately at the native boundary.
// These helpers move many rows as one JSON string in each direction instead.
import type { DatabaseHandle } from "@/database/connection";

/** The right side of IN, for one parameter that is a JSON array of values. */
export const JSON_VALUES = "(SELECT value FROM json_each(?))";

/** A WITH clause that defines the table `input` from one parameter, a JSON array of rows, so that any rows reuse one statement. */
export function formatInputClause(columns: string): string {
  const values = columns
    .split(",")
    .map((_, index) => `tuple ->> '$[${index}]'`);
  // Materialized as JSONB, a row is parsed once and not once for each column.
  return `WITH tuples AS MATERIALIZED (SELECT jsonb(value) AS tuple FROM json_each(?)),
               input(${columns}) AS (SELECT ${values.join()} FROM tuples)`;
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
  /** The values of the parameters in `sql`, which are the same for every input. */
  params?: number[];
  /** Aggregates the rows of `sql` into one JSON value. */
  aggregate: string;
}

/** Runs a query once for each of `inputs` within a single statement, and returns each run's aggregate. */
export async function selectForEach<Result>(
  db: DatabaseHandle,
  { inputColumns, sql, params = [], aggregate }: RepeatedQuery,
  inputs: number[][],
): Promise<Result[]> {
  if (inputs.length === 0) return [];
  const results = await db.execute<[string]>(
    `${formatInputClause(inputColumns)} SELECT (SELECT ${aggregate} FROM (${sql})) FROM input`,
    [JSON.stringify(inputs), ...params],
  );
  return results.map(([json]) => JSON.parse(json) as Result);
}
