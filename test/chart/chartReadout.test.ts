import { ALL_TIME, HOUR_SECONDS } from "@/constants/time";
import { findNearestReadings } from "@/database/readings/readingLookups";
import {
  createReadings,
  getReadingTime,
  openLoggerSeries,
} from "@/test/readings/seriesFixture";
import { createChartLines } from "@/utils/chart/chartLines";
import { createReadout, findLineReading } from "@/utils/chart/chartReadout";

async function readReadout(floorReadings, subfloorReadings, cursorTime) {
  const [floor, subfloor] = await openLoggerSeries("floor");
  await floor.saveDownload(floorReadings);
  await subfloor.saveDownload(subfloorReadings);
  const segments = [floor.segment, subfloor.segment];
  const readout = createReadout(
    await findNearestReadings(floor.db, segments, ALL_TIME, cursorTime),
    cursorTime,
  );
  const rhValues = createChartLines(segments, ALL_TIME).map(
    (line) => findLineReading(readout, line)?.rh ?? null,
  );
  return { time: readout.time, rhValues };
}

test("the readout snaps to the nearest stored readings", async () => {
  const readout = await readReadout(
    createReadings([40, 41, 42]),
    createReadings([50, 51, 52]),
    getReadingTime(1) + 200,
  );

  expect(readout).toEqual({ time: getReadingTime(1), rhValues: [41, 51] });
});

test("a line with a gap at the cursor has no value", async () => {
  const { rhValues } = await readReadout(
    createReadings([40, 41, 42, 43]),
    createReadings([50]),
    getReadingTime(3),
  );

  expect(rhValues).toEqual([43, null]);
});

test("a line with a longer interval has a value between its readings", async () => {
  const { rhValues } = await readReadout(
    createReadings([40, 41, 42, 43]),
    createReadings([50, 51], { intervalSeconds: 6 * HOUR_SECONDS }),
    getReadingTime(3),
  );

  expect(rhValues).toEqual([43, 50]);
});
