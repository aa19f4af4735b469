const MAX_BUNDLE_BYTES = 6_000_000;
const ENTRY_PATH = "/index.ts";
const UNSHIPPED_PATH_PATTERN = /^\/(dev|test|bench)\//;

/** `sourcePaths` are a source map's sources, which start with a separator at the project root. */
export function findBundleErrors(
  sizeBytes: number,
  sourcePaths: string[],
): string[] {
  const posixPaths = sourcePaths.map((sourcePath) =>
    sourcePath.replaceAll("\\", "/"),
  );
  const errors = posixPaths
    .filter((sourcePath) => UNSHIPPED_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `Bundle contains unshipped module ${sourcePath}`);
  // Also detects a change of path format, which would make the check above match nothing.
  if (!posixPaths.includes(ENTRY_PATH)) {
    errors.push(`Source map does not list the entry ${ENTRY_PATH}`);
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    errors.push(`Bundle size ${sizeBytes} exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
  return errors;
}
