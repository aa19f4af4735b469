import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { ForegroundMonitor } from "@/services/platform/ForegroundMonitor";
import type { Unsubscribe } from "@/types/common.types";
import type { NotificationPermission, Notifier } from "@/types/ports.types";

const CHANNEL_ID = "alerts";

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Alerts",
    description: "A reading is outside the limits that you set.",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (Platform.OS !== "android") return status;

  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  if (channel?.importance === Notifications.AndroidImportance.NONE)
    return "denied";
  // Android 13 reports "denied" before the first prompt too. The channel exists only after that prompt.
  const isBeforeFirstPrompt = status === "denied" && canAskAgain && !channel;
  return isBeforeFirstPrompt ? "undetermined" : status;
}

async function requestPermission(): Promise<NotificationPermission> {
  await createAndroidChannel();
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return getPermission();
}

async function notify(title: string, body: string): Promise<void> {
  if ((await getPermission()) !== "granted") return;
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    // A trigger with only a channelId fires at once.
    trigger: { channelId: CHANNEL_ID },
  });
}

function onNotificationPress(listener: () => void): Unsubscribe {
  function handlePress(): void {
    // Otherwise the next subscriber would take this press for the one that launched the app.
    Notifications.clearLastNotificationResponse();
    listener();
  }
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handlePress);
  if (Notifications.getLastNotificationResponse()) handlePress();
  return () => subscription.remove();
}

export function createNotifier(foreground: ForegroundMonitor): Notifier {
  // Without a handler, a notification raised in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    notify,
    getPermission,
    requestPermission: () => foreground.runWithPrompt(requestPermission),
    onNotificationPress,
    dismissAll: Notifications.dismissAllNotificationsAsync,
  };
}
