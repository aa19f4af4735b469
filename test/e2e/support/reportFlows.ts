import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";

import type { AppDriver } from "@/test/e2e/support/AppDriver";
import { parseReportCsv } from "@/test/support/reportCsv";

/** From Report Builder; ends on the built report. */
export async function buildReport(app: AppDriver) {
  await app.pressButton("Build report");
  await app.expectScreen("Report");
}

/** Presses `button` and returns the bytes of the file that it downloads. */
export async function downloadFile(button: Locator) {
  const [download] = await Promise.all([
    button.page().waitForEvent("download"),
    button.click(),
  ]);
  return readFile(await download.path());
}

/** On a built report. */
export async function readCsvRows(app: AppDriver) {
  return parseReportCsv(await downloadFile(app.getButton(/^Share CSV/)));
}

/** Presses `button` and returns the tab in which it opens the report's HTML. */
export async function openReportPage(button: Locator) {
  const [reportPage] = await Promise.all([
    button.page().context().waitForEvent("page"),
    button.click(),
  ]);
  await reportPage.getByText("Signature", { exact: true }).waitFor();
  return reportPage;
}

/** Prints `reportPage` to a real PDF and closes it. Returns each page's text on one line. */
export async function printPdfPages(reportPage: Page) {
  const pdfBytes = await reportPage.pdf({ preferCSSPageSize: true });
  await reportPage.close();
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const pdf = await getDocument({ data: new Uint8Array(pdfBytes) }).promise;
  const pdfPages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const pdfPage = await pdf.getPage(pageNumber);
    const { items } = await pdfPage.getTextContent();
    const text = items
      .map((item) => ("str" in item ? item.str + (item.hasEOL ? " " : "") : ""))
      .join("");
    pdfPages.push({ text: text.replace(/\s+/g, " ") });
  }
  return pdfPages;
}
