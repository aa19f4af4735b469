import { createAxisShapes } from "@/utils/chart/axisShapes";
import {
  type ChartLayout,
  type ChartOptions,
  createChartLayout,
} from "@/utils/chart/chartLayout";
import type { ChartShapes } from "@/utils/chart/chartShapes";
import { listChartThresholds } from "@/utils/chart/chartThresholds";
import { createSeriesShapes } from "@/utils/chart/seriesShapes";
import { createThresholdShapes } from "@/utils/chart/thresholdShapes";

export interface ChartGeometry extends ChartShapes {
  layout: ChartLayout;
}

/** Computes every shape of one chart, for react-native-svg and for the PDF's inline SVG. */
export function createChartGeometry(options: ChartOptions): ChartGeometry {
  const thresholds = listChartThresholds(options);
  const layout = createChartLayout(
    options,
    thresholds.map((threshold) => threshold.value),
  );
  const axisShapes = createAxisShapes(layout, options);
  const seriesShapes = createSeriesShapes(layout, options);
  const thresholdShapes = createThresholdShapes(
    thresholds,
    seriesShapes.bounds,
    layout,
    options.fontSize,
  );
  return {
    layout,
    paths: [
      ...axisShapes.paths,
      ...thresholdShapes.paths,
      ...seriesShapes.paths,
    ],
    labels: [...axisShapes.labels, ...thresholdShapes.labels],
  };
}
