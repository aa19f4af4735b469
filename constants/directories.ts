// Paths in the FileStore.
export const REPORTS_DIRECTORY = "reports";
export const BACKUPS_DIRECTORY = "backups";
