import { type ReactNode, useState } from "react";

import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { LOGGER_MODELS } from "@/constants/loggerModels";
import { PanelButton, PanelButtonGroup } from "@/dev/components/PanelButtons";
import { ValueControls } from "@/dev/components/ValueControls";
import { LOGGER_ACTION_GROUPS, type LoggerAction } from "@/dev/loggerActions";
import type { SimulatedLogger } from "@/dev/simulator/SimulatedLogger";

export function LoggerControls({
  loggers,
}: {
  loggers: SimulatedLogger[];
}): ReactNode {
  const [selectedLogger, setSelectedLogger] = useState(loggers[0]);
  const [statusText, setStatusText] = useState(
    "Choose a logger, then what happens to it.",
  );

  function runAction(action: LoggerAction): void {
    action.run(selectedLogger);
    setStatusText(`${selectedLogger.serial}: ${action.label}`);
  }

  return (
    <Card>
      <PanelButtonGroup title="Logger">
        {loggers.map((logger) => (
          <PanelButton
            key={logger.serial}
            label={`${LOGGER_MODELS[logger.model].label} ${logger.serial}`}
            isSelected={logger === selectedLogger}
            onPress={() => setSelectedLogger(logger)}
          />
        ))}
      </PanelButtonGroup>
      <AppText role="status" variant="caption" weight="semibold" color="good">
        {statusText}
      </AppText>
      <ValueControls onAction={runAction} />
      {Object.entries(LOGGER_ACTION_GROUPS).map(([title, actions]) => (
        <PanelButtonGroup key={title} title={title}>
          {actions
            .filter(
              ({ fault }) =>
                !fault || selectedLogger.possibleFaults.includes(fault),
            )
            .map((action) => (
              <PanelButton
                key={action.label}
                label={action.label}
                onPress={() => runAction(action)}
              />
            ))}
        </PanelButtonGroup>
      ))}
    </Card>
  );
}
