import { startTransition, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { ReportAuthor } from "@/types/preferences.types";
import type { ReportOptions, ReportText } from "@/types/report.types";

type ReportFormat = Pick<ReportOptions, "tempUnit" | "includesGraphs">;

/** Typed text, with the locations that were chosen when it was last edited. */
interface TextDraft {
  text: ReportText;
  locationIds: string[];
}

export interface ReportFormState {
  options: ReportOptions;
  /** Whether text was typed since the last build. */
  hasChanges: boolean;
  changeText(changes: Partial<ReportText>): void;
  changeAuthor(changes: Partial<ReportAuthor>): void;
  changeFormat(changes: Partial<ReportFormat>): void;
  markSaved(): void;
}

const EMPTY_TEXT: ReportText = { title: "", client: "", notes: "" };

export function useReportForm(locationIds: string[]): ReportFormState {
  const { preferences } = useServices();
  const { reportAuthor, tempUnit } = preferences.store.getState();
  const [draft, setDraft] = useState<TextDraft>({
    text: EMPTY_TEXT,
    locationIds,
  });
  const [author, setAuthor] = useState(reportAuthor);
  const [format, setFormat] = useState({
    tempUnit,
    includesGraphs: true,
  });
  const [hasChanges, setHasChanges] = useState(false);

  // Text names a client, so it applies only while the report covers every location it was typed for.
  const isDraftApplicable = draft.locationIds.every((id) =>
    locationIds.includes(id),
  );
  const text = isDraftApplicable ? draft.text : EMPTY_TEXT;
  const options = { ...text, ...format, author };

  return {
    options,
    hasChanges,
    changeText(changes) {
      setDraft({ text: { ...text, ...changes }, locationIds });
      setHasChanges(true);
    },
    changeAuthor(changes) {
      setAuthor((previous) => ({ ...previous, ...changes }));
      setHasChanges(true);
    },
    changeFormat: (changes) => setFormat({ ...format, ...changes }),
    // A transition, so that the form does not render in the task that opens the Report screen.
    markSaved: () => startTransition(() => setHasChanges(false)),
  };
}
