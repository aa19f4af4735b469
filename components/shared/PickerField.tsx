import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { AppText } from "@/components/shared/AppText";
import {
  FieldFrame,
  type FieldFrameProps,
  getFieldBoxClass,
} from "@/components/shared/FieldFrame";
import { Icon } from "@/components/shared/Icon";

interface PickerFieldProps extends FieldFrameProps {
  valueText: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** A form field that shows its value and opens a sheet to change it. */
export function PickerField({
  valueText,
  isDisabled = false,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${frameProps.label}: ${valueText}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={`${getFieldBoxClass(!!frameProps.errorMessage)} gap-2 px-3 py-2 active:opacity-70`}
      >
        <AppText
          color={isDisabled ? "muted" : "ink"}
          className="min-w-0 flex-1"
        >
          {valueText}
        </AppText>
        {!isDisabled && <Icon icon={ChevronDown} color="muted" size={18} />}
      </Pressable>
    </FieldFrame>
  );
}
