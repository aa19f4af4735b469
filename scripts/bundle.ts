// Builds the iOS and Android Hermes bundles from index.ts into dist/ and checks their size and contents.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { findBundleErrors } from "@/scripts/bundleChecks";
import { runExpo } from "@/scripts/runExpo";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJsonFile<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, "utf8")) as T;
}

console.log(`Bundling for ${PLATFORMS.join(" and ")}`);
runExpo([
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  "--output-dir",
  OUTPUT_DIRECTORY,
  "--source-maps",
]);

const { fileMetadata } = readJsonFile<ExportMetadata>(
  path.join(OUTPUT_DIRECTORY, "metadata.json"),
);
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sizeBytes = statSync(bundlePath).size;
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${sources.length} modules`,
  );
  for (const error of findBundleErrors(sizeBytes, sources)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
