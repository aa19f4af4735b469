import type { ReactNode } from "react";
import { View } from "react-native";

import { WARNING_APPEARANCES } from "@/components/loggers/loggerWarnings";
import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { useNow } from "@/hooks/useNow";
import type { Logger } from "@/types/logger.types";
import { listLoggerWarnings } from "@/utils/loggers/loggerMemory";
import { getLoggerName } from "@/utils/loggers/loggerName";
import { joinMetadata } from "@/utils/valueFormat";

/** One line for each warning, which names its logger when there are several. */
export function LoggerWarningLines({
  loggers,
}: {
  loggers: Logger[];
}): ReactNode {
  const now = useNow();
  const lines = loggers.flatMap((logger) =>
    listLoggerWarnings(logger, now).map((warning) => ({
      logger,
      ...WARNING_APPEARANCES[warning],
    })),
  );
  if (lines.length === 0) return null;
  return (
    <View className="gap-1.5">
      {lines.map(({ logger, icon, tone, label }) => (
        <View key={logger.id + label} className="flex-row items-center gap-2">
          <Icon icon={icon} color={tone} size={16} />
          <AppText
            variant="caption"
            weight="semibold"
            color={tone}
            className="flex-1"
          >
            {joinMetadata(label, loggers.length > 1 && getLoggerName(logger))}
          </AppText>
        </View>
      ))}
    </View>
  );
}
