import { expect, test } from "@/test/e2e/support/fixtures";
import { addLogger, openNewLocation } from "@/test/e2e/support/flows";

const REFUSAL_NOTE = "Your phone does not allow notifications";

test("the temperature unit survives a restart", async ({ page, app }) => {
  await app.pressButton("Settings");
  await app.pickOption("Temperature unit", "Fahrenheit");
  await expect(app.getButton(/^Temperature unit/)).toContainText("°F");
  await page.reload();
  await app.pressButton("Settings");
  await expect(app.getButton(/^Temperature unit/)).toContainText("°F");
});

test("the notifications switch turns off", async ({ page, app }) => {
  await app.pressButton("Settings");
  const notificationSwitch = page.getByRole("switch", {
    name: "Notifications",
    exact: true,
  });
  await notificationSwitch.click();
  await expect(notificationSwitch).not.toBeChecked();
});

test.describe("when the system refuses notifications", () => {
  test.beforeEach(async ({ app, simulator }) => {
    await simulator.setSwitch("Refuse notifications", true);
    await app.pressButton("Settings");
  });

  test("the switch is off, with a note", async ({ page, app }) => {
    await expect(app.getText(REFUSAL_NOTE)).toBeVisible();
    await expect(
      page.getByRole("switch", { name: "Notifications", exact: true }),
    ).not.toBeChecked();
  });

  test("the switch turns on after they are allowed in the system settings", async ({
    page,
    app,
  }) => {
    await app.pressButton("Open settings");
    await expect(
      page.getByRole("switch", { name: "Notifications", exact: true }),
    ).toBeChecked();
    await expect(app.getText(REFUSAL_NOTE)).toBeHidden();
  });
});

test.describe("Delete all data", () => {
  test.beforeEach(async ({ app }) => {
    await openNewLocation(app);
    await addLogger(app, "Ambient V2");
    await app.goHome();
    await app.pressButton("Settings");
    await app.pressButton("Delete all data");
  });

  test("returns to the empty home screen", async ({ app }) => {
    await app.pressSheetButton("Delete all");
    await expect(app.getText("No locations yet")).toBeVisible();
  });

  test("deletes nothing when cancelled", async ({ app }) => {
    await app.pressSheetButton("Cancel");
    await app.pressButton("Back");
    await expect(app.getByTestId("location-card")).toContainText("Kitchen");
  });
});
