import { createStore } from "zustand/vanilla";

import { getLogger } from "@/database/loggers/loggers";
import { connectLogger } from "@/services/connectLogger";
import type { CoreDependencies } from "@/services/CoreDependencies";
import {
  ConnectionPool,
  type LoggerSelection,
} from "@/services/links/ConnectionPool";
import type { ConnectionDependencies } from "@/services/links/LoggerConnection";
import { RadioAccess } from "@/services/links/RadioAccess";
import type { Unsubscribe } from "@/types/common.types";
import type { LinkPriority, LinkStatus } from "@/types/link.types";
import type { Logger } from "@/types/logger.types";
import type { LoggerAddress, LoggerLink } from "@/types/transport.types";
import { CancelledError } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

type Dependencies = Pick<
  CoreDependencies,
  "transport" | "database" | "clock" | "device" | "reportError"
>;

interface LinkObserver extends Pick<ConnectionDependencies, "onLinkOpen"> {
  /** Fires after runDisconnected, whose work may have deleted or replaced loggers. */
  onReset(): void;
}

interface OperationOptions {
  /** Aborts the wait for a link. The work itself must observe it too. */
  signal?: AbortSignal;
  isDownload?: boolean;
}

/** Owns every connection to a logger. */
export class LinkService {
  /** Keyed by logger id. Never persisted, or a crash would leave "connected" behind. */
  readonly store = createStore<Partial<Record<string, LinkStatus>>>(() => ({}));
  readonly radioAccess: RadioAccess;
  private readonly pool: ConnectionPool;
  private readonly observers: LinkObserver[] = [];

  constructor(private readonly dependencies: Dependencies) {
    this.radioAccess = new RadioAccess(dependencies);
    this.pool = new ConnectionPool({
      clock: dependencies.clock,
      reportError: dependencies.reportError,
      radioAccess: this.radioAccess,
      openLink: (loggerId, signal) => this.openLink(loggerId, signal),
      onStatusChange: (loggerId, status) => this.setStatus(loggerId, status),
      onLinkOpen: (loggerId, link, linkSignal) => {
        for (const observer of this.observers)
          observer.onLinkOpen(loggerId, link, linkSignal);
      },
    });
  }

  addObserver(observer: LinkObserver): void {
    this.observers.push(observer);
  }

  /** Keeps the loggers connected, as far as `priority` allows, until the returned function is called. */
  holdLinks(loggerIds: readonly string[], priority: LinkPriority): Unsubscribe {
    return this.pool.addHolds(
      loggerIds.map((loggerId) => ({ loggerId, priority })),
    );
  }

  /** Runs `work` on the logger's link. Rejects with the failure of one attempt when there is no link. */
  async runWithLink<T>(
    loggerId: string,
    { signal, isDownload = false }: OperationOptions,
    work: (link: LoggerLink) => Promise<T>,
  ): Promise<T> {
    if (this.getStatus(loggerId)?.state === "disconnected")
      this.pool.restartConnection(loggerId);
    const releaseLink = this.holdLinks([loggerId], "operation");
    try {
      const link = await this.waitForLink(loggerId, signal);
      if (isDownload)
        this.setStatus(loggerId, { state: "downloading", failure: null });
      return await work(link);
    } catch (error) {
      // A stalled link can stay connected, and a retry on it would time out again.
      if (error instanceof LoggerError && error.code === "timeout")
        this.pool.restartConnection(loggerId);
      throw error;
    } finally {
      if (isDownload && this.getStatus(loggerId)?.state === "downloading")
        this.setStatus(loggerId, { state: "connected", failure: null });
      releaseLink();
    }
  }

  /** Closes the loggers' links and keeps them closed until `work` settles. */
  async runDisconnected<T>(
    loggerIds: LoggerSelection,
    work: () => Promise<T>,
  ): Promise<T> {
    const resumeConnections = await this.pool.suspendConnections(loggerIds);
    try {
      return await work();
    } finally {
      for (const observer of this.observers) observer.onReset();
      resumeConnections();
    }
  }

  /** Connects to a scan result, stores the logger and leaves its link open for the next screen. */
  async addLogger(
    address: LoggerAddress,
    signal: AbortSignal,
  ): Promise<Logger> {
    // A scanned serial can be provisional, so any open link may be to this same device.
    const resumeConnections = await this.pool.suspendConnections("all");
    try {
      const { link, logger } = await this.connectAddress(address, signal);
      this.pool.adoptLink(logger.id, link);
      return logger;
    } finally {
      resumeConnections();
    }
  }

  private async openLink(
    loggerId: string,
    signal: AbortSignal,
  ): Promise<LoggerLink> {
    const { database } = this.dependencies;
    const logger = await database.read((db) => getLogger(db, loggerId));
    const { link } = await this.connectAddress(logger, signal);
    return link;
  }

  private async connectAddress(
    address: LoggerAddress,
    signal: AbortSignal,
  ): ReturnType<typeof connectLogger> {
    await this.radioAccess.ensureAvailable();
    return connectLogger(this.dependencies, address, signal);
  }

  private async waitForLink(
    loggerId: string,
    signal: AbortSignal | undefined,
  ): Promise<LoggerLink> {
    while (!signal?.aborted) {
      const link = this.pool.getLink(loggerId);
      if (link) return link;
      const status = this.getStatus(loggerId);
      if (status?.state === "disconnected" && status.failure)
        throw status.failure;
      await this.waitForStatusChangeOrAbort(signal);
    }
    throw new CancelledError();
  }

  private waitForStatusChangeOrAbort(
    signal: AbortSignal | undefined,
  ): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe(handleEvent);
      signal?.addEventListener("abort", handleEvent);
      function handleEvent(): void {
        unsubscribe();
        signal?.removeEventListener("abort", handleEvent);
        resolve();
      }
    });
  }

  private getStatus(loggerId: string): LinkStatus | undefined {
    return this.store.getState()[loggerId];
  }

  private setStatus(loggerId: string, status: LinkStatus): void {
    this.store.setState({ [loggerId]: status });
  }
}
