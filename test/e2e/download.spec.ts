import type { Page } from "@playwright/test";

import { expect, test } from "@/test/e2e/support/fixtures";
import { addLogger, openNewLocation } from "@/test/e2e/support/flows";

const LOGGER = "Floor logger";

function setTransferRate(page: Page, recordsPerSecond: number) {
  return page.evaluate(
    (settings) => window.simulator.radio.updateSettings(settings),
    { recordsPerSecond },
  );
}

test.beforeEach(async ({ app, simulator }) => {
  await simulator.runActions(LOGGER, "Hold 1,000 records");
  await openNewLocation(app);
  await addLogger(app, LOGGER);
});

test("a finished download is replaced by List", async ({ app }) => {
  await app.pressButton("Download all");
  await app.pressButton("View list");
  await app.expectScreen("List");
  await app.pressButton("Back");
  await app.expectScreen("Kitchen");
});

test("a retry after a drop saves the remaining records", async ({
  app,
  simulator,
}) => {
  await simulator.runActions(LOGGER, "Drop mid-download");
  await app.pressButton("Download all");
  await expect(
    app.getText("The connection to the logger was lost."),
  ).toBeVisible();
  await expect(app.getText("400 new readings saved")).toBeVisible();
  await app.pressButton("Retry");
  await expect(app.getText("600 new readings saved")).toBeVisible();
});

test("Download all shows each logger's result", async ({ app, simulator }) => {
  await addLogger(app, "Ambient V1");
  await simulator.runActions(LOGGER, "Drop mid-download");
  await app.pressButton("Download all");
  await expect(app.getByTestId(/^download-FL/)).toContainText("Failed");
  await expect(app.getByTestId(/^download-A1/)).toContainText("Done");
  await expect(app.getText("1 of 2 loggers done")).toBeVisible();
});

test.describe("during a slow download", () => {
  test.beforeEach(async ({ app, page }) => {
    await setTransferRate(page, 10);
    await app.pressButton("Download all");
    await expect(app.getText("of 1,000 records received")).toBeVisible();
  });

  test("a cancelled download can be resumed", async ({ app, page }) => {
    await app.pressButton("Cancel");
    await setTransferRate(page, 1_000);
    await app.pressButton("Resume");
    await expect(app.getByTestId(/^download-FL/)).toContainText("Done");
  });

  test("Back leaves only after a confirmation", async ({ app }) => {
    await app.pressButton("Back");
    await app.pressSheetButton("Keep going");
    await app.expectScreen("Download");
    await app.pressButton("Back");
    await app.pressSheetButton("Stop");
    await app.expectScreen("Kitchen");
    await expect(app.getText("Downloading")).toHaveCount(0);
  });

  test("the background interrupts it with a retry", async ({
    app,
    simulator,
  }) => {
    await simulator.setSwitch("App in the foreground", false);
    await simulator.setSwitch("App in the foreground", true);
    await expect(app.getButton("Retry")).toBeVisible();
  });
});
