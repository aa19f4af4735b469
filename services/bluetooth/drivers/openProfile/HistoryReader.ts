import {
  decodeHistoryFrame,
  encodePageRequest,
  type RecordFrame,
} from "@/services/bluetooth/drivers/openProfile/codec";
import {
  createAnchorLookup,
  formatBookmark,
  getResumeSeq,
} from "@/services/bluetooth/drivers/openProfile/logPosition";
import { CHARACTERISTICS } from "@/services/bluetooth/drivers/openProfile/profile";
import { readStatus } from "@/services/bluetooth/drivers/openProfile/commands";
import type { FrameQueue } from "@/services/bluetooth/FrameQueue";
import {
  type DriverContext,
  type HistoryRequest,
  MAX_BATCH_RECORD_COUNT,
} from "@/services/bluetooth/LoggerDriver";
import { throwIfAborted } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

const MAX_EMPTY_PAGE_COUNT = 3;

/** One download. It requests a page at a time, each from the record after the last one saved. */
export class HistoryReader {
  private bookmark: string | null;
  private receivedCount = 0;
  private expectedCount = 0;
  private requestCount = 0;

  constructor(
    private readonly context: DriverContext,
    private readonly request: HistoryRequest,
    private readonly queue: FrameQueue,
  ) {
    this.bookmark = request.bookmark;
  }

  async readAllPages(): Promise<void> {
    let emptyPageCount = 0;
    while (emptyPageCount < MAX_EMPTY_PAGE_COUNT) {
      throwIfAborted(this.request.signal);
      const previousCount = this.receivedCount;
      await this.readPage();
      if (this.receivedCount === this.expectedCount) return;
      emptyPageCount =
        this.receivedCount > previousCount ? 0 : emptyPageCount + 1;
    }
    throw new LoggerError(
      "malformedData",
      `No valid record after bookmark ${this.bookmark} in ${MAX_EMPTY_PAGE_COUNT} requests`,
    );
  }

  private async readPage(): Promise<void> {
    // Read for every page, since a full log overwrites records during the download.
    const status = await readStatus(this.context.connection);
    const resumeSeq = getResumeSeq(this.bookmark, status);
    const firstSeq = Math.max(resumeSeq, status.oldestSeq);
    const remainingCount = status.newestSeq - firstSeq + 1;
    this.expectedCount = this.receivedCount + remainingCount;
    this.reportProgress();

    const frames: RecordFrame[] = [];
    try {
      if (remainingCount > 0)
        await this.receiveFrames(firstSeq, remainingCount, frames);
    } finally {
      // The frames are consecutive, so they are also saved after a drop, a timeout or a cancel.
      if (frames.length > 0 || remainingCount === 0)
        await this.saveFrames(status.logId, resumeSeq, frames);
    }
  }

  /** Appends to `frames` only the next record in sequence. What follows a lost frame is left to the next page. */
  private async receiveFrames(
    firstSeq: number,
    remainingCount: number,
    frames: RecordFrame[],
  ): Promise<void> {
    const { connection, model } = this.context;
    const requestId = ++this.requestCount % 256;
    const recordCount = Math.min(remainingCount, MAX_BATCH_RECORD_COUNT);
    await connection.write(
      CHARACTERISTICS.historyRequest,
      encodePageRequest({ requestId, firstSeq, recordCount }),
      "withResponse",
    );
    while (frames.length < recordCount) {
      const frame = decodeHistoryFrame(await this.queue.takeFrame(), model);
      if (frame?.kind === "end" && frame.requestId === requestId) return;
      if (frame?.kind === "record" && frame.seq === firstSeq + frames.length) {
        frames.push(frame);
        this.receivedCount++;
        this.reportProgress();
      }
    }
  }

  private async saveFrames(
    logId: number,
    resumeSeq: number,
    frames: RecordFrame[],
  ): Promise<void> {
    const findAnchors = createAnchorLookup(this.request.clockReadings, logId);
    const lostCount = frames.length > 0 ? frames[0].seq - resumeSeq : 0;
    this.bookmark = formatBookmark(
      logId,
      resumeSeq + lostCount + frames.length - 1,
    );
    await this.request.onBatch({
      records: frames.map((frame) => ({
        time: frame.time,
        clockAnchors: findAnchors(frame),
        intervalSeconds: frame.intervalSeconds,
        measurements: frame.measurements,
      })),
      bookmark: this.bookmark,
      loss: lostCount > 0 ? { kind: "count", recordCount: lostCount } : null,
    });
  }

  private reportProgress(): void {
    const { receivedCount, expectedCount } = this;
    this.request.onProgress({ receivedCount, expectedCount });
  }
}
