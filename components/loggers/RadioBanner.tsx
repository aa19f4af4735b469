import type { ReactNode } from "react";

import { FailureBanner } from "@/components/loggers/FailureBanner";
import { Banner } from "@/components/shared/Banner";
import { useRadioFailure } from "@/hooks/useConnectionState";
import type { Logger } from "@/types/logger.types";
import { formatPairingMessage } from "@/utils/loggerError";
import { getLoggerName } from "@/utils/loggers/loggerName";

/** Says what the user must change before the loggers can connect; otherwise renders nothing. */
export function RadioBanner({
  loggers,
}: {
  loggers: readonly Logger[];
}): ReactNode {
  const failure = useRadioFailure(loggers);
  if (!failure) return null;
  const { logger, error } = failure;
  if (error.code !== "pairingRequired") return <FailureBanner error={error} />;
  return (
    <Banner
      tone="danger"
      message={formatPairingMessage(getLoggerName(logger))}
    />
  );
}
