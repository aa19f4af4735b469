import { type ReactNode, startTransition, useActionState } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import type { BrowserSimulator } from "@/dev/browser/browserSimulator";
import { LoggerControls } from "@/dev/components/LoggerControls";
import { NotificationList } from "@/dev/components/NotificationList";
import { PhoneControls } from "@/dev/components/PhoneControls";
import { getUserMessage } from "@/utils/errors";

interface SimulatorPanelProps {
  simulator: BrowserSimulator;
  /** Given when the panel covers the app. */
  onClose?(): void;
}

export function SimulatorPanel({
  simulator,
  onClose,
}: SimulatorPanelProps): ReactNode {
  const [demoStatusText, loadDemoJobs, isLoadingDemoJobs] = useActionState(
    () =>
      simulator.loadDemoJobs().then(() => "Demo jobs loaded.", getUserMessage),
    "The demo jobs hold months of history and a slow leak in the Kitchen.",
  );
  const loadedDemoLoggers = Object.values(simulator.demoLoggers).filter(
    (logger) => !logger.state.isHidden,
  );

  return (
    <ScrollView
      role="complementary"
      aria-label="Simulator"
      className="flex-1 bg-canvas"
    >
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap items-center gap-2">
          <AppText role="heading" variant="title" className="grow">
            Simulator
          </AppText>
          <Button
            label="Load demo jobs"
            isBusy={isLoadingDemoJobs}
            onPress={() => startTransition(loadDemoJobs)}
          />
          {onClose && (
            <Button label="Close" variant="secondary" onPress={onClose} />
          )}
        </View>
        <AppText variant="caption" color="muted">
          {demoStatusText}
        </AppText>
        <NotificationList />
        <PhoneControls radio={simulator.radio} />
        <LoggerControls
          loggers={[...Object.values(simulator.loggers), ...loadedDemoLoggers]}
        />
      </View>
    </ScrollView>
  );
}
