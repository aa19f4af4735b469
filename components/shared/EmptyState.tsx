import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { type Tone, TONE_STYLES } from "@/components/shared/tones";

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  helpText?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = "good",
  title,
  helpText,
  children,
}: EmptyStateProps): ReactNode {
  const { color, washClass } = TONE_STYLES[tone];
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View
        className={`mb-2 size-24 items-center justify-center rounded-full ${washClass}`}
      >
        <Icon icon={icon} color={color} size={40} />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      {!!helpText && (
        <AppText color="muted" className="max-w-xs text-center">
          {helpText}
        </AppText>
      )}
      <View className="mt-3 min-w-32 max-w-full gap-2">{children}</View>
    </View>
  );
}
