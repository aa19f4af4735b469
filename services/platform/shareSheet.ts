import { shareAsync } from "expo-sharing";

import { getDocumentFile } from "@/services/platform/fileStore";
import type { SharedFileType, ShareSheet } from "@/types/ports.types";

// Android chooses the target apps by MIME type; iOS uses the file extension.
const MIME_TYPES: Record<SharedFileType, string> = {
  pdf: "application/pdf",
  csv: "text/csv",
  backup: "application/octet-stream",
};

export const shareSheet: ShareSheet = {
  async shareFile(path, fileType) {
    await shareAsync(getDocumentFile(path).uri, {
      mimeType: MIME_TYPES[fileType],
    });
  },
};
