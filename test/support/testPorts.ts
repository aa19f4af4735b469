import { FakeDevice } from "@/test/support/FakeDevice";
import {
  createByteReader,
  MemoryFileStore,
} from "@/test/support/MemoryFileStore";
import { RecordingNotifier } from "@/test/support/RecordingNotifier";
import { openSqlJsConnection } from "@/test/support/sqlJsConnection";
import { VirtualClock } from "@/test/support/VirtualClock";
import type { MailDraft, PaperSize } from "@/types/ports.types";

export const TEST_START_TIME = Date.parse("2026-06-15T12:00:00Z") / 1000;

/** Every port except the transport. Reusing the result for a second createServices call simulates an app restart. */
export async function createTestPorts(startTime = TEST_START_TIME) {
  const sqlConnection = await openSqlJsConnection();
  const files = new MemoryFileStore();
  const storedItems = new Map<string, string>();
  return {
    sqlConnection,
    openSqlConnection: async () => sqlConnection,
    clock: new VirtualClock(startTime * 1000),
    notifier: new RecordingNotifier(),
    device: new FakeDevice(),
    files,
    filePicker: {
      /** The bytes of the file that the user picks; null cancels. */
      pickedBytes: null as Uint8Array | null,
      async pickFile() {
        return this.pickedBytes && createByteReader(this.pickedBytes);
      },
    },
    printer: {
      previewedPaths: [] as string[],
      /** Writes the HTML itself to outputPath. */
      async printToPdf(
        html: string,
        _paperSize: PaperSize,
        outputPath: string,
      ) {
        files.writeBytes(outputPath, new TextEncoder().encode(html));
      },
      async previewPdf(path: string) {
        this.previewedPaths.push(path);
      },
    },
    mailer: {
      hasAccount: true,
      drafts: [] as MailDraft[],
      async isAvailable() {
        return this.hasAccount;
      },
      async composeMail(draft: MailDraft) {
        this.drafts.push(draft);
      },
    },
    shareSheet: {
      sharedFiles: [] as { path: string; bytes: Uint8Array }[],
      async shareFile(path: string) {
        this.sharedFiles.push({ path, bytes: files.readBytes(path) });
      },
    },
    keyValueStore: {
      storedItems,
      getItem: async (key: string) => storedItems.get(key) ?? null,
      setItem: async (key: string, value: string) =>
        void storedItems.set(key, value),
      removeItem: async (key: string) => void storedItems.delete(key),
    },
  };
}
