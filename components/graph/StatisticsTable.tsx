import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { LineLabel } from "@/components/graph/LineLabel";
import { AppText } from "@/components/shared/AppText";
import { usePreference } from "@/hooks/usePreference";
import type { QuantityChart } from "@/types/chart.types";
import { formatChartTitle } from "@/utils/chart/chartText";
import { formatNumber } from "@/utils/valueFormat";

const COLUMN_LABELS = ["Min", "Mean", "Max"];
const COLUMN_WIDTH = 52;

interface TableRowProps {
  header: ReactNode;
  cells: string[];
  variant: "label" | "body";
}

function TableRow({ header, cells, variant }: TableRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      role="row"
      className="flex-row flex-wrap items-center justify-end"
    >
      <View role="rowheader" className="grow basis-24">
        {header}
      </View>
      <View
        className="max-w-full flex-row"
        style={{ width: cells.length * COLUMN_WIDTH * fontScale }}
      >
        {cells.map((text, index) => (
          <AppText
            key={index}
            role={variant === "label" ? "columnheader" : "cell"}
            variant={variant}
            weight="semibold"
            color={variant === "label" ? "muted" : "ink"}
            isNumeric
            className="flex-1 text-right"
          >
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** The minimum, mean and maximum of each line. */
export function StatisticsTable({
  chart: { quantity, lines },
}: {
  chart: QuantityChart;
}): ReactNode {
  const tempUnit = usePreference("tempUnit");
  const title = formatChartTitle(quantity, tempUnit);
  return (
    <View role="table" aria-label={title} className="gap-1.5">
      <TableRow
        variant="label"
        header={
          <AppText variant="label" color="muted">
            {title}
          </AppText>
        }
        cells={COLUMN_LABELS}
      />
      {lines.map((line) => {
        const { min, mean, max } = line.statistics;
        return (
          <TableRow
            key={line.id}
            variant="body"
            header={<LineLabel line={line} />}
            cells={[min.value, mean, max.value].map((value) =>
              formatNumber(value, quantity, tempUnit),
            )}
          />
        );
      })}
    </View>
  );
}
