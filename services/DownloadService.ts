import { createStore } from "zustand/vanilla";

import { type DownloadDependencies, DownloadJob } from "@/services/DownloadJob";
import { waitForAbort } from "@/services/timers";
import type { DownloadResult, DownloadState } from "@/types/download.types";

interface PendingDownload {
  abortController: AbortController;
  result: Promise<DownloadResult>;
}

/** Runs downloads one at a time, in the order requested. */
export class DownloadService {
  /** Each logger's running or latest download, keyed by logger id. */
  readonly store = createStore<Partial<Record<string, DownloadState>>>(
    () => ({}),
  );
  private readonly pendingByLoggerId = new Map<string, PendingDownload>();

  constructor(private readonly dependencies: DownloadDependencies) {}

  /** Joins the logger's download if one is queued or running. Never rejects: a failure is a result. */
  download(loggerId: string): Promise<DownloadResult> {
    const pending = this.pendingByLoggerId.get(loggerId);
    if (pending) return pending.result;
    const abortController = new AbortController();
    const result = this.runInTurn(loggerId, abortController.signal);
    this.pendingByLoggerId.set(loggerId, { abortController, result });
    this.store.setState({ [loggerId]: { status: "queued" } });
    return result;
  }

  downloadAll(loggerIds: readonly string[]): Promise<DownloadResult[]> {
    return Promise.all(loggerIds.map((loggerId) => this.download(loggerId)));
  }

  /** Resolves once the logger's download has made its last write. */
  async cancel(loggerId: string): Promise<void> {
    const pending = this.pendingByLoggerId.get(loggerId);
    pending?.abortController.abort();
    await pending?.result;
  }

  async cancelAll(): Promise<void> {
    await Promise.all(
      [...this.pendingByLoggerId.keys()].map((loggerId) =>
        this.cancel(loggerId),
      ),
    );
  }

  private async runInTurn(
    loggerId: string,
    signal: AbortSignal,
  ): Promise<DownloadResult> {
    const earlierResults = [...this.pendingByLoggerId.values()].map(
      ({ result }) => result,
    );
    await Promise.race([Promise.all(earlierResults), waitForAbort(signal)]);

    const setState = (state: DownloadState): void =>
      this.store.setState({ [loggerId]: state });
    const result = await new DownloadJob(
      this.dependencies,
      loggerId,
      signal,
      setState,
    ).run();
    this.pendingByLoggerId.delete(loggerId);
    setState(result);
    return result;
  }
}
