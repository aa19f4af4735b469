import { ZipPassThrough } from "fflate";

import { assertUndamaged } from "@/utils/backup/backupFileError";

/** A streaming CRC-32. fflate verifies no checksum, and exposes its CRC-32 only through a ZIP entry. */
export class Crc32 {
  private readonly entry = new ZipPassThrough("");

  constructor() {
    this.entry.ondata = (): void => {};
  }

  addBytes(bytes: Uint8Array): void {
    this.entry.push(bytes);
  }

  /** Returns eight hexadecimal digits. Ends the stream. */
  getDigest(): string {
    this.entry.push(new Uint8Array(), true);
    return (this.entry.crc >>> 0).toString(16).padStart(8, "0");
  }

  assertDigest(expectedDigest: string): void {
    const digest = this.getDigest();
    assertUndamaged(
      digest === expectedDigest,
      `CRC-32 is ${digest}; expected ${expectedDigest}`,
    );
  }
}
