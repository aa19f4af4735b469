import type { DatabaseHandle } from "@/database/connection";
import { listLocations } from "@/database/locations/locations";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { getLogger } from "@/database/loggers/loggers";
import { getReadingExtent } from "@/database/readings/readingLookups";
import { countReadings } from "@/database/readings/readingSummaries";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { Location } from "@/types/location.types";
import type { ReadingScope, SeriesSegment } from "@/types/reading.types";
import type {
  ReportSection,
  ReportSelection,
  ReportSource,
} from "@/types/report.types";
import { intersectRanges, resolveRange } from "@/utils/timeRange";

interface SectionScope {
  location: Location | null;
  scope: ReadingScope;
}

async function listSectionScopes(
  db: DatabaseHandle,
  { locationIds, unplacedLoggerId }: ReportSelection,
): Promise<SectionScope[]> {
  const scopes = (await listLocations(db))
    .filter(({ id }) => locationIds.includes(id))
    .map((location): SectionScope => ({
      location,
      scope: { kind: "location", locationId: location.id },
    }));
  if (unplacedLoggerId)
    scopes.push({
      location: null,
      scope: { kind: "logger", loggerId: unplacedLoggerId },
    });
  return scopes;
}

function isOmitted(
  { loggerId, channel }: SeriesSegment,
  { excludedLoggerIds = [], hiddenChannels = [] }: ReportSelection,
): boolean {
  return (
    excludedLoggerIds.includes(loggerId) || hiddenChannels.includes(channel)
  );
}

async function getSection(
  db: DatabaseHandle,
  { location, scope }: SectionScope,
  selection: ReportSelection,
  range: TimeRange,
): Promise<ReportSection> {
  const segments = (await listSeriesSegments(db, scope)).filter(
    ({ locationId, span }) =>
      locationId === (location?.id ?? null) && intersectRanges(span, range),
  );
  const section: ReportSection = { location, sensors: [], omittedSegments: [] };
  for (const segment of segments) {
    if (isOmitted(segment, selection)) {
      section.omittedSegments.push(segment);
      continue;
    }
    section.sensors.push({
      segment,
      logger: await getLogger(db, segment.loggerId),
      readingCount: await countReadings(db, [segment], range),
    });
  }
  return section;
}

/** Removes the part of `range` that lies in the future, which would count as a gap. A fast logger clock can date readings after `now`. */
function clipToElapsedTime(
  range: TimeRange,
  extent: TimeRange | null,
  now: EpochSeconds,
): TimeRange {
  const latestEnd = Math.max(now + 1, extent?.to ?? now);
  return { from: range.from, to: Math.min(range.to, latestEnd) };
}

export async function getReportSource(
  db: DatabaseHandle,
  selection: ReportSelection,
  now: EpochSeconds,
): Promise<ReportSource> {
  const range = resolveRange(selection.range, now);
  const sections: ReportSection[] = [];
  for (const sectionScope of await listSectionScopes(db, selection))
    sections.push(await getSection(db, sectionScope, selection, range));

  const sensors = sections.flatMap((section) => section.sensors);
  const segments = sensors.map((sensor) => sensor.segment);
  const extent = await getReadingExtent(db, segments, range);
  return {
    sections,
    period:
      selection.range === "all" && extent
        ? extent
        : clipToElapsedTime(range, extent, now),
    readingCount: sensors.reduce(
      (total, sensor) => total + sensor.readingCount,
      0,
    ),
  };
}
