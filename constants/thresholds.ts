import type { Bound } from "@/types/alert.types";
import type { Limits, Metric } from "@/types/reading.types";

export const BOUNDS = ["min", "max"] as const satisfies Bound[];

/** The values that a limit can take, in % RH and °C. */
export const LIMIT_RANGES: Record<Metric, Record<Bound, number>> = {
  rh: { min: 0, max: 100 },
  tempC: { min: -40, max: 85 },
};

export interface ThresholdPreset {
  label: string;
  description: string;
  limits: Record<Metric, Limits>;
}

export const THRESHOLD_PRESETS: readonly ThresholdPreset[] = [
  {
    label: "30–50 % RH, 60–80 °F",
    description: "NWFA guidance for wood floors",
    limits: { rh: { min: 30, max: 50 }, tempC: { min: 15.56, max: 26.67 } },
  },
  {
    label: "40–60 % RH, up to 27 °C",
    description: "Common in UK warranties",
    limits: { rh: { min: 40, max: 60 }, tempC: { min: null, max: 27 } },
  },
];
