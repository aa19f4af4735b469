import type { ReactNode } from "react";
import { View } from "react-native";

import { ChartCanvas } from "@/components/graph/ChartCanvas";
import { ReadoutStrip, ReadoutTime } from "@/components/graph/ChartReadout";
import { useContentWidth } from "@/components/graph/GraphViewport";
import { LineLabel } from "@/components/graph/LineLabel";
import { ZoomButton } from "@/components/graph/ZoomButton";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { usePreference } from "@/hooks/usePreference";
import type { QuantityChart } from "@/types/chart.types";
import type { TimeRange } from "@/types/common.types";
import { formatChartTitle } from "@/utils/chart/chartText";

const MIN_RH_CHART_HEIGHT = 200;
const MIN_CHART_HEIGHT = 150;
const MAX_ASPECT_RATIO = 3;
// The card's p-3.5.
const CARD_PADDING = 14;

interface ChartCardProps {
  chart: QuantityChart;
  range: TimeRange;
}

export function ChartCard({ chart, range }: ChartCardProps): ReactNode {
  const tempUnit = usePreference("tempUnit");
  const width = useContentWidth() - 2 * CARD_PADDING;
  const minHeight =
    chart.quantity === "rh" ? MIN_RH_CHART_HEIGHT : MIN_CHART_HEIGHT;
  const height = Math.max(minHeight, Math.round(width / MAX_ASPECT_RATIO));
  return (
    <Card testID={`chart-${chart.quantity}`} className="p-3.5">
      <AppText role="heading" variant="label" color="muted">
        {formatChartTitle(chart.quantity, tempUnit)}
      </AppText>
      <View className="my-1 flex-row flex-wrap gap-x-3">
        {chart.lines.map((line) => (
          <LineLabel key={line.id} line={line} />
        ))}
      </View>
      <View testID="plot-container" style={{ height }}>
        {width > 0 && (
          <ChartCanvas
            chart={chart}
            range={range}
            width={width}
            height={height}
          />
        )}
      </View>
      <View className="-mb-1 -mr-2.5 -mt-1.5 flex-row items-center">
        <View className="flex-1">
          <ReadoutTime />
        </View>
        <ZoomButton direction="out" />
        <ZoomButton direction="in" />
      </View>
      <ReadoutStrip chart={chart} />
    </Card>
  );
}
