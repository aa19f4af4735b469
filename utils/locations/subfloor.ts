import type { SubfloorMaterial } from "@/types/location.types";
import type { Channel } from "@/types/reading.types";

/** The wood moisture formula does not apply to a sensor in concrete. */
export function hasWoodMoisture(
  channel: Channel,
  subfloorMaterial: SubfloorMaterial | null,
): boolean {
  return channel !== "subfloor" || subfloorMaterial !== "concrete";
}
