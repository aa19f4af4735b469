// A range is read as stored rollups where whole buckets fit, and as raw rows at its edges.
import { selectForEach } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import type { SeriesRange } from "@/database/readings/readingRows";
import {
  LEVEL_SECONDS,
  RAW_LEVEL,
  splitRangeByLevel,
} from "@/utils/history/rollupLevels";

/** Consists of whole buckets of `level`, unless that is RAW_LEVEL. */
export interface RangePart extends SeriesRange {
  level: number;
}

/** Returns `aggregate` over the given columns of the stored rollups in each part, in time order. */
export function scanRollups<Result>(
  db: DatabaseHandle,
  parts: RangePart[],
  columns: string,
  aggregate: string,
): Promise<Result[]> {
  return selectForEach<Result>(
    db,
    {
      inputColumns: "series_id, level, from_index, to_index",
      sql: `SELECT ${columns} FROM reading_rollups
            WHERE series_id = input.series_id AND level = input.level
              AND bucket_index >= input.from_index AND bucket_index < input.to_index
            ORDER BY bucket_index`,
      aggregate,
    },
    parts.map(({ seriesId, level, from, to }) => {
      const seconds = LEVEL_SECONDS[level];
      return [seriesId, level, from / seconds, to / seconds];
    }),
  );
}

type PartReader<T> = (parts: RangePart[]) => Promise<T[]>;

/** Reads all raw parts with one call and all stored parts with another. The results have the shape of `partsByRange`. */
export async function readParts<T>(
  partsByRange: RangePart[][],
  readRawParts: PartReader<T>,
  readStoredParts: PartReader<T>,
): Promise<T[][]> {
  const parts = partsByRange.flat();
  const rawResults = await readRawParts(
    parts.filter(({ level }) => level === RAW_LEVEL),
  );
  const storedResults = await readStoredParts(
    parts.filter(({ level }) => level !== RAW_LEVEL),
  );
  let rawIndex = 0;
  let storedIndex = 0;
  return partsByRange.map((rangeParts) =>
    rangeParts.map(({ level }) =>
      level === RAW_LEVEL
        ? rawResults[rawIndex++]
        : storedResults[storedIndex++],
    ),
  );
}

export function splitIntoParts(
  range: SeriesRange,
  maxLevel: number,
): RangePart[] {
  const { seriesId } = range;
  return splitRangeByLevel(range, maxLevel).map(({ from, to, level }) => ({
    seriesId,
    from,
    to,
    level,
  }));
}
