import { ALL_TIME } from "@/constants/time";
import type { DatabaseHandle } from "@/database/connection";
import { findLocation } from "@/database/locations/locations";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { getLogger } from "@/database/loggers/loggers";
import { getReadingExtent } from "@/database/readings/readingLookups";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { ReadingScope, SeriesSegment } from "@/types/reading.types";
import type { HistoryFilter } from "@/types/routes.types";
import { AppError } from "@/utils/errors";
import { matchesFilter } from "@/utils/historyFilter";
import { getLoggerName } from "@/utils/loggers/loggerName";
import { resolveRange } from "@/utils/timeRange";

/** A HistoryFilter resolved against the stored data. */
export interface HistorySource {
  filter: HistoryFilter;
  /** The location's or the logger's name. */
  scopeName: string;
  scopeSegments: SeriesSegment[];
  filteredSegments: SeriesSegment[];
  /** Whether filteredSegments have a reading at any time. */
  hasReadings: boolean;
  /** Always finite: "all" is the extent of the readings, or null without readings. */
  range: TimeRange | null;
}

async function getScopeName(
  db: DatabaseHandle,
  scope: ReadingScope,
): Promise<string> {
  if (scope.kind === "logger")
    return getLoggerName(await getLogger(db, scope.loggerId));
  const location = await findLocation(db, scope.locationId);
  if (!location)
    throw new AppError(
      `No location with id ${scope.locationId}`,
      "This location has been deleted.",
    );
  return location.name;
}

export async function getHistorySource(
  db: DatabaseHandle,
  filter: HistoryFilter,
  now: EpochSeconds,
): Promise<HistorySource> {
  const scopeSegments = await listSeriesSegments(db, filter.scope);
  const filteredSegments = scopeSegments.filter((segment) =>
    matchesFilter(segment, filter),
  );
  const extent = await getReadingExtent(db, filteredSegments, ALL_TIME);
  return {
    filter,
    scopeName: await getScopeName(db, filter.scope),
    scopeSegments,
    filteredSegments,
    hasReadings: extent !== null,
    range: filter.range === "all" ? extent : resolveRange(filter.range, now),
  };
}
