import { expect, type Locator, type Page } from "@playwright/test";

function selectLogger(panel: Locator, name: string) {
  return panel
    .getByRole("group", { name: "Logger" })
    .getByRole("button", { name })
    .first()
    .click();
}

/** Operates the simulator panel. `logger` is a model label or a serial; the first match is used. */
export class SimulatorPanelDriver {
  constructor(private readonly page: Page) {}

  setSwitch(label: string, isOn: boolean) {
    return this.runInPanel((panel) =>
      panel.getByRole("switch", { name: label, exact: true }).setChecked(isOn),
    );
  }

  runActions(logger: string, ...actionLabels: string[]) {
    return this.runInPanel(async (panel) => {
      await selectLogger(panel, logger);
      for (const name of actionLabels)
        await panel.getByRole("button", { name, exact: true }).click();
    });
  }

  sendValue(logger: string, metric: "RH" | "temperature", value: number) {
    return this.runInPanel(async (panel) => {
      await selectLogger(panel, logger);
      await panel.getByLabel(`Simulated ${metric}`).fill(String(value));
      await panel.getByRole("button", { name: `Send ${metric}` }).click();
    });
  }

  loadDemoJobs() {
    return this.runInPanel(async (panel) => {
      await panel.getByRole("button", { name: "Load demo jobs" }).click();
      await expect(panel.getByText("Demo jobs loaded.")).toBeVisible({
        timeout: 90_000,
      });
    });
  }

  listNotifications() {
    return this.runInPanel((panel) =>
      panel.getByTestId("notification").allInnerTexts(),
    );
  }

  pressLatestNotification() {
    return this.runInPanel((panel) =>
      panel.getByTestId("notification").first().click(),
    );
  }

  private async runInPanel<T>(work: (panel: Locator) => Promise<T>) {
    await this.page.getByRole("button", { name: "Open simulator" }).click();
    const panel = this.page.getByRole("complementary", { name: "Simulator" });
    await panel.waitFor();
    const result = await work(panel);
    await panel.getByRole("button", { name: "Close", exact: true }).click();
    return result;
  }
}
