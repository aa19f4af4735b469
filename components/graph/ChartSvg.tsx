import type { ReactNode } from "react";
import Svg, { Path, Text } from "react-native-svg";

import { FONT_FAMILIES, TYPE_SCALE } from "@/constants/theme";
import { useThemeColors } from "@/hooks/useThemeColors";
import type { ChartShapes } from "@/utils/chart/chartShapes";

export const CHART_FONT_SIZE = TYPE_SCALE.label.fontSize;

interface ChartSvgProps extends Partial<ChartShapes> {
  width: number;
  height: number;
}

export function ChartSvg({
  width,
  height,
  paths = [],
  labels = [],
}: ChartSvgProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg width={width} height={height}>
      {paths.map(({ kind, stroke, fill, ...attributes }, index) => (
        <Path
          key={`${kind}-${index}`}
          testID={kind}
          stroke={colors[stroke]}
          fill={fill ? colors[fill] : "none"}
          strokeLinejoin="round"
          {...attributes}
        />
      ))}
      {labels.map(({ kind, text, fill, ...attributes }, index) => (
        <Text
          key={`${kind}-${index}`}
          testID={kind}
          fill={colors[fill]}
          fontFamily={FONT_FAMILIES.regular}
          fontSize={CHART_FONT_SIZE}
          {...attributes}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}
