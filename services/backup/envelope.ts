// A backup is two gzip members: the content, then an empty trailer.
// Their file name fields hold the version, size and checksums, so a bad file is refused without inflating it.
import { gzipSync, strFromU8 } from "fflate";

import { BACKUP_FORMAT_VERSION } from "@/constants/backup";
import type { ByteReader } from "@/types/ports.types";
import {
  assertContentSize,
  BackupFileError,
} from "@/utils/backup/backupFileError";

export const CONTENT_MEMBER_NAME = `stillgrain-backup-v${BACKUP_FORMAT_VERSION}`;

const CONTENT_NAME_PATTERN = /^stillgrain-backup-v([1-9]\d*)\0/;
const TRAILER_NAME_PATTERN = /stillgrain-end-(\d+)-([\da-f]{8})-([\da-f]{8})\0/;
const GZIP_NAME_OFFSET = 10;
/** Covers the content member's header, or the whole trailer. */
const PROBE_BYTES = 128;

interface Trailer {
  /** The size and checksum of the uncompressed content. */
  contentBytes: number;
  contentCrc: string;
  /** The checksum of every byte before the trailer. */
  compressedCrc: string;
}

export interface Envelope extends Trailer {
  compressedBytes: number;
}

export function encodeTrailer({
  contentBytes,
  contentCrc,
  compressedCrc,
}: Trailer): Uint8Array {
  const filename = `stillgrain-end-${contentBytes}-${contentCrc}-${compressedCrc}`;
  return gzipSync(new Uint8Array(), { filename, mtime: 0 });
}

async function readLatin1(file: ByteReader, offset: number): Promise<string> {
  return strFromU8(await file.read(offset, PROBE_BYTES), true);
}

export async function readEnvelope(file: ByteReader): Promise<Envelope> {
  const tailOffset = Math.max(0, file.sizeBytes - PROBE_BYTES);
  const head = await readLatin1(file, 0);
  const headerMatch = CONTENT_NAME_PATTERN.exec(head.slice(GZIP_NAME_OFFSET));
  const trailerMatch = TRAILER_NAME_PATTERN.exec(
    await readLatin1(file, tailOffset),
  );

  if (!headerMatch) {
    throw new BackupFileError(
      trailerMatch ? "damaged" : "notBackup",
      `No content member name at offset ${GZIP_NAME_OFFSET}`,
    );
  }
  const version = Number(headerMatch[1]);
  if (version > BACKUP_FORMAT_VERSION) {
    throw new BackupFileError(
      "newerVersion",
      `Format version ${version} exceeds BACKUP_FORMAT_VERSION ${BACKUP_FORMAT_VERSION}`,
    );
  }
  if (!trailerMatch) {
    throw new BackupFileError(
      "truncated",
      `No trailer after offset ${tailOffset}`,
    );
  }

  const [, contentBytes, contentCrc, compressedCrc] = trailerMatch;
  assertContentSize(Number(contentBytes));
  return {
    contentBytes: Number(contentBytes),
    contentCrc,
    compressedBytes: tailOffset + trailerMatch.index - GZIP_NAME_OFFSET,
    compressedCrc,
  };
}
