import { type ReactNode, useState } from "react";

import { ButtonRow } from "@/components/shared/ButtonRow";
import { TextField } from "@/components/shared/TextField";
import { METRIC_NOUNS, METRICS } from "@/constants/channels";
import { PanelButton, PanelButtonGroup } from "@/dev/components/PanelButtons";
import type { LoggerAction } from "@/dev/loggerActions";
import type { Metric } from "@/types/reading.types";
import { getUnitSymbol } from "@/utils/valueFormat";

/** Makes the selected logger measure a typed RH or temperature, in band or not. */
export function ValueControls({
  onAction,
}: {
  onAction(action: LoggerAction): void;
}): ReactNode {
  const [texts, setTexts] = useState<Record<Metric, string>>({
    rh: "62",
    tempC: "20",
  });
  const parseValue = (metric: Metric): number =>
    Number(texts[metric].replace(",", "."));

  function sendValue(metric: Metric): void {
    const value = parseValue(metric);
    if (Number.isNaN(value)) return;
    onAction({
      label: `Send ${value} ${getUnitSymbol(metric, "C")}`,
      run: (logger) => logger.overrideValues({ [metric]: value }),
    });
  }

  return (
    <>
      <ButtonRow>
        {METRICS.map((metric) => (
          <TextField
            key={metric}
            label={`Simulated ${METRIC_NOUNS[metric]}`}
            unit={getUnitSymbol(metric, "C")}
            value={texts[metric]}
            errorMessage={
              Number.isNaN(parseValue(metric)) ? "Type a number." : null
            }
            onChangeText={(text) => setTexts({ ...texts, [metric]: text })}
          />
        ))}
      </ButtonRow>
      <PanelButtonGroup title="Values">
        {METRICS.map((metric) => (
          <PanelButton
            key={metric}
            label={`Send ${METRIC_NOUNS[metric]}`}
            onPress={() => sendValue(metric)}
          />
        ))}
        <PanelButton
          label="Normal climate"
          onPress={() =>
            onAction({
              label: "Normal climate",
              run: (logger) => logger.clearOverrides(),
            })
          }
        />
      </PanelButtonGroup>
    </>
  );
}
