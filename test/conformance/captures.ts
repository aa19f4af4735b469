import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";

import { z } from "zod";

import {
  captureSchema,
  InputFileError,
  readJsonFile,
} from "@/dev/replay/captureFile";

const fieldsSchema = z.record(z.string(), z.unknown());

const annotatedCaptureSchema = captureSchema.extend({
  expected: z.looseObject({ records: fieldsSchema.array().optional() }),
  context: z.object({ available: z.number().optional() }).default({}),
  tolerance: z.record(z.string(), z.number()).default({}),
});

export type Capture = z.infer<typeof annotatedCaptureSchema>;

export interface Check {
  title: string;
  /** Throws on a failure. */
  run(): void | Promise<void>;
}

export function readCaptures(captureDirectory: string): Capture[] {
  if (!existsSync(captureDirectory))
    throw new InputFileError(`No directory ${captureDirectory}`);
  return readdirSync(captureDirectory)
    .filter((fileName) => fileName.endsWith(".json"))
    .flatMap((fileName) =>
      readJsonFile(
        join(captureDirectory, fileName),
        annotatedCaptureSchema.array(),
      ),
    );
}
