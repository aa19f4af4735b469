import { MAX_DRIFT_RATIO } from "@/constants/clock";
import type { LogTransfer } from "@/services/bluetooth/drivers/sensirion/LogTransfer";
import type {
  BatchWriter,
  Bookmark,
  LogRecord,
} from "@/services/bluetooth/drivers/shared/BatchWriter";
import {
  findAnchorIndex,
  findFirstUnsavedIndex,
} from "@/services/bluetooth/drivers/shared/overlap";
import { MAX_BATCH_RECORD_COUNT } from "@/services/bluetooth/LoggerDriver";
import type { FetchOptions } from "@/types/transport.types";
import { throwIfAborted } from "@/utils/errors";

type TimeCorrection = (record: LogRecord, index: number) => LogRecord;

/** The anchor's stored time reveals the error of its nominal time, which shrinks to 0 at the newest sample. */
function createDriftCorrection(
  transfer: LogTransfer,
  anchor: Pick<Bookmark, "time" | "isTimeEstimated">,
  anchorIndex: number,
): TimeCorrection {
  const newestIndex = transfer.sampleCount - 1;
  const driftSeconds = anchor.time - transfer.getNominalTime(anchorIndex);
  return (record, index) => ({
    ...record,
    time:
      record.time +
      Math.round(
        (driftSeconds * (newestIndex - index)) / (newestIndex - anchorIndex),
      ),
    isTimeEstimated: record.isTimeEstimated && anchor.isTimeEstimated,
  });
}

/**
 * For a log erased since `anchor`. A fast clock dates its first samples before the anchor, which is
 * impossible, so they are moved just past it. That is only a lower bound, so estimates stay marked.
 */
function createOverlapCorrection(
  transfer: LogTransfer,
  anchor: Bookmark,
): TimeCorrection | undefined {
  if (anchor.isTimeEstimated || transfer.sampleCount < 2) return undefined;
  const firstTime = transfer.getNominalTime(0);
  const overlapSeconds = anchor.time - firstTime;
  const isDrift =
    overlapSeconds >= 0 &&
    overlapSeconds <= transfer.getMaxDriftSeconds(firstTime);
  const lowerBound = { time: anchor.time + 1, isTimeEstimated: true };
  return isDrift ? createDriftCorrection(transfer, lowerBound, 0) : undefined;
}

/** Saves the new samples of one transfer as they arrive. */
export class TransferSaver {
  constructor(
    private readonly transfer: LogTransfer,
    private readonly writer: BatchWriter,
    private readonly options: FetchOptions,
  ) {}

  /** Resolves to false, with nothing saved, after receiving the entire transfer without finding `anchor`. */
  async saveAfterAnchor(anchor: Bookmark): Promise<boolean> {
    const { transfer } = this;
    const maxDriftSeconds = transfer.getMaxDriftSeconds(anchor.time);
    const elapsedSeconds = transfer.headerTime - anchor.time;
    // A distinctive anchor can prove more drift than the variant is expected to have.
    const toleranceSeconds =
      Math.max(maxDriftSeconds, elapsedSeconds * MAX_DRIFT_RATIO) +
      anchor.intervalSeconds / 2;
    const latestAnchorTime = anchor.time + toleranceSeconds;
    while (
      !transfer.isComplete() &&
      transfer.getNominalTime(transfer.records.length) <= latestAnchorTime
    ) {
      await transfer.receiveFrame();
    }
    let anchorIndex = findAnchorIndex(
      transfer.records,
      anchor,
      maxDriftSeconds,
    );
    if (anchorIndex === null) {
      await this.receiveSamples(0, transfer.sampleCount);
      anchorIndex = findAnchorIndex(transfer.records, anchor, maxDriftSeconds);
    }
    if (anchorIndex === null) return false;

    // Beyond the tolerance, the difference is a change of the phone's clock and not drift.
    const isDrift =
      Math.abs(transfer.getNominalTime(anchorIndex) - anchor.time) <=
      toleranceSeconds;
    const correction = isDrift
      ? createDriftCorrection(transfer, anchor, anchorIndex)
      : undefined;
    await this.saveFromIndex(anchorIndex + 1, correction);
    return true;
  }

  /** Saves an entire log that saveAfterAnchor has received without finding `anchor`. */
  saveUnanchoredLog(anchor: Bookmark): Promise<void> {
    const { records } = this.transfer;
    const isEveryRecordNew = findFirstUnsavedIndex(records, anchor) === 0;
    const correctTime =
      isEveryRecordNew && createOverlapCorrection(this.transfer, anchor);
    return this.writer.writeUnsavedRecords(
      correctTime ? records.map(correctTime) : records,
    );
  }

  /** Saves every sample of a log that holds none of the saved ones. */
  saveErasedLog(anchor: Bookmark): Promise<void> {
    this.writer.isAnchorLost = true;
    return this.saveFromIndex(
      0,
      createOverlapCorrection(this.transfer, anchor),
    );
  }

  async saveFromIndex(
    startIndex: number,
    correctTime: TimeCorrection = (record) => record,
  ): Promise<void> {
    const { records, sampleCount } = this.transfer;
    for (
      let batchStart = startIndex;
      batchStart < sampleCount;
      batchStart += MAX_BATCH_RECORD_COUNT
    ) {
      throwIfAborted(this.options.signal);
      const batchEnd = Math.min(
        batchStart + MAX_BATCH_RECORD_COUNT,
        sampleCount,
      );
      try {
        await this.receiveSamples(batchStart, batchEnd);
      } finally {
        // The samples are consecutive, so they are also saved after a drop, a timeout or a cancel.
        const batch = records.slice(batchStart, batchEnd);
        await this.writer.writeRecords(
          batch.map((record, offset) =>
            correctTime(record, batchStart + offset),
          ),
        );
      }
    }
  }

  private async receiveSamples(
    firstUnsavedIndex: number,
    endIndex: number,
  ): Promise<void> {
    const { records, sampleCount } = this.transfer;
    const countOffset = this.writer.writtenCount - firstUnsavedIndex;
    for (;;) {
      this.options.onProgress({
        receivedCount: records.length + countOffset,
        expectedCount: sampleCount + countOffset,
      });
      if (records.length >= endIndex) return;
      await this.transfer.receiveFrame();
    }
  }
}
