// Operations on a single breach. None mutates its arguments.
import type {
  Bound,
  Breach,
  BreachEndReason,
  LiveObservation,
} from "@/types/alert.types";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import { intersectRanges } from "@/utils/timeRange";

/** Whether `value` is strictly further out than `reference` on the side of `bound`. */
export function isBeyond(
  bound: Bound,
  value: number,
  reference: number,
): boolean {
  return bound === "max" ? value > reference : value < reference;
}

function getExtreme(
  bound: Bound,
  first: number,
  second: number | null,
): number {
  return second !== null && isBeyond(bound, second, first) ? second : first;
}

export function getPeak({
  bound,
  value,
  downloadedPeak,
  live,
}: Breach): number {
  return getExtreme(bound, live?.peak ?? value, downloadedPeak);
}

function createObservation(
  time: EpochSeconds,
  value: number,
  wasNotified: boolean,
): LiveObservation {
  return {
    firstAt: time,
    firstValue: value,
    peakAt: time,
    peak: value,
    wasNotified,
  };
}

/** Returns `breach` itself when the value changes nothing. */
export function addLiveValue(
  breach: Breach,
  time: EpochSeconds,
  value: number,
): Breach {
  const { bound, live } = breach;
  if (!live) return { ...breach, live: createObservation(time, value, true) };
  if (isBeyond(bound, value, live.peak))
    return {
      ...breach,
      live: { ...live, peakAt: time, peak: value, wasNotified: true },
    };
  return live.wasNotified
    ? breach
    : { ...breach, live: { ...live, wasNotified: true } };
}

/** Returns `breach` itself when the value changes nothing. */
export function addDownloadedValue(breach: Breach, value: number): Breach {
  const downloadedPeak = getExtreme(breach.bound, value, breach.downloadedPeak);
  return downloadedPeak === breach.downloadedPeak
    ? breach
    : { ...breach, downloadedPeak };
}

function splitObservation(
  live: LiveObservation | null,
  time: EpochSeconds,
): [before: LiveObservation | null, after: LiveObservation | null] {
  if (!live || live.peakAt <= time) return [live, null];
  if (live.firstAt > time) return [null, live];
  return [
    createObservation(live.firstAt, live.firstValue, live.wasNotified),
    createObservation(live.peakAt, live.peak, false),
  ];
}

/** A part of a split breach is a new alert unless the user acknowledged some of its span. */
function clearUnrelatedAcknowledgement(breach: Breach): Breach {
  const { occurredAt, endedAt, acknowledgedSpan } = breach;
  const isRelated =
    acknowledgedSpan &&
    intersectRanges(acknowledgedSpan, { from: occurredAt, to: endedAt });
  return isRelated ? breach : { ...breach, acknowledgedSpan: null };
}

/**
 * Ends `breach` at `endedAt`. Live values after that time were attributed to it
 * while the history in between was unknown, so they become a second breach.
 */
export function endBreach(
  breach: Breach,
  endedAt: EpochSeconds,
  endReason: BreachEndReason,
): Breach[] {
  const [liveBefore, liveAfter] = splitObservation(breach.live, endedAt);
  const endedBreach = { ...breach, endedAt, endReason, live: liveBefore };
  if (!liveAfter) return [endedBreach];

  const laterBreach = {
    ...breach,
    id: undefined,
    occurredAt: liveAfter.firstAt,
    value: liveAfter.firstValue,
    downloadedPeak: null,
    live: liveAfter,
  };
  return [endedBreach, laterBreach].map(clearUnrelatedAcknowledgement);
}

function mergeSpans(
  first: TimeRange | null,
  second: TimeRange | null,
): TimeRange | null {
  if (!first || !second) return first ?? second;
  return {
    from: Math.min(first.from, second.from),
    to: Math.max(first.to, second.to),
  };
}

/** Moves the start of `later` back to that of `earlier`. The result keeps the id and limit of `later`. */
function mergeBreaches(earlier: Breach, later: Breach): Breach {
  const mergedBreach = {
    ...later,
    occurredAt: earlier.occurredAt,
    value: earlier.value,
    live: later.live ?? earlier.live,
    acknowledgedSpan: mergeSpans(
      earlier.acknowledgedSpan,
      later.acknowledgedSpan,
    ),
  };
  return addDownloadedValue(mergedBreach, getPeak(earlier));
}

/** Resolves each breach that reached the next one without recovering, if that one starts by historyEnd. */
export function mergeContiguousBreaches(
  breaches: readonly Breach[],
  historyEnd: EpochSeconds,
): Breach[] {
  const timeline = [...breaches];
  for (let index = timeline.length - 2; index >= 0; index--) {
    const earlier = timeline[index];
    const later = timeline[index + 1];
    if (earlier.endReason !== null || later.occurredAt > historyEnd) continue;
    const isSameBreach =
      earlier.bound === later.bound &&
      isBeyond(later.bound, earlier.value, later.limit);
    if (isSameBreach) timeline.splice(index, 2, mergeBreaches(earlier, later));
    else timeline[index] = { ...earlier, endReason: "download" };
  }
  return timeline;
}
