import type { Page } from "@playwright/test";

import type { AppDriver } from "@/test/e2e/support/AppDriver";
import { expect, test } from "@/test/e2e/support/fixtures";
import { openLocationWithHistory } from "@/test/e2e/support/historyFlows";

async function openList(page: Page, app: AppDriver, ambientRh?: number) {
  await openLocationWithHistory(page, app, ambientRh);
  await app.pressButton("List");
  await app.expectScreen("List");
}

function getRows(page: Page, text: string | RegExp) {
  return page.getByTestId("reading-row").filter({ hasText: text });
}

/** Selects days of the month before last, which holds no readings. */
async function selectEmptyDays(app: AppDriver, ...days: string[]) {
  await app.selectFilter("Custom");
  for (const name of ["Prev", "Prev", ...days, "Apply range"])
    await app.pressSheetButton(name);
}

test("only the cell beyond its limit is highlighted and marked", async ({
  page,
  app,
}) => {
  await openList(page, app);

  await expect(
    getRows(page, "Pantry").first().getByTestId("breached-cell"),
  ).toHaveText(["62.0 % ↑"]);
  await expect(getRows(page, "Sink").getByTestId("breached-cell")).toHaveCount(
    0,
  );
});

test("a clamped reading is marked as suspect", async ({ page, app }) => {
  await openList(page, app, 104);

  await expect(getRows(page, "Pantry").first()).toContainText(
    /100\.0 % ↑.*Suspect/,
  );
});

test("an error code is marked and not highlighted", async ({ page, app }) => {
  await openList(page, app, 300);

  await expect(getRows(page, "Pantry").first()).toContainText("Sensor error");
  await expect(page.getByTestId("breached-cell")).toHaveCount(0);
});

test("the logger filter leaves one logger's rows", async ({ page, app }) => {
  await openList(page, app);

  await app.pickOption("Logger:", "Pantry");

  await expect(getRows(page, "Sink")).toHaveCount(0);
  await expect(getRows(page, "Pantry").first()).toBeVisible();
});

test("scrolling loads pages down to the oldest day", async ({ page, app }) => {
  await openList(page, app);
  await app.selectFilter("All");
  await expect(app.getText(/^3,00\d readings$/)).toBeVisible();
  const subtitle = await app.getText(/^Kitchen · /).innerText();
  const [oldestDay] = subtitle.match(/\d+ \w+/);

  await getRows(page, "Sink").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(
      await getRows(page, new RegExp(`^${oldestDay}`)).count(),
    ).toBeGreaterThan(0);
  }).toPass({ intervals: [100], timeout: 60_000 });
});

test("a custom range covers the chosen days", async ({ page, app }) => {
  await openList(page, app);

  await selectEmptyDays(app, "10", "12");

  await expect(
    app.getText(/^Kitchen · 10 \w+( \d{4})? – 12 \w+( \d{4})?$/),
  ).toBeVisible();
});

test("an empty range leads on to all dates", async ({ page, app }) => {
  await openList(page, app);
  await selectEmptyDays(app, "10");
  await expect(app.getText("No readings in this range")).toBeVisible();

  await app.pressButton("Show all dates");

  await expect(getRows(page, "Sink").first()).toBeVisible();
});
