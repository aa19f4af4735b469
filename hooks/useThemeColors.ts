import { use } from "react";

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "@/constants/theme";
import { ThemeContext } from "@/contexts/ThemeContext";

/** Theme colours for props that take no className, such as SVG attributes. */
export function useThemeColors(): ThemeColors {
  return use(ThemeContext) === "dark" ? DARK_COLORS : LIGHT_COLORS;
}
