import { expect, test } from "@/test/e2e/support/fixtures";
import {
  applyLoggerSettings,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";

test("check 12: after switching to °F, 20.0 °C shows as 68.0 °F everywhere", async ({
  app,
  page,
  simulator,
}) => {
  async function expectFahrenheitOnly(
    locator = app.getText("68.0 °F").first(),
  ) {
    await expect(locator).toContainText(/68\.0\s*°F/);
    await expect(app.getText("°C")).toHaveCount(0);
  }

  await simulator.sendValue("Ambient V2", "temperature", 10);
  await openNewLocation(app);
  await scanLogger(app, "Ambient V2");
  await app.getField("Ambient temperature max").fill("15");
  await applyLoggerSettings(app);
  await app.goHome();
  await app.pressButton("Settings");
  await app.pickOption("Temperature unit", "Fahrenheit");
  await app.goHome();
  await simulator.sendValue("Ambient V2", "temperature", 20);
  await simulator.runActions("Ambient V2", "Hold 1,000 records");
  await app.pressCard("Kitchen");

  await test.step("Location Detail", () => expectFahrenheitOnly());

  await test.step("List", async () => {
    await app.pressButton("Download all");
    await expect(app.getText("1,000 new readings saved")).toBeVisible();
    await app.pressButton("View list");
    await expectFahrenheitOnly(app.getByTestId("reading-row").nth(2));
  });

  await test.step("Graph, with its axis and threshold line", async () => {
    await app.pressButton("Graph");
    const chart = app.getByTestId("chart-tempC");
    await expectFahrenheitOnly(chart);
    await expect(chart.getByTestId("threshold-label")).toContainText("59 °F");
    const tickValues = (
      await chart.getByTestId("value-tick").allTextContents()
    ).map(Number);
    expect(tickValues).toContain(60);
  });

  await test.step("Report Builder's default", async () => {
    await app.pressButton("Report this range");
    await expect(page.getByRole("radio", { name: "Fahrenheit" })).toBeChecked();
  });

  await test.step("Locations", async () => {
    await app.goHome();
    await expectFahrenheitOnly();
  });

  await test.step("Scan", async () => {
    await app.pressCard("Kitchen");
    await app.pressButton("Add logger");
    await app.expectScreen("Scan");
    await simulator.sendValue("Ambient V1", "temperature", 20);
    await expectFahrenheitOnly(app.getButton(/Ambient V1/));
    await app.pressButton("Back");
  });

  await test.step("thresholds", async () => {
    await app.getByTestId("logger-row").click();
    await expect(app.getField("Ambient temperature max")).toHaveValue("59");
  });

  await test.step("Live", async () => {
    await app.pressButton("Live");
    await expectFahrenheitOnly(app.getByTestId("live-tempC"));
  });

  await test.step("the notification and Alerts", async () => {
    expect(await simulator.listNotifications()).toEqual([
      expect.stringContaining("68.0 °F"),
    ]);
    await simulator.pressLatestNotification();
    await expectFahrenheitOnly(app.getByTestId("alert-card").first());
  });
});
