import type { ReactNode } from "react";

import { useGraphReadout } from "@/components/graph/GraphInteractionContext";
import { AppText } from "@/components/shared/AppText";
import {
  ReadingsStrip,
  type StripCell,
} from "@/components/shared/ReadingsStrip";
import { CHANNEL_LABELS } from "@/constants/channels";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import type { ChartLine, QuantityChart } from "@/types/chart.types";
import type { SegmentReading } from "@/types/history.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Quantity } from "@/types/reading.types";
import { appendBreachMark } from "@/utils/breachMark";
import { findLineReading } from "@/utils/chart/chartReadout";
import { getQuantityLimits } from "@/utils/chart/chartThresholds";
import { getBreachedBound } from "@/utils/limits";
import { formatDateTime, formatTime } from "@/utils/timeFormat";
import { formatValue } from "@/utils/valueFormat";
import { getQuantityValue } from "@/utils/woodMoisture";

function createStripCell(
  line: ChartLine,
  reading: SegmentReading | null,
  quantity: Quantity,
  tempUnit: TempUnit,
): StripCell {
  const value = reading && getQuantityValue(reading, quantity);
  const breachedBound =
    reading &&
    getBreachedBound(value, getQuantityLimits(reading.segment, quantity));
  return {
    label: CHANNEL_LABELS[line.channel],
    value: appendBreachMark(
      formatValue(value, quantity, tempUnit),
      breachedBound,
    ),
    valueColor: breachedBound ? "danger" : "ink",
    detail: line.isChannelShared ? line.loggerName : undefined,
  };
}

export function ReadoutStrip({ chart }: { chart: QuantityChart }): ReactNode {
  const readout = useGraphReadout();
  const tempUnit = usePreference("tempUnit");
  return (
    <ReadingsStrip
      cells={chart.lines.map((line) =>
        createStripCell(
          line,
          readout && findLineReading(readout, line),
          chart.quantity,
          tempUnit,
        ),
      )}
    />
  );
}

export function ReadoutTime(): ReactNode {
  const readout = useGraphReadout();
  const now = useNow();
  if (!readout) return null;
  return (
    <AppText
      testID="readout-time"
      variant="caption"
      weight="semibold"
      isNumeric
    >
      {formatTime(readout.time, "EEE")} {formatDateTime(readout.time, now)}
    </AppText>
  );
}
