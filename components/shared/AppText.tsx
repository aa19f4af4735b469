import { memo, type ReactNode, use } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

import {
  type ColorName,
  DARK_COLORS,
  FONT_FAMILIES,
  LIGHT_COLORS,
  TYPE_SCALE,
} from "@/constants/theme";
import { ThemeContext } from "@/contexts/ThemeContext";

type TextVariant = keyof typeof TYPE_SCALE;
type FontWeight = keyof typeof FONT_FAMILIES;

const VARIANTS: Record<TextVariant, { weight: FontWeight; maxScale: number }> =
  {
    label: { weight: "semibold", maxScale: 2 },
    caption: { weight: "regular", maxScale: 2 },
    body: { weight: "regular", maxScale: 2 },
    heading: { weight: "bold", maxScale: 2 },
    title: { weight: "bold", maxScale: 1.5 },
    value: { weight: "bold", maxScale: 1.5 },
    live: { weight: "bold", maxScale: 1.2 },
  };

/** One style for each token, which sets `property` to the token's value. */
function createTokenStyles(
  property: "color" | "fontFamily",
  tokens: Record<string, string>,
): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(
      Object.entries(tokens).map(([name, value]) => [
        name,
        { [property]: value },
      ]),
    ),
  );
}

// A screen has hundreds of texts, so their styles are built once rather than resolved from classes in each.
const VARIANT_STYLES = StyleSheet.create({
  ...TYPE_SCALE,
  label: {
    ...TYPE_SCALE.label,
    textTransform: "uppercase",
    letterSpacing: 0.4,
  },
});
const WEIGHT_STYLES = createTokenStyles("fontFamily", FONT_FAMILIES);
const COLOR_STYLES = {
  light: createTokenStyles("color", LIGHT_COLORS),
  dark: createTokenStyles("color", DARK_COLORS),
};
const DIGIT_STYLES = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});

interface AppTextProps extends Omit<TextProps, "style"> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** Uses equal-width digits, so that a changing value does not shift. */
  isNumeric?: boolean;
}

export const AppText = memo(function AppText({
  variant = "body",
  weight = VARIANTS[variant].weight,
  color = "ink",
  isNumeric = false,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = use(ThemeContext);
  return (
    <Text
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...textProps}
      // Skips NativeWind's wrapper component when there is no class to resolve.
      cssInterop={textProps.className !== undefined}
      style={[
        VARIANT_STYLES[variant],
        WEIGHT_STYLES[weight],
        COLOR_STYLES[theme][color],
        isNumeric && DIGIT_STYLES.tabular,
      ]}
    />
  );
});
