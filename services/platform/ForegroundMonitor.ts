import { AppState } from "react-native";

import type { Unsubscribe } from "@/types/common.types";

/** Tracks whether the app is in the foreground. A system prompt over the app does not count as the background. */
export class ForegroundMonitor {
  isForeground = true;
  private promptCount = 0;
  private appState = AppState.currentState;
  private readonly listeners = new Set<(isForeground: boolean) => void>();

  constructor() {
    AppState.addEventListener("change", (appState) => {
      this.appState = appState;
      this.publishChange();
    });
  }

  onChange(listener: (isForeground: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Defers the background signal until `work`, which may raise a permission or pairing prompt, settles. */
  async runWithPrompt<T>(work: () => Promise<T>): Promise<T> {
    this.promptCount++;
    try {
      return await work();
    } finally {
      this.promptCount--;
      this.publishChange();
    }
  }

  // Under a prompt iOS reports "inactive", but Android reports "background".
  private publishChange(): void {
    const isForeground = this.appState !== "background";
    if (isForeground === this.isForeground) return;
    if (!isForeground && this.promptCount > 0) return;
    this.isForeground = isForeground;
    for (const listener of this.listeners) listener(isForeground);
  }
}
