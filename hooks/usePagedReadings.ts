import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import {
  appendNextPage,
  type ReadingListView,
} from "@/database/history/readingListView";
import { type Command, useCommand } from "@/hooks/useCommand";
import type { SegmentReading } from "@/types/history.types";

interface PagedReadings {
  readings: SegmentReading[];
  loadNextPage: Command<void>;
  /** Drops the later pages and follows firstPageView again. */
  resetPages(): void;
}

/**
 * Extends firstPageView page by page. The extended list is a snapshot, so a commit neither
 * moves the rows being read nor costs more than the first page; useInfiniteQuery would refetch every page.
 */
export function usePagedReadings(
  firstPageView: ReadingListView,
): PagedReadings {
  const { database } = useServices();
  const [snapshot, setSnapshot] = useState<ReadingListView | null>(null);
  const view = snapshot ?? firstPageView;
  const loadNextPage = useCommand(async () => {
    if (view.nextKey)
      setSnapshot(await database.read((db) => appendNextPage(db, view)));
  });
  return {
    readings: view.readings,
    loadNextPage,
    resetPages: () => setSnapshot(null),
  };
}
