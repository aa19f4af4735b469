// The backup file's version and limits. See docs/backup-format.md before changing one.
export const BACKUP_FORMAT_VERSION = 1;

export const MAX_CONTENT_BYTES = 10e9;
export const MAX_RECORD_BYTES = 8e6;
