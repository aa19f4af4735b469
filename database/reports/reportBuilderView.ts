import type { DatabaseHandle } from "@/database/connection";
import { listLocations } from "@/database/locations/locations";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { countReadings } from "@/database/readings/readingSummaries";
import { getReportSource } from "@/database/reports/reportSource";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { Location } from "@/types/location.types";
import type { ReportSelection, ReportSource } from "@/types/report.types";
import type { HistoryFilter } from "@/types/routes.types";
import { isInRange, resolveRange } from "@/utils/timeRange";

export interface ReportBuilderView {
  locations: Location[];
  selection: ReportSelection;
  source: ReportSource;
}

type SelectedLocations = Pick<
  ReportSelection,
  "locationIds" | "unplacedLoggerId"
>;

/** Selects where the logger recorded during `range`, or where it is now if it recorded nothing. */
async function selectLoggerLocations(
  db: DatabaseHandle,
  loggerId: string,
  range: TimeRange,
  now: EpochSeconds,
): Promise<SelectedLocations> {
  const segments = await listSeriesSegments(db, { kind: "logger", loggerId });
  const locationIds = new Set<string | null>();
  for (const segment of segments) {
    if ((await countReadings(db, [segment], range)) > 0)
      locationIds.add(segment.locationId);
  }
  const currentSegment = segments.find(({ span }) => isInRange(now, span));
  if (locationIds.size === 0 && currentSegment)
    locationIds.add(currentSegment.locationId);
  return {
    locationIds: [...locationIds].filter((locationId) => locationId !== null),
    unplacedLoggerId: locationIds.has(null) ? loggerId : undefined,
  };
}

async function listOtherLoggerIds(
  db: DatabaseHandle,
  locationIds: string[],
  loggerId: string,
): Promise<string[]> {
  const loggerIds = new Set<string>();
  for (const locationId of locationIds) {
    const segments = await listSeriesSegments(db, {
      kind: "location",
      locationId,
    });
    for (const segment of segments) loggerIds.add(segment.loggerId);
  }
  loggerIds.delete(loggerId);
  return [...loggerIds];
}

/** Selects the readings that Graph and List show for `filter`. */
async function createSelection(
  db: DatabaseHandle,
  filter: HistoryFilter,
  now: EpochSeconds,
): Promise<ReportSelection> {
  const { scope, range, hiddenChannels } = filter;
  const selectedLocations =
    scope.kind === "location"
      ? { locationIds: [scope.locationId] }
      : await selectLoggerLocations(
          db,
          scope.loggerId,
          resolveRange(range, now),
          now,
        );
  const loggerId = scope.kind === "logger" ? scope.loggerId : filter.loggerId;
  const excludedLoggerIds = loggerId
    ? await listOtherLoggerIds(db, selectedLocations.locationIds, loggerId)
    : [];
  return { ...selectedLocations, excludedLoggerIds, hiddenChannels, range };
}

/** Chooses a location only when there is no other, so that no client's readings are included by default. */
function createDefaultSelection(locations: Location[]): ReportSelection {
  return {
    locationIds: locations.length === 1 ? [locations[0].id] : [],
    range: "7d",
  };
}

/** `edits` override the selection that `filter` stands for. */
export async function getReportBuilderView(
  db: DatabaseHandle,
  filter: HistoryFilter | undefined,
  edits: Partial<ReportSelection>,
  now: EpochSeconds,
): Promise<ReportBuilderView> {
  const locations = await listLocations(db);
  const initialSelection = filter
    ? await createSelection(db, filter, now)
    : createDefaultSelection(locations);
  const selection = { ...initialSelection, ...edits };
  return {
    locations,
    selection,
    source: await getReportSource(db, selection, now),
  };
}
