import { DAY_SECONDS } from "@/constants/time";
import { createTestServices, type TestApp } from "@/test/support/testServices";
import { TEST_START_TIME } from "@/test/support/testPorts";
import { recordLosses } from "@/database/schema";

const HOUR_MS = 3_600_000;

async function addFloorLogger(app: TestApp, locationId: string) {
  const { clock, services } = app;
  const { floor } = app.simulated;
  floor.setIntervalMinutes(60);
  floor.setClockOffset(-600);
  for (const rh of [45, 62.5, 104, 41.25]) {
    floor.overrideValues({ rh, tempC: 21.5 });
    await clock.advance(2 * HOUR_MS);
  }
  const { id } = await app.addLogger(floor);
  await services.loggers.saveSettings(id, {
    nickname: "By the sink",
    locationId,
    thresholdChanges: [{ channel: "subfloor", metric: "rh", max: 60 }],
  });
  await clock.runUntilSettled(services.downloads.download(id));
  await services.links.runDisconnected("all", () => clock.advance(HOUR_MS));
  return id;
}

/** An app with at least one row in every table. The committed fixtures hold this data, so only add to it. */
export async function createSampleApp() {
  const app = await createTestServices();
  const { database, locations, loggers, preferences, reports } = app.services;
  const kitchen = await locations.createLocation({
    name: "Küche 🏠",
    notes: 'White oak, 5"\nover plywood',
    flooringType: "plank",
    subfloorMaterial: "wood",
  });
  const gym = await locations.createLocation({ name: "Gym" });

  const loggerId = await addFloorLogger(app, kitchen.id);
  await loggers.saveSettings(loggerId, {
    nickname: "Centre circle",
    locationId: gym.id,
  });
  await database.write((db) =>
    db.orm.insert(recordLosses).values({
      loggerId,
      from: TEST_START_TIME - DAY_SECONDS,
      to: TEST_START_TIME,
      recordCount: 24,
    }),
  );

  const forgottenLogger = await app.addLogger(app.simulated.ambientV2);
  await loggers.saveSettings(forgottenLogger.id, { locationId: gym.id });
  await loggers.forgetLogger(forgottenLogger.id);

  await preferences.update({ tempUnit: "F", notificationsEnabled: false });
  await reports.buildReport({
    title: "Kitchen claim",
    author: { name: "Inspector", company: "Flooring Ltd", contact: "" },
    locationIds: [kitchen.id],
    range: "all",
    includesGraphs: false,
  });
  return app;
}
