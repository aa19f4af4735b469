import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { openFileReader } from "@/services/platform/fileStore";
import type { FilePicker } from "@/types/ports.types";

export const filePicker: FilePicker = {
  async pickFile() {
    // A document provider's stream may not be seekable; a copy in the cache is.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const cachedCopy = new File(result.assets[0].uri);
    const reader = openFileReader(cachedCopy);
    return {
      ...reader,
      async close() {
        await reader.close();
        if (cachedCopy.exists) cachedCopy.delete();
      },
    };
  },
};
