import { DAY_SECONDS } from "@/constants/time";
import { listReports } from "@/database/reports/reports";
import { getReportSource } from "@/database/reports/reportSource";
import { createReadings, repeatValue } from "@/test/readings/seriesFixture";
import { createReportApp, type ReportApp } from "@/test/reports/reportFixture";
import { TEST_START_TIME } from "@/test/support/testPorts";
import { estimateReportBytes } from "@/utils/report/reportSize";

let app: ReportApp;

beforeEach(async () => {
  app = await createReportApp();
  await app.seedHistory([createReadings([45, 46])]);
});

function getFileName(path: string) {
  return path.split("/").at(-1)!;
}

describe("building", () => {
  it("lists past reports newest first", async () => {
    const { report: firstReport } = await app.buildReport();
    const { report: secondReport } = await app.buildReport();
    expect(await app.services.database.read(listReports)).toEqual([
      secondReport,
      firstReport,
    ]);
  });

  it("refuses a range without readings", async () => {
    await expect(app.buildReport({ range: "24h" })).rejects.toMatchObject({
      userMessage: "No data in selected range",
    });
  });

  it("refuses notes above the length limit", async () => {
    await expect(
      app.buildReport({ notes: "x".repeat(2_001) }),
    ).rejects.toMatchObject({
      userMessage: "Notes can be at most 2,000 characters.",
    });
  });

  it("uses the preferred unit by default", async () => {
    await app.services.preferences.update({ tempUnit: "F" });
    expect((await app.buildReport()).text).toContain("Temperature was 69.8 °F");
  });

  it("keeps the author for the next report, and not the client", async () => {
    const author = {
      name: " Inspector ",
      company: "Floors Ltd",
      contact: "555 0100",
    };
    await app.buildReport({ author, client: "First client" });
    expect((await app.buildReport()).text).toContain(
      "Prepared by Inspector Floors Ltd 555 0100 Prepared for —",
    );
  });

  it("estimates the size within 10 %", async () => {
    await app.seedHistory(
      [createReadings(repeatValue(45.25, 15_000), { tempC: 21.39 })],
      { nickname: "Küche 🪵".repeat(5) },
    );
    const { sections } = await app.services.database.read((db) =>
      getReportSource(db, app.defaultRequest, TEST_START_TIME),
    );
    const { sizeBytes } = await app.services.reports.buildReport(
      app.defaultRequest,
    );
    expect(
      Math.abs(estimateReportBytes(sections) / sizeBytes - 1),
    ).toBeLessThan(0.1);
  });

  it("gives the PDF the CSV's row count while a download runs", async () => {
    const { downloads, loggers } = app.services;
    app.simulated.floor.holdRecords(1_000);
    const logger = await app.addLogger(app.simulated.floor);
    await loggers.saveSettings(logger.id, { locationId: app.location.id });
    app.radio.updateSettings({ recordsPerSecond: 100 });
    const download = downloads.download(logger.id);
    await app.clock.advance(6_000);
    const { files } = app.ports;
    const openWriter = files.openWriter.bind(files);
    // More records arrive after the readings were counted and before their rows are written.
    files.openWriter = (path) =>
      app.clock.advance(5_000).then(() => openWriter(path));

    const range = {
      from: TEST_START_TIME - 30 * DAY_SECONDS,
      to: TEST_START_TIME + DAY_SECONDS,
    };
    const { text, rows } = await app.buildReport({ range });

    expect(rows.length).toBeLessThan(2_000);
    expect(text).toContain(
      `Data ${rows.length.toLocaleString("en-US")} readings`,
    );
    expect(await app.clock.runUntilSettled(download)).toMatchObject({
      status: "completed",
      summary: { savedCount: 1_000 },
    });
  });
});

describe("file names", () => {
  it.each([
    ["../a/b", "a b"],
    ["[x] | 100% ^#?", "x 100"],
    ["Küche 台所", "Küche 台所"],
    ["🪵", "Report"],
  ])("reduce the title %s to %s", async (title, safeTitle) => {
    const { report } = await app.buildReport({ title });
    const basePath = `reports/${report.id}/${safeTitle} 2026-06-15 ${report.reference}`;
    expect(app.ports.files.listPaths()).toEqual([
      `${basePath}.csv`,
      `${basePath}.pdf`,
    ]);
  });

  it("differ for the same title", async () => {
    const { report: firstReport } = await app.buildReport({ title: "Claim" });
    const { report: secondReport } = await app.buildReport({ title: "Claim" });
    expect(getFileName(secondReport.pdfPath)).not.toBe(
      getFileName(firstReport.pdfPath),
    );
  });

  it("stay within 255 bytes", async () => {
    const { report } = await app.buildReport({ title: "𠮷".repeat(120) });
    expect(Buffer.byteLength(getFileName(report.pdfPath))).toBeLessThanOrEqual(
      255,
    );
  });
});

describe("Email", () => {
  it("attaches both files", async () => {
    const { report } = await app.buildReport();
    await app.services.reports.emailReport(report);
    expect(app.ports.mailer.drafts).toMatchObject([
      {
        subject: "Moisture report: Kitchen, 4 Jan 2026",
        attachmentPaths: [report.pdfPath, report.csvPath],
      },
    ]);
  });

  it("opens the share sheet without a mail account", async () => {
    app.ports.mailer.hasAccount = false;
    const { report } = await app.buildReport();
    expect(await app.services.reports.emailReport(report)).toBe("shareSheet");
    expect(app.ports.shareSheet.sharedFiles).toMatchObject([
      { path: report.pdfPath },
    ]);
  });
});
