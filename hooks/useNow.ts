import { startTransition, useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { getEpochSeconds } from "@/services/timers";
import type { EpochSeconds } from "@/types/common.types";

const REFRESH_INTERVAL_MS = 15_000;

/** The current time, refreshed often enough to keep a displayed age correct. */
export function useNow(): EpochSeconds {
  const { clock } = useServices();
  const [now, setNow] = useState(() => getEpochSeconds(clock));
  useEffect(() => {
    // The timers of a screen fire together. A transition lets React split their render into short tasks.
    const intervalId = setInterval(
      () => startTransition(() => setNow(getEpochSeconds(clock))),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [clock]);
  return now;
}
