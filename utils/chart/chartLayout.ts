import { scaleLinear } from "d3-scale";

import { MINUTE_SECONDS } from "@/constants/time";
import type { Bounds, PlottedLine } from "@/types/chart.types";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Quantity } from "@/types/reading.types";
import { estimateTextWidth, roundCoordinate } from "@/utils/chart/chartShapes";
import { isTemperature, toDisplayValue } from "@/utils/units";

export interface ChartOptions {
  lines: PlottedLine[];
  quantity: Quantity;
  /** Must be finite: narrow "all" to the extent of the readings first. */
  range: TimeRange;
  tempUnit: TempUnit;
  width: number;
  height: number;
  fontSize: number;
  /** Markers identify a line without colour. Greyscale print needs several. */
  markersPerLine: number;
}

export interface ChartLayout {
  plotArea: Bounds;
  /** The range on the time axis, at least MIN_AXIS_SECONDS long. */
  axisRange: TimeRange;
  valueTicks: { text: string; y: number }[];
  getX(time: EpochSeconds): number;
  /** `value` is in °C or %. */
  getY(value: number): number;
  /** Clamped to axisRange. */
  getTime(x: number): EpochSeconds;
}

export const MIN_AXIS_SECONDS = 10 * MINUTE_SECONDS;
export const VALUE_LABEL_GAP = 5;

// In the displayed unit. Keeps sensor noise from filling the chart and the ticks whole numbers.
const MIN_VALUE_SPAN = 4;
const MAX_VALUE_TICK_COUNT = 5;
const MARKER_CLEARANCE = 6;
// A fixed axis width aligns the time axes of stacked charts.
const WIDEST_VALUE_LABEL = "100";

/** Widens [low, high] about its centre to at least minSpan. */
function widenInterval(
  low: number,
  high: number,
  minSpan: number,
): [number, number] {
  const padding = Math.max(0, minSpan - (high - low)) / 2;
  return [low - padding, high + padding];
}

function getValueDomain(
  { lines, quantity, tempUnit }: ChartOptions,
  limitValues: number[],
): [number, number] {
  const values = lines
    .flatMap((line) => line.runs.flat().map((point) => point.value))
    .concat(limitValues)
    .map((value) => toDisplayValue(value, quantity, tempUnit));
  if (values.length === 0) return [0, MIN_VALUE_SPAN];
  return widenInterval(
    values.reduce((first, second) => Math.min(first, second)),
    values.reduce((first, second) => Math.max(first, second)),
    MIN_VALUE_SPAN,
  );
}

/** The value axis includes every plotted value and `limitValues`, which are in °C or %. */
export function createChartLayout(
  options: ChartOptions,
  limitValues: number[],
): ChartLayout {
  const { quantity, range, tempUnit, width, height, fontSize } = options;
  const plotArea = {
    left:
      Math.ceil(estimateTextWidth(WIDEST_VALUE_LABEL, fontSize)) +
      VALUE_LABEL_GAP,
    top: 0,
    right: width - MARKER_CLEARANCE,
    bottom: height - 2 * fontSize,
  };
  const [from, to] = widenInterval(range.from, range.to, MIN_AXIS_SECONDS).map(
    Math.floor,
  );
  const timeScale = scaleLinear(
    [from, to],
    [plotArea.left, plotArea.right],
  ).clamp(true);

  // The inset leaves room for a threshold label beyond the outermost limit.
  const inset = 1.5 * fontSize;
  const valueScale = scaleLinear(getValueDomain(options, limitValues), [
    plotArea.bottom - inset,
    plotArea.top + inset,
  ]);
  const tickDomain = [plotArea.bottom, plotArea.top + fontSize / 2].map(
    valueScale.invert,
  );
  const valueTicks = scaleLinear()
    .domain(tickDomain)
    .ticks(Math.min(MAX_VALUE_TICK_COUNT, plotArea.bottom / (3 * fontSize)))
    .filter((tick) => isTemperature(quantity) || (tick >= 0 && tick <= 100))
    .map((tick) => ({
      text: String(tick),
      y: roundCoordinate(valueScale(tick)),
    }));

  return {
    plotArea,
    axisRange: { from, to },
    valueTicks,
    getX: (time) => roundCoordinate(timeScale(time)),
    getY: (value) =>
      roundCoordinate(valueScale(toDisplayValue(value, quantity, tempUnit))),
    getTime: (x) => Math.min(to - 1, Math.round(timeScale.invert(x))),
  };
}
