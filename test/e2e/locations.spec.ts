import { expect, test } from "@/test/e2e/support/fixtures";
import {
  addLocation,
  addLogger,
  openNewLocation,
} from "@/test/e2e/support/flows";

test("a name of spaces is refused", async ({ app }) => {
  await app.pressButton("Add location");
  await app.getField("Name").fill("   ");
  await app.pressButton("Save");
  await expect(
    app.getText("Enter a name for the location.").first(),
  ).toBeVisible();
});

test("a double tap on Save adds one location", async ({ app }) => {
  await app.pressButton("Add location");
  await app.getField("Name").fill("Kitchen");
  await app.doubleTapButton("Save");
  await expect(app.getByTestId("location-card")).toHaveCount(1);
});

test("a renamed location shows its new name on both screens", async ({
  app,
}) => {
  await openNewLocation(app);
  await app.pressButton("Edit location");
  await app.getField("Name").fill("Hall");
  await app.pressButton("Save");
  await app.expectScreen("Hall");
  await app.goHome();
  await expect(app.getByTestId("location-card")).toContainText("Hall");
});

test("search filters a long list", async ({ app }) => {
  for (const name of ["Attic", "Entrée", "Gym", "Hall", "Kitchen", "Loft"])
    await addLocation(app, name);
  await app.getField("Search locations").fill(" ENTREE ");
  await expect(app.getByTestId("location-card")).toHaveText([/Entrée/]);
});

test("a card warns of a full memory and a low battery", async ({
  app,
  simulator,
}) => {
  await simulator.runActions("Ambient V2", "Fill the memory", "Low battery");
  await openNewLocation(app);
  await addLogger(app, "Ambient V2");
  await app.goHome();
  await expect(app.getByTestId("location-card")).toContainText(
    /Memory full.*Battery low/,
  );
});

for (const [option, expectedLoggerCount] of [
  ["Keep its loggers", 1],
  ["Remove its loggers", 0],
] as const) {
  test(`deleting a location with "${option}" leaves ${expectedLoggerCount} unassigned`, async ({
    app,
    page,
  }) => {
    await openNewLocation(app);
    await addLogger(app, "Ambient V2");
    await app.pressButton("Edit location");
    await app.pressButton("Delete location");
    await page.getByRole("radio", { name: option }).click();
    await app.pressSheetButton("Delete");

    await expect(app.getText("No locations yet")).toBeVisible();
    await expect(app.getByTestId("logger-row")).toHaveCount(
      expectedLoggerCount,
    );
  });
}
