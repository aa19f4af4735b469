import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import {
  type CancellableCommand,
  useCancellableCommand,
} from "@/hooks/useCancellableCommand";
import type { ReportAuthor } from "@/types/preferences.types";
import type {
  ReportOptions,
  ReportSelection,
  ReportText,
} from "@/types/report.types";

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
  buildCommand: CancellableCommand<ReportSelection>;
}

const EMPTY_TEXT: ReportText = { title: "", client: "", notes: "" };

export function useReportForm(
  locationIds: string[],
  onBuilt: (reportId: string) => void,
): ReportFormState {
  const { reports, preferences, device } = useServices();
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

  const buildCommand = useCancellableCommand(
    async (job, selection: ReportSelection) => {
      const report = await reports.buildReport(
        { ...selection, ...options },
        job,
      );
      setHasChanges(false);
      device.playHaptic("success");
      onBuilt(report.id);
    },
  );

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
    buildCommand,
  };
}
