import { useState } from "react";

import { findNearestReadings } from "@/database/readings/readingLookups";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { SeriesSegment } from "@/types/reading.types";
import { createReadout, type Readout } from "@/utils/chart/chartReadout";
import { isInRange } from "@/utils/timeRange";

/** The readings nearest cursorTime, or the last ones in `range` when the cursor is unset or outside it. */
export function useReadout(
  segments: SeriesSegment[],
  range: TimeRange,
  cursorTime: EpochSeconds | null,
): Readout | null {
  const targetTime =
    cursorTime !== null && isInRange(cursorTime, range)
      ? cursorTime
      : range.to - 1;
  const [time, setTime] = useState(targetTime);
  const { data, error, isFetching } = useStoredQuery(
    ["readout", segments, range, time],
    async (db) =>
      createReadout(await findNearestReadings(db, segments, range, time), time),
  );
  if (error) throw error;
  // A drag can outrun the database. Skipping to the newest position keeps one query in flight.
  if (!isFetching && time !== targetTime) setTime(targetTime);
  return data ?? null;
}
