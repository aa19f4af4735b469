import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/shared/AppText";

export function PanelButtonGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="group" aria-label={title} className="gap-1.5">
      <AppText variant="label" color="muted">
        {title}
      </AppText>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function PanelButton({
  label,
  isSelected = false,
  onPress,
}: PanelButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`rounded-full border border-outline px-3 py-1.5 active:opacity-70 ${isSelected ? "bg-action" : "bg-surface"}`}
    >
      <AppText
        variant="caption"
        weight="semibold"
        color={isSelected ? "onAction" : "ink"}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
