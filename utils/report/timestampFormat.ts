import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import { memoizeFormatter } from "@/utils/report/memoizeFormatter";
import { formatTime } from "@/utils/timeFormat";
import { isInRange } from "@/utils/timeRange";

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

function createDateSpan(from: EpochSeconds): DateSpan {
  const offsetSeconds = getOffsetSeconds(from);
  const dayIndex = Math.floor((from + offsetSeconds) / DAY_SECONDS);
  const midnight = dayIndex * DAY_SECONDS - offsetSeconds;
  const nextMidnight = midnight + DAY_SECONDS;
  // Before a change of offset later that day, the span is valid for one second only.
  const isOffsetConstant = getOffsetSeconds(nextMidnight - 1) === offsetSeconds;
  const [dateText, offsetText] = formatTime(from, "yyyy-MM-dd'T' xxx").split(
    " ",
  );
  return {
    from,
    to: isOffsetConstant ? nextMidnight : from + 1,
    midnight,
    dateText,
    offsetText,
  };
}

/** "HH:mm:ss" */
function formatSecondOfDay(secondOfDay: number): string {
  return new Date(secondOfDay * 1000).toISOString().slice(11, 19);
}

/**
 * Returns a formatter of local ISO 8601 times, as in "2026-11-01T01:30:00-04:00".
 * For ascending times it computes the date and offset once a day, not once a call.
 */
export function createTimestampFormatter(): (time: EpochSeconds) => string {
  const formatClockTime = memoizeFormatter(formatSecondOfDay);
  let span = createDateSpan(0);
  return (time) => {
    if (!isInRange(time, span)) span = createDateSpan(time);
    return (
      span.dateText + formatClockTime(time - span.midnight) + span.offsetText
    );
  };
}
