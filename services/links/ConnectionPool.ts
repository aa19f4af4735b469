import {
  type ConnectionDependencies,
  LoggerConnection,
} from "@/services/links/LoggerConnection";
import type { RadioAccess } from "@/services/links/RadioAccess";
import type { Unsubscribe } from "@/types/common.types";
import type { LinkHold } from "@/types/link.types";
import type { LoggerLink } from "@/types/transport.types";
import {
  MAX_LINK_COUNT,
  rotateHolds,
  selectLoggerIds,
} from "@/utils/live/linkSelection";

/** How long a released link stays open, so that the next screen need not reconnect. */
export const LINGER_MS = 10_000;
/** Long enough for a slow advertiser to connect and send a value. */
export const ROTATION_INTERVAL_MS = 40_000;

export type LoggerSelection = readonly string[] | "all";

type Dependencies = ConnectionDependencies & { radioAccess: RadioAccess };

/** Opens and closes connections so that they match the current holds. */
export class ConnectionPool {
  private holds: LinkHold[] = [];
  private readonly suspensions = new Set<{ loggerIds: LoggerSelection }>();
  /** Includes connections that are still closing, which count towards the limit. */
  private readonly connections = new Map<string, LoggerConnection>();
  private cancelRotation: Unsubscribe | null = null;

  constructor(private readonly dependencies: Dependencies) {
    dependencies.radioAccess.onChange(() => {
      for (const loggerId of this.connections.keys())
        this.restartConnection(loggerId);
      this.reconcileConnections();
    });
  }

  getLink(loggerId: string): LoggerLink | null {
    return this.connections.get(loggerId)?.link ?? null;
  }

  addHolds(holds: readonly LinkHold[]): Unsubscribe {
    this.holds.push(...holds);
    this.reconcileConnections();
    return () => {
      for (const { loggerId } of holds) this.startLinger(loggerId);
      this.removeHolds(holds);
    };
  }

  /** Skips the backoff: a closed connection that is still held is replaced at once. */
  restartConnection(loggerId: string): void {
    this.connections.get(loggerId)?.close();
  }

  /** Resolves once the loggers' links are closed, to a function that lets them reopen. */
  async suspendConnections(loggerIds: LoggerSelection): Promise<() => void> {
    const suspension = { loggerIds };
    this.suspensions.add(suspension);
    this.reconcileConnections();
    for (const [loggerId, connection] of this.connections) {
      if (this.isSuspended(loggerId)) await connection.closed;
    }
    return () => {
      this.suspensions.delete(suspension);
      this.reconcileConnections();
    };
  }

  /** Takes over a link that was opened while all connections were suspended. */
  adoptLink(loggerId: string, link: LoggerLink): void {
    this.startLinger(loggerId);
    this.openConnection(loggerId, link);
  }

  private startLinger(loggerId: string): void {
    const hold: LinkHold = { loggerId, priority: "linger" };
    this.holds.unshift(hold);
    this.dependencies.clock.startTimer(LINGER_MS, () =>
      this.removeHolds([hold]),
    );
  }

  private removeHolds(holds: readonly LinkHold[]): void {
    this.holds = this.holds.filter((hold) => !holds.includes(hold));
    this.reconcileConnections();
  }

  private isSuspended(loggerId: string): boolean {
    return [...this.suspensions].some(
      ({ loggerIds }) => loggerIds === "all" || loggerIds.includes(loggerId),
    );
  }

  private isEligible({ loggerId, priority }: LinkHold): boolean {
    if (!this.dependencies.radioAccess.isForeground) return false;
    if (this.isSuspended(loggerId)) return false;
    // A linger keeps a connection but never opens one.
    return priority !== "linger" || this.connections.has(loggerId);
  }

  private reconcileConnections(): void {
    const holds = this.holds.filter((hold) => this.isEligible(hold));
    const selectedIds = selectLoggerIds(holds);
    for (const [loggerId, connection] of this.connections) {
      if (!selectedIds.includes(loggerId)) connection.close();
    }
    for (const loggerId of selectedIds) {
      const hasCapacity = this.connections.size < MAX_LINK_COUNT;
      if (hasCapacity && !this.connections.has(loggerId))
        this.openConnection(loggerId, null);
    }
    if (holds.every(({ loggerId }) => selectedIds.includes(loggerId))) {
      this.stopRotation();
    } else {
      this.startRotation();
    }
  }

  private openConnection(
    loggerId: string,
    initialLink: LoggerLink | null,
  ): void {
    const connection = new LoggerConnection(
      this.dependencies,
      loggerId,
      initialLink,
    );
    this.connections.set(loggerId, connection);
    void connection.closed.then(() => {
      this.connections.delete(loggerId);
      this.reconcileConnections();
    });
  }

  private startRotation(): void {
    const { clock } = this.dependencies;
    this.cancelRotation ??= clock.startTimer(ROTATION_INTERVAL_MS, () => {
      this.cancelRotation = null;
      this.holds = rotateHolds(this.holds);
      this.reconcileConnections();
    });
  }

  private stopRotation(): void {
    this.cancelRotation?.();
    this.cancelRotation = null;
  }
}
