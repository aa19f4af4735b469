import { HOUR_SECONDS } from "@/constants/time";
import { formatRowAggregate } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import {
  type RangePart,
  readParts,
  scanRollups,
  splitIntoParts,
} from "@/database/readings/rangeParts";
import {
  scanReadings,
  type SeriesRange,
} from "@/database/readings/readingRows";
import {
  decodeRollup,
  listIntegerColumns,
  type RollupRow,
} from "@/database/readings/rollupRows";
import type { Quantity } from "@/types/reading.types";
import { rollUpByBucket } from "@/utils/history/buckets";
import type { Rollup } from "@/utils/history/rollup";
import { TOP_LEVEL } from "@/utils/history/rollupLevels";

async function computeRollups(
  db: DatabaseHandle,
  parts: RangePart[],
  quantities: readonly Quantity[],
): Promise<Rollup[][]> {
  const results = await scanReadings(db, parts);
  return results.map((readings) =>
    rollUpByBucket(readings, HOUR_SECONDS, quantities),
  );
}

async function readStoredRollups(
  db: DatabaseHandle,
  parts: RangePart[],
  quantities: readonly Quantity[],
): Promise<Rollup[][]> {
  const integerColumns = listIntegerColumns(quantities);
  const results = await scanRollups<RollupRow[]>(
    db,
    parts,
    `runs, ${integerColumns}`,
    formatRowAggregate(`json(runs), ${integerColumns}`),
  );
  return results.map((rows, index) =>
    rows.map((row) => decodeRollup(row, parts[index].level, quantities)),
  );
}

/** Returns, for each range, rollups of at most `maxLevel` in time order that hold exactly its readings. */
export async function listRollups(
  db: DatabaseHandle,
  ranges: SeriesRange[],
  quantities: readonly Quantity[],
  maxLevel = TOP_LEVEL,
): Promise<Rollup[][]> {
  const maxLevels = ranges.map(() => maxLevel);
  const results = await readParts(
    await splitIntoParts(db, ranges, maxLevels),
    (parts) => computeRollups(db, parts, quantities),
    (parts) => readStoredRollups(db, parts, quantities),
  );
  return results.map((rollupsByPart) => rollupsByPart.flat());
}
