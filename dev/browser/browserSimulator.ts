// Wires the app to the browser stand-ins and to a simulated radio that survives a reload.
import AsyncStorage from "@react-native-async-storage/async-storage";

import { openBrowserDatabase } from "@/dev/browser/browserDatabase";
import { createBrowserDevice } from "@/dev/browser/browserDevice";
import {
  browserFilePicker,
  browserFileStore,
} from "@/dev/browser/browserFiles";
import { browserNotifier } from "@/dev/browser/browserNotifier";
import {
  browserMailer,
  browserPrinter,
  browserShareSheet,
} from "@/dev/browser/browserSharing";
import { phoneStore } from "@/dev/browser/phoneState";
import { createDemoLoggers, loadDemoJobs } from "@/dev/demoJobs";
import {
  createSimulatedLoggers,
  type SimulatedLoggers,
} from "@/dev/simulator/simulatedLoggerTable";
import { SimulatedRadio } from "@/dev/simulator/SimulatedRadio";
import { createTransport } from "@/services/bluetooth/createTransport";
import { createServices, type Services } from "@/services/createServices";
import { systemClock } from "@/services/platform/systemClock";

const SNAPSHOT_KEY = "simulator";
const INITIAL_RECORD_COUNT = 288;
// Slow enough that connecting and download progress can be seen.
const DEFAULT_PACE = { connectDelayMs: 300, recordsPerSecond: 1_000 };

export class BrowserSimulator {
  readonly loggers: SimulatedLoggers = createSimulatedLoggers(systemClock);
  readonly demoLoggers = createDemoLoggers(systemClock);
  readonly radio = new SimulatedRadio(systemClock, [
    ...Object.values(this.loggers),
    ...Object.values(this.demoLoggers),
  ]);
  private services: Services | null = null;

  constructor() {
    const snapshotJson = localStorage.getItem(SNAPSHOT_KEY);
    if (snapshotJson) {
      this.radio.restoreSnapshot(JSON.parse(snapshotJson));
    } else {
      for (const logger of Object.values(this.loggers))
        logger.holdRecords(INITIAL_RECORD_COUNT);
    }
    this.radio.updateSettings(DEFAULT_PACE);
  }

  readonly startServices = async (): Promise<Services> => {
    this.services = await createServices({
      openSqlConnection: openBrowserDatabase,
      transport: createTransport(this.radio, systemClock),
      clock: systemClock,
      notifier: browserNotifier,
      files: browserFileStore,
      filePicker: browserFilePicker,
      printer: browserPrinter,
      mailer: browserMailer,
      shareSheet: browserShareSheet,
      keyValueStore: AsyncStorage,
      device: createBrowserDevice(() => this.grantPermissionsInSettings()),
    });
    // Registered after the database opens, so that a refused second tab does not overwrite the snapshot.
    window.addEventListener("pagehide", () =>
      localStorage.setItem(
        SNAPSHOT_KEY,
        JSON.stringify(this.radio.getSnapshot()),
      ),
    );
    return this.services;
  };

  getServices(): Services {
    if (!this.services)
      throw new Error("getServices was called before startServices resolved");
    return this.services;
  }

  async loadDemoJobs(): Promise<void> {
    this.radio.updateSettings({
      isPoweredOn: true,
      isPermissionGranted: true,
      areLoggersHidden: false,
      connectDelayMs: 0,
      recordsPerSecond: null,
    });
    try {
      await loadDemoJobs(this.getServices(), this.demoLoggers);
    } finally {
      this.radio.updateSettings(DEFAULT_PACE);
    }
  }

  /** The user leaves for the system settings, grants both permissions and returns. */
  private grantPermissionsInSettings(): void {
    phoneStore.setState({ isForeground: false, refusesNotifications: false });
    this.radio.updateSettings({ isPermissionGranted: true });
    phoneStore.setState({ isForeground: true });
  }
}
