import { FrameQueue } from "@/services/bluetooth/FrameQueue";
import type { DriverContext } from "@/services/bluetooth/LoggerDriver";
import type { Unsubscribe } from "@/types/common.types";
import type { Clock } from "@/types/ports.types";
import type { CharacteristicAddress } from "@/types/radio.types";
import { LoggerError } from "@/utils/loggerError";

interface QueueOptions {
  signal?: AbortSignal;
  /** Frames that fail this test are not queued and do not restart the silence timeout. */
  acceptsFrame?(frame: Uint8Array): boolean;
}

/** One subscription to a characteristic, shared by live values, command replies and history. */
export class FrameStream {
  private readonly clock: Clock;
  private readonly frameListeners = new Set<(frame: Uint8Array) => void>();
  private readonly queues = new Set<FrameQueue>();
  private readonly subscriptions: Unsubscribe[];
  private error: Error | null = null;

  constructor(
    { connection, clock, onLinkEnd }: DriverContext,
    address: CharacteristicAddress,
  ) {
    this.clock = clock;
    this.subscriptions = [
      onLinkEnd(() =>
        this.failQueues(
          new LoggerError(
            "linkDropped",
            `Link ended while monitoring ${address.characteristicUuid}`,
          ),
        ),
      ),
      connection.monitor(
        address,
        (frame) => this.frameListeners.forEach((listener) => listener(frame)),
        (error) => this.failQueues(error),
      ),
    ];
  }

  onFrame(listener: (frame: Uint8Array) => void): Unsubscribe {
    this.frameListeners.add(listener);
    return () => this.frameListeners.delete(listener);
  }

  /** Queues frames until `work` settles. Send the request inside `work`, so that no reply is missed. */
  async runWithQueue<T>(
    { signal, acceptsFrame = () => true }: QueueOptions,
    work: (queue: FrameQueue) => Promise<T>,
  ): Promise<T> {
    if (this.error) throw this.error;
    const queue = new FrameQueue(this.clock, signal);
    const unsubscribe = this.onFrame((frame) => {
      if (acceptsFrame(frame)) queue.pushFrame(frame);
    });
    this.queues.add(queue);
    try {
      return await work(queue);
    } finally {
      this.queues.delete(queue);
      unsubscribe();
    }
  }

  close(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private failQueues(error: Error): void {
    this.error ??= error;
    for (const queue of this.queues) queue.pushError(error);
  }
}
