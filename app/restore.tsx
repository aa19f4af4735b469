import { type ReactNode, useEffect, useState } from "react";

import { ChooseBackup } from "@/components/restore/ChooseBackup";
import { ConfirmRestore } from "@/components/restore/ConfirmRestore";
import { RestoreResult } from "@/components/restore/RestoreResult";
import { Screen } from "@/components/shared/Screen";
import { useBackupPicker } from "@/hooks/useRestore";
import type { ScreenProps } from "@/types/routes.types";

export function RestoreScreen({
  navigation,
  route,
}: ScreenProps<"Restore">): ReactNode {
  const { preview, pickBackup } = useBackupPicker();
  const [isRestored, setIsRestored] = useState(false);

  // Unmounts every other screen, since each may hold data that no longer exists.
  useEffect(() => {
    if (!isRestored) return;
    navigation.reset({
      index: 1,
      routes: [{ name: "Locations" }, { name: "Restore", key: route.key }],
    });
  }, [isRestored, navigation, route.key]);

  return (
    <Screen title="Restore">
      {!preview && <ChooseBackup pickBackup={pickBackup} />}
      {preview && !isRestored && (
        <ConfirmRestore
          preview={preview}
          onChangeFile={pickBackup.run}
          onRestored={() => setIsRestored(true)}
        />
      )}
      {preview && isRestored && (
        <RestoreResult manifest={preview.manifest} onDone={navigation.goBack} />
      )}
    </Screen>
  );
}
