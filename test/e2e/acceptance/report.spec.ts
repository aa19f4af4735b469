import { expect, test } from "@/test/e2e/support/fixtures";
import { openLocationWithHistory } from "@/test/e2e/support/historyFlows";
import {
  buildReport,
  downloadFile,
  openReportPage,
  printPdfPages,
} from "@/test/e2e/support/reportFlows";
import { parseReportCsv } from "@/test/support/reportCsv";
import { formatInteger, formatValue } from "@/utils/valueFormat";

const READINGS_PER_WEEK = 7 * 96;
const MEASURES = [
  { label: "RH", column: "RH (%)", metric: "rh" },
  { label: "Temperature", column: "Temperature (°C)", metric: "tempC" },
] as const;

/** Matches a row of the statistics table. The readings share one interval, so the mean needs no weights. */
function createStatisticsPattern(
  channel: string,
  { label, column, metric }: (typeof MEASURES)[number],
  rows,
) {
  const values = rows.map((row) => Number(row[column]));
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const [minText, meanText, maxText] = [
    Math.min(...values),
    mean,
    Math.max(...values),
  ].map((value) => formatValue(value, metric, "C"));
  return new RegExp(
    `${channel} ${label} ${minText} [^:]+:\\d\\d ${meanText} ${maxText}`,
  );
}

test("check 11: a report for one week opens the composer with a PDF and a CSV that agree", async ({
  app,
  page,
}) => {
  await openLocationWithHistory(page, app);
  await app.pressButton("Report");
  await expect(page.getByRole("tab", { selected: true })).toHaveText("7 d");
  await buildReport(app);
  await app.pressButton("Email");

  const composer = page.getByRole("dialog", { name: "Mail composer" });
  const csvRows = parseReportCsv(
    await downloadFile(composer.getByRole("button", { name: ".csv" })),
  );
  const pdfPages = await printPdfPages(
    await openReportPage(composer.getByRole("button", { name: ".pdf" })),
  );

  expect(pdfPages[0].text).toContain(
    `${formatInteger(csvRows.length)} readings`,
  );
  const pdfText = pdfPages.map(({ text }) => text).join(" ");
  for (const channel of ["Ambient", "Floor", "Subfloor"]) {
    const channelRows = csvRows.filter((row) => row.Channel === channel);
    expect(channelRows.filter((row) => row.Flags !== "live")).toHaveLength(
      READINGS_PER_WEEK,
    );
    for (const measure of MEASURES)
      expect(pdfText).toMatch(
        createStatisticsPattern(channel, measure, channelRows),
      );
  }
});
