import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ErrorState } from "@/components/shared/ErrorState";
import { ScrollBody } from "@/components/shared/Screen";

/** A full-screen error that needs neither services nor a navigator. */
export function FatalErrorScreen(
  props: ComponentProps<typeof ErrorState>,
): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-canvas">
      <View className="bg-band" style={{ height: insets.top }} />
      <ScrollBody>
        <ErrorState {...props} />
      </ScrollBody>
    </View>
  );
}
