import { line as createLineGenerator } from "d3-shape";

import type { PlottedLine } from "@/types/chart.types";
import type { ChartLayout, ChartOptions } from "@/utils/chart/chartLayout";
import type { ChartPath } from "@/utils/chart/chartShapes";
import {
  createLinePath,
  createMarkerPath,
  getLineColor,
} from "@/utils/chart/lineStyles";

type Coordinates = [x: number, y: number];

// A circle of radius 2 around the current point, as two arcs. Zero-length strokes do not render on every platform.
const DOT_PATH_DATA = "m-2,0a2,2 0 1,0 4,0a2,2 0 1,0 -4,0";

const generateLine = createLineGenerator();

function createRunPaths(line: PlottedLine, runs: Coordinates[][]): ChartPath[] {
  const lineData = runs
    .filter((run) => run.length > 1)
    .map((run) => generateLine(run));
  const dotData = runs
    .filter((run) => run.length === 1)
    .map(([[x, y]]) => `M${x},${y}${DOT_PATH_DATA}`);
  const color = getLineColor(line);
  const paths: ChartPath[] = [
    createLinePath(line, lineData.join("")),
    {
      kind: "series-dots",
      d: dotData.join(""),
      fill: color,
      stroke: color,
      strokeWidth: 1,
    },
  ];
  return paths.filter((path) => path.d !== "");
}

/** Reduces a run that spans under one unit in both directions to one point, since its stroke would be invisible. */
function collapseTinyRun(run: Coordinates[]): Coordinates[] {
  const [firstX, firstY] = run[0];
  const isTiny = run.every(
    ([x, y]) => Math.abs(x - firstX) < 1 && Math.abs(y - firstY) < 1,
  );
  return isTiny ? [run[0]] : run;
}

/** Evenly spaced points. `phase`, in [0, 1), staggers the markers of different lines. */
function selectMarkerPoints(
  points: Coordinates[],
  markerCount: number,
  phase: number,
): Coordinates[] {
  if (points.length <= markerCount) return points;
  const stride = points.length / markerCount;
  return Array.from(
    { length: markerCount },
    (_value, index) => points[Math.floor((index + phase) * stride)],
  );
}

/** One path of lines and one of dots for each line, then all markers. */
export function createSeriesPaths(
  { getX, getY }: ChartLayout,
  { lines, markersPerLine }: ChartOptions,
): ChartPath[] {
  const runPaths: ChartPath[] = [];
  const markerPaths: ChartPath[] = [];
  lines.forEach((line, index) => {
    const runs = line.runs
      .map((run) =>
        run.map(({ time, value }): Coordinates => [getX(time), getY(value)]),
      )
      .map(collapseTinyRun);
    const markerPoints = selectMarkerPoints(
      runs.flat(),
      markersPerLine,
      (index + 0.5) / lines.length,
    );
    runPaths.push(...createRunPaths(line, runs));
    markerPaths.push(
      ...markerPoints.map(([x, y]) => createMarkerPath(line, x, y)),
    );
  });
  return [...runPaths, ...markerPaths];
}
