import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";

const MAX_BADGE_COUNT = 99;

interface HeaderButtonProps {
  icon: LucideIcon;
  label: string;
  badgeCount?: number;
  onPress(): void;
}

/** A round icon button for the header band. */
export function HeaderButton({
  icon,
  label,
  badgeCount = 0,
  onPress,
}: HeaderButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      onPress={() => onPress()}
      className="size-11 items-center justify-center rounded-full bg-band-button active:opacity-70"
    >
      <Icon icon={icon} color="onBand" />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-band-mark px-1">
          <AppText
            variant="label"
            weight="bold"
            color="onBandMark"
            maxFontSizeMultiplier={1.2}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
