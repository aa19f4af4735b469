import { QUANTITIES_IN_DISPLAY_ORDER } from "@/constants/quantities";
import type { DatabaseHandle } from "@/database/connection";
import {
  getHistorySource,
  type HistorySource,
} from "@/database/history/historySource";
import { getQuantityCharts } from "@/database/history/quantityCharts";
import type { QuantityChart } from "@/types/chart.types";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { HistoryFilter } from "@/types/routes.types";
import { createChartLines } from "@/utils/chart/chartLines";
import { matchesFilter } from "@/utils/historyFilter";

export interface GraphPlot {
  /** The selected range, which bounds the zoom. */
  fullRange: TimeRange;
  /** The zoomed span, else fullRange. */
  range: TimeRange;
  /** Each has at least one line. */
  charts: QuantityChart[];
}

export interface GraphView {
  source: HistorySource;
  /** Null when there is nothing to draw. */
  plot: GraphPlot | null;
}

export async function getGraphView(
  db: DatabaseHandle,
  filter: HistoryFilter,
  zoomRange: TimeRange | null,
  now: EpochSeconds,
): Promise<GraphView> {
  const source = await getHistorySource(db, filter, now);
  const fullRange = source.range;
  if (!fullRange) return { source, plot: null };

  // Lines are created before the filter and the zoom apply, so that neither changes a line's style.
  const lines = createChartLines(source.scopeSegments, fullRange).filter(
    (line) => matchesFilter(line, filter),
  );
  const range = zoomRange ?? fullRange;
  const allCharts = await getQuantityCharts(
    db,
    lines,
    range,
    QUANTITIES_IN_DISPLAY_ORDER,
  );
  const charts = allCharts.filter((chart) => chart.lines.length > 0);
  return {
    source,
    plot: charts.length > 0 ? { fullRange, range, charts } : null,
  };
}
