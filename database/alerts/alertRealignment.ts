// Corrects stored breaches after a logger's placements have changed.
import { METRICS } from "@/constants/channels";
import { MAX_TIME, MIN_TIME } from "@/constants/time";
import { listBreaches, saveTimeline } from "@/database/alerts/breaches";
import type { DatabaseHandle } from "@/database/connection";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { getSegmentChunk } from "@/database/readings/readingPages";
import type { Breach } from "@/types/alert.types";
import type { TimeRange } from "@/types/common.types";
import type { StoredReading } from "@/types/history.types";
import { addReadings, type RuleContext } from "@/utils/alerts/alertRule";
import { mergeContiguousBreaches } from "@/utils/alerts/breach";
import { alignWithSegments } from "@/utils/alerts/segmentAlignment";

const CHUNK_SIZE = 2_000;

async function replayHistory(
  db: DatabaseHandle,
  breaches: Breach[],
  range: TimeRange,
  context: RuleContext,
): Promise<Breach[]> {
  let timeline = breaches;
  for (const segment of context.segments) {
    let chunk: StoredReading[] = [];
    do {
      chunk = await getSegmentChunk(
        db,
        segment,
        range,
        chunk.at(-1) ?? null,
        CHUNK_SIZE,
      );
      timeline = addReadings(
        timeline,
        chunk.filter(({ source }) => source === "download"),
        context,
      );
    } while (chunk.length === CHUNK_SIZE);
  }
  return timeline;
}

/** Gives the remainder of `original` the end that no downloaded reading records: a live value or a limit change. */
function restoreEnd(timeline: Breach[], original: Breach): Breach[] {
  const { limit, endedAt, endReason } = original;
  if (endReason !== "live" && endReason !== "limitChange") return timeline;
  return timeline.map((breach) =>
    breach.limit === limit &&
    breach.occurredAt < endedAt &&
    breach.endedAt > endedAt
      ? { ...breach, endedAt, endReason }
      : breach,
  );
}

async function realignTimeline(
  db: DatabaseHandle,
  breaches: Breach[],
  context: RuleContext,
): Promise<Breach[]> {
  const alignedBreaches = alignWithSegments(breaches, context.segments);
  const storedBreaches = new Set(breaches);
  // A changed breach's peak may lie beyond its new end, so the replay computes it again.
  let timeline = alignedBreaches.map((breach) =>
    storedBreaches.has(breach) ? breach : { ...breach, downloadedPeak: null },
  );
  const unchangedBreaches = new Set(timeline);
  for (const [index, original] of breaches.entries()) {
    if (unchangedBreaches.has(original)) continue;
    const range = {
      from: original.occurredAt,
      to: breaches[index + 1]?.occurredAt ?? MAX_TIME,
    };
    timeline = await replayHistory(db, timeline, range, context);
    timeline = mergeContiguousBreaches(
      restoreEnd(timeline, original),
      range.to,
    );
  }
  return timeline;
}

/**
 * Call it last in a transaction that changes the logger's placements. A breach that spans a
 * new boundary ends there, and the readings after it are judged by the next segment's limits.
 */
export async function realignAlerts(
  db: DatabaseHandle,
  loggerId: string,
): Promise<void> {
  const loggerSegments = await listSeriesSegments(db, {
    kind: "logger",
    loggerId,
  });
  const seriesIds = new Set(loggerSegments.map(({ seriesId }) => seriesId));
  for (const seriesId of seriesIds) {
    const segments = loggerSegments.filter(
      (segment) => segment.seriesId === seriesId,
    );
    const seriesBreaches = await listBreaches(db, seriesId, MIN_TIME);
    for (const metric of METRICS) {
      const breaches = seriesBreaches.filter(
        (breach) => breach.metric === metric,
      );
      const timeline = await realignTimeline(db, breaches, {
        metric,
        source: "download",
        segments,
      });
      await saveTimeline(db, { seriesId, metric }, breaches, timeline);
    }
  }
}
