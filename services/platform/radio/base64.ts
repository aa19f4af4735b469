import { decode, encode } from "base64-arraybuffer";

export function decodeBase64(text: string): Uint8Array {
  return new Uint8Array(decode(text));
}

export function encodeBase64(bytes: Uint8Array): string {
  // Copied, because `bytes` can be a view into a larger buffer.
  return encode(new Uint8Array(bytes).buffer);
}
