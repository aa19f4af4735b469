import Plus from "lucide-react-native/icons/plus";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { PanelLogger } from "@/components/locations/PanelLogger";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { TextButton } from "@/components/shared/TextButton";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { Sensor } from "@/types/location.types";

interface CombinedViewProps {
  sensors: Sensor[];
  onAddLogger(): void;
}

interface PanelProps extends CombinedViewProps {
  title: "Ambient" | "In-floor";
}

function Panel({ title, sensors, onAddLogger }: PanelProps): ReactNode {
  const loggerIds = [
    ...new Set(sensors.map(({ segment }) => segment.loggerId)),
  ];
  return (
    <Card
      testID={`${title.toLowerCase()}-panel`}
      className="grow gap-2 px-2.5 py-3"
    >
      <AppText role="heading" variant="label" color="muted">
        {title}
      </AppText>
      {loggerIds.length === 0 && (
        <View className="grow items-start justify-between">
          <AppText variant="caption" color="muted">
            No {title.toLowerCase()} logger here yet.
          </AppText>
          <TextButton label="Add one" icon={Plus} onPress={onAddLogger} />
        </View>
      )}
      {loggerIds.map((loggerId, index) => (
        <Fragment key={loggerId}>
          {index > 0 && <View className="h-px bg-divider" />}
          <PanelLogger
            storedSensors={sensors.filter(
              ({ segment }) => segment.loggerId === loggerId,
            )}

            showsName={loggerIds.length > 1}
          />
        </Fragment>
      ))}
    </Card>
  );
}

/** The ambient and in-floor panels: side by side, or stacked at large text sizes. */
export function CombinedView({
  sensors,
  onAddLogger,
}: CombinedViewProps): ReactNode {
  const isSideBySide = !useIsLargeText();
  const columnClass = isSideBySide ? "flex-1" : "";
  return (
    <View className={isSideBySide ? "flex-row gap-2.5" : "gap-3"}>
      <View className={columnClass}>
        <Panel
          title="Ambient"
          onAddLogger={onAddLogger}
          sensors={sensors.filter(
            ({ segment }) => segment.channel === "ambient",
          )}
        />
      </View>
      <View className={columnClass}>
        <Panel
          title="In-floor"
          onAddLogger={onAddLogger}
          sensors={sensors.filter(
            ({ segment }) => segment.channel !== "ambient",
          )}
        />
      </View>
    </View>
  );
}
