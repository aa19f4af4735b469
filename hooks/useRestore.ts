import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import {
  type CancellableCommand,
  useCancellableCommand,
} from "@/hooks/useCancellableCommand";
import type { RestorePreview } from "@/types/backup.types";

interface BackupPicker {
  /** Null until a valid backup has been picked. */
  preview: RestorePreview | null;
  pickBackup: CancellableCommand<void>;
}

/** Keeps the picked file open until the next pick or unmount. */
export function useBackupPicker(): BackupPicker {
  const { restore, reportError } = useServices();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const pickBackup = useCancellableCommand(async (job) => {
    setPreview(null);
    setPreview(await restore.pickBackup(job));
  });

  useEffect(
    () => () => {
      restore.discardPickedBackup().catch(reportError);
    },
    [restore, reportError],
  );

  return { preview, pickBackup };
}

export function useRestore(onRestored: () => void): CancellableCommand<void> {
  const { restore, device } = useServices();
  return useCancellableCommand(async (job) => {
    await restore.restorePickedBackup(job);
    device.playHaptic("success");
    onRestored();
  });
}
