import appConfig from "@/app.json";
import { phoneStore } from "@/dev/browser/phoneState";
import type { Device } from "@/types/ports.types";

/** `onOpenSettings` stands for the user visiting the system settings. */
export function createBrowserDevice(onOpenSettings: () => void): Device {
  return {
    appVersion: appConfig.expo.version,
    createId: () => crypto.randomUUID(),
    getRegionSettings() {
      const isUnitedStates = navigator.language.includes("-US");
      return {
        tempUnit: isUnitedStates ? "F" : "C",
        paperSize: isUnitedStates ? "letter" : "a4",
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      };
    },
    openSystemSettings: async () => onOpenSettings(),
    runAwake: (work) => work(),
    onForegroundChange: (listener) =>
      phoneStore.subscribe((state, previousState) => {
        if (state.isForeground !== previousState.isForeground)
          listener(state.isForeground);
      }),
    playHaptic: () => {},
  };
}
