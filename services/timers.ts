import type { EpochSeconds, Unsubscribe } from "@/types/common.types";
import type { Clock } from "@/types/ports.types";
import { CancelledError, throwIfAborted } from "@/utils/errors";

export function getEpochSeconds(clock: Clock): EpochSeconds {
  return Math.floor(clock.getTimeMs() / 1000);
}

/** Rejects with CancelledError when `signal` aborts. A delayMs of 0 yields to the event loop. */
export function sleep(
  clock: Clock,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const cancelTimer = clock.startTimer(delayMs, () => {
      signal.removeEventListener("abort", handleAbort);
      resolve();
    });
    function handleAbort(): void {
      cancelTimer();
      reject(new CancelledError());
    }
    signal.addEventListener("abort", handleAbort);
  });
}

/** `signal` must not have aborted yet. */
export function waitForAbort(signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve) => signal.addEventListener("abort", resolve));
}

export interface Throttle {
  trigger(): void;
  cancel(): void;
}

/** Runs `callback` at once, then at most once per intervalMs, and always after the last trigger. */
export function createThrottle(
  clock: Clock,
  intervalMs: number,
  callback: () => void,
): Throttle {
  let cancelTimer: Unsubscribe | null = null;
  let isPending = false;

  function trigger(): void {
    isPending = cancelTimer !== null;
    if (isPending) return;
    cancelTimer = clock.startTimer(intervalMs, () => {
      cancelTimer = null;
      if (isPending) trigger();
    });
    callback();
  }

  function cancel(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  return { trigger, cancel };
}
