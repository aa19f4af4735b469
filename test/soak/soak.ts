// Usage: npm run -s soak -- [--seed S] [--runs N] [--logger KIND]
import { randomInt } from "node:crypto";
import { parseArgs } from "node:util";

import { z } from "zod";

import { runShards } from "@/test/soak/shards";
import { LOGGER_KINDS } from "@/test/soak/schedule";

const optionsSchema = z.object({
  seed: z.coerce
    .number()
    .int()
    .default(randomInt(2 ** 31)),
  runs: z.coerce.number().int().positive().default(1_000),
  logger: z.enum(LOGGER_KINDS).optional(),
});

async function main() {
  const { values } = parseArgs({
    options: {
      seed: { type: "string" },
      runs: { type: "string" },
      logger: { type: "string" },
    },
  });
  const { seed, runs, logger } = optionsSchema.parse(values);
  const loggerKinds = logger ? [logger] : LOGGER_KINDS;

  console.log(`Seed ${seed}; loggers ${loggerKinds.join(", ")}`);
  const results = await runShards(loggerKinds, seed, runs);
  const scheduleCount = results.reduce(
    (sum, result) => sum + result.scheduleCount,
    0,
  );
  const failureReports = results.flatMap(
    ({ failureReport }) => failureReport ?? [],
  );
  for (const failureReport of failureReports) console.log(failureReport);
  console.log(`${scheduleCount} schedules, ${failureReports.length} failed`);
  process.exitCode = failureReports.length > 0 ? 1 : 0;
}

main().catch((error) => {
  console.error(
    error instanceof z.ZodError ? z.prettifyError(error) : error.message,
  );
  process.exitCode = 2;
});
