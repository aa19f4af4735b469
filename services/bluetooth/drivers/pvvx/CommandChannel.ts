import { COMMAND_CHARACTERISTIC } from "@/services/bluetooth/drivers/pvvx/commandCodec";
import { retryOnError } from "@/services/bluetooth/drivers/shared/errorHandling";
import { FrameStream } from "@/services/bluetooth/FrameStream";
import type { DriverContext } from "@/services/bluetooth/LoggerDriver";

const REPLY_TIMEOUT_MS = 4_000;

/** The one characteristic that carries commands, replies, live values and history. */
export class CommandChannel {
  readonly stream: FrameStream;

  constructor(private readonly context: DriverContext) {
    this.stream = new FrameStream(context, COMMAND_CHARACTERISTIC);
  }

  sendCommand(command: Uint8Array): Promise<void> {
    return this.context.connection.write(
      COMMAND_CHARACTERISTIC,
      command,
      "withoutResponse",
    );
  }

  /** For a command that no caller awaits. A failed write drops the link. */
  sendCommandInBackground(command: Uint8Array): void {
    this.sendCommand(command).catch(this.context.dropLink);
  }

  /** Repeats an unanswered command, since it can be lost or overtake the subscription. */
  requestReply(command: Uint8Array, signal?: AbortSignal): Promise<Uint8Array> {
    const acceptsFrame = (frame: Uint8Array): boolean =>
      frame[0] === command[0];
    return this.stream.runWithQueue({ signal, acceptsFrame }, (queue) =>
      retryOnError("timeout", async () => {
        await this.sendCommand(command);
        return queue.takeFrame(REPLY_TIMEOUT_MS);
      }),
    );
  }
}
