import { useServices } from "@/contexts/ServicesContext";
import { type Command, useCommand } from "@/hooks/useCommand";
import type { TempUnit } from "@/types/preferences.types";

export function useSetTempUnit(): Command<TempUnit> {
  const { preferences } = useServices();
  return useCommand((tempUnit: TempUnit) => preferences.update({ tempUnit }));
}

export function useDeleteAllData(onDeleted: () => void): Command<void> {
  const { dataDeletion, device } = useServices();
  return useCommand(async () => {
    await dataDeletion.deleteAllData();
    device.playHaptic("success");
    onDeleted();
  });
}
