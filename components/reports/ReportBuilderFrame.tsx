import FileText from "lucide-react-native/icons/file-text";
import { type ReactNode, useDeferredValue } from "react";
import { Keyboard, View } from "react-native";

import { ActionBar } from "@/components/shared/ActionBar";
import { Button } from "@/components/shared/Button";
import type { HeaderBandProps } from "@/components/shared/HeaderBand";
import { JobProgress } from "@/components/shared/JobProgress";
import { LeaveGuard } from "@/components/shared/LeaveGuard";
import { Screen } from "@/components/shared/Screen";
import { UnsavedChangesGuard } from "@/components/shared/UnsavedChangesGuard";
import type { ReportBuilderView } from "@/database/reports/reportBuilderView";
import type { JobState } from "@/hooks/useCancellableCommand";
import type { Command } from "@/hooks/useCommand";
import { useReportBuild } from "@/hooks/useReportBuild";
import type { ReportFormState } from "@/hooks/useReportForm";
import type { ReportSelection } from "@/types/report.types";
import { describeMissingData } from "@/utils/report/reportMessages";

interface BuildBarProps {
  view: ReportBuilderView;
  buildCommand: Command<ReportSelection>;
}

function BuildBar({ view, buildCommand }: BuildBarProps): ReactNode {
  const missingDataMessage = describeMissingData(view.source);

  function startBuild(): void {
    Keyboard.dismiss();
    buildCommand.run(view.selection);
  }

  return (
    <ActionBar errorMessage={missingDataMessage ?? buildCommand.errorMessage}>
      <Button
        label="Build report"
        icon={FileText}
        isDisabled={missingDataMessage !== null}
        onPress={startBuild}
      />
    </ActionBar>
  );
}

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

interface ReportBuilderFrameProps extends HeaderBandProps {
  /** Undefined while `children` shows no form, which also omits the Build button. */
  view: ReportBuilderView | undefined;
  form: ReportFormState;
  onBuilt(reportId: string): void;
  children: ReactNode;
}

/**
 * Runs the build and shows its progress instead of the form.
 * The form is passed as `children` and only hidden, so starting or ending a build does not render it again.
 */
export function ReportBuilderFrame({
  view,
  form,
  onBuilt,
  children,
  headerActions,
  filters,
  ...headerProps
}: ReportBuilderFrameProps): ReactNode {
  const buildCommand = useReportBuild(form, onBuilt);
  const { isRunning } = buildCommand;
  // Deferred, because mounting the controls again would lengthen the task that ends a build.
  const showsHeaderControls = useDeferredValue(!isRunning);
  return (
    <Screen
      {...headerProps}
      headerActions={showsHeaderControls && headerActions}
      filters={showsHeaderControls && filters}
    >
      <View className={isRunning ? "hidden" : "flex-1"}>
        {children}
        {view && <BuildBar view={view} buildCommand={buildCommand} />}
      </View>
      {isRunning ? (
        <BuildProgress job={buildCommand} />
      ) : (
        <UnsavedChangesGuard hasChanges={form.hasChanges} />
      )}
    </Screen>
  );
}
