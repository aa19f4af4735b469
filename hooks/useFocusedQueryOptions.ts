import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

/**
 * Options that pause a query while its screen is covered and refresh it on return.
 * useIsFocused would re-render the whole covered screen during each transition.
 */
export function useFocusedQueryOptions(): { enabled(): boolean } {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { type: "active", predicate: (query) => query.isStaleByTime(Infinity) },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );
  return { enabled: navigation.isFocused };
}
