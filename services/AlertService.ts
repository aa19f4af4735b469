import { findLocation } from "@/database/locations/locations";
import type { CoreDependencies } from "@/services/CoreDependencies";
import type { BreachNotice, ThresholdChange } from "@/types/alert.types";
import {
  formatAlertTitle,
  formatNotificationBody,
} from "@/utils/alerts/alertText";
import { AppError } from "@/utils/errors";

type Dependencies = Pick<
  CoreDependencies,
  "database" | "notifier" | "preferences" | "reportError"
>;

/** Notifications for alerts. Both methods run after a commit, so they report a failure and never reject. */
export class AlertService {
  constructor(private readonly dependencies: Dependencies) {}

  async notifyBreaches(notices: readonly BreachNotice[]): Promise<void> {
    for (const notice of notices) {
      try {
        await this.notifyBreach(notice);
      } catch (error) {
        this.dependencies.reportError(
          new AppError(
            `Notification failed for series ${notice.segment.seriesId}, metric ${notice.metric}`,
            "A notification could not be shown. Open Alerts to see the new alert.",
            { cause: error },
          ),
        );
      }
    }
  }

  /** Shows the system's permission prompt if it has never been answered and savedChanges set a limit. */
  async requestPermissionIfNeeded(
    savedChanges: readonly ThresholdChange[],
  ): Promise<void> {
    const { notifier, preferences, reportError } = this.dependencies;
    const hasNewLimit = savedChanges.some(
      ({ min, max }) => typeof (min ?? max) === "number",
    );
    if (!hasNewLimit || !preferences.store.getState().notificationsEnabled)
      return;
    try {
      if ((await notifier.getPermission()) === "undetermined")
        await notifier.requestPermission();
    } catch (error) {
      reportError(error);
    }
  }

  private async notifyBreach(notice: BreachNotice): Promise<void> {
    const { database, notifier, preferences } = this.dependencies;
    const { notificationsEnabled, tempUnit } = preferences.store.getState();
    if (!notificationsEnabled || (await notifier.getPermission()) === "denied")
      return;
    const { channel, locationId } = notice.segment;
    const location =
      locationId === null
        ? null
        : await database.read((db) => findLocation(db, locationId));
    await notifier.notify(
      formatAlertTitle({ ...notice, channel }),
      formatNotificationBody(notice, location?.name, tempUnit),
    );
  }
}
