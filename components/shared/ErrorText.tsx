import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";

/** Renders nothing without a message. */
export function ErrorText({ message }: { message?: string | null }): ReactNode {
  useEffect(() => {
    // iOS ignores aria-live.
    if (message && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="flex-row gap-1.5"
    >
      <View className="pt-px">
        <Icon icon={CircleAlert} color="danger" size={16} />
      </View>
      <AppText variant="caption" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
