import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "@/constants/theme";
import type { Unsubscribe } from "@/types/common.types";

function subscribeToColorScheme(listener: () => void): Unsubscribe {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getThemeColors(): ThemeColors {
  return Appearance.getColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}

/** Theme colours for props that take no className, such as SVG attributes. */
export function useThemeColors(): ThemeColors {
  return useSyncExternalStore(subscribeToColorScheme, getThemeColors);
}
