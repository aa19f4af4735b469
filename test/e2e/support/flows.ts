// Steps that many browser tests begin with.
import { expect } from "@playwright/test";

import type { AppDriver } from "@/test/e2e/support/AppDriver";

/** From Locations; ends on Locations. */
export async function addLocation(app: AppDriver, name: string) {
  await app.getButton("Add location").first().click();
  await app.getField("Name").fill(name);
  await app.pressButton("Save");
  await app.expectScreen("Locations");
}

/** From Locations; ends on the new location's detail screen. */
export async function openNewLocation(app: AppDriver, name = "Kitchen") {
  await addLocation(app, name);
  await app.pressCard(name);
}

/** From Location Detail; ends on Logger Detail with nothing applied. `logger` is a model label or a serial. */
export async function scanLogger(app: AppDriver, logger: string) {
  await app.getButton("Add logger").first().click();
  await app.expectScreen("Scan");
  await app.getButton(new RegExp(logger)).first().click();
  await expect(app.getField("Nickname")).toBeVisible();
}

/** On Logger Detail. */
export async function applyLoggerSettings(app: AppDriver) {
  await app.pressButton("Apply");
  await expect(app.getText(/Applied at/)).toBeVisible();
}

/** From Location Detail; assigns the logger and ends on Location Detail. */
export async function addLogger(
  app: AppDriver,
  logger: string,
  nickname?: string,
) {
  await scanLogger(app, logger);
  if (nickname) await app.getField("Nickname").fill(nickname);
  await applyLoggerSettings(app);
  await app.pressButton("Back");
}
