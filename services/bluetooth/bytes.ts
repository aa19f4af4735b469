import { LoggerError } from "@/utils/loggerError";

/** Honours byteOffset, which `new DataView(bytes.buffer)` would ignore. */
export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Throws malformedData, naming `valueName`, when `bytes` is shorter than `minLength`. */
export function createCheckedView(
  bytes: Uint8Array,
  minLength: number,
  valueName: string,
): DataView {
  if (bytes.length < minLength) {
    throw new LoggerError(
      "malformedData",
      `${valueName} has ${bytes.length} bytes; expected at least ${minLength}`,
    );
  }
  return createView(bytes);
}

/** Lower case, with no separator. */
export function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join(
    "",
  );
}

/** Decodes a GATT string, dropping NUL padding and every other byte outside printable ASCII. */
export function decodeAscii(bytes: Uint8Array): string {
  const printableBytes = bytes.filter((byte) => byte >= 0x20 && byte < 0x7f);
  return String.fromCharCode(...printableBytes).trim();
}
