import Database from "lucide-react-native/icons/database";
import type { ReactNode } from "react";

import { WARNING_APPEARANCES } from "@/components/loggers/loggerWarnings";
import { RowCard } from "@/components/shared/RowCard";
import { useNow } from "@/hooks/useNow";
import type { Logger } from "@/types/logger.types";
import {
  estimateMemoryUsedPct,
  formatMemoryDuration,
  listLoggerWarnings,
} from "@/utils/loggers/loggerMemory";

interface MemoryRowProps {
  logger: Logger;
  onPress(): void;
}

/** Renders nothing when the logger's memory is unknown. */
export function MemoryRow({ logger, onPress }: MemoryRowProps): ReactNode {
  const now = useNow();
  const [warning] = listLoggerWarnings(logger, now);
  if (warning && warning !== "batteryLow") {
    const { icon, tone, label, advice } = WARNING_APPEARANCES[warning];
    return (
      <RowCard
        icon={icon}
        tone={tone}
        title={label}
        metadata={advice}
        onPress={onPress}
      />
    );
  }
  const usedPct = estimateMemoryUsedPct(logger, now);
  const duration = formatMemoryDuration(logger, now);
  if (usedPct === null && duration === null) return null;
  return (
    <RowCard
      icon={Database}
      tone="neutral"
      title={usedPct === null ? "Memory" : `Memory ${usedPct} % used`}
      metadata={duration === null ? undefined : `Lasts ${duration}`}
      onPress={onPress}
    />
  );
}
