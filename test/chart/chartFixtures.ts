import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import { parseTime } from "@/test/support/databaseFixtures";
import { createChartGeometry } from "@/utils/chart/chartGeometry";
import { createChartLines } from "@/utils/chart/chartLines";

export const START_TIME = parseTime("2026-02-02T00:00:00-05:00");
export const WEEK = { from: START_TIME, to: START_TIME + 7 * DAY_SECONDS };
export const FONT_SIZE = 12;

export function createSegment(overrides = {}) {
  return {
    seriesId: 1,
    loggerId: "logger-1",
    loggerName: "Pantry wall",
    channel: "ambient",
    locationId: "location-1",
    span: ALL_TIME,
    limits: {},
    ...overrides,
  };
}

/** One point a day from START_TIME. */
export function createDailyRun(values: number[]) {
  return values.map((value, index) => ({
    time: START_TIME + index * DAY_SECONDS,
    value,
  }));
}

/** Plots the same runs for every line of `segments`. */
export function createGeometry({
  segments = [createSegment()],
  runs = [createDailyRun([40, 45])],
  range = WEEK,
  ...options
} = {}) {
  return createChartGeometry({
    lines: createChartLines(segments, range).map((line) => ({ ...line, runs })),
    quantity: "rh",
    range,
    tempUnit: "C",
    width: 330,
    height: 220,
    fontSize: FONT_SIZE,
    markersPerLine: 1,
    ...options,
  });
}

export function getPaths(geometry, kind: string) {
  return geometry.paths.filter((path) => path.kind === kind);
}

export function getLabels(geometry, kind: string) {
  return geometry.labels.filter((label) => label.kind === kind);
}

export function getLabelTexts(geometry, kind: string) {
  return getLabels(geometry, kind).map((label) => label.text);
}

/** Each absolute moveto starts one line or one dot. */
export function countSubpaths(geometry, kind: string) {
  return getPaths(geometry, kind).flatMap((path) => path.d.match(/M/g)).length;
}
