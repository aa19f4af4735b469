// A range is read as stored rollups where whole buckets fit, and as raw rows at its edges and in sparse hours.
import { HOUR_SECONDS } from "@/constants/time";
import { selectForEach } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import type { SeriesRange } from "@/database/readings/readingRows";
import {
  HOUR_LEVEL,
  LEVEL_SECONDS,
  RAW_LEVEL,
  splitRangeByLevel,
} from "@/utils/history/rollupLevels";
import { splitWhere } from "@/utils/splitWhere";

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

/** Splits a part of HOUR_LEVEL into the hours at `storedIndexes`, which ascend, and raw parts for the others. */
function splitAtMissingHours(
  part: RangePart,
  storedIndexes: number[],
): RangePart[] {
  const parts: RangePart[] = [];
  let rawFrom = part.from;
  const sequences = splitWhere(
    storedIndexes,
    (index, nextIndex) => nextIndex > index + 1,
  );
  for (const indexes of sequences) {
    const from = indexes[0] * HOUR_SECONDS;
    const to = from + indexes.length * HOUR_SECONDS;
    parts.push(
      { ...part, from: rawFrom, to: from, level: RAW_LEVEL },
      { ...part, from, to },
    );
    rawFrom = to;
  }
  parts.push({ ...part, from: rawFrom, level: RAW_LEVEL });
  return parts.filter(({ from, to }) => from < to);
}

/** Partitions each range, in time order, into the coarsest stored parts up to its entry in `maxLevels`. */
export async function splitIntoParts(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  maxLevels: number[],
): Promise<RangePart[][]> {
  const partsByRange = ranges.map((range, index) =>
    splitRangeByLevel(range, maxLevels[index]).map(({ from, to, level }) => ({
      seriesId: range.seriesId,
      from,
      to,
      level,
    })),
  );
  const storedIndexesByPart = await scanRollups<number[]>(
    db,
    partsByRange.flat().filter(({ level }) => level === HOUR_LEVEL),
    "bucket_index",
    "json_group_array(bucket_index)",
  );
  let hourPartIndex = 0;
  return partsByRange.map((parts) =>
    parts.flatMap((part) =>
      part.level === HOUR_LEVEL
        ? splitAtMissingHours(part, storedIndexesByPart[hourPartIndex++])
        : part,
    ),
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
