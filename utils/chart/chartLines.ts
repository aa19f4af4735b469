import { CHANNEL_LABELS, CHANNELS } from "@/constants/channels";
import type { ChartLine } from "@/types/chart.types";
import type { TimeRange } from "@/types/common.types";
import type { SeriesSegment } from "@/types/reading.types";
import { intersectRanges } from "@/utils/timeRange";
import { joinMetadata } from "@/utils/valueFormat";

function groupByLineId(
  segments: SeriesSegment[],
): Map<string, SeriesSegment[]> {
  const groups = new Map<string, SeriesSegment[]>();
  for (const segment of segments) {
    const id = `${segment.seriesId}-${segment.channel}`;
    groups.set(id, [...(groups.get(id) ?? []), segment]);
  }
  return groups;
}

/** Groups the segments that overlap `range` by series and channel, keeping their order. */
export function createChartLines(
  segments: SeriesSegment[],
  range: TimeRange,
): ChartLine[] {
  const segmentsInRange = segments.filter(({ span }) =>
    intersectRanges(span, range),
  );
  // The first line of a channel takes the channel's style; further lines take the styles after those.
  let nextStyleIndex: number = CHANNELS.length;

  return Array.from(groupByLineId(segmentsInRange), ([id, lineSegments]) => {
    const { seriesId, channel, loggerId, loggerName } =
      lineSegments[lineSegments.length - 1];
    const channelSeriesIds = segmentsInRange
      .filter((segment) => segment.channel === channel)
      .map((segment) => segment.seriesId);
    const isChannelShared = new Set(channelSeriesIds).size > 1;
    return {
      id,
      label: joinMetadata(
        CHANNEL_LABELS[channel],
        isChannelShared && loggerName,
      ),
      channel,
      loggerId,
      loggerName,
      isChannelShared,
      styleIndex:
        channelSeriesIds[0] === seriesId
          ? CHANNELS.indexOf(channel)
          : nextStyleIndex++,
      segments: lineSegments,
    };
  });
}
