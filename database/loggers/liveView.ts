import type { DatabaseHandle } from "@/database/connection";
import { findLocation } from "@/database/locations/locations";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { getLogger } from "@/database/loggers/loggers";
import { getLatestReadings } from "@/database/readings/readingLookups";
import type { Location } from "@/types/location.types";
import type { Logger } from "@/types/logger.types";
import type { SeriesSegment, TimedMeasurement } from "@/types/reading.types";
import { isOpenPlacement } from "@/utils/locations/placementRules";

export interface LiveChannel {
  segment: SeriesSegment;
  /** Shown until a newer live value arrives. */
  storedReading: TimedMeasurement | null;
}

export interface LiveView {
  logger: Logger;
  location: Location | null;
  channels: LiveChannel[];
}

/** The logger with its current location, and each channel's current label and limits. */
export async function getLiveView(
  db: DatabaseHandle,
  loggerId: string,
): Promise<LiveView> {
  const logger = await getLogger(db, loggerId);
  const allSegments = await listSeriesSegments(db, {
    kind: "logger",
    loggerId,
  });
  const segments = allSegments.filter(({ span }) => isOpenPlacement(span));
  const storedReadings = await getLatestReadings(db, segments);
  const [{ locationId }] = segments;
  return {
    logger,
    location: locationId === null ? null : await findLocation(db, locationId),
    channels: segments.map((segment, index) => ({
      segment,
      storedReading: storedReadings[index],
    })),
  };
}
