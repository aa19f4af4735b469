import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ButtonRow } from "@/components/shared/ButtonRow";
import { ErrorText } from "@/components/shared/ErrorText";

const MIN_BOTTOM_PADDING = 12;

interface ActionBarProps {
  /** Why the action is blocked, or why it failed. */
  errorMessage?: string | null;
  /** One or two Button elements. */
  children: ReactNode;
}

/** The screen's main action, fixed at the bottom. */
export function ActionBar({
  errorMessage,
  children,
}: ActionBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-divider bg-surface pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <View className="w-full max-w-3xl gap-2 self-center px-4">
        <ErrorText message={errorMessage} />
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}
