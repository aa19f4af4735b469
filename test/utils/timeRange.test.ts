import { DAY_SECONDS } from "@/constants/time";
import { resolveRange } from "@/utils/timeRange";

const NOW = 1_800_000_000;

test.each([
  ["24h", 1],
  ["7d", 7],
  ["30d", 30],
] as const)(
  "the preset %s spans %i days and ends with the current second",
  (preset, dayCount) => {
    expect(resolveRange(preset, NOW)).toEqual({
      from: NOW + 1 - dayCount * DAY_SECONDS,
      to: NOW + 1,
    });
  },
);
