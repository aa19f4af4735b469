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
  describeMemory,
  estimateMemoryUsedPct,
  listLoggerWarnings,
} from "@/utils/loggers/loggerMemory";
import { formatAge } from "@/utils/timeFormat";
import { MISSING_VALUE_TEXT } from "@/utils/valueFormat";

function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE_TEXT : `${percent} %`;
}

/** The logger's warnings, above its battery, memory and connection state. */
export function LoggerStatusCard({ logger }: { logger: Logger }): ReactNode {
  const now = useNow();
  const { batteryPct, firmware, intervalMinutes, capabilitiesReadAt } = logger;
  const memoryText = describeMemory(logger, now, intervalMinutes);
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
              label: "Memory used",
              value: formatPercent(estimateMemoryUsedPct(logger, now)),
            },
          ]}
        />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            {!!memoryText && <AppText variant="caption">{memoryText}</AppText>}
            <AppText variant="caption" color="muted">
              Checked {formatAge(capabilitiesReadAt, now)}
            </AppText>
            {!!firmware && (
              <AppText variant="caption" color="muted">
                Firmware {firmware}
              </AppText>
            )}
          </View>
          <ConnectionPill loggerId={logger.id} />
        </View>
      </Card>
    </>
  );
}
