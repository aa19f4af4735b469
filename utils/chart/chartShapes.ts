// The two primitives of a chart. Renderers map them to SVG <path> and <text> and resolve the colour names.
import type { ColorName } from "@/constants/theme";
import type { Bounds } from "@/types/chart.types";

export interface ChartPath {
  kind:
    | "grid"
    | "threshold-line"
    | "series-line"
    | "series-dots"
    | "legend-line"
    | "marker";
  /** SVG path data. */
  d: string;
  stroke: ColorName;
  strokeWidth: number;
  /** Undefined means fill="none". */
  fill?: ColorName;
  strokeDasharray?: string;
  transform?: string;
}

export interface ChartLabel {
  kind: "value-tick" | "time-tick" | "threshold-label";
  /** May contain a logger's nickname, so it must be escaped in markup. */
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  textAnchor: "start" | "middle" | "end";
  fill: ColorName;
}

export interface ChartShapes {
  /** In paint order. Labels are painted after all paths. */
  paths: ChartPath[];
  labels: ChartLabel[];
}

// Inter's digit width in em. SVG text cannot be measured before it is drawn.
const CHARACTER_WIDTH_EM = 0.6;
const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 } as const;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH_EM * fontSize;
}

export function getLabelBounds(label: ChartLabel, fontSize: number): Bounds {
  const width = estimateTextWidth(label.text, fontSize);
  const left = label.x - width * ANCHOR_OFFSETS[label.textAnchor];
  return {
    left,
    right: left + width,
    top: label.y - fontSize,
    bottom: label.y,
  };
}

export function areBoundsOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}
