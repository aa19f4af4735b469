// Corrects stored breaches after a logger's placements have changed.
import { METRICS } from "@/constants/channels";
import { MIN_TIME } from "@/constants/time";
import { listBreaches, saveTimeline } from "@/database/breaches";
import type { DatabaseHandle } from "@/database/connection";
import { getExportChunk } from "@/database/readingPages";
import { listSeriesSegments } from "@/database/seriesSegments";
import type { Breach } from "@/types/alert.types";
import type { TimeRange } from "@/types/common.types";
import type { StoredReading } from "@/types/history.types";
import { evaluateReadings, type RuleContext } from "@/utils/alerts/alertRule";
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
      chunk = await getExportChunk(
        db,
        segment,
        range,
        chunk.at(-1) ?? null,
        CHUNK_SIZE,
      );
      timeline = evaluateReadings(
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
  const originalsById = new Map(breaches.map((breach) => [breach.id, breach]));
  const replays: { original: Breach; range: TimeRange }[] = [];
  let timeline: Breach[] = [];
  for (const breach of alignedBreaches) {
    const original = originalsById.get(breach.id);
    if (!original || original === breach) {
      timeline.push(breach);
      continue;
    }
    // The peak may lie beyond the new end, so the replay computes it again.
    timeline.push({ ...breach, downloadedPeak: null });
    // The range includes the reading that ended the breach.
    const to = Math.max(breach.endedAt, original.endedAt) + 1;
    replays.push({ original, range: { from: breach.occurredAt, to } });
  }
  for (const { original, range } of replays) {
    timeline = await replayHistory(db, timeline, range, context);
    timeline = restoreEnd(timeline, original);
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
  for (const seriesId of new Set(
    loggerSegments.map((segment) => segment.seriesId),
  )) {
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
