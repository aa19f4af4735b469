// The random schedules of the soak. Each logger gets only the faults that its device can have.
import fc from "fast-check";

import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import type { FaultKind } from "@/dev/simulator/SimulatedLogger";
import {
  SIMULATED_LOGGER_FACTORIES,
  type SimulatedLoggerKind,
} from "@/dev/simulator/simulatedLoggerTable";
import {
  TRANSFER_FAULT_KINDS,
  type TransferFault,
} from "@/dev/simulator/SimulatedTransmitter";
import { VirtualClock } from "@/test/support/VirtualClock";
import type { Limits } from "@/types/reading.types";

export const LOGGER_KINDS = Object.keys(
  SIMULATED_LOGGER_FACTORIES,
) as SimulatedLoggerKind[];

/** A small log, so that most schedules wrap it. */
export const LOG_GEOMETRY = { capacity: 59, eraseBlockSize: 10 };
/** Makes the log span several batches. */
const LARGE_LOG_SCALE = 50;

export type Step =
  | { kind: "waitIntervals"; intervalCount: number; extraSeconds: number }
  | { kind: "waitDays"; dayCount: number }
  | { kind: "watchLive"; seconds: number }
  | { kind: "changeClimate"; meanRh: number }
  | { kind: "download"; fault: TransferFault | null }
  | { kind: "cancelDownload" | "crashDuringDownload"; afterMs: number }
  | { kind: "changeInterval"; choiceIndex: number }
  | { kind: "editThreshold"; limits: Limits }
  | { kind: "move"; locationId: string | null; backdateSeconds: number }
  | { kind: "failStatement"; afterStatementCount: number }
  | { kind: "rejectedWrite"; target: "interval" | "clock" }
  | { kind: "clockOffset"; offsetSeconds: number }
  | { kind: "batteryChange" | "logReset" | "changeBluetoothId" | "restartApp" };

export interface Schedule {
  loggerKind: SimulatedLoggerKind;
  climateSeed: number;
  driftPpm: number;
  /** Multiplies LOG_GEOMETRY; 1 by default. */
  logScale?: number;
  /** What happens to the logger before the app first connects. */
  earlierSteps: Step[];
  steps: Step[];
}

export const LOCATION_IDS = ["job-a", "job-b"];

function createStep(kind: Step["kind"], weight: number, fields = {}) {
  const arbitrary = fc.record(
    { kind: fc.constant(kind), ...fields },
    { noNullPrototype: true },
  );
  return { kind, weight, arbitrary: arbitrary as fc.Arbitrary<Step> };
}

function createFaultArbitrary(
  possibleFaults: readonly FaultKind[],
  logScale: number,
) {
  const kinds = TRANSFER_FAULT_KINDS.filter((kind) =>
    possibleFaults.includes(kind),
  );
  return fc.record(
    {
      kind: fc.constantFrom(...kinds),
      afterRecordCount: fc.oneof(
        fc.nat(8),
        fc.nat(LOG_GEOMETRY.capacity * logScale),
      ),
      frameCount: fc.integer({ min: 1, max: 3 }),
    },
    { noNullPrototype: true },
  );
}

/** Steps that need no app. */
function listLoggerSteps(possibleFaults: readonly string[], logScale: number) {
  const faultSteps = [
    createStep("batteryChange", 2),
    createStep("logReset", 1),
    createStep("clockOffset", 2, {
      offsetSeconds: fc.constantFrom(
        -3 * HOUR_SECONDS,
        5 * HOUR_SECONDS,
        -400 * DAY_SECONDS,
        30 * DAY_SECONDS,
      ),
    }),
  ];
  return [
    createStep("waitIntervals", 12, {
      intervalCount: fc.oneof(fc.nat(10), fc.nat(80 * logScale)),
      extraSeconds: fc.nat(300),
    }),
    createStep("waitDays", 2, { dayCount: fc.integer({ min: 1, max: 90 }) }),
    createStep("changeClimate", 4, {
      meanRh: fc.constantFrom(45, 58, 70, 25, 101),
    }),
    ...faultSteps.filter(({ kind }) => possibleFaults.includes(kind)),
  ];
}

function listAppSteps(possibleFaults: readonly FaultKind[], logScale: number) {
  return [
    createStep("download", 5, { fault: fc.constant(null) }),
    createStep("download", 6, {
      fault: createFaultArbitrary(possibleFaults, logScale),
    }),
    createStep("cancelDownload", 2, { afterMs: fc.nat(500 * logScale) }),
    createStep("crashDuringDownload", 1, { afterMs: fc.nat(500 * logScale) }),
    createStep("watchLive", 2, { seconds: fc.nat(5) }),
    createStep("changeInterval", 3, { choiceIndex: fc.nat(9) }),
    createStep("editThreshold", 2, {
      limits: fc.record(
        {
          min: fc.constantFrom(30, 44, null),
          max: fc.constantFrom(60, 47, null),
        },
        { noNullPrototype: true },
      ),
    }),
    createStep("move", 2, {
      locationId: fc.constantFrom(...LOCATION_IDS, null),
      backdateSeconds: fc.oneof(fc.constant(0), fc.nat(DAY_SECONDS)),
    }),
    createStep("failStatement", 3, { afterStatementCount: fc.nat(90) }),
    createStep(
      "rejectedWrite",
      possibleFaults.includes("rejectedWrite") ? 1 : 0,
      {
        target: fc.constantFrom("interval", "clock"),
      },
    ),
    createStep("changeBluetoothId", 1),
    createStep("restartApp", 1),
  ];
}

function createScheduleArbitrary(
  loggerKind: SimulatedLoggerKind,
  logScale: number,
): fc.Arbitrary<Schedule> {
  const { possibleFaults, maxDriftPpm } = SIMULATED_LOGGER_FACTORIES[
    loggerKind
  ](new VirtualClock(0));
  const loggerSteps = listLoggerSteps(possibleFaults, logScale);
  return fc.record(
    {
      loggerKind: fc.constant(loggerKind),
      logScale: fc.constant(logScale),
      climateSeed: fc.nat(1_000),
      driftPpm: fc.oneof(
        fc.constantFrom(0, maxDriftPpm, -maxDriftPpm),
        fc.integer({ min: -maxDriftPpm, max: maxDriftPpm }),
      ),
      earlierSteps: fc.array(fc.oneof(...loggerSteps), { maxLength: 4 }),
      steps: fc.array(
        fc.oneof(...loggerSteps, ...listAppSteps(possibleFaults, logScale)),
        { maxLength: 20, size: "max" },
      ),
    },
    { noNullPrototype: true },
  );
}

export function createSchedulesArbitrary(loggerKinds: SimulatedLoggerKind[]) {
  return fc.oneof(
    ...loggerKinds.flatMap((kind) => [
      { weight: 9, arbitrary: createScheduleArbitrary(kind, 1) },
      { weight: 1, arbitrary: createScheduleArbitrary(kind, LARGE_LOG_SCALE) },
    ]),
  );
}
