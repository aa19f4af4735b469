import { type ReactNode, useState } from "react";

import { type Option, OptionSheet } from "@/components/shared/OptionSheet";
import { PickerField } from "@/components/shared/PickerField";

interface SelectFieldProps<Value> {
  label: string;
  valueText: string;
  helpText?: string;
  sheetHelpText?: string;
  /** The field is disabled when there are none. */
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A PickerField that opens its own OptionSheet. */
export function SelectField<Value>({
  label,
  valueText,
  helpText,
  sheetHelpText,
  ...optionProps
}: SelectFieldProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueText={valueText}
        helpText={helpText}
        isDisabled={optionProps.options.length === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        {...optionProps}
        isOpen={isSheetOpen}
        title={label}
        helpText={sheetHelpText}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
