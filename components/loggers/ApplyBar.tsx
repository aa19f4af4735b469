import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import {
  AppliedBanner,
  ApplyProgressBanner,
} from "@/components/loggers/ApplyStatus";
import { MoveLoggerSheet } from "@/components/loggers/MoveLoggerSheet";
import { ActionBar } from "@/components/shared/ActionBar";
import { Button } from "@/components/shared/Button";
import { Sheet } from "@/components/shared/Sheet";
import type { LoggerDetail } from "@/database/loggers/loggerDetail";
import { useApplyLoggerForm } from "@/hooks/useApplyLoggerForm";
import type { LoggerForm } from "@/hooks/useLoggerForm";

interface ApplyBarProps {
  detail: LoggerDetail;
  form: LoggerForm;
  onDone(): void;
}

/** The Apply button, the questions that precede it and its result. */
export function ApplyBar({
  detail: { logger, placements },
  form,
  onDone,
}: ApplyBarProps): ReactNode {
  const command = useApplyLoggerForm(logger.id, form);
  const [openSheet, setOpenSheet] = useState<"erase" | "move" | null>(null);
  const validationError =
    form.nicknameError ?? form.thresholdsForm.errorMessage;

  function confirmEraseThenApply(): void {
    Keyboard.dismiss();
    if (form.newIntervalMinutes !== null && logger.intervalChangeErasesLog)
      setOpenSheet("erase");
    else confirmMoveThenApply();
  }

  function confirmMoveThenApply(): void {
    if (form.isLocationChanged && logger.wasEverPlaced) setOpenSheet("move");
    else command.run(undefined);
  }

  return (
    <>
      {command.isRunning && <ApplyProgressBanner loggerId={logger.id} />}
      {command.appliedAt !== null && !form.hasChanges && (
        <AppliedBanner appliedAt={command.appliedAt} onDone={onDone} />
      )}
      <ActionBar errorMessage={validationError ?? command.errorMessage}>
        <Button
          label="Apply"
          isBusy={command.isRunning}
          isDisabled={validationError !== null}
          onPress={confirmEraseThenApply}
        />
      </ActionBar>
      <Sheet
        isOpen={openSheet === "erase"}
        title="Erase the logger's memory?"
        helpText="This logger erases its memory when its interval changes. Its history is downloaded to this phone first, and the interval changes only if that download completes."
        action={{ label: "Download and change", onPress: confirmMoveThenApply }}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === "move" && (
        <MoveLoggerSheet
          placements={placements}
          destinationName={form.locationName}
          onConfirm={command.run}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
