import {
  createDailyRun,
  createGeometry,
  createSegment,
  getPaths,
  WEEK,
} from "@/test/chart/chartFixtures";
import { createChartLines } from "@/utils/chart/chartLines";

const TWO_AMBIENT_SEGMENTS = [
  createSegment(),
  createSegment({ seriesId: 2, loggerId: "logger-2", loggerName: "Hall" }),
];
const FLOOR_SEGMENTS = [
  createSegment({ seriesId: 3, channel: "floor" }),
  createSegment({ seriesId: 4, channel: "subfloor" }),
];

test("a line is labelled with its logger only when the channel is shared", () => {
  const lines = createChartLines(
    [...TWO_AMBIENT_SEGMENTS, ...FLOOR_SEGMENTS],
    WEEK,
  );

  expect(lines.map((line) => line.label)).toEqual([
    "Ambient · Pantry wall",
    "Ambient · Hall",
    "Floor",
    "Subfloor",
  ]);
});

test("two placements of one sensor on one channel form one line", () => {
  const middle = (WEEK.from + WEEK.to) / 2;
  const segments = [
    createSegment({ span: { from: WEEK.from, to: middle } }),
    createSegment({ span: { from: middle + 3600, to: WEEK.to } }),
  ];

  expect(createChartLines(segments, WEEK)).toMatchObject([{ segments }]);
});

test("two ambient loggers differ in colour and dash pattern", () => {
  const geometry = createGeometry({ segments: TWO_AMBIENT_SEGMENTS });

  const [first, second] = getPaths(geometry, "series-line");

  expect(second.stroke).not.toBe(first.stroke);
  expect(second.strokeDasharray).not.toBe(first.strokeDasharray);
});

test("every line has its own marker shape, for greyscale print", () => {
  const geometry = createGeometry({
    segments: [...TWO_AMBIENT_SEGMENTS, ...FLOOR_SEGMENTS],
  });

  const markerShapes = getPaths(geometry, "marker").map((path) => path.d);

  expect(new Set(markerShapes).size).toBe(4);
});

test("markers are spread along a line", () => {
  const geometry = createGeometry({
    runs: [createDailyRun([40, 41, 42, 43, 44, 45, 46])],
    markersPerLine: 4,
  });

  const positions = getPaths(geometry, "marker").map((path) => path.transform);

  expect(new Set(positions).size).toBe(4);
});
