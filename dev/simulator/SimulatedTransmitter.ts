import type { Unsubscribe } from "@/types/common.types";
import type { Clock } from "@/types/ports.types";

const TICK_MS = 50;
// A tick runs on the app's thread, so it has to stay short.
const UNPACED_RECORDS_PER_TICK = 125;

export const TRANSFER_FAULT_KINDS = [
  "drop",
  "stall",
  "lostFrame",
  "repeatedFrame",
  "truncatedFrame",
  "unknownFrame",
] as const;

export type TransferFaultKind = (typeof TRANSFER_FAULT_KINDS)[number];

export interface TransferFault {
  kind: TransferFaultKind;
  /** Records sent intact first, counted across requests. */
  afterRecordCount: number;
  /** How many consecutive frames are affected; 1 by default. */
  frameCount?: number;
}

export interface TransferFrame {
  bytes: Uint8Array;
  /** How many records this frame completes: 0 for a header, an end marker or part of a record. */
  recordCount: number;
}

export interface TransferTarget {
  sendFrame(bytes: Uint8Array): void;
  createUnknownFrame(): Uint8Array;
  dropLink(): void;
}

/** Sends a history transfer at a set pace and injects the armed fault. */
export class SimulatedTransmitter {
  /** Null sends without delay. */
  recordsPerSecond: number | null = null;
  /** Counts down as records are sent, and is cleared once it has occurred. */
  armedFault: TransferFault | null = null;
  private cancelTick: Unsubscribe | null = null;

  constructor(private readonly clock: Clock) {}

  isSending(): boolean {
    return this.cancelTick !== null;
  }

  /** Replaces a running transfer. The first frame leaves on a timer, never synchronously. */
  startTransfer(frames: Iterable<TransferFrame>, target: TransferTarget): void {
    this.stopTransfer();
    this.scheduleTick(frames[Symbol.iterator](), target);
  }

  stopTransfer(): void {
    this.cancelTick?.();
    this.cancelTick = null;
  }

  private scheduleTick(
    frames: Iterator<TransferFrame>,
    target: TransferTarget,
  ): void {
    const pace = this.recordsPerSecond;
    let recordBudget = pace
      ? (pace * TICK_MS) / 1000
      : UNPACED_RECORDS_PER_TICK;
    this.cancelTick = this.clock.startTimer(pace ? TICK_MS : 0, () => {
      while (recordBudget > 0 && this.isSending()) {
        const { done, value: frame } = frames.next();
        if (done) return this.stopTransfer();
        this.transmitFrame(frame, target);
        recordBudget -= frame.recordCount;
      }
      if (this.isSending()) this.scheduleTick(frames, target);
    });
  }

  private takeDueFault(frame: TransferFrame): TransferFaultKind | null {
    if (!this.armedFault) return null;
    const { kind, afterRecordCount, frameCount = 1 } = this.armedFault;
    if (afterRecordCount > 0) {
      this.armedFault = {
        kind,
        frameCount,
        afterRecordCount: afterRecordCount - frame.recordCount,
      };
      return null;
    }
    this.armedFault =
      frameCount > 1
        ? { kind, afterRecordCount, frameCount: frameCount - 1 }
        : null;
    return kind;
  }

  private transmitFrame(frame: TransferFrame, target: TransferTarget): void {
    const { bytes } = frame;
    switch (this.takeDueFault(frame)) {
      case "drop":
        return target.dropLink();
      case "stall":
        return this.stopTransfer();
      case "lostFrame":
        return;
      case "truncatedFrame":
        return target.sendFrame(
          bytes.subarray(0, Math.floor(bytes.length / 2)),
        );
      case "repeatedFrame":
        target.sendFrame(bytes);
        return target.sendFrame(bytes);
      case "unknownFrame":
        target.sendFrame(target.createUnknownFrame());
        return target.sendFrame(bytes);
      case null:
        return target.sendFrame(bytes);
    }
  }
}
