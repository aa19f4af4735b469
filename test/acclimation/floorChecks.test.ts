import {
  assessAtDay,
  createDays,
} from "@/test/acclimation/acclimationFixtures";
import { repeatValue } from "@/test/readings/seriesFixture";
import { openLocationHistory } from "@/test/support/locationHistory";

// At 21 °C, wood settles at 7.70 % in 40 % RH, 9.25 in 50, 9.73 in 53, 9.82 in 53.5 and 10.97 in 60.
async function assessFloor({
  floorRhValues = repeatValue(40, 6),
  subfloorRh = 45,
  flooringType = "plank",
  subfloorMaterial = "wood",
  dayIndex = floorRhValues.length,
} = {}) {
  const history = await openLocationHistory({ flooringType, subfloorMaterial });
  await history.addLogger([createDays(repeatValue(40, dayIndex))]);
  await history.addLogger([
    createDays(floorRhValues),
    createDays(repeatValue(subfloorRh, floorRhValues.length)),
  ]);
  return assessAtDay(history, dayIndex);
}

describe("floor trend", () => {
  test("a drying floor is still moving", async () => {
    const { floorTrend } = await assessFloor({
      floorRhValues: [50, 50, 45, 40],
    });

    expect(floorTrend).toEqual({
      status: "notMet",
      text: "The floor's moisture is still moving: down 1.6 points over 4 days.",
    });
  });

  test("a floor that rose and fell back is still moving", async () => {
    const { floorTrend } = await assessFloor({
      floorRhValues: [40, 50, 50, 40],
    });

    expect(floorTrend.text).toContain("up and down by 1.6 points");
  });

  test("a floor that stopped moving four days ago is steady", async () => {
    const { floorTrend } = await assessFloor({
      floorRhValues: [60, 50, 41, 40, 40, 40],
    });

    expect(floorTrend.status).toBe("met");
  });

  test("three days of readings are too few", async () => {
    const { floorTrend } = await assessFloor({ floorRhValues: [40, 40, 40] });

    expect(floorTrend.status).toBe("incomplete");
  });
});

describe("floor against subfloor", () => {
  test.each([
    ["plank", "2.0", "met", 53],
    ["plank", "2.1", "notMet", 53.5],
    ["strip", "3.3", "met", 60],
    ["strip", "5.4", "notMet", 70],
  ])(
    "%s at %s points apart is %s",
    async (flooringType, differenceText, expectedStatus, subfloorRh) => {
      const { floorDifference } = await assessFloor({
        flooringType,
        subfloorRh,
      });

      expect(floorDifference.text).toContain(`${differenceText} points apart`);
      expect(floorDifference.status).toBe(expectedStatus);
    },
  );

  test("a concrete subfloor gets no figure", async () => {
    const { floorDifference } = await assessFloor({
      subfloorMaterial: "concrete",
    });

    expect(floorDifference.status).toBe("notApplicable");
    expect(floorDifference.text).not.toMatch(/\d/);
  });

  test("an unspecified floor gets both guidance figures and no verdict", async () => {
    const { floorDifference } = await assessFloor({ flooringType: null });

    expect(floorDifference.status).toBe("incomplete");
    expect(floorDifference.text).toContain("4 for strip and 2 for plank");
  });
});

describe("overall status", () => {
  test("is met when every check is met", async () => {
    expect((await assessFloor()).status).toBe("met");
  });

  test("is not met when one check is not met", async () => {
    expect((await assessFloor({ subfloorRh: 70 })).status).toBe("notMet");
  });

  test("is stale when only the floor's readings are old", async () => {
    expect((await assessFloor({ dayIndex: 10 })).status).toBe("stale");
  });
});
