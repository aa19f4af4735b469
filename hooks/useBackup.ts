import { useServices } from "@/contexts/ServicesContext";
import {
  type CancellableCommand,
  useCancellableCommand,
} from "@/hooks/useCancellableCommand";

export function useBackup(): CancellableCommand<void> {
  const { backup } = useServices();
  return useCancellableCommand((job) => backup.shareBackup(job));
}
