import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import { memoizeFormatter } from "@/utils/report/memoizeFormatter";

/** A range with one local date and one UTC offset. */
interface DateSpan extends TimeRange {
  /** The time at which the local clock reads 00:00:00 under this offset. */
  midnight: EpochSeconds;
  dateText: string;
  offsetText: string;
}

function getOffsetSeconds(time: EpochSeconds): number {
  return -new Date(time * 1000).getTimezoneOffset() * MINUTE_SECONDS;
}

/** "1970-01-01T00:00:00.000Z". Several times faster than date-fns. */
function formatUtcTime(time: EpochSeconds): string {
  return new Date(time * 1000).toISOString();
}

/** "01:30:00" */
function formatSecondOfDay(secondOfDay: number): string {
  return formatUtcTime(secondOfDay).slice(11, 19);
}

/** "-04:00" */
function formatOffset(offsetSeconds: number): string {
  const sign = offsetSeconds < 0 ? "-" : "+";
  return sign + formatSecondOfDay(Math.abs(offsetSeconds)).slice(0, 5);
}

function createDateSpan(from: EpochSeconds): DateSpan {
  const offsetSeconds = getOffsetSeconds(from);
  const dayIndex = Math.floor((from + offsetSeconds) / DAY_SECONDS);
  const midnight = dayIndex * DAY_SECONDS - offsetSeconds;
  const nextMidnight = midnight + DAY_SECONDS;
  // Before a change of offset later that day, the span is valid for one second only.
  const isOffsetConstant = getOffsetSeconds(nextMidnight - 1) === offsetSeconds;
  return {
    from,
    to: isOffsetConstant ? nextMidnight : from + 1,
    midnight,
    dateText: formatUtcTime(dayIndex * DAY_SECONDS).slice(0, 11),
    offsetText: formatOffset(offsetSeconds),
  };
}

/**
 * Returns a formatter of local ISO 8601 times, as in "2026-11-01T01:30:00-04:00".
 * For ascending times it computes the date and offset once a day, not once a call.
 */
export function createTimestampFormatter(): (time: EpochSeconds) => string {
  const formatClockTime = memoizeFormatter(formatSecondOfDay);
  let span = createDateSpan(0);
  return (time) => {
    if (time < span.from || time >= span.to) span = createDateSpan(time);
    return (
      span.dateText + formatClockTime(time - span.midnight) + span.offsetText
    );
  };
}
