import { expect, test } from "@/test/e2e/support/fixtures";
import {
  addLocation,
  addLogger,
  applyLoggerSettings,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";

test("check 1: a fresh install shows the empty state and Add location", async ({
  app,
}) => {
  await expect(app.getText("No locations yet")).toBeVisible();
  await expect(app.getButton("Add location")).toBeVisible();
});

test("check 2: a new location is listed with 0 loggers", async ({ app }) => {
  await addLocation(app, "Kitchen");

  await expect(app.getByTestId("location-card")).toHaveText(
    /Kitchen.*0 loggers/,
  );
});

test("check 3: Scan asks to turn Bluetooth on", async ({ app, simulator }) => {
  await simulator.setSwitch("Bluetooth", false);
  await openNewLocation(app);

  await app.pressButton("Add logger");

  await expect(app.getText("Turn on Bluetooth")).toBeVisible();
  await expect(app.getButton("Retry")).toBeVisible();
});

test("check 4: Location Detail shows live values from an assigned ambient V2 logger", async ({
  app,
  simulator,
}) => {
  await openNewLocation(app);
  await addLogger(app, "Ambient V2");
  const ambientPanel = app.getByTestId("ambient-panel");
  await expect(ambientPanel).toContainText("Live");

  await simulator.sendValue("Ambient V2", "RH", 55.5);
  await simulator.sendValue("Ambient V2", "temperature", 25.5);

  await expect(ambientPanel.getByTestId("sensor-rh")).toContainText("55.5");
  await expect(ambientPanel.getByTestId("sensor-tempC")).toContainText(
    "25.5 °C",
  );
});

test("check 5: Live shows four values for a floor logger", async ({ app }) => {
  await openNewLocation(app);
  await scanLogger(app, "Floor logger");
  await applyLoggerSettings(app);

  await app.pressButton("Live");

  for (const channel of ["floor", "subfloor"]) {
    const channelCard = app.getByTestId(`live-${channel}`);
    await expect(channelCard.getByTestId("live-rh")).toContainText(
      /\d\d\.\d\s*%/,
    );
    await expect(channelCard.getByTestId("live-tempC")).toContainText(
      /\d\d\.\d\s*°C/,
    );
  }
});

test("check 6: Location Detail shows the ambient and in-floor panels side by side", async ({
  app,
}) => {
  await openNewLocation(app);
  await addLogger(app, "Ambient V2");
  await addLogger(app, "Floor logger");

  const ambientPanel = app.getByTestId("ambient-panel");
  const inFloorPanel = app.getByTestId("in-floor-panel");
  await expect(ambientPanel.getByTestId("sensor-rh")).toHaveText([/\d\d\.\d/]);
  await expect(inFloorPanel.getByTestId("sensor-rh")).toHaveText([
    /\d\d\.\d/,
    /\d\d\.\d/,
  ]);
  expect((await ambientPanel.boundingBox())!.y).toBe(
    (await inFloorPanel.boundingBox())!.y,
  );
});
