import { useCallback, useEffect, useRef, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { findReadout, type PlotWithReadout } from "@/hooks/useGraphView";
import type { EpochSeconds } from "@/types/common.types";
import type { Readout } from "@/utils/chart/chartReadout";
import { isInRange } from "@/utils/timeRange";

/**
 * The readings nearest the cursor, or the plot's default while the cursor is unset or outside its range.
 * It reads the database directly, because a query key would render twice more for each move of a drag.
 */
export function useReadout(
  plot: PlotWithReadout,
): [readout: Readout | null, setCursorTime: (time: EpochSeconds) => void] {
  const { database, reportError } = useServices();
  const cursorRef = useRef<{ time: EpochSeconds }>(null);
  const [readout, setReadout] = useState<Readout | null>(null);

  const setCursorTime = useCallback(
    (time: EpochSeconds) => {
      const cursor = { time };
      cursorRef.current = cursor;
      database
        .read(async (db) => {
          // A drag can outrun the database, so a queued read is skipped once the cursor has moved again.
          if (cursor !== cursorRef.current) return;
          setReadout(
            isInRange(time, plot.range)
              ? await findReadout(db, plot.segments, plot.range, time)
              : null,
          );
        })
        .catch(reportError);
    },
    [database, reportError, plot],
  );
  // A new plot can have other readings at the cursor.
  useEffect(() => {
    if (cursorRef.current) setCursorTime(cursorRef.current.time);
  }, [setCursorTime]);

  const isReadoutInRange = readout && isInRange(readout.time, plot.range);
  return [isReadoutInRange ? readout : plot.defaultReadout, setCursorTime];
}
