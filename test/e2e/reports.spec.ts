import type { AppDriver } from "@/test/e2e/support/AppDriver";
import { expect, test } from "@/test/e2e/support/fixtures";
import { addLocation } from "@/test/e2e/support/flows";
import { openLocationWithHistory } from "@/test/e2e/support/historyFlows";
import {
  buildReport,
  openReportPage,
  printPdfPages,
  readCsvRows,
} from "@/test/e2e/support/reportFlows";

async function openPastReport(app: AppDriver) {
  await app.goHome();
  await app.pressButton("Reports");
  await app.getByTestId("report-row").click();
}

/** Returns the ambient CSV rows and the PDF text of the location's whole history. */
async function buildLocationReport(app: AppDriver, locationName: string) {
  await app.goHome();
  await app.pressCard(locationName);
  await app.pressButton("Report");
  await app.selectFilter("All");
  await buildReport(app);
  const rows = (await readCsvRows(app)).filter(
    (row) => row.Channel === "Ambient" && row.Flags !== "live",
  );
  const pdfPages = await printPdfPages(
    await openReportPage(app.getButton("Preview")),
  );
  return { rows, pdfText: pdfPages.map(({ text }) => text).join(" ") };
}

// A zone in which it is now between 06:00 and 18:00, so that a move at midnight has readings on both sides.
test.use({
  timezoneId: new Date().getUTCHours() < 12 ? "Etc/GMT-6" : "Etc/GMT+6",
});

test.beforeEach(({ app, page }) => openLocationWithHistory(page, app));

test.describe("a built report", () => {
  test.beforeEach(async ({ app }) => {
    await app.pressButton("Report");
    await app.getField("Company").fill("Floors Ltd");
    await buildReport(app);
  });

  test("can be sent again after a restart", async ({ app, page }) => {
    await page.reload();
    await openPastReport(app);
    await app.pressButton("Email");
    await expect(app.getButton(/\.(pdf|csv)/)).toHaveCount(2);
  });

  test("goes to the share sheet without a mail account", async ({
    app,
    simulator,
  }) => {
    await simulator.setSwitch("Mail account", false);
    await openReportPage(app.getButton("Email"));
    await expect(app.getText("This phone has no mail account")).toBeVisible();
  });

  test("can be deleted", async ({ app }) => {
    await openPastReport(app);
    await app.pressButton("Delete report");
    await app.pressSheetButton("Delete");
    await expect(app.getText("No reports yet")).toBeVisible();
  });

  test("leaves its author in the form of a new report", async ({ app }) => {
    await app.goHome();
    await app.pressButton("Reports");
    await app.pressButton("New report");
    await expect(app.getField("Company")).toHaveValue("Floors Ltd");
  });
});

test("a logger that moved between two jobs gives each report only its own readings", async ({
  app,
  page,
}) => {
  await app.goHome();
  await addLocation(app, "Gym");
  await app.pressCard("Kitchen");
  await app.getByTestId("logger-row").filter({ hasText: "Pantry" }).click();
  await app.getField("Nickname").fill("Scoreboard");
  await app.pickOption("Location", "Gym");
  await app.pressButton("Apply");
  await page.getByRole("radio", { name: "From an earlier time" }).click();
  await app.getField("Move time").fill("0:00");
  await app.pressSheetButton("Move");
  await app.pressButton("Done");

  const kitchen = await buildLocationReport(app, "Kitchen");
  const gym = await buildLocationReport(app, "Gym");

  const moveTimeMs = await page.evaluate(() => new Date().setHours(0, 0, 0, 0));
  expect(kitchen.rows.length + gym.rows.length).toBe(1_000);
  expect(Date.parse(kitchen.rows.at(-1)!.Time)).toBeLessThan(moveTimeMs);
  expect(Date.parse(gym.rows[0].Time)).toBeGreaterThanOrEqual(moveTimeMs);
  expect(kitchen.pdfText).not.toMatch(/Gym|Scoreboard/);
  expect(gym.pdfText).not.toMatch(/Kitchen|Pantry/);
});
