import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Banner } from "@/components/shared/Banner";
import { useServices } from "@/contexts/ServicesContext";
import { getUserMessage } from "@/utils/errors";

/** Shows, above any screen, the latest error passed to reportError. */
export function BackgroundErrorBanner(): ReactNode {
  const { backgroundErrors } = useServices();
  const error = useStore(backgroundErrors, (state) => state.error);
  const insets = useSafeAreaInsets();
  if (error === null) return null;
  return (
    <View className="absolute inset-x-4" style={{ top: insets.top + 8 }}>
      <Banner
        tone="danger"
        message={getUserMessage(error)}
        action={{
          label: "Dismiss",
          onPress: () => backgroundErrors.setState({ error: null }),
        }}
      />
    </View>
  );
}
