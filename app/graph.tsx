import FileText from "lucide-react-native/icons/file-text";
import List from "lucide-react-native/icons/list";
import type { ReactNode } from "react";
import { View } from "react-native";

import { GraphCharts } from "@/components/graph/GraphCharts";
import { GraphViewport } from "@/components/graph/GraphViewport";
import { ChannelToggles } from "@/components/readings/ChannelToggles";
import { LoggerFilter } from "@/components/readings/LoggerFilter";
import { NoReadingsState } from "@/components/readings/NoReadingsState";
import { RangeFilters } from "@/components/readings/RangeFilters";
import { ActionBar } from "@/components/shared/ActionBar";
import { Button } from "@/components/shared/Button";
import { HeaderButton } from "@/components/shared/HeaderButton";
import { QueryContent } from "@/components/shared/QueryContent";
import { Screen } from "@/components/shared/Screen";
import { useGraphView } from "@/hooks/useGraphView";
import { useHistoryNavigation } from "@/hooks/useHistoryNavigation";
import { useHistorySubtitle } from "@/hooks/useHistorySubtitle";
import { useZoomRange } from "@/hooks/useZoomRange";
import type { RangeSelection } from "@/types/common.types";
import type { ScreenProps } from "@/types/routes.types";

export function GraphScreen({
  navigation,
  route: { params: filter },
}: ScreenProps<"Graph">): ReactNode {
  const openHistoryScreen = useHistoryNavigation();
  const [zoomRange, setZoomRange] = useZoomRange(filter.range);
  const query = useGraphView(filter, zoomRange);
  const subtitle = useHistorySubtitle(query.data?.source, zoomRange);
  const visibleFilter = { ...filter, range: zoomRange ?? filter.range };
  const resetZoom = (): void => setZoomRange(null);

  function selectRange(range: RangeSelection): void {
    resetZoom();
    navigation.setParams({ range });
  }

  return (
    <Screen
      title="Graph"
      subtitle={subtitle}
      headerActions={
        <HeaderButton
          icon={List}
          label="List"
          onPress={() => openHistoryScreen("List", visibleFilter)}
        />
      }
      filters={<RangeFilters selection={filter.range} onChange={selectRange} />}
    >
      <GraphViewport>
        <QueryContent query={query}>
          {({ source, plot }) => (
            <>
              <View className="-my-1.5">
                <ChannelToggles
                  segments={source.scopeSegments}
                  filter={filter}
                  onChange={(hiddenChannels) =>
                    navigation.setParams({ hiddenChannels })
                  }
                />
                {filter.loggerId !== undefined && (
                  <LoggerFilter
                    segments={source.scopeSegments}
                    loggerId={filter.loggerId}
                    onChange={(loggerId) => navigation.setParams({ loggerId })}
                  />
                )}
              </View>
              {plot ? (
                <GraphCharts plot={plot} onZoomChange={setZoomRange} />
              ) : (
                <NoReadingsState
                  source={source}
                  onResetZoom={zoomRange ? resetZoom : undefined}
                  onFilterChange={navigation.setParams}
                  onBack={navigation.goBack}
                />
              )}
            </>
          )}
        </QueryContent>
      </GraphViewport>
      {query.data?.plot && (
        <ActionBar>
          {zoomRange && (
            <Button
              label="Reset zoom"
              variant="secondary"
              onPress={resetZoom}
            />
          )}
          <Button
            label="Report this range"
            icon={zoomRange ? undefined : FileText}
            onPress={() => openHistoryScreen("ReportBuilder", visibleFilter)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
