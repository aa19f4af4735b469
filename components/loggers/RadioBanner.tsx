import type { ReactNode } from "react";

import { FailureBanner } from "@/components/loggers/FailureBanner";
import { useRadioFailure } from "@/hooks/useConnectionState";

/** Says what the user must change before the loggers can connect; otherwise renders nothing. */
export function RadioBanner({
  loggerIds,
}: {
  loggerIds: readonly string[];
}): ReactNode {
  const failure = useRadioFailure(loggerIds);
  return failure && <FailureBanner error={failure} />;
}
