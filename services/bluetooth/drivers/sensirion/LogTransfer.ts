import { CLOCK_TOLERANCE_SECONDS } from "@/constants/clock";
import { DAY_SECONDS } from "@/constants/time";
import {
  decodeDataFrame,
  decodeFrameNumber,
  decodeTransferHeader,
  getSampleAgeMs,
  type TransferHeader,
} from "@/services/bluetooth/drivers/sensirion/codec";
import type { LogRecord } from "@/services/bluetooth/drivers/shared/BatchWriter";
import type { FrameQueue } from "@/services/bluetooth/FrameQueue";
import type { EpochSeconds } from "@/types/common.types";
import { LoggerError } from "@/utils/loggerError";

// The phone's time and a sample's age are each rounded to whole seconds.
const ROUNDING_ERROR_SECONDS = 2;

/** Skips the remaining frames of an abandoned transfer. */
export async function receiveHeader(
  queue: FrameQueue,
): Promise<TransferHeader> {
  let frame = await queue.takeFrame();
  while (decodeFrameNumber(frame) !== 0) frame = await queue.takeFrame();
  return decodeTransferHeader(frame);
}

/** The samples that follow a header, oldest first. They carry no time; only the newest one's age is known. */
export class LogTransfer {
  /** Those received so far, timed at the nominal interval. */
  readonly records: LogRecord[] = [];
  readonly sampleCount: number;
  readonly intervalSeconds: number;
  private expectedFrameNumber = 1;

  constructor(
    private readonly queue: FrameQueue,
    private readonly header: TransferHeader,
    readonly headerTime: EpochSeconds,
    private readonly maxDriftPpm: number,
  ) {
    this.sampleCount = header.sampleCount;
    this.intervalSeconds = Math.min(
      Math.ceil(header.intervalMs / 1000),
      DAY_SECONDS,
    );
  }

  getNominalTime(index: number): EpochSeconds {
    const ageMs = getSampleAgeMs(this.header, index);
    return this.headerTime - Math.round(ageMs / 1000);
  }

  /** How far a sample's nominal time can differ from its true `time`. */
  getMaxDriftSeconds(time: EpochSeconds): number {
    return (Math.max(0, this.headerTime - time) * this.maxDriftPpm) / 1e6;
  }

  /** There is no end marker. */
  isComplete(): boolean {
    return this.records.length === this.sampleCount;
  }

  /** Ignores a repeated frame, and rejects with malformedData after a lost or truncated one. */
  async receiveFrame(): Promise<void> {
    const frame = await this.queue.takeFrame();
    const frameNumber = decodeFrameNumber(frame);
    if (frameNumber === this.expectedFrameNumber - 1) return;
    if (frameNumber !== this.expectedFrameNumber) {
      throw new LoggerError(
        "malformedData",
        `Frame of ${frame.length} bytes has number ${frameNumber}; expected ${this.expectedFrameNumber}`,
      );
    }
    this.expectedFrameNumber++;
    const remainingCount = this.sampleCount - this.records.length;
    for (const sample of decodeDataFrame(
      frame,
      this.header.layout,
      remainingCount,
    )) {
      const time = this.getNominalTime(this.records.length);
      const maxDriftSeconds = this.getMaxDriftSeconds(time);
      this.records.push({
        ...sample,
        time,
        isTimeEstimated:
          maxDriftSeconds + ROUNDING_ERROR_SECONDS > CLOCK_TOLERANCE_SECONDS,
        intervalSeconds: this.intervalSeconds,
      });
    }
  }
}
