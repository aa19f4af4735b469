import type { ReactNode } from "react";

import { JobProgress } from "@/components/shared/JobProgress";
import { LeaveGuard } from "@/components/shared/LeaveGuard";
import type { JobState } from "@/hooks/useCancellableCommand";

export function BackupProgress({ job }: { job: JobState }): ReactNode {
  return (
    <>
      <JobProgress
        label="Backing up"
        helpText="Keep Stillgrain open. When the file is ready, save it somewhere other than this phone."
        job={job}
      />
      <LeaveGuard
        title="Stop the backup?"
        helpText="Leaving this screen stops it, and no file is made."
        cancelLabel="Keep going"
        leaveLabel="Stop"
      />
    </>
  );
}
