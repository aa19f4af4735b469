import type { Page } from "@playwright/test";

/** Counts the taps that the page receives during `work`. Typing into a field is not a tap. */
export async function countTaps(page: Page, work: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener("pointerdown", () => state.tapCount++, true);
    return state;
  });
  await work();
  return counter.evaluate((state) => state.tapCount);
}
