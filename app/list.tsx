import ChartLine from "lucide-react-native/icons/chart-line";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";

import { FilteredReadings } from "@/components/readings/FilteredReadings";
import { RangeFilters } from "@/components/readings/RangeFilters";
import { ActionBar } from "@/components/shared/ActionBar";
import { Button } from "@/components/shared/Button";
import { HeaderButton } from "@/components/shared/HeaderButton";
import { QueryContent } from "@/components/shared/QueryContent";
import { FixedBody, Screen } from "@/components/shared/Screen";
import { useHistoryNavigation } from "@/hooks/useHistoryNavigation";
import { useHistorySubtitle } from "@/hooks/useHistorySubtitle";
import { useReadingListView } from "@/hooks/useReadingListView";
import type { ScreenProps } from "@/types/routes.types";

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
            <FilteredReadings
              view={view}
              filter={filter}
              onFilterChange={navigation.setParams}
              onBack={navigation.goBack}
            />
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
