import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { Icon } from "@/components/shared/Icon";

interface ActionTile {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** A row of equal cards, each of which opens a screen. */
export function ActionTiles({ tiles }: { tiles: ActionTile[] }): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      {tiles.map(({ icon, label, onPress }) => (
        <Card
          key={label}
          onPress={onPress}
          className="min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 px-1 py-2"
        >
          <Icon icon={icon} color="accent" size={18} />
          <AppText weight="semibold">{label}</AppText>
        </Card>
      ))}
    </View>
  );
}
