import { formatHex } from "@/services/bluetooth/bytes";

/** Formats hex digits as colon-separated upper-case pairs, as in "A4:C1:38". */
export function formatMacDigits(hexDigits: string): string {
  return hexDigits.toUpperCase().replace(/(..)(?=.)/g, "$1:");
}

/** `bytes` has the most significant byte first. */
export function formatMac(bytes: Uint8Array): string {
  return formatMacDigits(formatHex(bytes));
}
