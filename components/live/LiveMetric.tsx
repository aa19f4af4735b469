import type { LucideIcon } from "lucide-react-native";
import MoveRight from "lucide-react-native/icons/move-right";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import type { ColorName } from "@/constants/theme";
import { usePreference } from "@/hooks/usePreference";
import type { Trend } from "@/types/link.types";
import type { Metric } from "@/types/reading.types";
import { formatNumber, getUnitSymbol } from "@/utils/valueFormat";

// "Temperature steady" does not fit half of a 320 pt screen.
const SHORT_LABELS: Record<Metric, string> = { rh: "RH", tempC: "Temp." };

const TREND_ICONS: Record<Trend, LucideIcon> = {
  rising: TrendingUp,
  falling: TrendingDown,
  steady: MoveRight,
};

interface LiveMetricProps {
  metric: Metric;
  value: number | null;
  trend: Trend | null;
  color: ColorName;
}

export function LiveMetric({
  metric,
  value,
  trend,
  color,
}: LiveMetricProps): ReactNode {
  const tempUnit = usePreference("tempUnit");
  const label = SHORT_LABELS[metric];
  return (
    <View accessible testID={`live-${metric}`} className="min-w-[45%] grow">
      <View className="flex-row items-baseline gap-1.5">
        <AppText variant="live" color={color} isNumeric>
          {formatNumber(value, metric, tempUnit)}
        </AppText>
        <AppText weight="semibold" color="muted">
          {getUnitSymbol(metric, tempUnit)}
        </AppText>
      </View>
      <View className="flex-row items-center gap-1">
        {trend && <Icon icon={TREND_ICONS[trend]} color="muted" size={16} />}
        <AppText variant="caption" color="muted">
          {trend ? `${label} ${trend}` : label}
        </AppText>
      </View>
    </View>
  );
}
