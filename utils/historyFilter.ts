import { fromUnixTime } from "date-fns/fromUnixTime";

import type {
  EpochSeconds,
  RangeSelection,
  TimeRange,
} from "@/types/common.types";
import type { Channel } from "@/types/reading.types";
import type { HistoryFilter } from "@/types/routes.types";
import { formatDateRange, formatDateTime } from "@/utils/timeFormat";
import { createDayRange } from "@/utils/timeRange";

/** Whether a segment or a chart line passes the logger and channel filter. */
export function matchesFilter(
  { loggerId, channel }: { loggerId: string; channel: Channel },
  filter: HistoryFilter,
): boolean {
  if (filter.hiddenChannels?.includes(channel)) return false;
  return filter.loggerId === undefined || filter.loggerId === loggerId;
}

function isWholeDayRange({ from, to }: TimeRange): boolean {
  const dayRange = createDayRange(fromUnixTime(from), fromUnixTime(to - 1));
  return dayRange.from === from && dayRange.to === to;
}

/** The dates of `range`, which `selection` resolved to. A zoomed span also gets its times. */
export function formatSelectedRange(
  selection: RangeSelection,
  range: TimeRange,
  now: EpochSeconds,
): string {
  if (typeof selection === "string" || isWholeDayRange(range))
    return formatDateRange(range, now);
  return `${formatDateTime(range.from, now)} – ${formatDateTime(range.to, now)}`;
}
