import type { ReactNode } from "react";
import { View } from "react-native";

import {
  formatSensorValue,
  getSensorColor,
} from "@/components/locations/sensorAppearance";
import { AppText } from "@/components/shared/AppText";
import { ColorDot } from "@/components/shared/ColorDot";
import { CHANNEL_LABELS } from "@/constants/channels";
import { usePreference } from "@/hooks/usePreference";
import type { EpochSeconds } from "@/types/common.types";
import type { Sensor } from "@/types/location.types";
import { appendBreachMark } from "@/utils/breachMark";
import { getSensorBreach } from "@/utils/locations/locationStatus";
import { formatNumber } from "@/utils/valueFormat";

const QUALITY_LABELS = { suspect: "Suspect RH", errorCode: "Sensor error" };

interface SensorValuesProps {
  sensor: Sensor;
  now: EpochSeconds;
}

export function SensorValues({ sensor, now }: SensorValuesProps): ReactNode {
  const tempUnit = usePreference("tempUnit");
  const {
    reading,
    segment: { channel },
  } = sensor;
  const rhBreach = getSensorBreach(sensor, "rh");
  return (
    <View testID={`sensor-${channel}`}>
      <View className="flex-row flex-wrap items-center gap-x-1">
        <ColorDot color={channel} />
        <AppText variant="caption" color="muted">
          {channel === "ambient" ? "Room" : CHANNEL_LABELS[channel]}
        </AppText>
        <AppText
          testID="sensor-tempC"
          variant="caption"
          weight="semibold"
          color={getSensorColor(sensor, "tempC", now)}
          isNumeric
        >
          {formatSensorValue(sensor, "tempC", tempUnit)}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <AppText
          testID="sensor-rh"
          variant="value"
          color={getSensorColor(sensor, "rh", now)}
          isNumeric
        >
          {formatNumber(reading?.rh ?? null, "rh", tempUnit)}
        </AppText>
        <AppText
          variant="caption"
          weight="semibold"
          color={rhBreach ? "danger" : "muted"}
        >
          {appendBreachMark("% RH", rhBreach)}
        </AppText>
      </View>
      {reading && reading.quality !== "ok" && (
        <AppText variant="caption" weight="semibold" color="caution">
          {QUALITY_LABELS[reading.quality]}
        </AppText>
      )}
    </View>
  );
}
