import type { ReactNode } from "react";
import { View } from "react-native";

import { OptionRow } from "@/components/shared/OptionRow";
import {
  Sheet,
  type SheetProps,
  useCloseSheet,
} from "@/components/shared/Sheet";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** Runs after the sheet has closed. */
  onSelect(value: Value): void;
}

function OptionList<Value>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  const closeSheet = useCloseSheet();
  return (
    <View role="radiogroup">
      {options.map(({ value, label, description }, index) => (
        <OptionRow
          key={index}
          label={label}
          description={description}
          isSelected={value === selectedValue}
          onPress={() => closeSheet(() => onSelect(value))}
        />
      ))}
    </View>
  );
}

/** A single-choice picker that closes on selection. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionListProps<Value> & Omit<SheetProps, "children">): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <OptionList
        options={options}
        selectedValue={selectedValue}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
