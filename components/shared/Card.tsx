import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { SHADOWS } from "@/constants/theme";

const SHADOW_STYLE = { boxShadow: SHADOWS.card };

interface CardProps {
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?(): void;
  /** Replaces the default padding and gap. */
  className?: string;
  testID?: string;
  children: ReactNode;
}

export function Card({
  onPress,
  className = "gap-3 p-3.5",
  testID,
  children,
}: CardProps): ReactNode {
  const cardClass = `rounded-card bg-surface ${className}`;
  if (!onPress) {
    return (
      <View testID={testID} className={cardClass} style={SHADOW_STYLE}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      className={`${cardClass} active:opacity-70`}
      style={SHADOW_STYLE}
    >
      {children}
    </Pressable>
  );
}
