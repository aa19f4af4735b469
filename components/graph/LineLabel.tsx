import type { ReactNode } from "react";
import { View } from "react-native";

import { ChartSvg } from "@/components/graph/ChartSvg";
import { AppText } from "@/components/shared/AppText";
import type { ChartLine } from "@/types/chart.types";
import {
  createLegendSwatch,
  LEGEND_SWATCH_SIZE,
} from "@/utils/chart/lineStyles";

/** A legend entry: a sample of the line and its name. */
export function LineLabel({ line }: { line: ChartLine }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <View aria-hidden>
        <ChartSvg {...LEGEND_SWATCH_SIZE} paths={createLegendSwatch(line)} />
      </View>
      <AppText
        variant="caption"
        color="muted"
        numberOfLines={2}
        className="shrink"
      >
        {line.label}
      </AppText>
    </View>
  );
}
