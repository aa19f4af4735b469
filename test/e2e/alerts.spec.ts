import type { Page } from "@playwright/test";

import { expect, test } from "@/test/e2e/support/fixtures";
import { addLogger, openNewLocation } from "@/test/e2e/support/flows";

/** Stores one alert an hour for the only series. The newest has the value 61.0 and the oldest 99.0. */
function seedAlerts(page: Page, alertCount: number) {
  return page.evaluate(
    (sql) =>
      window.simulator.getServices().database.write((db) => db.execute(sql)),
    `WITH RECURSIVE ages(hours) AS (SELECT 1 UNION ALL SELECT hours + 1 FROM ages WHERE hours < ${alertCount})
     INSERT INTO alert_events (series_id, metric, bound, limit_value, value, occurred_at, ended_at, end_reason)
     SELECT series.id, 'rh', 'max', 6000, CASE hours WHEN 1 THEN 6100 WHEN ${alertCount} THEN 9900 ELSE 7000 END,
       unixepoch() - hours * 3600, unixepoch() - hours * 3600 + 1800, 'download'
     FROM ages, series`,
  );
}

test.beforeEach(async ({ app }) => {
  await openNewLocation(app);
  await addLogger(app, "Ambient V2", "Pantry wall");
  await app.goHome();
  await app.pressButton(/^Alerts/);
});

test("an alert shows its logger, location, values and duration", async ({
  page,
  app,
}) => {
  await seedAlerts(page, 1);
  await expect(app.getByTestId("alert-card")).toHaveText(
    /Ambient RH high.*30 min.*Pantry wall · Kitchen.*Value61\.0 %Limit60\.0 %Peak61\.0 %/s,
  );
});

test("an alert opens its location's graph", async ({ page, app }) => {
  await seedAlerts(page, 1);
  await app.pressButton("Graph of Ambient RH high, Pantry wall");
  await app.expectScreen("Graph");
  await expect(app.getText(/^Kitchen · /)).toBeVisible();
});

test("a swipe acknowledges only the swiped alert", async ({ page, app }) => {
  await seedAlerts(page, 2);
  const cards = app.getByTestId("alert-card");
  await expect(cards).toHaveCount(2);
  const cardBox = (await cards.filter({ hasText: "61.0 %" }).boundingBox())!;

  await cards
    .filter({ hasText: "61.0 %" })
    .hover({ position: { x: 300, y: 30 } });
  await page.mouse.down();
  await page.mouse.move(cardBox.x + 60, cardBox.y + 30, { steps: 10 });
  await page.mouse.up();

  await expect(cards).toHaveText([/99\.0 %/]);
  await expect.poll(async () => (await cards.boundingBox())?.x).toBe(cardBox.x);
});

test("the Acknowledge button moves an alert to Acknowledged", async ({
  page,
  app,
}) => {
  await seedAlerts(page, 1);
  await app.pressButton("Acknowledge Ambient RH high, Pantry wall");
  await expect(app.getText("No new alerts")).toBeVisible();
  await app.selectFilter("Acknowledged");
  await expect(app.getByTestId("alert-card")).toHaveCount(1);
});

test("a double tap on Acknowledge leaves the next alert new", async ({
  page,
  app,
}) => {
  await seedAlerts(page, 2);
  await app.doubleTapButton(/^Acknowledge Ambient/);
  await app.selectFilter("Acknowledged");
  await expect(app.getByTestId("alert-card")).toHaveText([/61\.0 %/]);
});

test("Acknowledge all includes alerts that are not loaded yet", async ({
  page,
  app,
}) => {
  await seedAlerts(page, 5_000);
  await expect(page.getByRole("tab", { name: "New 5,000" })).toBeVisible();
  await app.pressButton("Acknowledge all");
  await app.pressSheetButton("Acknowledge");
  await expect(app.getText("No new alerts")).toBeVisible();
});

test("scrolling loads pages down to the oldest alert", async ({
  page,
  app,
}) => {
  await seedAlerts(page, 250);
  const cards = app.getByTestId("alert-card");
  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(cards.filter({ hasText: "99.0 %" })).toBeInViewport({
      timeout: 1_000,
    });
  }).toPass();
});
