import type { Clock } from "@/types/ports.types";
import { throwIfAborted } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

const SILENCE_TIMEOUT_MS = 10_000;

/** Buffers notifications for one consumer, since no logger waits for the app. */
export class FrameQueue<Frame = Uint8Array> {
  private frames: Frame[] = [];
  private readIndex = 0;
  private error: Error | null = null;
  private resumeConsumer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly signal?: AbortSignal,
  ) {}

  pushFrame(frame: Frame): void {
    this.frames.push(frame);
    this.resumeConsumer?.();
  }

  pushError(error: Error): void {
    this.error ??= error;
    this.resumeConsumer?.();
  }

  /**
   * Rejects with CancelledError as soon as the signal aborts, with a pushed error once the
   * buffer is empty, and with a timeout LoggerError after `timeoutMs` without a frame.
   */
  async takeFrame(timeoutMs = SILENCE_TIMEOUT_MS): Promise<Frame> {
    if (this.frames.length === 0 && !this.error && !this.signal?.aborted) {
      await this.waitForEvent(timeoutMs);
    }
    if (this.signal) throwIfAborted(this.signal);
    if (this.frames.length > 0) return this.dequeueFrame();
    throw (
      this.error ??
      new LoggerError("timeout", `No frame received within ${timeoutMs} ms`)
    );
  }

  // Array.shift() is linear on Hermes, and a whole log can be buffered.
  private dequeueFrame(): Frame {
    const frame = this.frames[this.readIndex++];
    if (this.readIndex === this.frames.length) {
      this.frames = [];
      this.readIndex = 0;
    }
    return frame;
  }

  /** Resolves on a frame, an error, an abort or the timeout. */
  private waitForEvent(timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const resumeConsumer = (): void => {
        cancelTimer();
        this.signal?.removeEventListener("abort", resumeConsumer);
        this.resumeConsumer = null;
        resolve();
      };
      const cancelTimer = this.clock.startTimer(timeoutMs, resumeConsumer);
      this.signal?.addEventListener("abort", resumeConsumer);
      this.resumeConsumer = resumeConsumer;
    });
  }
}
