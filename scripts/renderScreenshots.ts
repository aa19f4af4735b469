// Renders docs/screenshots.png from the demo jobs. With `npm run dev` running: `npx tsx scripts/renderScreenshots.ts [url]`.
import { chromium, type Page } from "@playwright/test";

import { getChromiumLaunchOptions } from "@/scripts/chromium";

const APP_URL = process.argv[2] ?? "http://localhost:8081";
const OUTPUT_PATH = "docs/screenshots.png";
const VIEWPORT = { width: 390, height: 760 };
const HIDDEN_SIMULATOR_CSS =
  '[aria-label="Open simulator"] { display: none !important; }';
const STRIP_CSS =
  "main { display: flex; gap: 16px; width: max-content; } img { border-radius: 20px; }";

function pressButton(page: Page, name: RegExp): Promise<void> {
  return page.getByRole("button", { name }).click();
}

async function captureScreen(page: Page, loadedText: RegExp): Promise<Buffer> {
  await page.getByText(loadedText).filter({ visible: true }).first().waitFor();
  // Waits for the end of the screen's transition.
  await page.getByRole("heading").first().hover();
  return page.screenshot({ style: HIDDEN_SIMULATOR_CSS });
}

async function captureScreens(page: Page): Promise<Buffer[]> {
  await page.goto(APP_URL);
  await page.getByText("No locations yet").waitFor();
  await page.evaluate("simulator.loadDemoJobs()");
  const locations = await captureScreen(page, /^1 logger · /);

  await pressButton(page, /^Kitchen/);
  await page.getByText("Live", { exact: true }).nth(1).waitFor();
  const locationDetail = await captureScreen(page, /^Acclimation/);

  await pressButton(page, /^Graph/);
  await page.getByRole("tab", { name: "30 d" }).click();
  // No element marks the end of the redraw and of the filter's animation.
  await page.waitForTimeout(2_000);
  const graph = await captureScreen(page, /^Max 60/);

  await pressButton(page, /^Report this range/);
  const reportBuilder = await captureScreen(page, /^Build report/);
  return [locations, locationDetail, graph, reportBuilder];
}

async function renderScreenshots(): Promise<void> {
  const context = await chromium.launchPersistentContext("", {
    ...getChromiumLaunchOptions(),
    viewport: VIEWPORT,
    locale: "en-GB",
  });
  const screens = await captureScreens(context.pages()[0]);
  const images = screens.map(
    (png) => `<img src="data:image/png;base64,${png.toString("base64")}">`,
  );
  const stripPage = await context.newPage();
  await stripPage.setContent(
    `<style>${STRIP_CSS}</style><main>${images.join("")}</main>`,
  );
  await stripPage
    .locator("main")
    .screenshot({ path: OUTPUT_PATH, omitBackground: true });
  await context.close();
}

void renderScreenshots();
