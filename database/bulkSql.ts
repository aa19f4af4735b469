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

export interface RepeatedQuery {
  /** Names for the values of one input row; `sql` refers to them as `input.<name>`. */
  inputColumns: string;
  /** A SELECT, whose ORDER BY the result keeps. */
  sql: string;
  /** Expressions over the columns of `sql`. */
  outputColumns: string;
}

/** Runs a query once for each of `inputs` within a single statement, and returns the rows of each run. */
export async function selectForEach<Row>(
  db: DatabaseHandle,
  { inputColumns, sql, outputColumns }: RepeatedQuery,
  inputs: number[][],
): Promise<Row[][]> {
  if (inputs.length === 0) return [];
  const results = await db.execute<[string]>(
    `WITH input(${inputColumns}) AS (${formatValuesClause(inputs)})
     SELECT (SELECT json_group_array(json_array(${outputColumns})) FROM (${sql})) FROM input`,
  );
  return results.map(([json]) => JSON.parse(json) as Row[]);
}
