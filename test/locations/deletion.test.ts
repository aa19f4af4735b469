import { MIN_TIME } from "@/constants/time";
import { getHomeSummary } from "@/database/locations/locationSummaries";
import { getEpochSeconds } from "@/services/timers";
import {
  createLocationTestApp,
  createMovedLoggerApp,
  createRhMaxChange,
} from "@/test/locations/locationTestApp";
import { assertRollupsMatchReadings } from "@/test/support/storedReadings";
import { describeHistoryLoss } from "@/utils/locations/placementRules";

async function createKitchenApp() {
  const app = await createLocationTestApp();
  await app.saveSettings({
    locationId: app.kitchen.id,
    thresholdChanges: createRhMaxChange(10),
  });
  await app.downloadHistory();
  await app.services.links.runDisconnected("all", () =>
    app.clock.advance(60_000),
  );
  return app;
}

describe("deleting a location", () => {
  test("keeping its loggers leaves them unassigned with their readings", async () => {
    const app = await createKitchenApp();
    await app.services.locations.deleteLocation(app.kitchen.id, "unassign");

    expect(await app.services.database.read(getHomeSummary)).toMatchObject({
      summaries: [{ location: app.gym }],
      unassignedLoggers: [{ id: app.logger.id }],
    });
    expect(await app.countLoggerReadings()).toBe(96);
  });

  test("removing its loggers deletes one that was never elsewhere", async () => {
    const app = await createKitchenApp();
    await app.services.locations.deleteLocation(app.kitchen.id, "delete");
    expect(await app.findLogger()).toBeNull();
  });

  test("removing its loggers keeps an earlier location's history", async () => {
    const app = await createMovedLoggerApp();
    await app.services.locations.deleteLocation(app.gym.id, "delete");
    expect(await app.countReadingsAt(app.kitchen)).toBe(48);
  });

  test("removing its loggers keeps one that has moved on", async () => {
    const app = await createMovedLoggerApp();
    await app.services.locations.deleteLocation(app.kitchen.id, "delete");
    expect(await app.countReadingsAt(app.gym)).toBe(24);
    expect((await app.getSummary(app.gym)).loggers).toHaveLength(1);
  });

  test("removing its loggers deletes what a shared logger recorded there", async () => {
    const app = await createMovedLoggerApp();
    await app.services.locations.deleteLocation(app.kitchen.id, "delete");
    expect(await app.countLoggerReadings()).toBe(48);
    await app.services.database.read(assertRollupsMatchReadings);
  });

  test.each(["unassign", "delete"] as const)(
    "its history stays out of the logger's next location after %s",
    async (disposal) => {
      const app = await createKitchenApp();
      const kitchenSpan = { from: MIN_TIME, to: getEpochSeconds(app.clock) };
      await app.services.locations.deleteLocation(app.kitchen.id, disposal);
      const logger = await app.addLogger(app.simulatedLogger);
      await app.services.loggers.saveSettings(logger.id, {
        locationId: app.gym.id,
      });

      expect(await app.downloadHistory(logger.id)).toMatchObject({
        status: "completed",
      });
      expect(await app.countReadingsAt(app.gym, kitchenSpan)).toBe(0);
    },
  );
});

describe("forgetting a logger", () => {
  test.each(["readings", "thresholds", "alert_events", "placements"])(
    "deletes its %s",
    async (table) => {
      const { services, logger } = await createKitchenApp();
      const selectRows = () =>
        services.database.read((db) => db.execute(`SELECT * FROM ${table}`));
      expect(await selectRows()).not.toEqual([]);
      await services.loggers.forgetLogger(logger.id);
      expect(await selectRows()).toEqual([]);
    },
  );

  test("cancels its download first", async () => {
    const { services, logger, radio, clock, findLogger } =
      await createLocationTestApp();
    radio.updateSettings({ recordsPerSecond: 10 });
    const download = services.downloads.download(logger.id);
    await clock.advance(3_000);
    await clock.runUntilSettled(services.loggers.forgetLogger(logger.id));
    await clock.advance(60_000);

    expect(await download).toMatchObject({ status: "cancelled" });
    expect(await findLogger()).toBeNull();
    expect(services.backgroundErrors.getState().error).toBeNull();
  });

  test("is not undone by a screen that still holds its link", async () => {
    const { services, logger, clock, findLogger } =
      await createLocationTestApp();
    services.links.holdLinks([logger.id], "single");
    await clock.advance(5_000);
    await clock.runUntilSettled(services.loggers.forgetLogger(logger.id));
    await clock.advance(60_000);
    expect(await findLogger()).toBeNull();
  });

  test("the confirmation names each of its locations once", async () => {
    const app = await createMovedLoggerApp();
    await app.saveSettings({ locationId: app.kitchen.id });
    expect(describeHistoryLoss(await app.listPlacements())).toBe(
      "Its history at Kitchen and at Gym goes too.",
    );
  });
});
