import type { Bound } from "@/types/alert.types";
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

/** The baseline of a label that lies just above `y` for a maximum, or just below it for a minimum. */
function getOuterBaseline(y: number, bound: Bound, fontSize: number): number {
  return roundCoordinate(bound === "max" ? y - LABEL_GAP : y + fontSize + 1);
}

/** In order of preference: the out-of-range side of the line, then the start of the line. */
function listLabelCandidates(
  text: string,
  { bound, value, spans }: ChartThreshold,
  { plotArea, getX, getY }: ChartLayout,
  fontSize: number,
): ChartLabel[] {
  const sides: Bound[] = bound === "max" ? ["max", "min"] : ["min", "max"];
  const baselines = sides.map((side) =>
    getOuterBaseline(getY(value), side, fontSize),
  );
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
      y,
      textAnchor: "start",
      fill: "danger",
    })),
  );
}

/** Moves each candidate past the series in its column, to the out-of-range side. Those nearest the threshold come first. */
function listOuterCandidates(
  candidates: ChartLabel[],
  { bound, value }: ChartThreshold,
  seriesBounds: Bounds[],
  { getY }: ChartLayout,
  fontSize: number,
): ChartLabel[] {
  const lineY = getY(value);
  return candidates
    .map((label) => {
      const { left, right } = getLabelBounds(label, fontSize);
      const column = seriesBounds.filter(
        (bounds) => bounds.left < right && left < bounds.right,
      );
      const edgeY =
        bound === "max"
          ? Math.min(lineY, ...column.map(({ top }) => top))
          : Math.max(lineY, ...column.map(({ bottom }) => bottom));
      return { ...label, y: getOuterBaseline(edgeY, bound, fontSize) };
    })
    .sort(
      (first, second) => Math.abs(first.y - lineY) - Math.abs(second.y - lineY),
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
    const isFree = (label: ChartLabel): boolean =>
      countOverlaps(label, usedBounds, fontSize) === 0;
    const candidates = threshold.labelTexts
      .map((text) =>
        listLabelCandidates(text, threshold, layout, fontSize).filter(isFree),
      )
      .find((textCandidates) => textCandidates.length > 0);
    if (!candidates) continue;
    labels.push(
      candidates.find(
        (label) => countOverlaps(label, seriesBounds, fontSize) === 0,
      ) ??
        listOuterCandidates(
          candidates,
          threshold,
          seriesBounds,
          layout,
          fontSize,
        ).find(isFree) ??
        selectClearestLabel(candidates, seriesBounds, fontSize),
    );
  }
  return {
    paths: thresholds.map((threshold) =>
      createThresholdPath(threshold, layout),
    ),
    labels,
  };
}
