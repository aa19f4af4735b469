import Bell from "lucide-react-native/icons/bell";
import FileText from "lucide-react-native/icons/file-text";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";

import { LocationList } from "@/components/locations/LocationList";
import { NoLocationsState } from "@/components/locations/NoLocationsState";
import { UnassignedLoggers } from "@/components/locations/UnassignedLoggers";
import { FloatingButton } from "@/components/shared/FloatingButton";
import { HeaderButton } from "@/components/shared/HeaderButton";
import { QueryContent } from "@/components/shared/QueryContent";
import { Screen, ScrollBody } from "@/components/shared/Screen";
import { useHomeSummary } from "@/hooks/useLocationQueries";
import type { ScreenProps } from "@/types/routes.types";

export function LocationsScreen({
  navigation,
}: ScreenProps<"Locations">): ReactNode {
  const query = useHomeSummary();

  function addLocation(): void {
    navigation.navigate("LocationForm", {});
  }

  return (
    <Screen
      overline="Stillgrain"
      title="Locations"
      headerActions={
        <>
          <HeaderButton
            icon={FileText}
            label="Reports"
            onPress={() => navigation.navigate("Reports")}
          />
          <HeaderButton
            icon={Bell}
            label="Alerts"
            badgeCount={query.data?.unacknowledgedCount}
            onPress={() => navigation.navigate("Alerts", {})}
          />
          <HeaderButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        </>
      }
    >
      <QueryContent query={query}>
        {({ summaries, unassignedLoggers }) =>
          summaries.length === 0 ? (
            <ScrollBody>
              <NoLocationsState
                onAddLocation={addLocation}
                onRestore={() => navigation.navigate("Restore")}
              />
              <UnassignedLoggers loggers={unassignedLoggers} />
            </ScrollBody>
          ) : (
            <>
              <LocationList
                summaries={summaries}
                unassignedLoggers={unassignedLoggers}
              />
              <FloatingButton label="Add location" onPress={addLocation} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
