import type { ReactNode } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import {
  type ColorName,
  FONT_FAMILIES,
  type TYPE_SCALE,
} from "@/constants/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

type TextVariant = keyof typeof TYPE_SCALE;
type FontWeight = keyof typeof FONT_FAMILIES;

const VARIANTS: Record<
  TextVariant,
  { className: string; weight: FontWeight; maxScale: number }
> = {
  label: {
    className: "text-label uppercase tracking-[0.4px]",
    weight: "semibold",
    maxScale: 2,
  },
  caption: { className: "text-caption", weight: "regular", maxScale: 2 },
  body: { className: "text-body", weight: "regular", maxScale: 2 },
  heading: { className: "text-heading", weight: "bold", maxScale: 2 },
  title: { className: "text-title", weight: "bold", maxScale: 1.5 },
  value: { className: "text-value", weight: "bold", maxScale: 1.5 },
  live: { className: "text-live", weight: "bold", maxScale: 1.2 },
};

const TABULAR_STYLE: TextStyle = { fontVariant: ["tabular-nums"] };

interface AppTextProps extends Omit<TextProps, "style"> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** Uses equal-width digits, so that a changing value does not shift. */
  isNumeric?: boolean;
}

export function AppText({
  variant = "body",
  weight = VARIANTS[variant].weight,
  color = "ink",
  isNumeric = false,
  className = "",
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...textProps}
      className={`${VARIANTS[variant].className} ${className}`}
      style={[
        { color: colors[color], fontFamily: FONT_FAMILIES[weight] },
        isNumeric && TABULAR_STYLE,
      ]}
    />
  );
}
