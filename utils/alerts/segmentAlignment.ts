// A breach belongs to one placement, so it never extends past the segment in which it began.
import { MAX_TIME } from "@/constants/time";
import type { Breach } from "@/types/alert.types";
import type { EpochSeconds } from "@/types/common.types";
import type { SeriesSegment } from "@/types/reading.types";
import { endBreach } from "@/utils/alerts/breach";
import { isInRange } from "@/utils/timeRange";

/** `segments` are those of one series, which together cover all time. */
export function getSegmentAt(
  segments: readonly SeriesSegment[],
  time: EpochSeconds,
): SeriesSegment {
  const segment = segments.find(({ span }) => isInRange(time, span));
  if (!segment) throw new Error(`No segment contains time ${time}`);
  return segment;
}

/** The end of a breach that has not recovered: the end of its segment or the start of the next breach. */
export function getProvisionalEnd(
  segmentEnd: EpochSeconds,
  nextBreach: Breach | undefined,
): Pick<Breach, "endedAt" | "endReason"> {
  if (nextBreach && nextBreach.occurredAt < segmentEnd)
    return { endedAt: nextBreach.occurredAt, endReason: null };
  return {
    endedAt: segmentEnd,
    endReason: segmentEnd === MAX_TIME ? null : "move",
  };
}

/** Ends each breach that outlasts its segment, and extends one that ended at a boundary which has since moved. */
export function alignWithSegments(
  breaches: readonly Breach[],
  segments: readonly SeriesSegment[],
): Breach[] {
  const timeline = [...breaches];
  for (let index = 0; index < timeline.length; index++) {
    const breach = timeline[index];
    const segmentEnd = getSegmentAt(segments, breach.occurredAt).span.to;
    if (breach.endedAt > segmentEnd) {
      timeline.splice(index, 1, ...endBreach(breach, segmentEnd, "move"));
    } else if (breach.endReason === null || breach.endReason === "move") {
      const end = getProvisionalEnd(segmentEnd, timeline[index + 1]);
      if (end.endedAt !== breach.endedAt || end.endReason !== breach.endReason)
        timeline[index] = { ...breach, ...end };
    }
  }
  return timeline;
}
