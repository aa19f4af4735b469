import { countTaps } from "@/test/e2e/support/countTaps";
import { expect, test } from "@/test/e2e/support/fixtures";
import {
  addLogger,
  applyLoggerSettings,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";
import { buildReport, readCsvRows } from "@/test/e2e/support/reportFlows";

test("an installer checks acclimation, emails a report and moves a logger to the next job", async ({
  page,
  app,
}) => {
  test.slow();
  await page.evaluate(() => {
    const { floor, ambientV2 } = window.simulator.loggers;
    for (const logger of [floor, ambientV2]) {
      logger.setClimate({ variation: 0.1 });
      logger.holdRecords(1_000);
    }
  });

  await test.step("first launch to live values takes at most 7 taps", async () => {
    const tapCount = await countTaps(page, async () => {
      await openNewLocation(app, "Kitchen");
      await addLogger(app, "Ambient V2");
      await expect(app.getByTestId("ambient-panel")).toContainText(
        /\d\d\.\d% RH.*Live/,
      );
    });
    expect(tapCount).toBeLessThanOrEqual(7);
  });

  await test.step("a preset fills the thresholds", async () => {
    await app.pressCard("Ambient V2");
    await app.getField("Nickname").fill("Pantry wall");
    await app.pickOption("Use a preset", "30–50 % RH");
    await applyLoggerSettings(app);
    await expect(app.getField("Ambient RH max")).toHaveValue("50");
    await app.pressButton("Done");
  });

  await test.step("the downloaded history shows that the floor has acclimated", async () => {
    await addLogger(app, "Floor logger", "By the sink");
    await app.pressButton("Download all");
    await expect(app.getText("2 of 2 loggers done")).toBeVisible();
    await app.pressButton("Back");
    await app.pressButton("Describe the floor");
    await page.getByRole("radio", { name: "Plank" }).click();
    await page.getByRole("radio", { name: "Wood" }).click();
    await app.pressButton("Save");
    await expect(app.getByTestId("acclimation-card")).toContainText("Settled");
  });

  await test.step("a location to the mail composer takes at most 3 taps", async () => {
    const tapCount = await countTaps(page, async () => {
      await app.pressButton("Report");
      await buildReport(app);
      await app.pressButton("Email");
      await expect(
        page.getByRole("dialog", { name: "Mail composer" }),
      ).toContainText(/Kitchen.*\.pdf.*\.csv/s);
    });
    expect(tapCount).toBeLessThanOrEqual(3);
    await app.pressButton("Close composer");
  });

  await test.step("the next job gets a new logger and a moved one", async () => {
    await app.goHome();
    await openNewLocation(app, "Gym");
    await addLogger(app, "Ambient V1", "Scoreboard");
    await scanLogger(app, "Ambient V2");
    await app.getField("Nickname").fill("Bleachers");
    await app.pressButton("Apply");
    await app.pressSheetButton("Move");
    await app.pressButton("Done");
    await expect(app.getByTestId("logger-row")).toHaveCount(2);
  });

  await test.step("the first job keeps the moved logger's history and nickname", async () => {
    await app.goHome();
    await app.pressCard("Kitchen");
    await app.pressButton("Report");
    await buildReport(app);
    const loggerNames = (await readCsvRows(app)).map((row) => row.Logger);
    expect(new Set(loggerNames)).toEqual(
      new Set(["Pantry wall", "By the sink"]),
    );
  });
});
