import type { StoredReading } from "@/types/history.types";
import { isGap } from "@/utils/history/readingRuns";
import { splitWhere } from "@/utils/splitWhere";

/**
 * Returns the live readings that lie within an unbroken sequence of downloaded ones.
 * A live reading in a gap is the only record of that time, so it is not covered.
 */
export function listCoveredLiveReadings(
  orderedReadings: StoredReading[],
): StoredReading[] {
  const liveReadings = orderedReadings.filter(
    ({ source }) => source === "live",
  );
  if (liveReadings.length === 0) return [];
  const sequences = splitWhere(
    orderedReadings.filter((reading) => reading.source === "download"),
    (reading, nextReading) =>
      isGap(
        nextReading.recordedAt - reading.recordedAt,
        reading.intervalSeconds,
        nextReading.intervalSeconds,
      ),
  );
  return liveReadings.filter(({ recordedAt }) =>
    sequences.some(
      (sequence) =>
        sequence[0].recordedAt <= recordedAt &&
        recordedAt <= sequence[sequence.length - 1].recordedAt,
    ),
  );
}
