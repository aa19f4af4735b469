// The driver's two opaque strings: the bookmark, and the log position of a clock reading.
import type {
  LogStatus,
  RecordFrame,
} from "@/services/bluetooth/drivers/openProfile/codec";
import { MAX_DRIFT_PPM } from "@/services/bluetooth/drivers/openProfile/profile";
import type { ClockAnchors, ClockReading } from "@/types/transport.types";

function parseFields(text: string): number[] {
  return text.split(":").map(Number);
}

export function formatBookmark(logId: number, savedSeq: number): string {
  return `${logId}:${savedSeq}`;
}

/** The first sequence number that is not saved yet. It is below oldestSeq when records were overwritten. */
export function getResumeSeq(
  bookmark: string | null,
  status: LogStatus,
): number {
  if (bookmark === null) return status.oldestSeq;
  const [logId, savedSeq] = parseFields(bookmark);
  const wasLogReset = logId !== status.logId || savedSeq > status.newestSeq;
  return wasLogReset ? 1 : savedSeq + 1;
}

export function formatLogPosition(status: LogStatus): string {
  return `${status.logId}:${status.newestSeq}:${status.clockEpoch}`;
}

/** Returns a lookup of the readings that surround a record of log `logId` within its clock epoch. */
export function createAnchorLookup(
  clockReadings: ClockReading[],
  logId: number,
): (record: RecordFrame) => ClockAnchors {
  const positions = clockReadings.flatMap((reading) => {
    const [readingLogId, newestSeq, clockEpoch] = parseFields(
      reading.logPosition,
    );
    return readingLogId === logId ? [{ reading, newestSeq, clockEpoch }] : [];
  });
  // Records arrive in sequence order, so the index only advances.
  let afterIndex = 0;

  return ({ seq, clockEpoch }) => {
    while (
      afterIndex < positions.length &&
      positions[afterIndex].newestSeq < seq
    )
      afterIndex++;
    const getAnchor = (index: number): ClockReading | null =>
      positions[index]?.clockEpoch === clockEpoch
        ? positions[index].reading
        : null;
    return {
      before: getAnchor(afterIndex - 1),
      after: getAnchor(afterIndex),
      hasUnlocatedJump: false,
      maxDriftPpm: MAX_DRIFT_PPM,
    };
  };
}
