// The stored form of a reading, and the range scan that the history queries share.
import { selectForEach } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { SegmentReading, StoredReading } from "@/types/history.types";
import type {
  NewReading,
  ReadingQuality,
  SeriesSegment,
} from "@/types/reading.types";
import { fromHundredths, toHundredths } from "@/utils/units";

const SUSPECT_FLAG = 1;
export const ERROR_CODE_FLAG = 2;
const TIME_ESTIMATED_FLAG = 4;

const QUALITY_FLAGS: Record<ReadingQuality, number> = {
  ok: 0,
  suspect: SUSPECT_FLAG,
  errorCode: ERROR_CODE_FLAG,
};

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

function decodeReading(row: ReadingRow): StoredReading {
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
  return { ...reading, id, loggerId, channel, segment };
}

export interface ReadingScan {
  order?: "ASC" | "DESC";
  /** The maximum number of readings for each range. */
  limit?: number;
  /** An SQL condition on the columns of `readings`. */
  condition?: string;
}

/** Returns the readings of each range, ordered by time and seq, in one statement. */
export async function scanReadings(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  { order = "ASC", limit = -1, condition = "TRUE" }: ReadingScan = {},
): Promise<StoredReading[][]> {
  const results = await selectForEach<ReadingRow>(
    db,
    {
      inputColumns: "series_id, from_time, to_time",
      sql: `SELECT ${READING_COLUMNS} FROM readings
            WHERE series_id = input.series_id AND (${condition})
              AND recorded_at >= input.from_time AND recorded_at < input.to_time
            ORDER BY recorded_at ${order}, seq ${order} LIMIT ${limit}`,
      outputColumns: READING_COLUMNS,
    },
    ranges.map(({ seriesId, from, to }) => [seriesId, from, to]),
  );
  return results.map((rows) => rows.map(decodeReading));
}
