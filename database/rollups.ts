import { QUANTITIES } from "@/constants/quantities";
import { formatValuesClause, selectForEach } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import { scanReadings, type SeriesRange } from "@/database/readingRows";
import {
  decodeRollup,
  encodeRollup,
  listIntegerColumns,
  type RollupRow,
} from "@/database/rollupRows";
import type { TimeRange } from "@/types/common.types";
import type { SqlValue } from "@/types/ports.types";
import type { NewReading, Quantity } from "@/types/reading.types";
import { mergeByBucket, rollUpByBucket } from "@/utils/history/buckets";
import {
  getRollupStart,
  type Rollup,
  rollUpReadings,
} from "@/utils/history/rollup";
import {
  expandToBuckets,
  HOUR_LEVEL,
  LEVEL_SECONDS,
  type LevelRange,
  RAW_LEVEL,
  splitRangeByLevel,
  TOP_LEVEL,
} from "@/utils/history/rollupLevels";
import { isInRange } from "@/utils/timeRange";

/** Returns the stored rollups of each range, which consists of whole buckets of its level. */
async function scanRollups(
  db: DatabaseHandle,
  ranges: (SeriesRange & LevelRange)[],
  quantities: readonly Quantity[],
): Promise<Rollup[][]> {
  const integerColumns = listIntegerColumns(quantities);
  const results = await selectForEach<RollupRow>(
    db,
    {
      inputColumns: "series_id, level, from_index, to_index",
      sql: `SELECT runs, ${integerColumns} FROM reading_rollups
            WHERE series_id = input.series_id AND level = input.level
              AND bucket_index >= input.from_index AND bucket_index < input.to_index
            ORDER BY bucket_index`,
      outputColumns: `json(runs), ${integerColumns}`,
    },
    ranges.map(({ seriesId, level, from, to }) => {
      const seconds = LEVEL_SECONDS[level];
      return [seriesId, level, from / seconds, to / seconds];
    }),
  );
  return results.map((rows, index) =>
    rows.map((row) => decodeRollup(row, ranges[index].level, quantities)),
  );
}

/**
 * Returns, for each range, rollups in time order that hold exactly its readings: stored buckets
 * of at most `maxLevel`, and partial hours computed from raw rows. Takes two statements.
 */
export async function listRollups(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  quantities: readonly Quantity[],
  maxLevel = TOP_LEVEL,
): Promise<Rollup[][]> {
  const parts = ranges.flatMap((range, rangeIndex) =>
    splitRangeByLevel(range, maxLevel).map(({ from, to, level }) => {
      return { seriesId: range.seriesId, from, to, level, rangeIndex };
    }),
  );
  const rawParts = parts.filter((part) => part.level === RAW_LEVEL);
  const storedParts = parts.filter((part) => part.level !== RAW_LEVEL);
  const rawResults = await scanReadings(db, rawParts);
  const storedResults = await scanRollups(db, storedParts, quantities);

  const results = ranges.map((): Rollup[] => []);
  rawResults.forEach((readings, index) => {
    if (readings.length === 0) return;
    const rollup = rollUpReadings(readings, quantities);
    results[rawParts[index].rangeIndex].push(rollup);
  });
  storedResults.forEach((rollups, index) => {
    results[storedParts[index].rangeIndex].push(...rollups);
  });
  return results.map((rollups) =>
    rollups.sort(
      (first, second) => getRollupStart(first) - getRollupStart(second),
    ),
  );
}

async function deleteOverlappingRollups(
  db: DatabaseHandle,
  seriesId: number,
  range: TimeRange,
): Promise<void> {
  const conditions = LEVEL_SECONDS.map((seconds, level) => {
    const { from, to } = expandToBuckets(range, seconds);
    return `(series_id = ${seriesId} AND level = ${level}
             AND bucket_index >= ${from / seconds} AND bucket_index < ${to / seconds})`;
  });
  await db.execute(
    `DELETE FROM reading_rollups WHERE ${conditions.join(" OR ")}`,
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
    rollUpByBucket(readings, LEVEL_SECONDS[HOUR_LEVEL], QUANTITIES),
    laterRollups,
  );

  const rows: SqlValue[][] = [];
  LEVEL_SECONDS.forEach((seconds, level) => {
    if (level > HOUR_LEVEL)
      rollups = mergeByBucket(rollups, seconds, QUANTITIES);
    const changedBuckets = expandToBuckets(hours, seconds);
    for (const rollup of rollups) {
      if (isInRange(getRollupStart(rollup), changedBuckets))
        rows.push([seriesId, level, ...encodeRollup(rollup, level)]);
    }
  });

  await deleteOverlappingRollups(db, seriesId, hours);
  if (rows.length === 0) return;
  await db.execute(
    `INSERT INTO reading_rollups (series_id, level, runs, ${listIntegerColumns(QUANTITIES)})
     ${formatValuesClause(rows)}`,
  );
}
