import { useNavigation } from "@react-navigation/native";
import Activity from "lucide-react-native/icons/activity";
import ChartLine from "lucide-react-native/icons/chart-line";
import Download from "lucide-react-native/icons/download";
import List from "lucide-react-native/icons/list";
import type { ReactNode } from "react";

import { ActionTiles } from "@/components/shared/ActionTiles";
import { RowCard } from "@/components/shared/RowCard";
import { useNow } from "@/hooks/useNow";
import type { Logger } from "@/types/logger.types";
import type { ReadingScope } from "@/types/reading.types";
import { estimatePendingCount } from "@/utils/loggers/loggerMemory";
import { formatDateTime } from "@/utils/timeFormat";
import { formatCount, joinMetadata } from "@/utils/valueFormat";

/** Opens Live, Graph, List and Download for one logger. */
export function LoggerActions({ logger }: { logger: Logger }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { id: loggerId, lastDownloadAt } = logger;
  const scope: ReadingScope = { kind: "logger", loggerId };
  const pendingCount = estimatePendingCount(logger, now) ?? 0;
  return (
    <>
      <ActionTiles
        tiles={[
          {
            icon: Activity,
            label: "Live",
            onPress: () => navigation.navigate("Live", { loggerId }),
          },
          {
            icon: ChartLine,
            label: "Graph",
            onPress: () =>
              navigation.navigate("Graph", { scope, range: "all" }),
          },
          {
            icon: List,
            label: "List",
            onPress: () => navigation.navigate("List", { scope, range: "all" }),
          },
        ]}
      />
      <RowCard
        icon={Download}
        title="Download history"
        metadata={joinMetadata(
          lastDownloadAt === null
            ? "Never downloaded"
            : `Last download ${formatDateTime(lastDownloadAt, now)}`,
          pendingCount > 0 &&
            `about ${formatCount(pendingCount, "record")} waiting`,
        )}
        onPress={() =>
          navigation.navigate("Download", { loggerIds: [loggerId], scope })
        }
      />
    </>
  );
}
