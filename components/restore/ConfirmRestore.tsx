import Archive from "lucide-react-native/icons/archive";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactNode, useState } from "react";

import { DataSummaryCard } from "@/components/restore/DataSummaryCard";
import { ActionBar } from "@/components/shared/ActionBar";
import { Banner } from "@/components/shared/Banner";
import { Button } from "@/components/shared/Button";
import { JobProgress } from "@/components/shared/JobProgress";
import { LeaveGuard } from "@/components/shared/LeaveGuard";
import { ScrollBody } from "@/components/shared/Screen";
import { Sheet } from "@/components/shared/Sheet";
import { useRestore } from "@/hooks/useRestore";
import type { RestorePreview } from "@/types/backup.types";
import {
  formatDataCounts,
  hasStoredData,
  listRestoreWarnings,
} from "@/utils/backup/restoreText";
import { formatDateTime } from "@/utils/timeFormat";

function PreviewCards({ preview }: { preview: RestorePreview }): ReactNode {
  const { manifest, phoneSummary } = preview;
  return (
    <ScrollBody>
      {listRestoreWarnings(preview).map((warning) => (
        <Banner key={warning} tone="caution" message={warning} />
      ))}
      <DataSummaryCard
        testID="backup-summary"
        icon={Archive}
        title="In the backup"
        metadata={`Made ${formatDateTime(manifest.createdAt)}`}
        summary={manifest.summary}
      />
      {hasStoredData(phoneSummary) ? (
        <DataSummaryCard
          testID="phone-summary"
          icon={Smartphone}
          tone="danger"
          title="On this phone now"
          metadata="Will be replaced, with alerts and settings"
          summary={phoneSummary}
        />
      ) : (
        <Banner
          tone="good"
          message="This phone has no data yet, so only its settings are replaced."
        />
      )}
    </ScrollBody>
  );
}

interface ConfirmRestoreProps {
  preview: RestorePreview;
  onChangeFile(): void;
  onRestored(): void;
}

export function ConfirmRestore({
  preview,
  onChangeFile,
  onRestored,
}: ConfirmRestoreProps): ReactNode {
  const restore = useRestore(onRestored);
  const [isConfirming, setIsConfirming] = useState(false);

  if (restore.isRunning) {
    return (
      <>
        <JobProgress
          label="Restoring"
          helpText="Keep Stillgrain open. Nothing on this phone changes until the whole backup has been read."
          job={restore}
        />
        <LeaveGuard
          title="Stop the restore?"
          helpText="Leaving this screen stops it. The data on this phone stays as it was."
          cancelLabel="Keep going"
          leaveLabel="Stop"
        />
      </>
    );
  }
  return (
    <>
      <PreviewCards preview={preview} />
      <ActionBar
        errorMessage={
          restore.errorMessage && `Nothing was changed. ${restore.errorMessage}`
        }
      >
        <Button
          label="Change file"
          variant="secondary"
          onPress={onChangeFile}
        />
        <Button
          label="Restore"
          onPress={
            hasStoredData(preview.phoneSummary)
              ? () => setIsConfirming(true)
              : restore.run
          }
        />
      </ActionBar>
      <Sheet
        isOpen={isConfirming}
        title="Replace all data on this phone?"
        helpText={`The backup replaces ${formatDataCounts(preview.phoneSummary)}. This cannot be undone, so back up this phone first if you may need them.`}
        action={{
          label: "Replace",
          variant: "destructive",
          onPress: restore.run,
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
