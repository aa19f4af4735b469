import { assignClockAnchors } from "@/services/bluetooth/drivers/pvvx/clockAnchors";
import {
  type ClockSpan,
  splitNewestRecords,
  splitOlderRecords,
} from "@/services/bluetooth/drivers/pvvx/clockSpans";
import {
  type LogEntry,
  MAX_LOG_INDEX,
} from "@/services/bluetooth/drivers/pvvx/commandCodec";
import type { DeviceLog } from "@/services/bluetooth/drivers/pvvx/DeviceLog";
import {
  BatchWriter,
  type LogRecord,
} from "@/services/bluetooth/drivers/shared/BatchWriter";
import { retryOnError } from "@/services/bluetooth/drivers/shared/errorHandling";
import { estimateIntervalSeconds } from "@/services/bluetooth/drivers/shared/recordSpacing";
import type { HistoryRequest } from "@/services/bluetooth/LoggerDriver";
import { sleep } from "@/services/timers";
import type { Clock } from "@/types/ports.types";
import { LoggerError } from "@/utils/loggerError";

/** Less than a batch, because a drop discards the unfinished page. */
const PAGE_RECORD_COUNT = 500;

/**
 * One download. The device sends newest first, and records must be saved oldest first. So each
 * page is read back to the anchor and reversed, starting with the page just after the anchor.
 */
export class HistoryReader {
  private readonly writer: BatchWriter;
  private minExpectedCount = 0;

  constructor(
    private readonly log: DeviceLog,
    private readonly clock: Clock,
    private readonly intervalSeconds: number,
    private readonly request: HistoryRequest,
  ) {
    this.writer = new BatchWriter(request);
  }

  readNewRecords(): Promise<void> {
    return retryOnError("malformedData", async () => {
      // A lower bound, since saved records may have been overwritten. No page can pass the anchor.
      const minNewCount =
        (await this.log.countEntries(this.request.signal)) -
        (this.writer.bookmark?.savedCount ?? 0);
      this.minExpectedCount = this.writer.writtenCount + minNewCount;
      await this.saveOlderPages(minNewCount);
      const records = await this.readBackToAnchor(0);
      await this.yieldToEventLoop();
      await this.saveSpans(
        splitNewestRecords(records, this.request.clockReadings),
      );
    });
  }

  /** Stops early at a page that cannot be dated by itself, leaving the remainder to one transfer. */
  private async saveOlderPages(minNewCount: number): Promise<void> {
    for (
      let skipCount = minNewCount - PAGE_RECORD_COUNT;
      skipCount > 0;
      skipCount -= PAGE_RECORD_COUNT
    ) {
      const spans = splitOlderRecords(
        await this.readBackToAnchor(skipCount),
        this.request.clockReadings,
        this.writer.bookmark?.clockLogPosition ?? null,
      );
      if (!spans) return;
      await this.saveSpans(spans);
    }
  }

  private async saveSpans(spans: ClockSpan[]): Promise<void> {
    await this.yieldToEventLoop();
    spans.forEach(assignClockAnchors);
    await this.yieldToEventLoop();
    await this.writer.writeUnsavedRecords(
      spans.flatMap(({ records }) => records),
    );
  }

  /** Oldest first, starting with the anchor or, when it is gone, with the log's oldest record. */
  private async readBackToAnchor(skipCount: number): Promise<LogRecord[]> {
    const anchorKeys = this.writer.bookmark?.keys;
    let receivedCount = this.writer.writtenCount;
    const { entries, hasEndMarker } = await this.log.readRange({
      skipCount,
      lastIndex: MAX_LOG_INDEX,
      signal: this.request.signal,
      onEntry: ({ key }) => {
        if (!anchorKeys?.includes(key)) this.reportProgress(++receivedCount);
      },
      stopKeys: anchorKeys,
    });
    if (hasEndMarker) await this.assertLogEnd(skipCount, entries);
    entries.reverse();
    return entries.map(({ key, time, measurement }, index) => ({
      key,
      time,
      intervalSeconds: estimateIntervalSeconds(
        entries,
        index,
        this.intervalSeconds,
      ),
      measurement,
      // Declared here, because adding a property to every record later is slower.
      clockAnchors: undefined,
    }));
  }

  /** Frames lost just before the end marker leave no gap in the indexes. */
  private async assertLogEnd(
    skipCount: number,
    entries: LogEntry[],
  ): Promise<void> {
    const nextIndex = skipCount + entries.length + 1;
    if (nextIndex > MAX_LOG_INDEX) return;
    const olderEntry = await this.log.readEntry(nextIndex, this.request.signal);
    // A record logged in the meantime moves a received entry to that index.
    if (!olderEntry || entries.some(({ key }) => key === olderEntry.key))
      return;
    throw new LoggerError(
      "malformedData",
      `Transfer ended before index ${nextIndex}`,
    );
  }

  /** A first download holds the entire log, so each pass over the records gets its own task. */
  private yieldToEventLoop(): Promise<void> {
    return sleep(this.clock, 0, this.request.signal);
  }

  private reportProgress(receivedCount: number): void {
    const expectedCount =
      receivedCount <= this.minExpectedCount ? this.minExpectedCount : null;
    this.request.onProgress({ receivedCount, expectedCount });
  }
}
