import type { ReactNode } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import {
  FieldFrame,
  type FieldFrameProps,
  getFieldBoxClass,
} from "@/components/shared/FieldFrame";
import { FONT_FAMILIES, TYPE_SCALE } from "@/constants/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

const MAX_FONT_SCALE = 2;
// No lineHeight: iOS draws a single-line input's text off-centre when it is set.
const INPUT_STYLE = {
  fontFamily: FONT_FAMILIES.regular,
  fontSize: TYPE_SCALE.body.fontSize,
};

interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, "style" | "className"> {
  /** Shown inside the field, after the text. */
  unit?: string;
}

export function TextField({
  label,
  helpText,
  errorMessage,
  unit,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  return (
    <FieldFrame label={label} helpText={helpText} errorMessage={errorMessage}>
      <View className={getFieldBoxClass(!!errorMessage)}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          // iOS does not scroll a multiline input clear of the keyboard while the input can scroll itself.
          scrollEnabled={!inputProps.multiline}
          {...inputProps}
          className={`min-w-0 flex-1 rounded-control p-3 text-ink ${inputProps.multiline ? "min-h-24" : "min-h-11"}`}
          style={INPUT_STYLE}
        />
        {!!unit && (
          <AppText variant="caption" color="muted" className="pl-1 pr-3">
            {unit}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}
