import { z } from "zod";

import {
  decodeAdvertisementCapture,
  decodeHistoryCapture,
} from "@/dev/replay/captureDecoders";
import {
  type CaptureBytes,
  captureSchema,
  readJsonFile,
} from "@/dev/replay/captureFile";
import type { Measurement } from "@/types/reading.types";
import { LoggerError } from "@/utils/loggerError";

// The id is only echoed, so it may be any value or absent.
const entrySchema = captureSchema.extend({ id: z.unknown().default(null) });

function decodeMeasurements(
  kind: "advert" | "history",
  bytes: CaptureBytes,
): Measurement[] {
  if (kind === "advert") {
    const advertisement = decodeAdvertisementCapture(bytes);
    if (advertisement) return [advertisement.measurement];
  } else {
    const history = decodeHistoryCapture(bytes);
    if (history) return history.records;
  }
  throw new LoggerError("unsupportedDevice", `No driver decodes this ${kind}`);
}

/** Logs one JSON line per advertisement and history entry. An entry that cannot be decoded has no readings and a warning. */
export function replayFile(
  path: string,
  output: Pick<Console, "log" | "warn">,
): void {
  for (const { id, kind, bytes } of readJsonFile(path, entrySchema.array())) {
    if (kind !== "advert" && kind !== "history") continue;
    let readings: Measurement[] = [];
    try {
      readings = decodeMeasurements(kind, bytes).map(({ tempC, rh }) => ({
        tempC,
        rh,
      }));
    } catch (error) {
      if (!(error instanceof LoggerError)) throw error;
      output.warn(`${id}: ${error.message}`);
    }
    output.log(JSON.stringify({ id, readings }));
  }
}
