import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";

import { BusyText } from "@/components/shared/BusyText";
import { ErrorText } from "@/components/shared/ErrorText";
import { SettingsGroup, SettingsRow } from "@/components/shared/SettingsRows";
import { Sheet } from "@/components/shared/Sheet";
import { useDeleteAllData } from "@/hooks/useSettingsCommands";

export function DeleteAllDataRow({
  onDeleted,
}: {
  onDeleted(): void;
}): ReactNode {
  const deleteAllData = useDeleteAllData(onDeleted);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={Trash2}
          label="Delete all data"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </SettingsGroup>
      {deleteAllData.isRunning && <BusyText message="Deleting all data…" />}
      <ErrorText message={deleteAllData.errorMessage} />
      <Sheet
        isOpen={isConfirming}
        title="Delete all data?"
        helpText="Every location, logger, reading, alert, report and setting is removed from this phone. This cannot be undone. Records on the loggers and files you have already sent are not affected."
        action={{
          label: "Delete all",
          variant: "destructive",
          onPress: deleteAllData.run,
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
