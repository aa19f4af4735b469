import { expect, test } from "@/test/e2e/support/fixtures";
import {
  applyLoggerSettings,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";
import { buildReport, openReportPage } from "@/test/e2e/support/reportFlows";

const LEAK_START = "2026-05-26T09:00:00-04:00";
// The first record after LEAK_START. The logger's own clock stamped it three hours earlier.
const LEAK_START_TEXT = /26 May( 2026)?, 09:[01]\d/;
const LIST_PAGE_SIZE = 150;
const FULL_MEMORY_TIMEOUT_MS = 180_000;

test("an inspector dates a leak from a logger with a full memory and a wrong clock", async ({
  page,
  app,
  simulator,
}) => {
  test.slow();
  await page.clock.setSystemTime("2026-06-15T12:00:00-04:00");
  await page.evaluate(
    (leakTime) => {
      const { radio, loggers } = window.simulator;
      radio.updateSettings({ recordsPerSecond: null });
      loggers.floor.setClimate({
        rhOffsets: {
          subfloor: [
            [leakTime - 1, 0],
            [leakTime, 25],
          ],
        },
      });
    },
    Date.parse(LEAK_START) / 1_000,
  );
  await simulator.runActions(
    "Floor logger",
    "Clock 3 h slow",
    "Fill the memory",
  );

  await test.step("the unknown logger warns of its full memory", async () => {
    await openNewLocation(app, "Claim 4471");
    await scanLogger(app, "Floor logger");
    await expect(app.getText(/^Memory full/)).toBeVisible();
    await app.getField("Subfloor RH max").fill("60");
    await applyLoggerSettings(app);
  });

  await test.step("the download saves every record and corrects the clock", async () => {
    await app.pressCard("Download history");
    await expect(app.getText("32,000 new readings saved")).toBeVisible({
      timeout: FULL_MEMORY_TIMEOUT_MS,
    });
    await expect(app.getText("clock was 3 h slow")).toBeVisible();
  });

  await test.step("the alert dates the leak in corrected time", async () => {
    await app.pressButton("View");
    await expect(app.getByTestId("alert-card")).toContainText(LEAK_START_TEXT);
    await app.pressButton("Back");
  });

  await test.step("the graph shows the subfloor above its threshold", async () => {
    await app.pressButton("View list");
    await expect(app.getByTestId("breached-cell").first()).toBeVisible();
    await app.pressButton("Graph");
    await app.selectFilter("30 d");
    await expect(app.getByTestId("chart-rh")).toContainText(
      /Subfloor\d\d\.\d % ↑/,
    );
  });

  await test.step("the emailed report dates the leak and states the correction", async () => {
    await app.pressButton("Report this range");
    await buildReport(app);
    await app.pressButton("Email");
    const reportPage = await openReportPage(app.getButton(/\.pdf/));
    await expect(reportPage.locator("body")).toContainText(LEAK_START_TEXT);
    await expect(reportPage.locator("body")).toContainText("3 h slow");
    await reportPage.close();
    await app.pressButton("Close composer");
  });

  await test.step("List loaded no further pages while it was covered", async () => {
    expect(await page.getByTestId("reading-row").count()).toBeLessThanOrEqual(
      LIST_PAGE_SIZE,
    );
  });
});
