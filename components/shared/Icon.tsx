import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { type Tone, TONE_STYLES } from "@/components/shared/tones";
import type { ColorName } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useThemeColors } from "@/hooks/useThemeColors";

interface IconProps {
  icon: LucideIcon;
  color: ColorName;
  size?: number;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color,
  size = 20,
}: IconProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});

/** Decorative, so it leaves its width to the label at large text sizes. */
export function IconCircle({
  icon,
  tone,
}: {
  icon: LucideIcon;
  tone: Tone;
}): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
  const { color, washClass } = TONE_STYLES[tone];
  return (
    <View
      className={`size-10 items-center justify-center rounded-full ${washClass}`}
    >
      <Icon icon={icon} color={color} size={18} />
    </View>
  );
}
