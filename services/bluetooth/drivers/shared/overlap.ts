// Resuming a download from a logger without sequence numbers: request an overlap with the
// saved history, then find the last saved records, the anchor, in it.
import type { EpochSeconds } from "@/types/common.types";

export const ANCHOR_LENGTH = 8;

// With fewer distinct values, a steady climate could repeat the anchor by chance.
const MIN_DISTINCT_KEY_COUNT = 4;

export interface KeyedRecord {
  time: EpochSeconds;
  /** The fields that read the same in every transfer. A computed time is not one of them. */
  key: string;
}

export interface Anchor {
  /** Keys of up to ANCHOR_LENGTH last saved records, oldest first. */
  keys: string[];
  /** Time and interval of the last saved record. */
  time: EpochSeconds;
  intervalSeconds: number;
}

/** The keys before the start of `records` are not compared, since they may have been overwritten. */
function matchesAnchor(
  records: KeyedRecord[],
  endIndex: number,
  anchor: Anchor,
): boolean {
  const startIndex = endIndex - anchor.keys.length + 1;
  return anchor.keys.every(
    (key, offset) =>
      startIndex + offset < 0 || records[startIndex + offset].key === key,
  );
}

/** The stronger the evidence of the keys, the further the time may be off. */
function getToleranceSeconds(
  anchor: Anchor,
  endIndex: number,
  maxDriftSeconds: number,
): number {
  const matchedKeys = anchor.keys.slice(-(endIndex + 1));
  // A distinctive match also holds after the phone's clock has been changed.
  if (new Set(matchedKeys).size >= MIN_DISTINCT_KEY_COUNT) return Infinity;
  const isEntireAnchor = matchedKeys.length === anchor.keys.length;
  return anchor.intervalSeconds / 2 + (isEntireAnchor ? maxDriftSeconds : 0);
}

/**
 * The index of the last saved record in `records` (oldest first), or null when it is absent.
 * Of several matches, the one nearest the anchor's time wins.
 */
export function findAnchorIndex(
  records: KeyedRecord[],
  anchor: Anchor | null,
  maxDriftSeconds = 0,
): number | null {
  if (!anchor) return null;
  let nearestIndex: number | null = null;
  let nearestDistance = Infinity;
  for (let index = 0; index < records.length; index++) {
    const distance = Math.abs(records[index].time - anchor.time);
    if (
      distance < nearestDistance &&
      matchesAnchor(records, index, anchor) &&
      distance <= getToleranceSeconds(anchor, index, maxDriftSeconds)
    ) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

/** The index of the first unsaved record of an entire log in which findAnchorIndex found nothing. */
export function findFirstUnsavedIndex(
  entireLog: KeyedRecord[],
  anchor: Anchor | null,
): number {
  // A log loses its oldest records first, so without the anchor it holds no saved record.
  if (
    !anchor ||
    !entireLog.some((_, index) => matchesAnchor(entireLog, index, anchor))
  )
    return 0;
  // The keys match at an implausible time and so prove nothing; only the time is left.
  const index = entireLog.findIndex(({ time }) => time > anchor.time);
  return index === -1 ? entireLog.length : index;
}
