import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";

import { ReportEstimate } from "@/components/reports/ReportEstimate";
import {
  ReportAuthorCard,
  ReportFormatCard,
  ReportTextCard,
} from "@/components/reports/ReportOptionCards";
import {
  LocationsField,
  LoggerFields,
  type SelectionProps,
} from "@/components/reports/SelectionFields";
import { ActionBar } from "@/components/shared/ActionBar";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { JobProgress } from "@/components/shared/JobProgress";
import { LeaveGuard } from "@/components/shared/LeaveGuard";
import { ScrollBody } from "@/components/shared/Screen";
import { UnsavedChangesGuard } from "@/components/shared/UnsavedChangesGuard";
import type { JobState } from "@/hooks/useCancellableCommand";
import type { ReportFormState } from "@/hooks/useReportForm";
import { describeMissingData } from "@/utils/report/reportMessages";
import { createDefaultTitle } from "@/utils/report/reportNames";

function BuildProgress({ job }: { job: JobState }): ReactNode {
  return (
    <>
      <JobProgress
        label="Building the report"
        helpText="Keep Stillgrain open while the CSV and the PDF are written."
        job={job}
      />
      <LeaveGuard
        title="Stop building the report?"
        helpText="Nothing of it will be kept."
        cancelLabel="Keep going"
        leaveLabel="Stop"
      />
    </>
  );
}

interface ReportFormProps extends SelectionProps {
  form: ReportFormState;
}

export function ReportForm({
  form,
  ...selectionProps
}: ReportFormProps): ReactNode {
  const { selection, source } = selectionProps.view;
  const { buildCommand } = form;
  if (buildCommand.isRunning) return <BuildProgress job={buildCommand} />;

  const hasSections = source.sections.length > 0;
  const missingDataMessage = describeMissingData(source);
  return (
    <>
      <ScrollBody>
        <Card testID="report-selection">
          <LocationsField {...selectionProps} />
          <LoggerFields {...selectionProps} />
          {hasSections && <ReportEstimate {...selectionProps} />}
        </Card>
        {hasSections && (
          <ReportTextCard
            form={form}
            defaultTitle={createDefaultTitle(source.sections)}
          />
        )}
        <ReportFormatCard form={form} />
        <ReportAuthorCard form={form} />
      </ScrollBody>
      <ActionBar errorMessage={missingDataMessage ?? buildCommand.errorMessage}>
        <Button
          label="Build report"
          icon={FileText}
          isDisabled={missingDataMessage !== null}
          onPress={() => buildCommand.run(selection)}
        />
      </ActionBar>
      <UnsavedChangesGuard hasChanges={form.hasChanges} />
    </>
  );
}
