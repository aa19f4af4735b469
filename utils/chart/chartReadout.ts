import type { EpochSeconds } from "@/types/common.types";
import type { SegmentReading } from "@/types/history.types";
import { getLineId } from "@/utils/chart/chartLines";

/** The stored readings of every line at one moment. */
export interface Readout {
  /** The time of the reading nearest the cursor. */
  time: EpochSeconds;
  /** A line with no reading within its own interval of `time` has no entry. */
  readingsByLineId: Partial<Record<string, SegmentReading>>;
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
  const readingsByLineId: Readout["readingsByLineId"] = {};
  for (const reading of readings) {
    if (Math.abs(reading.recordedAt - time) <= reading.intervalSeconds)
      readingsByLineId[getLineId(reading.segment)] ??= reading;
  }
  return { time, readingsByLineId };
}
