import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Clock from "lucide-react-native/icons/clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Banner } from "@/components/shared/Banner";
import { Icon } from "@/components/shared/Icon";
import { RowCard } from "@/components/shared/RowCard";
import { StatusPill } from "@/components/shared/StatusPill";
import { TextButton } from "@/components/shared/TextButton";
import { type Tone, TONE_STYLES } from "@/components/shared/tones";
import { ACCLIMATION_CAVEAT } from "@/constants/acclimation";
import { useAcclimationSensors } from "@/hooks/useAcclimationSensors";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import type { AcclimationCheck } from "@/types/acclimation.types";
import type { Location } from "@/types/location.types";
import {
  ACCLIMATION_STATUS_LABELS,
  assessAcclimation,
} from "@/utils/acclimation/assessAcclimation";

const STATUS_STYLES: Record<
  AcclimationCheck["status"],
  { tone: Tone; icon: LucideIcon }
> = {
  met: { tone: "good", icon: CircleCheck },
  notMet: { tone: "caution", icon: CircleAlert },
  stale: { tone: "neutral", icon: Clock },
  incomplete: { tone: "neutral", icon: CircleDashed },
  notApplicable: { tone: "neutral", icon: Info },
};

function CheckRow({ status, text }: AcclimationCheck): ReactNode {
  const { tone, icon } = STATUS_STYLES[status];
  return (
    <View className="flex-row gap-2">
      <View className="pt-px">
        <Icon icon={icon} color={TONE_STYLES[tone].color} size={16} />
      </View>
      <AppText variant="caption" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

/** Renders nothing until one of the location's current loggers has a reading. */
export function AcclimationCard({
  location,
}: {
  location: Location;
}): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const tempUnit = usePreference("tempUnit");
  const { data: sensors, error, refetch } = useAcclimationSensors(location.id);

  if (error) {
    return (
      <Banner
        tone="danger"
        message="Acclimation could not be loaded."
        action={{ label: "Retry", onPress: refetch }}
      />
    );
  }
  if (!sensors || Object.values(sensors).flat().length === 0) return null;

  const { status, room, floorTrend, floorDifference } = assessAcclimation(
    sensors,
    location,
    now,
    tempUnit,
  );
  const { tone } = STATUS_STYLES[status];
  const hasInFloorSensors = sensors.floor.length + sensors.subfloor.length > 0;
  const needsFloorDetails =
    floorDifference.status === "incomplete" &&
    sensors.subfloor.length > 0 &&
    (!location.flooringType || !location.subfloorMaterial);
  return (
    <RowCard
      testID="acclimation-card"
      icon={Hourglass}
      tone={tone}
      title="Acclimation"
      trailing={
        <StatusPill label={ACCLIMATION_STATUS_LABELS[status]} tone={tone} />
      }
    >
      <View className="gap-2 rounded-control bg-inset p-2.5">
        <CheckRow {...room} />
        {hasInFloorSensors && <CheckRow {...floorTrend} />}
        {hasInFloorSensors && <CheckRow {...floorDifference} />}
      </View>
      <AppText variant="caption" color="muted">
        {hasInFloorSensors
          ? ACCLIMATION_CAVEAT
          : "Check the floor with an in-floor logger and a moisture meter."}
      </AppText>
      {needsFloorDetails && (
        <TextButton
          label="Describe the floor"
          onPress={() =>
            navigation.navigate("LocationForm", { locationId: location.id })
          }
        />
      )}
    </RowCard>
  );
}
