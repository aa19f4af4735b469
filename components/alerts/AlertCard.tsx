import type { LucideIcon } from "lucide-react-native";
import Droplets from "lucide-react-native/icons/droplets";
import Thermometer from "lucide-react-native/icons/thermometer";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { IconCircle } from "@/components/shared/Icon";
import { ReadingsStrip } from "@/components/shared/ReadingsStrip";
import { StatusPill } from "@/components/shared/StatusPill";
import { TextButton } from "@/components/shared/TextButton";
import type { Tone } from "@/components/shared/tones";
import { useHistoryNavigation } from "@/hooks/useHistoryNavigation";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import type { AlertEvent } from "@/types/alert.types";
import type { Metric } from "@/types/reading.types";
import { createAlertHistoryFilter } from "@/utils/alerts/alertHistoryFilter";
import { type AlertStatus, getAlertStatus } from "@/utils/alerts/alertStatus";
import { formatAlertTitle } from "@/utils/alerts/alertText";
import { formatDateTime } from "@/utils/timeFormat";
import { formatValue, joinMetadata } from "@/utils/valueFormat";

const METRIC_ICONS: Record<Metric, LucideIcon> = {
  rh: Droplets,
  tempC: Thermometer,
};

const STATE_TONES: Record<AlertStatus["state"], Tone> = {
  ongoing: "danger",
  unconfirmed: "neutral",
  ended: "caution",
};

interface AlertCardProps {
  alert: AlertEvent;
  /** Shown beside the last line, usually a TextButton. */
  action?: ReactNode;
}

export function AlertCard({ alert, action }: AlertCardProps): ReactNode {
  const tempUnit = usePreference("tempUnit");
  const now = useNow();
  const isLargeText = useIsLargeText();
  const openHistoryScreen = useHistoryNavigation();
  const { metric } = alert;
  const { state, label, detail } = getAlertStatus(alert, now);
  return (
    <Card testID="alert-card">
      <View className="flex-row gap-2.5">
        <IconCircle icon={METRIC_ICONS[metric]} tone={STATE_TONES[state]} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
            <AppText weight="semibold" className="shrink">
              {formatAlertTitle(alert)}
            </AppText>
            <StatusPill label={label} tone={STATE_TONES[state]} />
          </View>
          <AppText variant="caption" color="muted">
            {joinMetadata(
              formatDateTime(alert.occurredAt, now),
              alert.loggerName,
              alert.locationName,
            )}
          </AppText>
        </View>
      </View>
      <ReadingsStrip
        cells={[
          { label: "Value", value: formatValue(alert.value, metric, tempUnit) },
          { label: "Limit", value: formatValue(alert.limit, metric, tempUnit) },
          { label: "Peak", value: formatValue(alert.peak, metric, tempUnit) },
        ]}
      />
      <View className="-my-1.5 flex-row flex-wrap items-center justify-end gap-x-3">
        <AppText
          variant="caption"
          color="muted"
          className={`shrink grow py-1 ${isLargeText ? "w-full" : "basis-36"}`}
        >
          {detail}
        </AppText>
        <View className="max-w-full flex-row flex-wrap justify-end gap-x-5">
          <TextButton
            label="Graph"
            accessibleName={`Graph of ${formatAlertTitle(alert)}, ${alert.loggerName}`}
            onPress={() =>
              openHistoryScreen("Graph", createAlertHistoryFilter(alert, now))
            }
          />
          {action}
        </View>
      </View>
    </Card>
  );
}
