import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

export function ColorDot({ color }: { color: ColorName }): ReactNode {
  const colors = useThemeColors();
  return (
    <View
      className="size-2 rounded-full"
      style={{ backgroundColor: colors[color] }}
    />
  );
}
