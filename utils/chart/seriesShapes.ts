import type { Bounds, PlottedLine } from "@/types/chart.types";
import type { ChartLayout, ChartOptions } from "@/utils/chart/chartLayout";
import type { ChartPath } from "@/utils/chart/chartShapes";
import {
  createLinePath,
  createMarkerPath,
  getLineColor,
} from "@/utils/chart/lineStyles";

type Coordinates = [x: number, y: number];

interface SeriesShapes {
  /** One path of lines and one of dots for each line, then all markers. */
  paths: ChartPath[];
  /** The areas that the lines pass through. */
  bounds: Bounds[];
}

const MAX_BOUNDS_PER_RUN = 40;

// A circle of radius 2 around the current point, as two arcs. Zero-length strokes do not render on every platform.
const DOT_PATH_DATA = "m-2,0a2,2 0 1,0 4,0a2,2 0 1,0 -4,0";

function formatPoint([x, y]: Coordinates): string {
  return `${x},${y}`;
}

function createRunPaths(line: PlottedLine, runs: Coordinates[][]): ChartPath[] {
  const lineData = runs
    .filter((run) => run.length > 1)
    .map((run) => `M${run.map(formatPoint).join("L")}`);
  const dotData = runs
    .filter((run) => run.length === 1)
    .map(([point]) => `M${formatPoint(point)}${DOT_PATH_DATA}`);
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

/** Covers a run with at most MAX_BOUNDS_PER_RUN rectangles. */
function listRunBounds(run: Coordinates[]): Bounds[] {
  const chunkSize = Math.ceil(run.length / MAX_BOUNDS_PER_RUN);
  const runBounds: Bounds[] = [];
  for (let index = 0; index < run.length; index += chunkSize) {
    const points = run.slice(index, index + chunkSize + 1);
    const yCoordinates = points.map(([, y]) => y);
    runBounds.push({
      left: points[0][0],
      right: points[points.length - 1][0],
      top: Math.min(...yCoordinates),
      bottom: Math.max(...yCoordinates),
    });
  }
  return runBounds;
}

export function createSeriesShapes(
  { getX, getY }: ChartLayout,
  { lines, markersPerLine }: ChartOptions,
): SeriesShapes {
  const runsByLine = lines.map((line) =>
    line.runs
      .map((run) =>
        run.map(({ time, value }): Coordinates => [getX(time), getY(value)]),
      )
      .map(collapseTinyRun),
  );
  const runPaths = lines.flatMap((line, index) =>
    createRunPaths(line, runsByLine[index]),
  );
  const markerPaths = lines.flatMap((line, index) => {
    const phase = (index + 0.5) / lines.length;
    const points = selectMarkerPoints(
      runsByLine[index].flat(),
      markersPerLine,
      phase,
    );
    return points.map(([x, y]) => createMarkerPath(line, x, y));
  });
  return {
    paths: [...runPaths, ...markerPaths],
    bounds: runsByLine.flat().flatMap(listRunBounds),
  };
}
