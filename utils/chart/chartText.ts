import type { QuantityChart, SummarizedLine } from "@/types/chart.types";
import type { TimedValue } from "@/types/history.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Quantity } from "@/types/reading.types";
import type { ChartLabel } from "@/utils/chart/chartShapes";
import { formatDateTime } from "@/utils/timeFormat";
import { formatValue, getUnitSymbol } from "@/utils/valueFormat";

const CHART_TITLES: Record<Quantity, string> = {
  rh: "Relative humidity",
  tempC: "Temperature",
  woodMoisture: "Est. wood moisture",
  dewPointC: "Est. dew point",
};

/** "Relative humidity, %" */
export function formatChartTitle(
  quantity: Quantity,
  tempUnit: TempUnit,
): string {
  return `${CHART_TITLES[quantity]}, ${getUnitSymbol(quantity, tempUnit)}`;
}

function describeLine(
  { label, statistics: { min, mean, max } }: SummarizedLine,
  quantity: Quantity,
  tempUnit: TempUnit,
): string {
  const formatExtreme = ({ value, time }: TimedValue): string =>
    `${formatValue(value, quantity, tempUnit)} on ${formatDateTime(time)}`;
  return `${label}: mean ${formatValue(mean, quantity, tempUnit)}, lowest ${formatExtreme(min)}, highest ${formatExtreme(max)}.`;
}

/** The chart as text, for screen readers. */
export function describeChart(
  { quantity, lines }: QuantityChart,
  labels: ChartLabel[],
  tempUnit: TempUnit,
): string {
  return [
    `${CHART_TITLES[quantity]} graph.`,
    ...lines.map((line) => describeLine(line, quantity, tempUnit)),
    ...labels
      .filter(({ kind }) => kind === "threshold-label")
      .map(({ text }) => `Threshold: ${text}.`),
  ].join(" ");
}
