import type { ReactNode } from "react";

import { ReportOverview } from "@/components/reports/ReportOverview";
import { NotFoundState } from "@/components/shared/NotFoundState";
import { QueryContent } from "@/components/shared/QueryContent";
import { Screen } from "@/components/shared/Screen";
import { useNow } from "@/hooks/useNow";
import { useReport } from "@/hooks/useReports";
import type { ScreenProps } from "@/types/routes.types";
import { formatDateTime } from "@/utils/timeFormat";
import { joinMetadata } from "@/utils/valueFormat";

export function ReportDetailScreen({
  navigation,
  route,
}: ScreenProps<"ReportDetail">): ReactNode {
  const now = useNow();
  const query = useReport(route.params.reportId);
  const subtitle = query.data
    ? joinMetadata(
        query.data.reference,
        `built ${formatDateTime(query.data.createdAt, now)}`,
      )
    : undefined;
  return (
    <Screen title="Report" subtitle={subtitle}>
      <QueryContent query={query}>
        {(report) =>
          report ? (
            <ReportOverview report={report} onDeleted={navigation.goBack} />
          ) : (
            <NotFoundState title="This report has been deleted" />
          )
        }
      </QueryContent>
    </Screen>
  );
}
