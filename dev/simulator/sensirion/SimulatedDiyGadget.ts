import { createClimate } from "@/dev/simulator/climate";
import { SimulatedSensirionDevice } from "@/dev/simulator/sensirion/SimulatedSensirionDevice";
import type { SimulatedLoggerOptions } from "@/dev/simulator/SimulatedLogger";
import type { Clock } from "@/types/ports.types";

/**
 * A gadget built on Sensirion's Arduino library. It has no live, battery, firmware or serial
 * characteristic, and any interval write erases its log.
 */
export class SimulatedDiyGadget extends SimulatedSensirionDevice {
  /** About a second per 10 min interval, since it logs at its first measurement after the interval ends. */
  readonly maxDriftPpm = 2_000;
  protected readonly requestByteLength = 4;

  constructor(clock: Clock, options: Partial<SimulatedLoggerOptions> = {}) {
    super(clock, {
      model: "sensirion",
      serial: "5D21",
      capacity: 7_499,
      intervalMinutes: 10,
      climate: createClimate(60),
      ...options,
    });
  }

  protected selectIndexes(
    availableIndexes: number[],
    requestedCount: number,
  ): number[] {
    return requestedCount === 0
      ? availableIndexes
      : availableIndexes.slice(-requestedCount);
  }
}
