import type { AppDriver } from "@/test/e2e/support/AppDriver";
import { expect, test } from "@/test/e2e/support/fixtures";
import {
  addLocation,
  addLogger,
  openNewLocation,
} from "@/test/e2e/support/flows";

async function applyLocation(app: AppDriver, locationName: string) {
  await app.pickOption("Location", locationName);
  await app.pressButton("Apply");
}

test.beforeEach(async ({ app }) => {
  await addLocation(app, "Gym");
  await openNewLocation(app, "Kitchen");
  await addLogger(app, "Ambient V2", "Pantry wall");
  await app.pressCard("Pantry wall");
});

test("the previous location lists a moved logger under its previous nickname", async ({
  app,
}) => {
  await app.getField("Nickname").fill("Centre circle");
  await applyLocation(app, "Gym");
  await app.pressSheetButton("Move");
  await app.pressButton("Done");
  await expect(app.getButton(/^Pantry wall/)).toContainText("Here until");
});

test("a logger that is taken off stays reachable from Locations", async ({
  app,
}) => {
  await applyLocation(app, "Unassigned");
  await app.pressSheetButton("Take off");
  await app.pressButton("Done");
  await app.goHome();
  await expect(app.getByTestId("logger-row")).toContainText("Pantry wall");
});

test("a move takes effect at the chosen date and time", async ({
  app,
  page,
}) => {
  await applyLocation(app, "Gym");
  await page.getByRole("radio", { name: "From an earlier time" }).click();
  await app.pressCard("Move date");
  await app.pressButton("Prev");
  await app.pressButton("15");
  await app.getField("Move time").fill("9.30");
  await app.pressSheetButton("Move");
  await expect(app.getButton(/^Gym/)).toContainText(/Here since 15 .*, 09:30/);
});

test("a correction that overlaps another placement cannot be saved", async ({
  app,
}) => {
  await applyLocation(app, "Gym");
  await app.pressSheetButton("Move");
  await app.pressCard("Gym");
  await app.pressCard("Start date");
  await app.pressButton("Prev");
  await app.pressButton("15");
  await expect(
    app.getText("overlaps the logger's time at Kitchen"),
  ).toBeVisible();
  await expect(app.getButton("Save")).toBeDisabled();
});

test("the start of a first placement can be corrected", async ({
  app,
  page,
}) => {
  await app.pressCard("Kitchen");
  await page.getByRole("checkbox", { name: "From its oldest record" }).click();
  await app.getField("Start time").fill("0:00");
  await app.pressSheetButton("Save");
  await expect(app.getButton(/^Kitchen/)).toContainText(/Here since .*, 00:00/);
});

test("a closed placement can be removed", async ({ app }) => {
  await applyLocation(app, "Gym");
  await app.pressSheetButton("Move");
  await app.pressCard("Kitchen There");
  await app.pressSheetButton("It was never here");
  await app.pressSheetButton("Remove");
  await expect(app.getButton(/Edit$/)).toHaveText([/^Gym/]);
});

test("the Forget confirmation names every location", async ({ app }) => {
  await applyLocation(app, "Gym");
  await app.pressSheetButton("Move");
  await app.pressButton("Forget logger");
  await expect(
    app.getText("Its history at Kitchen and at Gym goes too."),
  ).toBeVisible();
});
