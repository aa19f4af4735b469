import {
  symbol,
  symbolCircle,
  symbolCross,
  symbolDiamond,
  symbolSquare,
  symbolStar,
  symbolTriangle,
  symbolWye,
} from "d3-shape";

import { CHANNELS } from "@/constants/channels";
import type { ColorName } from "@/constants/theme";
import type { ChartLine } from "@/types/chart.types";
import type { ChartPath } from "@/utils/chart/chartShapes";

// The list lengths are pairwise coprime, so a combination repeats only after 84 lines.
const EXTRA_COLORS: ColorName[] = ["good", "ink", "caution", "outline"];
const EXTRA_DASH_PATTERNS = ["7 2", "2 2", "8 2 2 2"];
const MARKER_TYPES = [
  symbolCircle,
  symbolSquare,
  symbolTriangle,
  symbolDiamond,
  symbolCross,
  symbolStar,
  symbolWye,
];
const MARKER_AREA = 56;
const LINE_WIDTH = 1.75;

export const LEGEND_SWATCH_SIZE = { width: 24, height: 14 } as const;

export function getLineColor({ styleIndex }: ChartLine): ColorName {
  const extraIndex = styleIndex - CHANNELS.length;
  if (extraIndex < 0) return CHANNELS[styleIndex];
  return EXTRA_COLORS[extraIndex % EXTRA_COLORS.length];
}

function getDashPattern({ styleIndex }: ChartLine): string | undefined {
  const extraIndex = styleIndex - CHANNELS.length;
  if (extraIndex < 0) return undefined;
  return EXTRA_DASH_PATTERNS[extraIndex % EXTRA_DASH_PATTERNS.length];
}

export function createLinePath(line: ChartLine, d: string): ChartPath {
  return {
    kind: "series-line",
    d,
    stroke: getLineColor(line),
    strokeWidth: LINE_WIDTH,
    strokeDasharray: getDashPattern(line),
  };
}

/** The shape that identifies a line without colour, centred on (x, y). */
export function createMarkerPath(
  line: ChartLine,
  x: number,
  y: number,
): ChartPath {
  const markerType = MARKER_TYPES[line.styleIndex % MARKER_TYPES.length];
  return {
    kind: "marker",
    d: symbol(markerType, MARKER_AREA)() ?? "",
    fill: getLineColor(line),
    stroke: "surface",
    strokeWidth: 1,
    transform: `translate(${x} ${y})`,
  };
}

/** A sample of the line, for an SVG of LEGEND_SWATCH_SIZE. */
export function createLegendSwatch(line: ChartLine): ChartPath[] {
  const { width, height } = LEGEND_SWATCH_SIZE;
  return [
    {
      ...createLinePath(line, `M0,${height / 2}H${width}`),
      kind: "legend-line",
    },
    createMarkerPath(line, width / 2, height / 2),
  ];
}
