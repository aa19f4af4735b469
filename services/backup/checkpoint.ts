import { sleep } from "@/services/timers";
import type { JobOptions } from "@/types/job.types";
import type { Clock } from "@/types/ports.types";

/** Ends a chunk of work: reports progress, yields to the event loop, and rejects with CancelledError after an abort. */
export type Checkpoint = (fraction: number) => Promise<void>;

export function createCheckpoint(
  clock: Clock,
  { signal, onProgress }: JobOptions,
): Checkpoint {
  return (fraction) => {
    onProgress(fraction);
    return sleep(clock, 0, signal);
  };
}

/** Returns the checkpoints of two consecutive phases, of which the first takes `firstShare` of the progress. */
export function splitCheckpoint(
  checkpoint: Checkpoint,
  firstShare: number,
): [Checkpoint, Checkpoint] {
  const createPhase =
    (start: number, end: number): Checkpoint =>
    (fraction) =>
      checkpoint(start + fraction * (end - start));
  return [createPhase(0, firstShare), createPhase(firstShare, 1)];
}
