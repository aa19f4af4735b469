import type { ReactNode } from "react";
import { View } from "react-native";

import { LoggerRow } from "@/components/loggers/LoggerRow";
import { SectionTitle } from "@/components/shared/SectionTitle";
import type { Logger } from "@/types/logger.types";

export function UnassignedLoggers({
  loggers,
}: {
  loggers: Logger[];
}): ReactNode {
  if (loggers.length === 0) return null;
  return (
    <View className="gap-3">
      <SectionTitle title="Unassigned loggers" count={loggers.length} />
      {loggers.map((logger) => (
        <LoggerRow key={logger.id} logger={logger} />
      ))}
    </View>
  );
}
