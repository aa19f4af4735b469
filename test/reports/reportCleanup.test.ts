import { listReports } from "@/database/reports/reports";
import { createReadings } from "@/test/readings/seriesFixture";
import { createReportApp, type ReportApp } from "@/test/reports/reportFixture";
import { seedLocation } from "@/test/support/databaseFixtures";
import { injectSqlFaults } from "@/test/support/sqlFaults";
import { flushPromises } from "@/test/support/VirtualClock";
import { CancelledError } from "@/utils/errors";

const NOTHING_STORED = { reports: [], paths: [] };

let app: ReportApp;

beforeEach(async () => {
  app = await createReportApp();
  await app.seedHistory([createReadings([45, 46]), createReadings([55, 56])]);
});

async function getStoredState() {
  return {
    reports: await app.services.database.read(listReports),
    paths: app.ports.files.listPaths(),
  };
}

/** Resolves once a build has reached the printer, which writes its file only after finishPrinting(). */
async function startBlockedBuild() {
  const { printer } = app.ports;
  const { printToPdf } = printer;
  const printingStarted = new Promise<() => void>((resolveStarted) => {
    printer.printToPdf = async (...args) => {
      printer.printToPdf = printToPdf;
      await new Promise<void>((resolveFinished) =>
        resolveStarted(resolveFinished),
      );
      await printToPdf(...args);
    };
  });
  const buildError = app.buildReport().catch((error) => error);
  return { buildError, finishPrinting: await printingStarted };
}

describe("a cancelled build", () => {
  function cancelAfterFirstChunk() {
    const abortController = new AbortController();
    const onProgress = jest.fn(() => abortController.abort());
    const build = app.services.reports.buildReport(app.defaultRequest, {
      signal: abortController.signal,
      onProgress,
    });
    return { build, onProgress };
  }

  it("writes no further chunk", async () => {
    const { build, onProgress } = cancelAfterFirstChunk();
    await expect(build).rejects.toThrow(CancelledError);
    await flushPromises();
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it("leaves no partial CSV", async () => {
    await expect(cancelAfterFirstChunk().build).rejects.toThrow(CancelledError);
    await flushPromises();
    expect(await getStoredState()).toEqual(NOTHING_STORED);
  });

  it("rejects without waiting for the printer", async () => {
    const { buildError } = await startBlockedBuild();
    void app.services.reports.cancelBuild();
    expect(await buildError).toBeInstanceOf(CancelledError);
  });

  it("removes the PDF that the printer finishes afterwards", async () => {
    const { finishPrinting } = await startBlockedBuild();
    const cancellation = app.services.reports.cancelBuild();
    finishPrinting();
    await cancellation;
    expect(await getStoredState()).toEqual(NOTHING_STORED);
  });

  it("does not disturb the build that replaces it", async () => {
    const { finishPrinting } = await startBlockedBuild();
    const nextBuild = app.buildReport();
    finishPrinting();
    const { report } = await nextBuild;
    expect(await getStoredState()).toEqual({
      reports: [report],
      paths: [report.csvPath, report.pdfPath],
    });
  });
});

describe("a failed build leaves nothing", () => {
  it("when printing fails", async () => {
    jest
      .spyOn(app.ports.printer, "printToPdf")
      .mockRejectedValue(new Error("Print failed"));
    await expect(app.buildReport()).rejects.toThrow("Print failed");
    expect(await getStoredState()).toEqual(NOTHING_STORED);
  });

  it("when its row cannot be stored", async () => {
    injectSqlFaults(app.ports.sqlConnection, (sql) =>
      sql.startsWith('insert into "reports"'),
    );
    await expect(app.buildReport()).rejects.toThrow();
    expect(await getStoredState()).toEqual(NOTHING_STORED);
  });
});

describe("orphaned files", () => {
  it("of a crashed build are removed at the next start", async () => {
    const { report } = await app.buildReport();
    app.ports.files.writeBytes(
      "reports/crashed/partial.csv",
      new Uint8Array(1),
    );
    await app.restartApp();
    await flushPromises();
    expect(app.ports.files.listPaths()).toEqual([
      report.csvPath,
      report.pdfPath,
    ]);
  });

  it("do not include those of a running build", async () => {
    const { finishPrinting } = await startBlockedBuild();
    const removal = app.services.reports.removeOrphanedFiles();
    await flushPromises();
    finishPrinting();
    await removal;
    expect(app.ports.files.listPaths()).toHaveLength(2);
  });
});

describe("deletion", () => {
  it("of a report removes its row and files", async () => {
    const { report } = await app.buildReport();
    await app.services.reports.deleteReport(report.id);
    expect(await getStoredState()).toEqual(NOTHING_STORED);
  });

  it.each(["unassign", "delete"] as const)(
    "of a location (%s) removes only the reports that cover it",
    async (disposal) => {
      const gym = await seedLocation(app.services.database, { name: "Gym" });
      await app.seedHistory([createReadings([40])], { locationId: gym.id });
      await app.buildReport();
      await app.buildReport({ locationIds: [app.location.id, gym.id] });
      const { report } = await app.buildReport({ locationIds: [gym.id] });
      await app.services.locations.deleteLocation(app.location.id, disposal);
      expect(await getStoredState()).toEqual({
        reports: [report],
        paths: [report.csvPath, report.pdfPath],
      });
    },
  );

  it.each([
    [
      "a location",
      () => app.services.locations.deleteLocation(app.location.id, "unassign"),
    ],
    ["all data", () => app.services.dataDeletion.deleteAllData()],
  ])("of %s cancels a running build first", async (_subject, runDeletion) => {
    const { buildError, finishPrinting } = await startBlockedBuild();
    const deletion = runDeletion();
    await flushPromises();
    finishPrinting();
    await Promise.all([deletion, buildError]);
    expect(await getStoredState()).toEqual(NOTHING_STORED);
  });
});
