import type {
  Excursion,
  ExcursionSummary,
  LimitSummary,
} from "@/types/history.types";
import {
  type LimitAccumulator,
  PEAK_SELECTORS,
} from "@/utils/history/LimitAccumulator";

const LONGEST_EXCURSION_COUNT = 5;

function sumDurations(excursions: Excursion[]): number {
  return excursions.reduce(
    (total, { durationSeconds }) => total + durationSeconds,
    0,
  );
}

/** `excursions` are beyond one bound and in time order. */
function summarizeExcursions(excursions: Excursion[]): ExcursionSummary {
  return {
    excursionCount: excursions.length,
    first: excursions[0],
    last: excursions[excursions.length - 1],
    longest: [...excursions]
      .sort((first, second) => second.durationSeconds - first.durationSeconds)
      .slice(0, LONGEST_EXCURSION_COUNT),
    peak: excursions
      .map((excursion) => excursion.peak)
      .reduce(PEAK_SELECTORS[excursions[0].bound]),
  };
}

export function createLimitSummary(
  accumulators: LimitAccumulator[],
): LimitSummary {
  const allExcursions = accumulators
    .flatMap((accumulator) => accumulator.excursions)
    .sort((first, second) => first.from - second.from);
  const below = allExcursions.filter(({ bound }) => bound === "min");
  const above = allExcursions.filter(({ bound }) => bound === "max");
  const excursions: LimitSummary["excursions"] = {};
  if (below.length > 0) excursions.min = summarizeExcursions(below);
  if (above.length > 0) excursions.max = summarizeExcursions(above);
  return {
    belowSeconds: sumDurations(below),
    withinSeconds: accumulators.reduce(
      (total, { withinSeconds }) => total + withinSeconds,
      0,
    ),
    aboveSeconds: sumDurations(above),
    excursions,
  };
}
