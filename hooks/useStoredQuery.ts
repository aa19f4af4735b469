import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { DatabaseWork } from "@/database/Database";

/**
 * Reads stored data and reads it again after each commit while the screen is focused.
 * When queryKey changes, the previous result stays until the new one arrives.
 * `work` must resolve to null, not undefined, for a missing row.
 */
export function useStoredQuery<T>(
  queryKey: QueryKey,
  work: DatabaseWork<T>,
): UseQueryResult<T> {
  const { database } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => database.read(work),
    enabled: isFocused,
    placeholderData: keepPreviousData,
  });
}
