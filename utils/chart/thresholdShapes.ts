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
const LABEL_SEARCH_STEP = 12;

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

/** Always includes startX. */
function listOffsets(startX: number, endX: number): number[] {
  const stepCount = Math.max(
    0,
    Math.floor((endX - startX) / LABEL_SEARCH_STEP),
  );
  return Array.from(
    { length: stepCount + 1 },
    (_value, index) => startX + index * LABEL_SEARCH_STEP,
  );
}

/** In order of preference: the out-of-range side of the line, then the start of the line. */
function listLabelCandidates(
  text: string,
  { bound, value, spans }: ChartThreshold,
  { plotArea, getX, getY }: ChartLayout,
  fontSize: number,
): ChartLabel[] {
  const aboveY = getY(value) - LABEL_GAP;
  const belowY = getY(value) + fontSize + 1;
  const baselines = bound === "max" ? [aboveY, belowY] : [belowY, aboveY];
  const maxX = plotArea.right - estimateTextWidth(text, fontSize);
  if (maxX < plotArea.left) return [];
  const offsets = spans.flatMap(({ from, to }) =>
    listOffsets(
      Math.min(getX(from) + LABEL_GAP, maxX),
      Math.min(getX(to), maxX),
    ),
  );
  return baselines.flatMap((y) =>
    offsets.map((x) => ({
      kind: "threshold-label",
      text,
      x: roundCoordinate(x),
      y: roundCoordinate(y),
      textAnchor: "start",
      fill: "danger",
    })),
  );
}

/** Returns the first of the candidates that cover the fewest obstacles. */
function selectClearestLabel(
  candidates: ChartLabel[],
  obstacles: Bounds[],
  fontSize: number,
): ChartLabel {
  const overlapCounts = candidates.map((label) =>
    countOverlaps(label, obstacles, fontSize),
  );
  return candidates[overlapCounts.indexOf(Math.min(...overlapCounts))];
}

function countOverlaps(
  label: ChartLabel,
  obstacles: Bounds[],
  fontSize: number,
): number {
  const labelBounds = getLabelBounds(label, fontSize);
  return obstacles.filter((bounds) => areBoundsOverlapping(bounds, labelBounds))
    .length;
}

/** Labels avoid seriesBounds where they can and never overlap each other; one with no free position is left out. */
export function createThresholdShapes(
  thresholds: ChartThreshold[],
  seriesBounds: Bounds[],
  layout: ChartLayout,
  fontSize: number,
): ChartShapes {
  const labels: ChartLabel[] = [];
  for (const threshold of thresholds) {
    const usedBounds = labels.map((label) => getLabelBounds(label, fontSize));
    const freeCandidates = threshold.labelTexts
      .map((text) =>
        listLabelCandidates(text, threshold, layout, fontSize).filter(
          (label) => countOverlaps(label, usedBounds, fontSize) === 0,
        ),
      )
      .find((candidates) => candidates.length > 0);
    if (freeCandidates)
      labels.push(selectClearestLabel(freeCandidates, seriesBounds, fontSize));
  }
  return {
    paths: thresholds.map((threshold) =>
      createThresholdPath(threshold, layout),
    ),
    labels,
  };
}
