import { MAX_TIME, MIN_TIME } from "@/constants/time";
import { findLocationDetail } from "@/database/locations/locationSummaries";
import {
  createLocationTestApp,
  createMovedLoggerApp,
  createRhMaxChange,
  getMarchTime,
} from "@/test/locations/locationTestApp";

describe("assigning and moving a logger", () => {
  test("a first placement starts at the oldest record", async () => {
    const app = await createLocationTestApp();
    await app.saveSettings({ locationId: app.kitchen.id });
    await app.downloadHistory();
    expect(await app.countReadingsAt(app.kitchen)).toBe(96);
  });

  test("one download is divided between locations by recorded time", async () => {
    const app = await createMovedLoggerApp();
    expect(await app.countReadingsAt(app.kitchen)).toBe(48);
    expect(await app.countReadingsAt(app.gym)).toBe(24);
    expect(await app.countLoggerReadings()).toBe(96);
  });

  test("the new location has none of the previous location's values or alerts", async () => {
    const app = await createLocationTestApp();
    await app.saveSettings({
      locationId: app.kitchen.id,
      thresholdChanges: createRhMaxChange(10),
    });
    await app.downloadHistory();
    await app.clock.advance(60_000);
    await app.saveSettings({ locationId: app.gym.id });

    expect(await app.getSummary(app.gym)).toMatchObject({
      sensors: [{ reading: null }],
      unacknowledgedCount: 0,
    });
    expect(await app.getSummary(app.kitchen)).toMatchObject({
      loggers: [],
      unacknowledgedCount: 1,
    });
  });

  test("a closed placement keeps its nickname and limits when all change in one save", async () => {
    const app = await createLocationTestApp();
    await app.saveSettings({
      locationId: app.kitchen.id,
      nickname: "Pantry wall",
      thresholdChanges: createRhMaxChange(60),
    });
    await app.saveSettings({
      locationId: app.gym.id,
      nickname: "Centre circle",
      thresholdChanges: createRhMaxChange(50),
    });

    expect(await app.listSegmentsAt(app.kitchen)).toMatchObject([
      { loggerName: "Pantry wall", limits: { rh: { max: 60 } } },
    ]);
    expect(await app.listSegmentsAt(app.gym)).toMatchObject([
      { loggerName: "Centre circle", limits: { rh: { max: 50 } } },
    ]);
  });

  test("a channel label applies only to the current placement", async () => {
    const app = await createLocationTestApp("pvvx");
    await app.saveSettings({
      locationId: app.kitchen.id,
      channelLabel: "floor",
    });
    await app.saveSettings({
      locationId: app.gym.id,
      channelLabel: "subfloor",
    });

    expect(await app.listSegmentsAt(app.kitchen)).toMatchObject([
      { channel: "floor" },
    ]);
    expect(await app.listSegmentsAt(app.gym)).toMatchObject([
      { channel: "subfloor" },
    ]);
  });

  test("saving the same location again keeps the placement", async () => {
    const app = await createLocationTestApp();
    await app.saveSettings({ locationId: app.kitchen.id });
    await app.saveSettings({ locationId: app.kitchen.id });
    expect(await app.listPlacements()).toMatchObject([
      { from: MIN_TIME, to: MAX_TIME },
    ]);
  });

  test("a move from the start of the open placement replaces it", async () => {
    const app = await createLocationTestApp();
    await app.saveSettings({ locationId: app.kitchen.id });
    await app.saveSettings({ locationId: app.gym.id, moveTime: MIN_TIME });
    expect(await app.listPlacements()).toMatchObject([
      { locationName: "Gym", from: MIN_TIME },
    ]);
  });

  test.each([
    ["before the open placement", getMarchTime(2), /overlaps .* Gym/],
    ["in the future", getMarchTime(6), /not in the future/],
  ])(
    "a move %s is rejected and saves nothing",
    async (_, moveTime, message) => {
      const app = await createMovedLoggerApp();
      await expect(
        app.saveSettings({
          locationId: app.kitchen.id,
          moveTime,
          nickname: "Hall",
        }),
      ).rejects.toMatchObject({
        userMessage: expect.stringMatching(message),
      });
      expect(await app.listPlacements()).toHaveLength(2);
      expect(await app.findLogger()).toMatchObject({ nickname: null });
    },
  );

  test("an invalid nickname rolls back the move", async () => {
    const app = await createLocationTestApp();
    await expect(
      app.saveSettings({ locationId: app.gym.id, nickname: "x".repeat(61) }),
    ).rejects.toThrow("Invalid nickname");
    expect(await app.listPlacements()).toEqual([]);
  });

  test("a location lists a logger that left as a past logger", async () => {
    const { services, kitchen, logger } = await createMovedLoggerApp();
    expect(
      await services.database.read((db) => findLocationDetail(db, kitchen.id)),
    ).toMatchObject({
      loggers: [],
      sensors: [],
      pastLoggers: [
        { logger: { id: logger.id }, placement: { to: getMarchTime(3) } },
      ],
    });
  });
});

describe("correcting a placement", () => {
  test("an earlier start adds the readings up to the previous placement's end", async () => {
    const app = await createMovedLoggerApp();
    const [, gymPlacement] = await app.listPlacements();
    await app.services.loggers.correctPlacement(gymPlacement, {
      from: getMarchTime(3),
      to: MAX_TIME,
    });
    expect(await app.countReadingsAt(app.gym)).toBe(48);
  });

  test.each([
    [
      "overlaps another",
      getMarchTime(1),
      getMarchTime(4) + 1,
      /overlaps .* Gym/,
    ],
    [
      "ends before it starts",
      getMarchTime(3),
      getMarchTime(2),
      /before the end/,
    ],
    [
      "ends in the future",
      getMarchTime(1),
      getMarchTime(6),
      /not in the future/,
    ],
  ])("a span that %s is rejected", async (_, from, to, message) => {
    const app = await createMovedLoggerApp();
    const [kitchenPlacement] = await app.listPlacements();
    await expect(
      app.services.loggers.correctPlacement(kitchenPlacement, { from, to }),
    ).rejects.toMatchObject({
      userMessage: expect.stringMatching(message),
    });
  });

  test("deleting a placement keeps its readings under the logger", async () => {
    const app = await createMovedLoggerApp();
    const [kitchenPlacement] = await app.listPlacements();
    await app.services.loggers.deletePlacement(kitchenPlacement);
    expect(await app.countReadingsAt(app.kitchen)).toBe(0);
    expect(await app.countLoggerReadings()).toBe(96);
  });
});
