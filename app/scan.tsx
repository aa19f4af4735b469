import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import { ScanFailure } from "@/components/scan/ScanFailure";
import { ScanResults } from "@/components/scan/ScanResults";
import { ActionBar } from "@/components/shared/ActionBar";
import { Button } from "@/components/shared/Button";
import { EmptyState } from "@/components/shared/EmptyState";
import { Screen, ScrollBody } from "@/components/shared/Screen";
import { useAddLogger } from "@/hooks/useAddLogger";
import { useScan } from "@/hooks/useScan";
import type { ScreenProps } from "@/types/routes.types";

export function ScanScreen({
  navigation,
  route,
}: ScreenProps<"Scan">): ReactNode {
  const { locationId } = route.params;
  const { state, retryScan } = useScan();
  const addLogger = useAddLogger((loggerId) =>
    navigation.replace("LoggerDetail", { loggerId, locationId }),
  );

  return (
    <Screen title="Scan" subtitle="Add a logger">
      <ScrollBody>
        {state.status === "scanning" && (
          <ScanResults results={state.results} addLogger={addLogger} />
        )}
        {state.status === "timedOut" && (
          <EmptyState
            icon={SearchX}
            tone="caution"
            title="No loggers found. Wake the logger and try again."
          >
            <Button label="Retry" onPress={retryScan} />
          </EmptyState>
        )}
        {state.status === "failed" && (
          <ScanFailure error={state.error} onRetry={retryScan} />
        )}
      </ScrollBody>
      {addLogger.isRunning && (
        <ActionBar>
          <Button
            label="Cancel"
            variant="secondary"
            onPress={addLogger.cancel}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
