import { parseTime } from "@/test/support/databaseFixtures";
import { formatSelectedRange } from "@/utils/historyFilter";

const NOW = parseTime("2026-03-20T12:00:00-04:00");
const PARTIAL_DAYS = {
  from: parseTime("2026-03-07T10:30:00-05:00"),
  to: parseTime("2026-03-14T11:30:00-04:00"),
};
const WHOLE_DAYS = {
  from: parseTime("2026-03-07T00:00:00-05:00"),
  to: parseTime("2026-03-10T00:00:00-04:00"),
};

test("a preset is labelled with its dates", () => {
  expect(formatSelectedRange("7d", PARTIAL_DAYS, NOW)).toBe("7 Mar – 14 Mar");
});

test("a custom range is labelled with its first and last day", () => {
  expect(formatSelectedRange(WHOLE_DAYS, WHOLE_DAYS, NOW)).toBe(
    "7 Mar – 9 Mar",
  );
});

test("a zoomed span is labelled with its times", () => {
  expect(formatSelectedRange(PARTIAL_DAYS, PARTIAL_DAYS, NOW)).toBe(
    "7 Mar, 10:30 – 14 Mar, 11:30",
  );
});

test("a range that ends in the current year and starts before it names both years", () => {
  const range = {
    ...PARTIAL_DAYS,
    from: parseTime("2025-07-17T12:00:00-04:00"),
  };
  expect(formatSelectedRange("all", range, NOW)).toBe(
    "17 Jul 2025 – 14 Mar 2026",
  );
});
