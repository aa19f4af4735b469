import List from "lucide-react-native/icons/list";
import type { ReactNode } from "react";

import { DownloadCard } from "@/components/download/DownloadCard";
import { ActionBar } from "@/components/shared/ActionBar";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { LeaveGuard } from "@/components/shared/LeaveGuard";
import { QueryContent } from "@/components/shared/QueryContent";
import { Screen, ScrollBody } from "@/components/shared/Screen";
import { useDownloadLoggers, useDownloads } from "@/hooks/useDownloads";
import type { ScreenProps } from "@/types/routes.types";

export function DownloadScreen({
  navigation,
  route,
}: ScreenProps<"Download">): ReactNode {
  const { loggerIds, scope } = route.params;
  const loggersQuery = useDownloadLoggers(loggerIds);
  const { isRunning, completedCount, cancelCommand, retry } =
    useDownloads(loggerIds);

  function openList(): void {
    // A second tap during the transition must not replace List itself.
    if (navigation.isFocused())
      navigation.replace("List", { scope, range: "all" });
  }

  return (
    <Screen
      title="Download"
      subtitle={
        loggerIds.length > 1
          ? `${completedCount} of ${loggerIds.length} loggers done`
          : undefined
      }
    >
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
          <Button label="View list" icon={List} onPress={openList} />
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
    </Screen>
  );
}
