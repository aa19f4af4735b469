import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { type Option, OptionSheet } from "@/components/shared/OptionSheet";
import { TextButton } from "@/components/shared/TextButton";
import type { SeriesSegment } from "@/types/reading.types";
import { truncateText } from "@/utils/truncateText";

const MAX_LABEL_LENGTH = 18;

const ALL_LOGGERS_OPTION: Option<string | undefined> = {
  value: undefined,
  label: "All loggers",
};

interface LoggerFilterProps {
  segments: SeriesSegment[];
  loggerId?: string;
  onChange(loggerId: string | undefined): void;
}

/** Picks one logger of `segments`, or all. Renders nothing when there is no choice. */
export function LoggerFilter({
  segments,
  loggerId,
  onChange,
}: LoggerFilterProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const namesById = new Map(
    segments.map((segment) => [segment.loggerId, segment.loggerName]),
  );
  if (namesById.size < 2 && loggerId === undefined) return null;

  const loggerOptions = Array.from(namesById, ([value, label]) => ({
    value,
    label,
  }));
  const { label } =
    loggerOptions.find(({ value }) => value === loggerId) ?? ALL_LOGGERS_OPTION;
  return (
    <View className="max-w-full self-start">
      <TextButton
        label={truncateText(label, MAX_LABEL_LENGTH)}
        accessibleName={`Logger: ${label}`}
        icon={ListFilter}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Show readings from"
        options={[ALL_LOGGERS_OPTION, ...loggerOptions]}
        selectedValue={loggerId}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
