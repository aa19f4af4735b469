import type { LucideIcon } from "lucide-react-native";
import Droplets from "lucide-react-native/icons/droplets";
import Thermometer from "lucide-react-native/icons/thermometer";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { ReadingsStrip } from "@/components/shared/ReadingsStrip";
import { RowCard } from "@/components/shared/RowCard";
import { StatusPill } from "@/components/shared/StatusPill";
import type { Tone } from "@/components/shared/tones";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import type { AlertEvent } from "@/types/alert.types";
import type { Metric } from "@/types/reading.types";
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
  const { metric } = alert;
  const { state, label, detail } = getAlertStatus(alert, now);
  return (
    <RowCard
      testID="alert-card"
      icon={METRIC_ICONS[metric]}
      tone={STATE_TONES[state]}
      title={formatAlertTitle(alert)}
      metadata={`${joinMetadata(alert.loggerName, alert.locationName)}\n${formatDateTime(alert.occurredAt, now)}`}
      trailing={<StatusPill label={label} tone={STATE_TONES[state]} />}
    >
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
          className="shrink grow basis-36 py-1"
        >
          {detail}
        </AppText>
        {action}
      </View>
    </RowCard>
  );
}
