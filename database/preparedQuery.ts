import type { DatabaseHandle } from "@/database/connection";
import type { SqlValue } from "@/types/ports.types";

/** The values of a query's `sql.placeholder`s, by name. */
type QueryParams = Record<string, SqlValue>;

interface PreparedQuery<Result> {
  execute(params?: QueryParams): Promise<Result>;
}

/** Builds a Drizzle query once for each connection. Building a small query takes longer than running it. */
export function definePreparedQuery<Result>(
  buildQuery: (orm: DatabaseHandle["orm"]) => {
    prepare(): PreparedQuery<Result>;
  },
): (db: DatabaseHandle, params?: QueryParams) => Promise<Result> {
  const queries = new WeakMap<DatabaseHandle, PreparedQuery<Result>>();
  return (db, params) => {
    const query = queries.get(db) ?? buildQuery(db.orm).prepare();
    queries.set(db, query);
    return query.execute(params);
  };
}
