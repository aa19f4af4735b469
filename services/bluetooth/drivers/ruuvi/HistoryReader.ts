import type {
  LogEndpoint,
  LogSample,
} from "@/services/bluetooth/drivers/ruuvi/logCodec";
import {
  alignSeparateReads,
  createRecords,
  type RuuviRecord,
} from "@/services/bluetooth/drivers/ruuvi/logRecords";
import {
  type RuuviTag,
  transferLog,
} from "@/services/bluetooth/drivers/ruuvi/logTransfer";
import {
  assertNoFrameLost,
  hasGapBefore,
} from "@/services/bluetooth/drivers/ruuvi/lostFrames";
import { BatchWriter } from "@/services/bluetooth/drivers/shared/BatchWriter";
import { retryOnError } from "@/services/bluetooth/drivers/shared/errorHandling";
import {
  ANCHOR_LENGTH,
  findAnchorIndex,
} from "@/services/bluetooth/drivers/shared/overlap";
import type { HistoryRequest } from "@/services/bluetooth/LoggerDriver";
import { getEpochSeconds } from "@/services/timers";
import type { EpochSeconds } from "@/types/common.types";
import { LoggerError } from "@/utils/loggerError";

/** What a wrapped log holds just after erasing a block. */
export const RECORD_CAPACITY = 3_500;

// The firmware skips the first sample at or after `since`, so the overlap exceeds the anchor.
// The half interval puts `since` between two samples, so that every read starts at the same one.
const OVERLAP_INTERVAL_COUNT = ANCHOR_LENGTH + 1.5;
const ENTIRE_LOG_SINCE = 0;

/** One download. Samples arrive unordered, so they are held until the transfer ends. */
export class HistoryReader {
  private readonly writer: BatchWriter;
  private previousRecords: RuuviRecord[] = [];

  constructor(
    private readonly tag: RuuviTag,
    private readonly request: HistoryRequest,
  ) {
    this.writer = new BatchWriter(request);
  }

  async readNewRecords(): Promise<void> {
    const anchor = this.writer.bookmark;
    // The tag ignores a request whose `since` is in the future, as after the phone's clock is set back.
    if (anchor && anchor.time <= getEpochSeconds(this.tag.clock)) {
      const records = await this.readVerifiedRecords(
        anchor.time - OVERLAP_INTERVAL_COUNT * anchor.intervalSeconds,
      );
      const startsAfterAnchor =
        records.length > 0 && records[0].time > anchor.time;
      if (startsAfterAnchor || findAnchorIndex(records, anchor) !== null) {
        return this.writer.writeUnsavedRecords(records);
      }
    }
    await this.writer.writeUnsavedRecords(
      await this.readVerifiedRecords(ENTIRE_LOG_SINCE),
    );
  }

  private readVerifiedRecords(since: EpochSeconds): Promise<RuuviRecord[]> {
    return retryOnError("malformedData", async () => {
      const { tag, request, previousRecords } = this;
      const range = { from: since, to: getEpochSeconds(tag.clock) };
      const samples =
        (await this.readAllMetrics(since)) ??
        (await this.readMetricsSeparately(since));
      const records = createRecords(samples, tag);
      this.previousRecords = records;
      const hasAnchor = findAnchorIndex(records, this.writer.bookmark) !== null;
      await assertNoFrameLost(
        tag,
        { range, records, hasAnchor, previousRecords },
        request.signal,
      );
      return records;
    });
  }

  /** Null when the tag gives up. */
  private async readAllMetrics(
    since: EpochSeconds,
  ): Promise<LogSample[] | null> {
    const samples: LogSample[] = [];
    try {
      return (await this.receiveSamples("all", since, samples)) === "end"
        ? samples
        : null;
    } catch (error) {
      await this.writeRunAfterAnchor(createRecords(samples, this.tag));
      throw error;
    }
  }

  /** Each of these reads has a third of the frames, which suits a slow link. */
  private async readMetricsSeparately(
    since: EpochSeconds,
  ): Promise<LogSample[]> {
    const readMetric = async (endpoint: LogEndpoint): Promise<LogSample[]> => {
      const samples: LogSample[] = [];
      if ((await this.receiveSamples(endpoint, since, samples)) === "end")
        return samples;
      throw new LoggerError(
        "timeout",
        `Tag gave up the log read of endpoint ${endpoint}`,
      );
    };
    return alignSeparateReads(
      await readMetric("tempC"),
      await readMetric("rh"),
    );
  }

  /** Appends to `samples`, so that the caller keeps them when the transfer fails. */
  private receiveSamples(
    endpoint: LogEndpoint,
    since: EpochSeconds,
    samples: LogSample[],
  ): Promise<"end" | "timeout"> {
    const { signal, onProgress } = this.request;
    const anchor = this.writer.bookmark;
    const savedUntil = anchor ? anchor.time + anchor.intervalSeconds / 2 : 0;
    const estimatedCount = this.estimateNewCount();
    const newTimes = new Set<EpochSeconds>();
    return transferLog(this.tag, { endpoint, since, signal }, (sample) => {
      samples.push(sample);
      if (sample.time <= savedUntil || newTimes.has(sample.time)) return;
      const receivedCount = newTimes.add(sample.time).size;
      onProgress({
        receivedCount,
        expectedCount:
          estimatedCount === null
            ? null
            : Math.max(estimatedCount, receivedCount),
      });
    });
  }

  private estimateNewCount(): number | null {
    const anchor = this.writer.bookmark;
    if (!anchor) return null;
    const elapsedSeconds = getEpochSeconds(this.tag.clock) - anchor.time;
    return Math.min(
      Math.floor(elapsedSeconds / anchor.intervalSeconds),
      RECORD_CAPACITY,
    );
  }

  /** Of an interrupted transfer, only an unbroken run after the anchor is known to skip nothing. */
  private async writeRunAfterAnchor(records: RuuviRecord[]): Promise<void> {
    const anchorIndex = findAnchorIndex(records, this.writer.bookmark);
    if (anchorIndex === null) return;
    const breakIndex = records.findIndex(
      (record, index) =>
        index > anchorIndex &&
        (!record.hasAllFrames || hasGapBefore(records, index)),
    );
    await this.writer.writeRecords(
      records.slice(
        anchorIndex + 1,
        breakIndex === -1 ? records.length : breakIndex,
      ),
    );
  }
}
