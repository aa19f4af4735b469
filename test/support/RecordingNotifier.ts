import type { NotificationPermission, Notifier } from "@/types/ports.types";

/** Records each notification in an array. */
export class RecordingNotifier implements Notifier {
  notifications: { title: string; body: string }[] = [];
  permission: NotificationPermission = "undetermined";
  /** What the user answers when permission is requested. */
  promptAnswer: NotificationPermission = "granted";
  promptCount = 0;
  private readonly pressListeners = new Set<() => void>();

  async notify(title: string, body: string) {
    this.notifications.push({ title, body });
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === "undetermined") {
      this.promptCount++;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  onNotificationPress(listener: () => void) {
    this.pressListeners.add(listener);
    return () => void this.pressListeners.delete(listener);
  }

  pressNotification() {
    for (const listener of this.pressListeners) listener();
  }

  async dismissAll() {
    this.notifications = [];
  }
}
