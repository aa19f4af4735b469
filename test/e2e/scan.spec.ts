import { expect, test } from "@/test/e2e/support/fixtures";
import { addLogger, openNewLocation } from "@/test/e2e/support/flows";

test.beforeEach(({ app }) => openNewLocation(app));

test("a result shows model, serial, signal strength and current values", async ({
  app,
  simulator,
}) => {
  await simulator.sendValue("Ambient V1", "RH", 47.5);
  await app.pressButton("Add logger");
  await expect(app.getButton(/^Ambient V1/)).toHaveText(
    /A1-031592-\d+ dBm.*47\.5 %/,
  );
});

test("an added logger is marked with its nickname", async ({ app }) => {
  await addLogger(app, "Ambient V1", "Pantry wall");
  await app.pressButton("Add logger");
  await expect(app.getButton(/^Ambient V1/)).toHaveText(
    /Already added.*Pantry wall/,
  );
});

test("turning Bluetooth on starts the scan without a retry", async ({
  app,
  simulator,
}) => {
  await simulator.setSwitch("Bluetooth", false);
  await app.pressButton("Add logger");
  await expect(app.getText("Turn on Bluetooth")).toBeVisible();
  await simulator.setSwitch("Bluetooth", true);
  await expect(app.getButton(/^Ambient V1/)).toBeVisible();
});

test("granting a denied permission in the system settings starts the scan", async ({
  app,
  simulator,
}) => {
  await simulator.setSwitch("Bluetooth permission", false);
  await app.pressButton("Add logger");
  await expect(app.getText("needs Bluetooth permission")).toBeVisible();
  await app.pressButton("Open settings");
  await expect(app.getButton(/^Ambient V1/)).toBeVisible();
});

test("a scan without results times out and can be retried", async ({
  app,
  page,
  simulator,
}) => {
  await page.clock.install();
  await simulator.setSwitch("Hide all loggers", true);
  await app.pressButton("Add logger");
  await expect(app.getText("Looking for loggers")).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect(
    app.getText("No loggers found. Wake the logger and try again."),
  ).toBeVisible();
  await simulator.setSwitch("Hide all loggers", false);
  await app.pressButton("Retry");
  await expect(app.getButton(/^Ambient V1/)).toBeVisible();
});

test("a failed connection is explained on its result", async ({
  app,
  page,
  simulator,
}) => {
  await page.clock.install();
  await app.pressButton("Add logger");
  const result = app.getButton(/^Ambient V1/);
  await result.waitFor();
  await simulator.runActions("Ambient V1", "Out of range");
  await result.click();
  await page.clock.runFor(15_000);
  await expect(result).toContainText("The logger did not answer.");
});
