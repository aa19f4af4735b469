// Descends from coarse rollups to finer ones, and to raw rows, only where values straddle a limit.
import { HOUR_SECONDS } from "@/constants/time";
import type { DatabaseHandle } from "@/database/connection";
import {
  clipToSegment,
  IS_NOT_ERROR_CODE,
  scanReadingColumns,
  type SeriesRange,
} from "@/database/readings/readingRows";
import { listRollups } from "@/database/readings/rollups";
import type { TimeRange } from "@/types/common.types";
import type { LimitSummary } from "@/types/history.types";
import type { Metric, SeriesSegment } from "@/types/reading.types";
import { LimitAccumulator } from "@/utils/history/LimitAccumulator";
import { createLimitSummary } from "@/utils/history/limitSummary";
import type { Rollup } from "@/utils/history/rollup";
import {
  expandToBuckets,
  HOUR_LEVEL,
  TOP_LEVEL,
} from "@/utils/history/rollupLevels";
import { fromHundredths } from "@/utils/units";

// Bounds one statement's result: 250 rollups hold about 1,000 finer ones, or 15,000 readings at 1 min.
const ROLLUPS_PER_CHUNK = 250;

/** A mixed rollup of so few readings is cheaper to read raw than through finer rollups. */
const MAX_RAW_READING_COUNT = 32;

const METRIC_COLUMNS: Record<Metric, string> = { tempC: "temp_c", rh: "rh" };

type ValueColumns = [
  times: number[],
  hundredths: number[],
  intervals: number[],
];

interface Descent {
  db: DatabaseHandle;
  range: SeriesRange;
  accumulator: LimitAccumulator;
}

/** Returns the range of each rollup that the accumulator cannot take whole. */
function listMixedRanges(
  { range, accumulator }: Descent,
  rollups: Rollup[],
): SeriesRange[] {
  return rollups
    .filter((rollup) => !accumulator.canAddRollup(rollup))
    .map(({ runs }) => {
      const extent = {
        from: runs[0].firstTime,
        to: runs[runs.length - 1].lastTime + 1,
      };
      const hours = expandToBuckets(extent, HOUR_SECONDS);
      return clipToSegment(hours, { seriesId: range.seriesId, span: range });
    });
}

function addValues(
  accumulator: LimitAccumulator,
  [times, hundredths, intervals]: ValueColumns,
): void {
  for (let index = 0; index < times.length; index++)
    accumulator.addValue(
      times[index],
      fromHundredths(hundredths[index]),
      intervals[index],
    );
}

/** Adds each rollup whole or, where it is mixed, its readings. */
async function addRollupsOrReadings(
  descent: Descent,
  rollups: Rollup[],
): Promise<void> {
  const { db, accumulator } = descent;
  const column = METRIC_COLUMNS[accumulator.metric];
  const mixedValues = await scanReadingColumns<ValueColumns>(
    db,
    listMixedRanges(descent, rollups),
    ["recorded_at", column, "interval_seconds"],
    { condition: `${column} IS NOT NULL AND ${IS_NOT_ERROR_CODE}` },
  );
  let mixedIndex = 0;
  for (const rollup of rollups) {
    if (accumulator.canAddRollup(rollup)) accumulator.addRollup(rollup);
    else addValues(accumulator, mixedValues[mixedIndex++]);
  }
}

/** `rollups` are in time order and of at most `level`. */
async function addRollups(
  descent: Descent,
  rollups: Rollup[],
  level: number,
): Promise<void> {
  const { db, accumulator } = descent;
  for (let index = 0; index < rollups.length; index += ROLLUPS_PER_CHUNK) {
    const chunk = rollups.slice(index, index + ROLLUPS_PER_CHUNK);
    const needsFinerRollups = chunk.some(
      (rollup) =>
        rollup.readingCount > MAX_RAW_READING_COUNT &&
        !accumulator.canAddRollup(rollup),
    );
    if (level === HOUR_LEVEL || !needsFinerRollups) {
      await addRollupsOrReadings(descent, chunk);
      continue;
    }
    const finerRollups = await listRollups(
      db,
      listMixedRanges(descent, chunk),
      [accumulator.metric],
      level - 1,
    );
    let mixedIndex = 0;
    const refinedChunk = chunk.flatMap((rollup) =>
      accumulator.canAddRollup(rollup) ? rollup : finerRollups[mixedIndex++],
    );
    await addRollups(descent, refinedChunk, level - 1);
  }
}

/**
 * Returns the time below, within and above each segment's own limits for `metric`, and the
 * excursions. Segments without such limits are left out; the result is null if none has them.
 */
export async function summarizeLimits(
  db: DatabaseHandle,
  segments: SeriesSegment[],
  requestedRange: TimeRange,
  metric: Metric,
): Promise<LimitSummary | null> {
  const accumulators: LimitAccumulator[] = [];
  for (const segment of segments) {
    const limits = segment.limits[metric];
    if (!limits) continue;
    const range = clipToSegment(requestedRange, segment);
    const accumulator = new LimitAccumulator(metric, limits, range.to);
    const [rollups] = await listRollups(db, [range], [metric]);
    await addRollups({ db, range, accumulator }, rollups, TOP_LEVEL);
    accumulators.push(accumulator);
  }
  return accumulators.length > 0 ? createLimitSummary(accumulators) : null;
}
