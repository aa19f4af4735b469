// Rollups are always recomputed from the readings of whole buckets, so no write can count a reading twice.
import { QUANTITIES } from "@/constants/quantities";
import { HOUR_SECONDS, MAX_TIME, MIN_TIME } from "@/constants/time";
import { formatInputClause } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import {
  scanReadings,
  type SeriesRange,
} from "@/database/readings/readingRows";
import {
  encodeRollup,
  listIntegerColumns,
  type StoredRollupRow,
} from "@/database/readings/rollupRows";
import { listRollups } from "@/database/readings/rollups";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { NewReading } from "@/types/reading.types";
import {
  groupByBucket,
  mergeByBucket,
  rollUpByBucket,
} from "@/utils/history/buckets";
import {
  getRollupStart,
  type Rollup,
  rollUpReadings,
} from "@/utils/history/rollup";
import {
  BASE_LEVEL,
  expandToBuckets,
  HOUR_LEVEL,
  isDense,
  LEVEL_SECONDS,
  TOP_LEVEL,
} from "@/utils/history/rollupLevels";
import { isInRange } from "@/utils/timeRange";

const ROLLUP_COLUMNS = `level, runs, ${listIntegerColumns(QUANTITIES)}`;

export function expandToBaseBuckets(
  seriesId: number,
  span: TimeRange,
): SeriesRange {
  return { seriesId, ...expandToBuckets(span, LEVEL_SECONDS[BASE_LEVEL]) };
}

async function deleteOverlappingRollups(
  db: DatabaseHandle,
  range: SeriesRange,
): Promise<void> {
  const conditions = LEVEL_SECONDS.map(
    () =>
      "(series_id = ? AND level = ? AND bucket_index >= ? AND bucket_index < ?)",
  );
  const params = LEVEL_SECONDS.flatMap((seconds, level) => {
    const { from, to } = expandToBuckets(range, seconds);
    return [range.seriesId, level, from / seconds, to / seconds];
  });
  await db.execute(
    `DELETE FROM reading_rollups WHERE ${conditions.join(" OR ")}`,
    params,
  );
}

/** Returns the rollups before `range` and those after it, within its top-level buckets. */
function listAdjacentRollups(
  db: DatabaseHandle,
  range: SeriesRange,
): Promise<Rollup[][]> {
  const { seriesId } = range;
  const topBuckets = expandToBuckets(range, LEVEL_SECONDS[TOP_LEVEL]);
  return listRollups(
    db,
    [
      { seriesId, from: topBuckets.from, to: range.from },
      { seriesId, from: range.to, to: topBuckets.to },
    ],
    QUANTITIES,
  );
}

/** Returns the rows of every level that overlap `range`. */
function createRollupRows(
  range: TimeRange,
  readings: NewReading[],
  [earlierRollups, laterRollups]: Rollup[][],
): StoredRollupRow[] {
  const rows: StoredRollupRow[] = [];
  let rollups = [...earlierRollups];
  for (const group of groupByBucket(readings, LEVEL_SECONDS[BASE_LEVEL])) {
    if (isDense(group.length)) {
      const hourRollups = rollUpByBucket(group, HOUR_SECONDS, QUANTITIES);
      rows.push(
        ...hourRollups.map((rollup) => encodeRollup(rollup, HOUR_LEVEL)),
      );
      rollups.push(...hourRollups);
    } else {
      rollups.push(rollUpReadings(group, QUANTITIES));
    }
  }
  rollups.push(...laterRollups);

  for (let level = BASE_LEVEL; level <= TOP_LEVEL; level++) {
    rollups = mergeByBucket(rollups, LEVEL_SECONDS[level], QUANTITIES);
    const changedBuckets = expandToBuckets(range, LEVEL_SECONDS[level]);
    for (const rollup of rollups) {
      if (isInRange(getRollupStart(rollup), changedBuckets))
        rows.push(encodeRollup(rollup, level));
    }
  }
  return rows;
}

/**
 * Replaces every rollup that overlaps `range`, which comes from expandToBaseBuckets.
 * `readings` are all the stored readings in that range, ordered by time and seq.
 */
export async function replaceRollups(
  db: DatabaseHandle,
  range: SeriesRange,
  readings: NewReading[],
): Promise<void> {
  const adjacentRollups = await listAdjacentRollups(db, range);
  const rows = createRollupRows(range, readings, adjacentRollups);
  await deleteOverlappingRollups(db, range);
  await db.execute(
    `${formatInputClause(ROLLUP_COLUMNS)}
     INSERT INTO reading_rollups (series_id, ${ROLLUP_COLUMNS}) SELECT ?, * FROM input`,
    [JSON.stringify(rows), range.seriesId],
  );
}

export async function rebuildRollups(
  db: DatabaseHandle,
  seriesId: number,
  span: TimeRange,
): Promise<void> {
  const range = expandToBaseBuckets(seriesId, span);
  const [readings] = await scanReadings(db, [range]);
  await replaceRollups(db, range, readings);
}

/** Returns the series that have readings but no rollups. */
export async function listSeriesWithoutRollups(
  db: DatabaseHandle,
): Promise<number[]> {
  const rows = await db.execute<[number]>(
    `SELECT id FROM series
     WHERE EXISTS (SELECT 1 FROM readings WHERE series_id = series.id)
       AND NOT EXISTS (SELECT 1 FROM reading_rollups WHERE series_id = series.id)`,
  );
  return rows.flat();
}

/** Returns the top-level bucket of the series' first reading at or after `from`. */
async function findNextTopBucket(
  db: DatabaseHandle,
  seriesId: number,
  from: EpochSeconds,
): Promise<TimeRange | null> {
  const [[reading]] = await scanReadings(
    db,
    [{ seriesId, from, to: MAX_TIME }],
    { limit: 1 },
  );
  if (!reading) return null;
  const span = { from: reading.recordedAt, to: reading.recordedAt + 1 };
  return expandToBuckets(span, LEVEL_SECONDS[TOP_LEVEL]);
}

/** Rebuilds all of a series' rollups, holding the readings of one top-level bucket at a time. */
export async function rebuildSeriesRollups(
  db: DatabaseHandle,
  seriesId: number,
): Promise<void> {
  let bucket = await findNextTopBucket(db, seriesId, MIN_TIME);
  while (bucket) {
    await rebuildRollups(db, seriesId, bucket);
    bucket = await findNextTopBucket(db, seriesId, bucket.to);
  }
}
