import CheckCheck from "lucide-react-native/icons/check-check";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AlertList } from "@/components/alerts/AlertList";
import { BandFilters } from "@/components/shared/BandFilters";
import { Banner } from "@/components/shared/Banner";
import { HeaderButton } from "@/components/shared/HeaderButton";
import { FixedBody, Screen } from "@/components/shared/Screen";
import { Sheet } from "@/components/shared/Sheet";
import { useAcknowledgeAllAlerts } from "@/hooks/useAcknowledgement";
import { useAlertSummary } from "@/hooks/useAlerts";
import type { ScreenProps } from "@/types/routes.types";
import { formatCount, formatInteger } from "@/utils/valueFormat";

type FilterValue = "new" | "acknowledged";

export function AlertsScreen({ route }: ScreenProps<"Alerts">): ReactNode {
  const { locationId } = route.params;
  const [selectedFilter, setSelectedFilter] = useState<FilterValue>("new");
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: summary } = useAlertSummary(locationId);
  const acknowledgeAll = useAcknowledgeAllAlerts(locationId);
  const newCount = summary?.unacknowledgedCount ?? 0;

  return (
    <Screen
      title="Alerts"
      subtitle={
        locationId === undefined ? "All locations" : summary?.locationName
      }
      headerActions={
        selectedFilter === "new" &&
        newCount > 0 && (
          <HeaderButton
            icon={CheckCheck}
            label="Acknowledge all"
            onPress={() => setIsConfirming(true)}
          />
        )
      }
      filters={
        <BandFilters<FilterValue>
          options={[
            {
              value: "new",
              label: newCount > 0 ? `New ${formatInteger(newCount)}` : "New",
            },
            { value: "acknowledged", label: "Acknowledged" },
          ]}
          selectedValue={selectedFilter}
          onSelect={setSelectedFilter}
        />
      }
    >
      <FixedBody>
        {!!acknowledgeAll.errorMessage && (
          <View className="px-4 pt-4">
            <Banner tone="danger" message={acknowledgeAll.errorMessage} />
          </View>
        )}
        <AlertList
          key={selectedFilter}
          acknowledged={selectedFilter === "acknowledged"}
          locationId={locationId}
        />
      </FixedBody>
      <Sheet
        isOpen={isConfirming}
        title={`Acknowledge ${formatCount(newCount, "alert")}?`}
        helpText="Nothing is deleted. Acknowledged alerts stay under Acknowledged."
        action={{ label: "Acknowledge", onPress: acknowledgeAll.run }}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
