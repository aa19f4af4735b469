import { isWithinLimits, listBreachLabels } from "@/utils/live/liveStatus";
import { createLiveValue } from "@/utils/live/liveValue";
import { normalizeMeasurement } from "@/utils/readingIntake";

const LIMITS = { rh: { min: 30, max: 60 }, tempC: { min: 0, max: null } };

test.each([
  [[45], null],
  [[45, 46], "rising"],
  [[45, 45.1, 45.2, 45.3, 45.4], "rising"],
  [[49, 48, 47, 46, 45], "falling"],
  [[45, 45.2, 44.9, 45.1, 45.2], "steady"],
  [[45, 45, 50, 45, 45], "steady"],
  [[45, null, 46, null, 47], "rising"],
  [[45, 45, 45, 655.3, 45], "steady"],
])("the trend of RH %j is %s", (rhValues, expectedTrend) => {
  const measurements = rhValues.map((rh, index) => ({
    ...normalizeMeasurement({ tempC: 21, rh }),
    recordedAt: index,
  }));
  expect(createLiveValue(measurements).trends.rh).toBe(expectedTrend);
});

test.each([
  [{ rh: 60, tempC: 0 }, []],
  [{ rh: 62, tempC: 20 }, ["Above 60 %"]],
  [{ rh: 28, tempC: -1 }, ["Below 30 %", "Below 32 °F"]],
])("the breach labels of %j are %j", (measurement, expectedLabels) => {
  expect(listBreachLabels(measurement, LIMITS, "F")).toEqual(expectedLabels);
});

test("a value on its limit is within limits", () => {
  expect(isWithinLimits({ rh: 60, tempC: 0 }, LIMITS)).toBe(true);
});

test("a missing value is not within limits", () => {
  expect(isWithinLimits({ rh: null, tempC: 20 }, LIMITS)).toBe(false);
});

test("a series without limits is not within limits", () => {
  expect(isWithinLimits({ rh: 45, tempC: 20 }, {})).toBe(false);
});
