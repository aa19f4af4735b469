import { expect, test } from "@/test/e2e/support/fixtures";
import {
  addLogger,
  applyLoggerSettings,
  openNewLocation,
  scanLogger,
} from "@/test/e2e/support/flows";

const SENSORS = [
  { model: "RuuviTag", channel: "Ambient", rh: 41 },
  { model: "Sensirion gadget", channel: "Floor", rh: 47 },
  { model: "pvvx thermometer", channel: "Subfloor", rh: 53 },
];

test.beforeEach(({ app }) => openNewLocation(app));

test("three labelled sensors fill the combined view", async ({
  page,
  app,
  simulator,
}) => {
  for (const { model, channel, rh } of SENSORS) {
    await simulator.sendValue(model, "RH", rh);
    await scanLogger(app, model);
    await page.getByRole("radio", { name: channel, exact: true }).click();
    await applyLoggerSettings(app);
    await app.pressButton("Done");
  }

  for (const { channel, rh } of SENSORS) {
    await expect(
      app.getByTestId(`sensor-${channel.toLowerCase()}`),
    ).toContainText(`${rh}.0`);
  }
});

test("changing a Sensirion's interval saves its history first", async ({
  app,
}) => {
  await addLogger(app, "Sensirion gadget");
  await app.pressCard("Sensirion gadget");

  await app.pickOption("Recording interval", "30 min");
  await app.pressButton("Apply");
  await app.pressSheetButton("Download and change");

  await expect(app.getText(/Applied at/)).toBeVisible();
  await expect(app.getButton("Recording interval: 30 min")).toBeVisible();
  await app.pressButton("List");
  // The 288 records that the logger held, and at most one live value.
  await expect(app.getText(/^28[89] readings$/)).toBeVisible();
});
