import type { UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { getGraphView, type GraphView } from "@/database/history/graphView";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import { getEpochSeconds } from "@/services/timers";
import type { TimeRange } from "@/types/common.types";
import type { HistoryFilter } from "@/types/routes.types";

export function useGraphView(
  filter: HistoryFilter,
  zoomRange: TimeRange | null,
): UseQueryResult<GraphView> {
  const { clock } = useServices();
  return useStoredQuery(["graphView", filter, zoomRange], (db) =>
    getGraphView(db, filter, zoomRange, getEpochSeconds(clock)),
  );
}
