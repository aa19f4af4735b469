import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import {
  getReportBuilderView,
  type ReportBuilderView,
} from "@/database/reports/reportBuilderView";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import { getEpochSeconds } from "@/services/timers";
import type { ReportSelection } from "@/types/report.types";
import type { HistoryFilter } from "@/types/routes.types";

export type ChangeSelection = (changes: Partial<ReportSelection>) => void;

interface ReportSelectionState {
  query: Pick<UseQueryResult<ReportBuilderView>, "data" | "error" | "refetch">;
  changeSelection: ChangeSelection;
}

/** Starts from `filter`, and starts again when Graph or List hands over a new one. */
export function useReportSelection(
  filter: HistoryFilter | undefined,
): ReportSelectionState {
  const { clock } = useServices();
  const [state, setState] = useState({ filter, edits: {} });
  const edits = state.filter === filter ? state.edits : {};
  const { data, error, refetch } = useStoredQuery(
    ["reportBuilderView", filter, edits],
    (db) => getReportBuilderView(db, filter, edits, getEpochSeconds(clock)),
  );
  // The controls show an edit at once; only the count waits for the query.
  const view = data && { ...data, selection: { ...data.selection, ...edits } };
  return {
    query: { data: view, error, refetch },
    changeSelection: (changes) =>
      setState({ filter, edits: { ...edits, ...changes } }),
  };
}
