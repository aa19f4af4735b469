import { expect, test } from "@/test/e2e/support/fixtures";
import {
  addLogger,
  applyLoggerSettings,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";

test.beforeEach(({ app }) => openNewLocation(app));

test("two ambient loggers are shown by name", async ({ app }) => {
  await addLogger(app, "Ambient V2", "Pantry wall");
  await addLogger(app, "Ambient V1", "Window");
  await expect(app.getByTestId("ambient-panel")).toContainText(
    /Pantry wall.*\d\.\d% RH.*Window.*\d\.\d% RH/,
  );
});

test("a single sensor appears in the panel of its label", async ({
  app,
  page,
}) => {
  await scanLogger(app, "RuuviTag");
  await page.getByRole("radio", { name: "Subfloor" }).click();
  await applyLoggerSettings(app);
  await app.pressButton("Done");
  await expect(app.getByTestId("in-floor-panel")).toContainText(
    /Subfloor\d+\.\d °C/,
  );
});

test("a concrete subfloor has a dew point but no wood moisture", async ({
  app,
  page,
}) => {
  await addLogger(app, "Floor logger");
  await app.pressButton("Edit location");
  await page.getByRole("radio", { name: "Concrete" }).click();
  await app.pressButton("Save");
  await expect(app.getByTestId("estimates-subfloor")).toHaveText(
    /^SubfloorConcrete-?\d+\.\d °C$/,
  );
});

test("an ongoing breach has a banner", async ({ app, simulator }) => {
  await scanLogger(app, "Ambient V2");
  await app.getField("Ambient RH max").fill("60");
  await applyLoggerSettings(app);
  await app.pressButton("Done");
  await simulator.sendValue("Ambient V2", "RH", 62);
  await expect(app.getText("Ambient RH is above 60 %")).toBeVisible();
});

test("with Bluetooth off, the last value stays with its time", async ({
  app,
  simulator,
}) => {
  await addLogger(app, "Ambient V2");
  await expect(app.getByTestId("sensor-rh")).toHaveText(/\d/);
  await simulator.setSwitch("Bluetooth", false);
  await expect(app.getText("Turn on Bluetooth")).toBeVisible();
  await expect(app.getByTestId("ambient-panel")).toContainText(
    /\d% RHRead .*Offline/,
  );
});

test("the pairing banner names the logger that needs pairing", async ({
  app,
  page,
  simulator,
}) => {
  await addLogger(app, "Ambient V2", "Pantry wall");
  await addLogger(app, "pvvx", "Window");
  await page.evaluate(() => (window.simulator.loggers.pvvx.isPaired = false));

  await simulator.setSwitch("Bluetooth", false);
  await simulator.setSwitch("Bluetooth", true);

  await expect(app.getText("Window needs pairing.")).toBeVisible();
});

test("a location deleted below an open screen leads back to Locations", async ({
  app,
  page,
}) => {
  await app.expectScreen("Kitchen");
  await page.evaluate(async () => {
    const { database } = await window.simulator.getServices();
    await database.write((db) => db.execute("DELETE FROM locations"));
  });
  await app.pressButton("Go to Locations");
  await expect(app.getText("No locations yet")).toBeVisible();
});
