import {
  decodeHistoryFrame,
  decodeStatus,
  encodePageRequest,
  type PageRequest,
  type RecordFrame,
} from "@/services/bluetooth/drivers/openProfile/codec";
import {
  createAnchorLookup,
  formatBookmark,
  getResumeSeq,
} from "@/services/bluetooth/drivers/openProfile/logPosition";
import { CHARACTERISTICS } from "@/services/bluetooth/drivers/openProfile/profile";
import type { FrameQueue } from "@/services/bluetooth/FrameQueue";
import {
  type DriverContext,
  type DriverRecord,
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
  private requestId = 0;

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
    const status = decodeStatus(
      await this.context.connection.read(CHARACTERISTICS.status),
    );
    const resumeSeq = getResumeSeq(this.bookmark, status);
    const firstSeq = Math.max(resumeSeq, status.oldestSeq);
    const lostCount = firstSeq - resumeSeq;
    const remainingCount = status.newestSeq - firstSeq + 1;
    this.expectedCount = this.receivedCount + remainingCount;
    this.reportProgress();

    const findAnchors = createAnchorLookup(
      this.request.clockReadings,
      status.logId,
    );
    const page = {
      requestId: ++this.requestId % 256,
      firstSeq,
      recordCount: Math.min(remainingCount, MAX_BATCH_RECORD_COUNT),
    };
    const records: DriverRecord[] = [];
    try {
      await this.receiveRecords(page, (frame) => {
        const { time, intervalSeconds, measurements } = frame;
        records.push({
          time,
          intervalSeconds,
          measurements,
          clockAnchors: findAnchors(frame),
        });
        this.receivedCount++;
        this.reportProgress();
      });
    } finally {
      // The records are consecutive, so they are also saved after a drop, a timeout or a cancel.
      this.bookmark = formatBookmark(
        status.logId,
        firstSeq + records.length - 1,
      );
      await this.request.onBatch({
        records,
        bookmark: this.bookmark,
        loss: lostCount > 0 ? { kind: "count", recordCount: lostCount } : null,
      });
    }
  }

  /** Accepts only the next record in sequence. What follows a lost frame is left to the next page. */
  private async receiveRecords(
    page: PageRequest,
    onRecord: (frame: RecordFrame) => void,
  ): Promise<void> {
    if (page.recordCount === 0) return;
    const { connection, model } = this.context;
    await connection.write(
      CHARACTERISTICS.historyRequest,
      encodePageRequest(page),
      "withResponse",
    );
    let expectedSeq = page.firstSeq;
    while (expectedSeq < page.firstSeq + page.recordCount) {
      const frame = decodeHistoryFrame(await this.queue.takeFrame(), model);
      if (frame?.kind === "end" && frame.requestId === page.requestId) return;
      if (frame?.kind === "record" && frame.seq === expectedSeq) {
        onRecord(frame);
        expectedSeq++;
      }
    }
  }
}
