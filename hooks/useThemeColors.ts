import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "@/constants/theme";

/** Theme colours for props that take no className, such as SVG attributes. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}
