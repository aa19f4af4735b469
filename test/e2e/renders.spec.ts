import type { Locator } from "@playwright/test";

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
  const sendRh = (rh: number) =>
    page.evaluate(
      (rh) => window.simulator.loggers.ambientV2.overrideValues({ rh }),
      rh,
    );
  await openNewLocation(app);
  await scanLogger(app, "Ambient V2");
  await app.getField("Ambient RH max").fill("60");
  await applyLoggerSettings(app);
  await app.pressButton("Back");
  await sendRh(61);
  await app.getText("1 new alert").waitFor();
  await app.getByTestId("acclimation-card").waitFor();
  await page.evaluate(startRecording);

  await page.clock.setSystemTime(Date.now() + 61_000);
  await sendRh(62);

  expect(await countRenders(app.getText(/has been above 60/))).toBeGreaterThan(
    0,
  );
  expect(await countRenders(app.getButton("Edit location"))).toBe(0);
});
