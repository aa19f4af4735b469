import ChartLine from "lucide-react-native/icons/chart-line";
import List from "lucide-react-native/icons/list";
import type { ReactNode } from "react";

import { RangeFilters } from "@/components/readings/RangeFilters";
import { ReportForm } from "@/components/reports/ReportForm";
import { HeaderButton } from "@/components/shared/HeaderButton";
import { NotFoundState } from "@/components/shared/NotFoundState";
import { QueryContent } from "@/components/shared/QueryContent";
import { Screen } from "@/components/shared/Screen";
import { useHistoryNavigation } from "@/hooks/useHistoryNavigation";
import { useNow } from "@/hooks/useNow";
import { useReportForm } from "@/hooks/useReportForm";
import { useReportSelection } from "@/hooks/useReportSelection";
import type { HistoryFilter, ScreenProps } from "@/types/routes.types";
import { formatSelectedRange } from "@/utils/historyFilter";
import { toHistoryFilter } from "@/utils/report/reportSelection";

function HistoryButtons({
  filter,
}: {
  filter: HistoryFilter | null;
}): ReactNode {
  const openHistoryScreen = useHistoryNavigation();
  if (!filter) return null;
  return (
    <>
      <HeaderButton
        icon={ChartLine}
        label="Graph"
        onPress={() => openHistoryScreen("Graph", filter)}
      />
      <HeaderButton
        icon={List}
        label="List"
        onPress={() => openHistoryScreen("List", filter)}
      />
    </>
  );
}

export function ReportBuilderScreen({
  navigation,
  route: { params: filter },
}: ScreenProps<"ReportBuilder">): ReactNode {
  const now = useNow();
  const { query, changeSelection } = useReportSelection(filter);
  const { selection, source } = query.data ?? {};
  const form = useReportForm(selection?.locationIds ?? [], (reportId) =>
    navigation.navigate("ReportDetail", { reportId }),
  );
  const isEditable = selection && source && !form.buildCommand.isRunning;
  const scopeLoggerId =
    filter?.scope.kind === "logger" ? filter.scope.loggerId : undefined;

  return (
    <Screen
      title="Report Builder"
      subtitle={
        selection && source?.readingCount
          ? formatSelectedRange(selection.range, source.period, now)
          : undefined
      }
      headerActions={
        isEditable && (
          <HistoryButtons filter={toHistoryFilter(selection, source)} />
        )
      }
      filters={
        isEditable && (
          <RangeFilters
            selection={selection.range}
            onChange={(range) => changeSelection({ range })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(view) =>
          view.locations.length === 0 && !scopeLoggerId ? (
            <NotFoundState title="Add a location and a logger first" />
          ) : (
            <ReportForm
              view={view}
              scopeLoggerId={scopeLoggerId}
              form={form}
              onChange={changeSelection}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
