import { useShallow } from "zustand/react/shallow";

import { useServices } from "@/contexts/ServicesContext";
import { useFocusedStore } from "@/hooks/useFocusedStore";
import type { ConnectionState, Logger } from "@/types/logger.types";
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
  loggers: readonly Logger[],
): { logger: Logger; error: LoggerError } | null {
  const { links } = useServices();
  return useFocusedStore(
    links.store,
    useShallow((statuses) => {
      for (const logger of loggers) {
        const error = statuses[logger.id]?.failure;
        if (isRadioFailure(error)) return { logger, error };
      }
      return null;
    }),
  );
}
