import { HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { AlertEvent } from "@/types/alert.types";
import type { EpochSeconds } from "@/types/common.types";
import { formatAge, formatDateTime, formatDuration } from "@/utils/timeFormat";

export interface AlertStatus {
  /** `unconfirmed`: the breach has not ended, but its last reading is too old to describe the present. */
  state: "ongoing" | "unconfirmed" | "ended";
  /** For a pill. */
  label: string;
  detail: string;
}

/** Whether readings are missing between the alert's last reading and `time`. One is stored per interval. */
function isUnconfirmedAt(
  { lastSeenAt, intervalSeconds }: AlertEvent,
  time: EpochSeconds,
): boolean {
  return time - lastSeenAt > intervalSeconds + HOUR_SECONDS;
}

function getOpenStatus(alert: AlertEvent, now: EpochSeconds): AlertStatus {
  const durationSeconds = alert.lastSeenAt - alert.occurredAt;
  const age = formatAge(alert.lastSeenAt, now);
  const detail =
    durationSeconds < MINUTE_SECONDS
      ? `Last reading ${age}`
      : `At least ${formatDuration(durationSeconds)}\nLast reading ${age}`;
  return isUnconfirmedAt(alert, now)
    ? { state: "unconfirmed", label: "No update", detail }
    : { state: "ongoing", label: "Ongoing", detail };
}

function formatEndDetail(
  alert: AlertEvent,
  endedAt: EpochSeconds,
  now: EpochSeconds,
): string {
  const endTime = formatDateTime(endedAt, now);
  if (alert.endReason === "move") return `Logger moved ${endTime}`;
  if (alert.endReason === "limitChange") return `Limit changed ${endTime}`;
  return isUnconfirmedAt(alert, endedAt)
    ? `No readings until ${endTime}`
    : `Ended ${endTime}`;
}

/** Describes how long an alert lasted, claiming no more than its readings show. */
export function getAlertStatus(
  alert: AlertEvent,
  now: EpochSeconds,
): AlertStatus {
  const { occurredAt, endedAt } = alert;
  if (endedAt === null) return getOpenStatus(alert, now);
  const duration = formatDuration(endedAt - occurredAt);
  return {
    state: "ended",
    label: isUnconfirmedAt(alert, endedAt) ? `Up to ${duration}` : duration,
    detail: formatEndDetail(alert, endedAt, now),
  };
}
