import type { LoggerModel } from "@/types/logger.types";
import type { Channel } from "@/types/reading.types";

interface LoggerModelInfo {
  label: string;
  channels: readonly Channel[];
  /** Whether the user chooses the channel that the single sensor measures. */
  hasChannelLabel: boolean;
}

export const LOGGER_MODELS: Record<LoggerModel, LoggerModelInfo> = {
  floor: {
    label: "Floor logger",
    channels: ["floor", "subfloor"],
    hasChannelLabel: false,
  },
  ambientV1: {
    label: "Ambient V1",
    channels: ["ambient"],
    hasChannelLabel: false,
  },
  ambientV2: {
    label: "Ambient V2",
    channels: ["ambient"],
    hasChannelLabel: false,
  },
  ruuviTag: { label: "RuuviTag", channels: ["ambient"], hasChannelLabel: true },
  sensirion: {
    label: "Sensirion gadget",
    channels: ["ambient"],
    hasChannelLabel: true,
  },
  pvvx: {
    label: "pvvx thermometer",
    channels: ["ambient"],
    hasChannelLabel: true,
  },
};
