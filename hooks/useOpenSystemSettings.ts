import { useServices } from "@/contexts/ServicesContext";

/** Returns a press handler that opens the app's page in the system settings. */
export function useOpenSystemSettings(): () => void {
  const { device, reportError } = useServices();
  return () => void device.openSystemSettings().catch(reportError);
}
