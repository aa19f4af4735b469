import { DOUBLE_TAP_TIMEOUT_MS } from "@/constants/time";
import { useServices } from "@/contexts/ServicesContext";
import {
  acknowledgeAlert,
  acknowledgeAllAlerts,
} from "@/database/alerts/alertEvents";
import { type Command, useCommand } from "@/hooks/useCommand";
import { getEpochSeconds, sleep } from "@/services/timers";

export function useAcknowledgeAlert(alertId: number): Command<void> {
  const { database, clock, device } = useServices();
  return useCommand(async () => {
    // Keeps the card in place, so that a second tap does not acknowledge the alert that replaces it.
    await sleep(clock, DOUBLE_TAP_TIMEOUT_MS, new AbortController().signal);
    await database.write((db) =>
      acknowledgeAlert(db, alertId, getEpochSeconds(clock)),
    );
    device.playHaptic("selection");
  });
}

/** Covers every location when locationId is undefined. */
export function useAcknowledgeAllAlerts(
  locationId: string | undefined,
): Command<void> {
  const { database, clock, device } = useServices();
  return useCommand(async () => {
    await database.write((db) =>
      acknowledgeAllAlerts(db, locationId, getEpochSeconds(clock)),
    );
    device.playHaptic("success");
  });
}
