import type { DatabaseHandle } from "@/database/connection";

/** Each query finds rows that break an invariant which no constraint enforces. */
const INCONSISTENCY_QUERIES = {
  "A logger has no series":
    "SELECT 1 FROM loggers WHERE id NOT IN (SELECT logger_id FROM series)",
  "A reading's seq exceeds its logger's lastSeq": `SELECT 1 FROM series JOIN loggers ON loggers.id = logger_id
    WHERE last_seq < (SELECT max(seq) FROM readings WHERE series_id = series.id)`,
  "Two placements of one logger overlap": `SELECT 1 FROM placements AS a JOIN placements AS b USING (logger_id)
    WHERE a.id < b.id AND max(a.from_time, b.from_time) < min(a.to_time, b.to_time)`,
};

/** Describes the first broken invariant; null when the rows are consistent. */
export async function findInconsistency(
  db: DatabaseHandle,
): Promise<string | null> {
  for (const [description, query] of Object.entries(INCONSISTENCY_QUERIES)) {
    const rows = await db.execute(`${query} LIMIT 1`);
    if (rows.length > 0) return description;
  }
  return null;
}
