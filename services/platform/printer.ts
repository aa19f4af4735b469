import { File } from "expo-file-system";
import {
  type FilePrintOptions,
  printAsync,
  printToFileAsync,
} from "expo-print";
import { Platform } from "react-native";

import { getDocumentFile } from "@/services/platform/fileStore";
import type { PaperSize, Printer } from "@/types/ports.types";

const PAPER_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};
const MARGIN_PT = 36;

function appendPageMargin(html: string, marginPt: number): string {
  return `${html}<style>@page { margin: ${marginPt}pt; }</style>`;
}

// iOS takes the margins as an option; Android takes them only from CSS.
function getLayoutOptions(html: string): FilePrintOptions {
  if (Platform.OS === "ios") {
    return {
      html: appendPageMargin(html, 0),
      margins: {
        top: MARGIN_PT,
        right: MARGIN_PT,
        bottom: MARGIN_PT,
        left: MARGIN_PT,
      },
    };
  }
  // Without textZoom the WebView applies the phone's font scale to the PDF.
  return { html: appendPageMargin(html, MARGIN_PT), textZoom: 100 };
}

// iOS rejects with this code when the user closes the preview without printing.
function isPreviewDismissal(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === "ERR_PRINT_INCOMPLETE"
  );
}

export const printer: Printer = {
  async printToPdf(html, paperSize, outputPath) {
    const { uri } = await printToFileAsync({
      ...PAPER_SIZES_PT[paperSize],
      ...getLayoutOptions(html),
    });
    const outputFile = getDocumentFile(outputPath);
    outputFile.parentDirectory.create({
      intermediates: true,
      idempotent: true,
    });
    await new File(uri).move(outputFile, { overwrite: true });
  },
  async previewPdf(path) {
    try {
      await printAsync({ uri: getDocumentFile(path).uri });
    } catch (error) {
      if (!isPreviewDismissal(error)) throw error;
    }
  },
};
