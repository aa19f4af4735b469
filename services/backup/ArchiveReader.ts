import { Gunzip, strFromU8 } from "fflate";

import type { Checkpoint } from "@/services/backup/checkpoint";
import { Crc32 } from "@/services/backup/Crc32";
import { type Envelope, readEnvelope } from "@/services/backup/envelope";
import { type BackupRecord, recordSchema } from "@/services/backup/records";
import type { BackupManifest } from "@/types/backup.types";
import type { ByteReader } from "@/types/ports.types";
import {
  assertRecordSize,
  assertUndamaged,
  decodeBackupData,
} from "@/utils/backup/backupFileError";

// Deflate expands at most 1,032-fold, so one chunk inflates to at most 17 MB.
const INFLATE_CHUNK_BYTES = 16_384;
const CHECKSUM_CHUNK_BYTES = 262_144;
const LINE_FEED = 0x0a;

function concatBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  if (first.length === 0) return second;
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** Inflates a backup's content as it is read. Each method rejects with BackupFileError for a bad file. */
export class ArchiveReader {
  private readonly contentCrc = new Crc32();
  private readonly gunzip = new Gunzip((chunk) => this.appendContent(chunk));
  /** Content that is inflated but not yet read. */
  private buffer: Uint8Array = new Uint8Array();
  private fileOffset = 0;
  private inflatedBytes = 0;

  private constructor(
    private readonly file: ByteReader,
    private readonly envelope: Envelope,
  ) {}

  static async open(file: ByteReader): Promise<ArchiveReader> {
    return new ArchiveReader(file, await readEnvelope(file));
  }

  getReadFraction(): number {
    return (
      (this.inflatedBytes - this.buffer.length) / this.envelope.contentBytes
    );
  }

  hasUnreadContent(): boolean {
    return this.getReadFraction() < 1;
  }

  /** Finds damage anywhere in the file much sooner than inflating it would. Does not move the read position. */
  async verifyCompressedBytes(checkpoint: Checkpoint): Promise<void> {
    const { compressedBytes, compressedCrc } = this.envelope;
    const crc = new Crc32();
    for (
      let offset = 0;
      offset < compressedBytes;
      offset += CHECKSUM_CHUNK_BYTES
    ) {
      await checkpoint(offset / compressedBytes);
      crc.addBytes(await this.readCompressed(offset, CHECKSUM_CHUNK_BYTES));
    }
    crc.assertDigest(compressedCrc);
  }

  /** Skips any unread content, then verifies the checksum of all of it. */
  async verifyContent(checkpoint: Checkpoint): Promise<void> {
    while (this.hasUnreadContent()) {
      await this.readBytes(CHECKSUM_CHUNK_BYTES);
      await checkpoint(this.getReadFraction());
    }
    this.contentCrc.assertDigest(this.envelope.contentCrc);
  }

  async readManifest(): Promise<BackupManifest> {
    const record = await this.readRecord();
    assertUndamaged(
      record.type === "manifest",
      `The first record has type ${record.type}`,
    );
    return record;
  }

  async readRecord(): Promise<BackupRecord> {
    let lineFeedIndex = this.buffer.indexOf(LINE_FEED);
    while (lineFeedIndex === -1) {
      const searchedBytes = this.buffer.length;
      assertRecordSize(searchedBytes);
      await this.inflateChunk();
      lineFeedIndex = this.buffer.indexOf(LINE_FEED, searchedBytes);
    }
    const line = await this.readBytes(lineFeedIndex + 1);
    assertRecordSize(line.length);
    return decodeBackupData(() =>
      recordSchema.parse(JSON.parse(strFromU8(line))),
    );
  }

  /** Returns a view of at least one byte. */
  async readBytes(maxLength: number): Promise<Uint8Array> {
    while (this.buffer.length === 0) await this.inflateChunk();
    const bytes = this.buffer.subarray(0, maxLength);
    this.buffer = this.buffer.subarray(bytes.length);
    return bytes;
  }

  private readCompressed(
    offset: number,
    maxLength: number,
  ): Promise<Uint8Array> {
    const length = Math.min(maxLength, this.envelope.compressedBytes - offset);
    assertUndamaged(length > 0, `The content ends early, at offset ${offset}`);
    return this.file.read(offset, length);
  }

  private async inflateChunk(): Promise<void> {
    const chunk = await this.readCompressed(
      this.fileOffset,
      INFLATE_CHUNK_BYTES,
    );
    this.fileOffset += INFLATE_CHUNK_BYTES;
    decodeBackupData(() => this.gunzip.push(chunk));
    const { contentBytes } = this.envelope;
    assertUndamaged(
      this.inflatedBytes <= contentBytes,
      `inflatedBytes ${this.inflatedBytes} exceeds the trailer's contentBytes ${contentBytes}`,
    );
  }

  private appendContent(chunk: Uint8Array): void {
    this.contentCrc.addBytes(chunk);
    this.inflatedBytes += chunk.length;
    this.buffer = concatBytes(this.buffer, chunk);
  }
}
