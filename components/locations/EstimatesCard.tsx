import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { ColorDot } from "@/components/shared/ColorDot";
import { CHANNEL_LABELS } from "@/constants/channels";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useLiveSensors } from "@/hooks/useLiveSensors";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import type { Sensor, SubfloorMaterial } from "@/types/location.types";
import type { Quantity } from "@/types/reading.types";
import { hasRecentReading } from "@/utils/locations/locationStatus";
import { hasWoodMoisture } from "@/utils/locations/subfloor";
import { formatValue, joinMetadata } from "@/utils/valueFormat";
import { getQuantityValue } from "@/utils/woodMoisture";

const ROW_CLASS = "flex-row flex-wrap items-center gap-x-1";
const VALUE_COLUMN_CLASS = "flex-1 text-right";

/** The first column of a row; at large text sizes, a line above the values. */
function RowHeader({ children }: { children: ReactNode }): ReactNode {
  const widthClass = useIsLargeText() ? "w-full" : "flex-1";
  return (
    <View className={`flex-row items-center gap-1.5 ${widthClass}`}>
      {children}
    </View>
  );
}

interface EstimateRowProps {
  storedSensor: Sensor;
  subfloorMaterial: SubfloorMaterial | null;
  showsName: boolean;
}

function EstimateRow({
  storedSensor,
  subfloorMaterial,
  showsName,
}: EstimateRowProps): ReactNode {
  const tempUnit = usePreference("tempUnit");
  const [sensor] = useLiveSensors([storedSensor]);
  const color = hasRecentReading(sensor, useNow()) ? "ink" : "muted";
  const { channel, loggerName } = sensor.segment;

  function formatEstimate(quantity: Quantity): string {
    const value = sensor.reading && getQuantityValue(sensor.reading, quantity);
    return formatValue(value, quantity, tempUnit);
  }

  return (
    <View accessible testID={`estimates-${channel}`} className={ROW_CLASS}>
      <RowHeader>
        <ColorDot color={channel} />
        <AppText variant="caption" numberOfLines={2} className="flex-1">
          {joinMetadata(CHANNEL_LABELS[channel], showsName && loggerName)}
        </AppText>
      </RowHeader>
      <AppText
        weight="semibold"
        color={color}
        isNumeric
        className={VALUE_COLUMN_CLASS}
      >
        {hasWoodMoisture(channel, subfloorMaterial)
          ? formatEstimate("woodMoisture")
          : "Concrete"}
      </AppText>
      <AppText
        weight="semibold"
        color={color}
        isNumeric
        className={VALUE_COLUMN_CLASS}
      >
        {formatEstimate("dewPointC")}
      </AppText>
    </View>
  );
}

interface EstimatesCardProps {
  sensors: Sensor[];
  subfloorMaterial: SubfloorMaterial | null;
}

/** Wood moisture and dew point for the readings in the combined view, aligned for comparison. */
export function EstimatesCard({
  sensors,
  subfloorMaterial,
}: EstimatesCardProps): ReactNode {
  const channels = sensors.map(({ segment }) => segment.channel);
  const hasRepeatedChannel = new Set(channels).size < channels.length;
  return (
    <Card className="gap-1.5 p-3">
      <View className={ROW_CLASS}>
        <RowHeader>
          <AppText role="heading" variant="label" color="muted">
            Estimates
          </AppText>
        </RowHeader>
        <AppText variant="caption" color="muted" className={VALUE_COLUMN_CLASS}>
          Wood MC
        </AppText>
        <AppText variant="caption" color="muted" className={VALUE_COLUMN_CLASS}>
          Dew point
        </AppText>
      </View>
      {sensors.map((sensor) => (
        <EstimateRow
          key={sensor.segment.seriesId}
          storedSensor={sensor}
          subfloorMaterial={subfloorMaterial}
          showsName={hasRepeatedChannel}
        />
      ))}
    </Card>
  );
}
