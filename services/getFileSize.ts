import type { FileStore } from "@/types/ports.types";

export async function getFileSize(
  files: FileStore,
  path: string,
): Promise<number> {
  const reader = await files.openReader(path);
  await reader.close();
  return reader.sizeBytes;
}
