import type { EpochSeconds } from "@/types/common.types";
import type { Excursion, TimedValue } from "@/types/history.types";
import type { Limits, Metric, NewReading } from "@/types/reading.types";
import {
  isGap,
  listGapsBetween,
  listRunsWithQuantity,
} from "@/utils/history/readingRuns";
import { type Rollup, selectMax, selectMin } from "@/utils/history/rollup";
import { getBreachedBound } from "@/utils/limits";

type Timing = Pick<NewReading, "recordedAt" | "intervalSeconds">;

/** Consecutive values beyond one bound, with no gap between them. */
interface BreachPart {
  bound: keyof Limits;
  first: Timing;
  last: Timing;
  durationSeconds: number;
  peak: TimedValue;
}

export const PEAK_SELECTORS = { min: selectMin, max: selectMax };

/** Takes one segment's readings and rollups in time order, and sorts their time into the band or an excursion. */
export class LimitAccumulator {
  withinSeconds = 0;
  readonly excursions: Excursion[] = [];
  /** Null when the previous value was within the limits. */
  private previousPart: BreachPart | null = null;

  constructor(
    readonly metric: Metric,
    private readonly limits: Limits,
    private readonly endTime: EpochSeconds,
  ) {}

  addValue(
    recordedAt: EpochSeconds,
    value: number,
    intervalSeconds: number,
  ): void {
    const bound = getBreachedBound(value, this.limits);
    if (!bound) return this.addTimeWithin(intervalSeconds);
    const timing = { recordedAt, intervalSeconds };
    this.addBreachPart({
      bound,
      first: timing,
      last: timing,
      durationSeconds: intervalSeconds,
      peak: { time: recordedAt, value },
    });
  }

  /** Whether a rollup built with only `metric` lies wholly within the band or within one excursion. */
  canAddRollup(rollup: Rollup): boolean {
    const [aggregate] = rollup.aggregates;
    if (!aggregate) return true;
    const bound = getBreachedBound(aggregate.min.value, this.limits);
    if (bound !== getBreachedBound(aggregate.max.value, this.limits))
      return false;
    if (!bound) return true;
    const runs = listRunsWithQuantity(rollup.runs, this.metric);
    return listGapsBetween(runs).length === 0;
  }

  /** Requires canAddRollup(rollup). */
  addRollup(rollup: Rollup): void {
    const [aggregate] = rollup.aggregates;
    if (!aggregate) return;
    const bound = getBreachedBound(aggregate.min.value, this.limits);
    if (!bound) return this.addTimeWithin(aggregate.weightSeconds);
    const runs = listRunsWithQuantity(rollup.runs, this.metric);
    const firstRun = runs[0];
    const lastRun = runs[runs.length - 1];
    this.addBreachPart({
      bound,
      first: {
        recordedAt: firstRun.firstTime,
        intervalSeconds: firstRun.intervalSeconds,
      },
      last: {
        recordedAt: lastRun.lastTime,
        intervalSeconds: lastRun.intervalSeconds,
      },
      durationSeconds: aggregate.weightSeconds,
      peak: aggregate[bound],
    });
  }

  private addTimeWithin(durationSeconds: number): void {
    this.withinSeconds += durationSeconds;
    this.previousPart = null;
  }

  private continuesExcursion({ bound, first }: BreachPart): boolean {
    if (this.previousPart?.bound !== bound) return false;
    const { last } = this.previousPart;
    return !isGap(
      first.recordedAt - last.recordedAt,
      last.intervalSeconds,
      first.intervalSeconds,
    );
  }

  private addBreachPart(part: BreachPart): void {
    const { bound, first, last, durationSeconds, peak } = part;
    const to = Math.min(last.recordedAt + last.intervalSeconds, this.endTime);
    if (this.continuesExcursion(part)) {
      const excursion = this.excursions[this.excursions.length - 1];
      excursion.to = to;
      excursion.durationSeconds += durationSeconds;
      excursion.peak = PEAK_SELECTORS[bound](excursion.peak, peak);
    } else {
      // A breached bound has a limit.
      const limit = this.limits[bound] as number;
      this.excursions.push({
        from: first.recordedAt,
        to,
        bound,
        limit,
        durationSeconds,
        peak,
      });
    }
    this.previousPart = part;
  }
}
