import type { ReactNode } from "react";
import { View } from "react-native";

import { ToggleChip } from "@/components/shared/ToggleChip";
import { CHANNEL_LABELS, CHANNELS } from "@/constants/channels";
import type { Channel, SeriesSegment } from "@/types/reading.types";
import type { HistoryFilter } from "@/types/routes.types";

interface ChannelTogglesProps {
  segments: SeriesSegment[];
  filter: Pick<HistoryFilter, "loggerId" | "hiddenChannels">;
  onChange(hiddenChannels: Channel[]): void;
}

/** One chip for each channel that the selected loggers have. */
export function ChannelToggles({
  segments,
  filter: { loggerId, hiddenChannels = [] },
  onChange,
}: ChannelTogglesProps): ReactNode {
  const loggerSegments = segments.filter(
    (segment) => loggerId === undefined || segment.loggerId === loggerId,
  );
  const channels = CHANNELS.filter((channel) =>
    loggerSegments.some((segment) => segment.channel === channel),
  );

  function toggleChannel(channel: Channel): void {
    onChange(
      hiddenChannels.includes(channel)
        ? hiddenChannels.filter((hiddenChannel) => hiddenChannel !== channel)
        : [...hiddenChannels, channel],
    );
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {channels.map((channel) => (
        <ToggleChip
          key={channel}
          label={CHANNEL_LABELS[channel]}
          color={channel}
          isSelected={!hiddenChannels.includes(channel)}
          onPress={() => toggleChannel(channel)}
        />
      ))}
    </View>
  );
}
