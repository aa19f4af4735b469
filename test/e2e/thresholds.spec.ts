import { expect, test } from "@/test/e2e/support/fixtures";
import {
  applyLoggerSettings,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";

test.beforeEach(async ({ app }) => {
  await openNewLocation(app);
  await scanLogger(app, "Floor logger");
});

test("a preset fills the floor's limits and leaves the subfloor alone", async ({
  app,
}) => {
  await app.getField("Subfloor RH max").fill("70");
  await app.pickOption("Use a preset", "30–50");
  await expect(app.getField("Floor RH max")).toHaveValue("50");
  await expect(app.getField("Floor temperature max")).toHaveValue("26.7");
  await expect(app.getField("Subfloor RH max")).toHaveValue("70");
});

test("an invalid limit names its field and blocks Apply", async ({ app }) => {
  await app.getField("Subfloor RH max").fill("6x");
  await expect(
    app.getText("Subfloor RH max must be a number.").first(),
  ).toBeVisible();
  await expect(app.getButton("Apply")).toBeDisabled();
});

test("limits are saved while the logger is out of range", async ({
  app,
  simulator,
}) => {
  await simulator.runActions("Floor logger", "Out of range");
  await app.getField("Floor temperature min").fill("−5,5");
  await applyLoggerSettings(app);
  await app.pressButton("Back");
  await app.getByTestId("logger-row").click();
  await expect(app.getField("Floor temperature min")).toHaveValue("-5.5");
});

test("thresholds that are switched off raise no alert", async ({
  page,
  app,
  simulator,
}) => {
  await app.getField("Floor RH max").fill("80");
  await app.getField("Subfloor RH max").fill("80");
  await page.getByRole("switch", { name: "Use floor thresholds" }).uncheck();
  await applyLoggerSettings(app);
  await simulator.sendValue("Floor logger", "RH", 90);
  await expect
    .poll(() => simulator.listNotifications())
    .toEqual([expect.stringContaining("Subfloor RH high")]);
});
