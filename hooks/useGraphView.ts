import type { UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { DatabaseHandle } from "@/database/connection";
import {
  getGraphView,
  type GraphPlot,
  type GraphView,
} from "@/database/history/graphView";
import { findNearestReadings } from "@/database/readings/readingLookups";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import { getEpochSeconds } from "@/services/timers";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { SeriesSegment } from "@/types/reading.types";
import type { HistoryFilter } from "@/types/routes.types";
import { createReadout, type Readout } from "@/utils/chart/chartReadout";

export interface PlotWithReadout extends GraphPlot {
  /** The segments that a readout covers. */
  segments: SeriesSegment[];
  /** The range's last readings, which show until the cursor is set. */
  defaultReadout: Readout | null;
}

interface GraphViewWithReadout extends GraphView {
  plot: PlotWithReadout | null;
}

/** The readings in `range` that are nearest `time`. */
export async function findReadout(
  db: DatabaseHandle,
  segments: SeriesSegment[],
  range: TimeRange,
  time: EpochSeconds,
): Promise<Readout | null> {
  const readings = await findNearestReadings(db, segments, range, time);
  return createReadout(readings, time);
}

export function useGraphView(
  filter: HistoryFilter,
  zoomRange: TimeRange | null,
): UseQueryResult<GraphViewWithReadout> {
  const { clock } = useServices();
  return useStoredQuery(["graphView", filter, zoomRange], async (db) => {
    const now = getEpochSeconds(clock);
    const { source, plot } = await getGraphView(db, filter, zoomRange, now);
    if (!plot) return { source, plot };
    const { filteredSegments: segments } = source;
    const { range } = plot;
    const defaultReadout = await findReadout(db, segments, range, range.to - 1);
    return { source, plot: { ...plot, segments, defaultReadout } };
  });
}
