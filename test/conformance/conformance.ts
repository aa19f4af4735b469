// Runs the checks that need other people's data, which is not part of this repository.
import { join } from "node:path";

import { runWithPathArgument } from "@/dev/replay/runWithPathArgument";
import { readCaptures } from "@/test/conformance/captures";
import { listDecoderChecks } from "@/test/conformance/decoderChecks";
import { listDownloadChecks } from "@/test/conformance/downloadChecks";
import { listWoodMoistureChecks } from "@/test/conformance/woodMoistureChecks";

async function runChecks(dataDirectory: string) {
  const captures = readCaptures(join(dataDirectory, "loggers", "captures"));
  const checks = [
    ...listDecoderChecks(captures),
    ...listDownloadChecks(captures),
    ...listWoodMoistureChecks(join(dataDirectory, "wood", "emc-table.json")),
  ];
  let failureCount = 0;
  for (const { title, run } of checks) {
    try {
      await run();
      console.log(`ok    ${title}`);
    } catch (error) {
      failureCount++;
      console.log(`FAIL  ${title}\n      ${error}`);
    }
  }
  console.log(`${checks.length} checks, ${failureCount} failed`);
  if (failureCount > 0) process.exitCode = 1;
}

void runWithPathArgument("npm run conformance -- DIRECTORY", runChecks);
