import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { ErrorText } from "@/components/shared/ErrorText";

export interface FieldFrameProps {
  label: string;
  helpText?: string;
  errorMessage?: string | null;
}

/** Classes of the filled, outlined box that holds a field's value. */
export function getFieldBoxClass(hasError: boolean): string {
  const borderClass = hasError ? "border-danger" : "border-outline";
  return `min-h-12 flex-row items-center rounded-control border bg-canvas ${borderClass}`;
}

/** A label above a form control, and its error or help text below. */
export function FieldFrame({
  label,
  helpText,
  errorMessage,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      {children}
      <ErrorText message={errorMessage} />
      {!!helpText && !errorMessage && (
        <AppText variant="caption" color="muted">
          {helpText}
        </AppText>
      )}
    </View>
  );
}
