import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { ColorDot } from "@/components/shared/ColorDot";
import { type Tone, TONE_STYLES } from "@/components/shared/tones";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/theme";

interface StatusPillProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
}

export function StatusPill({
  label,
  tone,
  hasDot = false,
}: StatusPillProps): ReactNode {
  const { color, washClass } = TONE_STYLES[tone];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${washClass}`}
    >
      {hasDot && <ColorDot color={color} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}
