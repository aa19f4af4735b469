// The alert rule. The breaches of one metric form a timeline without overlaps, and a
// threshold's state (none, below or above) at any time is the breach that covers that time.
// Each reading is judged at its own recorded time, so old history cannot reset the live
// state, and a breach that both sources show is stored once.
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/clock";
import { MAX_TIME } from "@/constants/time";
import type { Breach, BreachEndReason } from "@/types/alert.types";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type {
  Limits,
  Metric,
  ReadingSource,
  SeriesSegment,
  TimedMeasurement,
} from "@/types/reading.types";
import {
  addDownloadedValue,
  addLiveValue,
  endBreach,
  isBeyond,
  mergeContiguousBreaches,
} from "@/utils/alerts/breach";
import {
  alignWithSegments,
  getProvisionalEnd,
  getSegmentAt,
} from "@/utils/alerts/segmentAlignment";
import { getBreachedBound } from "@/utils/limits";
import { isInRange } from "@/utils/timeRange";
import { roundToHundredths } from "@/utils/units";

/** In % RH or °C, whichever temperature unit is displayed. */
const HYSTERESIS = 1;

/** The age of the newest record after a complete download. A Sensirion SHT43 stores its records in pairs. */
const MAX_HISTORY_LAG_INTERVALS = 3;

/** Only downloaded readings have an interval. */
export type AlertReading = TimedMeasurement & { intervalSeconds?: number };

export interface RuleContext {
  metric: Metric;
  source: ReadingSource;
  segments: readonly SeriesSegment[];
}

/** One value with the limits and span of the segment that contains it. */
interface Sample {
  time: EpochSeconds;
  value: number;
  source: ReadingSource;
  limits: Limits | undefined;
  span: TimeRange;
}

/** Returns the index of the last breach that starts at or before `time`, or -1. */
function findBreachIndex(timeline: Breach[], time: EpochSeconds): number {
  let index = timeline.length - 1;
  while (index >= 0 && timeline[index].occurredAt > time) index--;
  return index;
}

/** Whether a downloaded sample may predate the live value at `liveTime`, despite its later timestamp. */
function mayPredateLiveValue(sample: Sample, liveTime: EpochSeconds): boolean {
  const delaySeconds = sample.time - liveTime;
  return (
    sample.source === "download" &&
    delaySeconds >= 0 &&
    delaySeconds <= CLOCK_TOLERANCE_SECONDS
  );
}

function hasRecovered({ bound, limit }: Breach, value: number): boolean {
  return (
    !isBeyond(bound, value, limit) &&
    roundToHundredths(Math.abs(value - limit)) >= HYSTERESIS
  );
}

/** Returns why `sample` ends the breach that covers it, or null when the breach continues. */
function getEndReason(breach: Breach, sample: Sample): BreachEndReason | null {
  const { bound, limit, live } = breach;
  const { value, limits } = sample;
  if (breach.endedAt === MAX_TIME && limits?.[bound] !== limit)
    return "limitChange";
  if (isBeyond(bound, value, limit)) return null;
  const breachedBound = getBreachedBound(value, limits);
  const crossesOtherLimit = breachedBound !== null && breachedBound !== bound;
  if (crossesOtherLimit) return sample.source;
  if (live && mayPredateLiveValue(sample, live.firstAt)) return null;
  return hasRecovered(breach, value) ? sample.source : null;
}

function endCoveringBreach(timeline: Breach[], sample: Sample): void {
  const index = findBreachIndex(timeline, sample.time);
  if (index < 0 || timeline[index].endedAt <= sample.time) return;
  const breach = timeline[index];
  const nextBreach = timeline.at(index + 1);
  const endReason = getEndReason(breach, sample);
  if (endReason) {
    timeline.splice(index, 1, ...endBreach(breach, sample.time, endReason));
  } else if (
    nextBreach?.bound === breach.bound &&
    breach.endReason === null &&
    hasRecovered(nextBreach, sample.value)
  ) {
    // The next breach has another limit, under which this value is a recovery, so the two must not merge.
    timeline[index] = { ...breach, endReason: sample.source };
  }
}

function addSample(breach: Breach, { time, value, source }: Sample): Breach {
  if (!isBeyond(breach.bound, value, breach.limit)) return breach;
  return source === "live"
    ? addLiveValue(breach, time, value)
    : addDownloadedValue(breach, value);
}

function belongsToBreach(sample: Sample, breach: Breach): boolean {
  if (sample.time < breach.endedAt) return true;
  return (
    breach.endReason === "live" &&
    mayPredateLiveValue(sample, breach.endedAt) &&
    isInRange(breach.occurredAt, sample.span) &&
    isBeyond(breach.bound, sample.value, breach.limit)
  );
}

/** Returns null for a sample inside its limits. */
function createBreach(
  sample: Sample,
  nextBreach: Breach | undefined,
): Breach | null {
  const { time, value, limits, span } = sample;
  const bound = getBreachedBound(value, limits);
  const limit = bound && limits?.[bound];
  if (!bound || typeof limit !== "number") return null;
  return {
    bound,
    limit,
    occurredAt: time,
    value,
    ...getProvisionalEnd(span.to, nextBreach),
    downloadedPeak: null,
    live: null,
    acknowledgedSpan: null,
  };
}

function extendOrStartBreach(timeline: Breach[], sample: Sample): void {
  const index = findBreachIndex(timeline, sample.time);
  if (index >= 0 && belongsToBreach(sample, timeline[index])) {
    timeline[index] = addSample(timeline[index], sample);
    return;
  }
  const breach = createBreach(sample, timeline[index + 1]);
  if (breach) timeline.splice(index + 1, 0, addSample(breach, sample));
}

/** The first step of evaluateReadings, which starts, extends and ends breaches but merges none. */
export function addReadings(
  breaches: readonly Breach[],
  readings: readonly AlertReading[],
  { metric, source, segments }: RuleContext,
): Breach[] {
  const timeline = alignWithSegments(breaches, segments);
  // A live value is newer than the open breach, even if a fast logger clock dated that breach later.
  const openBreach = timeline.find(({ endedAt }) => endedAt === MAX_TIME);
  const earliestTime =
    source === "live" && openBreach ? openBreach.occurredAt : -Infinity;

  for (const reading of readings) {
    const value = reading[metric];
    if (value === null || reading.quality === "errorCode") continue;
    const time = Math.max(reading.recordedAt, earliestTime);
    const { limits, span } = getSegmentAt(segments, time);
    const sample = { time, value, source, limits: limits[metric], span };
    endCoveringBreach(timeline, sample);
    extendOrStartBreach(timeline, sample);
  }

  return timeline;
}

/**
 * Returns the timeline after `readings`. `breaches` must be in time order. A breach that
 * did not change is returned as the same object, so the caller can skip writing it.
 */
export function evaluateReadings(
  breaches: readonly Breach[],
  readings: readonly AlertReading[],
  context: RuleContext,
): Breach[] {
  const timeline = addReadings(breaches, readings, context);
  if (context.source === "live" || readings.length === 0) return timeline;
  const { recordedAt, intervalSeconds = 0 } = readings[readings.length - 1];
  const maxLagSeconds =
    MAX_HISTORY_LAG_INTERVALS * intervalSeconds + CLOCK_TOLERANCE_SECONDS;
  return mergeContiguousBreaches(timeline, recordedAt + maxLagSeconds);
}
