import {
  joinSamples,
  type LogSample,
} from "@/services/bluetooth/drivers/ruuvi/logCodec";
import type { RuuviTag } from "@/services/bluetooth/drivers/ruuvi/logTransfer";
import type { LogRecord } from "@/services/bluetooth/drivers/shared/BatchWriter";
import { estimateIntervalSeconds } from "@/services/bluetooth/drivers/shared/recordSpacing";

// The tag converts its uptime with each request's `now`, so two reads disagree by a few seconds.
export const READ_SKEWS_SECONDS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5];

export interface RuuviRecord extends LogRecord {
  hasAllFrames: boolean;
}

/** Oldest first. A wrapped log arrives in the order of its flash slots, not of time. */
export function createRecords(
  partialSamples: LogSample[],
  tag: RuuviTag,
): RuuviRecord[] {
  const samples = joinSamples(partialSamples).sort(
    (first, second) => first.time - second.time,
  );
  return samples.map(({ time, tempC, rh }, index) => {
    const measurement = { tempC: tempC ?? null, rh: rh ?? null };
    return {
      key: `${measurement.tempC},${measurement.rh}`,
      time,
      intervalSeconds: estimateIntervalSeconds(
        samples,
        index,
        tag.intervalSeconds,
      ),
      measurement,
      hasAllFrames:
        tempC !== undefined && (rh !== undefined || !tag.hasHumiditySensor),
    };
  });
}

/** Moves the samples of a later RH read onto the times of a temperature read, and drops those logged since. */
export function alignSeparateReads(
  temperatureSamples: LogSample[],
  rhSamples: LogSample[],
): LogSample[] {
  const times = new Set(temperatureSamples.map(({ time }) => time));
  const newestTime = Math.max(...times);
  const alignedSamples = rhSamples.map((sample) => {
    const skew = READ_SKEWS_SECONDS.find((seconds) =>
      times.has(sample.time + seconds),
    );
    return { ...sample, time: sample.time + (skew ?? 0) };
  });
  return [
    ...temperatureSamples,
    ...alignedSamples.filter(({ time }) => time <= newestTime),
  ];
}
