// Reads and writes the documented format with Node's zlib, independently of the shipped code.
import { crc32, gunzipSync, gzipSync } from "node:zlib";

const GZIP_HEADER_BYTES = 10;
const GZIP_FLAGS_OFFSET = 3;
const GZIP_NAME_FLAG = 8;

function createNamedMember(name: string, content: Uint8Array) {
  const member = gzipSync(content);
  member[GZIP_FLAGS_OFFSET] = GZIP_NAME_FLAG;
  return Buffer.concat([
    member.subarray(0, GZIP_HEADER_BYTES),
    Buffer.from(`${name}\0`),
    member.subarray(GZIP_HEADER_BYTES),
  ]);
}

function formatCrc(bytes: Uint8Array) {
  return crc32(bytes).toString(16).padStart(8, "0");
}

export function packContent(
  content: Uint8Array,
  {
    version = 1,
    contentBytes = content.length,
    contentCrc = formatCrc(content),
  } = {},
) {
  const member = createNamedMember(`stillgrain-backup-v${version}`, content);
  const trailerName = `stillgrain-end-${contentBytes}-${contentCrc}-${formatCrc(member)}`;
  return new Uint8Array(
    Buffer.concat([member, createNamedMember(trailerName, new Uint8Array())]),
  );
}

/** Returns a backup with valid checksums whose content has the first match of `pattern` replaced. */
export function editContent(
  backup: Uint8Array,
  pattern: string | RegExp,
  replacement: string,
) {
  const content = gunzipSync(backup).toString("latin1");
  const editedContent = content.replace(pattern, replacement);
  if (editedContent === content)
    throw new Error(`Pattern ${pattern} changed nothing`);
  return packContent(Buffer.from(editedContent, "latin1"));
}
