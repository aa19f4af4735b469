// The wording of alerts, shared by screens and notifications.
import { CHANNEL_LABELS, METRIC_NOUNS } from "@/constants/channels";
import type { AlertEvent, BreachNotice } from "@/types/alert.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Channel, Metric } from "@/types/reading.types";
import { formatLimit, formatValue, joinMetadata } from "@/utils/valueFormat";

/** "Floor RH" */
export function formatChannelMetric(channel: Channel, metric: Metric): string {
  return `${CHANNEL_LABELS[channel]} ${METRIC_NOUNS[metric]}`;
}

/** "Subfloor RH high" */
export function formatAlertTitle({
  channel,
  metric,
  bound,
}: Pick<AlertEvent, "channel" | "metric" | "bound">): string {
  return `${formatChannelMetric(channel, metric)} ${bound === "max" ? "high" : "low"}`;
}

/** "Kitchen · Pantry wall: 62.0 % is above the 60 % limit." */
export function formatNotificationBody(
  { segment, metric, bound, value, limit }: BreachNotice,
  locationName: string | undefined,
  tempUnit: TempUnit,
): string {
  const origin = joinMetadata(locationName, segment.loggerName);
  const direction = bound === "max" ? "above" : "below";
  return `${origin}: ${formatValue(value, metric, tempUnit)} is ${direction} the ${formatLimit(limit, metric, tempUnit)} limit.`;
}
