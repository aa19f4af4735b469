import {
  decodePayload,
  type RuuviPayload,
} from "@/services/bluetooth/drivers/ruuvi/advertisementCodec";
import {
  decodeLogFrame,
  encodeLogRequest,
  type LogEndpoint,
  type LogSample,
  UART_RX,
} from "@/services/bluetooth/drivers/ruuvi/logCodec";
import type { FrameQueue } from "@/services/bluetooth/FrameQueue";
import type { FrameStream } from "@/services/bluetooth/FrameStream";
import type { DriverContext } from "@/services/bluetooth/LoggerDriver";
import { getEpochSeconds } from "@/services/timers";
import type { EpochSeconds } from "@/types/common.types";
import { LoggerError } from "@/utils/loggerError";

export interface RuuviTag extends Pick<DriverContext, "connection" | "clock"> {
  stream: FrameStream;
  intervalSeconds: number;
  hasHumiditySensor: boolean;
}

interface LogQuery {
  endpoint: LogEndpoint;
  since: EpochSeconds;
  signal: AbortSignal;
}

export async function takeLivePayload(
  queue: FrameQueue,
): Promise<RuuviPayload> {
  for (;;) {
    const payload = decodePayload(await queue.takeFrame());
    if (payload) return payload;
  }
}

/** Resolves to "timeout" when the tag gives up, which it does after five minutes. */
export function transferLog(
  tag: RuuviTag,
  { endpoint, since, signal }: LogQuery,
  onSample: (sample: LogSample) => void,
): Promise<"end" | "timeout"> {
  let isRequestSent = false;
  // Live frames must not restart the silence timeout of a transfer.
  const acceptsFrame = (frame: Uint8Array): boolean =>
    !isRequestSent || decodeLogFrame(frame) !== null;

  return tag.stream.runWithQueue({ signal, acceptsFrame }, async (queue) => {
    // A transfer cannot be cancelled, and it pauses live frames. So a live frame proves that
    // no abandoned transfer is running, whose tail would be mistaken for the reply.
    await takeLivePayload(queue);
    isRequestSent = true;
    const request = encodeLogRequest(
      endpoint,
      getEpochSeconds(tag.clock),
      since,
    );
    await tag.connection.write(UART_RX, request, "withResponse");

    for (;;) {
      const frame = decodeLogFrame(await queue.takeFrame());
      if (frame?.kind === "value") onSample(frame.sample);
      else if (frame?.kind === "refused") {
        throw new LoggerError(
          "operationFailed",
          `Tag refused the log read of endpoint ${endpoint}`,
        );
      } else if (frame) return frame.kind;
    }
  });
}
