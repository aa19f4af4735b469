import { useWindowDimensions } from "react-native";

import { MAX_COMPACT_FONT_SCALE } from "@/constants/theme";

/** Whether the system's text size needs side-by-side content to be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
