import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { useThemeColors } from "@/hooks/useThemeColors";

/** A spinner beside a line that says what is in progress. */
export function BusyText({ message }: { message: string }): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-live="polite" className="flex-row items-center gap-2">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText
        variant="caption"
        weight="semibold"
        color="muted"
        className="shrink"
      >
        {message}
      </AppText>
    </View>
  );
}
