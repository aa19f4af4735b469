import ChartLine from "lucide-react-native/icons/chart-line";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ChannelToggles } from "@/components/readings/ChannelToggles";
import { LoggerFilter } from "@/components/readings/LoggerFilter";
import { NoReadingsState } from "@/components/readings/NoReadingsState";
import { RangeFilters } from "@/components/readings/RangeFilters";
import { ReadingList } from "@/components/readings/ReadingList";
import { ActionBar } from "@/components/shared/ActionBar";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { HeaderButton } from "@/components/shared/HeaderButton";
import { QueryContent } from "@/components/shared/QueryContent";
import { FixedBody, Screen, ScrollBody } from "@/components/shared/Screen";
import { useHistoryNavigation } from "@/hooks/useHistoryNavigation";
import { useHistorySubtitle } from "@/hooks/useHistorySubtitle";
import { useReadingListView } from "@/hooks/useReadingListView";
import type { ScreenProps } from "@/types/routes.types";
import { formatCount } from "@/utils/valueFormat";

export function ListScreen({
  navigation,
  route: { params: filter },
}: ScreenProps<"List">): ReactNode {
  const openHistoryScreen = useHistoryNavigation();
  const query = useReadingListView(filter);
  const subtitle = useHistorySubtitle(query.data?.source);

  return (
    <Screen
      title="List"
      subtitle={subtitle}
      headerActions={
        <HeaderButton
          icon={ChartLine}
          label="Graph"
          onPress={() => openHistoryScreen("Graph", filter)}
        />
      }
      filters={
        <RangeFilters
          selection={filter.range}
          onChange={(range) => navigation.setParams({ range })}
        />
      }
    >
      <FixedBody>
        <QueryContent query={query}>
          {(view) => (
            <>
              <View className="px-4 pt-2.5">
                <ChannelToggles
                  segments={view.source.scopeSegments}
                  filter={filter}
                  onChange={(hiddenChannels) =>
                    navigation.setParams({ hiddenChannels })
                  }
                />
                <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-x-3">
                  <AppText weight="semibold" isNumeric>
                    {formatCount(view.totalCount, "reading")}
                  </AppText>
                  <LoggerFilter
                    segments={view.source.scopeSegments}
                    loggerId={filter.loggerId}
                    onChange={(loggerId) => navigation.setParams({ loggerId })}
                  />
                </View>
              </View>
              {view.readings.length > 0 ? (
                // The key resets the scroll position and the loaded pages for a new filter.
                <ReadingList
                  key={JSON.stringify(view.source.filter)}
                  view={view}
                />
              ) : (
                <ScrollBody>
                  <NoReadingsState
                    source={view.source}
                    onFilterChange={navigation.setParams}
                    onBack={navigation.goBack}
                  />
                </ScrollBody>
              )}
            </>
          )}
        </QueryContent>
      </FixedBody>
      {!!query.data?.totalCount && (
        <ActionBar>
          <Button
            label="Report this range"
            icon={FileText}
            onPress={() => openHistoryScreen("ReportBuilder", filter)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
