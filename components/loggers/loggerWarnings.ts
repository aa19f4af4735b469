import type { LucideIcon } from "lucide-react-native";
import BatteryLow from "lucide-react-native/icons/battery-low";
import CirclePause from "lucide-react-native/icons/circle-pause";
import Database from "lucide-react-native/icons/database";

import type { LoggerWarning } from "@/utils/loggers/loggerMemory";

interface WarningAppearance {
  icon: LucideIcon;
  tone: "caution" | "danger";
  label: string;
  advice: string;
}

export const WARNING_APPEARANCES: Record<LoggerWarning, WarningAppearance> = {
  memoryFull: {
    icon: Database,
    tone: "danger",
    label: "Memory full",
    advice:
      "Download its history now: the oldest records are being overwritten.",
  },
  memoryNearlyFull: {
    icon: Database,
    tone: "caution",
    label: "Memory nearly full",
    advice: "Download its history before the oldest records are overwritten.",
  },
  loggingOff: {
    icon: CirclePause,
    tone: "caution",
    label: "Not recording",
    advice: "Choose a recording interval and tap Apply.",
  },
  batteryLow: {
    icon: BatteryLow,
    tone: "caution",
    label: "Battery low",
    advice: "Download its history before you change the battery.",
  },
};
