// The fastest way to read many readings: a few flat JSON arrays are cheaper to build and to parse than one array a row.
import type { DatabaseHandle } from "@/database/connection";
import {
  decodeReading,
  type SeriesRange,
} from "@/database/readings/readingRows";
import type { EpochSeconds } from "@/types/common.types";
import type { ReadingAttributes } from "@/types/report.types";

/** The unread rest of a range. Valid only while writes are paused. */
export interface ReadingCursor extends SeriesRange {
  /** The number of readings at the time `from` that were already read. */
  skipCount: number;
}

/** Consecutive readings, oldest first. Each array has one element for each reading. */
export interface ReadingColumns {
  times: EpochSeconds[];
  tempHundredths: (number | null)[];
  rhHundredths: (number | null)[];
  /** For unpackAttributes. */
  packedAttributes: number[];
  /** Null after the last chunk. */
  nextCursor: ReadingCursor | null;
}

const PACKED_ATTRIBUTES = "(interval_seconds << 8) | (flags << 1) | (seq < 0)";

/** The inverse of PACKED_ATTRIBUTES. */
export function unpackAttributes(packed: number): ReadingAttributes {
  const intervalSeconds = packed >> 8;
  const flags = (packed & 0xff) >> 1;
  const seqSign = packed & 1 ? -1 : 1;
  return decodeReading([0, seqSign, null, null, intervalSeconds, flags]);
}

function advanceCursor(
  cursor: ReadingCursor,
  times: EpochSeconds[],
): ReadingCursor {
  const from = times[times.length - 1];
  const earlierCount = from === cursor.from ? cursor.skipCount : 0;
  return {
    ...cursor,
    from,
    skipCount: earlierCount + times.length - times.indexOf(from),
  };
}

export async function getReadingColumns(
  db: DatabaseHandle,
  cursor: ReadingCursor,
  chunkSize: number,
): Promise<ReadingColumns> {
  const [jsonArrays] = await db.execute<string[]>(
    `SELECT json_group_array(recorded_at), json_group_array(temp_c), json_group_array(rh), json_group_array(attributes)
     FROM (SELECT recorded_at, temp_c, rh, ${PACKED_ATTRIBUTES} AS attributes FROM readings
           WHERE series_id = ? AND recorded_at >= ? AND recorded_at < ?
           ORDER BY recorded_at, seq LIMIT ? OFFSET ?)`,
    [cursor.seriesId, cursor.from, cursor.to, chunkSize, cursor.skipCount],
  );
  const [times, tempHundredths, rhHundredths, packedAttributes] =
    jsonArrays.map((json) => JSON.parse(json) as number[]);
  const nextCursor =
    times.length === chunkSize ? advanceCursor(cursor, times) : null;
  return { times, tempHundredths, rhHundredths, packedAttributes, nextCursor };
}
