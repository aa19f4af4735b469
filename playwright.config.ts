import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "@/scripts/chromium";

const STATIC_SERVER_PORT = 8099;

// Set E2E_BASE_URL to test against a running `npm run dev` instead of a fresh export.
const devServerUrl = process.env.E2E_BASE_URL;
const baseURL = devServerUrl ?? `http://localhost:${STATIC_SERVER_PORT}`;

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: devServerUrl
    ? undefined
    : {
        command: `npm run -w dev export && npm run -w dev serve -- --port ${STATIC_SERVER_PORT}`,
        url: baseURL,
        timeout: 600_000,
      },
});
