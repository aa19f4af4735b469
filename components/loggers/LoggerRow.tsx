import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { LOGGER_ICONS } from "@/components/loggers/loggerIcons";
import { LoggerWarningLines } from "@/components/loggers/LoggerWarningLines";
import { RowCard } from "@/components/shared/RowCard";
import { LOGGER_MODELS } from "@/constants/loggerModels";
import type { Logger } from "@/types/logger.types";
import { getLoggerName } from "@/utils/loggers/loggerName";
import { joinMetadata } from "@/utils/valueFormat";

export function LoggerRow({ logger }: { logger: Logger }): ReactNode {
  const navigation = useNavigation();
  return (
    <RowCard
      icon={LOGGER_ICONS[logger.model]}
      title={getLoggerName(logger)}
      metadata={joinMetadata(
        LOGGER_MODELS[logger.model].label,
        logger.batteryPct !== null && `battery ${logger.batteryPct} %`,
      )}
      testID="logger-row"
      onPress={() =>
        navigation.navigate("LoggerDetail", { loggerId: logger.id })
      }
    >
      <LoggerWarningLines loggers={[logger]} />
    </RowCard>
  );
}
