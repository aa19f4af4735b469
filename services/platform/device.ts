import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings } from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";

import appConfig from "@/app.json";
import type { ForegroundMonitor } from "@/services/platform/ForegroundMonitor";
import type { Device, HapticKind, RegionSettings } from "@/types/ports.types";

// ISO 3166 codes of the regions that use US Letter paper.
const LETTER_PAPER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(
  " ",
);

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: Haptics.selectionAsync,
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function getRegionSettings(): RegionSettings {
  const [{ regionCode, temperatureUnit }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return {
    tempUnit: temperatureUnit === "fahrenheit" ? "F" : "C",
    paperSize: LETTER_PAPER_REGIONS.includes(regionCode ?? "")
      ? "letter"
      : "a4",
    timeZone: timeZone ?? "UTC",
  };
}

async function runAwake<T>(work: () => Promise<T>): Promise<T> {
  // One tag per call, so that overlapping calls do not release each other's lock.
  const tag = randomUUID();
  await activateKeepAwakeAsync(tag);
  try {
    return await work();
  } finally {
    await deactivateKeepAwake(tag);
  }
}

export function createDevice(foreground: ForegroundMonitor): Device {
  return {
    appVersion: appConfig.expo.version,
    createId: randomUUID,
    getRegionSettings,
    openSystemSettings: openSettings,
    runAwake,
    onForegroundChange: (listener) => foreground.onChange(listener),
    playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
  };
}
