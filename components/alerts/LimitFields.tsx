import type { ReactNode } from "react";
import {
  type KeyboardTypeOptions,
  Platform,
  useWindowDimensions,
  View,
} from "react-native";

import { TextField } from "@/components/shared/TextField";
import { QUANTITY_LABELS } from "@/constants/channels";
import { BOUNDS } from "@/constants/thresholds";
import { usePreference } from "@/hooks/usePreference";
import type { Metric } from "@/types/reading.types";
import { formatChannelMetric } from "@/utils/alerts/alertText";
import type {
  ThresholdEdit,
  ThresholdFields,
} from "@/utils/alerts/thresholdForm";
import { getUnitSymbol } from "@/utils/valueFormat";

// Two fields fit a 320 pt screen at the default text size and stack at larger sizes.
const MIN_FIELD_WIDTH = 120;

const KEYBOARD_TYPES: Record<Metric, KeyboardTypeOptions> = {
  rh: "decimal-pad",
  // The number pads of iOS have no minus key.
  tempC: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
};

interface LimitFieldsProps {
  fields: ThresholdFields;
  onEdit(edit: ThresholdEdit): void;
}

/** The min and max fields of one threshold. */
export function LimitFields({
  fields: { displayChannel, metric, texts, errors },
  onEdit,
}: LimitFieldsProps): ReactNode {
  const tempUnit = usePreference("tempUnit");
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {BOUNDS.map((bound) => (
        <View
          key={bound}
          className="grow"
          style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}
        >
          <TextField
            label={`${QUANTITY_LABELS[metric]} ${bound}`}
            aria-label={`${formatChannelMetric(displayChannel, metric)} ${bound}`}
            unit={getUnitSymbol(metric, tempUnit)}
            placeholder="None"
            keyboardType={KEYBOARD_TYPES[metric]}
            returnKeyType="done"
            autoCorrect={false}
            value={texts[bound]}
            errorMessage={errors[bound]}
            onChangeText={(text) => onEdit({ [bound]: text })}
          />
        </View>
      ))}
    </View>
  );
}
