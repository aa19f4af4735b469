import Unlink from "lucide-react-native/icons/unlink";
import { type ReactNode, useState } from "react";

import { AppText } from "@/components/shared/AppText";
import { Banner } from "@/components/shared/Banner";
import { BusyText } from "@/components/shared/BusyText";
import { ErrorText } from "@/components/shared/ErrorText";
import { SettingsGroup, SettingsRow } from "@/components/shared/SettingsRows";
import { Sheet } from "@/components/shared/Sheet";
import { useServices } from "@/contexts/ServicesContext";
import type { LoggerDetail } from "@/database/loggerDetail";
import { useCommand } from "@/hooks/useCommand";
import { getLoggerName } from "@/utils/loggerName";
import { describeHistoryLoss } from "@/utils/placementRules";

interface ForgetLoggerRowProps {
  detail: LoggerDetail;
  onForgotten(): void;
}

export function ForgetLoggerRow({
  detail: { logger, placements },
  onForgotten,
}: ForgetLoggerRowProps): ReactNode {
  const { loggers } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const forgetCommand = useCommand(async () => {
    await loggers.forgetLogger(logger.id);
    onForgotten();
  });

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={Unlink}
          label="Forget logger"
          isDestructive
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsGroup>
      {forgetCommand.isRunning && <BusyText message="Forgetting…" />}
      <ErrorText message={forgetCommand.errorMessage} />
      <Sheet
        isOpen={isSheetOpen}
        title={`Forget ${getLoggerName(logger)}?`}
        helpText="Its readings, thresholds and alerts will be deleted from this phone. This cannot be undone."
        action={{
          label: "Forget",
          variant: "destructive",
          onPress: forgetCommand.run,
        }}
        onClose={() => setIsSheetOpen(false)}
      >
        {placements.length > 0 && (
          <>
            <Banner tone="danger" message={describeHistoryLoss(placements)} />
            <AppText variant="caption" color="muted">
              To free the logger and keep that history, set its location to
              Unassigned instead.
            </AppText>
          </>
        )}
      </Sheet>
    </>
  );
}
