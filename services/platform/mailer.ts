import { composeAsync, isAvailableAsync } from "expo-mail-composer";

import { getDocumentFile } from "@/services/platform/fileStore";
import type { Mailer } from "@/types/ports.types";

export const mailer: Mailer = {
  isAvailable: isAvailableAsync,
  async composeMail({ subject, body, attachmentPaths }) {
    const attachments = attachmentPaths.map(
      (path) => getDocumentFile(path).uri,
    );
    // The result is not used: Android reports "sent" for a discarded draft too.
    await composeAsync({ subject, body, attachments });
  },
};
