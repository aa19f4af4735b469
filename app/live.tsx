import ChartLine from "lucide-react-native/icons/chart-line";
import Download from "lucide-react-native/icons/download";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactNode } from "react";

import { LiveChannelCard } from "@/components/live/LiveChannelCard";
import { LiveConnectionBanner } from "@/components/live/LiveConnectionBanner";
import { MemoryRow } from "@/components/live/MemoryRow";
import { RadioBanner } from "@/components/loggers/RadioBanner";
import { ActionBar } from "@/components/shared/ActionBar";
import { Button } from "@/components/shared/Button";
import { HeaderButton } from "@/components/shared/HeaderButton";
import { QueryContent } from "@/components/shared/QueryContent";
import { Screen, ScrollBody } from "@/components/shared/Screen";
import { useLiveView } from "@/hooks/useLiveView";
import { useLoggerLinks } from "@/hooks/useLoggerLinks";
import type { ReadingScope } from "@/types/reading.types";
import type { ScreenProps } from "@/types/routes.types";
import { getLoggerName } from "@/utils/loggers/loggerName";
import { joinMetadata } from "@/utils/valueFormat";

export function LiveScreen({
  navigation,
  route,
}: ScreenProps<"Live">): ReactNode {
  const { loggerId } = route.params;
  const query = useLiveView(loggerId);
  useLoggerLinks([loggerId]);
  const scope: ReadingScope = { kind: "logger", loggerId };

  function openLoggerDetail(): void {
    navigation.navigate(
      "LoggerDetail",
      { loggerId },
      { pop: true, merge: true },
    );
  }

  return (
    <Screen
      title={query.data ? getLoggerName(query.data.logger) : "Logger"}
      subtitle={joinMetadata("Live", query.data?.location?.name)}
      headerActions={
        <>
          <HeaderButton
            icon={ChartLine}
            label="Graph"
            onPress={() =>
              navigation.navigate("Graph", { scope, range: "24h" })
            }
          />
          <HeaderButton
            icon={SlidersHorizontal}
            label="Logger setup"
            onPress={openLoggerDetail}
          />
        </>
      }
    >
      <QueryContent query={query}>
        {({ logger, location, channels }) => (
          <>
            <ScrollBody>
              <LiveConnectionBanner loggerId={loggerId} />
              <RadioBanner loggers={[logger]} />
              {channels.map((liveChannel) => (
                <LiveChannelCard
                  key={liveChannel.segment.seriesId}
                  liveChannel={liveChannel}
                  subfloorMaterial={location?.subfloorMaterial ?? null}
                />
              ))}
              <MemoryRow logger={logger} onPress={openLoggerDetail} />
            </ScrollBody>
            <ActionBar>
              <Button
                label="Download history"
                icon={Download}
                onPress={() =>
                  navigation.navigate("Download", {
                    loggerIds: [loggerId],
                    scope,
                  })
                }
              />
            </ActionBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
