import type { AppDriver } from "@/test/e2e/support/AppDriver";
import { expect, test } from "@/test/e2e/support/fixtures";
import { addLocation } from "@/test/e2e/support/flows";
import { buildReport, downloadFile } from "@/test/e2e/support/reportFlows";

const HOUR_MS = 3_600_000;

/** From Locations; ends on Settings. */
async function createBackup(app: AppDriver) {
  await app.pressButton("Settings");
  return downloadFile(app.getButton(/^Back up/));
}

/** On Restore. The file has the name and type that a chat app might give it. */
async function chooseFile(app: AppDriver, buffer: Buffer) {
  const button = app.getButton(/^Choose (a|another) file/);
  const [chooser] = await Promise.all([
    button.page().waitForEvent("filechooser"),
    button.click(),
  ]);
  await chooser.setFiles({
    name: "DOC-0001.bin",
    mimeType: "application/octet-stream",
    buffer,
  });
}

/** From Locations; ends on Locations. Returns the CSV of all readings of every location. */
async function exportAllReadings(app: AppDriver) {
  await app.pressButton("Settings");
  await app.pressCard("Reports");
  await app.getButton("New report").first().click();
  await app.selectFilter("All");
  const locationsField = app.getButton(/^Locations:/);
  await locationsField.click();
  for (const name of ["Gym", "Kitchen", "Showroom"])
    await locationsField
      .page()
      .getByRole("dialog")
      .getByRole("checkbox", { name })
      .check();
  await app.pressSheetButton("Done");
  await buildReport(app);
  const csv = await downloadFile(app.getButton(/^Share CSV/));
  await app.goHome();
  return csv;
}

test("the demo jobs survive Back up, Delete all data and Restore", async ({
  page,
  app,
  simulator,
}) => {
  test.slow();
  await simulator.loadDemoJobs();
  // Closes the links, whose live values would add readings between the report and the backup.
  await page.reload();
  const csvBefore = await exportAllReadings(app);
  expect(csvBefore.length).toBeGreaterThan(1_000_000);

  const backup = await createBackup(app);
  await app.pressButton("Delete all data");
  await app.pressSheetButton("Delete all");
  await app.pressButton("Restore from a backup");
  await chooseFile(app, backup);
  await app.pressButton("Restore");
  await app.getButton("Done").click({ timeout: 90_000 });

  await test.step("the past report has the same CSV", async () => {
    await app.pressButton("Settings");
    await app.pressCard("Reports");
    await app.getByTestId("report-row").click();
    const csv = await downloadFile(app.getButton(/^Share CSV/));
    expect(csv.equals(csvBefore)).toBe(true);
    await app.goHome();
  });

  await test.step("a new report has the same CSV", async () => {
    expect((await exportAllReadings(app)).equals(csvBefore)).toBe(true);
  });

  await test.step("a download two hours later adds only the new records", async () => {
    await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
    await app.pressCard("Showroom");
    await app.pressButton("Download all");
    await expect(app.getText(/^8 new readings saved/)).toBeVisible();
  });
});

test("Settings shows when the last backup was made", async ({ page, app }) => {
  await page.clock.setSystemTime("2026-06-15T16:45:00-04:00");
  await createBackup(app);
  await expect(app.getButton(/^Back up/)).toContainText(
    "Last made 15 Jun 2026, 16:45",
  );
});

test.describe("on a phone with newer data", () => {
  let backup: Buffer;

  test.beforeEach(async ({ app }) => {
    await addLocation(app, "Kitchen");
    backup = await createBackup(app);
    await expect(app.getText("Last made")).toBeVisible();
    await app.goHome();
    await addLocation(app, "Attic");
    await app.pressButton("Settings");
    await app.pressCard("Restore");
  });

  test("the preview names what would be lost", async ({ app }) => {
    await chooseFile(app, backup);
    await expect(app.getText("you will lose: Attic")).toBeVisible();
  });

  test("Back after a restore leads to Locations with the backup's data", async ({
    app,
  }) => {
    await chooseFile(app, backup);
    await app.pressButton("Restore");
    await app.pressSheetButton("Replace");
    await expect(app.getText("Backup restored")).toBeVisible();
    await app.pressButton("Back");
    await expect(app.getByTestId("location-card")).toHaveText([/Kitchen/]);
  });

  test("declining the confirmation keeps the data", async ({ app }) => {
    await chooseFile(app, backup);
    await app.pressButton("Restore");
    await app.pressSheetButton("Cancel");
    await app.pressButton("Back");
    await app.goHome();
    await expect(app.getByTestId("location-card")).toHaveCount(2);
  });

  test("a truncated file is refused, and another can be chosen", async ({
    app,
  }) => {
    await chooseFile(app, backup.subarray(0, 100));
    await expect(app.getText("This backup is incomplete")).toBeVisible();
    await chooseFile(app, backup);
    await expect(app.getByTestId("backup-summary")).toContainText("Kitchen");
  });
});
