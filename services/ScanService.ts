import { createStore } from "zustand/vanilla";

import type { CoreDependencies } from "@/services/CoreDependencies";
import type { LinkService } from "@/services/LinkService";
import { createThrottle, getEpochSeconds } from "@/services/timers";
import type { Unsubscribe } from "@/types/common.types";
import type { ScanResult, ScanState } from "@/types/scan.types";

const SCAN_TIMEOUT_MS = 20_000;
const UPDATE_INTERVAL_MS = 1_000;
const INITIAL_STATE: ScanState = { status: "scanning", results: [] };

type Dependencies = Pick<CoreDependencies, "transport" | "clock"> & {
  links: LinkService;
};

/** Finds nearby loggers for the Scan screen. */
export class ScanService {
  readonly store = createStore<ScanState>(() => INITIAL_STATE);
  private readonly resultsByBluetoothId = new Map<string, ScanResult>();
  private abortController = new AbortController();

  constructor(private readonly dependencies: Dependencies) {}

  /** Scans whenever Bluetooth is available in the foreground, until the returned function is called. */
  startScan(): Unsubscribe {
    const { radioAccess } = this.dependencies.links;
    const unsubscribe = radioAccess.onChange(() => this.restartScan());
    this.retryScan();
    return () => {
      unsubscribe();
      this.stopScan(INITIAL_STATE);
    };
  }

  /** Unlike an automatic restart, this may prompt for a permission that was denied before. */
  retryScan(): void {
    this.dependencies.links.radioAccess.invalidatePermission();
    this.restartScan();
  }

  private restartScan(): void {
    this.abortController.abort();
    if (!this.dependencies.links.radioAccess.isForeground) return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.publishResults();
    this.collectResults(signal).catch((error: unknown) => {
      if (!signal.aborted) this.stopScan({ status: "failed", error });
    });
  }

  private async collectResults(signal: AbortSignal): Promise<void> {
    const { transport, clock, links } = this.dependencies;
    await links.radioAccess.ensureAvailable();
    if (signal.aborted) return;

    const throttle = createThrottle(clock, UPDATE_INTERVAL_MS, () =>
      this.publishResults(),
    );
    const cancelTimeout = clock.startTimer(SCAN_TIMEOUT_MS, () =>
      this.stopScan({ status: "timedOut" }),
    );
    await new Promise<void>((resolve, reject) => {
      const unsubscribe = transport.scan((logger) => {
        cancelTimeout();
        this.resultsByBluetoothId.set(logger.bluetoothId, {
          ...logger,
          lastSeenAt: getEpochSeconds(clock),
        });
        throttle.trigger();
      }, reject);
      signal.addEventListener("abort", () => {
        unsubscribe();
        cancelTimeout();
        throttle.cancel();
        resolve();
      });
    });
  }

  private publishResults(): void {
    const results = [...this.resultsByBluetoothId.values()];
    this.store.setState({ status: "scanning", results }, true);
  }

  private stopScan(finalState: ScanState): void {
    this.abortController.abort();
    this.resultsByBluetoothId.clear();
    this.store.setState(finalState, true);
  }
}
