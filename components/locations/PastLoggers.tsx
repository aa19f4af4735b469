import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { LOGGER_ICONS } from "@/components/loggers/loggerIcons";
import { RowCard } from "@/components/shared/RowCard";
import { SectionTitle } from "@/components/shared/SectionTitle";
import type { PlacedLogger } from "@/database/locations/placements";
import { useNow } from "@/hooks/useNow";
import { formatPlacementSpan } from "@/utils/locations/placementRules";
import { getLoggerName } from "@/utils/loggers/loggerName";

export function PastLoggers({
  pastLoggers,
}: {
  pastLoggers: PlacedLogger[];
}): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  if (pastLoggers.length === 0) return null;
  return (
    <>
      <SectionTitle title="Past loggers" />
      {pastLoggers.map(({ placement, logger }) => (
        <RowCard
          key={placement.id}
          icon={LOGGER_ICONS[logger.model]}
          tone="neutral"
          title={getLoggerName({ ...logger, ...placement.snapshot })}
          metadata={`Here ${formatPlacementSpan(placement, now)}`}
          onPress={() =>
            navigation.navigate("LoggerDetail", { loggerId: logger.id })
          }
        />
      ))}
    </>
  );
}
