import { MAX_CONTENT_BYTES, MAX_RECORD_BYTES } from "@/constants/backup";
import { AppError } from "@/utils/errors";

const USER_MESSAGES = {
  notBackup:
    "This file is not a Stillgrain backup. Choose the file that was made with Back up in Settings.",
  truncated:
    "This backup is incomplete: the end of the file is missing. Copy or download it again.",
  damaged:
    "This backup is damaged. Copy or download it again, or choose another backup.",
  newerVersion:
    "This backup was made by a newer version of Stillgrain. Update the app, then try again.",
  contentTooLarge: `This backup is too large: it unpacks to more than the limit of ${MAX_CONTENT_BYTES / 1e9} GB.`,
  recordTooLarge: `This backup is too large: one entry unpacks to more than the limit of ${MAX_RECORD_BYTES / 1e6} MB.`,
};

export class BackupFileError extends AppError {
  constructor(
    readonly code: keyof typeof USER_MESSAGES,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, USER_MESSAGES[code], options);
    this.name = "BackupFileError";
  }
}

/** Runs a decoder over a backup's bytes and reports its failure as damage. */
export function decodeBackupData<T>(decode: () => T): T {
  try {
    return decode();
  } catch (cause) {
    throw new BackupFileError("damaged", `Decoding failed: ${cause}`, {
      cause,
    });
  }
}

export function assertUndamaged(
  condition: unknown,
  message: string,
): asserts condition {
  if (!condition) throw new BackupFileError("damaged", message);
}

export function assertContentSize(contentBytes: number): void {
  if (contentBytes <= MAX_CONTENT_BYTES) return;
  throw new BackupFileError(
    "contentTooLarge",
    `contentBytes ${contentBytes} exceeds MAX_CONTENT_BYTES ${MAX_CONTENT_BYTES}`,
  );
}

export function assertRecordSize(recordBytes: number): void {
  if (recordBytes <= MAX_RECORD_BYTES) return;
  throw new BackupFileError(
    "recordTooLarge",
    `recordBytes ${recordBytes} exceeds MAX_RECORD_BYTES ${MAX_RECORD_BYTES}`,
  );
}
