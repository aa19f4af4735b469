import { SimulatedOpenLogger } from "@/dev/simulator/openProfile/SimulatedOpenLogger";
import { SimulatedPvvxThermometer } from "@/dev/simulator/pvvx/SimulatedPvvxThermometer";
import { SimulatedRuuviTag } from "@/dev/simulator/ruuvi/SimulatedRuuviTag";
import { SimulatedDiyGadget } from "@/dev/simulator/sensirion/SimulatedDiyGadget";
import { SimulatedSht43 } from "@/dev/simulator/sensirion/SimulatedSht43";
import type {
  SimulatedLogger,
  SimulatedLoggerOptions,
} from "@/dev/simulator/SimulatedLogger";
import type { Clock } from "@/types/ports.types";

type LoggerFactory = (
  clock: Clock,
  options?: Partial<SimulatedLoggerOptions>,
) => SimulatedLogger;

/** One row per kind of simulated logger. The dev entry, the tests and the soak use every row. */
export const SIMULATED_LOGGER_FACTORIES = {
  floor: (clock, options?) => new SimulatedOpenLogger(clock, "floor", options),
  ambientV2: (clock, options?) =>
    new SimulatedOpenLogger(clock, "ambientV2", options),
  ambientV1: (clock, options?) =>
    new SimulatedOpenLogger(clock, "ambientV1", options),
  ruuviTag: (clock, options?) => new SimulatedRuuviTag(clock, options),
  sensirion: (clock, options?) => new SimulatedSht43(clock, options),
  sensirionDiy: (clock, options?) => new SimulatedDiyGadget(clock, options),
  pvvx: (clock, options?) => new SimulatedPvvxThermometer(clock, options),
} satisfies Record<string, LoggerFactory>;

export type SimulatedLoggerKind = keyof typeof SIMULATED_LOGGER_FACTORIES;

export type SimulatedLoggers = {
  [Kind in SimulatedLoggerKind]: ReturnType<
    (typeof SIMULATED_LOGGER_FACTORIES)[Kind]
  >;
};

/** One logger of each kind, each with an empty log and a correct clock. */
export function createSimulatedLoggers(clock: Clock): SimulatedLoggers {
  const entries = Object.entries(SIMULATED_LOGGER_FACTORIES).map(
    ([kind, createLogger]) => [kind, createLogger(clock)],
  );
  return Object.fromEntries(entries);
}
