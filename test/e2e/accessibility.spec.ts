import type { Page } from "@playwright/test";
import axe from "axe-core";

import { expect, test } from "@/test/e2e/support/fixtures";
import { openLocationWithHistory } from "@/test/e2e/support/historyFlows";
import { SCREEN_VISITS, SHEET_VISITS } from "@/test/e2e/support/screenVisits";

// The dialog element itself belongs to the browser build of @expo/ui, which has no prop to name it.
const SHEET_CONTENT_SELECTOR = "[role=dialog] > *";

async function listSeriousViolations(page: Page, selector: string) {
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run("${selector}", { resultTypes: ["violations"] })`,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

test.beforeEach(async ({ page, app }) => {
  await page.evaluate(axe.source);
  await openLocationWithHistory(page, app);
});

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme });

    test("no screen has a serious accessibility violation", async ({
      page,
      app,
    }) => {
      test.slow();
      for (const [routeName, openScreen] of Object.entries(SCREEN_VISITS)) {
        await app.goHome();
        await openScreen(app);
        expect
          .soft(await listSeriousViolations(page, "html"), routeName)
          .toEqual([]);
      }
    });

    test("no kind of sheet has a serious accessibility violation", async ({
      page,
      app,
    }) => {
      for (const [sheetKind, openSheet] of Object.entries(SHEET_VISITS)) {
        await app.goHome();
        await openSheet(app);
        await app.getButton("Cancel").hover();
        expect
          .soft(
            await listSeriousViolations(page, SHEET_CONTENT_SELECTOR),
            sheetKind,
          )
          .toEqual([]);
        await app.pressSheetButton("Cancel");
        await expect(page.getByRole("dialog")).toHaveCount(0);
      }
    });
  });
}
