import type { LucideIcon } from "lucide-react-native";
import Layers from "lucide-react-native/icons/layers";
import Thermometer from "lucide-react-native/icons/thermometer";

import type { LoggerModel } from "@/types/logger.types";

export const LOGGER_ICONS: Record<LoggerModel, LucideIcon> = {
  floor: Layers,
  ambientV1: Thermometer,
  ambientV2: Thermometer,
  ruuviTag: Thermometer,
  sensirion: Thermometer,
  pvvx: Thermometer,
};
