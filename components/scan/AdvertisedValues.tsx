import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { ColorDot } from "@/components/shared/ColorDot";
import { CHANNEL_LABELS } from "@/constants/channels";
import { usePreference } from "@/hooks/usePreference";
import type { TempUnit } from "@/types/preferences.types";
import type { Measurement } from "@/types/reading.types";
import type { ChannelMeasurement } from "@/types/transport.types";
import { normalizeMeasurement } from "@/utils/readingIntake";
import { formatValue, joinMetadata } from "@/utils/valueFormat";

function formatMeasurement(
  measurement: Measurement,
  tempUnit: TempUnit,
): string {
  const { rh, tempC, quality } = normalizeMeasurement(measurement);
  if (quality === "errorCode") return "Sensor error";
  return joinMetadata(
    quality === "suspect" && "Suspect",
    formatValue(rh, "rh", tempUnit),
    formatValue(tempC, "tempC", tempUnit),
  );
}

export function AdvertisedValues({
  measurements,
}: {
  measurements: ChannelMeasurement[];
}): ReactNode {
  const tempUnit = usePreference("tempUnit");
  return (
    <View className="gap-1 rounded-control bg-inset px-2.5 py-2">
      {measurements.map((measurement) => (
        <View
          key={measurement.channel}
          className="flex-row flex-wrap items-center gap-x-1.5"
        >
          <ColorDot color={measurement.channel} />
          <AppText variant="label" color="muted" className="grow">
            {CHANNEL_LABELS[measurement.channel]}
          </AppText>
          <AppText weight="semibold" isNumeric>
            {formatMeasurement(measurement, tempUnit)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
