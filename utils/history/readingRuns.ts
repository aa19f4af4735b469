// Run-length encoding of when a series has values. Gaps, coverage and weights derive from it.
import { DAY_SECONDS } from "@/constants/time";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { Quantity } from "@/types/reading.types";

const MAX_INTERVALS_PER_STEP = 2;

/** A longer step is a gap at any interval, because an interval is at most 24 h. */
export const MAX_STEP_SECONDS = MAX_INTERVALS_PER_STEP * DAY_SECONDS;

/** These values are stored in rollups. */
export const QUANTITY_BITS: Record<Quantity, number> = {
  tempC: 1,
  rh: 2,
  woodMoisture: 4,
  dewPointC: 8,
};

/** Consecutive readings with no gap, one interval and values for the same quantities. */
export interface ReadingRun {
  firstTime: EpochSeconds;
  lastTime: EpochSeconds;
  readingCount: number;
  intervalSeconds: number;
  /** The QUANTITY_BITS of the quantities that have values; 0 for error codes. */
  quantityMask: number;
}

/** Across a change of interval the longer one applies, because the change can fall anywhere in the step. */
export function isGap(
  stepSeconds: number,
  intervalSeconds: number,
  nextIntervalSeconds = intervalSeconds,
): boolean {
  const longerInterval = Math.max(intervalSeconds, nextIntervalSeconds);
  return stepSeconds > MAX_INTERVALS_PER_STEP * longerInterval;
}

function hasGapBetween(run: ReadingRun, nextRun: ReadingRun): boolean {
  const stepSeconds = nextRun.firstTime - run.lastTime;
  return isGap(stepSeconds, run.intervalSeconds, nextRun.intervalSeconds);
}

/** Extends the last of `runs` if `run` continues it, and otherwise appends a copy. */
export function appendRun(runs: ReadingRun[], run: ReadingRun): void {
  const lastRun = runs.at(-1);
  if (
    lastRun?.intervalSeconds === run.intervalSeconds &&
    lastRun.quantityMask === run.quantityMask &&
    !hasGapBetween(lastRun, run)
  ) {
    lastRun.lastTime = run.lastTime;
    lastRun.readingCount += run.readingCount;
  } else {
    runs.push({ ...run });
  }
}

function hasQuantity(run: ReadingRun, quantity: Quantity): boolean {
  return (run.quantityMask & QUANTITY_BITS[quantity]) !== 0;
}

export function listRunsWithQuantity(
  runs: ReadingRun[],
  quantity: Quantity,
): ReadingRun[] {
  return runs.filter((run) => hasQuantity(run, quantity));
}

/** Sums the intervals of the readings that have a value for `quantity`. */
export function sumIntervals(runs: ReadingRun[], quantity: Quantity): number {
  let totalSeconds = 0;
  for (const run of runs) {
    if (hasQuantity(run, quantity))
      totalSeconds += run.readingCount * run.intervalSeconds;
  }
  return totalSeconds;
}

/** The end of the interval that the run's last reading stands for. */
function getRunEnd(run: ReadingRun): EpochSeconds {
  return run.lastTime + run.intervalSeconds;
}

export function listGapsBetween(runs: ReadingRun[]): TimeRange[] {
  return runs.slice(1).flatMap((nextRun, index) => {
    const run = runs[index];
    return hasGapBetween(run, nextRun)
      ? [{ from: getRunEnd(run), to: nextRun.firstTime }]
      : [];
  });
}

/** Lists the gaps between `runs` and those at both ends of `range`. */
export function listGapsInRange(
  runs: ReadingRun[],
  { from, to }: TimeRange,
): TimeRange[] {
  if (runs.length === 0) return [{ from, to }];
  const firstRun = runs[0];
  const lastRun = runs[runs.length - 1];
  const gaps = listGapsBetween(runs);
  if (isGap(firstRun.firstTime - from, firstRun.intervalSeconds))
    gaps.unshift({ from, to: firstRun.firstTime });
  if (isGap(to - lastRun.lastTime, lastRun.intervalSeconds))
    gaps.push({ from: getRunEnd(lastRun), to });
  return gaps;
}
