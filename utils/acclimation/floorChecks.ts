import {
  MAX_DIFFERENCE_POINTS,
  MAX_STEADY_SPREAD_POINTS,
  TREND_DAY_COUNT,
} from "@/constants/acclimation";
import type {
  AcclimationCheck,
  AcclimationSensors,
  FloorSensor,
} from "@/types/acclimation.types";
import type { Location } from "@/types/location.types";
import { roundHalfAwayFromZero } from "@/utils/units";
import { getQuantityValue } from "@/utils/woodMoisture";

export type FloorConstruction = Pick<
  Location,
  "flooringType" | "subfloorMaterial"
>;

/** Figures are compared as they are displayed, so that a text never contradicts its status. */
function roundToTenths(value: number): number {
  return roundHalfAwayFromZero(value * 10) / 10;
}

function getSpread(values: number[]): number {
  return roundToTenths(Math.max(...values) - Math.min(...values));
}

function describeMovement(dailyMeans: number[]): string {
  const change = roundToTenths(
    dailyMeans[dailyMeans.length - 1] - dailyMeans[0],
  );
  if (Math.abs(change) <= MAX_STEADY_SPREAD_POINTS)
    return `up and down by ${getSpread(dailyMeans).toFixed(1)} points`;
  return `${change > 0 ? "up" : "down"} ${Math.abs(change).toFixed(1)} points`;
}

/** Judges the floor by the sensor whose daily means are furthest apart. */
export function checkFloorTrend(sensors: FloorSensor[]): AcclimationCheck {
  const completeMeans = sensors
    .map((sensor) => sensor.dailyMeans.filter((mean) => mean !== null))
    .filter((means) => means.length === TREND_DAY_COUNT)
    .sort((first, second) => getSpread(second) - getSpread(first));
  const movingMeans = completeMeans.find(
    (means) => getSpread(means) > MAX_STEADY_SPREAD_POINTS,
  );
  if (movingMeans) {
    return {
      status: "notMet",
      text: `The floor's moisture is still moving: ${describeMovement(movingMeans)} over ${TREND_DAY_COUNT} days.`,
    };
  }
  if (sensors.length === 0 || completeMeans.length < sensors.length) {
    return {
      status: "incomplete",
      text: `It takes floor readings from ${TREND_DAY_COUNT} days in a row to tell whether its moisture is still moving.`,
    };
  }
  return {
    status: "met",
    text: `The floor's moisture has been steady over the last ${TREND_DAY_COUNT} days.`,
  };
}

function listLatestMoistures(
  sensors: AcclimationSensors["subfloor"],
): number[] {
  return sensors
    .map(({ latestReading }) => getQuantityValue(latestReading, "woodMoisture"))
    .filter((moisture) => moisture !== null)
    .map(roundToTenths);
}

/** Compares the floor and subfloor sensors whose latest estimates are furthest apart. */
export function checkFloorDifference(
  { floor, subfloor }: AcclimationSensors,
  { flooringType, subfloorMaterial }: FloorConstruction,
): AcclimationCheck {
  const differences = listLatestMoistures(floor).flatMap((floorMoisture) =>
    listLatestMoistures(subfloor).map((subfloorMoisture) =>
      Math.abs(floorMoisture - subfloorMoisture),
    ),
  );
  if (differences.length === 0) {
    return {
      status: "incomplete",
      text: "It takes readings of both floor and subfloor to compare them.",
    };
  }
  const difference = roundToTenths(Math.max(...differences));
  const differenceText = `Floor and subfloor are ${difference.toFixed(1)} points apart`;
  if (!flooringType || !subfloorMaterial) {
    const condition = subfloorMaterial ? "" : ", if the subfloor is wood";
    return {
      status: "incomplete",
      text: `${differenceText}${condition}. The guidance is at most ${MAX_DIFFERENCE_POINTS.strip} for strip and ${MAX_DIFFERENCE_POINTS.plank} for plank.`,
    };
  }
  const maxDifference = MAX_DIFFERENCE_POINTS[flooringType];
  return {
    status: difference <= maxDifference ? "met" : "notMet",
    text: `${differenceText}. The guidance for ${flooringType} is at most ${maxDifference}.`,
  };
}
