import type { Channel, Metric, Quantity } from "@/types/reading.types";

/** In display order. */
export const CHANNELS = [
  "ambient",
  "floor",
  "subfloor",
] as const satisfies Channel[];

export const METRICS = ["rh", "tempC"] as const satisfies Metric[];

export const CHANNEL_LABELS: Record<Channel, string> = {
  ambient: "Ambient",
  floor: "Floor",
  subfloor: "Subfloor",
};

export const QUANTITY_LABELS: Record<Quantity, string> = {
  rh: "RH",
  tempC: "Temperature",
  woodMoisture: "Wood MC, est.",
  dewPointC: "Dew point, est.",
};

/** For use inside a sentence, as in "Floor temperature high". */
export const METRIC_NOUNS: Record<Metric, string> = {
  rh: "RH",
  tempC: "temperature",
};
