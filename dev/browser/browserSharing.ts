// Stand-ins for printing, mailing and sharing. A page cannot render a PDF, so the "PDF" file holds the report's HTML.
import {
  browserFileStore,
  getFileName,
  readBrowserFile,
} from "@/dev/browser/browserFiles";
import { phoneStore } from "@/dev/browser/phoneState";
import type { Mailer, Printer, ShareSheet } from "@/types/ports.types";

/** Opens a report's page in a new tab for printing, and downloads any other file. */
export async function openStoredFile(path: string): Promise<void> {
  const isReportPage = path.endsWith(".pdf");
  // Copied into memory, because the app may remove the file before the browser has read it.
  const bytes = await (await readBrowserFile(path)).arrayBuffer();
  const type = isReportPage
    ? "text/html;charset=utf-8"
    : "application/octet-stream";
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type }));
  if (isReportPage) link.target = "_blank";
  else link.download = getFileName(path);
  link.click();
}

export const browserPrinter: Printer = {
  async printToPdf(html, _paperSize, outputPath) {
    const writer = await browserFileStore.openWriter(outputPath);
    await writer.write(new TextEncoder().encode(html));
    await writer.close();
  },
  previewPdf: openStoredFile,
};

export const browserShareSheet: ShareSheet = { shareFile: openStoredFile };

export const browserMailer: Mailer = {
  isAvailable: async () => phoneStore.getState().hasMailAccount,
  async composeMail(draft) {
    await new Promise<void>((close) =>
      phoneStore.setState({ composer: { draft, close } }),
    );
    phoneStore.setState({ composer: null });
  },
};
