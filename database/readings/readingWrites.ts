// Every write to the readings table. Each replaces the rollups that it touches.
import { JSON_VALUES } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import { insertReadingRows } from "@/database/readings/readingInserts";
import {
  decodeReading,
  encodeReading,
  type ReadingRow,
  scanReadingRows,
  type SeriesRange,
} from "@/database/readings/readingRows";
import {
  expandToBaseBuckets,
  rebuildRollups,
  replaceRollups,
} from "@/database/readings/rollupWrites";
import type { TimeRange } from "@/types/common.types";
import type { StoredReading } from "@/types/history.types";
import type { NewReading, TimedMeasurement } from "@/types/reading.types";
import { listCoveredLiveReadings } from "@/utils/history/liveReadings";
import { MAX_STEP_SECONDS } from "@/utils/history/readingRuns";
import { splitWhere } from "@/utils/splitWhere";

function sortByTimeAndSeq(rows: ReadingRow[]): ReadingRow[] {
  return [...rows].sort(
    (first, second) => first[0] - second[0] || first[1] - second[1],
  );
}

/** Sorts `rows` and splits them at each jump in their times, so that the history between is not rebuilt. */
function splitAtTimeJumps(rows: ReadingRow[]): ReadingRow[][] {
  return splitWhere(
    sortByTimeAndSeq(rows),
    (row, nextRow) => nextRow[0] - row[0] > MAX_STEP_SECONDS,
  );
}

function getRowSpan(sortedRows: ReadingRow[]): TimeRange {
  const [firstTime] = sortedRows[0];
  const [lastTime] = sortedRows[sortedRows.length - 1];
  return { from: firstTime, to: lastTime + 1 };
}

/** Returns all the readings that `range` then holds, without reading `rows` back. A repeated seq fails the insert. */
async function insertAndListReadings(
  db: DatabaseHandle,
  range: SeriesRange,
  rows: ReadingRow[],
): Promise<StoredReading[]> {
  const [storedRows] = await scanReadingRows(db, [range]);
  await insertReadingRows(db, range.seriesId, rows);
  return sortByTimeAndSeq(storedRows.concat(rows)).map(decodeReading);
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

/** Deletes the live readings that downloaded ones among `readings` cover, and returns the others. */
async function deleteCoveredLiveReadings(
  db: DatabaseHandle,
  seriesId: number,
  readings: StoredReading[],
): Promise<StoredReading[]> {
  const coveredSeqs = new Set(
    listCoveredLiveReadings(readings).map(({ seq }) => seq),
  );
  if (coveredSeqs.size === 0) return readings;
  // Without a range on seq, SQLite scans the whole series instead of using readings_by_seq.
  await db.execute(
    `DELETE FROM readings WHERE series_id = ? AND seq < 0 AND seq IN ${JSON_VALUES}`,
    [seriesId, JSON.stringify([...coveredSeqs])],
  );
  return readings.filter(({ seq }) => !coveredSeqs.has(seq));
}

/** `sortedRows` is one group of splitAtTimeJumps. */
async function saveRows(
  db: DatabaseHandle,
  seriesId: number,
  sortedRows: ReadingRow[],
): Promise<void> {
  const span = await extendToAdjacentDownloads(
    db,
    seriesId,
    getRowSpan(sortedRows),
  );
  const range = expandToBaseBuckets(seriesId, span);
  const readings = await insertAndListReadings(db, range, sortedRows);
  const remainingReadings = await deleteCoveredLiveReadings(
    db,
    seriesId,
    readings,
  );
  await replaceRollups(db, range, remainingReadings);
}

async function omitStoredReadings(
  db: DatabaseHandle,
  seriesId: number,
  readings: NewReading[],
): Promise<NewReading[]> {
  if (readings.length === 0) return readings;
  const minSeq = readings.reduce(
    (seq, reading) => Math.min(seq, reading.seq),
    Infinity,
  );
  const rows = await db.execute<[number]>(
    "SELECT seq FROM readings WHERE series_id = ? AND seq >= ?",
    [seriesId, minSeq],
  );
  const storedSeqs = new Set(rows.flat());
  return readings.filter(({ seq }) => !storedSeqs.has(seq));
}

/** Inserts a batch, in any order, in place of the live readings that it covers. Skips a seq that the series already has. */
export async function saveDownloadedReadings(
  db: DatabaseHandle,
  seriesId: number,
  readings: NewReading[],
): Promise<void> {
  const newReadings = await omitStoredReadings(db, seriesId, readings);
  for (const rows of splitAtTimeJumps(newReadings.map(encodeReading)))
    await saveRows(db, seriesId, rows);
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
  await saveRows(db, seriesId, [encodeReading(reading)]);
}

/** Inserts rows exactly as given. A restore calls this once for each chunk of a few thousand rows. */
export async function restoreReadingRows(
  db: DatabaseHandle,
  seriesId: number,
  rows: ReadingRow[],
): Promise<void> {
  for (const sortedRows of splitAtTimeJumps(rows)) {
    const range = expandToBaseBuckets(seriesId, getRowSpan(sortedRows));
    await replaceRollups(
      db,
      range,
      await insertAndListReadings(db, range, sortedRows),
    );
  }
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
