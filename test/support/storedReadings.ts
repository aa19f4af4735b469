// Reads the readings table without the shipped queries. Uses node:assert, so it also runs outside Jest.
import assert from "node:assert/strict";

import { QUANTITIES } from "@/constants/quantities";
import { ALL_TIME } from "@/constants/time";
import type { DatabaseHandle } from "@/database/connection";
import {
  encodeRollup,
  listIntegerColumns,
} from "@/database/readings/rollupRows";
import type { TimeRange } from "@/types/common.types";
import type { StoredReading } from "@/types/history.types";
import type { SeriesSegment } from "@/types/reading.types";
import { groupByBucket, rollUpByBucket } from "@/utils/history/buckets";
import {
  BASE_LEVEL,
  HOUR_LEVEL,
  isDense,
  LEVEL_SECONDS,
} from "@/utils/history/rollupLevels";

/** Returns a series' readings in `range`, ordered by time and seq. */
export async function listStoredReadings(
  db: DatabaseHandle,
  seriesId: number,
  range: TimeRange = ALL_TIME,
): Promise<StoredReading[]> {
  const rows = await db.execute<number[]>(
    `SELECT recorded_at, seq, temp_c / 100.0, rh / 100.0, interval_seconds, flags FROM readings
     WHERE series_id = ? AND recorded_at >= ? AND recorded_at < ? ORDER BY recorded_at, seq`,
    [seriesId, range.from, range.to],
  );
  return rows.map(([recordedAt, seq, tempC, rh, intervalSeconds, flags]) => ({
    recordedAt,
    seq,
    tempC,
    rh,
    intervalSeconds,
    quality: (["ok", "suspect", "errorCode"] as const)[flags % 4],
    isTimeEstimated: flags >= 4,
    source: seq < 0 ? "live" : "download",
  }));
}

/** Returns the part of `range` within the segment, and the readings in it. */
export async function getSegmentReadings(
  db: DatabaseHandle,
  { seriesId, span }: SeriesSegment,
  range: TimeRange,
) {
  const clippedRange = {
    from: Math.max(range.from, span.from),
    to: Math.min(range.to, span.to),
  };
  const readings = await listStoredReadings(db, seriesId, clippedRange);
  return { clippedRange, readings };
}

/** Throws unless the stored rollups of every series equal those computed afresh from its readings. */
export async function assertRollupsMatchReadings(db: DatabaseHandle) {
  for (const [seriesId] of await db.execute<[number]>(
    "SELECT id FROM series",
  )) {
    const readings = await listStoredReadings(db, seriesId);
    const denseReadings = groupByBucket(readings, LEVEL_SECONDS[BASE_LEVEL])
      .filter((group) => isDense(group.length))
      .flat();
    const expectedRows = LEVEL_SECONDS.flatMap((seconds, level) =>
      rollUpByBucket(
        level === HOUR_LEVEL ? denseReadings : readings,
        seconds,
        QUANTITIES,
      ).map((rollup) => encodeRollup(rollup, level)),
    );
    const storedRows = await db.execute(
      `SELECT level, trim(runs, '[]'), ${listIntegerColumns(QUANTITIES)} FROM reading_rollups
       WHERE series_id = ? ORDER BY level, bucket_index`,
      [seriesId],
    );
    const rowCount = Math.max(storedRows.length, expectedRows.length);
    for (let index = 0; index < rowCount; index++) {
      const [storedRow, expectedRow] = [
        storedRows[index],
        expectedRows[index],
      ].map(String);
      assert.ok(
        storedRow === expectedRow,
        `Rollup ${index} of seriesId ${seriesId} is ${storedRow}; its readings give ${expectedRow}`,
      );
    }
  }
}
