import type { Clock } from "@/types/ports.types";

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(delayMs, onElapsed) {
    const timerId = setTimeout(onElapsed, delayMs);
    return () => clearTimeout(timerId);
  },
};
