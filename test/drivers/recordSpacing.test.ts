import { estimateIntervalSeconds } from "@/services/bluetooth/drivers/shared/recordSpacing";

test.each([
  ["timer error is removed", [0, 301, 601, 902], [300, 300, 300, 300]],
  ["a spacing below a minute is kept", [0, 6, 12], [6, 6, 6]],
  [
    "an interval change applies from its first record",
    [0, 60, 120, 1020, 1920],
    [60, 60, 60, 900, 900],
  ],
  [
    "a gap is not an interval",
    [0, 60, 120, 9000, 9060, 9120],
    [60, 60, 60, 60, 60, 60],
  ],
  [
    "a jump back is not an interval",
    [900, 960, 1020, 0, 60, 120],
    [60, 60, 60, 60, 60, 60],
  ],
  ["a single step yields the fallback", [0, 5000], [1800, 1800]],
  [
    "the spacing is capped at 24 h",
    [0, 200_000, 400_000],
    [86_400, 86_400, 86_400],
  ],
])("%s", (_description, times, expectedIntervals) => {
  const records = times.map((time) => ({ time }));

  const intervals = records.map((_, index) =>
    estimateIntervalSeconds(records, index, 1800),
  );

  expect(intervals).toEqual(expectedIntervals);
});
