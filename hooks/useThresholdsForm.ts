import { useState } from "react";

import type { ThresholdPreset } from "@/constants/thresholds";
import { usePreference } from "@/hooks/usePreference";
import type { Threshold, ThresholdChange } from "@/types/alert.types";
import type { Channel } from "@/types/reading.types";
import {
  acceptsPreset,
  createThresholdFields,
  type ThresholdEdit,
  type ThresholdFields,
} from "@/utils/alerts/thresholdForm";

type ThresholdKey = Pick<Threshold, "channel" | "metric">;

export interface ThresholdsForm {
  rows: ThresholdFields[];
  /** The edits to save; empty when the form matches the stored thresholds. */
  changes: ThresholdChange[];
  /** The first validation error, which blocks saving. */
  errorMessage: string | null;
  editThreshold(key: ThresholdKey, edit: ThresholdEdit): void;
  applyPreset(preset: ThresholdPreset): void;
}

function getEditKey({ channel, metric }: ThresholdKey): string {
  return `${channel}.${metric}`;
}

/** Holds the user's edits on top of the stored `thresholds`. */
export function useThresholdsForm(
  thresholds: readonly Threshold[],
  channelLabel: Channel | null,
): ThresholdsForm {
  const tempUnit = usePreference("tempUnit");
  const [edits, setEdits] = useState<Partial<Record<string, ThresholdEdit>>>(
    {},
  );
  const rows = thresholds.map((threshold) =>
    createThresholdFields(
      threshold,
      edits[getEditKey(threshold)],
      channelLabel,
      tempUnit,
    ),
  );
  const [errorMessage = null] = rows.flatMap(({ errors }) =>
    Object.values(errors),
  );

  function editThreshold(key: ThresholdKey, edit: ThresholdEdit): void {
    const editKey = getEditKey(key);
    setEdits((previous) => ({
      ...previous,
      [editKey]: { ...previous[editKey], ...edit },
    }));
  }

  function applyPreset({ limits }: ThresholdPreset): void {
    for (const row of rows.filter(acceptsPreset))
      editThreshold(row, { ...limits[row.metric], enabled: true });
  }

  return {
    rows,
    changes: rows.flatMap(({ change }) => change ?? []),
    errorMessage,
    editThreshold,
    applyPreset,
  };
}
