import type { ReactNode } from "react";
import { View } from "react-native";

import {
  FieldFrame,
  type FieldFrameProps,
} from "@/components/shared/FieldFrame";
import type { Option } from "@/components/shared/OptionSheet";
import { ToggleChip } from "@/components/shared/ToggleChip";

interface ChoiceFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A form field with a few short choices, all visible as chips. */
export function ChoiceField<Value>({
  options,
  selectedValue,
  onSelect,
  ...frameProps
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <View
        role="radiogroup"
        aria-label={frameProps.label}
        className="-mt-1 flex-row flex-wrap gap-x-2"
      >
        {options.map(({ value, label }) => (
          <ToggleChip
            key={label}
            role="radio"
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
