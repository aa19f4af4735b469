import { useServices } from "@/contexts/ServicesContext";
import { useFocusedStore } from "@/hooks/useFocusedStore";
import type { ConnectionState } from "@/types/logger.types";
import { isRadioFailure } from "@/utils/live/radioFailure";
import type { LoggerError } from "@/utils/loggerError";

export function useConnectionState(loggerId: string): ConnectionState {
  const { links } = useServices();
  return useFocusedStore(
    links.store,
    (statuses) => statuses[loggerId]?.state ?? "disconnected",
  );
}

export function useIsConnected(loggerId: string): boolean {
  const state = useConnectionState(loggerId);
  return state === "connected" || state === "downloading";
}

/** Why the logger's last attempt failed or its link ended; null while it is connected. */
export function useLinkFailure(loggerId: string): unknown {
  const { links } = useServices();
  return useFocusedStore(
    links.store,
    (statuses) => statuses[loggerId]?.failure ?? null,
  );
}

/** The first of the loggers' failures that needs a change on the phone. */
export function useRadioFailure(
  loggerIds: readonly string[],
): LoggerError | undefined {
  const { links } = useServices();
  return useFocusedStore(links.store, (statuses) =>
    loggerIds
      .map((loggerId) => statuses[loggerId]?.failure)
      .find(isRadioFailure),
  );
}
