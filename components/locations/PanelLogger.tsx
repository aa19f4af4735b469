import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { SensorValues } from "@/components/locations/SensorValues";
import { ConnectionPill } from "@/components/loggers/ConnectionPill";
import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { MINUTE_SECONDS } from "@/constants/time";
import { useLiveSensors } from "@/hooks/useLiveSensors";
import { useNow } from "@/hooks/useNow";
import type { EpochSeconds } from "@/types/common.types";
import type { Sensor } from "@/types/location.types";
import { formatAge, formatTime } from "@/utils/timeFormat";

/** Uses the oldest reading, so that no value looks newer than it is. */
function formatReadingTime(sensors: Sensor[], now: EpochSeconds): string {
  const times = sensors.flatMap(({ reading }) => reading?.recordedAt ?? []);
  if (times.length === 0) return "No reading yet";
  const time = Math.min(...times);
  return `Read ${now - time < MINUTE_SECONDS ? formatTime(time, "HH:mm:ss") : formatAge(time, now)}`;
}

interface PanelLoggerProps {
  /** One or more sensors of the same logger. */
  storedSensors: Sensor[];
  showsName: boolean;
}

/** One logger's values in a panel of the combined view. Opens Live. */
export function PanelLogger({
  storedSensors,
  showsName,
}: PanelLoggerProps): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const sensors = useLiveSensors(storedSensors);
  const { loggerId, loggerName } = sensors[0].segment;
  return (
    <Pressable
      role="button"
      accessibilityHint={`Opens the live values of ${loggerName}`}
      onPress={() => navigation.navigate("Live", { loggerId })}
      className="grow gap-2 active:opacity-70"
    >
      {showsName && (
        <AppText
          variant="caption"
          weight="semibold"
          numberOfLines={2}
          className="-mb-1"
        >
          {loggerName}
        </AppText>
      )}
      {sensors.map((sensor) => (
        <SensorValues
          key={sensor.segment.seriesId}
          sensor={sensor}

          now={now}
        />
      ))}
      <View className="mt-auto gap-1.5">
        <AppText variant="caption" color="muted" isNumeric>
          {formatReadingTime(sensors, now)}
        </AppText>
        <View className="flex-row items-center justify-between">
          <ConnectionPill loggerId={loggerId} />
          <Icon icon={ChevronRight} color="muted" size={18} />
        </View>
      </View>
    </Pressable>
  );
}
