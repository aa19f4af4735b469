import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { Icon, IconCircle } from "@/components/shared/Icon";
import type { Tone } from "@/components/shared/tones";

// `trailing` wraps below the text when it would leave the title less than this at the default text size.
const MIN_TITLE_WIDTH = 104;

interface RowCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  metadata?: string;
  /** Usually a StatusPill. A pressable card without one shows a chevron. */
  trailing?: ReactNode;
  onPress?(): void;
  testID?: string;
  /** Shown below the row, usually a ReadingsStrip. */
  children?: ReactNode;
}

export function RowCard({
  icon,
  tone = "good",
  title,
  metadata,
  trailing,
  onPress,
  testID,
  children,
}: RowCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card onPress={onPress} testID={testID}>
      <View className="flex-row items-center gap-2.5">
        <IconCircle icon={icon} tone={tone} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <View
            className="shrink grow"
            style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}
          >
            <AppText weight="semibold">{title}</AppText>
            {!!metadata && (
              <AppText variant="caption" color="muted">
                {metadata}
              </AppText>
            )}
          </View>
          {trailing}
        </View>
        {onPress && !trailing && (
          <Icon icon={ChevronRight} color="muted" size={18} />
        )}
      </View>
      {children}
    </Card>
  );
}
