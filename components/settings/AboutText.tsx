import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { useServices } from "@/contexts/ServicesContext";

/** The app's version and privacy statement. */
export function AboutText(): ReactNode {
  const { device } = useServices();
  return (
    <View className="items-center gap-1 py-3">
      <AppText variant="caption" weight="semibold" color="muted">
        Stillgrain {device.appVersion}
      </AppText>
      <AppText variant="caption" color="muted" className="text-center">
        Nothing leaves this phone until you send it.{"\n"}There are no accounts
        and no analytics.
      </AppText>
    </View>
  );
}
