import ChartLine from "lucide-react-native/icons/chart-line";
import List from "lucide-react-native/icons/list";
import type { ReactNode } from "react";

import { RangeFilters } from "@/components/readings/RangeFilters";
import { ReportBuilderFrame } from "@/components/reports/ReportBuilderFrame";
import { ReportForm } from "@/components/reports/ReportForm";
import { HeaderButton } from "@/components/shared/HeaderButton";
import { NotFoundState } from "@/components/shared/NotFoundState";
import { QueryContent } from "@/components/shared/QueryContent";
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
  const form = useReportForm(selection?.locationIds ?? []);
  const scopeLoggerId =
    filter?.scope.kind === "logger" ? filter.scope.loggerId : undefined;
  const isEmpty = query.data?.locations.length === 0 && !scopeLoggerId;

  return (
    <ReportBuilderFrame
      title="Report Builder"
      subtitle={
        selection && source?.readingCount
          ? formatSelectedRange(selection.range, source.period, now)
          : undefined
      }
      headerActions={
        selection &&
        source && <HistoryButtons filter={toHistoryFilter(selection, source)} />
      }
      filters={
        selection && (
          <RangeFilters
            selection={selection.range}
            onChange={(range) => changeSelection({ range })}
          />
        )
      }
      view={isEmpty || query.error ? undefined : query.data}
      form={form}
      onBuilt={(reportId) => navigation.navigate("ReportDetail", { reportId })}
    >
      <QueryContent query={query}>
        {(view) =>
          isEmpty ? (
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
    </ReportBuilderFrame>
  );
}
