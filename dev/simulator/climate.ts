// A deterministic indoor climate: a pure function of time, so that a log need not store its values.
import { CHANNELS } from "@/constants/channels";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import type { EpochSeconds } from "@/types/common.types";
import type { Channel, Metric } from "@/types/reading.types";
import { roundToHundredths } from "@/utils/units";

export type Keyframe = [time: EpochSeconds, offset: number];

export interface Climate {
  seed: number;
  meanTempC: number;
  meanRh: number;
  /** Scales every cycle and the noise: 1 is a typical room, 0 is constant. */
  variation: number;
  /** RH points added to a channel, as for a leak. Linear between keyframes and constant outside them. */
  rhOffsets?: Partial<Record<Channel, Keyframe[]>>;
  /** Fixed values that replace the computed ones. */
  overrides?: Partial<Record<Channel, Partial<Record<Metric, number>>>>;
}

export interface SimulatedMeasurement extends Record<Metric, number> {
  channel: Channel;
}

// Wood follows the air late and damps its daily cycle.
const CHANNEL_RESPONSES = {
  ambient: {
    lagHours: 0,
    dailyGain: 1,
    weatherGain: 1,
    tempCBias: 0,
    rhBias: 0,
  },
  floor: {
    lagHours: 28,
    dailyGain: 0.25,
    weatherGain: 0.5,
    tempCBias: -0.7,
    rhBias: 1,
  },
  subfloor: {
    lagHours: 56,
    dailyGain: 0.1,
    weatherGain: 0.3,
    tempCBias: -1.8,
    rhBias: 5,
  },
} satisfies Record<Channel, object>;

const YEAR_SECONDS = 365.25 * DAY_SECONDS;
const SEASONAL_PEAK_SECONDS = 205 * DAY_SECONDS;
const DAILY_PEAK_SECONDS = 20 * HOUR_SECONDS;

export function createClimate(seed: number): Climate {
  return { seed, meanTempC: 21, meanRh: 42, variation: 1 };
}

/** Maps two integers to a pseudo-random value in [-1, 1). */
function hashToUnit(seed: number, index: number): number {
  let hash = Math.imul(index ^ Math.imul(seed, 0x9e3779b1), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35);
  return (hash ^ (hash >>> 13)) / 2 ** 31;
}

function sampleNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const weight = (1 - Math.cos(Math.PI * (position - index))) / 2;
  return (
    hashToUnit(seed, index) * (1 - weight) +
    hashToUnit(seed, index + 1) * weight
  );
}

function sampleCycle(secondsAfterPeak: number, periodSeconds: number): number {
  return Math.cos((2 * Math.PI * secondsAfterPeak) / periodSeconds);
}

function interpolateKeyframes(keyframes: Keyframe[], time: number): number {
  const nextIndex = keyframes.findIndex(([keyTime]) => keyTime > time);
  if (nextIndex === -1) return keyframes.at(-1)?.[1] ?? 0;
  const [nextTime, nextOffset] = keyframes[nextIndex];
  if (nextIndex === 0) return nextOffset;
  const [previousTime, previousOffset] = keyframes[nextIndex - 1];
  const fraction = (time - previousTime) / (nextTime - previousTime);
  return previousOffset + fraction * (nextOffset - previousOffset);
}

export function sampleClimate(
  climate: Climate,
  channel: Channel,
  time: number,
): SimulatedMeasurement {
  const { seed, variation } = climate;
  const response = CHANNEL_RESPONSES[channel];
  const laggedTime = time - response.lagHours * HOUR_SECONDS;
  const season = sampleCycle(laggedTime - SEASONAL_PEAK_SECONDS, YEAR_SECONDS);
  const weather =
    response.weatherGain * sampleNoise(seed, laggedTime / (3 * DAY_SECONDS));
  const daily =
    response.dailyGain *
    sampleCycle(laggedTime - DAILY_PEAK_SECONDS, DAY_SECONDS);
  const activity =
    response.dailyGain * sampleNoise(seed + 1, laggedTime / (2 * HOUR_SECONDS));
  const sensorSeed = seed + 2 + 2 * CHANNELS.indexOf(channel);

  const tempCDeviation =
    response.tempCBias +
    1.2 * season +
    0.4 * weather +
    0.8 * daily +
    0.05 * sampleNoise(sensorSeed, time / 8);
  const rhDeviation =
    response.rhBias +
    2.5 * season +
    2.5 * weather -
    1.2 * daily +
    0.8 * activity +
    0.2 * sampleNoise(sensorSeed + 1, time / 8);
  const rhOffset = interpolateKeyframes(
    climate.rhOffsets?.[channel] ?? [],
    time,
  );
  const override = climate.overrides?.[channel];
  return {
    channel,
    tempC:
      override?.tempC ??
      roundToHundredths(climate.meanTempC + variation * tempCDeviation),
    rh:
      override?.rh ??
      roundToHundredths(climate.meanRh + variation * rhDeviation + rhOffset),
  };
}
