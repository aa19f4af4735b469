import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { ByteReader, ByteWriter, FileStore } from "@/types/ports.types";
import { AppError } from "@/utils/errors";

// Where expo-print and expo-document-picker leave their copies on both platforms.
const CACHE_DIRECTORY_NAMES = ["Print", "DocumentPicker"];

/** Resolves a FileStore path. The result's `uri` is percent-encoded, as the native modules require. */
export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export function openFileReader(file: File): ByteReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

function openFileWriter(file: File): ByteWriter {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    async write(chunk) {
      try {
        handle.writeBytes(chunk);
      } catch (error) {
        throw new AppError(
          `Writing ${chunk.length} bytes to ${file.uri} failed`,
          "The file could not be saved. Check that the phone has free storage and try again.",
          { cause: error },
        );
      }
    },
    close: async () => handle.close(),
  };
}

function removeIfExists(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (!exists) return;
  const entry = isDirectory ? new Directory(uri) : new File(uri);
  entry.delete();
}

export const fileStore: FileStore = {
  openWriter: async (path) => openFileWriter(getDocumentFile(path)),
  openReader: async (path) => openFileReader(getDocumentFile(path)),
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  remove: async (path) => removeIfExists(Paths.join(Paths.document, path)),
  async clearCache() {
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      removeIfExists(Paths.join(Paths.cache, directoryName));
    }
  },
};
