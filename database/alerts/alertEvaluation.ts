// Runs the alert rule against the stored breaches.
import { METRICS } from "@/constants/channels";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/clock";
import { listBreaches, saveTimeline } from "@/database/alerts/breaches";
import type { DatabaseHandle } from "@/database/connection";
import type {
  AlertRuleResult,
  Breach,
  BreachNotice,
} from "@/types/alert.types";
import type { ReadingSource, SeriesSegment } from "@/types/reading.types";
import {
  type AlertReading,
  evaluateReadings,
  type RuleContext,
} from "@/utils/alerts/alertRule";
import { getSegmentAt } from "@/utils/alerts/segmentAlignment";

interface AlertSeries {
  seriesId: number;
  /** The segments of all the logger's series, so that a batch resolves them once. */
  loggerSegments: SeriesSegment[];
}

function countDownloadedBreaches(breaches: Breach[]): number {
  return breaches.filter(({ downloadedPeak }) => downloadedPeak !== null)
    .length;
}

/** One notice for each breach that is marked as notified in `timeline` but not in storedBreaches. */
function listNewNotices(
  storedBreaches: Breach[],
  timeline: Breach[],
  { metric, segments }: RuleContext,
): BreachNotice[] {
  return timeline.flatMap(({ id, bound, limit, occurredAt, live }) => {
    const storedBreach = storedBreaches.find((breach) => breach.id === id);
    if (!live?.wasNotified || storedBreach?.live?.wasNotified) return [];
    const segment = getSegmentAt(segments, occurredAt);
    return [{ metric, bound, limit, value: live.peak, segment }];
  });
}

/** Call it inside the transaction that saves `readings`. It writes only the breaches that changed. */
export async function applyAlertRule(
  db: DatabaseHandle,
  { seriesId, loggerSegments }: AlertSeries,
  source: ReadingSource,
  readings: readonly AlertReading[],
): Promise<AlertRuleResult> {
  const result: AlertRuleResult = { breachCount: 0, notices: [] };
  if (readings.length === 0) return result;
  const segments = loggerSegments.filter(
    (segment) => segment.seriesId === seriesId,
  );
  const earliestTime = readings.reduce(
    (time, { recordedAt }) => Math.min(time, recordedAt),
    Infinity,
  );
  const seriesBreaches = await listBreaches(
    db,
    seriesId,
    earliestTime - CLOCK_TOLERANCE_SECONDS,
  );

  for (const metric of METRICS) {
    const breaches = seriesBreaches.filter(
      (breach) => breach.metric === metric,
    );
    const context = { metric, source, segments };
    const timeline = evaluateReadings(breaches, readings, context);
    await saveTimeline(db, { seriesId, metric }, breaches, timeline);

    result.breachCount +=
      countDownloadedBreaches(timeline) - countDownloadedBreaches(breaches);
    if (source === "live")
      result.notices.push(...listNewNotices(breaches, timeline, context));
  }
  return result;
}
