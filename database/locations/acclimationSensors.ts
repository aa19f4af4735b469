import { ROOM_LOOKBACK_DAYS, TREND_DAY_COUNT } from "@/constants/acclimation";
import { METRICS } from "@/constants/channels";
import { THRESHOLD_PRESETS } from "@/constants/thresholds";
import { ALL_TIME, DAY_SECONDS, MIN_TIME } from "@/constants/time";
import type { DatabaseHandle } from "@/database/connection";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { summarizeLimits } from "@/database/readings/readingLimits";
import { findNearestReadings } from "@/database/readings/readingLookups";
import {
  getCoverage,
  summarizeGroups,
  summarizeReadings,
} from "@/database/readings/readingSummaries";
import type {
  AcclimationSensors,
  FloorSensor,
  InRangeRun,
  RoomSensor,
} from "@/types/acclimation.types";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { SegmentReading } from "@/types/history.types";
import type { SeriesSegment } from "@/types/reading.types";
import { intersectRanges, isInRange } from "@/utils/timeRange";

const [NWFA_PRESET] = THRESHOLD_PRESETS;

// A mean over less of a day would follow the daily cycle, not the trend.
const MIN_DAILY_MEASURED_SECONDS = 0.75 * DAY_SECONDS;

interface RunStart extends Pick<InRangeRun, "precededBy"> {
  time: EpochSeconds;
}

/** Returns the end of the last excursion or gap in `range`. */
async function findRunStart(
  db: DatabaseHandle,
  segment: SeriesSegment,
  range: TimeRange,
): Promise<RunStart> {
  const lastGap = (await getCoverage(db, [segment], range)).gaps.at(-1);
  let start: RunStart = lastGap
    ? { time: lastGap.to, precededBy: "gap" }
    : { time: range.from, precededBy: "lookbackLimit" };
  if (segment.span.from > start.time)
    start = { time: segment.span.from, precededBy: "gap" };
  for (const metric of METRICS) {
    const remainingRange = { from: start.time, to: range.to };
    const summary = await summarizeLimits(
      db,
      [segment],
      remainingRange,
      metric,
    );
    for (const { last } of Object.values(summary?.excursions ?? {})) {
      if (last.to > start.time)
        start = { time: last.to, precededBy: "excursion" };
    }
  }
  return start;
}

async function getRoomSensor(
  db: DatabaseHandle,
  latestReading: SegmentReading,
): Promise<RoomSensor> {
  const limits = { ...NWFA_PRESET.limits, ...latestReading.segment.limits };
  const segment = { ...latestReading.segment, limits };
  const to = latestReading.recordedAt;
  const { time: from, precededBy } = await findRunStart(db, segment, {
    from: to - ROOM_LOOKBACK_DAYS * DAY_SECONDS,
    to: to + 1,
  });
  // A reading that lacks one metric is no gap, but it does not show that the room was in range.
  const { statistics } = await summarizeReadings(
    db,
    [segment],
    { from, to },
    METRICS,
  );
  const durationSeconds = Math.min(
    Math.max(0, to - from),
    ...METRICS.map((metric) => statistics[metric]?.measuredSeconds ?? 0),
  );
  return { latestReading, limits, inRangeRun: { durationSeconds, precededBy } };
}

async function getFloorSensor(
  db: DatabaseHandle,
  latestReading: SegmentReading,
): Promise<FloorSensor> {
  const { segment, recordedAt } = latestReading;
  const groupsByDay = Array.from({ length: TREND_DAY_COUNT }, (_, index) => {
    const from = recordedAt + 1 - (TREND_DAY_COUNT - index) * DAY_SECONDS;
    const span = intersectRanges(
      { from, to: from + DAY_SECONDS },
      segment.span,
    );
    return span ? [{ ...segment, span }] : [];
  });
  const summaries = await summarizeGroups(db, groupsByDay, ALL_TIME, [
    "woodMoisture",
  ]);
  const dailyMeans = summaries.map(({ statistics }) => {
    const { mean = null, measuredSeconds = 0 } = statistics.woodMoisture ?? {};
    return measuredSeconds >= MIN_DAILY_MEASURED_SECONDS ? mean : null;
  });
  return { latestReading, dailyMeans };
}

/** Reads the sensors placed at the location at `asOf`. Later readings are ignored. */
export async function getAcclimationSensors(
  db: DatabaseHandle,
  locationId: string,
  asOf: EpochSeconds,
): Promise<AcclimationSensors> {
  const segments = await listSeriesSegments(db, {
    kind: "location",
    locationId,
  });
  const latestReadings = await findNearestReadings(
    db,
    segments.filter(({ span }) => isInRange(asOf, span)),
    { from: MIN_TIME, to: asOf + 1 },
    asOf,
  );
  const sensors: AcclimationSensors = { room: [], floor: [], subfloor: [] };
  for (const latestReading of latestReadings) {
    if (latestReading?.channel === "ambient")
      sensors.room.push(await getRoomSensor(db, latestReading));
    if (latestReading?.channel === "floor")
      sensors.floor.push(await getFloorSensor(db, latestReading));
    if (latestReading?.channel === "subfloor")
      sensors.subfloor.push({ latestReading });
  }
  return sensors;
}
