import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { ChartCursor } from "@/components/graph/ChartCursor";
import { CHART_FONT_SIZE, ChartSvg } from "@/components/graph/ChartSvg";
import { SeriesLayer } from "@/components/graph/SeriesLayer";
import { useCursorGesture } from "@/components/graph/useCursorGesture";
import { usePinchZoom } from "@/components/graph/usePinchZoom";
import { usePreference } from "@/hooks/usePreference";
import type { QuantityChart } from "@/types/chart.types";
import type { TimeRange } from "@/types/common.types";
import { createChartGeometry } from "@/utils/chart/chartGeometry";
import { VALUE_LABEL_GAP } from "@/utils/chart/chartLayout";
import type { ChartPath } from "@/utils/chart/chartShapes";
import { describeChart } from "@/utils/chart/chartText";

interface ChartCanvasProps {
  chart: QuantityChart;
  range: TimeRange;
  width: number;
  height: number;
}

function isBackgroundPath({ kind }: ChartPath): boolean {
  return kind === "grid" || kind === "threshold-line";
}

export function ChartCanvas({
  chart,
  range,
  width,
  height,
}: ChartCanvasProps): ReactNode {
  const tempUnit = usePreference("tempUnit");
  const { layout, paths, labels } = useMemo(
    () =>
      createChartGeometry({
        ...chart,
        range,
        tempUnit,
        width,
        height,
        fontSize: CHART_FONT_SIZE,
        markersPerLine: 1,
      }),
    [chart, range, tempUnit, width, height],
  );
  const cursorGesture = useCursorGesture(layout);
  const pinchZoom = usePinchZoom(layout);
  const gesture = useMemo(
    () => Gesture.Simultaneous(cursorGesture, pinchZoom.gesture),
    [cursorGesture, pinchZoom.gesture],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={describeChart(chart, labels, tempUnit)}
      >
        <ChartSvg
          width={width}
          height={height}
          paths={paths.filter(isBackgroundPath)}
        />
        <SeriesLayer
          width={width}
          height={height}
          clipX={layout.plotArea.left - VALUE_LABEL_GAP}
          paths={paths.filter((path) => !isBackgroundPath(path))}
          pinchTransform={pinchZoom.transform}
        />
        <View className="pointer-events-none absolute inset-0 overflow-hidden">
          <ChartSvg width={width} height={height} labels={labels} />
          <ChartCursor chart={chart} layout={layout} />
        </View>
      </View>
    </GestureDetector>
  );
}
