import type { EpochSeconds } from "@/types/common.types";
import type {
  Excursion,
  ExcursionSummary,
  LimitSummary,
  TimedValue,
} from "@/types/history.types";
import type { Limits, Metric, NewReading } from "@/types/reading.types";
import {
  hasQuantity,
  isGap,
  listGapsBetween,
} from "@/utils/history/readingRuns";
import { getUsableValue, type Rollup } from "@/utils/history/rollup";
import { getBreachedBound } from "@/utils/limits";

const LONGEST_EXCURSION_COUNT = 5;

type Bound = keyof Limits;
type Timing = Pick<NewReading, "recordedAt" | "intervalSeconds">;

/** Consecutive values beyond one bound, with no gap between them. */
interface BreachPart {
  bound: Bound;
  first: Timing;
  last: Timing;
  durationSeconds: number;
  peak: TimedValue;
}

/** Returns the value further beyond `bound`, or the earlier of two equal values. */
function selectPeak(
  bound: Bound,
  first: TimedValue,
  second: TimedValue,
): TimedValue {
  if (first.value === second.value)
    return second.time < first.time ? second : first;
  const isSecondFurther =
    bound === "max" ? second.value > first.value : second.value < first.value;
  return isSecondFurther ? second : first;
}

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

  addReading(reading: NewReading): void {
    const value = getUsableValue(reading, this.metric);
    if (value === null) return;
    const durationSeconds = reading.intervalSeconds;
    const bound = getBreachedBound(value, this.limits);
    if (!bound) return this.addTimeWithin(durationSeconds);
    const peak = { time: reading.recordedAt, value };
    this.addBreachPart({
      bound,
      first: reading,
      last: reading,
      durationSeconds,
      peak,
    });
  }

  /** Whether a rollup built with only `metric` lies wholly within the band or within one excursion. */
  canAddRollup(rollup: Rollup): boolean {
    const [aggregate] = rollup.aggregates;
    if (!aggregate) return true;
    const bound = getBreachedBound(aggregate.min, this.limits);
    if (bound !== getBreachedBound(aggregate.max, this.limits)) return false;
    if (!bound) return true;
    const runs = rollup.runs.filter((run) => hasQuantity(run, this.metric));
    return listGapsBetween(runs).length === 0;
  }

  /** Requires canAddRollup(rollup). */
  addRollup(rollup: Rollup): void {
    const [aggregate] = rollup.aggregates;
    if (!aggregate) return;
    const bound = getBreachedBound(aggregate.min, this.limits);
    if (!bound) return this.addTimeWithin(aggregate.weightSeconds);
    const runs = rollup.runs.filter((run) => hasQuantity(run, this.metric));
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
      peak: {
        time: bound === "max" ? aggregate.maxTime : aggregate.minTime,
        value: aggregate[bound],
      },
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
      excursion.peak = selectPeak(bound, excursion.peak, peak);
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

function summarizeExcursions(
  bound: Bound,
  excursions: Excursion[],
): ExcursionSummary {
  return {
    excursionCount: excursions.length,
    first: excursions[0],
    last: excursions[excursions.length - 1],
    longest: [...excursions]
      .sort((first, second) => second.durationSeconds - first.durationSeconds)
      .slice(0, LONGEST_EXCURSION_COUNT),
    peak: excursions
      .map((excursion) => excursion.peak)
      .reduce((first, second) => selectPeak(bound, first, second)),
  };
}

export function createLimitSummary(
  accumulators: LimitAccumulator[],
): LimitSummary {
  const excursions = accumulators
    .flatMap((accumulator) => accumulator.excursions)
    .sort((first, second) => first.from - second.from);
  const below = excursions.filter((excursion) => excursion.bound === "min");
  const above = excursions.filter((excursion) => excursion.bound === "max");
  const summary: LimitSummary = {
    belowSeconds: below.reduce((sum, item) => sum + item.durationSeconds, 0),
    withinSeconds: accumulators.reduce(
      (sum, item) => sum + item.withinSeconds,
      0,
    ),
    aboveSeconds: above.reduce((sum, item) => sum + item.durationSeconds, 0),
    excursions: {},
  };
  if (below.length > 0)
    summary.excursions.min = summarizeExcursions("min", below);
  if (above.length > 0)
    summary.excursions.max = summarizeExcursions("max", above);
  return summary;
}
