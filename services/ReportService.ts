import { Mutex } from "async-mutex";

import { REPORTS_DIRECTORY } from "@/constants/directories";
import {
  deleteReport,
  insertReport,
  listReports,
} from "@/database/reports/reports";
import type { CoreDependencies } from "@/services/CoreDependencies";
import {
  type ReportFileDependencies,
  type ReportJob,
  writeReportFiles,
} from "@/services/reports/writeReportFiles";
import { waitForAbort } from "@/services/timers";
import type { JobOptions } from "@/types/job.types";
import type { Report, ReportRequest } from "@/types/report.types";
import { CancelledError, throwIfAborted } from "@/utils/errors";
import { createMailDraft } from "@/utils/report/reportMessages";
import { getReportDirectory } from "@/utils/report/reportNames";
import { parseReportOptions } from "@/utils/report/reportOptions";

type Dependencies = ReportFileDependencies &
  Pick<
    CoreDependencies,
    "preferences" | "mailer" | "shareSheet" | "reportError"
  >;

export class ReportService {
  /** Held while a report directory may exist without its row. */
  private readonly directoryMutex = new Mutex();
  private abortController: AbortController | null = null;

  constructor(private readonly dependencies: Dependencies) {
    // A crash during a build leaves a directory without a row.
    this.removeOrphanedFiles().catch(dependencies.reportError);
  }

  /**
   * Writes the PDF and the CSV, stores the report and keeps its author for the next one. Cancels any earlier build.
   * A cancelled build rejects at once, although printing cannot be interrupted; its files are removed afterwards.
   */
  async buildReport(
    request: ReportRequest,
    { signal: callerSignal, onProgress = () => {} }: Partial<JobOptions> = {},
  ): Promise<Report> {
    const { device, preferences } = this.dependencies;
    const options = parseReportOptions(request, preferences.store.getState());
    const signal = this.replaceAbortController(callerSignal);
    const reportId = device.createId();
    const job = { reportId, selection: request, options, signal, onProgress };
    return Promise.race([
      this.directoryMutex.runExclusive(() =>
        device.runAwake(() => this.runJob(job)),
      ),
      waitForAbort(signal).then(() => Promise.reject(new CancelledError())),
    ]);
  }

  /** Resolves once the running build, if any, has stopped and its files are removed. */
  async cancelBuild(): Promise<void> {
    this.abortController?.abort();
    await this.directoryMutex.waitForUnlock();
  }

  /** Without a mail account the share sheet opens instead. It takes one file, which is the PDF. */
  async emailReport(report: Report): Promise<"mailComposer" | "shareSheet"> {
    const { mailer, shareSheet } = this.dependencies;
    if (await mailer.isAvailable()) {
      await mailer.composeMail(createMailDraft(report));
      return "mailComposer";
    }
    await shareSheet.shareFile(report.pdfPath, "pdf");
    return "shareSheet";
  }

  async deleteReport(reportId: string): Promise<void> {
    const { database, files } = this.dependencies;
    await database.write((db) => deleteReport(db, reportId));
    await files.remove(getReportDirectory(reportId));
  }

  /** Removes each report directory that has no row. Waits for a running build. */
  removeOrphanedFiles(): Promise<void> {
    const { database, files } = this.dependencies;
    return this.directoryMutex.runExclusive(async () => {
      const directoryNames = await files.listDirectory(REPORTS_DIRECTORY);
      if (directoryNames.length === 0) return;
      const reports = await database.read(listReports);
      const reportIds = new Set(reports.map((report) => report.id));
      for (const name of directoryNames) {
        if (!reportIds.has(name)) await files.remove(getReportDirectory(name));
      }
    });
  }

  /** Aborts the previous build. The returned signal aborts on cancelBuild() or with `callerSignal`. */
  private replaceAbortController(
    callerSignal: AbortSignal | undefined,
  ): AbortSignal {
    if (callerSignal) throwIfAborted(callerSignal);
    const abortController = new AbortController();
    callerSignal?.addEventListener("abort", () => abortController.abort());
    this.abortController?.abort();
    this.abortController = abortController;
    return abortController.signal;
  }

  private async runJob(job: ReportJob): Promise<Report> {
    const { database, preferences, reportError } = this.dependencies;
    try {
      await preferences.update({ reportAuthor: job.options.author });
      const report = await writeReportFiles(this.dependencies, job);
      await database.write((db) => insertReport(db, report));
      // Checked last, so that a build cancelled during its commit is discarded too.
      throwIfAborted(job.signal);
      return report;
    } catch (error) {
      await this.deleteReport(job.reportId).catch(reportError);
      throw error;
    }
  }
}
