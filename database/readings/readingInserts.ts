// SQLite takes longer to parse a reading's six values than to store them. So consecutive rows are
// passed as a block: the first row whole, and each row as one integer of offsets from it.
import { formatInputClause } from "@/database/bulkSql";
import type { DatabaseHandle } from "@/database/connection";
import {
  READING_COLUMNS,
  type ReadingRow,
} from "@/database/readings/readingRows";

// The offsets of time, temperature and RH are the digits of the integer, and fill a double's 53 bits.
const TIME_RADIX = 2 ** 21;
const VALUE_RADIX = 2 ** 16;
/** Added to the offset of a temperature or RH, so that its digit is not negative. */
const VALUE_BIAS = VALUE_RADIX / 2;

// `blocks` is materialized so that a first row is extracted once for each block. The divisions are
// of integers, and NULL in a first row stays NULL when an offset is added.
const INSERT_SQL = `${formatInputClause(`${READING_COLUMNS}, packed_offsets`)},
       blocks AS MATERIALIZED (SELECT * FROM input)
  INSERT INTO readings (series_id, ${READING_COLUMNS})
  SELECT ?,
         recorded_at + (packed.value / ${VALUE_RADIX ** 2}),
         seq + packed.key,
         temp_c + ((packed.value / ${VALUE_RADIX}) % ${VALUE_RADIX}) - ${VALUE_BIAS},
         rh + (packed.value % ${VALUE_RADIX}) - ${VALUE_BIAS},
         interval_seconds,
         flags
  FROM blocks, json_each(packed_offsets) AS packed`;

interface RowBlock {
  firstRow: ReadingRow;
  /** One for each row. Its index is the offset of the row's seq. */
  packedOffsets: number[];
}

/** Returns null when `value` cannot be expressed as an offset from `firstValue`. */
function getValueDigit(
  value: number | null,
  firstValue: number | null,
): number | null {
  if (value === firstValue) return VALUE_BIAS;
  if (value === null || firstValue === null) return null;
  const offset = value - firstValue;
  return Math.abs(offset) < VALUE_BIAS ? offset + VALUE_BIAS : null;
}

/** Returns null when `row` cannot be the block's next row. */
function packOffsets(
  row: ReadingRow,
  { firstRow, packedOffsets }: RowBlock,
): number | null {
  const [time, seq, temp, rh, interval, flags] = row;
  const [firstTime, firstSeq, firstTemp, firstRh, firstInterval, firstFlags] =
    firstRow;
  if (seq !== firstSeq + packedOffsets.length) return null;
  if (interval !== firstInterval || flags !== firstFlags) return null;
  const timeDigit = time - firstTime;
  if (!Number.isInteger(timeDigit) || timeDigit < 0 || timeDigit >= TIME_RADIX)
    return null;
  const tempDigit = getValueDigit(temp, firstTemp);
  const rhDigit = getValueDigit(rh, firstRh);
  if (tempDigit === null || rhDigit === null) return null;
  return (timeDigit * VALUE_RADIX + tempDigit) * VALUE_RADIX + rhDigit;
}

function createBlocks(rows: ReadingRow[]): RowBlock[] {
  const zeroOffsets = VALUE_BIAS * VALUE_RADIX + VALUE_BIAS;
  const blocks: RowBlock[] = [];
  for (const row of rows) {
    const block = blocks.at(-1);
    const packed = block ? packOffsets(row, block) : null;
    if (block && packed !== null) block.packedOffsets.push(packed);
    else blocks.push({ firstRow: row, packedOffsets: [zeroOffsets] });
  }
  return blocks;
}

/** Inserts `rows` in one statement, which fails on a seq that the series already has. */
export async function insertReadingRows(
  db: DatabaseHandle,
  seriesId: number,
  rows: ReadingRow[],
): Promise<void> {
  const inputs = createBlocks(rows).map(({ firstRow, packedOffsets }) => [
    ...firstRow,
    packedOffsets,
  ]);
  await db.execute(INSERT_SQL, [JSON.stringify(inputs), seriesId]);
}
