import { MIN_TIME } from "@/constants/time";
import { parseTime } from "@/test/support/databaseFixtures";
import { snapToBoundary } from "@/utils/locations/placementRules";
import { parseTimeOfDay } from "@/utils/timeInput";

const DAY = new Date("2026-03-03T10:07:37-05:00");

test.each([
  ["14:30", "14:30"],
  [" 9.05 ", "09:05"],
  ["930", "09:30"],
  ["0", "00:00"],
  ["2:30 PM", "14:30"],
  ["12 am", "00:00"],
  ["12pm", "12:00"],
])("%j is the local time %s", (timeText, expectedTime) => {
  expect(parseTimeOfDay(DAY, timeText)).toBe(
    parseTime(`2026-03-03T${expectedTime}:00-05:00`),
  );
});

test.each(["", "24:00", "9:60", "9:5", "13 pm", "noon"])(
  "%j is not a time",
  (timeText) => {
    expect(parseTimeOfDay(DAY, timeText)).toBeNull();
  },
);

test("a typed time snaps only to a placement boundary within its minute", () => {
  const placements = [{ from: MIN_TIME, to: 637 }];
  expect(snapToBoundary(600, placements)).toBe(637);
  expect(snapToBoundary(660, placements)).toBe(660);
});
