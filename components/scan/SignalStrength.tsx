import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";

const BARS = [
  { minRssi: -Infinity, heightClass: "h-1" },
  { minRssi: -85, heightClass: "h-2" },
  { minRssi: -72, heightClass: "h-3" },
  { minRssi: -60, heightClass: "h-4" },
];

export function SignalStrength({ rssi }: { rssi: number }): ReactNode {
  const barCount = BARS.filter(({ minRssi }) => rssi >= minRssi).length;
  return (
    <View
      role="img"
      aria-label={`Signal strength ${barCount} of ${BARS.length}`}
      className="items-end gap-0.5"
    >
      <View className="flex-row items-end gap-0.5">
        {BARS.map(({ heightClass }, index) => (
          <View
            key={heightClass}
            className={`w-1 rounded-full ${heightClass} ${index < barCount ? "bg-good" : "bg-divider"}`}
          />
        ))}
      </View>
      <AppText variant="caption" color="muted" isNumeric>
        {rssi} dBm
      </AppText>
    </View>
  );
}
