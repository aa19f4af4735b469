// The second tap lands on whatever the first one brought under the finger.
import type { AppDriver } from "@/test/e2e/support/AppDriver";
import { expect, test } from "@/test/e2e/support/fixtures";
import { addLogger, openNewLocation } from "@/test/e2e/support/flows";
import { openLocationWithHistory } from "@/test/e2e/support/historyFlows";

/** Each route is a button's name and the title of the screen that it opens. */
async function expectEachOpensOnce(
  app: AppDriver,
  originTitle: string,
  routes,
) {
  for (const [buttonName, screenTitle] of routes) {
    await app.doubleTapButton(buttonName);
    await app.expectScreen(screenTitle);
    await app.pressButton("Back");
    await app.expectScreen(originTitle);
  }
}

test("each button of Locations opens one screen", async ({ page, app }) => {
  await openLocationWithHistory(page, app);
  await app.goHome();

  await expectEachOpensOnce(app, "Locations", [
    ["Reports", "Reports"],
    [/^Alerts/, "Alerts"],
    ["Settings", "Settings"],
    [/^Kitchen/, "Kitchen"],
    ["Add location", "New location"],
  ]);
});

test("each button of Location Detail opens one screen", async ({
  page,
  app,
}) => {
  await openLocationWithHistory(page, app);

  await expectEachOpensOnce(app, "Kitchen", [
    ["Edit location", "Edit location"],
    ["View", "Alerts"],
    [/^Room/, "Pantry"],
    ["Graph", "Graph"],
    ["List", "List"],
    ["Report", "Report Builder"],
    ["Add logger", "Scan"],
    [/^Sink/, "Sink"],
  ]);
});

test("each button of Graph opens one screen", async ({ page, app }) => {
  await openLocationWithHistory(page, app);
  await app.pressButton("Graph");

  await expectEachOpensOnce(app, "Graph", [
    ["List", "List"],
    ["Report this range", "Report Builder"],
  ]);
});

test("Download all does not cancel the download", async ({ app }) => {
  await openNewLocation(app);
  await addLogger(app, "Ambient V2");

  await app.doubleTapButton("Download all");

  await expect(app.getByTestId(/^download-/)).toContainText("Done");
});

test("Back leaves one screen", async ({ app }) => {
  await openNewLocation(app);
  await app.pressButton("Edit location");

  await app.doubleTapButton("Back");

  await app.expectScreen("Kitchen");
});

test("a scan result and Apply add one logger with one placement", async ({
  app,
}) => {
  await openNewLocation(app);
  await app.pressButton("Add logger");

  await app.doubleTapButton(/^Floor logger/);
  await app.doubleTapButton("Apply");

  await expect(app.getButton(/Edit$/)).toHaveCount(1);
  await app.doubleTapButton("Done");
  await expect(app.getByTestId("logger-row")).toHaveCount(1);
});
