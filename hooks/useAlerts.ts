import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import {
  type AlertKey,
  countUnacknowledgedAlerts,
  listAlerts,
} from "@/database/alerts/alertEvents";
import { findLocation } from "@/database/locations/locations";
import { useFocusedQueryOptions } from "@/hooks/useFocusedQueryOptions";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import type { AlertEvent, AlertFilter } from "@/types/alert.types";

const PAGE_SIZE = 100;

interface AlertSummary {
  locationName: string | undefined;
  unacknowledgedCount: number;
}

/** Covers every location when locationId is undefined. */
export function useAlertSummary(
  locationId: string | undefined,
): UseQueryResult<AlertSummary> {
  return useStoredQuery(["alertSummary", locationId], async (db) => {
    const { totalCount, countByLocationId } =
      await countUnacknowledgedAlerts(db);
    if (locationId === undefined)
      return { locationName: undefined, unacknowledgedCount: totalCount };
    const location = await findLocation(db, locationId);
    return {
      locationName: location?.name,
      unacknowledgedCount: countByLocationId[locationId] ?? 0,
    };
  });
}

/** The pages loaded so far, as one list, newest first. */
export function useAlerts(
  filter: AlertFilter,
): UseInfiniteQueryResult<AlertEvent[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    ...useFocusedQueryOptions(),
    queryKey: ["alerts", filter],
    queryFn: ({ pageParam }) =>
      database.read((db) => listAlerts(db, filter, pageParam, PAGE_SIZE)),
    initialPageParam: null as AlertKey | null,
    getNextPageParam: (page) =>
      page.length < PAGE_SIZE ? null : page[page.length - 1],
    select: ({ pages }) => pages.flat(),
  });
}
