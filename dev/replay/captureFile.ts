// The capture format is described in docs/writing-a-driver.md.
import { readFileSync } from "node:fs";

import { z } from "zod";

import { parseHex } from "@/dev/simulator/byteEncoding";

const hexSchema = z
  .string()
  .regex(/^\s*((0x)?[0-9a-f]{2}[\s:-]*)*$/i, "Expected pairs of hex digits")
  .transform(parseHex);

const bytesSchema = z.object({
  manufacturerData: hexSchema.nullish(),
  serviceData: z.record(z.string().toLowerCase(), hexSchema).default({}),
  request: hexSchema.nullish(),
  frames: z.array(hexSchema).default([]),
});

export const captureSchema = z.object({
  id: z.string(),
  kind: z.enum(["advert", "live", "history", "command"]),
  bytes: bytesSchema,
});

export type CaptureBytes = z.infer<typeof bytesSchema>;

/** A file that cannot be read, or does not hold what its schema describes. */
export class InputFileError extends Error {}

export function readJsonFile<T>(path: string, schema: z.ZodType<T>): T {
  try {
    // TextDecoder drops a byte order mark, which JSON.parse rejects.
    return schema.parse(
      JSON.parse(new TextDecoder().decode(readFileSync(path))),
    );
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new InputFileError(`Cannot read ${path}:\n${reason}`, {
      cause: error,
    });
  }
}
