import { useNavigation } from "@react-navigation/native";
import House from "lucide-react-native/icons/house";
import type { ReactNode } from "react";

import {
  formatSensorValue,
  getSensorColor,
} from "@/components/locations/sensorAppearance";
import { LoggerWarningLines } from "@/components/loggers/LoggerWarningLines";
import { AppText } from "@/components/shared/AppText";
import { ReadingsStrip } from "@/components/shared/ReadingsStrip";
import { RowCard } from "@/components/shared/RowCard";
import { StatusPill } from "@/components/shared/StatusPill";
import type { Tone } from "@/components/shared/tones";
import { CHANNEL_LABELS } from "@/constants/channels";
import { useLiveSensors } from "@/hooks/useLiveSensors";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import type { EpochSeconds } from "@/types/common.types";
import type { LocationSummary, Sensor } from "@/types/location.types";
import {
  getLocationStatus,
  getSharedReadingTime,
  type LocationStatus,
  selectCardSensors,
} from "@/utils/locations/locationStatus";
import { formatAge } from "@/utils/timeFormat";
import { formatCount, joinMetadata } from "@/utils/valueFormat";

interface Pill {
  label: string;
  tone: Tone;
}

const STATUS_PILLS: Record<LocationStatus, Pill> = {
  noReadings: { label: "No readings", tone: "neutral" },
  outOfRange: { label: "Out of range", tone: "danger" },
  notRecent: { label: "Not recent", tone: "neutral" },
  noThresholds: { label: "No limits", tone: "neutral" },
  incomplete: { label: "Partial data", tone: "neutral" },
  inRange: { label: "In range", tone: "good" },
};

function formatSensorAges(sensors: Sensor[], now: EpochSeconds): string {
  return joinMetadata(
    ...sensors.map(
      ({ segment, reading }) =>
        reading &&
        `${CHANNEL_LABELS[segment.channel]} ${formatAge(reading.recordedAt, now)}`,
    ),
  );
}

export function LocationCard({
  summary,
}: {
  summary: LocationSummary;
}): ReactNode {
  const { location, loggers, unacknowledgedCount } = summary;
  const navigation = useNavigation();
  const now = useNow();
  const tempUnit = usePreference("tempUnit");
  const sensors = useLiveSensors(summary.sensors);

  const cardSensors = selectCardSensors(sensors, now);
  const sharedTime = getSharedReadingTime(cardSensors);
  const status = getLocationStatus(sensors, now);
  const pill: Pill =
    unacknowledgedCount > 0
      ? { label: formatCount(unacknowledgedCount, "alert"), tone: "danger" }
      : STATUS_PILLS[status];

  return (
    <RowCard
      testID="location-card"
      icon={House}
      tone={pill.tone}
      title={location.name}
      metadata={joinMetadata(
        formatCount(loggers.length, "logger"),
        sharedTime !== null && formatAge(sharedTime, now),
      )}
      trailing={
        loggers.length > 0 || unacknowledgedCount > 0 ? (
          <StatusPill {...pill} />
        ) : null
      }
      onPress={() =>
        navigation.navigate("LocationDetail", { locationId: location.id })
      }
    >
      {status !== "noReadings" && (
        <>
          <ReadingsStrip
            cells={cardSensors.map((sensor) => ({
              label: CHANNEL_LABELS[sensor.segment.channel],
              value: formatSensorValue(sensor, "rh", tempUnit),
              valueColor: getSensorColor(sensor, "rh", now),
              detail: formatSensorValue(sensor, "tempC", tempUnit),
              detailColor: getSensorColor(sensor, "tempC", now),
            }))}
          />
          {sharedTime === null && (
            <AppText variant="caption" color="muted">
              {formatSensorAges(cardSensors, now)}
            </AppText>
          )}
        </>
      )}
      <LoggerWarningLines loggers={loggers} />
    </RowCard>
  );
}
