import { type ReactNode, useDeferredValue } from "react";

import { DownloadResultDetails } from "@/components/download/DownloadResultDetails";
import { LOGGER_ICONS } from "@/components/loggers/loggerIcons";
import { AppText } from "@/components/shared/AppText";
import { BusyText } from "@/components/shared/BusyText";
import { ProgressBar } from "@/components/shared/ProgressBar";
import { RowCard } from "@/components/shared/RowCard";
import { StatusPill } from "@/components/shared/StatusPill";
import type { Tone } from "@/components/shared/tones";
import { type LoggerIdentity, useDownloadState } from "@/hooks/useDownloads";
import type { DownloadState } from "@/types/download.types";
import type { HistoryProgress } from "@/types/transport.types";
import { formatProgress } from "@/utils/downloads/downloadText";
import { getLoggerName } from "@/utils/loggers/loggerName";

const PILLS: Partial<
  Record<DownloadState["status"], { label: string; tone: Tone }>
> = {
  queued: { label: "Waiting", tone: "neutral" },
  completed: { label: "Done", tone: "good" },
  cancelled: { label: "Cancelled", tone: "neutral" },
  failed: { label: "Failed", tone: "danger" },
};

function DownloadProgress({
  progress,
}: {
  progress: HistoryProgress;
}): ReactNode {
  const { receivedCount, expectedCount } = progress;
  if (!expectedCount) return <BusyText message={formatProgress(progress)} />;
  return (
    <>
      <AppText variant="heading" isNumeric>
        {formatProgress(progress)}
      </AppText>
      <ProgressBar
        label="Download progress"
        fraction={receivedCount / expectedCount}
      />
    </>
  );
}

interface DownloadCardProps {
  logger: LoggerIdentity;
  onRetry(): void;
}

export function DownloadCard({
  logger,
  onRetry,
}: DownloadCardProps): ReactNode {
  // Deferred, so that the result does not mount in the task that ends the download.
  const state = useDeferredValue(useDownloadState(logger.id));
  const pill = PILLS[state.status];
  return (
    <RowCard
      testID={`download-${logger.serial}`}
      icon={LOGGER_ICONS[logger.model]}
      tone={pill?.tone}
      title={getLoggerName(logger)}
      metadata={logger.serial}
      trailing={pill && <StatusPill {...pill} />}
    >
      {state.status === "connecting" && <BusyText message="Connecting…" />}
      {state.status === "downloading" && (
        <DownloadProgress progress={state.progress} />
      )}
      {"summary" in state && (
        <DownloadResultDetails result={state} onRetry={onRetry} />
      )}
    </RowCard>
  );
}
