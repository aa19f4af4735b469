import { test as baseTest, expect } from "@playwright/test";

import { AppDriver } from "@/test/e2e/support/AppDriver";
import { SimulatorPanelDriver } from "@/test/e2e/support/SimulatorPanelDriver";

function isLocalUrl(url: string) {
  const { protocol, hostname } = new URL(url);
  return ["blob:", "data:"].includes(protocol) || hostname === "localhost";
}

/** Opens the app as a fresh install, and fails the test on a console error or a request that leaves localhost. */
export const test = baseTest.extend<{
  app: AppDriver;
  simulator: SimulatorPanelDriver;
}>({
  // A temporary profile on disk: SQLite is several times slower in the in-memory storage of the default context.
  context: async ({ playwright, launchOptions }, runTest) => {
    const context = await playwright.chromium.launchPersistentContext(
      "",
      launchOptions,
    );
    await runTest(context);
    await context.close();
  },
  page: ({ context }, runTest) => runTest(context.pages()[0]),
  app: [
    async ({ context, page }, runTest) => {
      const problems: string[] = [];
      context.on("weberror", (webError) =>
        problems.push(`Uncaught: ${webError.error().stack}`),
      );
      context.on("console", (message) => {
        if (message.type() === "error")
          problems.push(`Console error: ${message.text()}`);
      });
      context.on("request", (request) => {
        if (!isLocalUrl(request.url()))
          problems.push(`Request to ${request.url()}`);
      });
      // Keeps a dev server from reloading the page when a file is saved.
      await page.routeWebSocket(/localhost/, () => {});

      await page.goto("/");
      const app = new AppDriver(page);
      await app.expectScreen("Locations");
      await runTest(app);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  simulator: ({ page }, runTest) => runTest(new SimulatorPanelDriver(page)),
});

export { expect };
