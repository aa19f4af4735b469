import { DAY_SECONDS, MIN_TIME } from "@/constants/time";
import {
  countSubpaths,
  createDailyRun,
  createGeometry,
  createSegment,
  FONT_SIZE,
  getLabels,
  getLabelTexts,
  getPaths,
  START_TIME,
} from "@/test/chart/chartFixtures";
import {
  areBoundsOverlapping,
  getLabelBounds,
} from "@/utils/chart/chartShapes";

function createSegmentWithMaxRh(max: number, overrides = {}) {
  return createSegment({ limits: { rh: { min: null, max } }, ...overrides });
}

const FLOOR = { seriesId: 2, channel: "floor" };
const SUBFLOOR = { seriesId: 3, channel: "subfloor" };

test("the axis includes a maximum of 60 when the values are 40 to 45", () => {
  const geometry = createGeometry({
    segments: [createSegmentWithMaxRh(60)],
    runs: [createDailyRun([40, 45])],
  });

  expect(getLabelTexts(geometry, "value-tick")).toContain("60");
});

test("a limit that every line has is drawn once", () => {
  const geometry = createGeometry({
    segments: [createSegmentWithMaxRh(60), createSegmentWithMaxRh(60, FLOOR)],
  });

  expect(countSubpaths(geometry, "threshold-line")).toBe(1);
  expect(getLabelTexts(geometry, "threshold-label")).toEqual(["Max 60 %"]);
});

test("a limit of one channel names the channel", () => {
  const geometry = createGeometry({
    segments: [createSegment(), createSegmentWithMaxRh(60, FLOOR)],
  });

  expect(getLabelTexts(geometry, "threshold-label")).toEqual([
    "Max 60 % · Floor",
  ]);
});

test("a limit of one of two loggers on a channel names the logger", () => {
  const geometry = createGeometry({
    segments: [
      createSegment(),
      createSegmentWithMaxRh(60, { seriesId: 2, loggerName: "Hall" }),
    ],
  });

  expect(getLabelTexts(geometry, "threshold-label")).toEqual([
    "Max 60 % · Hall",
  ]);
});

test("a logger name that is wider than the plot is left out of the label", () => {
  const geometry = createGeometry({
    segments: [
      createSegment(),
      createSegmentWithMaxRh(60, { seriesId: 2, loggerName: "x".repeat(60) }),
    ],
  });

  expect(getLabelTexts(geometry, "threshold-label")).toEqual(["Max 60 %"]);
});

test("a temperature limit is labelled in the chosen unit", () => {
  const geometry = createGeometry({
    segments: [createSegment({ limits: { tempC: { min: 20, max: null } } })],
    quantity: "tempC",
    tempUnit: "F",
  });

  expect(getLabelTexts(geometry, "threshold-label")).toEqual(["Min 68 °F"]);
});

test("the labels of close limits do not overlap", () => {
  const geometry = createGeometry({
    segments: [
      createSegmentWithMaxRh(60),
      createSegmentWithMaxRh(60.5, FLOOR),
      createSegmentWithMaxRh(61, SUBFLOOR),
    ],
    runs: [createDailyRun([20, 90])],
  });

  const [first, second, third] = getLabels(geometry, "threshold-label").map(
    (label) => getLabelBounds(label, FONT_SIZE),
  );

  expect(areBoundsOverlapping(first, second)).toBe(false);
  expect(areBoundsOverlapping(first, third)).toBe(false);
  expect(areBoundsOverlapping(second, third)).toBe(false);
});

test("a label moves below its line when a series runs above it", () => {
  const geometry = createGeometry({
    segments: [createSegment({ limits: { rh: { min: 30, max: 60 } } })],
    runs: [createDailyRun([62, 62, 62, 62, 62, 62, 62])],
  });

  const [maxLabel] = getLabels(geometry, "threshold-label");

  expect(maxLabel.y).toBeGreaterThan(geometry.layout.getY(60));
});

test("a threshold line spans only its placement", () => {
  const span = {
    from: START_TIME + 2 * DAY_SECONDS,
    to: START_TIME + 4 * DAY_SECONDS,
  };
  const geometry = createGeometry({
    segments: [createSegmentWithMaxRh(60, { span })],
  });
  const { getX, getY } = geometry.layout;

  expect(getPaths(geometry, "threshold-line")[0].d).toBe(
    `M${getX(span.from)},${getY(60)}H${getX(span.to)}`,
  );
});

test("the limit of a placement that ended before the range is not drawn", () => {
  const geometry = createGeometry({
    segments: [
      createSegmentWithMaxRh(70, { span: { from: MIN_TIME, to: 0 } }),
      createSegmentWithMaxRh(60, { span: { from: 0, to: 2 * START_TIME } }),
    ],
  });

  expect(getLabelTexts(geometry, "threshold-label")).toEqual(["Max 60 %"]);
});
