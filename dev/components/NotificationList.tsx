import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { RowCard } from "@/components/shared/RowCard";
import { pressNotification } from "@/dev/browser/browserNotifier";
import { phoneStore } from "@/dev/browser/phoneState";

export function NotificationList(): ReactNode {
  const notifications = useStore(phoneStore, (state) => state.notifications);
  return notifications.map(({ title, body }, index) => (
    <RowCard
      key={notifications.length - index}
      testID="notification"
      icon={Bell}
      tone="caution"
      title={title}
      metadata={body}
      onPress={pressNotification}
    />
  ));
}
