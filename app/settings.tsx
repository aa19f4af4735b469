import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";

import { AboutText } from "@/components/settings/AboutText";
import { BackupProgress } from "@/components/settings/BackupProgress";
import { BackupRows } from "@/components/settings/BackupRows";
import { DeleteAllDataRow } from "@/components/settings/DeleteAllDataRow";
import { PreferenceRows } from "@/components/settings/PreferenceRows";
import { Screen, ScrollBody } from "@/components/shared/Screen";
import { SettingsGroup, SettingsRow } from "@/components/shared/SettingsRows";
import { useBackup } from "@/hooks/useBackup";
import type { ScreenProps } from "@/types/routes.types";

export function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactNode {
  const backup = useBackup();
  // Replaces the rows, so that Restore and Delete all data cannot start during a backup.
  if (backup.isRunning) {
    return (
      <Screen title="Settings">
        <BackupProgress job={backup} />
      </Screen>
    );
  }
  return (
    <Screen title="Settings">
      <ScrollBody>
        <PreferenceRows />
        <SettingsGroup>
          <SettingsRow
            icon={FileText}
            label="Reports"
            description="Open, send or delete past reports"
            onPress={() => navigation.navigate("Reports")}
          />
        </SettingsGroup>
        <BackupRows
          backup={backup}
          onRestore={() => navigation.navigate("Restore")}
        />
        <DeleteAllDataRow onDeleted={() => navigation.popTo("Locations")} />
        <AboutText />
      </ScrollBody>
    </Screen>
  );
}
