import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import type { Preferences } from "@/types/preferences.types";

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): Preferences[Key] {
  const { preferences } = useServices();
  return useStore(preferences.store, (state) => state[key]);
}
