import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Ports } from "@/types/ports.types";
import type { Preferences } from "@/types/preferences.types";
import { parsePreferences } from "@/utils/preferences";

const STORAGE_KEY = "preferences";

type Dependencies = Pick<Ports, "keyValueStore" | "device">;

function parseStoredJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? "{}");
  } catch {
    // Corrupt preferences must not block start-up; every field takes its default.
    return {};
  }
}

export class PreferencesService {
  readonly store: StoreApi<Preferences>;
  private readonly writeMutex = new Mutex();

  private constructor(
    private readonly dependencies: Dependencies,
    storedValue: unknown,
  ) {
    this.store = createStore(() => this.applyDefaults(storedValue));
  }

  static async load(dependencies: Dependencies): Promise<PreferencesService> {
    const json = await dependencies.keyValueStore.getItem(STORAGE_KEY);
    return new PreferencesService(dependencies, parseStoredJson(json));
  }

  /** The store changes only after the write succeeds. */
  update(changes: Partial<Preferences>): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const preferences = { ...this.store.getState(), ...changes };
      await this.dependencies.keyValueStore.setItem(
        STORAGE_KEY,
        JSON.stringify(preferences),
      );
      this.store.setState(preferences);
    });
  }

  reset(): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      await this.dependencies.keyValueStore.removeItem(STORAGE_KEY);
      this.store.setState(this.applyDefaults({}));
    });
  }

  private applyDefaults(storedValue: unknown): Preferences {
    return parsePreferences(
      storedValue,
      this.dependencies.device.getRegionSettings().tempUnit,
    );
  }
}
