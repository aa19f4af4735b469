// Simulated loggers that answer a history request with a capture's frames.
import { encodeUint16 } from "@/dev/simulator/byteEncoding";
import { END_FRAME } from "@/dev/simulator/pvvx/firmwareCodec";
import { SimulatedPvvxThermometer } from "@/dev/simulator/pvvx/SimulatedPvvxThermometer";
import { SimulatedRuuviTag } from "@/dev/simulator/ruuvi/SimulatedRuuviTag";
import { SimulatedSht43 } from "@/dev/simulator/sensirion/SimulatedSht43";
import { decodeLogFrame } from "@/services/bluetooth/drivers/pvvx/commandCodec";
import { decodeTransferHeader } from "@/services/bluetooth/drivers/sensirion/codec";
import type { Capture } from "@/test/conformance/captures";
import type { Clock } from "@/types/ports.types";

function createTransferFrames(frames: Uint8Array[]) {
  return frames.map((bytes) => ({ bytes, recordCount: 1 }));
}

class RuuviPlayer extends SimulatedRuuviTag {
  constructor(
    clock: Clock,
    public capture: Capture,
  ) {
    super(clock);
  }

  protected override *generateFrames() {
    yield* createTransferFrames(this.capture.bytes.frames);
  }
}

class SensirionPlayer extends SimulatedSht43 {
  constructor(
    clock: Clock,
    public capture: Capture,
  ) {
    super(clock);
  }

  protected override listAvailableIndexes() {
    const { context, bytes } = this.capture;
    const length =
      context.available ?? decodeTransferHeader(bytes.frames[0]).sampleCount;
    return Array.from({ length }, (_, index) => index);
  }

  protected override *generateFrames() {
    yield* createTransferFrames(this.capture.bytes.frames);
  }
}

/** The driver requests ranges of its own, so the captured records act as the log and are indexed from 1. */
class PvvxPlayer extends SimulatedPvvxThermometer {
  constructor(
    clock: Clock,
    public capture: Capture,
  ) {
    super(clock);
  }

  protected override *generateFrames(skipCount: number, lastIndex: number) {
    const recordFrames = this.capture.bytes.frames
      .filter((frame) => decodeLogFrame(frame)?.kind === "record")
      .map((frame, offset) =>
        Uint8Array.of(
          frame[0],
          ...encodeUint16(offset + 1),
          ...frame.subarray(3),
        ),
      );
    yield* createTransferFrames([
      ...recordFrames.slice(skipCount, lastIndex),
      END_FRAME,
    ]);
  }
}

export const CAPTURE_PLAYERS = {
  ruuviTag: RuuviPlayer,
  sensirion: SensirionPlayer,
  pvvx: PvvxPlayer,
};
