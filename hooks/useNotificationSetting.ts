import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { type Command, useCommand } from "@/hooks/useCommand";
import { usePreference } from "@/hooks/usePreference";
import type { NotificationPermission } from "@/types/ports.types";

interface NotificationSetting {
  /** The user's preference, unless the system refuses notifications. */
  isOn: boolean;
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  setEnabled: Command<boolean>;
}

export function useNotificationSetting(): NotificationSetting {
  const { notifier, preferences, device } = useServices();
  const isEnabled = usePreference("notificationsEnabled");
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifier.getPermission(),
  });

  // The user changes the permission in the system settings, while the app is in the background.
  useEffect(
    () =>
      device.onForegroundChange((isForeground) => {
        if (isForeground) void refetch();
      }),
    [device, refetch],
  );

  const setEnabled = useCommand(async (notificationsEnabled: boolean) => {
    await preferences.update({ notificationsEnabled });
    if (!notificationsEnabled) return;
    // The system shows its prompt only once; afterwards only its settings page can grant the permission.
    if (permission === "undetermined") await notifier.requestPermission();
    if (permission === "denied") await device.openSystemSettings();
    await refetch();
  });

  return { isOn: isEnabled && permission !== "denied", permission, setEnabled };
}
