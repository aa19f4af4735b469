import type { ByteReader, ByteWriter, FileStore } from "@/types/ports.types";

export function createByteReader(bytes: Uint8Array): ByteReader {
  return {
    sizeBytes: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close: async () => {},
  };
}

/** A FileStore for Node that keeps files in memory. */
export class MemoryFileStore implements FileStore {
  clearCacheCount = 0;
  private readonly chunksByPath = new Map<string, Uint8Array[]>();

  listPaths(): string[] {
    return [...this.chunksByPath.keys()];
  }

  readBytes(path: string): Uint8Array {
    const chunks = this.chunksByPath.get(path);
    if (!chunks) throw new Error(`No file at path ${path}`);
    return new Uint8Array(Buffer.concat(chunks));
  }

  writeBytes(path: string, bytes: Uint8Array): void {
    this.chunksByPath.set(path, [bytes]);
  }

  async openWriter(path: string): Promise<ByteWriter> {
    const chunks: Uint8Array[] = [];
    this.chunksByPath.set(path, chunks);
    return {
      write: async (chunk) => {
        chunks.push(chunk.slice());
      },
      close: async () => {},
    };
  }

  async openReader(path: string): Promise<ByteReader> {
    return createByteReader(this.readBytes(path));
  }

  async listDirectory(path: string): Promise<string[]> {
    const entryNames = this.listPaths()
      .filter((filePath) => filePath.startsWith(`${path}/`))
      .map((filePath) => filePath.slice(path.length + 1).split("/")[0]);
    return [...new Set(entryNames)];
  }

  async remove(path: string): Promise<void> {
    for (const filePath of this.listPaths()) {
      if (filePath === path || filePath.startsWith(`${path}/`))
        this.chunksByPath.delete(filePath);
    }
  }

  async clearCache(): Promise<void> {
    this.clearCacheCount++;
  }
}
