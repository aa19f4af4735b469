import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/shared/ActionBar";
import { Banner } from "@/components/shared/Banner";
import { Button } from "@/components/shared/Button";
import { EmptyState } from "@/components/shared/EmptyState";
import { ScrollBody } from "@/components/shared/Screen";
import type { BackupManifest } from "@/types/backup.types";
import { formatDataCounts } from "@/utils/backup/restoreText";
import { formatDateTime } from "@/utils/timeFormat";

interface RestoreResultProps {
  manifest: BackupManifest;
  onDone(): void;
}

export function RestoreResult({
  manifest: { summary, createdAt },
  onDone,
}: RestoreResultProps): ReactNode {
  return (
    <>
      <ScrollBody>
        <EmptyState
          icon={CircleCheck}
          title="Backup restored"
          helpText={`${formatDataCounts(summary)} are on this phone. Downloads carry on where the backup ends.`}
        />
        {summary.loggerCount > 0 && (
          <Banner
            tone="caution"
            message={`Did you move a logger after ${formatDateTime(createdAt)}? Enter that move again, with its date, or the logger's new readings will count for its old location.`}
          />
        )}
      </ScrollBody>
      <ActionBar>
        <Button label="Done" onPress={onDone} />
      </ActionBar>
    </>
  );
}
