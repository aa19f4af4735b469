import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/shared/Button";
import { EmptyState } from "@/components/shared/EmptyState";
import { JobProgress } from "@/components/shared/JobProgress";
import { ScrollBody } from "@/components/shared/Screen";
import type { CancellableCommand } from "@/hooks/useCancellableCommand";

export function ChooseBackup({
  pickBackup,
}: {
  pickBackup: CancellableCommand<void>;
}): ReactNode {
  const { isRunning, errorMessage, progressStore } = pickBackup;
  const hasProgress = useStore(
    progressStore,
    (state) => state.percent !== null,
  );
  if (isRunning && hasProgress)
    return (
      <JobProgress
        label="Checking the file"
        helpText="Nothing on this phone changes yet."
        job={pickBackup}
      />
    );
  return (
    <ScrollBody>
      {errorMessage ? (
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="This file cannot be restored"
          helpText={errorMessage}
        >
          <Button label="Choose another file" onPress={pickBackup.run} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title="Restore from a backup"
          helpText="Choose a file made with Back up in Settings. You will see what it holds before anything changes."
        >
          <Button
            label="Choose a file"
            isBusy={pickBackup.isRunning}
            onPress={pickBackup.run}
          />
        </EmptyState>
      )}
    </ScrollBody>
  );
}
