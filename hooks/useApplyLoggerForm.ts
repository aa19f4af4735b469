import { useEffect, useRef, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { type Command, useCommand } from "@/hooks/useCommand";
import type { LoggerForm } from "@/hooks/useLoggerForm";
import { getEpochSeconds } from "@/services/timers";
import type { EpochSeconds } from "@/types/common.types";
import { AppError, getUserMessage } from "@/utils/errors";

/** The command's input is the time of a move, or undefined for the default. */
export interface ApplyCommand extends Command<EpochSeconds | undefined> {
  /** Null unless the last run succeeded. */
  appliedAt: EpochSeconds | null;
}

/** Saves the phone's settings first, so that they do not depend on reaching the logger, then writes the interval. */
export function useApplyLoggerForm(
  loggerId: string,
  form: LoggerForm,
): ApplyCommand {
  const { loggers, clock, device } = useServices();
  const [appliedAt, setAppliedAt] = useState<EpochSeconds | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  // Leaving the screen discards an interval that has not been written yet.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function writeInterval(
    intervalMinutes: number,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await loggers.changeInterval(loggerId, intervalMinutes, signal);
    } catch (error) {
      form.discardIntervalEdit();
      const outcome = form.hasSettingsChanges
        ? "Your other changes are saved, but the interval was not changed."
        : "The interval was not changed.";
      throw new AppError(
        `Failed to set interval ${intervalMinutes} min on logger ${loggerId}`,
        `${getUserMessage(error)} ${outcome}`,
        { cause: error },
      );
    }
  }

  const command = useCommand(async (moveTime: EpochSeconds | undefined) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setAppliedAt(null);
    if (form.hasSettingsChanges)
      await loggers.saveSettings(loggerId, {
        ...form.fields,
        moveTime,
        thresholdChanges: form.thresholdsForm.changes,
      });
    if (form.newIntervalMinutes !== null)
      await writeInterval(form.newIntervalMinutes, signal);
    setAppliedAt(getEpochSeconds(clock));
    device.playHaptic("success");
  });

  return { ...command, appliedAt };
}
