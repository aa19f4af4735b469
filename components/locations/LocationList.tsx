import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LocationCard } from "@/components/locations/LocationCard";
import { UnassignedLoggers } from "@/components/locations/UnassignedLoggers";
import { EmptyState } from "@/components/shared/EmptyState";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/shared/FloatingButton";
import { FixedBody } from "@/components/shared/Screen";
import { TextButton } from "@/components/shared/TextButton";
import { TextField } from "@/components/shared/TextField";
import type { LocationSummary } from "@/types/location.types";
import type { Logger } from "@/types/logger.types";
import { searchLocations, searchLoggers } from "@/utils/search";

const MIN_SEARCHABLE_COUNT = 6;

interface LocationListProps {
  summaries: LocationSummary[];
  unassignedLoggers: Logger[];
}

export function LocationList({
  summaries,
  unassignedLoggers,
}: LocationListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState("");

  return (
    <FixedBody>
      {(summaries.length >= MIN_SEARCHABLE_COUNT || searchText !== "") && (
        <View className="px-4 pb-1 pt-3">
          <TextField
            label="Search locations"
            placeholder="Name, notes or logger"
            value={searchText}
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="always"
            onChangeText={setSearchText}
          />
        </View>
      )}
      <FlashList
        data={searchLocations(summaries, searchText)}
        keyExtractor={(summary) => summary.location.id}
        renderItem={({ item }) => (
          <View className="px-4 pb-3">
            <LocationCard summary={item} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState icon={SearchX} tone="neutral" title="No locations match">
            <TextButton
              label="Clear search"
              onPress={() => setSearchText("")}
            />
          </EmptyState>
        }
        ListFooterComponent={
          <View className="px-4">
            <UnassignedLoggers
              loggers={searchLoggers(unassignedLoggers, searchText)}
            />
          </View>
        }
        // The default would keep a location that sorts first scrolled out of view after it is added.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingTop: 16,
          paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
        }}
      />
    </FixedBody>
  );
}
