// Operations on a single breach. None mutates its arguments.
import type {
  Bound,
  Breach,
  BreachEndReason,
  LiveObservation,
} from "@/types/alert.types";
import type { EpochSeconds } from "@/types/common.types";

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

  const { acknowledgedAt } = breach;
  const isAcknowledged =
    acknowledgedAt !== null && acknowledgedAt >= liveAfter.firstAt;
  const laterBreach = {
    ...breach,
    id: undefined,
    occurredAt: liveAfter.firstAt,
    value: liveAfter.firstValue,
    downloadedPeak: null,
    live: liveAfter,
    acknowledgedAt: isAcknowledged ? acknowledgedAt : null,
  };
  return [endedBreach, laterBreach];
}

/** Moves the start of `later` back to that of `earlier`. The result keeps the id and limit of `later`. */
export function mergeBreaches(earlier: Breach, later: Breach): Breach {
  const mergedBreach = {
    ...later,
    occurredAt: earlier.occurredAt,
    value: earlier.value,
    live: later.live ?? earlier.live,
    acknowledgedAt: later.acknowledgedAt ?? earlier.acknowledgedAt,
  };
  return addDownloadedValue(mergedBreach, getPeak(earlier));
}
