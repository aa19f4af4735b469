import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { ProgressBar } from "@/components/shared/ProgressBar";
import { ScrollBody } from "@/components/shared/Screen";
import type { JobState } from "@/hooks/useCancellableCommand";

interface JobProgressProps {
  /** What is in progress, such as "Backing up". */
  label: string;
  helpText: string;
  job: JobState;
}

/** A screen's body during a long job. Cancel stays out of the action bar, where a double tap on the start button would hit it. */
export function JobProgress({
  label,
  helpText,
  job,
}: JobProgressProps): ReactNode {
  const percent = useStore(job.progressStore, (state) => state.percent ?? 0);
  const isCancelling = useStore(
    job.progressStore,
    (state) => state.isCancelling,
  );
  return (
    <ScrollBody>
      <Card>
        <View className="flex-row justify-between gap-3">
          <AppText aria-live="polite" variant="heading" className="shrink">
            {isCancelling ? "Cancelling" : label}…
          </AppText>
          <AppText variant="heading" color="muted" isNumeric>
            {percent} %
          </AppText>
        </View>
        <ProgressBar label={label} fraction={percent / 100} />
        <AppText variant="caption" color="muted">
          {helpText}
        </AppText>
      </Card>
      <Button
        label="Cancel"
        variant="secondary"
        isBusy={isCancelling}
        onPress={job.cancel}
      />
    </ScrollBody>
  );
}
