import type { Page } from "@playwright/test";

import { expect, test } from "@/test/e2e/support/fixtures";
import {
  applyLoggerSettings,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";

function getSimulatedIntervalMinutes(page: Page) {
  return page.evaluate(() =>
    window.simulator.loggers.ambientV2.getIntervalMinutes(),
  );
}

test.beforeEach(async ({ app, simulator }) => {
  await simulator.runActions("Ambient V2", "Hold 1,000 records");
  await openNewLocation(app);
  await scanLogger(app, "Ambient V2");
  await app.getField("Ambient RH max").fill("60");
  await applyLoggerSettings(app);
});

test("check 7: one breach raises one alert and one notification", async ({
  app,
  simulator,
}) => {
  await app.pressButton("Live");

  await simulator.sendValue("Ambient V2", "RH", 62);
  await expect(app.getByTestId("live-rh")).toContainText("62.0");
  await simulator.sendValue("Ambient V2", "RH", 63);
  await expect(app.getByTestId("live-rh")).toContainText("63.0");

  await simulator.pressLatestNotification();
  await expect(app.getByTestId("alert-card")).toHaveText([
    /62\.0 %.*60\.0 %.*63\.0 %/,
  ]);
  expect(await simulator.listNotifications()).toEqual([
    expect.stringContaining("62.0 %"),
  ]);
});

test("check 8: Apply writes the interval to the logger", async ({
  app,
  page,
}) => {
  await app.pickOption("Recording interval", "30 min");
  await applyLoggerSettings(app);

  expect(await getSimulatedIntervalMinutes(page)).toBe(30);
  await expect(app.getButton("Recording interval: 30 min")).toBeVisible();
});

test("check 8: a rejected interval shows an error and keeps the old value", async ({
  app,
  page,
  simulator,
}) => {
  await simulator.runActions("Ambient V2", "Reject next write");

  await app.pickOption("Recording interval", "30 min");
  await app.pressButton("Apply");

  await expect(app.getText("The logger refused the change.")).toBeVisible();
  await expect(app.getButton("Recording interval: 15 min")).toBeVisible();
  expect(await getSimulatedIntervalMinutes(page)).toBe(15);
});

test("check 9: a download saves 1,000 records and a repeat adds none", async ({
  app,
}) => {
  await app.pressCard("Download history");
  await expect(app.getText("1,000 new readings saved")).toBeVisible();

  await app.pressButton("Back");
  await app.pressCard("Download history");

  await expect(app.getText(/^0 new readings saved/)).toBeVisible();
});
