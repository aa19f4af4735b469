// Judges a location by its sensors' newest readings.
import { CHANNELS, METRICS } from "@/constants/channels";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/clock";
import { DAY_SECONDS, HOUR_SECONDS, MIN_TIME } from "@/constants/time";
import type { Bound } from "@/types/alert.types";
import type { EpochSeconds, RangePreset } from "@/types/common.types";
import type { Sensor } from "@/types/location.types";
import type { Metric, TimedMeasurement } from "@/types/reading.types";
import { getBreachedBound } from "@/utils/limits";
import { isWithinLimits } from "@/utils/live/liveStatus";
import { isInRange, resolveRange } from "@/utils/timeRange";

// Longer than the longest recording interval, so that a fresh download is always recent.
const MAX_RECENT_AGE_SECONDS = DAY_SECONDS + HOUR_SECONDS;

export type LocationStatus =
  | "noReadings"
  | "outOfRange"
  | "notRecent"
  | "noThresholds"
  | "incomplete"
  | "inRange";

function getReadingTime({ reading }: Sensor): EpochSeconds {
  return reading?.recordedAt ?? MIN_TIME;
}

/** Such a reading was stored while the phone's clock was ahead, so its age is unknown. */
function hasFutureReading(sensor: Sensor, now: EpochSeconds): boolean {
  return getReadingTime(sensor) > now + CLOCK_TOLERANCE_SECONDS;
}

/** Replaces the stored reading with liveValue if that is at least as new and was taken at this location. */
export function applyLiveValue(
  sensor: Sensor,
  liveValue: TimedMeasurement | undefined,
  now: EpochSeconds,
): Sensor {
  const isNewest =
    liveValue !== undefined &&
    isInRange(liveValue.recordedAt, sensor.segment.span) &&
    (liveValue.recordedAt >= getReadingTime(sensor) ||
      hasFutureReading(sensor, now));
  return isNewest ? { ...sensor, reading: liveValue } : sensor;
}

export function hasRecentReading(sensor: Sensor, now: EpochSeconds): boolean {
  if (hasFutureReading(sensor, now)) return false;
  return now - getReadingTime(sensor) <= MAX_RECENT_AGE_SECONDS;
}

export function getSensorBreach(
  { segment, reading }: Sensor,
  metric: Metric,
): Bound | null {
  return reading && getBreachedBound(reading[metric], segment.limits[metric]);
}

function hasRecentBreach(sensor: Sensor, now: EpochSeconds): boolean {
  return (
    hasRecentReading(sensor, now) &&
    METRICS.some((metric) => getSensorBreach(sensor, metric))
  );
}

/** "inRange" needs a recent reading from every sensor, and a value for every threshold. */
export function getLocationStatus(
  sensors: Sensor[],
  now: EpochSeconds,
): LocationStatus {
  if (sensors.every(({ reading }) => !reading)) return "noReadings";
  if (sensors.some((sensor) => hasRecentBreach(sensor, now)))
    return "outOfRange";
  const recentSensors = sensors.filter((sensor) =>
    hasRecentReading(sensor, now),
  );
  if (recentSensors.length === 0) return "notRecent";
  if (recentSensors.length < sensors.length) return "incomplete";
  const limitedSensors = sensors.filter(({ segment }) =>
    METRICS.some((metric) => segment.limits[metric]),
  );
  if (limitedSensors.length === 0) return "noThresholds";
  return limitedSensors.every(
    ({ segment, reading }) =>
      reading && isWithinLimits(reading, segment.limits),
  )
    ? "inRange"
    : "incomplete";
}

/** One sensor for each channel: one that is out of range if there is any, else the one read last. */
export function selectCardSensors(
  sensors: Sensor[],
  now: EpochSeconds,
): Sensor[] {
  const newestFirst = [...sensors].sort(
    (first, second) => getReadingTime(second) - getReadingTime(first),
  );
  return CHANNELS.flatMap((channel) => {
    const candidates = newestFirst.filter(
      ({ segment }) => segment.channel === channel,
    );
    return (
      candidates.find((sensor) => hasRecentBreach(sensor, now)) ??
      candidates.slice(0, 1)
    );
  });
}

/** The oldest reading's time if all lie within an hour, so that one age describes them; else null. */
export function getSharedReadingTime(sensors: Sensor[]): EpochSeconds | null {
  const times = sensors.flatMap(({ reading }) => reading?.recordedAt ?? []);
  if (times.length === 0) return null;
  const oldestTime = Math.min(...times);
  return Math.max(...times) - oldestTime <= HOUR_SECONDS ? oldestTime : null;
}

/** The last week, or the entire history when the current loggers have no reading in that week. */
export function getDefaultRange(
  sensors: Sensor[],
  now: EpochSeconds,
): RangePreset {
  const { from } = resolveRange("7d", now);
  return sensors.some((sensor) => getReadingTime(sensor) >= from)
    ? "7d"
    : "all";
}
