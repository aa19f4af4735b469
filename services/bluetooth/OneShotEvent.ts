import type { Unsubscribe } from "@/types/common.types";

/** An event that occurs at most once. A listener added afterwards is still called, in a microtask. */
export class OneShotEvent {
  private readonly listeners = new Set<() => void>();
  private hasOccurred = false;

  addListener(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    if (this.hasOccurred) queueMicrotask(() => this.emit());
    return () => this.listeners.delete(listener);
  }

  emit(): void {
    this.hasOccurred = true;
    for (const listener of this.listeners) {
      this.listeners.delete(listener);
      listener();
    }
  }
}
