import List from "lucide-react-native/icons/list";
import { type ReactNode, useLayoutEffect } from "react";

import { DownloadCard } from "@/components/download/DownloadCard";
import { ActionBar } from "@/components/shared/ActionBar";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { LeaveGuard } from "@/components/shared/LeaveGuard";
import { QueryContent } from "@/components/shared/QueryContent";
import { ScrollBody } from "@/components/shared/Screen";
import { useDownloadLoggers, useDownloads } from "@/hooks/useDownloads";

interface DownloadBodyProps {
  /** Must keep its identity between renders. */
  loggerIds: readonly string[];
  onCompletedCountChange(completedCount: number): void;
  onViewList(): void;
}

/** Runs the downloads while mounted. They start here rather than in the screen, which keeps the task that navigates short. */
export function DownloadBody({
  loggerIds,
  onCompletedCountChange,
  onViewList,
}: DownloadBodyProps): ReactNode {
  const loggersQuery = useDownloadLoggers(loggerIds);
  const { isRunning, completedCount, cancelCommand, retry } =
    useDownloads(loggerIds);
  // A layout effect, so that the previous download's count is never painted.
  useLayoutEffect(
    () => onCompletedCountChange(completedCount),
    [completedCount, onCompletedCountChange],
  );

  return (
    <>
      <ScrollBody>
        <QueryContent query={loggersQuery}>
          {(loggers) =>
            loggers.map((logger) => (
              <DownloadCard
                key={logger.id}
                logger={logger}
                onRetry={() => retry(logger.id)}
              />
            ))
          }
        </QueryContent>
        {isRunning && (
          <AppText variant="caption" color="muted" className="text-center">
            Keep Stillgrain open and stay close to the logger.
          </AppText>
        )}
      </ScrollBody>
      <ActionBar>
        {isRunning ? (
          <Button
            label="Cancel"
            variant="secondary"
            isBusy={cancelCommand.isRunning}
            onPress={cancelCommand.run}
          />
        ) : (
          <Button label="View list" icon={List} onPress={onViewList} />
        )}
      </ActionBar>
      {isRunning && (
        <LeaveGuard
          title="Stop the download?"
          helpText="Readings saved so far are kept, and the next download continues from there."
          cancelLabel="Keep going"
          leaveLabel="Stop"
        />
      )}
    </>
  );
}
