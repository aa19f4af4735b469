import { QUANTITIES } from "@/constants/quantities";
import { HOUR_SECONDS } from "@/constants/time";
import { formatInputClause, formatRowAggregate } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import {
  type RangePart,
  readParts,
  scanRollups,
  splitIntoParts,
} from "@/database/readings/rangeParts";
import {
  scanReadings,
  type SeriesRange,
} from "@/database/readings/readingRows";
import {
  decodeRollup,
  encodeRollup,
  listIntegerColumns,
  type RollupRow,
} from "@/database/readings/rollupRows";
import type { TimeRange } from "@/types/common.types";
import type { NewReading, Quantity } from "@/types/reading.types";
import { mergeByBucket, rollUpByBucket } from "@/utils/history/buckets";
import { getRollupStart, type Rollup } from "@/utils/history/rollup";
import {
  expandToBuckets,
  HOUR_LEVEL,
  LEVEL_SECONDS,
  TOP_LEVEL,
} from "@/utils/history/rollupLevels";
import { isInRange } from "@/utils/timeRange";

async function computeRollups(
  db: DatabaseHandle,
  parts: RangePart[],
  quantities: readonly Quantity[],
): Promise<Rollup[][]> {
  const results = await scanReadings(db, parts);
  return results.map((readings) =>
    rollUpByBucket(readings, HOUR_SECONDS, quantities),
  );
}

async function readStoredRollups(
  db: DatabaseHandle,
  parts: RangePart[],
  quantities: readonly Quantity[],
): Promise<Rollup[][]> {
  const integerColumns = listIntegerColumns(quantities);
  const results = await scanRollups<RollupRow[]>(
    db,
    parts,
    `runs, ${integerColumns}`,
    formatRowAggregate(`json(runs), ${integerColumns}`),
  );
  return results.map((rows, index) =>
    rows.map((row) => decodeRollup(row, parts[index].level, quantities)),
  );
}

/** Returns, for each range, rollups of at most `maxLevel` in time order that hold exactly its readings. */
export async function listRollups(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  quantities: readonly Quantity[],
  maxLevel = TOP_LEVEL,
): Promise<Rollup[][]> {
  const results = await readParts(
    ranges.map((range) => splitIntoParts(range, maxLevel)),
    (parts) => computeRollups(db, parts, quantities),
    (parts) => readStoredRollups(db, parts, quantities),
  );
  return results.map((rollupsByPart) => rollupsByPart.flat());
}

async function deleteOverlappingRollups(
  db: DatabaseHandle,
  seriesId: number,
  range: TimeRange,
): Promise<void> {
  const conditions = LEVEL_SECONDS.map(
    () =>
      "(series_id = ? AND level = ? AND bucket_index >= ? AND bucket_index < ?)",
  );
  const params = LEVEL_SECONDS.flatMap((seconds, level) => {
    const { from, to } = expandToBuckets(range, seconds);
    return [seriesId, level, from / seconds, to / seconds];
  });
  await db.execute(
    `DELETE FROM reading_rollups WHERE ${conditions.join(" OR ")}`,
    params,
  );
}

/**
 * Replaces every rollup that overlaps `hours`, a range of whole hours.
 * `readings` are all the stored readings in that range, ordered by time and seq.
 */
export async function replaceRollups(
  db: DatabaseHandle,
  hours: SeriesRange,
  readings: NewReading[],
): Promise<void> {
  const { seriesId } = hours;
  const topBuckets = expandToBuckets(hours, LEVEL_SECONDS[TOP_LEVEL]);
  const [earlierRollups, laterRollups] = await listRollups(
    db,
    [
      { seriesId, from: topBuckets.from, to: hours.from },
      { seriesId, from: hours.to, to: topBuckets.to },
    ],
    QUANTITIES,
  );
  let rollups = earlierRollups.concat(
    rollUpByBucket(readings, HOUR_SECONDS, QUANTITIES),
    laterRollups,
  );

  const rows: [level: number, ...RollupRow][] = [];
  LEVEL_SECONDS.forEach((seconds, level) => {
    if (level > HOUR_LEVEL)
      rollups = mergeByBucket(rollups, seconds, QUANTITIES);
    const changedBuckets = expandToBuckets(hours, seconds);
    for (const rollup of rollups) {
      if (isInRange(getRollupStart(rollup), changedBuckets))
        rows.push(encodeRollup(rollup, level));
    }
  });

  await deleteOverlappingRollups(db, seriesId, hours);
  if (rows.length === 0) return;
  const columns = `level, runs, ${listIntegerColumns(QUANTITIES)}`;
  await db.execute(
    `${formatInputClause(columns)}
     INSERT INTO reading_rollups (series_id, ${columns}) SELECT ?, * FROM input`,
    [JSON.stringify(rows), seriesId],
  );
}
