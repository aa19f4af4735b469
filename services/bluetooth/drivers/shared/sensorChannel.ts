import type { Measurement } from "@/types/reading.types";
import type { ChannelMeasurement } from "@/types/transport.types";

/** A single sensor is always stored as ambient; its placement's label says what it measures. */
export function addSensorChannel({
  tempC,
  rh,
}: Measurement): ChannelMeasurement {
  return { channel: "ambient", tempC, rh };
}

/** Empty for a packet without values, so that a scan keeps the previous ones. */
export function listAdvertisedMeasurements(
  measurement: Measurement,
): ChannelMeasurement[] {
  if (measurement.tempC === null && measurement.rh === null) return [];
  return [addSensorChannel(measurement)];
}
