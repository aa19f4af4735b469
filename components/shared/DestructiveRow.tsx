import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useState } from "react";

import { BusyText } from "@/components/shared/BusyText";
import { ErrorText } from "@/components/shared/ErrorText";
import { SettingsGroup, SettingsRow } from "@/components/shared/SettingsRows";
import { Sheet, type SheetProps } from "@/components/shared/Sheet";
import type { Command } from "@/hooks/useCommand";

interface DestructiveRowProps extends Pick<
  SheetProps,
  "title" | "helpText" | "children"
> {
  icon: LucideIcon;
  label: string;
  confirmLabel: string;
  busyMessage: string;
  command: Command<void>;
}

/** A row that runs `command` after a confirmation sheet, and shows its progress or failure. */
export function DestructiveRow({
  icon,
  label,
  confirmLabel,
  busyMessage,
  command,
  ...sheetProps
}: DestructiveRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={icon}
          label={label}
          isDestructive
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsGroup>
      {command.isRunning && <BusyText message={busyMessage} />}
      <ErrorText message={command.errorMessage} />
      <Sheet
        {...sheetProps}
        isOpen={isSheetOpen}
        action={{
          label: confirmLabel,
          variant: "destructive",
          onPress: command.run,
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
