import type { Device, HapticKind, RegionSettings } from "@/types/ports.types";

export class FakeDevice implements Device {
  appVersion = "1.0.0";
  regionSettings: RegionSettings = {
    tempUnit: "C",
    paperSize: "a4",
    timeZone: "America/New_York",
  };
  haptics: HapticKind[] = [];
  openSettingsCount = 0;
  /** The number of runAwake calls in progress. */
  wakeLockCount = 0;
  readonly foregroundListeners = new Set<(isForeground: boolean) => void>();
  private idCount = 0;

  createId() {
    return `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, "0")}`;
  }

  getRegionSettings() {
    return this.regionSettings;
  }

  async openSystemSettings() {
    this.openSettingsCount++;
  }

  async runAwake<T>(work: () => Promise<T>) {
    this.wakeLockCount++;
    try {
      return await work();
    } finally {
      this.wakeLockCount--;
    }
  }

  onForegroundChange(listener: (isForeground: boolean) => void) {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  }

  setForeground(isForeground: boolean) {
    for (const listener of this.foregroundListeners) listener(isForeground);
  }

  playHaptic(kind: HapticKind) {
    this.haptics.push(kind);
  }
}
