import type { CoreDependencies } from "@/services/CoreDependencies";
import { sleep } from "@/services/timers";
import type { LinkStatus } from "@/types/link.types";
import type { LoggerLink } from "@/types/transport.types";
import { CancelledError, throwIfAborted } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

export interface ConnectionDependencies extends Pick<
  CoreDependencies,
  "clock" | "reportError"
> {
  openLink(loggerId: string, signal: AbortSignal): Promise<LoggerLink>;
  /** `linkSignal` aborts when the link drops or is closed. */
  onLinkOpen(loggerId: string, link: LoggerLink, linkSignal: AbortSignal): void;
  onStatusChange(loggerId: string, status: LinkStatus): void;
}

function getRetryDelayMs(failureCount: number): number {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

/** Keeps one logger connected, one attempt at a time, until close(). */
export class LoggerConnection {
  link: LoggerLink | null = null;
  /** Resolves after close(), once no attempt or link remains. */
  readonly closed: Promise<void>;
  private readonly abortController = new AbortController();

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly loggerId: string,
    initialLink: LoggerLink | null,
  ) {
    this.closed = this.keepConnected(initialLink);
  }

  close(): void {
    this.link = null;
    this.setStatus({ state: "disconnected", failure: null });
    this.abortController.abort();
  }

  private async keepConnected(initialLink: LoggerLink | null): Promise<void> {
    const { clock, openLink } = this.dependencies;
    const { signal } = this.abortController;
    let link = initialLink;
    let failure: unknown = null;
    let failureCount = 0;
    while (!signal.aborted) {
      try {
        if (failureCount > 0)
          await sleep(clock, getRetryDelayMs(failureCount), signal);
        this.setStatus({ state: "connecting", failure });
        link ??= await openLink(this.loggerId, signal);
        failureCount = 0;
        await this.holdLink(link);
      } catch (error) {
        link = null;
        failure = error;
        failureCount++;
        this.setStatus({ state: "disconnected", failure });
      }
    }
  }

  /** Publishes `link` until it drops or close() is called, then closes it and rejects with the reason. */
  private async holdLink(link: LoggerLink): Promise<void> {
    const { onLinkOpen, reportError } = this.dependencies;
    const linkController = new AbortController();
    try {
      throwIfAborted(this.abortController.signal);
      this.link = link;
      onLinkOpen(this.loggerId, link, linkController.signal);
      this.setStatus({ state: "connected", failure: null });
      await this.rejectOnDropOrClose(link);
    } finally {
      this.link = null;
      linkController.abort();
      await link.close().catch(reportError);
    }
  }

  private rejectOnDropOrClose(link: LoggerLink): Promise<never> {
    const { signal } = this.abortController;
    return new Promise((_resolve, reject) => {
      const handleAbort = (): void => reject(new CancelledError());
      signal.addEventListener("abort", handleAbort);
      link.onDrop(() => {
        signal.removeEventListener("abort", handleAbort);
        reject(
          new LoggerError(
            "linkDropped",
            `Link to serial ${link.serial} dropped`,
          ),
        );
      });
    });
  }

  private setStatus(status: LinkStatus): void {
    if (this.abortController.signal.aborted) return;
    this.dependencies.onStatusChange(this.loggerId, status);
  }
}
