// The stored form of a reading, and the range scan that the history queries share.
import {
  formatColumnAggregate,
  formatRowAggregate,
  selectForEach,
} from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type {
  ReadingKey,
  SegmentReading,
  StoredReading,
} from "@/types/history.types";
import type {
  NewReading,
  ReadingQuality,
  SeriesSegment,
} from "@/types/reading.types";
import { fromHundredths, toHundredths } from "@/utils/units";

const SUSPECT_FLAG = 1;
const ERROR_CODE_FLAG = 2;
const TIME_ESTIMATED_FLAG = 4;

const QUALITY_FLAGS: Record<ReadingQuality, number> = {
  ok: 0,
  suspect: SUSPECT_FLAG,
  errorCode: ERROR_CODE_FLAG,
};

export const IS_NOT_ERROR_CODE = `flags & ${ERROR_CODE_FLAG} = 0`;

export const READING_COLUMNS =
  "recorded_at, seq, temp_c, rh, interval_seconds, flags";

/** READING_COLUMNS as stored. A live reading has a negative seq. */
export type ReadingRow = [
  recordedAt: EpochSeconds,
  seq: number,
  tempHundredths: number | null,
  rhHundredths: number | null,
  intervalSeconds: number,
  flags: number,
];

export interface SeriesRange extends TimeRange {
  seriesId: number;
}

/** Returns the part of `range` within the segment. It is empty (from >= to) when they do not overlap. */
export function clipToSegment(
  range: TimeRange,
  { seriesId, span }: Pick<SeriesSegment, "seriesId" | "span">,
): SeriesRange {
  return {
    seriesId,
    from: Math.max(range.from, span.from),
    to: Math.min(range.to, span.to),
  };
}

export function encodeReading(reading: NewReading): ReadingRow {
  const { tempC, rh, quality, isTimeEstimated } = reading;
  return [
    reading.recordedAt,
    reading.seq,
    tempC === null ? null : toHundredths(tempC),
    rh === null ? null : toHundredths(rh),
    reading.intervalSeconds,
    QUALITY_FLAGS[quality] | (isTimeEstimated ? TIME_ESTIMATED_FLAG : 0),
  ];
}

function decodeQuality(flags: number): ReadingQuality {
  if (flags & ERROR_CODE_FLAG) return "errorCode";
  return flags & SUSPECT_FLAG ? "suspect" : "ok";
}

export function decodeReading(row: ReadingRow): StoredReading {
  const [recordedAt, seq, temp, rh, intervalSeconds, flags] = row;
  return {
    recordedAt,
    seq,
    tempC: temp === null ? null : fromHundredths(temp),
    rh: rh === null ? null : fromHundredths(rh),
    intervalSeconds,
    quality: decodeQuality(flags),
    isTimeEstimated: (flags & TIME_ESTIMATED_FLAG) !== 0,
    source: seq < 0 ? "live" : "download",
  };
}

export function attachSegment(
  reading: StoredReading,
  segment: SeriesSegment,
): SegmentReading {
  const { seriesId, loggerId, channel } = segment;
  const id = `${seriesId}:${reading.seq}`;
  return { id, loggerId, channel, segment, ...reading };
}

export interface ReadingScan {
  order?: "ASC" | "DESC";
  /** The maximum number of readings for each range. */
  limit?: number;
  /** An SQL condition on the columns of `readings`. */
  condition?: string;
  /** The values of the parameters in `condition`. */
  params?: number[];
}

/** Returns `aggregate` over the given columns of the readings in each range, ordered by time and seq. */
function scanRanges<Result>(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  { columns, aggregate }: { columns: string; aggregate: string },
  { order = "ASC", limit = -1, condition = "TRUE", params }: ReadingScan = {},
): Promise<Result[]> {
  const sql = `SELECT ${columns} FROM readings
    WHERE series_id = input.series_id AND (${condition})
      AND recorded_at >= input.from_time AND recorded_at < input.to_time
    ORDER BY recorded_at ${order}, seq ${order} LIMIT ${limit}`;
  return selectForEach<Result>(
    db,
    { inputColumns: "series_id, from_time, to_time", sql, params, aggregate },
    ranges.map(({ seriesId, from, to }) => [seriesId, from, to]),
  );
}

/** Returns the rows of each range, ordered by time and seq, in one statement. */
export function scanReadingRows(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  scan?: ReadingScan,
): Promise<ReadingRow[][]> {
  const aggregate = formatRowAggregate(READING_COLUMNS);
  return scanRanges(db, ranges, { columns: READING_COLUMNS, aggregate }, scan);
}

/** Returns up to `limit` rows of `range` after `afterKey`, ordered by time and seq. */
export async function scanRowsAfter(
  db: DatabaseHandle,
  range: SeriesRange,
  afterKey: ReadingKey | null,
  limit: number,
): Promise<ReadingRow[]> {
  const from = Math.max(range.from, afterKey?.recordedAt ?? range.from);
  const keyFilter = afterKey && {
    condition: "recorded_at <> ? OR seq > ?",
    params: [afterKey.recordedAt, afterKey.seq],
  };
  const [rows] = await scanReadingRows(db, [{ ...range, from }], {
    limit,
    ...keyFilter,
  });
  return rows;
}

/** Like scanReadingRows, but returns one array for each of `columns`. */
export function scanReadingColumns<Columns>(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  columns: string[],
  scan: ReadingScan,
): Promise<Columns[]> {
  const aggregate = formatColumnAggregate(columns);
  return scanRanges(db, ranges, { columns: columns.join(), aggregate }, scan);
}

export async function scanReadings(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  scan?: ReadingScan,
): Promise<StoredReading[][]> {
  const results = await scanReadingRows(db, ranges, scan);
  return results.map((rows) => rows.map(decodeReading));
}

/** Counts the readings in each range, stopping at `maxCount`. */
export function countReadingsUpTo(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  maxCount: number,
): Promise<number[]> {
  const selection = { columns: "1", aggregate: "json(count(*))" };
  return scanRanges(db, ranges, selection, { limit: maxCount });
}
