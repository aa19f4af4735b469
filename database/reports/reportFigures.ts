import { QUANTITIES } from "@/constants/quantities";
import type { DatabaseHandle } from "@/database/connection";
import {
  listClockCorrections,
  listRecordLosses,
} from "@/database/downloads/provenance";
import { getAcclimationSensors } from "@/database/locations/acclimationSensors";
import { summarizeLimits } from "@/database/readings/readingLimits";
import { findNearestReadings } from "@/database/readings/readingLookups";
import { clipToSegment } from "@/database/readings/readingRows";
import {
  getCoverage,
  summarizePeriods,
  summarizeReadings,
} from "@/database/readings/readingSummaries";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { CalendarUnit } from "@/types/history.types";
import type { TempUnit } from "@/types/preferences.types";
import type {
  DatedAcclimation,
  ReportSection,
  ReportSensor,
  SensorFigures,
} from "@/types/report.types";
import { assessAcclimation } from "@/utils/acclimation/assessAcclimation";
import { hasWoodMoisture } from "@/utils/locations/subfloor";
import { formatSensorLabel } from "@/utils/report/reportNames";

export async function getSensorFigures(
  db: DatabaseHandle,
  section: ReportSection,
  sensor: ReportSensor,
  period: TimeRange,
  calendarUnit: CalendarUnit,
): Promise<SensorFigures> {
  const { segment, logger } = sensor;
  const segments = [segment];
  const isInWood = hasWoodMoisture(
    segment.channel,
    section.location?.subfloorMaterial ?? null,
  );
  const quantities = QUANTITIES.filter(
    (quantity) => isInWood || quantity !== "woodMoisture",
  );
  const placedRange = clipToSegment(period, segment);
  const [firstReading] = await findNearestReadings(
    db,
    segments,
    period,
    period.from,
  );
  const [lastReading] = await findNearestReadings(
    db,
    segments,
    period,
    period.to,
  );
  return {
    ...sensor,
    label: formatSensorLabel(segment, section),
    summary: await summarizeReadings(db, segments, period, quantities),
    limitSummaries: {
      rh: await summarizeLimits(db, segments, period, "rh"),
      tempC: await summarizeLimits(db, segments, period, "tempC"),
    },
    periodSummaries: await summarizePeriods(
      db,
      segments,
      period,
      calendarUnit,
      quantities,
    ),
    coverage: await getCoverage(db, segments, period),
    firstReading,
    lastReading,
    clockCorrections: await listClockCorrections(db, logger.id, placedRange),
    recordLosses: await listRecordLosses(db, logger.id, placedRange),
  };
}

/** Null when the section omits a sensor, because the assessment reads every sensor of the location. */
export async function findSectionAcclimation(
  db: DatabaseHandle,
  { location, omittedSegments }: ReportSection,
  asOf: EpochSeconds,
  tempUnit: TempUnit,
): Promise<DatedAcclimation | null> {
  if (!location || omittedSegments.length > 0) return null;
  const sensors = await getAcclimationSensors(db, location.id, asOf);
  return { ...assessAcclimation(sensors, location, asOf, tempUnit), asOf };
}
