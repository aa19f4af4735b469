import { listAlerts } from "@/database/alerts/alertEvents";
import { createTestServices, type TestApp } from "@/test/support/testServices";
import type { ThresholdChange } from "@/types/alert.types";

const RH_MAX_60: ThresholdChange = {
  channel: "ambient",
  metric: "rh",
  max: 60,
};
const LIVE_WAIT_MS = 6_000;

/** An ambient logger named "Pantry wall" in "Kitchen", not connected. */
async function createConfiguredApp(thresholdChanges = [RH_MAX_60]) {
  const app = await createTestServices();
  const { id: loggerId } = await app.addLogger(app.simulated.ambientV2);
  const { id: locationId } = await app.services.locations.createLocation({
    name: "Kitchen",
  });
  await app.services.loggers.saveSettings(loggerId, {
    nickname: "Pantry wall",
    locationId,
    thresholdChanges,
  });

  async function sendLiveValues(values: { rh?: number; tempC?: number }) {
    app.simulated.ambientV2.overrideValues(values);
    const releaseLink = app.services.links.holdLinks([loggerId], "single");
    await app.clock.advance(LIVE_WAIT_MS);
    releaseLink();
  }
  return { app, loggerId, notifier: app.ports.notifier, sendLiveValues };
}

function listNewAlerts(app: TestApp) {
  return app.services.database.read((db) =>
    listAlerts(db, { acknowledged: false }, null, 100),
  );
}

test("RH 62 and then 63 give one alert and one notification", async () => {
  const { app, notifier, sendLiveValues } = await createConfiguredApp();
  await sendLiveValues({ rh: 62 });
  await sendLiveValues({ rh: 63 });
  expect(await listNewAlerts(app)).toMatchObject([{ value: 62, peak: 63 }]);
  expect(notifier.notifications).toEqual([
    {
      title: "Ambient RH high",
      body: "Kitchen · Pantry wall: 62.0 % is above the 60 % limit.",
    },
  ]);
});

test("a breach does not notify again after a restart", async () => {
  const { app, notifier, sendLiveValues } = await createConfiguredApp();
  await sendLiveValues({ rh: 62 });
  await app.restartApp();
  await sendLiveValues({ rh: 63 });
  expect(await listNewAlerts(app)).toMatchObject([{ peak: 63 }]);
  expect(notifier.notifications).toHaveLength(1);
});

test("a notification uses the chosen temperature unit", async () => {
  const { app, notifier, sendLiveValues } = await createConfiguredApp([
    { channel: "ambient", metric: "tempC", min: 15 },
  ]);
  await app.services.preferences.update({ tempUnit: "F" });
  await sendLiveValues({ tempC: 10 });
  expect(notifier.notifications).toEqual([
    {
      title: "Ambient temperature low",
      body: "Kitchen · Pantry wall: 50.0 °F is below the 59 °F limit.",
    },
  ]);
});

test("with notifications off, the alert is stored without a notification", async () => {
  const { app, notifier, sendLiveValues } = await createConfiguredApp();
  await app.services.preferences.update({ notificationsEnabled: false });
  await sendLiveValues({ rh: 62 });
  expect(await listNewAlerts(app)).toHaveLength(1);
  expect(notifier.notifications).toEqual([]);
});

test("with permission refused, the alert is stored without a notification", async () => {
  const { app, notifier, sendLiveValues } = await createConfiguredApp();
  notifier.permission = "denied";
  await sendLiveValues({ rh: 62 });
  expect(await listNewAlerts(app)).toHaveLength(1);
  expect(notifier.notifications).toEqual([]);
});

test("when notify throws, the alert is stored and the failure is reported", async () => {
  const { app, notifier, sendLiveValues } = await createConfiguredApp();
  const cause = new Error("Notification service unavailable");
  notifier.notify = () => Promise.reject(cause);
  await sendLiveValues({ rh: 62 });
  expect(await listNewAlerts(app)).toHaveLength(1);
  expect(app.services.backgroundErrors.getState().error).toMatchObject({
    cause,
  });
});

test("a download stores a past breach and counts it, without a notification", async () => {
  const { app, loggerId, notifier } = await createConfiguredApp();
  const simulatedLogger = app.simulated.ambientV2;
  const now = app.clock.getTimeMs() / 1000;
  simulatedLogger.setClimate({
    meanRh: 45,
    variation: 0,
    rhOffsets: {
      ambient: [
        [now - 60_000, 0],
        [now - 40_000, 30],
        [now - 20_000, 0],
      ],
    },
  });
  simulatedLogger.holdRecords(100);

  const result = await app.clock.runUntilSettled(
    app.services.downloads.download(loggerId),
  );

  expect(result).toMatchObject({ summary: { breachCount: 1 } });
  expect(await listNewAlerts(app)).toHaveLength(1);
  expect(notifier.notifications).toEqual([]);
});

test("thresholds are saved while the logger is out of range", async () => {
  const { app, loggerId, sendLiveValues } = await createConfiguredApp([]);
  app.simulated.ambientV2.setHidden(true);
  await app.services.loggers.saveSettings(loggerId, {
    thresholdChanges: [RH_MAX_60],
  });
  app.simulated.ambientV2.setHidden(false);
  await sendLiveValues({ rh: 62 });
  expect(await listNewAlerts(app)).toHaveLength(1);
});

describe("notification permission", () => {
  test("is not requested before a threshold is saved", async () => {
    const { notifier } = await createConfiguredApp([]);
    expect(notifier.promptCount).toBe(0);
  });

  test("is requested with the first threshold", async () => {
    const { notifier } = await createConfiguredApp();
    expect(notifier.promptCount).toBe(1);
  });

  test("is not requested while notifications are off", async () => {
    const { app, loggerId, notifier } = await createConfiguredApp([]);
    await app.services.preferences.update({ notificationsEnabled: false });
    await app.services.loggers.saveSettings(loggerId, {
      thresholdChanges: [RH_MAX_60],
    });
    expect(notifier.promptCount).toBe(0);
  });
});
