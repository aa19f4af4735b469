import { saveThresholds } from "@/database/alerts/thresholds";
import {
  assessAtDay,
  createDays,
  getDayStart,
} from "@/test/acclimation/acclimationFixtures";
import { repeatValue } from "@/test/readings/seriesFixture";
import { openLocationHistory } from "@/test/support/locationHistory";

let history;

beforeEach(async () => {
  history = await openLocationHistory();
});

test("five days in the trade's range meet the guidance", async () => {
  await history.addLogger([createDays(repeatValue(45, 5))]);

  const { room } = await assessAtDay(history, 5, "F");

  expect(room).toEqual({
    status: "met",
    text: "The room has been in range for 5 days (30 % to 50 % RH, 60 °F to 80 °F).",
  });
});

test("an excursion restarts the count", async () => {
  await history.addLogger([createDays([...repeatValue(45, 7), 55, 45, 45])]);

  const { room } = await assessAtDay(history, 10);

  expect(room.status).toBe("notMet");
  expect(room.text).toContain("in range for 2 days");
});

test("a gap restarts the count", async () => {
  await history.addLogger([
    [
      ...createDays(repeatValue(45, 6)),
      ...createDays([45], { firstDayIndex: 9 }),
    ],
  ]);

  const { room } = await assessAtDay(history, 10);

  expect(room.status).toBe("incomplete");
  expect(room.text).toContain("in range for 1 day ");
});

test("days without an RH value do not count", async () => {
  await history.addLogger([createDays([...repeatValue(null, 8), 45, 45])]);

  const { room } = await assessAtDay(history, 10);

  expect(room.text).toContain("in range for 2 days");
});

test("readings from before the logger was placed do not count", async () => {
  await history.addLogger([createDays(repeatValue(45, 10))], {
    from: getDayStart(7),
  });

  const { room } = await assessAtDay(history, 10);

  expect(room.text).toContain("in range for 3 days");
});

test("readings after the assessed time are ignored", async () => {
  await history.addLogger([createDays([...repeatValue(45, 7), 70, 70])]);

  const { room } = await assessAtDay(history, 6);

  expect(room.text).toContain("in range for 6 days");
});

test("a run longer than the examined period is a lower bound", async () => {
  await history.addLogger([createDays(repeatValue(45, 70))]);

  const { room } = await assessAtDay(history, 70);

  expect(room.text).toContain("in range for at least 60 days");
});

test("a room that is too cold is out of range", async () => {
  await history.addLogger([createDays([45], { tempC: 10 })]);

  const { room } = await assessAtDay(history, 1);

  expect(room).toEqual({
    status: "notMet",
    text: "The room is out of range: temperature is 10.0 °C (range: 15.6 °C to 26.7 °C).",
  });
});

test("the logger's own threshold replaces the trade's range", async () => {
  const logger = await history.addLogger([createDays(repeatValue(55, 6))]);
  const threshold = {
    channel: "ambient",
    metric: "rh",
    max: 60,
    enabled: true,
  };
  await history.database.write((db) =>
    saveThresholds(db, logger.id, [threshold], getDayStart(6)),
  );

  const { room } = await assessAtDay(history, 6);

  expect(room.text).toContain("in range for 6 days (up to 60 % RH");
});

test("the sensor with the shorter run decides", async () => {
  await history.addLogger([createDays(repeatValue(45, 6))]);
  await history.addLogger([createDays([45, 45, 25, 45, 45, 45])]);

  const { room } = await assessAtDay(history, 6);

  expect(room.text).toContain("in range for 3 days");
});

test("week-old readings in range give their age and no all-clear", async () => {
  await history.addLogger([createDays(repeatValue(45, 6))]);

  const { room } = await assessAtDay(history, 13);

  expect(room.status).toBe("stale");
  expect(room.text).toContain("is 7 d old");
});

test("a logger that has left the location is not assessed", async () => {
  await history.addLogger([createDays(repeatValue(45, 10))], {
    to: getDayStart(8),
  });

  const { room } = await assessAtDay(history, 10);

  expect(room.text).toBe("There are no readings of the room.");
});
