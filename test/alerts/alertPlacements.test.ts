import {
  countUnacknowledgedAlerts,
  listOpenAlerts,
} from "@/database/alerts/alertEvents";
import { realignAlerts } from "@/database/alerts/alertRealignment";
import {
  listLoggerPlacements,
  updateChannelLabel,
  updatePlacementSpan,
} from "@/database/locations/placements";
import { updateLogger } from "@/database/loggers/loggers";
import { createAlertFixture, getTime } from "@/test/alerts/alertFixture";
import { seedLocation } from "@/test/support/databaseFixtures";

const MOVE_TIME = getTime("10:00");

/** The logger has an RH max of 60 and has been at location A since its oldest record. */
async function createPlacedFixture() {
  const fixture = await createAlertFixture();
  for (const id of ["A", "B"])
    await seedLocation(fixture.database, { id, name: `Job ${id}` });
  await fixture.moveLogger("A");
  return fixture;
}

describe("a breach that is open when the logger moves", () => {
  async function createMovedFixture() {
    const fixture = await createPlacedFixture();
    await fixture.sendLive(getTime("09:50"), [62]);
    await fixture.moveLogger("B", MOVE_TIME);
    return fixture;
  }

  test("ends at the move", async () => {
    const fixture = await createMovedFixture();
    expect(await fixture.listAlerts("A")).toMatchObject([
      { endedAt: MOVE_TIME, endReason: "move" },
    ]);
  });

  test("does not show at the new location", async () => {
    const { database } = await createMovedFixture();
    expect(await database.read((db) => listOpenAlerts(db, "B"))).toEqual([]);
    expect(await database.read(countUnacknowledgedAlerts)).toEqual({
      totalCount: 1,
      countByLocationId: { A: 1 },
    });
  });

  test("gives the new location its own event and notification", async () => {
    const fixture = await createMovedFixture();
    await fixture.sendLive(MOVE_TIME, [64]);
    expect(await fixture.listAlerts("B")).toMatchObject([
      { value: 64, endedAt: null },
    ]);
    expect(fixture.notices.map(({ segment }) => segment.locationId)).toEqual([
      "A",
      "B",
    ]);
  });

  test("stays two events after a download across the move", async () => {
    const fixture = await createMovedFixture();
    await fixture.sendLive(getTime("10:07"), [64]);
    await fixture.download(getTime("09:30"), [62, 62, 64, 64]);
    expect(await fixture.listAlerts()).toMatchObject([
      { locationName: "Job A", occurredAt: getTime("09:30"), peak: 62 },
      { locationName: "Job B", occurredAt: MOVE_TIME, peak: 64 },
    ]);
  });
});

describe("history downloaded after a move", () => {
  test("is judged by the limits that held at each location", async () => {
    const fixture = await createPlacedFixture();
    await fixture.moveLogger("B", MOVE_TIME);
    await fixture.saveThreshold({ max: 50 }, MOVE_TIME);
    await fixture.download(getTime("09:15"), [55, 62, 55, 55]);
    expect(await fixture.listAlerts()).toMatchObject([
      { locationName: "Job A", limit: 60, value: 62 },
      { locationName: "Job B", limit: 50, value: 55 },
    ]);
  });

  test("assigns a breach between two placements to no location", async () => {
    const fixture = await createPlacedFixture();
    await fixture.moveLogger(null, getTime("09:30"));
    await fixture.moveLogger("B", MOVE_TIME);
    await fixture.download(getTime("09:15"), [50, 80, 80, 50]);
    expect(await fixture.listAlerts()).toMatchObject([
      { locationName: null, value: 80 },
    ]);
  });
});

describe("a back-dated move", () => {
  test("splits a downloaded breach, and each location keeps only its own peak", async () => {
    const fixture = await createPlacedFixture();
    await fixture.download(getTime("09:30"), [62, 63, 70, 75, 50]);
    await fixture.moveLogger("B", MOVE_TIME);
    expect(await fixture.listAlerts()).toMatchObject([
      { locationName: "Job A", peak: 63, endedAt: MOVE_TIME },
      { locationName: "Job B", value: 70, peak: 75, endedAt: getTime("10:30") },
    ]);
  });

  test("gives a later live peak to the new location", async () => {
    const fixture = await createPlacedFixture();
    await fixture.sendLive(getTime("09:50"), [62]);
    await fixture.sendLive(getTime("10:07"), [75]);
    await fixture.moveLogger("B", MOVE_TIME);
    expect(await fixture.listAlerts()).toMatchObject([
      { locationName: "Job A", peak: 62 },
      { locationName: "Job B", peak: 75 },
    ]);
  });

  test("keeps the end that a live value showed", async () => {
    const fixture = await createPlacedFixture();
    await fixture.download(getTime("09:45"), [62, 62, 62]);
    await fixture.sendLive(getTime("10:20"), [50]);
    await fixture.moveLogger("B", MOVE_TIME);
    expect(await fixture.listAlerts("B")).toMatchObject([
      { endedAt: getTime("10:20") },
    ]);
  });

  test("keeps a breach that began soon after a live recovery", async () => {
    const fixture = await createPlacedFixture();
    await fixture.download(getTime("09:45"), [62, 62, 62]);
    await fixture.sendLive(getTime("10:20"), [50]);
    await fixture.download(getTime("10:30"), [70]);
    await fixture.moveLogger("B", MOVE_TIME);
    expect(await fixture.listAlerts("B")).toMatchObject([
      { peak: 62 },
      { peak: 70, endedAt: null },
    ]);
  });

  test("replays a breach longer than one chunk", async () => {
    const fixture = await createPlacedFixture();
    await fixture.download(getTime("09:45"), [...Array(2_500).fill(62), 75]);
    await fixture.moveLogger("B", MOVE_TIME);
    expect(await fixture.listAlerts("B")).toMatchObject([{ peak: 75 }]);
  });
});

test.each([
  { correctedTime: "09:45", expectedPeak: 61 },
  { correctedTime: "10:15", expectedPeak: 63 },
])(
  "correcting a 10:00 move to $correctedTime leaves one event per location",
  async ({ correctedTime, expectedPeak }) => {
    const fixture = await createPlacedFixture();
    await fixture.moveLogger("B", MOVE_TIME);
    await fixture.download(getTime("09:30"), [61, 62, 63, 64, 50]);
    const boundary = getTime(correctedTime);

    await fixture.database.write(async (db) => {
      const [first, second] = await listLoggerPlacements(db, fixture.logger.id);
      const spans = [
        { ...first, to: boundary },
        { ...second, from: boundary },
      ];
      // Placements cannot overlap, so the one that shrinks is corrected first.
      for (const span of boundary < MOVE_TIME ? spans : spans.reverse()) {
        await updatePlacementSpan(db, span, getTime("12:00"));
        await realignAlerts(db, fixture.logger.id);
      }
    });

    expect(await fixture.listAlerts()).toMatchObject([
      { locationName: "Job A", peak: expectedPeak, endedAt: boundary },
      { locationName: "Job B", peak: 64, occurredAt: boundary },
    ]);
  },
);

test("an alert keeps the nickname that the logger had at its location", async () => {
  const fixture = await createPlacedFixture();
  await fixture.sendLive(getTime("09:50"), [62]);
  await fixture.moveLogger("B", MOVE_TIME);
  await fixture.database.write((db) =>
    updateLogger(db, fixture.logger.id, { nickname: "Hall" }),
  );
  expect(await fixture.listAlerts("A")).toMatchObject([
    { loggerName: "Pantry wall" },
  ]);
});

test("an alert shows the placement's channel label", async () => {
  const fixture = await createPlacedFixture();
  await fixture.sendLive(getTime("09:50"), [62]);
  await fixture.database.write((db) =>
    updateChannelLabel(db, fixture.logger.id, "subfloor"),
  );
  expect(await fixture.listAlerts("A")).toMatchObject([
    { channel: "subfloor" },
  ]);
});
