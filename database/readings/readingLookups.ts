// Index seeks. Each takes one statement per direction, for any number of segments.
import { ALL_TIME } from "@/constants/time";
import type { DatabaseHandle } from "@/database/connection";
import {
  attachSegment,
  clipToSegment,
  IS_NOT_ERROR_CODE,
  type ReadingScan,
  scanReadings,
} from "@/database/readings/readingRows";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { SegmentReading } from "@/types/history.types";
import type { SeriesSegment } from "@/types/reading.types";

async function findFirstUsableReadings(
  db: DatabaseHandle,
  segments: SeriesSegment[],
  range: TimeRange,
  order: ReadingScan["order"],
): Promise<(SegmentReading | null)[]> {
  const results = await scanReadings(
    db,
    segments.map((segment) => clipToSegment(range, segment)),
    { order, limit: 1, condition: IS_NOT_ERROR_CODE },
  );
  return results.map(([reading], index) =>
    reading ? attachSegment(reading, segments[index]) : null,
  );
}

/** Returns each segment's newest reading that is not an error code. */
export function getLatestReadings(
  db: DatabaseHandle,
  segments: SeriesSegment[],
): Promise<(SegmentReading | null)[]> {
  return findFirstUsableReadings(db, segments, ALL_TIME, "DESC");
}

/** Returns each segment's reading in `range` nearest to `time`, at any distance, that is not an error code. The earlier wins a tie. */
export async function findNearestReadings(
  db: DatabaseHandle,
  segments: SeriesSegment[],
  { from, to }: TimeRange,
  time: EpochSeconds,
): Promise<(SegmentReading | null)[]> {
  const earlierRange = { from, to: Math.min(to, time) };
  const laterRange = { from: Math.max(from, time), to };
  // Concurrent, because the round trips to SQLite limit how often a drag updates its readout.
  const [earlierReadings, laterReadings] = await Promise.all([
    findFirstUsableReadings(db, segments, earlierRange, "DESC"),
    findFirstUsableReadings(db, segments, laterRange, "ASC"),
  ]);
  return earlierReadings.map((earlier, index) => {
    const later = laterReadings[index];
    if (!earlier || !later) return earlier ?? later;
    return time - earlier.recordedAt <= later.recordedAt - time
      ? earlier
      : later;
  });
}

/** Returns the smallest range that holds every reading of the segments in `range`, or null without readings. */
export async function getReadingExtent(
  db: DatabaseHandle,
  segments: SeriesSegment[],
  range: TimeRange,
): Promise<TimeRange | null> {
  const ranges = segments.map((segment) => clipToSegment(range, segment));
  const oldest = await scanReadings(db, ranges, { order: "ASC", limit: 1 });
  const newest = await scanReadings(db, ranges, { order: "DESC", limit: 1 });
  const times = [...oldest, ...newest]
    .flat()
    .map((reading) => reading.recordedAt);
  if (times.length === 0) return null;
  return { from: Math.min(...times), to: Math.max(...times) + 1 };
}
