import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { TextButton } from "@/components/shared/TextButton";
import { type Tone, TONE_STYLES } from "@/components/shared/tones";

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  good: CircleCheck,
  caution: TriangleAlert,
  danger: TriangleAlert,
};

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Banner({
  tone,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps): ReactNode {
  const { color, washClass } = TONE_STYLES[tone];
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end gap-x-3 rounded-control px-3 ${washClass}`}
    >
      <View
        accessible
        role="alert"
        aria-live="polite"
        className="grow basis-48 flex-row items-center gap-2.5 py-3"
      >
        <Icon icon={icon} color={color} size={18} />
        <AppText
          variant="caption"
          weight="semibold"
          color={color}
          className="flex-1"
        >
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} color={color} />}
    </View>
  );
}
