import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { ReportList } from "@/components/reports/ReportList";
import { Button } from "@/components/shared/Button";
import { EmptyState } from "@/components/shared/EmptyState";
import { FloatingButton } from "@/components/shared/FloatingButton";
import { QueryContent } from "@/components/shared/QueryContent";
import { FixedBody, Screen, ScrollBody } from "@/components/shared/Screen";
import { useReports } from "@/hooks/useReports";
import type { ScreenProps } from "@/types/routes.types";

export function ReportsScreen({
  navigation,
}: ScreenProps<"Reports">): ReactNode {
  const query = useReports();

  function openReportBuilder(): void {
    navigation.navigate("ReportBuilder");
  }

  return (
    <Screen title="Reports">
      <QueryContent query={query}>
        {(reports) =>
          reports.length === 0 ? (
            <ScrollBody>
              <EmptyState
                icon={FileText}
                title="No reports yet"
                helpText="Each report you build is kept here: a PDF to sign and a CSV of every reading."
              >
                <Button
                  label="New report"
                  icon={Plus}
                  onPress={openReportBuilder}
                />
              </EmptyState>
            </ScrollBody>
          ) : (
            <>
              <FixedBody>
                <ReportList reports={reports} />
              </FixedBody>
              <FloatingButton label="New report" onPress={openReportBuilder} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
