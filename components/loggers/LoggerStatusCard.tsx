import type { ReactNode } from "react";
import { View } from "react-native";

import { ConnectionPill } from "@/components/loggers/ConnectionPill";
import { WARNING_APPEARANCES } from "@/components/loggers/loggerWarnings";
import { AppText } from "@/components/shared/AppText";
import { Banner } from "@/components/shared/Banner";
import { Card } from "@/components/shared/Card";
import { ReadingsStrip } from "@/components/shared/ReadingsStrip";
import { useNow } from "@/hooks/useNow";
import type { Logger } from "@/types/logger.types";
import {
  estimateMemoryUsedPct,
  formatMemoryDuration,
  listLoggerWarnings,
} from "@/utils/loggerMemory";
import { formatAge } from "@/utils/timeFormat";
import { MISSING_VALUE_TEXT } from "@/utils/valueFormat";

function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE_TEXT : `${percent} %`;
}

/** The logger's warnings, above its battery, memory and last download. */
export function LoggerStatusCard({ logger }: { logger: Logger }): ReactNode {
  const now = useNow();
  const { batteryPct, lastDownloadAt, capabilitiesReadAt } = logger;
  const memoryDuration = formatMemoryDuration(logger, now);
  return (
    <>
      {listLoggerWarnings(logger, now).map((warning) => {
        const { icon, tone, label, advice } = WARNING_APPEARANCES[warning];
        return (
          <Banner
            key={warning}
            icon={icon}
            tone={tone}
            message={`${label}. ${advice}`}
          />
        );
      })}
      <Card testID="logger-status">
        <ReadingsStrip
          cells={[
            { label: "Battery", value: formatPercent(batteryPct) },
            {
              label: "Memory",
              value: formatPercent(estimateMemoryUsedPct(logger, now)),
            },
            {
              label: "Download",
              value:
                lastDownloadAt === null
                  ? "Never"
                  : formatAge(lastDownloadAt, now),
            },
          ]}
        />
        <View className="flex-row items-center gap-2">
          <AppText variant="caption" color="muted" className="flex-1">
            Checked {formatAge(capabilitiesReadAt, now)}
          </AppText>
          <ConnectionPill loggerId={logger.id} />
        </View>
        {memoryDuration !== null && (
          <AppText variant="caption" className="-mt-2.5">
            Memory lasts {memoryDuration}
          </AppText>
        )}
      </Card>
    </>
  );
}
