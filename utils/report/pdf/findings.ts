// The sentences of the first page. They state facts and give no cause or verdict.
import { METRIC_NOUNS, QUANTITY_LABELS } from "@/constants/channels";
import type {
  Excursion,
  ExcursionSummary,
  QuantityStatistics,
  TimedValue,
} from "@/types/history.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Metric } from "@/types/reading.types";
import type { SensorFigures } from "@/types/report.types";
import { getBreachedBound } from "@/utils/limits";
import {
  BOUND_DIRECTIONS,
  formatBreachedLimit,
  formatLimits,
  formatShare,
} from "@/utils/report/pdf/figureFormat";
import {
  type Markup,
  markup,
  type MarkupValue,
} from "@/utils/report/pdf/markup";
import { formatDate, formatDateTime, formatDuration } from "@/utils/timeFormat";
import { formatInteger, formatValue } from "@/utils/valueFormat";

const PEAK_PHRASES = { min: "falling to", max: "peaking at" } as const;

interface FindingSubject {
  sensor: SensorFigures;
  metric: Metric;
  tempUnit: TempUnit;
}

/** Lists the excursions above the maximum, then those below the minimum. */
export function listExcursionSummaries(
  sensor: SensorFigures,
  metric: Metric,
): ExcursionSummary[] {
  const { max, min } = sensor.limitSummaries[metric]?.excursions ?? {};
  return [max, min].filter((summary) => summary !== undefined);
}

/** Whether `excursion` includes the sensor's last reading, so that its end is unknown. */
export function isUnfinished(
  { bound, to }: Excursion,
  { lastReading, segment }: SensorFigures,
  metric: Metric,
): boolean {
  return (
    lastReading !== null &&
    lastReading.recordedAt < to &&
    getBreachedBound(lastReading[metric], segment.limits[metric]) === bound
  );
}

/** Replaces the space after each number with a no-break space, so that a line never ends between a number and its unit or month. */
function bindUnits(text: string): string {
  return text.replace(/(\d) /g, "$1\u00A0");
}

function formatTimedValue(
  { value, time }: TimedValue,
  { metric, tempUnit }: FindingSubject,
): string {
  return `${formatValue(value, metric, tempUnit)} on ${formatDateTime(time)}`;
}

/** An excursion that no reading precedes may have begun earlier, so its start is not called the onset. */
function describeFirstExcursion(
  { bound, from }: Excursion,
  { firstReading, coverage }: SensorFigures,
): string {
  const direction = BOUND_DIRECTIONS[bound];
  const time = formatDateTime(from);
  if (from === firstReading?.recordedAt)
    return `It was already ${direction} at the first reading, on ${time}`;
  if (coverage.gaps.some((gap) => gap.to === from))
    return `It was first seen ${direction} after a gap, on ${time}`;
  return `It first went ${direction} on ${time}`;
}

function describeOnset(
  { excursionCount, first, longest: [longest] }: ExcursionSummary,
  sensor: SensorFigures,
): string {
  const onset = describeFirstExcursion(first, sensor);
  if (excursionCount === 1) return `${onset}.`;
  return `${onset}. The longest of ${formatInteger(excursionCount)} excursions lasted ${formatDuration(longest.durationSeconds)} from ${formatDate(longest.from)}.`;
}

function describeBreach(
  excursions: ExcursionSummary,
  measuredSeconds: number,
  subject: FindingSubject,
): Markup {
  const { sensor, metric, tempUnit } = subject;
  const { first, last, peak } = excursions;
  const { aboveSeconds = 0, belowSeconds = 0 } =
    sensor.limitSummaries[metric] ?? {};
  const seconds = first.bound === "max" ? aboveSeconds : belowSeconds;
  const breach = `${QUANTITY_LABELS[metric]} was ${formatBreachedLimit(first, metric, tempUnit)}`;
  const duration = `${formatDuration(seconds)} (${formatShare(seconds, measuredSeconds)} of the time)`;
  const ending =
    isUnfinished(last, sensor, metric) &&
    ` It was still ${BOUND_DIRECTIONS[last.bound]} at the last reading.`;
  return markup`<b>${breach} for ${duration}, ${PEAK_PHRASES[first.bound]} ${formatTimedValue(peak, subject)}.</b><br>${bindUnits(describeOnset(excursions, sensor))}${ending}`;
}

function describeRange(
  { min, max }: QuantityStatistics,
  subject: FindingSubject,
): string {
  const { sensor, metric, tempUnit } = subject;
  const limits = sensor.segment.limits[metric];
  const [minText, maxText] = [min, max].map(({ value }) =>
    formatValue(value, metric, tempUnit),
  );
  const label = QUANTITY_LABELS[metric];
  const isConstant = minText === maxText;
  if (limits) {
    const range = isConstant
      ? `at ${maxText}`
      : `between ${minText} and ${maxText}`;
    return `${label} stayed ${range}, within its limits (${formatLimits(limits, metric, tempUnit)}).`;
  }
  const range = isConstant
    ? `was ${maxText}`
    : `ranged from ${minText} to a peak of ${formatTimedValue(max, subject)}`;
  return `${label} ${range}. No limits were set.`;
}

/** One finding for each breached limit, or else one for the range of the values. */
export function listFindings(subject: FindingSubject): MarkupValue[] {
  const { sensor, metric } = subject;
  const statistics = sensor.summary.statistics[metric];
  if (!statistics) return [`No usable ${METRIC_NOUNS[metric]} values.`];
  const breaches = listExcursionSummaries(sensor, metric).map((excursions) =>
    describeBreach(excursions, statistics.measuredSeconds, subject),
  );
  return breaches.length > 0 ? breaches : [describeRange(statistics, subject)];
}
