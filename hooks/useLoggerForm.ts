import { useState } from "react";

import type { LoggerDetail } from "@/database/loggers/loggerDetail";
import {
  type ThresholdsForm,
  useThresholdsForm,
} from "@/hooks/useThresholdsForm";
import {
  createScanEdits,
  type LoggerFields,
  resolveLoggerFields,
} from "@/utils/loggers/loggerForm";
import { validateTextField } from "@/utils/textFields";

export interface LoggerForm {
  fields: LoggerFields;
  /** The name of fields.locationId; null when unassigned. */
  locationName: string | null;
  isLocationChanged: boolean;
  thresholdsForm: ThresholdsForm;
  nicknameError: string | null;
  /** Whether anything that is stored on the phone changed; excludes the interval. */
  hasSettingsChanges: boolean;
  /** Null when the interval is unchanged. */
  newIntervalMinutes: number | null;
  hasChanges: boolean;
  editFields(changes: Partial<LoggerFields>): void;
  discardIntervalEdit(): void;
}

/** Holds the user's edits on top of the stored settings. */
export function useLoggerForm(
  { logger, placements, thresholds, locations }: LoggerDetail,
  scanLocationId: string | undefined,
): LoggerForm {
  const [edits, setEdits] = useState(
    scanLocationId ? createScanEdits(logger, scanLocationId) : {},
  );
  const storedFields = resolveLoggerFields(logger, placements);
  const fields = resolveLoggerFields(logger, placements, edits);
  const thresholdsForm = useThresholdsForm(thresholds, fields.channelLabel);
  const isLocationChanged = fields.locationId !== storedFields.locationId;
  const isIntervalChanged =
    fields.intervalMinutes !== storedFields.intervalMinutes;
  const hasSettingsChanges =
    isLocationChanged ||
    fields.nickname.trim() !== storedFields.nickname ||
    fields.channelLabel !== storedFields.channelLabel ||
    thresholdsForm.changes.length > 0;

  return {
    fields,
    locationName:
      locations.find(({ id }) => id === fields.locationId)?.name ?? null,
    isLocationChanged,
    thresholdsForm,
    nicknameError: validateTextField("nickname", fields.nickname),
    hasSettingsChanges,
    newIntervalMinutes: isIntervalChanged ? fields.intervalMinutes : null,
    hasChanges: hasSettingsChanges || isIntervalChanged,
    editFields: (changes) =>
      setEdits((previous) => ({ ...previous, ...changes })),
    discardIntervalEdit: () =>
      setEdits(({ intervalMinutes, ...otherEdits }) => otherEdits),
  };
}
