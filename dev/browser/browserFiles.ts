// A FileStore on the browser's origin private file system, which survives a reload.
import type { ByteReader, FilePicker, FileStore } from "@/types/ports.types";

const ROOT_DIRECTORY = "documents";

async function openDirectory(
  names: string[],
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of [ROOT_DIRECTORY, ...names]) {
    directory = await directory.getDirectoryHandle(name, { create: true });
  }
  return directory;
}

function openParentDirectory(path: string): Promise<FileSystemDirectoryHandle> {
  return openDirectory(path.split("/").slice(0, -1));
}

async function listEntryNames(
  directory: FileSystemDirectoryHandle,
): Promise<string[]> {
  return Array.fromAsync(directory.keys());
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

export async function readBrowserFile(path: string): Promise<File> {
  const directory = await openParentDirectory(path);
  const handle = await directory.getFileHandle(getFileName(path));
  return handle.getFile();
}

function createBlobReader(blob: Blob): ByteReader {
  return {
    sizeBytes: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => {},
  };
}

export const browserFileStore: FileStore = {
  async openWriter(path) {
    const directory = await openParentDirectory(path);
    const handle = await directory.getFileHandle(getFileName(path), {
      create: true,
    });
    const stream = await handle.createWritable();
    return {
      write: (chunk) => stream.write(chunk.slice()),
      close: () => stream.close(),
    };
  },
  openReader: async (path) => createBlobReader(await readBrowserFile(path)),
  listDirectory: async (path) =>
    listEntryNames(await openDirectory(path.split("/"))),
  async remove(path) {
    const directory = await openParentDirectory(path);
    const entryNames = await listEntryNames(directory);
    if (entryNames.includes(getFileName(path))) {
      await directory.removeEntry(getFileName(path), { recursive: true });
    }
  },
  // The browser stand-ins make no temporary copies.
  clearCache: async () => {},
};

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.oncancel = (): void => resolve(null);
      input.onchange = (): void =>
        resolve(input.files?.[0] ? createBlobReader(input.files[0]) : null);
      input.click();
    }),
};
