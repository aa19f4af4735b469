import { MINUTE_SECONDS } from "@/constants/time";
import type { AlertEvent } from "@/types/alert.types";
import type { EpochSeconds } from "@/types/common.types";
import type { TempUnit } from "@/types/preferences.types";
import { getAlertStatus } from "@/utils/alerts/alertStatus";
import { formatChannelMetric } from "@/utils/alerts/alertText";
import { formatAge, formatDuration } from "@/utils/timeFormat";
import { formatLimit } from "@/utils/valueFormat";

/** "Subfloor RH has been above 60 % for 17 h". An unconfirmed breach is described in the past tense. */
export function describeOpenAlert(
  alert: AlertEvent,
  now: EpochSeconds,
  tempUnit: TempUnit,
): string {
  const { channel, metric, bound, limit, occurredAt, lastSeenAt } = alert;
  const subject = formatChannelMetric(channel, metric);
  const condition = `${bound === "max" ? "above" : "below"} ${formatLimit(limit, metric, tempUnit)}`;
  if (getAlertStatus(alert, now).state === "unconfirmed")
    return `${subject} was ${condition} when last read, ${formatAge(lastSeenAt, now)}`;
  const durationSeconds = lastSeenAt - occurredAt;
  return durationSeconds < MINUTE_SECONDS
    ? `${subject} is ${condition}`
    : `${subject} has been ${condition} for ${formatDuration(durationSeconds)}`;
}
