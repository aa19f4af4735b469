import { REQUIRED_DAYS_IN_RANGE } from "@/constants/acclimation";
import { METRIC_NOUNS, METRICS } from "@/constants/channels";
import { DAY_SECONDS } from "@/constants/time";
import type {
  AcclimationCheck,
  InRangeRun,
  RoomSensor,
} from "@/types/acclimation.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Limits, Metric } from "@/types/reading.types";
import { getBreachedBound } from "@/utils/limits";
import { formatCount, formatLimit, formatValue } from "@/utils/valueFormat";

function formatBand(
  limits: Limits,
  metric: Metric,
  tempUnit: TempUnit,
): string {
  const [minText, maxText] = [limits.min, limits.max].map((limit) =>
    limit === null ? null : formatLimit(limit, metric, tempUnit),
  );
  if (minText && maxText) return `${minText} to ${maxText}`;
  return minText ? `from ${minText}` : `up to ${maxText}`;
}

function formatRunLength({ durationSeconds, precededBy }: InRangeRun): string {
  const dayCount = Math.floor(durationSeconds / DAY_SECONDS);
  if (dayCount === 0) return "less than a day";
  const dayText = formatCount(dayCount, "day");
  return precededBy === "lookbackLimit" ? `at least ${dayText}` : dayText;
}

function findCurrentBreach(
  { latestReading, limits }: RoomSensor,
  tempUnit: TempUnit,
): AcclimationCheck | null {
  const metric = METRICS.find((candidate) =>
    getBreachedBound(latestReading[candidate], limits[candidate]),
  );
  if (!metric) return null;
  const valueText = formatValue(latestReading[metric], metric, tempUnit);
  return {
    status: "notMet",
    text: `The room is out of range: ${METRIC_NOUNS[metric]} is ${valueText} (range: ${formatBand(limits[metric], metric, tempUnit)}).`,
  };
}

function checkRunLength(
  { inRangeRun, limits }: RoomSensor,
  tempUnit: TempUnit,
): AcclimationCheck {
  const bandText = `${formatBand(limits.rh, "rh", tempUnit)} RH, ${formatBand(limits.tempC, "tempC", tempUnit)}`;
  const runText = `The room has been in range for ${formatRunLength(inRangeRun)} (${bandText}).`;
  if (inRangeRun.durationSeconds >= REQUIRED_DAYS_IN_RANGE * DAY_SECONDS)
    return { status: "met", text: runText };
  const guidanceText = `The guidance is ${REQUIRED_DAYS_IN_RANGE} days`;
  if (inRangeRun.precededBy === "excursion")
    return { status: "notMet", text: `${runText} ${guidanceText}.` };
  return {
    status: "incomplete",
    text: `${runText} ${guidanceText}, and time without readings does not count.`,
  };
}

/** Judges the room by its least favourable sensor. */
export function checkRoom(
  sensors: RoomSensor[],
  tempUnit: TempUnit,
): AcclimationCheck {
  if (sensors.length === 0)
    return { status: "incomplete", text: "There are no readings of the room." };
  for (const sensor of sensors) {
    const breach = findCurrentBreach(sensor, tempUnit);
    if (breach) return breach;
  }
  const [shortestRunSensor] = [...sensors].sort(
    (first, second) =>
      first.inRangeRun.durationSeconds - second.inRangeRun.durationSeconds,
  );
  return checkRunLength(shortestRunSensor, tempUnit);
}
