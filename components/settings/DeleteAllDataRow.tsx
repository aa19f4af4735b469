import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { DestructiveRow } from "@/components/shared/DestructiveRow";
import { useDeleteAllData } from "@/hooks/useSettingsCommands";

export function DeleteAllDataRow({
  onDeleted,
}: {
  onDeleted(): void;
}): ReactNode {
  const deleteCommand = useDeleteAllData(onDeleted);
  return (
    <DestructiveRow
      icon={Trash}
      label="Delete all data"
      title="Delete all data?"
      helpText="Every location, logger, reading, alert, report and setting will be removed from this phone. This cannot be undone. Records on the loggers and files you have already sent are not affected."
      confirmLabel="Delete all"
      busyMessage="Deleting all data…"
      command={deleteCommand}
    />
  );
}
