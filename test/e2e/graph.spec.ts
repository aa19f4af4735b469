import type { Page } from "@playwright/test";

import { expect, test } from "@/test/e2e/support/fixtures";
import { openLocationWithHistory } from "@/test/e2e/support/historyFlows";

const TOUCH_STEP_COUNT = 12;

type TouchPoint = [x: number, y: number];

test.use({ hasTouch: true });

test.beforeEach(async ({ page, app }) => {
  await openLocationWithHistory(page, app);
  await app.pressButton("Graph");
  await getReadoutTime(page).waitFor();
  // Unlike raw touch events, hover waits until the screen accepts input.
  await app.getButton("Back").hover();
});

function getRhChart(page: Page) {
  return page.getByRole("img", { name: /^Relative humidity graph/ });
}

function getReadoutTime(page: Page, quantity = "rh") {
  return page.getByTestId(`chart-${quantity}`).getByTestId("readout-time");
}

function getHourTicks(page: Page) {
  return getRhChart(page).getByTestId("time-tick").filter({ hasText: ":" });
}

/** Moves each finger in a straight line. Coordinates are relative to the RH chart. */
async function moveFingers(
  page: Page,
  ...fingers: { from: TouchPoint; to: TouchPoint }[]
) {
  const origin = await getRhChart(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    const progress = step / TOUCH_STEP_COUNT;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: fingers.map(({ from, to }, id) => ({
        id,
        x: origin.x + from[0] + progress * (to[0] - from[0]),
        y: origin.y + from[1] + progress * (to[1] - from[1]),
      })),
    });
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
}

test("a tap moves the readout of every chart to one moment", async ({
  page,
}) => {
  const initialTime = await getReadoutTime(page).innerText();

  await getRhChart(page).tap();

  await expect(getReadoutTime(page)).not.toHaveText(initialTime);
  await expect(getReadoutTime(page, "dewPointC")).toHaveText(
    await getReadoutTime(page).innerText(),
  );
});

test("a horizontal drag moves the readout", async ({ page }) => {
  const initialTime = await getReadoutTime(page).innerText();

  await moveFingers(page, { from: [250, 100], to: [100, 100] });

  await expect(getReadoutTime(page)).not.toHaveText(initialTime);
});

test("a range that includes the cursor keeps the readout", async ({
  page,
  app,
}) => {
  const initialTime = await getReadoutTime(page).innerText();
  await getRhChart(page).tap();
  await expect(getReadoutTime(page)).not.toHaveText(initialTime);
  const cursorTime = await getReadoutTime(page).innerText();

  await app.getButton("Zoom in").first().click();

  await expect(getHourTicks(page).first()).toBeVisible();
  await expect(getReadoutTime(page)).toHaveText(cursorTime);
});

test("a range that excludes the cursor reads out its last readings", async ({
  page,
  app,
}) => {
  const initialTime = await getReadoutTime(page).innerText();
  await getRhChart(page).tap();
  await expect(getReadoutTime(page)).not.toHaveText(initialTime);

  await app.selectFilter("24 h");

  await expect(getReadoutTime(page)).toHaveText(initialTime);
});

test("a vertical drag on a chart scrolls the screen", async ({ page }) => {
  await moveFingers(page, { from: [150, 180], to: [150, -40] });

  await expect(
    page.getByRole("checkbox", { name: "Ambient" }),
  ).not.toBeInViewport();
});

test("a pinch zooms in", async ({ page }) => {
  await moveFingers(
    page,
    { from: [160, 100], to: [20, 100] },
    { from: [170, 100], to: [320, 100] },
  );

  await expect(getHourTicks(page).first()).toBeVisible();
});

test("Reset zoom returns from a zoomed span to the selected range", async ({
  page,
  app,
}) => {
  await app.getButton("Zoom in").first().click();
  await expect(getHourTicks(page).first()).toBeVisible();

  await app.pressButton("Reset zoom");

  await expect(getHourTicks(page)).toHaveCount(0);
});

test("the readout marks a value beyond its limit", async ({ page }) => {
  await expect(page.getByTestId("chart-rh")).toContainText("62.0 % ↑");
});

test("the table gives a line's minimum, mean and maximum", async ({ page }) => {
  const ambientRow = page
    .getByRole("table", { name: "Relative humidity" })
    .getByRole("row", { name: "Ambient" });

  await expect(ambientRow.getByRole("cell")).toHaveText([
    "62.0",
    "62.0",
    "62.0",
  ]);
});

test("a chart has a text summary for screen readers", async ({ page }) => {
  await expect(getRhChart(page)).toHaveAccessibleName(
    /Ambient: mean 62\.0 %.*Threshold: Max 60 %/,
  );
});

test("hiding a channel removes its line and its threshold", async ({
  page,
}) => {
  await page.getByRole("checkbox", { name: "Ambient" }).click();

  await expect(getRhChart(page).getByTestId("series-line")).toHaveCount(2);
  await expect(getRhChart(page).getByTestId("threshold-line")).toHaveCount(0);
});

test("List hands its range and filter back to Graph", async ({ page, app }) => {
  await app.pressButton("List");
  await app.expectScreen("List");
  await app.selectFilter("24 h");
  await app.pickOption("Logger:", "Pantry");

  await app.pressButton("Graph");

  await expect(getHourTicks(page).first()).toBeVisible();
  await expect(getRhChart(page).getByTestId("series-line")).toHaveCount(1);
});

test("switching between Graph and List does not grow the stack", async ({
  app,
}) => {
  for (const screenTitle of ["List", "Graph", "List", "Graph"]) {
    await app.pressButton(screenTitle);
    await app.expectScreen(screenTitle);
  }

  await app.pressButton("Back");

  await app.expectScreen("Kitchen");
});
