import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { Icon } from "@/components/shared/Icon";
import { useIsLargeText } from "@/hooks/useIsLargeText";

interface ActionTile {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** A row of equal cards, each of which opens a screen. */
export function ActionTiles({ tiles }: { tiles: ActionTile[] }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {tiles.map(({ icon, label, onPress }) => (
        <Card
          key={label}
          onPress={onPress}
          className={`min-h-12 items-center justify-center gap-x-1.5 py-2 ${isLargeText ? "grow px-2" : "flex-1 flex-row flex-wrap content-center px-1"}`}
        >
          <Icon icon={icon} color="accent" size={18} />
          <AppText weight="semibold">{label}</AppText>
        </Card>
      ))}
    </View>
  );
}
