import { fromUnixTime } from "date-fns/fromUnixTime";

import { HOUR_SECONDS } from "@/constants/time";
import type { AlertEvent } from "@/types/alert.types";
import type { EpochSeconds } from "@/types/common.types";
import type { HistoryFilter } from "@/types/routes.types";
import { createDayRange } from "@/utils/timeRange";

const MIN_MARGIN_SECONDS = 12 * HOUR_SECONDS;

/** Selects the alert's location, else its logger, over whole days that add the breach's duration on each side. */
export function createAlertHistoryFilter(
  alert: Pick<
    AlertEvent,
    "loggerId" | "locationId" | "occurredAt" | "lastSeenAt"
  >,
  now: EpochSeconds,
): HistoryFilter {
  const { loggerId, locationId, occurredAt, lastSeenAt } = alert;
  const marginSeconds = Math.max(MIN_MARGIN_SECONDS, lastSeenAt - occurredAt);
  const lastTime = Math.min(
    lastSeenAt + marginSeconds,
    Math.max(now, lastSeenAt),
  );
  return {
    scope: locationId
      ? { kind: "location", locationId }
      : { kind: "logger", loggerId },
    range: createDayRange(
      fromUnixTime(occurredAt - marginSeconds),
      fromUnixTime(lastTime),
    ),
  };
}
