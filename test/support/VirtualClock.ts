import type { Unsubscribe } from "@/types/common.types";
import type { Clock } from "@/types/ports.types";

const MAX_WAIT_MS = 3_600_000;

interface Timer {
  dueTimeMs: number;
  onElapsed(): void;
}

/** Resolves after every pending promise callback has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock for Node that moves only when told to, so that timeouts cost no real time. */
export class VirtualClock implements Clock {
  private timers: Timer[] = [];

  constructor(private timeMs: number) {}

  getTimeMs(): number {
    return this.timeMs;
  }

  startTimer(delayMs: number, onElapsed: () => void): Unsubscribe {
    const timer = { dueTimeMs: this.timeMs + delayMs, onElapsed };
    this.timers.push(timer);
    this.timers.sort((first, second) => first.dueTimeMs - second.dueTimeMs);
    // A zero delay only yields to the event loop, so it fires without advance().
    if (delayMs === 0) setImmediate(() => this.fireNextTimer(this.timeMs));
    return () => {
      this.timers = this.timers.filter((candidate) => candidate !== timer);
    };
  }

  /** Moves time forward, firing each timer that falls due. */
  async advance(durationMs: number): Promise<void> {
    const endTimeMs = this.timeMs + durationMs;
    do await flushPromises();
    while (this.fireNextTimer(endTimeMs));
    this.timeMs = endTimeMs;
  }

  /** Fires timers until `promise` settles, and returns its result. */
  async runUntilSettled<T>(promise: Promise<T>): Promise<T> {
    const deadlineMs = this.timeMs + MAX_WAIT_MS;
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    do {
      await flushPromises();
      if (isSettled) return promise;
    } while (this.fireNextTimer(deadlineMs));
    throw new Error(
      `Promise did not settle within ${MAX_WAIT_MS} ms of virtual time`,
    );
  }

  private fireNextTimer(latestTimeMs: number): boolean {
    const [timer] = this.timers;
    if (!timer || timer.dueTimeMs > latestTimeMs) return false;
    this.timers.shift();
    this.timeMs = timer.dueTimeMs;
    timer.onElapsed();
    return true;
  }
}
