import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { getAcclimationSensors } from "@/database/locations/acclimationSensors";
import {
  createReadings,
  repeatValue,
  START_TIME,
} from "@/test/readings/seriesFixture";
import { assessAcclimation } from "@/utils/acclimation/assessAcclimation";

export function getDayStart(dayIndex: number) {
  return START_TIME + dayIndex * DAY_SECONDS;
}

/** Hourly readings with one RH value a day, and a last reading at the end of the last day. */
export function createDays(
  dailyRhValues: (number | null)[],
  { firstDayIndex = 0, tempC = 21 } = {},
) {
  const rhValues = dailyRhValues.flatMap((rh) => repeatValue(rh, 24));
  return createReadings([...rhValues, dailyRhValues.at(-1)], {
    from: getDayStart(firstDayIndex),
    intervalSeconds: HOUR_SECONDS,
    tempC,
  });
}

export async function assessAtDay(
  { database, location },
  dayIndex: number,
  tempUnit = "C",
) {
  const asOf = getDayStart(dayIndex);
  const sensors = await database.read((db) =>
    getAcclimationSensors(db, location.id, asOf),
  );
  return assessAcclimation(sensors, location, asOf, tempUnit);
}
