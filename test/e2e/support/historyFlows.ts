import type { Page } from "@playwright/test";

import type { AppDriver } from "@/test/e2e/support/AppDriver";

/**
 * Opens "Kitchen", where the floor logger "Sink" and the ambient logger "Pantry" have 1,000 downloaded
 * records each and are out of range, so that no live value adds a row. The ambient RH has a maximum of 60.
 */
export async function openLocationWithHistory(
  page: Page,
  app: AppDriver,
  ambientRh = 62,
) {
  await page.evaluate(async (rh) => {
    const { loggers: simulated, radio } = window.simulator;
    const { locations, links, loggers, downloads } =
      window.simulator.getServices();
    radio.updateSettings({ connectDelayMs: 0, recordsPerSecond: null });
    const { id: locationId } = await locations.createLocation({
      name: "Kitchen",
    });

    async function addLogger(simulatedLogger, settings) {
      simulatedLogger.holdRecords(1_000);
      const { id } = await links.addLogger(
        simulatedLogger.getAddress(),
        new AbortController().signal,
      );
      await loggers.saveSettings(id, { locationId, ...settings });
      await downloads.download(id);
      simulatedLogger.setHidden(true);
    }

    simulated.ambientV2.setClimate({ overrides: { ambient: { rh } } });
    await addLogger(simulated.floor, { nickname: "Sink" });
    await addLogger(simulated.ambientV2, {
      nickname: "Pantry",
      thresholdChanges: [{ channel: "ambient", metric: "rh", max: 60 }],
    });
  }, ambientRh);
  await app.pressCard("Kitchen");
}
