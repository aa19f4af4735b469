// Descends from coarse rollups to finer ones, and to raw rows, only where values straddle a limit.
import { HOUR_SECONDS } from "@/constants/time";
import type { DatabaseHandle } from "@/database/connection";
import {
  clipToSegment,
  scanReadings,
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

// Bounds one statement's result: 250 days have 6,000 hours, and 250 hours 15,000 readings at 1 min.
const ROLLUPS_PER_CHUNK = 250;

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

async function addHourRollups(
  descent: Descent,
  rollups: Rollup[],
): Promise<void> {
  const { db, accumulator } = descent;
  const mixedReadings = await scanReadings(
    db,
    listMixedRanges(descent, rollups),
  );
  let mixedIndex = 0;
  for (const rollup of rollups) {
    if (accumulator.canAddRollup(rollup)) accumulator.addRollup(rollup);
    else
      for (const reading of mixedReadings[mixedIndex++])
        accumulator.addReading(reading);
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
    if (level === HOUR_LEVEL) {
      await addHourRollups(descent, chunk);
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
