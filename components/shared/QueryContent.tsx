import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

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
  if (query.error) {
    return (
      <ErrorState
        title="This could not be loaded"
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  return query.data === undefined ? <LoadingCards /> : children(query.data);
}
