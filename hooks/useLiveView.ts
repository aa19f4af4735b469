import type { UseQueryResult } from "@tanstack/react-query";

import { MINUTE_SECONDS } from "@/constants/time";
import {
  getLiveView,
  type LiveChannel,
  type LiveView,
} from "@/database/loggers/liveView";
import { useIsConnected } from "@/hooks/useConnectionState";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useNow } from "@/hooks/useNow";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import type { LiveValue } from "@/types/link.types";

// The slowest supported logger measures every 250 s.
const MAX_CURRENT_AGE_SECONDS = 5 * MINUTE_SECONDS;
const NO_TRENDS: LiveValue["trends"] = { tempC: null, rh: null };

export function useLiveView(loggerId: string): UseQueryResult<LiveView> {
  return useStoredQuery(["liveView", loggerId], (db) =>
    getLiveView(db, loggerId),
  );
}

/** The channel's current value or, without one, its last known value with no trends. */
export function useChannelValue({ segment, storedReading }: LiveChannel): {
  value: LiveValue | null;
  isCurrent: boolean;
} {
  const liveValue = useLiveValue(segment);
  const isConnected = useIsConnected(segment.loggerId);
  const now = useNow();
  const liveTime = liveValue?.recordedAt ?? -Infinity;
  if (isConnected && now - liveTime <= MAX_CURRENT_AGE_SECONDS)
    return { value: liveValue, isCurrent: true };
  const lastKnown =
    storedReading && storedReading.recordedAt > liveTime
      ? storedReading
      : liveValue;
  return {
    value: lastKnown && { ...lastKnown, trends: NO_TRENDS },
    isCurrent: false,
  };
}
