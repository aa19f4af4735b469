// Locates clock readings among records. A reading names the record that was newest when it was taken.
import {
  EMPTY_LOG_KEY,
  isClockContinuous,
  parseLogPosition,
} from "@/services/bluetooth/drivers/pvvx/logPosition";
import type { LogRecord } from "@/services/bluetooth/drivers/shared/BatchWriter";
import type { ClockReading } from "@/types/transport.types";

/** The records that were logged between two consecutive clock readings. */
export interface ClockSpan {
  before: ClockReading | null;
  after: ClockReading | null;
  records: LogRecord[];
}

/** Splits `records` (oldest first), of which the first follows `precedingCount` of the readings. */
function splitAtReadings(
  records: LogRecord[],
  readings: ClockReading[],
  precedingCount: number,
): ClockSpan[] {
  const readingCountsByKey = new Map(
    readings.map((reading, index) => [
      parseLogPosition(reading).newestKey,
      index + 1,
    ]),
  );
  const spans: ClockSpan[] = [];
  let readingCount = precedingCount;
  let startIndex = 0;
  records.forEach(({ key }, index) => {
    const nextReadingCount = readingCountsByKey.get(key) ?? 0;
    const isSpanEnd =
      nextReadingCount > readingCount || index === records.length - 1;
    if (!isSpanEnd) return;
    spans.push({
      before: readings[readingCount - 1] ?? null,
      after: readings[readingCount] ?? null,
      records: records.slice(startIndex, index + 1),
    });
    readingCount = nextReadingCount;
    startIndex = index + 1;
  });
  return spans;
}

/** Returns the index of the first reading that names one of `records`, or -1. All earlier readings precede them. */
function findFirstLocatedIndex(
  records: LogRecord[],
  readings: ClockReading[],
): number {
  return readings.findIndex((reading) => {
    const { newestKey } = parseLogPosition(reading);
    // From the end, where a reading usually lies.
    return records.findLastIndex(({ key }) => key === newestKey) !== -1;
  });
}

/** For `records` that end at the newest one. A reading that names none of them therefore precedes them. */
export function splitNewestRecords(
  records: LogRecord[],
  readings: ClockReading[],
): ClockSpan[] {
  const firstLocatedIndex = findFirstLocatedIndex(records, readings);
  return splitAtReadings(
    records,
    readings,
    firstLocatedIndex === -1 ? readings.length : firstLocatedIndex,
  );
}

/**
 * For `records` that newer ones follow. `precedingLogPosition` names a reading known to precede them.
 * Null when their times depend on those newer records, among which the clock may have jumped.
 */
export function splitOlderRecords(
  records: LogRecord[],
  readings: ClockReading[],
  precedingLogPosition: string | null,
): ClockSpan[] | null {
  const lastPrecedingIndex = readings.findLastIndex(
    (reading) =>
      reading.logPosition === precedingLogPosition ||
      parseLogPosition(reading).newestKey === EMPTY_LOG_KEY,
  );
  const precedingCount = Math.max(
    lastPrecedingIndex + 1,
    findFirstLocatedIndex(records, readings),
  );
  const spans = splitAtReadings(records, readings, precedingCount);
  const { before, after } = spans.at(-1) ?? {};
  if (!before || !after || !isClockContinuous(before, after)) return null;
  const { time } = records[records.length - 1];
  return time >= before.loggerTime && time <= after.loggerTime ? spans : null;
}
