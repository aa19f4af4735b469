import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useDeferredValue } from "react";

import { ErrorState } from "@/components/shared/ErrorState";
import { LoadingCards } from "@/components/shared/LoadingCards";

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error"> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders a query's loading or error state, or its data through `children`. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactNode {
  // A query result renders synchronously, so the content mounts in a later render that React can split into short tasks.
  const isContentMounted = useDeferredValue(query.data !== undefined);
  if (query.error) {
    return (
      <ErrorState
        title="This could not be loaded"
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  if (query.data === undefined || !isContentMounted) return <LoadingCards />;
  return children(query.data);
}
