import {
  canZoomIn,
  createZoomStep,
  getZoomedRange,
} from "@/utils/chart/chartZoom";

const FULL_RANGE = { from: 0, to: 90_000 };

test("a step in is centred on the anchor time", () => {
  const range = getZoomedRange(
    FULL_RANGE,
    FULL_RANGE,
    createZoomStep("in", 40_000),
  );

  expect(range).toEqual({ from: 25_000, to: 55_000 });
});

test("a zoomed span stays inside the full range", () => {
  const range = getZoomedRange(
    FULL_RANGE,
    FULL_RANGE,
    createZoomStep("in", 89_000),
  );

  expect(range).toEqual({ from: 60_000, to: 90_000 });
});

test("a pinch keeps the anchor time under the fingers", () => {
  const request = { scale: 10, anchorTime: 18_000, anchorRatio: 0.2 };

  expect(getZoomedRange(FULL_RANGE, FULL_RANGE, request)).toEqual({
    from: 16_200,
    to: 25_200,
  });
});

test("a step out undoes a step in when the duration does not divide evenly", () => {
  const fullRange = { from: 0, to: 100_000 };
  const range = getZoomedRange(fullRange, fullRange, createZoomStep("in", 0));

  expect(getZoomedRange(range, fullRange, createZoomStep("out", 0))).toBeNull();
});

test("zooming in stops at ten minutes", () => {
  const request = { scale: 10_000, anchorTime: 0, anchorRatio: 0 };

  const range = getZoomedRange(FULL_RANGE, FULL_RANGE, request);

  expect(range).toEqual({ from: 0, to: 600 });
  expect(canZoomIn(range)).toBe(false);
});
