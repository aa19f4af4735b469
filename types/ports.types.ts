// Everything the app needs from the device. An entry point supplies one implementation of each.
import type { Unsubscribe } from "@/types/common.types";
import type { TempUnit } from "@/types/preferences.types";
import type { LoggerTransport } from "@/types/transport.types";

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, params: readonly SqlValue[]): Promise<SqlValue[][]>;
}

export interface Clock {
  getTimeMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(delayMs: number, onElapsed: () => void): Unsubscribe;
}

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface Notifier {
  notify(title: string, body: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Also fires for the notification that launched the app. */
  onNotificationPress(listener: () => void): Unsubscribe;
  dismissAll(): Promise<void>;
}

export interface ByteWriter {
  write(chunk: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface ByteReader {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Paths are relative to the app's document directory, whose absolute path changes between iOS installs. */
export interface FileStore {
  /** Creates missing parent directories and truncates an existing file. */
  openWriter(path: string): Promise<ByteWriter>;
  openReader(path: string): Promise<ByteReader>;
  /** Returns entry names; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a directory tree; does nothing when the path does not exist. */
  remove(path: string): Promise<void>;
  /** Removes the temporary copies made by printing, mailing and picking files. */
  clearCache(): Promise<void>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<ByteReader | null>;
}

export type PaperSize = "letter" | "a4";

export interface Printer {
  printToPdf(
    html: string,
    paperSize: PaperSize,
    outputPath: string,
  ): Promise<void>;
  previewPdf(path: string): Promise<void>;
}

export interface MailDraft {
  subject: string;
  body: string;
  attachmentPaths: string[];
}

export interface Mailer {
  isAvailable(): Promise<boolean>;
  composeMail(draft: MailDraft): Promise<void>;
}

export type SharedFileType = "pdf" | "csv" | "backup";

export interface ShareSheet {
  shareFile(path: string, fileType: SharedFileType): Promise<void>;
}

export interface RegionSettings {
  tempUnit: TempUnit;
  paperSize: PaperSize;
  /** IANA name, such as America/New_York. */
  timeZone: string;
}

export type HapticKind = "selection" | "success" | "error";

export interface Device {
  appVersion: string;
  createId(): string;
  getRegionSettings(): RegionSettings;
  openSystemSettings(): Promise<void>;
  /** Keeps the screen on until `work` settles. */
  runAwake<T>(work: () => Promise<T>): Promise<T>;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  playHaptic(kind: HapticKind): void;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Ports {
  openSqlConnection(): Promise<SqlConnection>;
  transport: LoggerTransport;
  clock: Clock;
  notifier: Notifier;
  files: FileStore;
  filePicker: FilePicker;
  printer: Printer;
  mailer: Mailer;
  shareSheet: ShareSheet;
  keyValueStore: KeyValueStore;
  device: Device;
}
