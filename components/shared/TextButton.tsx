import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import type { ColorName } from "@/constants/theme";

interface TextButtonProps {
  label: string;
  /** Distinguishes buttons that share a label. */
  accessibleName?: string;
  icon?: LucideIcon;
  color?: ColorName;
  onPress(): void;
}

export function TextButton({
  label,
  accessibleName,
  icon,
  color = "accent",
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1 active:opacity-70"
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText weight="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
