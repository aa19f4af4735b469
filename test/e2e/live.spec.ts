import type { AppDriver } from "@/test/e2e/support/AppDriver";
import { expect, test } from "@/test/e2e/support/fixtures";
import {
  applyLoggerSettings,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";

const LOGGER = "Ambient V1";

/** From Logger Detail. */
async function applyAndOpenLive(app: AppDriver) {
  await applyLoggerSettings(app);
  await app.pressButton("Live");
  await expect(app.getText(/^Updated/).first()).toBeVisible();
}

test.beforeEach(({ app }) => openNewLocation(app));

test.describe("with an RH maximum of 60", () => {
  test.beforeEach(async ({ app }) => {
    await scanLogger(app, LOGGER);
    await app.getField("Ambient RH max").fill("60");
    await applyAndOpenLive(app);
  });

  test("the range pill names a breached limit", async ({ app, simulator }) => {
    await expect(app.getByTestId("live-ambient")).toContainText("In range");
    await simulator.sendValue(LOGGER, "RH", 62);
    await expect(app.getByTestId("live-ambient")).toContainText("Above 60 %");
  });

  test("a constant value shows a steady trend", async ({ app, simulator }) => {
    await simulator.sendValue(LOGGER, "RH", 45);
    await expect(app.getByTestId("live-rh")).toContainText("RH steady");
  });

  test("a suspect value is clamped and marked", async ({ app, simulator }) => {
    await simulator.sendValue(LOGGER, "RH", 104);
    await expect(app.getByTestId("live-ambient")).toHaveText(
      /Suspect RH.*100\.0/,
    );
  });

  test("an error code is not shown as a value", async ({ app, simulator }) => {
    await simulator.sendValue(LOGGER, "RH", 300);
    await expect(app.getByTestId("live-ambient")).toContainText("Sensor error");
    await expect(app.getByTestId("live-rh")).toContainText("—");
  });

  test("a lost link withdraws the all-clear until it reconnects", async ({
    app,
    simulator,
  }) => {
    await simulator.runActions(LOGGER, "Out of range");
    await expect(app.getText("Disconnected – reconnecting")).toBeVisible();
    await expect(app.getByTestId("live-ambient")).not.toContainText("In range");
    await simulator.runActions(LOGGER, "Back in range");
    await expect(app.getByTestId("live-ambient")).toContainText("In range");
  });

  test("a 7-day-old reading shows its age", async ({
    app,
    page,
    simulator,
  }) => {
    await simulator.setSwitch("Bluetooth", false);
    await app.pressButton("Logger setup");
    await page.clock.setSystemTime(Date.now() + 7.5 * 86_400_000);
    await app.pressButton("Live");
    await expect(app.getByTestId("live-ambient")).toHaveText(
      /Not live.*Last read 7 days ago/,
    );
  });
});

test("a concrete subfloor has no wood moisture", async ({ app, page }) => {
  await app.pressButton("Edit location");
  await page.getByRole("radio", { name: "Concrete" }).click();
  await app.pressButton("Save");
  await scanLogger(app, "Floor logger");
  await applyAndOpenLive(app);
  await expect(app.getByTestId("live-floor")).toContainText("Wood MC, est.");
  await expect(app.getByTestId("live-subfloor")).not.toContainText("Wood MC");
});

test("a single sensor takes its placement's channel label", async ({
  app,
  page,
}) => {
  await scanLogger(app, "RuuviTag");
  await page.getByRole("radio", { name: "Subfloor" }).click();
  await applyAndOpenLive(app);
  await expect(app.getByTestId("live-subfloor")).toBeVisible();
});
