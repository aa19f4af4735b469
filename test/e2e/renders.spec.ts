import type { Locator, Page } from "@playwright/test";

import { installRenderProbe } from "@/bench/browser/renderProbe";
import { expect, test } from "@/test/e2e/support/fixtures";
import {
  applyLoggerSettings,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";

function countRenders(locator: Locator) {
  return locator.evaluate(
    (root) =>
      window.renderProbe.renderedElements!.filter((element) =>
        root.contains(element),
      ).length,
  );
}

function startRecording() {
  window.renderProbe.renderedElements = [];
}

function sendRh(page: Page, rh: number) {
  return page.evaluate(
    (rh) => window.simulator.loggers.ambientV2.overrideValues({ rh }),
    rh,
  );
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installRenderProbe);
  await page.reload();
});

test("opening a screen does not re-render the one that it covers", async ({
  page,
  app,
}) => {
  await app.getButton("Restore from a backup").waitFor();
  await page.evaluate(startRecording);

  await app.pressButton("Settings");

  expect(await countRenders(app.getButton("Back"))).toBeGreaterThan(0);
  expect(await countRenders(page.getByText("Locations", { exact: true }))).toBe(
    0,
  );
});

test("a live value that extends a breach does not re-render the location's header", async ({
  page,
  app,
}) => {
  await openNewLocation(app);
  await scanLogger(app, "Ambient V2");
  await app.getField("Ambient RH max").fill("60");
  await applyLoggerSettings(app);
  await app.pressButton("Back");
  await sendRh(page, 61);
  await app.getText("1 new alert").waitFor();
  await app.getByTestId("acclimation-card").waitFor();
  await page.evaluate(startRecording);

  await page.clock.setSystemTime(Date.now() + 61_000);
  await sendRh(page, 62);

  expect(await countRenders(app.getText(/has been above 60/))).toBeGreaterThan(
    0,
  );
  expect(await countRenders(app.getButton("Edit location"))).toBe(0);
});

test.describe("a live value that arrives while Live covers its location", () => {
  test.beforeEach(async ({ page, app }) => {
    await openNewLocation(app);
    await scanLogger(app, "Ambient V2");
    await applyLoggerSettings(app);
    await app.pressButton("Back");
    await sendRh(page, 41);
    await expect(app.getByTestId("sensor-rh")).toHaveText("41.0");
    await app.getByTestId("ambient-panel").getByRole("button").click();
    await app.getByTestId("live-rh").waitFor();
    await sendRh(page, 42);
    await expect(app.getByTestId("live-rh")).toContainText("42.0");
  });

  test("does not re-render the covered screen", async ({ page }) => {
    await expect(page.getByTestId("sensor-rh")).toHaveText("41.0");
  });

  test("shows on return", async ({ app }) => {
    await app.pressButton("Back");

    await expect(app.getByTestId("sensor-rh")).toHaveText("42.0");
  });
});
