// Splits one seed's schedules over a process for each core. The schedules do not depend on the split.
import { fork } from "node:child_process";
import { availableParallelism } from "node:os";
import path from "node:path";

import type { SimulatedLoggerKind } from "@/dev/simulator/simulatedLoggerTable";
import type { runSoak } from "@/test/soak/runSoak";

function runShardProcess(
  ...soakArguments: Parameters<typeof runSoak>
): ReturnType<typeof runSoak> {
  const argumentJson = JSON.stringify(soakArguments);
  const child = fork(path.join(__dirname, "shardProcess.ts"), [argumentJson]);
  return new Promise((resolve, reject) => {
    child.on("message", resolve);
    child.on("close", (exitCode) =>
      reject(
        new Error(
          `Shard ${argumentJson} exited with code ${exitCode} and no result`,
        ),
      ),
    );
  });
}

export function runShards(
  loggerKinds: SimulatedLoggerKind[],
  seed: number,
  runCount: number,
) {
  const shardSize = Math.ceil(runCount / availableParallelism());
  const results = [];
  for (let runIndex = 0; runIndex < runCount; runIndex += shardSize) {
    const shardRunCount = Math.min(shardSize, runCount - runIndex);
    results.push(runShardProcess(loggerKinds, seed, shardRunCount, runIndex));
  }
  return Promise.all(results);
}
