// Reads only times and values, which takes a third of the time that whole readings or rollups do.
import type { DatabaseHandle } from "@/database/connection";
import {
  type RangePart,
  readParts,
  scanRollupColumns,
} from "@/database/rangeParts";
import { IS_NOT_ERROR_CODE, scanReadingColumns } from "@/database/readingRows";
import {
  COLUMN_PREFIXES,
  getBucket,
  unpackExtreme,
} from "@/database/rollupRows";
import type { TimedValue } from "@/types/history.types";
import type { Quantity } from "@/types/reading.types";
import { fromHundredths } from "@/utils/units";
import { getQuantityValue } from "@/utils/woodMoisture";

/** Points in time order for each requested quantity, in the order requested. */
type QuantityPoints = TimedValue[][];

type ValueRow = [time: number, temp: number | null, rh: number | null];
type ExtremeRow = [bucketIndex: number, ...packedExtremes: (number | null)[]];

function listValues(rows: ValueRow[], quantity: Quantity): TimedValue[] {
  const points: TimedValue[] = [];
  for (const [time, temp, rh] of rows) {
    const measurement = {
      tempC: temp === null ? null : fromHundredths(temp),
      rh: rh === null ? null : fromHundredths(rh),
    };
    const value = getQuantityValue(measurement, quantity);
    if (value !== null) points.push({ time, value });
  }
  return points;
}

function listExtremes(
  rows: ExtremeRow[],
  level: number,
  quantityIndex: number,
): TimedValue[] {
  const points: TimedValue[] = [];
  for (const row of rows) {
    const packedMin = row[2 * quantityIndex + 1];
    const packedMax = row[2 * quantityIndex + 2];
    if (packedMin === null || packedMax === null) continue;
    const bucket = getBucket(level, row[0]);
    const min = unpackExtreme(packedMin, bucket);
    const max = unpackExtreme(packedMax, bucket);
    if (packedMin === packedMax) points.push(min);
    else if (min.time <= max.time) points.push(min, max);
    else points.push(max, min);
  }
  return points;
}

async function readValues(
  db: DatabaseHandle,
  parts: RangePart[],
  quantities: readonly Quantity[],
): Promise<QuantityPoints[]> {
  const results = await scanReadingColumns<ValueRow>(
    db,
    parts,
    "recorded_at, temp_c, rh",
    { condition: IS_NOT_ERROR_CODE },
  );
  return results.map((rows) =>
    quantities.map((quantity) => listValues(rows, quantity)),
  );
}

async function readExtremes(
  db: DatabaseHandle,
  parts: RangePart[],
  quantities: readonly Quantity[],
): Promise<QuantityPoints[]> {
  const extremeColumns = quantities
    .map((quantity) => COLUMN_PREFIXES[quantity])
    .map((prefix) => `${prefix}_min, ${prefix}_max`);
  const columns = ["bucket_index", ...extremeColumns].join(", ");
  const results = await scanRollupColumns<ExtremeRow>(db, parts, columns);
  return results.map((rows, partIndex) =>
    quantities.map((_, index) =>
      listExtremes(rows, parts[partIndex].level, index),
    ),
  );
}

/** Returns, for each range, every value of its raw parts and the extremes of each stored rollup. */
export async function readPlotPoints(
  db: DatabaseHandle,
  partsByRange: RangePart[][],
  quantities: readonly Quantity[],
): Promise<QuantityPoints[]> {
  const results = await readParts(
    partsByRange,
    (parts) => readValues(db, parts, quantities),
    (parts) => readExtremes(db, parts, quantities),
  );
  const noPoints: TimedValue[] = [];
  return results.map((pointsByPart) =>
    quantities.map((_, index) =>
      noPoints.concat(...pointsByPart.map((points) => points[index])),
    ),
  );
}
