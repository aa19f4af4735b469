import { buf as updateCrc32 } from "crc-32";

import { assertUndamaged } from "@/utils/backup/backupFileError";

/** A running CRC-32 of a stream. fflate verifies no checksum itself. */
export class Crc32 {
  private value = 0;

  addBytes(bytes: Uint8Array): void {
    this.value = updateCrc32(bytes, this.value);
  }

  /** Returns eight hexadecimal digits. */
  getDigest(): string {
    return (this.value >>> 0).toString(16).padStart(8, "0");
  }

  assertDigest(expectedDigest: string): void {
    const digest = this.getDigest();
    assertUndamaged(
      digest === expectedDigest,
      `CRC-32 is ${digest}; expected ${expectedDigest}`,
    );
  }
}
