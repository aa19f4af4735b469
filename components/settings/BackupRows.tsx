import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";

import { ErrorText } from "@/components/shared/ErrorText";
import { SettingsGroup, SettingsRow } from "@/components/shared/SettingsRows";
import type { Command } from "@/hooks/useCommand";
import { usePreference } from "@/hooks/usePreference";
import { formatDateTime } from "@/utils/timeFormat";

interface BackupRowsProps {
  backup: Command<void>;
  onRestore(): void;
}

export function BackupRows({ backup, onRestore }: BackupRowsProps): ReactNode {
  const lastBackupAt = usePreference("lastBackupAt");
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={Archive}
          label="Back up"
          description={
            lastBackupAt === null
              ? "No backup made yet"
              : `Last made ${formatDateTime(lastBackupAt)}`
          }
          onPress={backup.run}
        />
        <SettingsRow
          icon={ArchiveRestore}
          label="Restore"
          description="Replace all data with a backup"
          onPress={onRestore}
        />
      </SettingsGroup>
      <ErrorText
        message={
          backup.errorMessage && `No backup was made. ${backup.errorMessage}`
        }
      />
    </>
  );
}
