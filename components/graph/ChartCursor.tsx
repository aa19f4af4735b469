import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";

import {
  useGraphControls,
  useGraphReadout,
} from "@/components/graph/GraphInteractionContext";
import { useThemeColors } from "@/hooks/useThemeColors";
import type { Bounds, QuantityChart } from "@/types/chart.types";
import type { ChartLayout } from "@/utils/chart/chartLayout";
import { findLineReading } from "@/utils/chart/chartReadout";
import { getLineColor } from "@/utils/chart/lineStyles";
import { getQuantityValue } from "@/utils/woodMoisture";

const DOT_SIZE = 10;

/** Follows the finger on the UI thread, and rests on the readout's time. */
function CursorLine({
  restingX,
  plotArea,
}: {
  restingX: number;
  plotArea: Bounds;
}): ReactNode {
  const colors = useThemeColors();
  const { dragX } = useGraphControls();
  const { left, top, right, bottom } = plotArea;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(dragX.get() ?? restingX, left, right) }],
  }));
  return (
    <Animated.View
      style={[
        {
          position: "absolute",
          top,
          left: -0.5,
          width: 1,
          height: bottom - top,
          backgroundColor: colors.outline,
        },
        animatedStyle,
      ]}
    />
  );
}

interface ChartCursorProps {
  chart: QuantityChart;
  layout: ChartLayout;
}

export function ChartCursor({ chart, layout }: ChartCursorProps): ReactNode {
  const colors = useThemeColors();
  const readout = useGraphReadout();
  if (!readout) return null;
  return (
    <>
      <CursorLine
        restingX={layout.getX(readout.time)}
        plotArea={layout.plotArea}
      />
      {chart.lines.map((line) => {
        const reading = findLineReading(readout, line);
        const value = reading && getQuantityValue(reading, chart.quantity);
        if (!reading || value === null) return null;
        return (
          <View
            key={line.id}
            className="absolute left-0 top-0 rounded-full border-2 bg-surface"
            style={{
              width: DOT_SIZE,
              height: DOT_SIZE,
              transform: [
                { translateX: layout.getX(reading.recordedAt) - DOT_SIZE / 2 },
                { translateY: layout.getY(value) - DOT_SIZE / 2 },
              ],
              borderColor: colors[getLineColor(line)],
            }}
          />
        );
      })}
    </>
  );
}
