import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import type { ColorName } from "@/constants/theme";
import { useSelectionHandler } from "@/hooks/useSelectionHandler";

interface ToggleChipProps {
  label: string;
  role?: "checkbox" | "radio";
  color?: ColorName;
  isSelected: boolean;
  onPress(): void;
}

export function ToggleChip({
  label,
  role = "checkbox",
  color = "accent",
  isSelected,
  onPress,
}: ToggleChipProps): ReactNode {
  const handlePress = useSelectionHandler(onPress);
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => handlePress()}
      className="min-h-11 max-w-full justify-center active:opacity-70"
    >
      <View className="min-h-9 flex-row items-center gap-1 rounded-full border border-outline bg-surface py-1 pl-2 pr-2.5">
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? color : "outline"}
          size={16}
        />
        <AppText
          variant="caption"
          weight="semibold"
          color={isSelected ? "ink" : "muted"}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
