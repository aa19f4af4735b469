import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { OptionRow } from "@/components/shared/OptionRow";
import type { Option } from "@/components/shared/OptionSheet";
import { PickerField } from "@/components/shared/PickerField";
import { Sheet } from "@/components/shared/Sheet";
import { joinMetadata } from "@/utils/valueFormat";

interface MultiSelectFieldProps {
  label: string;
  /** The field is disabled when there are none. */
  options: readonly Option<string>[];
  selectedValues: readonly string[];
  onChange(selectedValues: string[]): void;
}

/** A PickerField that opens a sheet of checkboxes. Each change applies at once. */
export function MultiSelectField({
  label,
  options,
  selectedValues,
  onChange,
}: MultiSelectFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabels = options
    .filter(({ value }) => selectedValues.includes(value))
    .map((option) => option.label);

  function toggleValue(value: string): void {
    onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((selectedValue) => selectedValue !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={joinMetadata(...selectedLabels) || "None"}
        isDisabled={options.length === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={label}
        cancelLabel="Done"
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="group" aria-label={label}>
          {options.map(({ value, ...rowProps }) => (
            <OptionRow
              key={value}
              {...rowProps}
              role="checkbox"
              isSelected={selectedValues.includes(value)}
              onPress={() => toggleValue(value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
