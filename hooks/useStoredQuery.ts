import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { DatabaseWork } from "@/database/Database";
import { useFocusedQueryOptions } from "@/hooks/useFocusedQueryOptions";

/**
 * Reads stored data and reads it again after each commit while the screen is focused.
 * When queryKey changes, the previous result stays until the new one arrives.
 * `work` must resolve to null, not undefined, for a missing row.
 * With `select`, the caller re-renders only when the selected part changes.
 */
export function useStoredQuery<T, Selected = T>(
  queryKey: QueryKey,
  work: DatabaseWork<T>,
  select?: (data: T) => Selected,
): UseQueryResult<Selected> {
  const { database } = useServices();
  return useQuery({
    ...useFocusedQueryOptions(),
    queryKey,
    queryFn: () => database.read(work),
    select,
    placeholderData: keepPreviousData,
  });
}
