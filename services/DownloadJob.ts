import {
  listClockReadings,
  pruneClockReadings,
} from "@/database/downloads/clockReadings";
import { saveHistoryBatch } from "@/database/downloads/historyBatches";
import { getLogger, updateLogger } from "@/database/loggers/loggers";
import type { CoreDependencies } from "@/services/CoreDependencies";
import type { LinkService } from "@/services/LinkService";
import { createThrottle, getEpochSeconds, sleep } from "@/services/timers";
import type { DownloadResult, DownloadState } from "@/types/download.types";
import type {
  HistoryBatch,
  HistoryCursor,
  HistoryProgress,
  LoggerLink,
} from "@/types/transport.types";
import { addSummaries, EMPTY_SUMMARY } from "@/utils/downloads/downloadSummary";
import { CancelledError, throwIfAborted } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

const PROGRESS_INTERVAL_MS = 100;

export type DownloadDependencies = Pick<
  CoreDependencies,
  "database" | "clock" | "device"
> & { links: LinkService };

/** One download of one logger. Each batch commits on its own, so whatever ends the job keeps the earlier ones. */
export class DownloadJob {
  private summary = EMPTY_SUMMARY;
  private progress: HistoryProgress = { receivedCount: 0, expectedCount: null };

  constructor(
    private readonly dependencies: DownloadDependencies,
    private readonly loggerId: string,
    private readonly signal: AbortSignal,
    private readonly onStateChange: (state: DownloadState) => void,
  ) {}

  async run(): Promise<DownloadResult> {
    const { device, links } = this.dependencies;
    const { loggerId, signal } = this;
    try {
      throwIfAborted(signal);
      this.onStateChange({ status: "connecting" });
      await device.runAwake(() =>
        links.runWithLink(
          loggerId,
          { signal, isDownload: true },
          async (link) => {
            await this.fetchHistory(link);
            await this.saveCompletion(link);
          },
        ),
      );
      return { status: "completed", summary: this.summary };
    } catch (error) {
      // A cancel can surface as a link error. A storage error is reported even after a cancel.
      const isCancelled =
        error instanceof CancelledError ||
        (signal.aborted && error instanceof LoggerError);
      if (isCancelled) return { status: "cancelled", summary: this.summary };
      return { status: "failed", summary: this.summary, error };
    }
  }

  private readCursor(): Promise<HistoryCursor> {
    return this.dependencies.database.read(async (db) => {
      const { lastSeq, bookmark } = await getLogger(db, this.loggerId);
      return {
        lastSeq,
        bookmark,
        clockReadings: await listClockReadings(db, this.loggerId),
      };
    });
  }

  private async fetchHistory(link: LoggerLink): Promise<void> {
    const progressThrottle = createThrottle(
      this.dependencies.clock,
      PROGRESS_INTERVAL_MS,
      () =>
        this.onStateChange({ status: "downloading", progress: this.progress }),
    );
    progressThrottle.trigger();
    try {
      await link.fetchAfter(
        await this.readCursor(),
        (batch) => this.saveBatch(batch),
        {
          signal: this.signal,
          onProgress: (progress) => {
            this.progress = progress;
            progressThrottle.trigger();
          },
        },
      );
    } finally {
      progressThrottle.cancel();
    }
  }

  private async saveBatch(batch: HistoryBatch): Promise<void> {
    const { database, clock } = this.dependencies;
    const { receivedCount, expectedCount } = this.progress;
    const unsavedCount =
      (expectedCount ?? receivedCount) - this.summary.savedCount;
    const batchSummary = await database.write((db) =>
      saveHistoryBatch(db, batch, {
        loggerId: this.loggerId,
        now: getEpochSeconds(clock),
        laterRecordCount: Math.max(0, unsavedCount - batch.records.length),
      }),
    );
    this.summary = addSummaries(this.summary, batchSummary);
    // A driver may have buffered the whole log; yielding keeps the screen and Cancel responsive.
    await sleep(clock, 0, this.signal);
  }

  private async saveCompletion(link: LoggerLink): Promise<void> {
    const { database, clock } = this.dependencies;
    const capabilities = await link.readCapabilities();
    const now = getEpochSeconds(clock);
    await database.write(async (db) => {
      await updateLogger(db, this.loggerId, {
        ...capabilities,
        capabilitiesReadAt: now,
        lastDownloadAt: now,
      });
      await pruneClockReadings(db, this.loggerId);
    });
  }
}
