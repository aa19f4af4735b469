import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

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
import { appendBreachMark } from "@/utils/breachMark";
import { findLineReading } from "@/utils/chart/chartReadout";
import { getQuantityLimits } from "@/utils/chart/chartThresholds";
import { getBreachedBound } from "@/utils/limits";
import { formatDateTime, formatTime } from "@/utils/timeFormat";
import { truncateText } from "@/utils/truncateText";
import { formatNumber, formatValue } from "@/utils/valueFormat";
import { getQuantityValue } from "@/utils/woodMoisture";

const MAX_LOGGER_NAME_LENGTH = 20;
// In a narrower window, a value with its unit and a breach mark wraps and shifts the charts during a drag.
const MIN_WINDOW_WIDTH_FOR_UNITS = 360;

export function ReadoutStrip({
  chart: { quantity, lines },
}: {
  chart: QuantityChart;
}): ReactNode {
  const readout = useGraphReadout();
  const tempUnit = usePreference("tempUnit");
  const { width } = useWindowDimensions();
  const formatCellValue =
    width < MIN_WINDOW_WIDTH_FOR_UNITS ? formatNumber : formatValue;

  function createCell(line: ChartLine): StripCell {
    const reading = readout && findLineReading(readout, line);
    const value = reading && getQuantityValue(reading, quantity);
    const breachedBound =
      reading &&
      getBreachedBound(value, getQuantityLimits(reading.segment, quantity));
    return {
      label: CHANNEL_LABELS[line.channel],
      value: appendBreachMark(
        formatCellValue(value, quantity, tempUnit),
        breachedBound,
      ),
      valueColor: breachedBound ? "danger" : "ink",
      detail: line.isChannelShared
        ? truncateText(line.loggerName, MAX_LOGGER_NAME_LENGTH)
        : undefined,
    };
  }

  return <ReadingsStrip cells={lines.map(createCell)} />;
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
