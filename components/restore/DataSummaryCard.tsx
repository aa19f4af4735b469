import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { ReadingsStrip } from "@/components/shared/ReadingsStrip";
import { RowCard } from "@/components/shared/RowCard";
import type { Tone } from "@/components/shared/tones";
import type { DataSummary } from "@/types/backup.types";
import { formatLocationNames } from "@/utils/backup/restoreText";
import { formatInteger } from "@/utils/valueFormat";

interface DataSummaryCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  metadata: string;
  summary: DataSummary;
  testID: string;
}

export function DataSummaryCard({
  summary,
  ...cardProps
}: DataSummaryCardProps): ReactNode {
  const { locationNames, loggerCount, readingCount, reportCount } = summary;
  return (
    <RowCard {...cardProps}>
      <View className="gap-1">
        <ReadingsStrip
          cells={[
            { label: "Locations", value: formatInteger(locationNames.length) },
            { label: "Loggers", value: formatInteger(loggerCount) },
          ]}
        />
        <ReadingsStrip
          cells={[
            { label: "Readings", value: formatInteger(readingCount) },
            { label: "Reports", value: formatInteger(reportCount) },
          ]}
        />
      </View>
      {locationNames.length > 0 && (
        <AppText variant="caption" color="muted">
          {formatLocationNames(locationNames)}
        </AppText>
      )}
    </RowCard>
  );
}
