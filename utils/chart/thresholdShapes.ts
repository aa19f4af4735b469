import type { Bounds } from "@/types/chart.types";
import type { ChartLayout } from "@/utils/chart/chartLayout";
import {
  areBoundsOverlapping,
  type ChartLabel,
  type ChartPath,
  type ChartShapes,
  estimateTextWidth,
  getLabelBounds,
  roundCoordinate,
} from "@/utils/chart/chartShapes";
import type { ChartThreshold } from "@/utils/chart/chartThresholds";

const LABEL_GAP = 4;
const LABEL_SEARCH_STEP = 8;

function createThresholdPath(
  { value, spans }: ChartThreshold,
  { getX, getY }: ChartLayout,
): ChartPath {
  return {
    kind: "threshold-line",
    d: spans
      .map(({ from, to }) => `M${getX(from)},${getY(value)}H${getX(to)}`)
      .join(""),
    stroke: "danger",
    strokeWidth: 1,
    strokeDasharray: "4 4",
  };
}

/** From startX rightwards. Empty when the text is wider than the plot. */
function listLabelOffsets(
  startX: number,
  textWidth: number,
  plotArea: Bounds,
): number[] {
  const maxX = plotArea.right - textWidth;
  if (maxX < plotArea.left) return [];
  const offsets: number[] = [];
  for (let x = Math.min(startX, maxX); x <= maxX; x += LABEL_SEARCH_STEP)
    offsets.push(x);
  return offsets;
}

/** In order of preference: the longer text, the out-of-range side of the line, the start of the line. */
function listLabelCandidates(
  { bound, value, spans, labelTexts }: ChartThreshold,
  { plotArea, getX, getY }: ChartLayout,
  fontSize: number,
): ChartLabel[] {
  const startX = getX(spans[0].from) + LABEL_GAP;
  const aboveY = getY(value) - LABEL_GAP;
  const belowY = getY(value) + fontSize + 1;
  const baselines = bound === "max" ? [aboveY, belowY] : [belowY, aboveY];
  return labelTexts.flatMap((text) => {
    const textWidth = estimateTextWidth(text, fontSize);
    return baselines.flatMap((y) =>
      listLabelOffsets(startX, textWidth, plotArea).map((x) => ({
        kind: "threshold-label",
        text,
        x: roundCoordinate(x),
        y: roundCoordinate(y),
        textAnchor: "start",
        fill: "danger",
      })),
    );
  });
}

/** A threshold whose label has no free position keeps its line and loses the label. */
export function createThresholdShapes(
  thresholds: ChartThreshold[],
  layout: ChartLayout,
  fontSize: number,
): ChartShapes {
  const labels: ChartLabel[] = [];
  for (const threshold of thresholds) {
    const usedBounds = labels.map((label) => getLabelBounds(label, fontSize));
    const label = listLabelCandidates(threshold, layout, fontSize).find(
      (candidate) =>
        !usedBounds.some((bounds) =>
          areBoundsOverlapping(bounds, getLabelBounds(candidate, fontSize)),
        ),
    );
    if (label) labels.push(label);
  }
  return {
    paths: thresholds.map((threshold) =>
      createThresholdPath(threshold, layout),
    ),
    labels,
  };
}
