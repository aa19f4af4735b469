import type { UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import {
  getReadingListView,
  type ReadingListView,
} from "@/database/history/readingListView";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import { getEpochSeconds } from "@/services/timers";
import type { HistoryFilter } from "@/types/routes.types";

/** The count and the first page. */
export function useReadingListView(
  filter: HistoryFilter,
): UseQueryResult<ReadingListView> {
  const { clock } = useServices();
  return useStoredQuery(["readingListView", filter], (db) =>
    getReadingListView(db, filter, getEpochSeconds(clock)),
  );
}
