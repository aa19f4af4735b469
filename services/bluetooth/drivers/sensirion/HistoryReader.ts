import {
  decodeSampleCount,
  encodeUnsigned,
} from "@/services/bluetooth/drivers/sensirion/codec";
import {
  CHARACTERISTICS,
  type DeviceVariant,
} from "@/services/bluetooth/drivers/sensirion/gatt";
import {
  LogTransfer,
  receiveHeader,
} from "@/services/bluetooth/drivers/sensirion/LogTransfer";
import { TransferSaver } from "@/services/bluetooth/drivers/sensirion/TransferSaver";
import {
  BatchWriter,
  type Bookmark,
} from "@/services/bluetooth/drivers/shared/BatchWriter";
import { retryOnError } from "@/services/bluetooth/drivers/shared/errorHandling";
import { ANCHOR_LENGTH } from "@/services/bluetooth/drivers/shared/overlap";
import { FrameStream } from "@/services/bluetooth/FrameStream";
import type {
  DriverContext,
  HistoryRequest,
} from "@/services/bluetooth/LoggerDriver";
import { getEpochSeconds } from "@/services/timers";
import { LoggerError } from "@/utils/loggerError";

// Requests are even, since the SHT43 omits the newest sample from an odd one.
const ENTIRE_LOG_COUNT = 65_534;
const OVERLAP_SAMPLE_COUNT = ANCHOR_LENGTH + 2;
/** A request allows for the drift of the least precise variant. */
const DUE_COUNT_FACTOR = 1.02;
const SHT43_PAGE_SAMPLE_COUNT = 1_020;
const PAGE_FULL_MESSAGE =
  "This logger cannot send reliable times until it has recorded two more readings. Nothing is lost. Try again then.";

/** One download. */
export class HistoryReader {
  private readonly writer: BatchWriter;

  constructor(
    private readonly context: DriverContext,
    private readonly variant: DeviceVariant,
    private readonly request: HistoryRequest,
  ) {
    this.writer = new BatchWriter(request);
  }

  readNewRecords(): Promise<void> {
    return retryOnError("malformedData", () => {
      const anchor = this.writer.bookmark;
      if (anchor) return this.readAfterAnchor(anchor);
      return this.runTransfer(ENTIRE_LOG_COUNT, (transfer) =>
        this.createSaver(transfer).saveFromIndex(0),
      );
    });
  }

  /** Requests the samples that are due plus an overlap, then the entire log if they miss the anchor. */
  private async readAfterAnchor(anchor: Bookmark): Promise<void> {
    const elapsedSeconds = Math.max(
      0,
      getEpochSeconds(this.context.clock) - anchor.time,
    );
    const dueCount =
      (elapsedSeconds * DUE_COUNT_FACTOR) / anchor.intervalSeconds;
    const evenCount = 2 * Math.ceil((dueCount + OVERLAP_SAMPLE_COUNT) / 2);

    for (const requestCount of [
      Math.min(evenCount, ENTIRE_LOG_COUNT),
      ENTIRE_LOG_COUNT,
    ]) {
      const isSaved = await this.runTransfer(requestCount, (transfer) => {
        const isEntireLog =
          requestCount === ENTIRE_LOG_COUNT ||
          transfer.sampleCount < requestCount;
        return this.saveNewSamples(transfer, anchor, isEntireLog);
      });
      if (isSaved) return;
    }
  }

  /** Resolves to false, with nothing saved, when new samples may precede the transfer. */
  private async saveNewSamples(
    transfer: LogTransfer,
    anchor: Bookmark,
    isEntireLog: boolean,
  ): Promise<boolean> {
    const saver = this.createSaver(transfer);
    if (transfer.intervalSeconds === anchor.intervalSeconds) {
      if (await saver.saveAfterAnchor(anchor)) return true;
      if (isEntireLog) await saver.saveUnanchoredLog(anchor);
    } else if (isEntireLog) {
      // An interval change erases the log, so every sample is new, whatever its values.
      await saver.saveErasedLog(anchor);
    }
    return isEntireLog;
  }

  private createSaver(transfer: LogTransfer): TransferSaver {
    return new TransferSaver(transfer, this.writer, this.request);
  }

  /** Runs `work` on a transfer of the newest `requestCount` samples. */
  private async runTransfer<T>(
    requestCount: number,
    work: (transfer: LogTransfer) => Promise<T>,
  ): Promise<T> {
    const { connection, clock } = this.context;
    await this.assertPageNotFull();
    const value = encodeUnsigned(requestCount, this.variant.requestByteLength);
    await connection.write(
      CHARACTERISTICS.requestedSamples,
      value,
      "withResponse",
    );
    // Subscribing starts the transfer.
    const stream = new FrameStream(this.context, CHARACTERISTICS.transfer);
    try {
      return await stream.runWithQueue(
        { signal: this.request.signal },
        async (queue) => {
          const header = await receiveHeader(queue);
          const headerTime = getEpochSeconds(clock);
          await this.assertPageNotFull();
          return work(
            new LogTransfer(
              queue,
              header,
              headerTime,
              this.variant.maxDriftPpm,
            ),
          );
        },
      );
    } finally {
      stream.close();
    }
  }

  /** For two intervals after a flash page fills, the SHT43 sends a page twice, which would shift every time. */
  private async assertPageNotFull(): Promise<void> {
    if (!this.variant.hasPageFullFault) return;
    const { connection } = this.context;
    const sampleCount = decodeSampleCount(
      await connection.read(CHARACTERISTICS.availableSamples),
    );
    if (sampleCount === 0 || sampleCount % SHT43_PAGE_SAMPLE_COUNT !== 0)
      return;
    throw new LoggerError(
      "operationFailed",
      `Sample count ${sampleCount} is a multiple of the page size ${SHT43_PAGE_SAMPLE_COUNT}`,
      { userMessage: PAGE_FULL_MESSAGE },
    );
  }
}
