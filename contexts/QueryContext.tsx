import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { createThrottle } from "@/services/timers";

// A download commits many batches a second; refetching after each would starve it.
const REFETCH_INTERVAL_MS = 250;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Data goes stale only through the change signal. gcTime 0 keeps a form from opening on cached values.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Provides the query client and invalidates it after each database commit. */
export function QueryProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { database, clock } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const throttle = createThrottle(clock, REFETCH_INTERVAL_MS, () => {
      void queryClient.invalidateQueries();
    });
    const unsubscribe = database.onChange(throttle.trigger);
    return () => {
      unsubscribe();
      throttle.cancel();
    };
  }, [database, clock, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
