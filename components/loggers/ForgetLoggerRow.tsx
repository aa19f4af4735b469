import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";

import { AppText } from "@/components/shared/AppText";
import { Banner } from "@/components/shared/Banner";
import { DestructiveRow } from "@/components/shared/DestructiveRow";
import { useServices } from "@/contexts/ServicesContext";
import type { LoggerDetail } from "@/database/loggers/loggerDetail";
import { useCommand } from "@/hooks/useCommand";
import { describeHistoryLoss } from "@/utils/locations/placementRules";
import { getLoggerName } from "@/utils/loggers/loggerName";

interface ForgetLoggerRowProps {
  detail: LoggerDetail;
  onForgotten(): void;
}

export function ForgetLoggerRow({
  detail: { logger, placements },
  onForgotten,
}: ForgetLoggerRowProps): ReactNode {
  const { loggers } = useServices();
  const forgetCommand = useCommand(async () => {
    await loggers.forgetLogger(logger.id);
    onForgotten();
  });

  return (
    <DestructiveRow
      icon={Unlink}
      label="Forget logger"
      title={`Forget ${getLoggerName(logger)}?`}
      helpText="Its readings, thresholds and alerts will be deleted from this phone. This cannot be undone. Reports already built are kept."
      confirmLabel="Forget"
      busyMessage="Forgetting…"
      command={forgetCommand}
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
    </DestructiveRow>
  );
}
