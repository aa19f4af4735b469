// Keyset paging: the cost of a page does not depend on its depth.
import type { DatabaseHandle } from "@/database/connection";
import {
  attachSegment,
  clipToSegment,
  decodeReading,
  scanReadings,
  scanRowsAfter,
} from "@/database/readings/readingRows";
import type { TimeRange } from "@/types/common.types";
import type {
  ReadingKey,
  ReadingPage,
  ReadingPageKey,
  SegmentReading,
  StoredReading,
} from "@/types/history.types";
import type { SeriesSegment } from "@/types/reading.types";

function compareNewestFirst(
  first: SegmentReading,
  second: SegmentReading,
): number {
  return (
    second.recordedAt - first.recordedAt ||
    first.segment.seriesId - second.segment.seriesId ||
    second.seq - first.seq
  );
}

/** Returns readings newest first. At one time, a logger's floor reading precedes its subfloor reading. */
export async function getReadingPage(
  db: DatabaseHandle,
  segments: SeriesSegment[],
  range: TimeRange,
  afterKey: ReadingPageKey | null,
  pageSize: number,
): Promise<ReadingPage> {
  const to = afterKey ? Math.min(range.to, afterKey.recordedAt + 1) : range.to;
  const keyFilter = afterKey && {
    condition: "(recorded_at, -series_id, seq) < (?, ?, ?)",
    params: [afterKey.recordedAt, -afterKey.seriesId, afterKey.seq],
  };
  // The extra reading shows whether another page follows.
  const results = await scanReadings(
    db,
    segments.map((segment) => clipToSegment({ from: range.from, to }, segment)),
    { order: "DESC", limit: pageSize + 1, ...keyFilter },
  );
  const candidates = results
    .flatMap((readings, index) =>
      readings.map((reading) => attachSegment(reading, segments[index])),
    )
    .sort(compareNewestFirst);
  if (candidates.length <= pageSize)
    return { readings: candidates, nextKey: null };
  const { recordedAt, segment, seq } = candidates[pageSize - 1];
  return {
    readings: candidates.slice(0, pageSize),
    nextKey: { recordedAt, seriesId: segment.seriesId, seq },
  };
}

/** Returns the segment's readings after `afterKey`, oldest first. A chunk shorter than `chunkSize` is the last. */
export async function getSegmentChunk(
  db: DatabaseHandle,
  segment: SeriesSegment,
  range: TimeRange,
  afterKey: ReadingKey | null,
  chunkSize: number,
): Promise<StoredReading[]> {
  const rows = await scanRowsAfter(
    db,
    clipToSegment(range, segment),
    afterKey,
    chunkSize,
  );
  return rows.map(decodeReading);
}
