import type { Page } from "@playwright/test";

import type { AppDriver } from "@/test/e2e/support/AppDriver";
import { expect, test } from "@/test/e2e/support/fixtures";
import { openLocationWithHistory } from "@/test/e2e/support/historyFlows";
import {
  buildReport,
  openReportPage,
  printPdfPages,
  readCsvRows,
} from "@/test/e2e/support/reportFlows";

async function toggleOptions(
  page: Page,
  app: AppDriver,
  label: string,
  ...names: string[]
) {
  await app.pressCard(`${label}:`);
  for (const name of names)
    await page.getByRole("dialog").getByRole("checkbox", { name }).click();
  await app.pressSheetButton("Done");
}

test.beforeEach(async ({ app, page }) => {
  await openLocationWithHistory(page, app);
  await app.pressButton("Report");
});

test("the count shown before building is the CSV's row count", async ({
  app,
}) => {
  const selectionText = await app.getByTestId("report-selection").innerText();
  await buildReport(app);
  expect(selectionText).toContain(
    (await readCsvRows(app)).length.toLocaleString("en-US"),
  );
});

test("a logger that is unticked is left out", async ({ app, page }) => {
  await toggleOptions(page, app, "Loggers", "Sink");
  await buildReport(app);
  expect(new Set((await readCsvRows(app)).map((row) => row.Logger))).toEqual(
    new Set(["Pantry"]),
  );
});

test("a selection without readings cannot be built", async ({ app, page }) => {
  await toggleOptions(page, app, "Loggers", "Sink", "Pantry");
  await expect(app.getText("No data in selected range")).toBeVisible();
  await expect(app.getButton("Build report")).toBeDisabled();
});

test("typed markup is printed as text", async ({ app }) => {
  await app.getField("Notes").fill("<img src=x>");
  await buildReport(app);
  const [firstPage] = await printPdfPages(
    await openReportPage(app.getButton("Preview")),
  );
  expect(firstPage.text).toContain("<img src=x>");
});

test("the unit and the graph switch reach the PDF", async ({ app, page }) => {
  await page.getByRole("radio", { name: "Fahrenheit (°F)" }).click();
  await page.getByRole("switch", { name: "Include graphs" }).uncheck();
  await buildReport(app);
  const reportPage = await openReportPage(app.getButton("Preview"));
  await expect(reportPage.locator(".chart")).toHaveCount(0);
  await expect(reportPage.locator("body")).not.toContainText("°C");
});

test("a client's name does not carry over to another location", async ({
  app,
  page,
}) => {
  await page.evaluate(() =>
    window.simulator.getServices().locations.createLocation({ name: "Gym" }),
  );
  await app.getField("Client").fill("Kitchen's owner");
  await toggleOptions(page, app, "Locations", "Gym", "Kitchen");
  await expect(app.getField("Client")).toHaveValue("");
});

test("leaving with typed text asks first", async ({ app }) => {
  await app.getField("Notes").fill("Cupping by the sink");
  await app.pressButton("Back");
  await expect(app.getText("Discard your changes?")).toBeVisible();
});

test("Cancel returns to the form with its text", async ({ app, page }) => {
  await page.evaluate(() => {
    window.simulator.getServices().printer.printToPdf = () =>
      new Promise(() => {});
  });
  await app.getField("Client").fill("Kitchen's owner");
  await app.pressButton("Build report");
  await expect(
    page.getByRole("progressbar", { name: "Building the report" }),
  ).toHaveAttribute("aria-valuenow", "80");
  await app.pressButton("Cancel");
  await expect(app.getField("Client")).toHaveValue("Kitchen's owner");
});

test("a double tap builds one report", async ({ app }) => {
  await app.doubleTapButton("Build report");
  await app.expectScreen("Report");
  await app.goHome();
  await app.pressButton("Reports");
  await expect(app.getByTestId("report-row")).toHaveCount(1);
});

test("files above 15 MB are announced before building", async ({
  app,
  page,
}) => {
  // Inflates each CSV row instead of storing 200,000 readings.
  await page.evaluate(() =>
    window.simulator
      .getServices()
      .database.write((db) =>
        db.execute("UPDATE loggers SET serial = serial || hex(zeroblob(4000))"),
      ),
  );
  await expect(
    app.getText(/more than 15 MB.*shorter range.*Share/),
  ).toBeVisible();
  await app.pressButton("Shorten the range");
  await expect(app.getText("more than 15 MB")).toBeHidden();
});

test("the range and the filter pass to Graph and back", async ({
  app,
  page,
}) => {
  await page.getByRole("checkbox", { name: "Subfloor" }).click();
  await app.pressButton("Graph");
  await app.selectFilter("24 h");
  await app.pressButton("Report this range");
  await app.expectScreen("Report Builder");
  await expect(page.getByRole("tab", { selected: true })).toHaveText("24 h");
  await expect(
    page.getByRole("checkbox", { name: "Subfloor" }),
  ).not.toBeChecked();
});
