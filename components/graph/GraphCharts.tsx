import {
  memo,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
} from "react";
import { View } from "react-native";

import { ChartCard } from "@/components/graph/ChartCard";
import {
  type GraphInteraction,
  type GraphInteractionProps,
  GraphInteractionProvider,
  useGraphInteraction,
} from "@/components/graph/GraphInteractionContext";
import { ViewportSection } from "@/components/graph/GraphViewport";
import { StatisticsTable } from "@/components/graph/StatisticsTable";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { SectionTitle } from "@/components/shared/SectionTitle";
import type { GraphPlot } from "@/database/history/graphView";
import type { QuantityChart } from "@/types/chart.types";
import type { TimeRange } from "@/types/common.types";

// Two chart cards fill a phone's screen.
const INITIAL_SECTION_COUNT = 2;

function isEstimate({ quantity }: QuantityChart): boolean {
  return quantity === "woodMoisture" || quantity === "dewPointC";
}

function EstimatesHeading(): ReactNode {
  return (
    <View>
      <SectionTitle title="Estimates" />
      <AppText variant="caption" color="muted">
        Calculated from temperature and RH. Wood moisture is what wood would
        settle at, not a meter reading, and is left out for a concrete subfloor.
      </AppText>
    </View>
  );
}

/** A card for each chart, then one for their statistics. */
function renderChartGroup(
  groupKey: string,
  charts: QuantityChart[],
  range: TimeRange,
): ReactElement[] {
  return [
    ...charts.map((chart) => (
      <ChartCard key={chart.quantity} chart={chart} range={range} />
    )),
    <Card key={groupKey} className="gap-4 p-3.5">
      {charts.map((chart) => (
        <StatisticsTable key={chart.quantity} chart={chart} />
      ))}
    </Card>,
  ];
}

function renderSections({ charts, range }: GraphPlot): ReactElement[] {
  const measuredCharts = charts.filter((chart) => !isEstimate(chart));
  const estimateCharts = charts.filter(isEstimate);
  const measuredSections = renderChartGroup("measured", measuredCharts, range);
  if (estimateCharts.length === 0) return measuredSections;
  return [
    ...measuredSections,
    <EstimatesHeading key="heading" />,
    ...renderChartGroup("estimates", estimateCharts, range),
  ];
}

const ChartSections = memo(function ChartSections({
  plot,
  ...interaction
}: GraphInteraction & { plot: GraphPlot }): ReactNode {
  const sections = useMemo(() => renderSections(plot), [plot]);
  // Each section has its own provider, so that the readout of an off-screen section waits too.
  return sections.map((section, index) => (
    <ViewportSection
      key={section.key}
      isInitiallyVisible={index < INITIAL_SECTION_COUNT}
    >
      <GraphInteractionProvider {...interaction}>
        {section}
      </GraphInteractionProvider>
    </ViewportSection>
  ));
});

export function GraphCharts(props: GraphInteractionProps): ReactNode {
  // A deferred render yields between charts, so a new range does not block input.
  const plot = useDeferredValue(props.plot);
  const interaction = useGraphInteraction({ ...props, plot });
  return <ChartSections plot={plot} {...interaction} />;
}
