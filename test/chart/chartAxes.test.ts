import { DAY_SECONDS } from "@/constants/time";
import {
  createDailyRun,
  createGeometry,
  FONT_SIZE,
  getLabels,
  getLabelTexts,
  START_TIME,
  WEEK,
} from "@/test/chart/chartFixtures";
import { parseTime } from "@/test/support/databaseFixtures";
import { getLabelBounds } from "@/utils/chart/chartShapes";

function createRange(isoStart: string, dayCount: number) {
  const from = parseTime(isoStart);
  return { from, to: from + Math.round(dayCount * DAY_SECONDS) };
}

describe("value axis", () => {
  test("has round ticks in Fahrenheit", () => {
    const geometry = createGeometry({
      quantity: "tempC",
      tempUnit: "F",
      runs: [createDailyRun([15.5, 26.7])],
    });

    expect(getLabelTexts(geometry, "value-tick").join()).toBe("60,65,70,75,80");
  });

  test("plots 20 °C on the 68 °F tick", () => {
    const { layout } = createGeometry({
      quantity: "tempC",
      tempUnit: "F",
      runs: [createDailyRun([20, 20])],
    });

    expect(layout.valueTicks).toContainEqual({
      text: "68",
      y: layout.getY(20),
    });
  });

  test("has no RH tick above 100", () => {
    const geometry = createGeometry({ runs: [createDailyRun([100, 100])] });

    expect(getLabelTexts(geometry, "value-tick").at(-1)).toBe("100");
  });
});

describe("time axis", () => {
  test.each([
    ["2026-03-05T12:00:00-05:00", "8", "2026-03-08T00:00:00-05:00"],
    ["2026-03-05T12:00:00-05:00", "9", "2026-03-09T00:00:00-04:00"],
    ["2026-10-29T12:00:00-04:00", "1 Nov", "2026-11-01T00:00:00-04:00"],
    ["2026-10-29T12:00:00-04:00", "2", "2026-11-02T00:00:00-05:00"],
  ])(
    "in the week from %s, tick %s is at local midnight",
    (isoStart, text, isoMidnight) => {
      const geometry = createGeometry({ range: createRange(isoStart, 7) });

      expect(getLabels(geometry, "time-tick")).toContainEqual(
        expect.objectContaining({
          text,
          x: geometry.layout.getX(parseTime(isoMidnight)),
        }),
      );
    },
  );

  test.each([
    [1, "12:00,18:00,21 Nov,06:00"],
    [30, "22 Nov,29,6 Dec,13,20"],
    [150, "Dec,2027,Feb,Mar,Apr"],
    [1500, "2027,2028,2029,2030"],
  ])("labels %d days as %s", (dayCount, expectedTexts) => {
    const range = createRange("2026-11-20T10:00:00-05:00", dayCount);

    expect(getLabelTexts(createGeometry({ range }), "time-tick").join()).toBe(
      expectedTexts,
    );
  });

  test.each([0.001, 0.05, 0.3, 1, 2, 3, 7, 14, 30, 90, 400, 4000])(
    "keeps the labels of %d days apart on a narrow chart",
    (dayCount) => {
      const range = createRange("2026-01-24T10:00:00-05:00", dayCount);
      const geometry = createGeometry({ range, width: 260 });

      const edges = getLabels(geometry, "time-tick")
        .map((label) => getLabelBounds(label, FONT_SIZE))
        .flatMap(({ left, right }) => [left, right]);

      expect(edges.length).toBeGreaterThanOrEqual(4);
      expect(edges).toEqual([...edges].sort((first, second) => first - second));
    },
  );

  test("centres a range of one second", () => {
    const range = { from: START_TIME, to: START_TIME + 1 };
    const { getX, plotArea } = createGeometry({ range }).layout;

    expect(getX(START_TIME)).toBeCloseTo((plotArea.left + plotArea.right) / 2);
  });

  test("maps a touch beyond the plot to a time inside the range", () => {
    const { getTime } = createGeometry().layout;

    expect([getTime(-50), getTime(5000)]).toEqual([WEEK.from, WEEK.to - 1]);
  });
});
