import { expect, test } from "@/test/e2e/support/fixtures";
import {
  applyLoggerSettings,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";

const LOGGER = "Ambient V2";

test("a homeowner is told once about a breach that outlasts two interruptions", async ({
  app,
  simulator,
}) => {
  const panel = app.getByTestId("ambient-panel");

  await test.step("a threshold is typed and values are shown in °F", async () => {
    await app.pressButton("Settings");
    await app.pickOption("Temperature unit", "Fahrenheit");
    await app.pressButton("Back");
    await openNewLocation(app, "Living room");
    await scanLogger(app, LOGGER);
    await app.getField("Ambient temperature max").fill("80");
    await applyLoggerSettings(app);
    await app.pressButton("Done");
    await expect(panel).toContainText(/°F.*Live/);
  });

  await test.step("the notification opens the alert", async () => {
    await simulator.sendValue(LOGGER, "temperature", 30);
    await expect(app.getText("1 new alert")).toBeVisible();
    await simulator.pressLatestNotification();
    await expect(app.getByTestId("alert-card")).toContainText(
      /86\.0 °F.*80\.0 °F/,
    );
    await app.pressCard("Acknowledge Ambient");
    await app.pressButton("Back");
  });

  await test.step("live values resume when Bluetooth is on again", async () => {
    await simulator.setSwitch("Bluetooth", false);
    await expect(app.getText("Turn on Bluetooth")).toBeVisible();
    await simulator.sendValue(LOGGER, "temperature", 31);
    await simulator.setSwitch("Bluetooth", true);
    await expect(panel).toContainText(/87\.8 °F.*Live/);
  });

  await test.step("live values resume when the app returns to the foreground", async () => {
    await simulator.setSwitch("App in the foreground", false);
    await expect(panel).toContainText("Offline");
    await simulator.sendValue(LOGGER, "temperature", 32);
    await simulator.setSwitch("App in the foreground", true);
    await expect(panel).toContainText(/89\.6 °F.*Live/);
  });

  expect(await simulator.listNotifications()).toHaveLength(1);
  await expect(app.getText("new alert")).toHaveCount(0);
});
