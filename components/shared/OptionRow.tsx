import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { useSelectionHandler } from "@/hooks/useSelectionHandler";

const MARK_ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
} as const;

interface OptionRowProps {
  label: string;
  description?: string;
  role?: keyof typeof MARK_ICONS;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  description,
  role = "radio",
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  const handlePress = useSelectionHandler(onPress);
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => handlePress()}
      className="min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      <View className="flex-1">
        <AppText weight={isSelected ? "semibold" : "regular"}>{label}</AppText>
        {!!description && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      <Icon
        icon={MARK_ICONS[role][isSelected ? "selected" : "unselected"]}
        color={isSelected ? "accent" : "outline"}
        size={22}
      />
    </Pressable>
  );
}
