import { Children, type ReactNode } from "react";
import { View } from "react-native";

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (button) =>
          button && (
            <View className="min-w-[40%] max-w-full grow">{button}</View>
          ),
      )}
    </View>
  );
}
