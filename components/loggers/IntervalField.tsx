import type { ReactNode } from "react";

import { SelectField } from "@/components/shared/SelectField";
import { useNow } from "@/hooks/useNow";
import type { Logger } from "@/types/logger.types";
import { describeMemory } from "@/utils/loggers/loggerMemory";
import { formatInterval } from "@/utils/timeFormat";

interface IntervalFieldProps {
  logger: Logger;
  intervalMinutes: number | null;
  onSelect(intervalMinutes: number | null): void;
}

export function IntervalField({
  logger,
  intervalMinutes,
  onSelect,
}: IntervalFieldProps): ReactNode {
  const now = useNow();
  const options = logger.supportedIntervalMinutes.map((minutes) => ({
    value: minutes,
    label: formatInterval(minutes),
    description: describeMemory(logger, now, minutes),
  }));
  return (
    <SelectField
      label="Recording interval"
      valueText={
        intervalMinutes === null ? "Off" : formatInterval(intervalMinutes)
      }
      helpText={options.length === 0 ? "Fixed on this logger." : undefined}
      sheetHelpText={
        logger.intervalChangeErasesLog
          ? "Changing it erases this logger's memory, so its history is downloaded first."
          : "How often the logger stores a reading."
      }
      options={options}
      selectedValue={intervalMinutes}
      onSelect={onSelect}
    />
  );
}
