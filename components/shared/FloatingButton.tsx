import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { SHADOWS } from "@/constants/theme";

/** Bottom padding, beyond the safe area, that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps {
  label: string;
  onPress(): void;
}

export function FloatingButton({
  label,
  onPress,
}: FloatingButtonProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="absolute right-4 min-h-[52px] flex-row items-center gap-2 rounded-full bg-accent px-5 active:opacity-70"
      style={{ bottom: insets.bottom + 16, boxShadow: SHADOWS.floating }}
    >
      <Icon icon={Plus} color="onAccent" />
      <AppText weight="semibold" color="onAccent">
        {label}
      </AppText>
    </Pressable>
  );
}
