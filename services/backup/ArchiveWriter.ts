import { Gzip, strToU8 } from "fflate";

import { Crc32 } from "@/services/backup/Crc32";
import { CONTENT_MEMBER_NAME, encodeTrailer } from "@/services/backup/envelope";
import { type BackupRecord, recordSchema } from "@/services/backup/records";
import type { ByteWriter } from "@/types/ports.types";
import {
  assertContentSize,
  assertRecordSize,
} from "@/utils/backup/backupFileError";

// Compression runs on the JavaScript thread, so speed matters more than size.
const COMPRESSION_LEVEL = 1;

/** Compresses a backup's content into `file` as it is written. */
export class ArchiveWriter {
  private readonly contentCrc = new Crc32();
  private readonly compressedCrc = new Crc32();
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly gzip = new Gzip(
    { filename: CONTENT_MEMBER_NAME, level: COMPRESSION_LEVEL, mtime: 0 },
    (chunk) => this.pendingChunks.push(chunk),
  );
  private contentBytes = 0;

  constructor(private readonly file: ByteWriter) {}

  /** Validates as a restore does, so that data which could not be restored fails the backup. */
  async writeRecord(record: BackupRecord): Promise<void> {
    const line = strToU8(`${JSON.stringify(recordSchema.parse(record))}\n`);
    assertRecordSize(line.length);
    await this.writeBytes(line);
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    this.contentBytes += bytes.length;
    assertContentSize(this.contentBytes);
    this.contentCrc.addBytes(bytes);
    this.gzip.push(bytes);
    await this.flushChunks();
  }

  async finishArchive(): Promise<void> {
    this.gzip.push(new Uint8Array(), true);
    await this.flushChunks();
    await this.file.write(
      encodeTrailer({
        contentBytes: this.contentBytes,
        contentCrc: this.contentCrc.getDigest(),
        compressedCrc: this.compressedCrc.getDigest(),
      }),
    );
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      this.compressedCrc.addBytes(chunk);
      await this.file.write(chunk);
    }
  }
}
