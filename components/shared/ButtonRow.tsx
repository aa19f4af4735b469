import { Children, type ReactNode } from "react";
import { View } from "react-native";

/** Lays buttons side by side at equal widths. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row gap-3">
      {Children.map(
        children,
        (button) => button && <View className="flex-1">{button}</View>,
      )}
    </View>
  );
}
