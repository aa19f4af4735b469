import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { ChannelToggles } from "@/components/readings/ChannelToggles";
import { LoggerFilter } from "@/components/readings/LoggerFilter";
import { NoReadingsState } from "@/components/readings/NoReadingsState";
import { ReadingList } from "@/components/readings/ReadingList";
import { AppText } from "@/components/shared/AppText";
import type { ReadingListView } from "@/database/history/readingListView";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { HistoryFilter } from "@/types/routes.types";
import { formatCount } from "@/utils/valueFormat";

interface FilteredReadingsProps {
  view: ReadingListView;
  filter: HistoryFilter;
  onFilterChange(changes: Partial<HistoryFilter>): void;
  onBack(): void;
}

/** The body of List: the channel and logger filters above the rows that match them. */
export function FilteredReadings({
  view,
  filter,
  onFilterChange,
  onBack,
}: FilteredReadingsProps): ReactNode {
  // At large text sizes, fixed filters would leave no height for the rows.
  const scrollsFilters = useIsLargeText();
  const { source } = view;
  const filters = (
    <View className="px-4 pt-2.5">
      <ChannelToggles
        segments={source.scopeSegments}
        filter={filter}
        onChange={(hiddenChannels) => onFilterChange({ hiddenChannels })}
      />
      <View className="min-h-9 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <AppText weight="semibold" isNumeric>
          {formatCount(view.totalCount, "reading")}
        </AppText>
        <LoggerFilter
          segments={source.scopeSegments}
          loggerId={filter.loggerId}
          onChange={(loggerId) => onFilterChange({ loggerId })}
        />
      </View>
    </View>
  );

  if (view.readings.length === 0) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        {filters}
        <NoReadingsState
          source={source}
          onFilterChange={onFilterChange}
          onBack={onBack}
        />
      </ScrollView>
    );
  }
  return (
    <>
      {!scrollsFilters && filters}
      {/* The key resets the scroll position and the loaded pages for a new filter. */}
      <ReadingList
        key={JSON.stringify(source.filter)}
        view={view}
        header={scrollsFilters && filters}
      />
    </>
  );
}
