import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import type { ColorName } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useThemeColors } from "@/hooks/useThemeColors";

type ButtonVariant = "primary" | "secondary" | "destructive";

const APPEARANCES: Record<
  ButtonVariant | "disabled",
  { className: string; color: ColorName }
> = {
  primary: { className: "border-action bg-action", color: "onAction" },
  secondary: { className: "border-outline bg-surface", color: "ink" },
  destructive: { className: "border-danger bg-danger", color: "onAction" },
  disabled: { className: "border-divider bg-divider", color: "muted" },
};

export interface ButtonProps {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isBusy = false,
  isDisabled = false,
  onPress,
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const { className, color } = APPEARANCES[isDisabled ? "disabled" : variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control border px-4 py-2 active:opacity-70 ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && !isLargeText && <Icon icon={icon} color={color} size={18} />
      )}
      <AppText weight="semibold" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
