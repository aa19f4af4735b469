import { memo, type ReactNode, useDeferredValue } from "react";

import { ChartCard } from "@/components/graph/ChartCard";
import {
  GraphInteractionProvider,
  type GraphInteractionProps,
} from "@/components/graph/GraphInteractionContext";
import { StatisticsTable } from "@/components/graph/StatisticsTable";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { SectionTitle } from "@/components/shared/SectionTitle";
import type { GraphPlot } from "@/database/history/graphView";
import type { QuantityChart } from "@/types/chart.types";

function isEstimate({ quantity }: QuantityChart): boolean {
  return quantity === "woodMoisture" || quantity === "dewPointC";
}

function ChartGroup({
  charts,
  range,
}: Pick<GraphPlot, "charts" | "range">): ReactNode {
  return (
    <>
      {charts.map((chart) => (
        <ChartCard key={chart.quantity} chart={chart} range={range} />
      ))}
      <Card className="gap-4 p-3.5">
        {charts.map((chart) => (
          <StatisticsTable key={chart.quantity} chart={chart} />
        ))}
      </Card>
    </>
  );
}

const ChartSections = memo(function ChartSections({
  plot: { charts, range },
}: {
  plot: GraphPlot;
}): ReactNode {
  const estimateCharts = charts.filter(isEstimate);
  return (
    <>
      <ChartGroup
        charts={charts.filter((chart) => !isEstimate(chart))}
        range={range}
      />
      {estimateCharts.length > 0 && (
        <>
          <SectionTitle title="Estimates" />
          <AppText variant="caption" color="muted" className="-mt-3">
            Calculated from temperature and RH. Wood moisture is what wood would
            settle at, not a meter reading, and is left out for a concrete
            subfloor.
          </AppText>
          <ChartGroup charts={estimateCharts} range={range} />
        </>
      )}
    </>
  );
});

export function GraphCharts({
  plot,
  segments,
  onZoomChange,
}: GraphInteractionProps): ReactNode {
  // A deferred render yields between charts, so a new range does not block input.
  const deferredPlot = useDeferredValue(plot);
  return (
    <GraphInteractionProvider
      plot={deferredPlot}
      segments={segments}
      onZoomChange={onZoomChange}
    >
      <ChartSections plot={deferredPlot} />
    </GraphInteractionProvider>
  );
}
