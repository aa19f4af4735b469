import { expect, test } from "@/test/e2e/support/fixtures";
import { openLocationWithHistory } from "@/test/e2e/support/historyFlows";

test.beforeEach(async ({ app, page }) => {
  await openLocationWithHistory(page, app);
  await app.pressButton("Graph");
  await app.selectFilter("7 d");
});

test("check 10: Graph 7 d draws a line for each series and the threshold line", async ({
  app,
}) => {
  const rhChart = app.getByTestId("chart-rh");

  await expect(rhChart.getByTestId("series-line")).toHaveCount(3);
  await expect(rhChart.getByTestId("threshold-line")).toHaveCount(1);
  await expect(rhChart.getByTestId("threshold-label")).toContainText("60 %");
});

test("check 10: the newest rows of List match the graph's readout", async ({
  app,
}) => {
  const rhChart = app.getByTestId("chart-rh");
  await expect(rhChart).toContainText(/Subfloor\d\d\.\d %/);
  const chartText = await rhChart.textContent();

  await app.pressButton("List");

  for (const channel of ["Ambient", "Floor", "Subfloor"]) {
    const [, rhText] = chartText.match(
      new RegExp(`${channel}(\\d\\d\\.\\d %)`),
    );
    const newestRow = app
      .getByTestId("reading-row")
      .filter({ hasText: new RegExp(`${channel} · `) })
      .first();
    await expect(newestRow).toContainText(rhText);
  }
});
