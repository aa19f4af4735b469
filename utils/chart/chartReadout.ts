import type { ChartLine } from "@/types/chart.types";
import type { EpochSeconds } from "@/types/common.types";
import type { SegmentReading } from "@/types/history.types";
import { isInRange } from "@/utils/timeRange";

/** The stored readings of every series at one moment. */
export interface Readout {
  /** The time of the reading nearest the cursor. */
  time: EpochSeconds;
  /** The readings within their own recording interval of `time`, nearest the cursor first. */
  readings: SegmentReading[];
}

/** `nearestReadings` holds each segment's reading nearest cursorTime. Null when there is none. */
export function createReadout(
  nearestReadings: (SegmentReading | null)[],
  cursorTime: EpochSeconds,
): Readout | null {
  const readings = nearestReadings
    .filter((reading) => reading !== null)
    .sort(
      (first, second) =>
        Math.abs(first.recordedAt - cursorTime) -
        Math.abs(second.recordedAt - cursorTime),
    );
  if (readings.length === 0) return null;
  const time = readings[0].recordedAt;
  return {
    time,
    readings: readings.filter(
      ({ recordedAt, intervalSeconds }) =>
        Math.abs(recordedAt - time) <= intervalSeconds,
    ),
  };
}

export function findLineReading(
  readout: Readout,
  line: ChartLine,
): SegmentReading | null {
  const reading = readout.readings.find(({ segment, recordedAt }) =>
    line.segments.some(
      ({ seriesId, span }) =>
        seriesId === segment.seriesId && isInRange(recordedAt, span),
    ),
  );
  return reading ?? null;
}
