// Times are written in the phone's time zone.
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { EpochSeconds, TimeRange } from "@/types/common.types";

/** Formats with a date-fns pattern. */
export function formatTime(time: EpochSeconds, pattern: string): string {
  return format(time * 1000, pattern);
}

/** "3 Feb 2026", or "3 Feb" when `now` is given and lies in the same year. */
export function formatDate(time: EpochSeconds, now?: EpochSeconds): string {
  const isCurrentYear =
    now !== undefined && isSameYear(time * 1000, now * 1000);
  return formatTime(time, isCurrentYear ? "d MMM" : "d MMM yyyy");
}

/** "3 Feb 2026, 16:45"; the year is omitted as in formatDate. */
export function formatDateTime(time: EpochSeconds, now?: EpochSeconds): string {
  return `${formatDate(time, now)}, ${formatTime(time, "HH:mm")}`;
}

/** "1 Mar – 7 Mar": the first and last day that the range includes. A range across years names both. */
export function formatDateRange(range: TimeRange, now?: EpochSeconds): string {
  const lastTime = range.to - 1;
  const yearReference = isSameYear(range.from * 1000, lastTime * 1000)
    ? now
    : undefined;
  const firstDay = formatDate(range.from, yearReference);
  const lastDay = formatDate(lastTime, yearReference);
  return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
}

/** "12 d 4 h", "3 h 20 min", "45 min" or "30 s", rounded down. */
export function formatDuration(seconds: number): string {
  const days = Math.floor(seconds / DAY_SECONDS);
  const hours = Math.floor((seconds % DAY_SECONDS) / HOUR_SECONDS);
  const minutes = Math.floor((seconds % HOUR_SECONDS) / MINUTE_SECONDS);
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0)
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return minutes > 0 ? `${minutes} min` : `${Math.floor(seconds)} s`;
}

/** A recording interval: "15 min", "60 min", "24 h". */
export function formatInterval(minutes: number): string {
  if (minutes > 60 && minutes % 60 === 0) return `${minutes / 60} h`;
  if (Number.isInteger(minutes)) return `${minutes} min`;
  return `${Math.round(minutes * MINUTE_SECONDS)} s`;
}

/** "just now", "5 min ago", "2 h ago" or "9 days ago". */
export function formatAge(time: EpochSeconds, now: EpochSeconds): string {
  const ageSeconds = now - time;
  if (ageSeconds < MINUTE_SECONDS) return "just now";
  if (ageSeconds < HOUR_SECONDS)
    return `${Math.floor(ageSeconds / MINUTE_SECONDS)} min ago`;
  if (ageSeconds < 2 * DAY_SECONDS)
    return `${Math.floor(ageSeconds / HOUR_SECONDS)} h ago`;
  return `${Math.floor(ageSeconds / DAY_SECONDS)} days ago`;
}
