import { Mutex } from "async-mutex";

import type { CommandChannel } from "@/services/bluetooth/drivers/pvvx/CommandChannel";
import {
  COMMANDS,
  decodeLogFrame,
  encodeLogRequest,
  type LogEntry,
  MAX_LOG_INDEX,
} from "@/services/bluetooth/drivers/pvvx/commandCodec";
import { retryOnError } from "@/services/bluetooth/drivers/shared/errorHandling";
import type { FrameQueue } from "@/services/bluetooth/FrameQueue";
import { LoggerError } from "@/utils/loggerError";

interface RangeQuery {
  /** How many of the newest entries to leave out. */
  skipCount: number;
  lastIndex: number;
  signal?: AbortSignal;
  /** Stops the transfer once these consecutive entries, given oldest first, have arrived. */
  stopKeys?: string[];
  onEntry?(entry: LogEntry): void;
}

interface RangeResult {
  /** Newest first. */
  entries: LogEntry[];
  hasEndMarker: boolean;
}

async function receiveEntries(
  queue: FrameQueue,
  query: RangeQuery,
): Promise<RangeResult> {
  const entries: LogEntry[] = [];
  for (;;) {
    const frame = decodeLogFrame(await queue.takeFrame());
    if (frame?.kind !== "record") return { entries, hasEndMarker: true };
    const expectedIndex = query.skipCount + entries.length + 1;
    const isRepeated = entries.length > 0 && frame.index === expectedIndex - 1;
    if (isRepeated) continue;
    if (frame.index !== expectedIndex) {
      throw new LoggerError(
        "malformedData",
        `Record has index ${frame.index}; expected ${expectedIndex}`,
      );
    }
    entries.push(frame.entry);
    query.onEntry?.(frame.entry);
    const hasStopKeys = query.stopKeys?.every(
      (key, index) => entries.at(-1 - index)?.key === key,
    );
    if (hasStopKeys) return { entries, hasEndMarker: false };
  }
}

/** Reads ranges of the log, one at a time, since a request replaces a running transfer. */
export class DeviceLog {
  private readonly mutex = new Mutex();
  private hasStaleFrames = false;
  private previousCount = 0;

  constructor(private readonly channel: CommandChannel) {}

  readRange(query: RangeQuery): Promise<RangeResult> {
    return this.mutex.runExclusive(async () => {
      // Notifications keep their order, so a reply proves that a stopped transfer has drained.
      if (this.hasStaleFrames)
        await this.channel.requestReply(COMMANDS.readClock, query.signal);
      this.hasStaleFrames = true;
      try {
        const result = await this.transferRange(query);
        this.hasStaleFrames = !result.hasEndMarker;
        return result;
      } finally {
        if (this.hasStaleFrames)
          this.channel.sendCommandInBackground(COMMANDS.stopLog);
      }
    });
  }

  /** Null past the oldest entry. */
  async readEntry(
    index: number,
    signal?: AbortSignal,
  ): Promise<LogEntry | null> {
    const { entries } = await retryOnError("malformedData", () =>
      this.readRange({ skipCount: index - 1, lastIndex: index, signal }),
    );
    return entries[0] ?? null;
  }

  /** No command reports the count, so this bisects for the oldest index unless the previous count still holds. */
  async countEntries(signal?: AbortSignal): Promise<number> {
    let presentIndex = 0;
    let absentIndex = MAX_LOG_INDEX + 1;
    const firstGuesses = [this.previousCount + 1, this.previousCount];
    while (absentIndex - presentIndex > 1) {
      const index =
        firstGuesses.find(
          (guess) => guess > presentIndex && guess < absentIndex,
        ) ?? Math.floor((presentIndex + absentIndex) / 2);
      if (await this.readEntry(index, signal)) presentIndex = index;
      else absentIndex = index;
    }
    this.previousCount = presentIndex;
    return presentIndex;
  }

  private transferRange(query: RangeQuery): Promise<RangeResult> {
    const { skipCount, lastIndex, signal } = query;
    const acceptsFrame = (frame: Uint8Array): boolean =>
      decodeLogFrame(frame) !== null;
    return this.channel.stream.runWithQueue(
      { signal, acceptsFrame },
      async (queue) => {
        await this.channel.sendCommand(encodeLogRequest(skipCount, lastIndex));
        return receiveEntries(queue, query);
      },
    );
  }
}
