import { expect, test } from "@/test/e2e/support/fixtures";
import {
  addLogger,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";

test.beforeEach(({ app }) => openNewLocation(app));

test("the interval picker offers the supported choices with their memory duration", async ({
  app,
  page,
}) => {
  await scanLogger(app, "Ambient V1");
  await app.pressCard("Recording interval");
  await expect(page.getByRole("radio", { name: /^15 min/ })).toContainText(
    "Memory lasts until about",
  );
  await expect(page.getByRole("radio", { name: /^1 min/ })).toHaveCount(0);
});

test("a rejected interval does not prevent the other changes", async ({
  app,
  simulator,
}) => {
  await scanLogger(app, "Ambient V2");
  await simulator.runActions("Ambient V2", "Reject next write");
  await app.getField("Nickname").fill("Pantry wall");
  await app.pickOption("Recording interval", "30 min");
  await app.pressButton("Apply");
  await expect(app.getText("Your other changes are saved")).toBeVisible();
  await app.pressButton("Back");
  await expect(app.getByTestId("logger-row")).toContainText("Pantry wall");
});

test("an interval change that erases the log asks and downloads first", async ({
  app,
}) => {
  await scanLogger(app, "Sensirion");
  await app.pickOption("Recording interval", "30 min");
  await app.pressButton("Apply");
  await app.pressSheetButton("Download and change");
  await expect(app.getText(/Applied at/)).toBeVisible();
  await expect(app.getButton(/^Download history/)).toContainText(
    "Last download",
  );
});

test("forgetting a logger also closes its Live screen", async ({ app }) => {
  await addLogger(app, "Ambient V2");
  await app.getByTestId("sensor-ambient").click();
  await app.pressButton("Logger setup");
  await app.getField("Nickname").fill("Unsaved");
  await app.pressButton("Forget logger");
  await app.pressSheetButton("Forget");
  await expect(app.getText("No loggers here")).toBeVisible();
});
