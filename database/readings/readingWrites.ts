// Every write to the readings table. Each recomputes the rollups it touches from the stored rows,
// so repeating a write cannot count a reading twice.
import { HOUR_SECONDS } from "@/constants/time";
import { formatInputClause, JSON_VALUES } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import {
  encodeReading,
  READING_COLUMNS,
  type ReadingRow,
  scanReadings,
  type SeriesRange,
} from "@/database/readings/readingRows";
import { replaceRollups } from "@/database/readings/rollups";
import type { TimeRange } from "@/types/common.types";
import type { NewReading, TimedMeasurement } from "@/types/reading.types";
import { listCoveredLiveReadings } from "@/utils/history/liveReadings";
import { MAX_STEP_SECONDS } from "@/utils/history/readingRuns";
import { expandToBuckets } from "@/utils/history/rollupLevels";
import { splitWhere } from "@/utils/splitWhere";

/** Skips a row whose seq the series already has. */
async function insertRows(
  db: DatabaseHandle,
  seriesId: number,
  rows: ReadingRow[],
): Promise<void> {
  if (rows.length === 0) return;
  // Without the WHERE clause, SQLite would parse ON as the start of a join constraint.
  await db.execute(
    `${formatInputClause(READING_COLUMNS)}
     INSERT INTO readings (series_id, ${READING_COLUMNS})
     SELECT ?, * FROM input WHERE TRUE ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows), seriesId],
  );
}

/** Returns the spans that `rows` occupy, so that a jump in their times does not rebuild the history between. */
function listOccupiedSpans(rows: ReadingRow[]): TimeRange[] {
  const times = rows
    .map((row) => row[0])
    .sort((first, second) => first - second);
  return splitWhere(
    times,
    (time, nextTime) => nextTime - time > MAX_STEP_SECONDS,
  ).map((group) => ({ from: group[0], to: group[group.length - 1] + 1 }));
}

function expandToHours(seriesId: number, span: TimeRange): SeriesRange {
  return { seriesId, ...expandToBuckets(span, HOUR_SECONDS) };
}

async function rebuildRollups(
  db: DatabaseHandle,
  seriesId: number,
  span: TimeRange,
): Promise<void> {
  const hours = expandToHours(seriesId, span);
  const [readings] = await scanReadings(db, [hours]);
  await replaceRollups(db, hours, readings);
}

/** Extends `span` to the nearest downloaded reading on each side that could continue it without a gap. */
async function extendToAdjacentDownloads(
  db: DatabaseHandle,
  seriesId: number,
  { from, to }: TimeRange,
): Promise<TimeRange> {
  const downloadedRows = `FROM readings
    WHERE series_id = ? AND seq >= 0 AND recorded_at >= ? AND recorded_at < ?`;
  const [[previousTime, nextTime]] = await db.execute<(number | null)[]>(
    `SELECT (SELECT max(recorded_at) ${downloadedRows}), (SELECT min(recorded_at) ${downloadedRows})`,
    [
      seriesId,
      from - MAX_STEP_SECONDS,
      from,
      seriesId,
      to,
      to + MAX_STEP_SECONDS,
    ],
  );
  return {
    from: previousTime ?? from,
    to: nextTime === null ? to : nextTime + 1,
  };
}

/** Deletes the live readings around `span` that downloaded ones cover, and rebuilds the rollups there. */
async function reconcileSpan(
  db: DatabaseHandle,
  seriesId: number,
  span: TimeRange,
): Promise<void> {
  const extendedSpan = await extendToAdjacentDownloads(db, seriesId, span);
  const hours = expandToHours(seriesId, extendedSpan);
  const [readings] = await scanReadings(db, [hours]);
  const coveredSeqs = new Set(
    listCoveredLiveReadings(readings).map(({ seq }) => seq),
  );
  if (coveredSeqs.size > 0) {
    await db.execute(
      `DELETE FROM readings WHERE series_id = ? AND seq IN ${JSON_VALUES}`,
      [seriesId, JSON.stringify([...coveredSeqs])],
    );
  }
  const remainingReadings = readings.filter(({ seq }) => !coveredSeqs.has(seq));
  await replaceRollups(db, hours, remainingReadings);
}

/** Inserts a batch, in any order, in place of the live readings that it covers. */
export async function saveDownloadedReadings(
  db: DatabaseHandle,
  seriesId: number,
  readings: NewReading[],
): Promise<void> {
  const rows = readings.map(encodeReading);
  await insertRows(db, seriesId, rows);
  for (const span of listOccupiedSpans(rows))
    await reconcileSpan(db, seriesId, span);
}

/** Stores the measurement unless a download covers it or another live reading lies less than `intervalSeconds` from it. */
export async function saveLiveReading(
  db: DatabaseHandle,
  seriesId: number,
  measurement: TimedMeasurement,
  intervalSeconds: number,
): Promise<void> {
  const { recordedAt } = measurement;
  const [[nearbyCount, minSeq]] = await db.execute<[number, number | null]>(
    `SELECT
       (SELECT count(*) FROM readings
        WHERE series_id = ? AND seq < 0 AND recorded_at > ? AND recorded_at < ?),
       (SELECT min(seq) FROM readings WHERE series_id = ? AND seq < 0)`,
    [
      seriesId,
      recordedAt - intervalSeconds,
      recordedAt + intervalSeconds,
      seriesId,
    ],
  );
  if (nearbyCount > 0) return;
  const seq = (minSeq ?? 0) - 1;
  const reading = {
    ...measurement,
    seq,
    intervalSeconds,
    isTimeEstimated: false,
  };
  await insertRows(db, seriesId, [encodeReading(reading)]);
  await reconcileSpan(db, seriesId, { from: recordedAt, to: recordedAt + 1 });
}

/** Inserts rows exactly as given. A restore calls this once for each chunk of a few thousand rows. */
export async function restoreReadingRows(
  db: DatabaseHandle,
  seriesId: number,
  rows: ReadingRow[],
): Promise<void> {
  await insertRows(db, seriesId, rows);
  for (const span of listOccupiedSpans(rows))
    await rebuildRollups(db, seriesId, span);
}

export async function deleteReadings(
  db: DatabaseHandle,
  seriesId: number,
  range: TimeRange,
): Promise<void> {
  await db.execute(
    "DELETE FROM readings WHERE series_id = ? AND recorded_at >= ? AND recorded_at < ?",
    [seriesId, range.from, range.to],
  );
  await rebuildRollups(db, seriesId, range);
}
