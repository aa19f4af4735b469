import { LIGHT_COLORS } from "@/constants/theme";
import type { ChartLine, QuantityChart } from "@/types/chart.types";
import type { ReportContent, SensorFigures } from "@/types/report.types";
import { createChartGeometry } from "@/utils/chart/chartGeometry";
import type { ChartLabel, ChartPath } from "@/utils/chart/chartShapes";
import { formatChartTitle } from "@/utils/chart/chartText";
import {
  createLegendSwatch,
  LEGEND_SWATCH_SIZE,
} from "@/utils/chart/lineStyles";
import { type Markup, markup } from "@/utils/report/pdf/markup";

// In viewBox units, which are CSS pixels on Letter paper.
const CHART_WIDTH = 720;
const RH_CHART_HEIGHT = 215;
const CHART_HEIGHT = 150;
const FONT_SIZE = 10;
const MARKERS_PER_LINE = 5;

function renderPath({
  kind,
  d,
  stroke,
  strokeWidth,
  fill,
  strokeDasharray = "none",
  transform,
}: ChartPath): Markup {
  return markup`<path class="${kind}" d="${d}" fill="${fill ? LIGHT_COLORS[fill] : "none"}" stroke="${LIGHT_COLORS[stroke]}"
    stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}" stroke-linejoin="round" transform="${transform}"/>`;
}

function renderLabel({
  kind,
  text,
  x,
  y,
  textAnchor,
  fill,
}: ChartLabel): Markup {
  return markup`<text class="${kind}" x="${x}" y="${y}" text-anchor="${textAnchor}" fill="${LIGHT_COLORS[fill]}">${text}</text>`;
}

/** Names the line as the tables do. A logger that left and came back is one line and two sensors. */
function renderLegendItem(line: ChartLine, sensors: SensorFigures[]): Markup {
  const labels = sensors
    .filter(({ segment }) => line.segments.includes(segment))
    .map(({ label }) => label);
  const { width, height } = LEGEND_SWATCH_SIZE;
  return markup`<span class="legend"><svg width="${width}" height="${height}">${createLegendSwatch(line).map(renderPath)}</svg>${labels.join(", ")}</span>`;
}

export function renderChart(
  { quantity, lines }: QuantityChart,
  sensors: SensorFigures[],
  { period, tempUnit }: ReportContent,
): Markup {
  const height = quantity === "rh" ? RH_CHART_HEIGHT : CHART_HEIGHT;
  const { paths, labels } = createChartGeometry({
    lines,
    quantity,
    range: period,
    tempUnit,
    width: CHART_WIDTH,
    height,
    fontSize: FONT_SIZE,
    markersPerLine: MARKERS_PER_LINE,
  });
  return markup`<div class="block">
    <h3>${formatChartTitle(quantity, tempUnit)} ${lines.map((line) => renderLegendItem(line, sensors))}</h3>
    <svg class="chart" viewBox="0 0 ${CHART_WIDTH} ${height}" font-size="${FONT_SIZE}">${paths.map(renderPath)}${labels.map(renderLabel)}</svg>
  </div>`;
}
