import type { ReactNode } from "react";
import { View } from "react-native";

import { LiveMetric } from "@/components/live/LiveMetric";
import { LivePills } from "@/components/live/LivePills";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { ColorDot } from "@/components/shared/ColorDot";
import { ReadingsStrip } from "@/components/shared/ReadingsStrip";
import { CHANNEL_LABELS, METRICS, QUANTITY_LABELS } from "@/constants/channels";
import type { LiveChannel } from "@/database/loggers/liveView";
import { useChannelValue } from "@/hooks/useLiveView";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import type { EpochSeconds } from "@/types/common.types";
import type { SubfloorMaterial } from "@/types/location.types";
import type { Quantity } from "@/types/reading.types";
import { getBreachedBound } from "@/utils/limits";
import { hasWoodMoisture } from "@/utils/locations/subfloor";
import { formatAge, formatTime } from "@/utils/timeFormat";
import { formatValue } from "@/utils/valueFormat";
import { getQuantityValue } from "@/utils/woodMoisture";

interface LiveChannelCardProps {
  liveChannel: LiveChannel;
  subfloorMaterial: SubfloorMaterial | null;
}

function formatReadingTime(
  time: EpochSeconds,
  isCurrent: boolean,
  now: EpochSeconds,
): string {
  return isCurrent
    ? `Updated ${formatTime(time, "HH:mm:ss")}`
    : `Last read ${formatAge(time, now)}`;
}

export function LiveChannelCard({
  liveChannel,
  subfloorMaterial,
}: LiveChannelCardProps): ReactNode {
  const { channel, limits } = liveChannel.segment;
  const { value, isCurrent } = useChannelValue(liveChannel);
  const tempUnit = usePreference("tempUnit");
  const now = useNow();
  const measurement = value ?? { tempC: null, rh: null };
  const color = isCurrent ? "ink" : "outline";
  const estimates: Quantity[] = hasWoodMoisture(channel, subfloorMaterial)
    ? ["woodMoisture", "dewPointC"]
    : ["dewPointC"];

  return (
    <Card testID={`live-${channel}`} className="gap-2.5 p-3.5">
      <View className="min-h-7 flex-row flex-wrap items-center justify-end gap-1.5">
        <ColorDot color={channel} />
        <AppText role="heading" variant="label" color="muted" className="grow">
          {CHANNEL_LABELS[channel]}
        </AppText>
        {value && (
          <LivePills
            measurement={value}
            limits={limits}
            isCurrent={isCurrent}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {METRICS.map((metric) => (
          <LiveMetric
            key={metric}
            metric={metric}
            value={measurement[metric]}
            trend={value?.trends[metric] ?? null}
            color={
              isCurrent && getBreachedBound(measurement[metric], limits[metric])
                ? "danger"
                : color
            }
          />
        ))}
      </View>
      <ReadingsStrip
        cells={estimates.map((quantity) => ({
          label: QUANTITY_LABELS[quantity],
          value: formatValue(
            getQuantityValue(measurement, quantity),
            quantity,
            tempUnit,
          ),
          valueColor: isCurrent ? "ink" : "muted",
        }))}
      />
      <AppText variant="caption" color="muted" isNumeric>
        {value
          ? formatReadingTime(value.recordedAt, isCurrent, now)
          : "No reading yet"}
      </AppText>
    </Card>
  );
}
