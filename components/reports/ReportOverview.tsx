import Eye from "lucide-react-native/icons/eye";
import FileCheck from "lucide-react-native/icons/file-check";
import FileText from "lucide-react-native/icons/file-text";
import Mail from "lucide-react-native/icons/mail";
import Table from "lucide-react-native/icons/table";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/shared/ActionBar";
import { Banner } from "@/components/shared/Banner";
import { Button } from "@/components/shared/Button";
import { DestructiveRow } from "@/components/shared/DestructiveRow";
import { ReadingsStrip } from "@/components/shared/ReadingsStrip";
import { RowCard } from "@/components/shared/RowCard";
import { ScrollBody } from "@/components/shared/Screen";
import { SettingsGroup, SettingsRow } from "@/components/shared/SettingsRows";
import { useServices } from "@/contexts/ServicesContext";
import { useCommand } from "@/hooks/useCommand";
import { useReportActions } from "@/hooks/useReports";
import type { Report } from "@/types/report.types";
import { OVERSIZE_MESSAGE } from "@/utils/report/reportMessages";
import {
  formatFileSize,
  MAX_ATTACHMENT_BYTES,
} from "@/utils/report/reportSize";
import { formatDateRange } from "@/utils/timeFormat";
import { formatInteger } from "@/utils/valueFormat";

interface ReportOverviewProps {
  report: Report;
  onDeleted(): void;
}

function DeleteReportRow({
  report,
  onDeleted,
}: ReportOverviewProps): ReactNode {
  const { reports } = useServices();
  const command = useCommand(async () => {
    await reports.deleteReport(report.id);
    onDeleted();
  });
  return (
    <DestructiveRow
      icon={Trash}
      label="Delete report"
      title="Delete this report?"
      helpText="Its PDF and CSV will be removed from this phone. The readings stay."
      confirmLabel="Delete"
      busyMessage="Deleting…"
      command={command}
    />
  );
}

/** A built report, with every way to open, send and delete it. */
export function ReportOverview({
  report,
  onDeleted,
}: ReportOverviewProps): ReactNode {
  const actions = useReportActions(report);
  return (
    <>
      <ScrollBody>
        <RowCard
          icon={FileCheck}
          title={report.title}
          metadata={formatDateRange(report)}
          testID="report-summary"
        >
          <ReadingsStrip
            cells={[
              { label: "Readings", value: formatInteger(report.readingCount) },
              { label: "Size", value: formatFileSize(report.sizeBytes) },
            ]}
          />
        </RowCard>
        {report.sizeBytes > MAX_ATTACHMENT_BYTES && (
          <Banner
            tone="caution"
            message={`${OVERSIZE_MESSAGE} Share each file instead.`}
          />
        )}
        {actions.isMailUnavailable && (
          <Banner
            tone="caution"
            message="This phone has no mail account, so the share sheet opened with the PDF. Use Share CSV to send the readings too."
          />
        )}
        <SettingsGroup>
          <SettingsRow
            icon={FileText}
            label="Share PDF"
            description="The report to read and sign"
            onPress={() => actions.run("sharePdf")}
          />
          <SettingsRow
            icon={Table}
            label="Share CSV"
            description="Every reading, for a spreadsheet"
            onPress={() => actions.run("shareCsv")}
          />
        </SettingsGroup>
        <DeleteReportRow report={report} onDeleted={onDeleted} />
      </ScrollBody>
      <ActionBar errorMessage={actions.errorMessage}>
        <Button
          label="Preview"
          icon={Eye}
          variant="secondary"
          onPress={() => actions.run("preview")}
        />
        <Button
          label="Email"
          icon={Mail}
          onPress={() => actions.run("email")}
        />
      </ActionBar>
    </>
  );
}
