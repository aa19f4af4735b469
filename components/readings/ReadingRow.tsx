import { memo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { ColorDot } from "@/components/shared/ColorDot";
import { CHANNEL_LABELS } from "@/constants/channels";
import { usePreference } from "@/hooks/usePreference";
import type { SegmentReading } from "@/types/history.types";
import type { Metric, ReadingQuality } from "@/types/reading.types";
import { appendBreachMark } from "@/utils/breachMark";
import { getBreachedBound } from "@/utils/limits";
import { formatDateTime } from "@/utils/timeFormat";
import { formatValue, joinMetadata } from "@/utils/valueFormat";

const MIN_RH_COLUMN_WIDTH = 88;

const QUALITY_NOTES: Record<ReadingQuality, string | null> = {
  ok: null,
  suspect: "Suspect: RH was outside 0–100",
  errorCode: "Sensor error: not in graphs or alerts",
};

const BREACH_DESCRIPTIONS = { min: "below the limit", max: "above the limit" };

interface ReadingColumnsProps {
  time: ReactNode;
  temperature: ReactNode;
  rh: ReactNode;
}

/** The columns of the header and of each row. At large text sizes the values wrap below the time. */
export function ReadingColumns({
  time,
  temperature,
  rh,
}: ReadingColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <View className="grow">{time}</View>
      <View className="max-w-full flex-row flex-wrap justify-end">
        {temperature}
        <View
          className="items-end"
          style={{ minWidth: MIN_RH_COLUMN_WIDTH * fontScale }}
        >
          {rh}
        </View>
      </View>
    </View>
  );
}

function ValueCell({
  reading,
  metric,
}: {
  reading: SegmentReading;
  metric: Metric;
}): ReactNode {
  const tempUnit = usePreference("tempUnit");
  const isErrorCode = reading.quality === "errorCode";
  const breachedBound = isErrorCode
    ? null
    : getBreachedBound(reading[metric], reading.segment.limits[metric]);
  const valueText = formatValue(reading[metric], metric, tempUnit);
  const plainColor = isErrorCode ? "muted" : "ink";
  return (
    <View
      testID={breachedBound ? "breached-cell" : undefined}
      className={`rounded-md px-1 py-0.5 ${breachedBound ? "bg-danger-wash" : "bg-transparent"}`}
    >
      <AppText
        aria-label={
          breachedBound
            ? `${valueText}, ${BREACH_DESCRIPTIONS[breachedBound]}`
            : undefined
        }
        weight={breachedBound ? "semibold" : "regular"}
        color={breachedBound ? "danger" : plainColor}
        isNumeric
      >
        {appendBreachMark(valueText, breachedBound)}
      </AppText>
    </View>
  );
}

export const ReadingRow = memo(function ReadingRow({
  reading,
}: {
  reading: SegmentReading;
}): ReactNode {
  const { recordedAt, channel, segment, quality, isTimeEstimated } = reading;
  const noteText = joinMetadata(
    QUALITY_NOTES[quality],
    isTimeEstimated && "Time estimated",
  );
  return (
    <View
      accessible
      testID="reading-row"
      className="border-b border-divider bg-surface py-2 pl-4 pr-3"
    >
      <ReadingColumns
        time={
          <AppText variant="caption" weight="semibold">
            {formatDateTime(recordedAt)}
          </AppText>
        }
        temperature={<ValueCell reading={reading} metric="tempC" />}
        rh={<ValueCell reading={reading} metric="rh" />}
      />
      <View className="flex-row items-center gap-1.5">
        <ColorDot color={channel} />
        <AppText
          variant="caption"
          color="muted"
          numberOfLines={1}
          className="flex-1"
        >
          {joinMetadata(
            CHANNEL_LABELS[channel],
            segment.loggerName,
            reading.source === "live" && "live",
          )}
        </AppText>
      </View>
      {!!noteText && (
        <AppText variant="caption" weight="semibold" color="caution">
          {noteText}
        </AppText>
      )}
    </View>
  );
});
