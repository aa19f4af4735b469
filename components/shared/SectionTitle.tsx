import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";

interface SectionTitleProps {
  title: string;
  count?: number;
  /** Usually a TextButton. */
  action?: ReactNode;
}

/** A heading on the canvas, above a group of cards. */
export function SectionTitle({
  title,
  count,
  action,
}: SectionTitleProps): ReactNode {
  return (
    <View className="-mb-1 min-h-8 flex-row flex-wrap items-center gap-x-2">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {count !== undefined && (
        <AppText weight="semibold" color="accent">
          {count}
        </AppText>
      )}
      <View className="ml-auto">{action}</View>
    </View>
  );
}
