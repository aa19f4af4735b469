import type { DatabaseHandle } from "@/database/connection";
import {
  getHistorySource,
  type HistorySource,
} from "@/database/history/historySource";
import { getReadingPage } from "@/database/readings/readingPages";
import { countReadings } from "@/database/readings/readingSummaries";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { ReadingPage } from "@/types/history.types";
import type { HistoryFilter } from "@/types/routes.types";
import { resolveRange } from "@/utils/timeRange";

const PAGE_SIZE = 150;

/** The pages loaded so far, with what the next page needs. */
export interface ReadingListView extends ReadingPage {
  source: HistorySource;
  range: TimeRange;
  totalCount: number;
}

/** Returns the view with its first page. */
export async function getReadingListView(
  db: DatabaseHandle,
  filter: HistoryFilter,
  now: EpochSeconds,
): Promise<ReadingListView> {
  const source = await getHistorySource(db, filter, now);
  const range = resolveRange(filter.range, now);
  const segments = source.filteredSegments;
  const totalCount = await countReadings(db, segments, range);
  const page = await getReadingPage(db, segments, range, null, PAGE_SIZE);
  return { source, range, totalCount, ...page };
}

/** `view.nextKey` must not be null. */
export async function appendNextPage(
  db: DatabaseHandle,
  view: ReadingListView,
): Promise<ReadingListView> {
  const { readings, nextKey } = await getReadingPage(
    db,
    view.source.filteredSegments,
    view.range,
    view.nextKey,
    PAGE_SIZE,
  );
  return { ...view, readings: view.readings.concat(readings), nextKey };
}
