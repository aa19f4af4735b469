// Shows notifications in the simulator panel.
import { phoneStore } from "@/dev/browser/phoneState";
import type { NotificationPermission, Notifier } from "@/types/ports.types";

const pressListeners = new Set<() => void>();

export function pressNotification(): void {
  for (const listener of pressListeners) listener();
}

async function getPermission(): Promise<NotificationPermission> {
  return phoneStore.getState().refusesNotifications ? "denied" : "granted";
}

export const browserNotifier: Notifier = {
  async notify(title, body) {
    const { refusesNotifications, notifications } = phoneStore.getState();
    if (refusesNotifications) return;
    phoneStore.setState({ notifications: [{ title, body }, ...notifications] });
  },
  getPermission,
  requestPermission: getPermission,
  onNotificationPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
  dismissAll: async () => phoneStore.setState({ notifications: [] }),
};
