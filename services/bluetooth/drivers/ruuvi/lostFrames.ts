// The tag neither numbers its frames nor announces a count, so a loss has to be inferred.
import {
  READ_SKEWS_SECONDS,
  type RuuviRecord,
} from "@/services/bluetooth/drivers/ruuvi/logRecords";
import {
  type RuuviTag,
  transferLog,
} from "@/services/bluetooth/drivers/ruuvi/logTransfer";
import { isConsecutive } from "@/services/bluetooth/drivers/shared/BatchWriter";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import { LoggerError } from "@/utils/loggerError";

interface CompletedRead {
  /** From the request's `since` to the time at which the read began. */
  range: TimeRange;
  records: RuuviRecord[];
  hasAnchor: boolean;
  /** The records of the download's previous read, if any. */
  previousRecords: RuuviRecord[];
}

export function hasGapBefore(records: RuuviRecord[], index: number): boolean {
  return index > 0 && !isConsecutive(records[index - 1], records[index]);
}

function isUnbrokenSinceAnchor({
  range,
  records,
  hasAnchor,
}: CompletedRead): boolean {
  if (!hasAnchor || records.some((_, index) => hasGapBefore(records, index)))
    return false;
  const newest = records[records.length - 1];
  return range.to - newest.time < newest.intervalSeconds;
}

/** A frame that the previous read also lacked is one that the tag does not send, so no retry can recover it. */
function findRecordWithLostFrame({
  records,
  previousRecords,
}: CompletedRead): RuuviRecord | undefined {
  const previousKeys = new Set(
    previousRecords
      .filter(({ hasAllFrames }) => !hasAllFrames)
      .map(({ time, key }) => `${time} ${key}`),
  );
  return records.find(
    ({ hasAllFrames, time, key }) =>
      !hasAllFrames &&
      !READ_SKEWS_SECONDS.some((skew) =>
        previousKeys.has(`${time + skew} ${key}`),
      ),
  );
}

/** Reads only the temperature, which takes a third of the time. */
async function readSampleTimes(
  tag: RuuviTag,
  range: TimeRange,
  signal: AbortSignal,
): Promise<EpochSeconds[]> {
  const times = new Set<EpochSeconds>();
  await transferLog(
    tag,
    { endpoint: "tempC", since: range.from, signal },
    ({ time }) => {
      if (time <= range.to) times.add(time);
    },
  );
  return [...times];
}

/** Rejects with malformedData. Where entire samples could be missing, a second read counts them. */
export async function assertNoFrameLost(
  tag: RuuviTag,
  read: CompletedRead,
  signal: AbortSignal,
): Promise<void> {
  const { range, records } = read;
  const incompleteRecord = findRecordWithLostFrame(read);
  if (incompleteRecord) {
    throw new LoggerError(
      "malformedData",
      `Sample at time ${incompleteRecord.time} lacks a frame`,
    );
  }
  if (isUnbrokenSinceAnchor(read)) return;
  // A sample logged after the read began must be counted too, or it would mask a lost one.
  const newest = records.at(-1);
  const to = newest
    ? Math.max(range.to, newest.time + newest.intervalSeconds / 2)
    : range.to;
  const sampleTimes = await readSampleTimes(tag, { ...range, to }, signal);
  // Records that the tag erased between the two reads would also mask one.
  const oldestTime = Math.min(...sampleTimes);
  const receivedCount = records.filter(
    ({ time, intervalSeconds }) => time > oldestTime - intervalSeconds / 2,
  ).length;
  if (sampleTimes.length > receivedCount) {
    throw new LoggerError(
      "malformedData",
      `Received ${receivedCount} samples since ${oldestTime}; expected ${sampleTimes.length}`,
    );
  }
}
